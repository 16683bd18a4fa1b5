import { getCapacityError } from '#protocol/events.js';
import { HOUR_MS } from '#protocol/limits.js';
import { findInvitedEmails, inviteAttendees } from '../eventInvitations/queries.js';
import { loadPage } from '../http/paging.js';
import { updateNotificationTitles } from '../notifications/queries.js';
import { removeNotifications } from '../notifications/service.js';
import { assertNoInputError, assertPaidTier } from '../platform/validation.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { announceCalendarChanges } from '../rsvps/emails.js';
import { incrementCalendarSequences } from '../rsvps/queries.js';
import { removeGuestsWithoutAccess } from '../rsvps/service.js';
import { closeSession, saveSessionChanges } from '../sessions/service.js';
import { assertEventCurrent, getHostedEvent, getVisibleEvent } from './access.js';
import { EVENT_DEFAULTS, getSessionSettings, resolveEventDetails } from './details.js';
import { insertEventSession } from './eventSession.js';
import { formatEvent } from './formatEvent.js';
import {
  addEventNotifications,
  notifyEventsChanged,
  notifyRemindersChanged,
} from './notifications.js';
import {
  findCurrentEvents,
  findLockedEvent,
  findPastEvents,
  insertEvent,
  markEventCancelled,
  updateEventDetails,
} from './queries.js';

const SAVE_RATE_LIMIT = {
  limit: 100,
  windowMs: HOUR_MS,
  message: "You've saved a lot of events. Try again later.",
};

export function listEvents(context, { user, tokenHash }, query) {
  const { filter = 'all' } = query;
  const findEvents = filter === 'past' ? findPastEvents : findCurrentEvents;
  return loadPage(
    query,
    ['startsAt', 'id'],
    (page) => findEvents(context.database, user, { ...page, filter, now: context.clock.now() }),
    (event) => formatEvent(context, event, tokenHash),
  );
}

export async function getEvent(context, { user, tokenHash }, eventId, inviteToken) {
  return formatEvent(
    context,
    await getVisibleEvent(context, user, eventId, inviteToken),
    tokenHash,
  );
}

async function assertCanSaveEvent(context, user) {
  assertPaidTier(user, 'Hosting an event');
  await consumeRateLimit(context, { ...SAVE_RATE_LIMIT, key: `saveEvent:${user.id}` });
}

/** Returns the id of the new event. */
export async function createEvent(context, user, body) {
  await assertCanSaveEvent(context, user);
  const details = await resolveEventDetails(context, user, { ...EVENT_DEFAULTS, ...body });
  const event = { ...details, hostId: user.id };
  const eventId = await context.database.runTransaction(async (transaction) => {
    const sessionId = await insertEventSession(transaction, event, context.clock.now());
    return insertEvent(transaction, { ...event, sessionId });
  });
  notifyEventsChanged(context);
  notifyRemindersChanged(context, [user.id]);
  return eventId;
}

async function updateSessionFromEvent(context, previousEvent, details) {
  if (!previousEvent.sessionId) return;
  const { locationId, locationVersion } = details;
  const move = locationId === previousEvent.location.id ? {} : { locationId, locationVersion };
  await saveSessionChanges(context, previousEvent.sessionId, {
    ...getSessionSettings(details),
    ...move,
  });
}

async function announceChanges(context, previousEvent, details) {
  const event = { ...previousEvent, ...details };
  const isRenamed = event.title !== previousEvent.title;
  const isRescheduledOrMoved =
    event.startsAt.getTime() !== previousEvent.startsAt.getTime() ||
    event.endsAt.getTime() !== previousEvent.endsAt.getTime() ||
    event.locationId !== previousEvent.location.id;
  if (!isRenamed && !isRescheduledOrMoved && event.description === previousEvent.description) {
    return;
  }

  const rsvps = await incrementCalendarSequences(context.database, event.id);
  await announceCalendarChanges(context, rsvps, { isUpdate: true });
  if (isRenamed) await updateNotificationTitles(context.database, event.id, event.title);
  if (isRescheduledOrMoved) {
    await removeNotifications(context, { subjectId: event.id, kind: 'eventReminder' });
    await addEventNotifications(context, event, 'eventChange', {
      userIds: rsvps.map(({ userId }) => userId),
    });
  }
}

export async function updateEvent(context, user, eventId, body) {
  const event = await getHostedEvent(context, user, eventId);
  assertEventCurrent(event, context.clock.now());
  await assertCanSaveEvent(context, user);
  const details = await resolveEventDetails(context, user, {
    ...event,
    locationId: event.location.id,
    ...body,
  });

  await context.database.runTransaction(async (transaction) => {
    const { rsvpCount } = await findLockedEvent(transaction, event.id);
    assertNoInputError(getCapacityError(details.capacity, rsvpCount));
    await updateEventDetails(transaction, event.id, details);
    if (details.visibility === 'private') await inviteAttendees(transaction, event.id);
  });
  await updateSessionFromEvent(context, event, details);
  if (details.visibility !== event.visibility) await removeGuestsWithoutAccess(context, event.id);
  await announceChanges(context, event, details);
  notifyEventsChanged(context);
  notifyRemindersChanged(context, [user.id]);
}

/** Closes the session and tells the guests. Does nothing to an event that is already cancelled. */
export async function cancelEvent(context, eventId) {
  const { clock, database } = context;
  const cancellation = await database.runTransaction(async (transaction) => {
    const event = await markEventCancelled(transaction, eventId, clock.now());
    return event && { event, rsvps: await incrementCalendarSequences(transaction, eventId) };
  });
  if (!cancellation) return;
  const { event, rsvps } = cancellation;
  if (event.sessionId) await closeSession(context, event.sessionId);

  await announceCalendarChanges(context, rsvps);
  await removeNotifications(context, { subjectId: eventId });
  await addEventNotifications(context, event, 'eventCancellation', {
    userIds: rsvps.map(({ userId }) => userId),
    emails: await findInvitedEmails(database, eventId),
  });
  notifyEventsChanged(context);
  notifyRemindersChanged(context, [event.hostId]);
}

export async function cancelHostedEvent(context, user, eventId) {
  const event = await getHostedEvent(context, user, eventId);
  if (event.cancelledAt) return;
  assertEventCurrent(event, context.clock.now());
  await cancelEvent(context, event.id);
}
