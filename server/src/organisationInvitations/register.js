import { HOUR_MS } from '#protocol/limits.js';
import { deleteExpiredInvitations, deleteReceivedInvitations } from './queries.js';
import { registerInvitationRoutes } from './routes.js';
import { INVITATION_EMAIL_QUEUE, sendInvitationEmail } from './service.js';

const EMAIL_RETRY_OPTIONS = { retryLimit: 6, retryDelay: 60, retryBackoff: true };

export function registerOrganisationInvitations(context) {
  const { clock, database, hooks, jobs, sweeps } = context;
  registerInvitationRoutes(context);
  jobs.define(
    INVITATION_EMAIL_QUEUE,
    ({ invitationId }) => sendInvitationEmail(context, invitationId),
    EMAIL_RETRY_OPTIONS,
  );
  hooks.add('userErasing', ({ user }) => deleteReceivedInvitations(database, user.email));
  sweeps.add('organisationInvitations', HOUR_MS, () =>
    deleteExpiredInvitations(database, clock.now()),
  );
}
