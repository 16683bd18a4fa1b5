import { EARLY_ENTRY_MINUTES, isEventHost } from '#protocol/events.js';
import { RESERVATION_TIMEOUT_MS } from '#protocol/limits.js';
import { hasHostRights } from '#protocol/permissions.js';
import { insertInvitations } from '../eventInvitations/queries.js';
import { findLocation } from '../locations/queries.js';
import { assertCanHoldAtLocation, canSeeLocation } from '../locations/service.js';
import { upsertReservations } from '../participants/queries.js';
import { getTimeAfter } from '../platform/clock.js';
import { ApiError } from '../platform/errors.js';
import { countOtherGuests } from '../rsvps/queries.js';
import { SESSION_DEFAULTS } from '../sessions/defaults.js';
import { findMembership, insertSession, lockSession } from '../sessions/queries.js';
import { joinSession } from '../sessions/reservations.js';
import { findUser } from '../users/queries.js';
import { assertEventCurrent, assertNotCancelled, getVisibleEvent } from './access.js';
import { getSessionSettings } from './details.js';
import { getEventState } from './formatEvent.js';
import { notifyEventsChanged } from './notifications.js';
import { findLockedEvent, findSessionEvent, reopenSession, updateEventSession } from './queries.js';

const EVENT_OWNED_SETTINGS = ['title', 'visibility', 'maxParticipants', 'persistent'];

function getNewSession(event, now) {
  return {
    ...SESSION_DEFAULTS,
    ...getSessionSettings(event),
    kind: 'event',
    hostId: event.hostId,
    locationId: event.locationId,
    locationVersion: event.locationVersion,
    persistent: now < event.endsAt,
  };
}

export function insertEventSession(transaction, event, now) {
  return insertSession(transaction, getNewSession(event, now), now);
}

function assertCanEnterNow(event, role, now) {
  assertNotCancelled(event, 'event_not_live');
  if (hasHostRights(role)) return;
  assertEventCurrent(event, now, 'event_not_live');
  if (getEventState(event, now) === 'upcoming') {
    throw new ApiError(
      'event_not_live',
      `This event opens ${EARLY_ENTRY_MINUTES} minutes before it starts.`,
    );
  }
}

/** The session may have been closed because the host lost access to the location. */
async function getAvailableLocation(transaction, event) {
  const host = await findUser(transaction, event.hostId);
  const location = await findLocation(transaction, event.locationId);
  if (!location || !canSeeLocation(host, location)) {
    throw new ApiError('conflict', "This event's place is no longer available.");
  }
  assertCanHoldAtLocation(host, location, event);
  return location;
}

/** Returns the id of the event's session, after reopening it at the event's location if it was closed. */
async function openEventSession(context, transaction, eventId) {
  const event = await findLockedEvent(transaction, eventId);
  const session = await lockSession(transaction, event.sessionId);
  if (session && session.state !== 'closed') return session.id;

  const now = context.clock.now();
  const { version } = await getAvailableLocation(transaction, event);
  const newSession = getNewSession({ ...event, locationVersion: version }, now);
  if (session) await reopenSession(transaction, { ...newSession, id: session.id }, now);
  const sessionId = session?.id ?? (await insertSession(transaction, newSession, now));
  await updateEventSession(transaction, event.id, sessionId);
  notifyEventsChanged(context);
  return sessionId;
}

export async function joinEvent(context, user, eventId, { inviteToken } = {}) {
  const { clock, database } = context;
  const event = await getVisibleEvent(context, user, eventId, inviteToken);
  const now = clock.now();
  const { role } = await findMembership(database, {
    sessionId: event.sessionId,
    userId: user.id,
    now,
  });
  assertCanEnterNow(event, isEventHost(user, event) ? 'host' : role, now);

  if (!event.isVisible) await insertInvitations(database, event.id, [user.email]);
  const sessionId = await database.runTransaction((transaction) =>
    openEventSession(context, transaction, event.id),
  );
  return joinSession(context, user, sessionId);
}

/** Counts and reserves under one lock, so that simultaneous joins cannot take an RSVP's capacity. */
async function reserveUnclaimedCapacity({ clock }, transaction, user, eventId) {
  const event = await findLockedEvent(transaction, eventId);
  await lockSession(transaction, event.sessionId);
  const guestCount = await countOtherGuests(transaction, {
    event,
    userId: user.id,
    now: clock.now(),
  });
  if (guestCount >= event.capacity) throw new ApiError('session_full', 'Session full');
  await upsertReservations(transaction, {
    sessionId: event.sessionId,
    userIds: [user.id],
    expiresAt: getTimeAfter(clock, RESERVATION_TIMEOUT_MS),
  });
}

/** Applies the event's entry window and capacity to a join of its session. */
export async function admitToEventSession(context, { user, session, membership }) {
  const { clock, database } = context;
  const event = await findSessionEvent(database, session.id, user.id);
  assertCanEnterNow(event, membership.role, clock.now());
  if (!event.isGoing && !isEventHost(user, event)) {
    await database.runTransaction((transaction) =>
      reserveUnclaimedCapacity(context, transaction, user, event.id),
    );
  }
  // The user holds an invite to the session, which also opens the event's page.
  if (!event.isVisible) await insertInvitations(database, event.id, [user.email]);
}

export async function assertEventSessionChangesAllowed({ clock, database }, { session, changes }) {
  if (EVENT_OWNED_SETTINGS.some((name) => name in changes && changes[name] !== session[name])) {
    throw new ApiError(
      'forbidden',
      'Edit the event to change its title, its size or who can join.',
    );
  }
  if (!('locationId' in changes)) return;
  const event = await findSessionEvent(database, session.id);
  if (getEventState(event, clock.now()) === 'upcoming') {
    throw new ApiError(
      'forbidden',
      'Edit the event to move it before it opens, so that your guests are told.',
    );
  }
}
