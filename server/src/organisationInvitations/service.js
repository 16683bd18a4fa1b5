import { getEmailListError, parseEmailList } from '#protocol/emailList.js';
import { DAY_MS, HOUR_MS } from '#protocol/limits.js';
import { INVITATION_LIFETIME_DAYS } from '#protocol/organisations.js';
import { insertAuditEntry } from '../auditLog/queries.js';
import { loadPage } from '../http/paging.js';
import { assertOrganisationAdmin, assertTierAvailable } from '../organisations/access.js';
import { addMember, findLockedUser } from '../organisations/membership.js';
import { notifyManagers, notifyMembershipChanged } from '../organisations/notifications.js';
import { findUsersByEmail } from '../organisations/queries.js';
import { getTimeAfter } from '../platform/clock.js';
import { renderEmail } from '../platform/emailLayout.js';
import { ApiError } from '../platform/errors.js';
import { assertNoInputError } from '../platform/validation.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import {
  deleteInvitationByEmail,
  findInvitation,
  findReceivedInvitations,
  findSentInvitations,
  upsertInvitations,
} from './queries.js';

export const INVITATION_EMAIL_QUEUE = 'organisationInvitationEmail';

const INVITATION_RATE_LIMIT = {
  limit: 60,
  windowMs: HOUR_MS,
  message: "You've sent a lot of invitations. Try again in an hour.",
};

function createInvitationNotFoundError() {
  return new ApiError('not_found', 'That invitation has expired or was withdrawn.');
}

async function notifyInvitationsChanged(context, orgId, emails) {
  const invitees = await findUsersByEmail(context.database, emails);
  context.changes.notifyUsers(
    invitees.map(({ id }) => id),
    ['organisationInvitations'],
  );
  await notifyManagers(context, orgId);
}

export async function inviteMembers(context, admin, { emails: emailText, tier }) {
  assertOrganisationAdmin(admin);
  assertTierAvailable(tier, admin.organisation);
  assertNoInputError(getEmailListError(emailText));
  const { orgId } = admin;
  await consumeRateLimit(context, { ...INVITATION_RATE_LIMIT, key: `inviteMembers:${orgId}` });

  const { emails } = parseEmailList(emailText);
  const expiresAt = getTimeAfter(context.clock, INVITATION_LIFETIME_DAYS * DAY_MS);
  const invitations = await context.database.runTransaction(async (transaction) => {
    const rows = await upsertInvitations(transaction, { orgId, emails, tier, expiresAt });
    if (rows.length === 0) return rows;
    const details = { invitationCount: rows.length, tier };
    await insertAuditEntry(transaction, { orgId, action: 'membersInvited', actor: admin, details });
    return rows;
  });

  for (const { id } of invitations) {
    await context.jobs.enqueue(INVITATION_EMAIL_QUEUE, { invitationId: id });
  }
  await notifyInvitationsChanged(context, orgId, emails);
  return {
    invitedCount: invitations.length,
    existingMemberCount: emails.length - invitations.length,
  };
}

export async function composeInvitationEmail({ clock, config, database }, { invitationId }) {
  const invitation = await findInvitation(database, invitationId, clock.now());
  if (!invitation) return null;
  const heading = `Join ${invitation.organisation.name} on Rotunda`;
  const body = renderEmail({
    heading,
    paragraphs: [
      `Sign in to the Rotunda app as ${invitation.email}, then accept the invitation in Profile.`,
      `It lasts ${INVITATION_LIFETIME_DAYS} days. If you weren't expecting it, you can ignore this email.`,
    ],
    link: { label: 'Open the invitation', url: `${config.publicUrl}/organisation-invitation` },
  });
  return { to: invitation.email, subject: heading, ...body };
}

export function listSentInvitations({ clock, database }, admin, query) {
  assertOrganisationAdmin(admin);
  return loadPage(query, ['email'], (page) =>
    findSentInvitations(database, { ...page, orgId: admin.orgId, now: clock.now() }),
  );
}

export function listReceivedInvitations({ clock, database }, user, query) {
  return loadPage(query, ['id'], (page) =>
    findReceivedInvitations(database, { ...page, email: user.email, now: clock.now() }),
  );
}

export async function withdrawInvitation(context, admin, invitationId) {
  assertOrganisationAdmin(admin);
  const { orgId } = admin;
  const invitation = await findInvitation(context.database, invitationId, context.clock.now());
  if (invitation?.organisation.id !== orgId) throw createInvitationNotFoundError();
  await context.database.runTransaction(async (transaction) => {
    await deleteInvitationByEmail(transaction, orgId, invitation.email);
    await insertAuditEntry(transaction, { orgId, action: 'invitationWithdrawn', actor: admin });
  });
  await notifyInvitationsChanged(context, orgId, [invitation.email]);
}

async function getReceivedInvitation({ clock, database }, user, invitationId) {
  const invitation = await findInvitation(database, invitationId, clock.now());
  if (invitation?.email !== user.email) throw createInvitationNotFoundError();
  return invitation;
}

export async function acceptInvitation(context, invitee, invitationId) {
  const { organisation, tier } = await getReceivedInvitation(context, invitee, invitationId);
  await context.database.runTransaction(async (transaction) => {
    const user = await findLockedUser(transaction, invitee.id);
    if (user.organisation) {
      throw new ApiError(
        'conflict',
        `Leave ${user.organisation.name} before you join another organisation.`,
      );
    }
    await addMember(transaction, { actor: user, user, organisation, tier });
  });
  await notifyMembershipChanged(context, invitee.id, organisation.id);
}

export async function declineInvitation(context, user, invitationId) {
  const { organisation } = await getReceivedInvitation(context, user, invitationId);
  await deleteInvitationByEmail(context.database, organisation.id, user.email);
  await notifyInvitationsChanged(context, organisation.id, [user.email]);
}
