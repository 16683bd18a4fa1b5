import { formatLocation, getVisibleLocation, listLocations } from './service.js';

export function registerLocationRoutes(context) {
  context.router.get('/locations', async (request, response) => {
    response.json(await listLocations(context, request, request.query));
  });

  context.router.get('/locations/:locationId', async (request, response) => {
    const location = await getVisibleLocation(context, request.user, request.params.locationId);
    response.json(formatLocation(context, location, request.tokenHash));
  });
}
