import { getEmailListError, parseEmailList } from '#protocol/emailList.js';
import { DAY_MS } from '#protocol/limits.js';
import { assertEventCurrent, getHostedEvent, getLinkToken } from '../events/access.js';
import { composeEventEmail } from '../events/composeEventEmail.js';
import { getEventUrl } from '../events/formatEvent.js';
import { addEventNotifications, notifyEventsChanged } from '../events/notifications.js';
import { findEvent } from '../events/queries.js';
import { loadPage } from '../http/paging.js';
import { removeNotifications } from '../notifications/service.js';
import { lockUser } from '../organisations/queries.js';
import { getSecondsUntil, getTimeAfter } from '../platform/clock.js';
import { ApiError } from '../platform/errors.js';
import { assertNoInputError, assertPaidTier } from '../platform/validation.js';
import { announceCalendarChanges } from '../rsvps/emails.js';
import { markRsvpCancelled } from '../rsvps/queries.js';
import {
  deleteInvitation,
  findFirstOutsider,
  findGuest,
  findGuests,
  findInvitation,
  incrementLinkVersion,
  insertInvitationBatch,
  insertInvitations,
  sumInvitationBatches,
} from './queries.js';

export const INVITATION_EMAIL_QUEUE = 'eventInvitationEmail';
export const DAILY_INVITATION_LIMIT = 500;

async function assertWithinOrganisation({ database }, event, emails) {
  const outsider = await findFirstOutsider(database, event.orgId, emails);
  if (!outsider) return;
  throw new ApiError(
    'invalid_request',
    `${outsider.email} isn't in ${event.orgName}. Make the event invite-only or public to add outside guests.`,
  );
}

async function consumeDailyLimit({ clock }, transaction, hostId, addressCount) {
  const used = await sumInvitationBatches(transaction, hostId, clock.now());
  const remainingCount = DAILY_INVITATION_LIMIT - used.addressCount;
  if (addressCount > remainingCount) {
    throw new ApiError(
      'rate_limited',
      `You can email ${DAILY_INVITATION_LIMIT} invitations a day, and have ${remainingCount} left. Share the invite link instead.`,
      { retryAfterSeconds: getSecondsUntil(clock, used.earliestExpiry) },
    );
  }
  await insertInvitationBatch(transaction, {
    hostId,
    addressCount,
    expiresAt: getTimeAfter(clock, DAY_MS),
  });
}

export async function inviteGuests(context, host, eventId, { emails: emailText }) {
  const event = await getHostedEvent(context, host, eventId);
  assertPaidTier(host, 'Inviting guests');
  assertEventCurrent(event, context.clock.now());
  assertNoInputError(getEmailListError(emailText));
  const emails = parseEmailList(emailText).emails.filter((email) => email !== host.email);
  if (emails.length === 0) {
    throw new ApiError('invalid_request', "That's your own address. You always have a place.");
  }
  if (event.visibility === 'org') await assertWithinOrganisation(context, event, emails);

  const invitations = await context.database.runTransaction(async (transaction) => {
    await lockUser(transaction, host.id);
    const rows = await insertInvitations(transaction, event.id, emails);
    if (rows.length > 0) await consumeDailyLimit(context, transaction, host.id, rows.length);
    return rows;
  });

  for (const { id } of invitations) {
    await context.jobs.enqueue(INVITATION_EMAIL_QUEUE, { invitationId: id });
  }
  await addEventNotifications(context, event, 'eventInvitation', {
    emails: invitations.map(({ email }) => email),
  });
  notifyEventsChanged(context);
  return {
    invitedCount: invitations.length,
    alreadyInvitedCount: emails.length - invitations.length,
  };
}

export async function composeInvitationEmail({ config, database }, { invitationId }) {
  const invitation = await findInvitation(database, invitationId);
  const event = invitation && (await findEvent(database, invitation.eventId));
  if (!event || event.cancelledAt) return null;
  return composeEventEmail(config, event, {
    recipient: { email: invitation.email, timeZone: event.timeZone },
    heading: `You're invited: ${event.title}`,
    footnote: `To RSVP, sign in to the Rotunda app as ${invitation.email}. Attending is free.`,
  });
}

export async function listGuests(context, host, eventId, query) {
  await getHostedEvent(context, host, eventId);
  return loadPage(query, ['isGoing', 'email'], (page) =>
    findGuests(context.database, eventId, page),
  );
}

export async function removeGuest(context, host, eventId, guestId) {
  const { clock, database } = context;
  const event = await getHostedEvent(context, host, eventId);
  assertEventCurrent(event, clock.now());
  const guest = await findGuest(database, eventId, guestId);
  if (!guest) throw new ApiError('not_found', 'That person is no longer on the guest list.');

  await deleteInvitation(database, event, guest.email);
  await announceCalendarChanges(context, await markRsvpCancelled(database, eventId, guest.userId));
  await removeNotifications(context, { subjectId: eventId, emails: [guest.email] });
  notifyEventsChanged(context);
}

/** Only a private event's link has a token, so a link that was public admits nobody later. */
export async function getInviteLink(context, host, eventId) {
  const event = await getHostedEvent(context, host, eventId);
  const url = getEventUrl(context.config, event.id);
  if (event.visibility !== 'private') return { url, token: null };
  const token = getLinkToken(context.config, event);
  return { url: `${url}?inviteToken=${token}`, token };
}

/** Those who have RSVPed or joined through the link keep their access. */
export async function resetInviteLink(context, host, eventId) {
  await getHostedEvent(context, host, eventId);
  await incrementLinkVersion(context.database, eventId);
}
