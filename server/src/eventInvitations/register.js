import { HOUR_MS } from '#protocol/limits.js';
import { defineEmailJob } from '../platform/emailJobs.js';
import { deleteExpiredInvitationBatches } from './queries.js';
import {
  INVITATION_EMAIL_QUEUE,
  composeInvitationEmail,
  getInviteLink,
  inviteGuests,
  listGuests,
  removeGuest,
  resetInviteLink,
} from './service.js';

export function registerEventInvitations(context) {
  const { clock, database, router, sweeps } = context;
  defineEmailJob(context, INVITATION_EMAIL_QUEUE, (data) => composeInvitationEmail(context, data));
  sweeps.add('eventInvitationBatches', HOUR_MS, () =>
    deleteExpiredInvitationBatches(database, clock.now()),
  );

  router.post('/events/:eventId/invitations', async ({ user, params, body }, response) => {
    response.status(201).json(await inviteGuests(context, user, params.eventId, body));
  });

  router.get('/events/:eventId/guests', async ({ user, params, query }, response) => {
    response.json(await listGuests(context, user, params.eventId, query));
  });

  router.delete('/events/:eventId/guests/:guestId', async ({ user, params }, response) => {
    await removeGuest(context, user, params.eventId, params.guestId);
    response.status(204).end();
  });

  router.get('/events/:eventId/invite-link', async ({ user, params }, response) => {
    response.json(await getInviteLink(context, user, params.eventId));
  });

  router.delete('/events/:eventId/invite-link', async ({ user, params }, response) => {
    await resetInviteLink(context, user, params.eventId);
    response.status(204).end();
  });
}
