import { registerOrganisationStorageRoutes } from '../organisationStorage/routes.js';
import {
  getAdministrationSummary,
  leaveOrganisation,
  listMembers,
  removeMember,
  updateMember,
} from './service.js';

export function registerOrganisationRoutes(context) {
  const { router } = context;
  registerOrganisationStorageRoutes(context);

  router.get('/administration/summary', async (request, response) => {
    response.json(await getAdministrationSummary(context, request.user, request.query.role));
  });

  router.get('/organisation/members', async (request, response) => {
    response.json(await listMembers(context, request.user, request.query));
  });

  router.patch('/organisation/members/:userId', async (request, response) => {
    response.json(await updateMember(context, request.user, request.params.userId, request.body));
  });

  router.delete('/organisation/members/:userId', async (request, response) => {
    await removeMember(context, request.user, request.params.userId);
    response.status(204).end();
  });

  router.delete('/me/organisation', async (request, response) => {
    await leaveOrganisation(context, request.user);
    response.status(204).end();
  });
}
