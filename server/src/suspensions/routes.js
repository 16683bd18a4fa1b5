import { liftSuspension, listSuspensions, suspendMember } from './service.js';

export function registerSuspensionRoutes(context) {
  const { router } = context;

  router.get('/suspensions', async (request, response) => {
    response.json(await listSuspensions(context, request.user, request.query));
  });

  router.put('/suspensions/:userId', async (request, response) => {
    await suspendMember(context, request.user, request.params.userId);
    response.status(204).end();
  });

  router.delete('/suspensions/:userId', async (request, response) => {
    await liftSuspension(context, request.user, request.params.userId);
    response.status(204).end();
  });
}
