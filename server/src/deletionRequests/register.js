import { MINUTE_MS } from '#protocol/limits.js';
import { eraseDueUsers } from './erasure.js';
import {
  cancelDeletionRequest,
  completeDeletionRequest,
  getOwnDeletionRequest,
  listDeletionRequests,
  requestDeletion,
} from './service.js';

export function registerDeletionRequests(context) {
  const { router, sweeps } = context;

  router.post('/deletion-requests', async (request, response) => {
    response.status(201).json(await requestDeletion(context, request.user));
  });

  router.get('/deletion-requests', async (request, response) => {
    response.json(await listDeletionRequests(context, request.user, request.query));
  });

  router.post('/deletion-requests/:requestId/complete', async (request, response) => {
    response.json(await completeDeletionRequest(context, request.user, request.params.requestId));
  });

  router.get('/me/deletion-request', async (request, response) => {
    response.json(await getOwnDeletionRequest(context, request.user));
  });

  router.delete('/me/deletion-request', async (request, response) => {
    await cancelDeletionRequest(context, request.user);
    response.status(204).end();
  });

  sweeps.add('deletionRequests', 5 * MINUTE_MS, () => eraseDueUsers(context));
}
