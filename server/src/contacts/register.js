import { countContacts } from './queries.js';
import { agreeToExchange, endExchange, listContactRequests, listContacts } from './service.js';

export function registerContacts(context) {
  const { database, hooks, router } = context;

  router.get('/contacts', async ({ user, query }, response) => {
    response.json(await listContacts(context, user, query));
  });

  router.put('/contacts/:userId', async ({ user, params }, response) => {
    response.json(await agreeToExchange(context, user, params.userId));
  });

  router.delete('/contacts/:userId', async ({ user, params }, response) => {
    await endExchange(context, user.id, params.userId);
    response.status(204).end();
  });

  router.get('/contact-requests', async ({ user, query }, response) => {
    response.json(await listContactRequests(context, user, query));
  });

  router.get('/contact-counts', async ({ user }, response) => {
    response.json(await countContacts(database, user.id));
  });

  hooks.add('userBlocked', ({ userId, blockedUserId }) =>
    endExchange(context, userId, blockedUserId),
  );
}
