import { HOUR_MS } from '#protocol/limits.js';
import { IP_RATE_LIMIT } from '../auth/routes.js';
import { sendAppLinkPage } from '../http/appLinkPage.js';
import { createRequestLimiter } from '../rateLimits/service.js';
import { deleteExpiredSignIns, deleteUserCodes } from './queries.js';
import { CALLBACK_PATH, exchangeCode, handleProviderResponse, startSignIn } from './service.js';

const UNKNOWN_STATE_PAGE = {
  heading: 'This sign-in no longer works',
  description: 'It has expired or was already used. Go back to Rotunda and start again.',
  appPath: 'sso?error=expired',
};

export function registerSso(context) {
  const { clock, database, hooks, router, sweeps } = context;

  router.post('/auth/sso/start', createRequestLimiter(IP_RATE_LIMIT), async (request, response) => {
    response.json(await startSignIn(context, request.body));
  });

  router.get(CALLBACK_PATH, createRequestLimiter(IP_RATE_LIMIT), async (request, response) => {
    const deepLink = await handleProviderResponse(context, request.query);
    if (deepLink) response.set('Cache-Control', 'no-store').location(deepLink).status(302).end();
    else sendAppLinkPage(response.status(400), UNKNOWN_STATE_PAGE);
  });

  router.post(
    '/auth/sso/verify',
    createRequestLimiter(IP_RATE_LIMIT),
    async (request, response) => {
      response.json(await exchangeCode(context, request.body));
    },
  );

  hooks.add('userErasing', ({ user }) => deleteUserCodes(database, user));
  sweeps.add('ssoSignIns', HOUR_MS, () => deleteExpiredSignIns(database, clock.now()));
}
