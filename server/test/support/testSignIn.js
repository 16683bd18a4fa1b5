import { SIGN_IN_CODE_LENGTH } from '#protocol/limits.js';
import { findEmailsTo } from './testOrganisations.js';
import { getSuccessBody } from './testSessions.js';
import { createApiClient } from './testUsers.js';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Returns the body for `POST /auth/verify`. */
export async function requestSignInCode(server, email) {
  getSuccessBody(await server.anonymous.post('/auth/code').send({ email }));
  const [code] = findEmailsTo(server, email).at(-1).text.match(CODE_PATTERN);
  return { email, code };
}

/** Returns the User object with an API client's methods. */
export async function signInWithCode(server, email) {
  const credentials = await requestSignInCode(server, email);
  const { user, token } = getSuccessBody(
    await server.anonymous.post('/auth/verify').send(credentials),
  );
  return { ...user, ...createApiClient(server.url, token) };
}
