import { MINUTE_MS } from '#protocol/limits.js';
import { createRequestLimiter } from '../rateLimits/service.js';
import { revokeAccessToken } from './accessTokens.js';
import { sendSignInCode, verifySignInCode } from './signInCodes.js';

/** Five requests each for 200 people behind one office address. */
export const IP_RATE_LIMIT = {
  limit: 1000,
  windowMs: 10 * MINUTE_MS,
  getKey: (request) => request.ip,
};

export function registerAuthRoutes(context) {
  const { router } = context;

  router.post('/auth/code', createRequestLimiter(IP_RATE_LIMIT), async (request, response) => {
    await sendSignInCode(context, request.body);
    response.status(204).end();
  });

  router.post('/auth/verify', createRequestLimiter(IP_RATE_LIMIT), async (request, response) => {
    response.json(await verifySignInCode(context, request.body));
  });

  router.post('/auth/sign-out', async (request, response) => {
    await revokeAccessToken(context, request.user, request.tokenHash);
    response.status(204).end();
  });
}
