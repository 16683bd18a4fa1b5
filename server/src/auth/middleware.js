import { assertAccountActive, authenticateToken } from './accessTokens.js';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Sets `request.user` for a valid token. The OpenAPI validator refuses a missing user. */
export function createAuthentication(context) {
  return async (request, _response, next) => {
    const token = request.get('Authorization')?.match(BEARER_PATTERN)?.[1];
    if (token) {
      const { user, tokenHash } = await authenticateToken(context, token);
      request.user = user;
      request.tokenHash = tokenHash;
    }
    next();
  };
}

/** A suspended account, or one pending deletion, reaches only the operations that allow it. */
export function refuseInactiveAccount(request, _response, next) {
  if (request.user && !request.openapi?.schema['x-allow-inactive-account']) {
    assertAccountActive(request.user);
  }
  next();
}
