// Two PKCE exchanges are nested: the server's with the provider, and the app's with the server.
import { DAY_MS, MINUTE_MS } from '#protocol/limits.js';
import { SSO_ERROR_MESSAGES, SSO_REDIRECT_URL } from '#protocol/sso.js';
import { getEmailError, normalizeEmail } from '#protocol/text.js';
import { issueAccessToken } from '../auth/accessTokens.js';
import { getTimeAfter } from '../platform/clock.js';
import { createRandomToken, decryptSecret, hashToken } from '../platform/crypto.js';
import { ApiError } from '../platform/errors.js';
import { parseEmail } from '../platform/validation.js';
import { formatAuthId, resolveUser } from './accounts.js';
import { buildAuthorizationUrl, fetchClaims, isAccessDeniedError } from './oidcClient.js';
import {
  consumeAttempt,
  consumeCode,
  findProvider,
  findProviderByEmail,
  insertAttempt,
  insertCode,
} from './queries.js';

export const CALLBACK_PATH = '/auth/sso/callback';
export const SSO_TOKEN_LIFETIME_MS = 7 * DAY_MS;
const ATTEMPT_LIFETIME_MS = 10 * MINUTE_MS;
const CODE_LIFETIME_MS = 2 * MINUTE_MS;

function assertRedirectUrlAllowed(config, redirectUrl) {
  if (redirectUrl === SSO_REDIRECT_URL || config.ssoRedirectUrls.includes(redirectUrl)) return;
  throw new ApiError(
    'invalid_request',
    `redirectUrl must be ${SSO_REDIRECT_URL} or be listed in SSO_REDIRECT_URLS, received ${redirectUrl}`,
  );
}

function decryptProvider(config, { issuer, clientId, encryptedClientSecret }) {
  try {
    const clientSecret = encryptedClientSecret && decryptSecret(config, encryptedClientSecret);
    return { issuer, clientId, clientSecret };
  } catch (error) {
    throw new Error(
      'The client secret was encrypted with another SIGNING_SECRET. Run configure-sso again.',
      { cause: error },
    );
  }
}

export async function startSignIn(context, body) {
  const { clock, config, database, logger } = context;
  const { codeChallenge, redirectUrl = SSO_REDIRECT_URL } = body;
  const email = parseEmail(body.email);
  assertRedirectUrlAllowed(config, redirectUrl);
  const provider = await findProviderByEmail(database, email);
  if (!provider) {
    throw new ApiError(
      'not_found',
      "That address doesn't have an organisation sign-in. Get a code by email instead.",
    );
  }

  const secrets = {
    state: createRandomToken(),
    nonce: createRandomToken(),
    providerCodeVerifier: createRandomToken(),
  };
  await insertAttempt(database, {
    ...secrets,
    stateHash: hashToken(secrets.state),
    orgId: provider.orgId,
    appCodeChallenge: codeChallenge,
    appRedirectUrl: redirectUrl,
    expiresAt: getTimeAfter(clock, ATTEMPT_LIFETIME_MS),
  });

  try {
    const callbackUrl = config.publicUrl + CALLBACK_PATH;
    const client = decryptProvider(config, provider);
    return {
      authorizationUrl: await buildAuthorizationUrl(client, { ...secrets, callbackUrl, email }),
    };
  } catch (error) {
    logger.warn({ err: error, orgId: provider.orgId }, 'OIDC authorization request failed');
    throw new ApiError('unavailable', SSO_ERROR_MESSAGES.provider_failed);
  }
}

async function issueCode({ clock, database }, attempt, claims) {
  if (!claims.isEmailVerified || typeof claims.email !== 'string' || getEmailError(claims.email)) {
    return { error: 'email_unverified' };
  }
  const email = normalizeEmail(claims.email);
  const domainProvider = await findProviderByEmail(database, email);
  if (domainProvider?.orgId !== attempt.orgId) return { error: 'wrong_domain' };

  const code = createRandomToken();
  await insertCode(database, {
    codeHash: hashToken(code),
    orgId: attempt.orgId,
    authId: formatAuthId(claims),
    email,
    appCodeChallenge: attempt.appCodeChallenge,
    expiresAt: getTimeAfter(clock, CODE_LIFETIME_MS),
  });
  return { code };
}

/** @returns {Promise<{ code: string } | { error: keyof typeof SSO_ERROR_MESSAGES }>} */
async function finishAttempt(context, attempt, query) {
  const { clock, config, database, logger } = context;
  if (attempt.expiresAt <= clock.now()) return { error: 'expired' };
  try {
    const provider = decryptProvider(config, await findProvider(database, attempt.orgId));
    const responseUrl = new URL(
      `${config.publicUrl}${CALLBACK_PATH}?${new URLSearchParams(query)}`,
    );
    const claims = await fetchClaims(provider, { ...attempt, responseUrl, state: query.state });
    return await issueCode(context, attempt, claims);
  } catch (error) {
    if (isAccessDeniedError(error)) return { error: 'access_denied' };
    logger.warn(
      { err: error, oauthError: error.error, orgId: attempt.orgId },
      'OIDC code grant failed',
    );
    return { error: 'provider_failed' };
  }
}

/** Returns the deep link for the provider's response, or null when its `state` is unknown. */
export async function handleProviderResponse(context, query) {
  const attempt = await consumeAttempt(context.database, hashToken(query.state ?? ''));
  if (!attempt) return null;
  const result = await finishAttempt(context, attempt, query);
  return `${attempt.appRedirectUrl}?${new URLSearchParams(result)}`;
}

export async function exchangeCode(context, { code, codeVerifier }) {
  const identity = await consumeCode(context.database, {
    codeHash: hashToken(code),
    appCodeChallenge: hashToken(codeVerifier),
    now: context.clock.now(),
  });
  if (!identity) {
    throw new ApiError('invalid_code', 'That sign-in no longer works. Please try again.');
  }

  const user = await resolveUser(context, identity);
  const expiresAt = getTimeAfter(context.clock, SSO_TOKEN_LIFETIME_MS);
  return { token: await issueAccessToken(context, user.id, { expiresAt }), user };
}
