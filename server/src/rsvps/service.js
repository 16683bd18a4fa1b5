import { isEventHost } from '#protocol/events.js';
import { HOUR_MS } from '#protocol/limits.js';
import { deleteOutsiderInvitations, insertInvitations } from '../eventInvitations/queries.js';
import { assertEventCurrent, getVisibleEvent } from '../events/access.js';
import { parseTimeZone } from '../events/details.js';
import { notifyEventsChanged } from '../events/notifications.js';
import { deleteInaccessibleNotifications, findLockedEvent } from '../events/queries.js';
import { ApiError } from '../platform/errors.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { findMembership } from '../sessions/queries.js';
import { assertNotBanned } from '../sessions/reservations.js';
import { announceCalendarChanges } from './emails.js';
import {
  countOtherGuests,
  markInaccessibleRsvpsCancelled,
  markRsvpCancelled,
  upsertRsvp,
} from './queries.js';

const RSVP_RATE_LIMIT = {
  limit: 100,
  windowMs: HOUR_MS,
  message: "You've sent a lot of RSVPs. Try again later.",
};

/** Returns the changed rows: none when the user is already going. */
async function saveRsvp({ clock }, transaction, user, { eventId, timeZone }) {
  const now = clock.now();
  const userId = user.id;
  const event = await findLockedEvent(transaction, eventId, userId);
  assertEventCurrent(event, now);
  if (event.isGoing) return [];

  assertNotBanned(await findMembership(transaction, { sessionId: event.sessionId, userId, now }));
  if ((await countOtherGuests(transaction, { event, userId, now })) >= event.capacity) {
    throw new ApiError('event_full', 'This event is full.');
  }
  if (!event.isVisible) await insertInvitations(transaction, eventId, [user.email]);
  return upsertRsvp(transaction, { eventId, userId, timeZone });
}

export async function createRsvp(context, user, eventId, body = {}) {
  const { database } = context;
  const event = await getVisibleEvent(context, user, eventId, body.inviteToken);
  if (isEventHost(user, event)) {
    throw new ApiError('conflict', "You're the host, so you always have a place.");
  }
  const timeZone = parseTimeZone(body.timeZone ?? event.timeZone);
  await consumeRateLimit(context, { ...RSVP_RATE_LIMIT, key: `rsvp:${user.id}` });

  const rsvps = await database.runTransaction((transaction) =>
    saveRsvp(context, transaction, user, { eventId, timeZone }),
  );
  await announceCalendarChanges(context, rsvps);
  notifyEventsChanged(context);
}

export async function cancelRsvp(context, user, eventId) {
  assertEventCurrent(await getVisibleEvent(context, user, eventId), context.clock.now());
  await announceCalendarChanges(
    context,
    await markRsvpCancelled(context.database, eventId, user.id),
  );
  notifyEventsChanged(context);
}

/** Withdraws the RSVPs, invitations and notifications of those who can no longer see the event. */
export async function removeGuestsWithoutAccess(context, eventId) {
  const { changes, clock, database } = context;
  await deleteOutsiderInvitations(database, eventId);
  await deleteInaccessibleNotifications(database, eventId);
  await announceCalendarChanges(
    context,
    await markInaccessibleRsvpsCancelled(database, eventId, clock.now()),
  );
  changes.notifyEveryone(['events', 'notifications']);
}
