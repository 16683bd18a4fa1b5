import { saveAvatar } from './service.js';

export function registerUserRoutes(context) {
  context.router.get('/me', (request, response) => {
    response.json(request.user);
  });

  context.router.put('/me/avatar', async (request, response) => {
    response.json(await saveAvatar(context, request.user, request.body));
  });
}
