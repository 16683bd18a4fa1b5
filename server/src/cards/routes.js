import { getCardFields, getVisibleCard, saveCardFields } from './service.js';

export function registerCardRoutes(context) {
  const { router } = context;

  router.get('/me/card', async ({ user }, response) => {
    response.json(await getCardFields(context, user));
  });

  router.put('/me/card', async ({ user, body }, response) => {
    response.json(await saveCardFields(context, user, body));
  });

  router.get('/cards/:userId', async ({ user, params }, response) => {
    response.json(await getVisibleCard(context, user, params.userId));
  });
}
