import { sendAppLinkPage } from '../http/appLinkPage.js';
import {
  acceptInvitation,
  declineInvitation,
  inviteMembers,
  listReceivedInvitations,
  listSentInvitations,
  withdrawInvitation,
} from './service.js';

export function registerInvitationRoutes(context) {
  const { router } = context;

  router.post('/organisation/invitations', async (request, response) => {
    response.status(201).json(await inviteMembers(context, request.user, request.body));
  });

  router.get('/organisation/invitations', async (request, response) => {
    response.json(await listSentInvitations(context, request.user, request.query));
  });

  router.delete('/organisation/invitations/:invitationId', async (request, response) => {
    await withdrawInvitation(context, request.user, request.params.invitationId);
    response.status(204).end();
  });

  router.get('/me/invitations', async (request, response) => {
    response.json(await listReceivedInvitations(context, request.user, request.query));
  });

  router.post('/me/invitations/:invitationId/accept', async (request, response) => {
    await acceptInvitation(context, request.user, request.params.invitationId);
    response.status(204).end();
  });

  router.delete('/me/invitations/:invitationId', async (request, response) => {
    await declineInvitation(context, request.user, request.params.invitationId);
    response.status(204).end();
  });

  router.get('/organisation-invitation', (_request, response) => {
    sendAppLinkPage(response, {
      heading: 'Join your organisation',
      description: 'Sign in with the address that got the email. Your invitation is in Profile.',
      appPath: 'profile',
      footnote: 'Open this page on a phone that has the Rotunda app.',
    });
  });
}
