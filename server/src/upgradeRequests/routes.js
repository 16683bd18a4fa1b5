import {
  approveUpgradeRequest,
  declineUpgradeRequest,
  listUpgradeRequests,
  requestUpgrade,
} from './service.js';

export function registerUpgradeRequestRoutes(context) {
  const { router } = context;

  router.post('/upgrade-requests', async (request, response) => {
    response.status(201).json(await requestUpgrade(context, request.user));
  });

  router.get('/upgrade-requests', async (request, response) => {
    response.json(await listUpgradeRequests(context, request.user, request.query));
  });

  router.post('/upgrade-requests/:requestId/approve', async (request, response) => {
    await approveUpgradeRequest(context, request.user, request.params.requestId, request.body.tier);
    response.status(204).end();
  });

  router.post('/upgrade-requests/:requestId/decline', async (request, response) => {
    await declineUpgradeRequest(context, request.user, request.params.requestId);
    response.status(204).end();
  });
}
