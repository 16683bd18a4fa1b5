import { SSO_ERROR_MESSAGES } from '@rotunda/protocol/sso.js';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { apiClient } from '../../data/apiClient.js';
import { ApiError } from '../../data/apiError.js';
import { signIn } from '../../data/currentUser.js';

/** Creates the PKCE pair that binds the deep link's code to this app. */
async function createProofKey() {
  const codeVerifier = randomUUID() + randomUUID();
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  const codeChallenge = digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
  return { codeVerifier, codeChallenge };
}

function parseCode(deepLink) {
  const { searchParams } = new URL(deepLink);
  if (searchParams.has('code')) return searchParams.get('code');
  const code = searchParams.get('error');
  throw new ApiError({
    code,
    message: SSO_ERROR_MESSAGES[code] ?? SSO_ERROR_MESSAGES.provider_failed,
  });
}

/** Signs in at the identity provider of `email`. It does nothing more if the user closes the browser. */
export async function signInWithOrganisation(authBrowser, email) {
  const { codeVerifier, codeChallenge } = await createProofKey();
  const { redirectUrl } = authBrowser;
  const startResponse = await apiClient.post('/auth/sso/start', {
    email,
    codeChallenge,
    redirectUrl,
  });

  const deepLink = await authBrowser.openAuthorizationUrl(startResponse.data.authorizationUrl);
  if (deepLink === null) return;

  const verifyResponse = await apiClient.post('/auth/sso/verify', {
    code: parseCode(deepLink),
    codeVerifier,
  });
  await signIn(verifyResponse.data);
}
