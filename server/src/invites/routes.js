import { sendAppLinkPage } from '../http/appLinkPage.js';
import { createInvite, listInvites, resolveInvite, revokeInvite } from './service.js';

export function registerInviteRoutes(context) {
  const { router } = context;

  router.post('/sessions/:sessionId/invites', async (request, response) => {
    response.status(201).json(await createInvite(context, request.user, request.params.sessionId));
  });

  router.get('/sessions/:sessionId/invites', async (request, response) => {
    response.json(
      await listInvites(context, request.user, request.params.sessionId, request.query),
    );
  });

  router.delete('/sessions/:sessionId/invites/:inviteId', async (request, response) => {
    await revokeInvite(context, request.user, request.params.sessionId, request.params.inviteId);
    response.status(204).end();
  });

  router.get('/invites/:token', async (request, response) => {
    response.json(await resolveInvite(context, request.user, request.params.token));
  });

  // The page names no session, because whoever opens it has not signed in.
  router.get('/invite/:token', (request, response) => {
    sendAppLinkPage(response, {
      heading: "You're invited",
      description: 'Someone has invited you to a session in Rotunda.',
      appPath: `invite/${request.params.token}`,
      footnote: 'Nothing happened? Copy this page\'s link, open Rotunda and tap "Use an invite".',
    });
  });
}
