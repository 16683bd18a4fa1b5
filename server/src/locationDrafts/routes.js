import { receiveCover } from '../locationImages/receiveCover.js';
import { formatLocation } from '../locations/service.js';
import { deleteLocation } from './deletion.js';
import { publishDraft } from './publishing.js';
import {
  consumeStorageRateLimit,
  createDraft,
  formatDraft,
  getEditableDraft,
  getManagedDraft,
  listDrafts,
  saveCover,
  saveDraft,
} from './service.js';

export function registerLocationDraftRoutes(context) {
  const { router } = context;

  router.get('/location-drafts', async (request, response) => {
    response.json(await listDrafts(context, request, request.query));
  });

  router.post('/locations', async (request, response) => {
    const draft = await createDraft(context, request.user, request.body);
    response.status(201).json(formatDraft(context, draft, request.tokenHash));
  });

  router.delete('/locations/:locationId', async (request, response) => {
    await deleteLocation(context, request.user, request.params.locationId, request.query);
    response.status(204).end();
  });

  router.get('/locations/:locationId/draft', async (request, response) => {
    const draft = await getManagedDraft(context, request.user, request.params.locationId);
    response.json(formatDraft(context, draft, request.tokenHash));
  });

  router.put('/locations/:locationId/draft', async (request, response) => {
    response.json(await saveDraft(context, request.user, request.params.locationId, request.body));
  });

  router.put('/locations/:locationId/draft/cover', async (request, response) => {
    const draft = await getEditableDraft(context, request.user, request.params.locationId);
    await consumeStorageRateLimit(context, request.user);
    await saveCover(context, draft.id, await receiveCover(request, response));
    response.status(204).end();
  });

  router.post('/locations/:locationId/publish', async (request, response) => {
    const { user, params, body, tokenHash } = request;
    const location = await publishDraft(context, user, params.locationId, body);
    response.json(formatLocation(context, location, tokenHash));
  });
}
