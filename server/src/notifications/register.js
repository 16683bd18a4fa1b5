import { DAY_MS, HOUR_MS } from '#protocol/limits.js';
import { getTimeAfter } from '../platform/clock.js';
import {
  countUnreadNotifications,
  deleteOldNotifications,
  deleteReceivedNotifications,
} from './queries.js';
import { listNotifications, readNotifications } from './service.js';

const RETENTION_MS = 90 * DAY_MS;

export function registerNotifications(context) {
  const { clock, database, hooks, router, sweeps } = context;

  router.get('/notifications', async (request, response) => {
    response.json(await listNotifications(context, request.user, request.query));
  });

  router.get('/notifications/unread-count', async (request, response) => {
    response.json(await countUnreadNotifications(database, request.user.email));
  });

  router.post('/notifications/read', async (request, response) => {
    await readNotifications(context, request.user, request.body);
    response.status(204).end();
  });

  hooks.add('userErasing', ({ user }) => deleteReceivedNotifications(database, user.email));
  sweeps.add('oldNotifications', HOUR_MS, () =>
    deleteOldNotifications(database, getTimeAfter(clock, -RETENTION_MS)),
  );
}
