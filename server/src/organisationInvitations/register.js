import { HOUR_MS } from '#protocol/limits.js';
import { defineEmailJob } from '../platform/emailJobs.js';
import { deleteExpiredInvitations, deleteReceivedInvitations } from './queries.js';
import { registerInvitationRoutes } from './routes.js';
import { INVITATION_EMAIL_QUEUE, composeInvitationEmail } from './service.js';

export function registerOrganisationInvitations(context) {
  const { clock, database, hooks, sweeps } = context;
  registerInvitationRoutes(context);
  defineEmailJob(context, INVITATION_EMAIL_QUEUE, (data) => composeInvitationEmail(context, data));
  hooks.add('userErasing', ({ user }) => deleteReceivedInvitations(database, user.email));
  sweeps.add('organisationInvitations', HOUR_MS, () =>
    deleteExpiredInvitations(database, clock.now()),
  );
}
