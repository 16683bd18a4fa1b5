import { getReadableContent } from './access.js';
import { formatContent } from './formatContent.js';
import {
  createDraft,
  deleteContent,
  getStorageUsage,
  listContent,
  updateContent,
} from './service.js';

export function registerContentRoutes(context) {
  const { router } = context;

  router.get('/content', async (request, response) => {
    response.json(await listContent(context, request, request.query));
  });

  router.post('/content', async (request, response) => {
    const item = await createDraft(context, request.user, request.body);
    response.status(201).json(formatContent(context, request, item));
  });

  router.get('/content/:contentId', async (request, response) => {
    const item = await getReadableContent(context, request.user, request.params.contentId);
    response.json(formatContent(context, request, item));
  });

  router.patch('/content/:contentId', async (request, response) => {
    const { user, params, body, query } = request;
    const item = await updateContent(context, user, params.contentId, body, query);
    response.json(formatContent(context, request, item));
  });

  router.delete('/content/:contentId', async (request, response) => {
    await deleteContent(context, request.user, request.params.contentId, request.query);
    response.status(204).end();
  });

  router.get('/me/storage', async (request, response) => {
    response.json(await getStorageUsage(context.database, request.user));
  });
}
