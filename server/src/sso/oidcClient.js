import * as oidc from 'openid-client';

const PROVIDER_TIMEOUT_SECONDS = 10;

/** Loads the provider's metadata. Only `configure-sso --allow-http` stores an `http:` issuer. */
export function discoverProvider({ issuer, clientId, clientSecret }) {
  const issuerUrl = new URL(issuer);
  const authentication = clientSecret ? oidc.ClientSecretBasic(clientSecret) : oidc.None();
  return oidc.discovery(issuerUrl, clientId, undefined, authentication, {
    timeout: PROVIDER_TIMEOUT_SECONDS,
    execute: issuerUrl.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
  });
}

export async function buildAuthorizationUrl(
  provider,
  { callbackUrl, email, state, nonce, providerCodeVerifier },
) {
  const url = oidc.buildAuthorizationUrl(await discoverProvider(provider), {
    redirect_uri: callbackUrl,
    scope: 'openid email',
    login_hint: email,
    state,
    nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(providerCodeVerifier),
    code_challenge_method: 'S256',
  });
  return url.href;
}

/**
 * Redeems the authorization code in `responseUrl`.
 *
 * @returns {Promise<{ issuer: string, subject: string, email: unknown, isEmailVerified: boolean }>}
 */
export async function fetchClaims(provider, { responseUrl, state, nonce, providerCodeVerifier }) {
  const configuration = await discoverProvider(provider);
  const tokens = await oidc.authorizationCodeGrant(configuration, responseUrl, {
    pkceCodeVerifier: providerCodeVerifier,
    expectedState: state,
    expectedNonce: nonce,
  });
  const idToken = tokens.claims();
  // OpenID Connect lets a provider return the email claims from the UserInfo endpoint only.
  const emailClaims =
    'email_verified' in idToken
      ? idToken
      : await oidc.fetchUserInfo(configuration, tokens.access_token, idToken.sub);
  return {
    issuer: idToken.iss,
    subject: idToken.sub,
    email: emailClaims.email,
    isEmailVerified: emailClaims.email_verified === true,
  };
}

export function isAccessDeniedError(error) {
  return error instanceof oidc.AuthorizationResponseError && error.error === 'access_denied';
}
