import { createHash } from 'node:crypto';
import { getAccessToken } from '../../data/accessToken.js';
import { buildUser } from '../../testing/buildUser.js';
import { mockApi } from '../../testing/mockApi.js';
import { signInWithOrganisation } from './signInWithOrganisation.js';

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.hash(algorithm, text, encoding),
  };
});

/** Returns the requests of a sign-in whose browser ends with `deepLink`. */
async function signInWithDeepLink(deepLink) {
  const requests = mockApi({
    'POST /auth/sso/start': { authorizationUrl: 'https://login.alder.example' },
    'POST /auth/sso/verify': { token: 'access-token', user: buildUser() },
  });
  const authBrowser = { redirectUrl: 'rotunda://sso', openAuthorizationUrl: async () => deepLink };
  await signInWithOrganisation(authBrowser, 'lee@alder.example');
  return requests;
}

test("sends the deep link's code with the verifier of its challenge", async () => {
  const [start, verification] = await signInWithDeepLink('rotunda://sso?code=single-use');

  const { code, codeVerifier } = verification.body;
  expect(code).toBe('single-use');
  expect(createHash('sha256').update(codeVerifier).digest('base64url')).toBe(
    start.body.codeChallenge,
  );
});

test('stays signed out without an error when the user closes the browser', async () => {
  await signInWithDeepLink(null);

  expect(getAccessToken()).toBeNull();
});

test("rejects with the message for the deep link's error", async () => {
  await expect(signInWithDeepLink('rotunda://sso?error=wrong_domain')).rejects.toThrow(
    'Sign in with your work account',
  );
});
