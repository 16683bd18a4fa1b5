import { banUser, listBans, unbanUser } from './service.js';

export function registerBanRoutes(context) {
  const { router } = context;

  router.post('/sessions/:sessionId/bans', async (request, response) => {
    await banUser(context, request.user, request.params.sessionId, request.body.userId);
    response.status(204).end();
  });

  router.get('/sessions/:sessionId/bans', async (request, response) => {
    response.json(await listBans(context, request.user, request.params.sessionId, request.query));
  });

  router.delete('/sessions/:sessionId/bans/:userId', async (request, response) => {
    await unbanUser(context, request.user, request.params.sessionId, request.params.userId);
    response.status(204).end();
  });
}
