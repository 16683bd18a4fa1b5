import { getEntryTime } from '#protocol/events.js';
import { formatLocationSummary } from '../locations/service.js';

/** @returns {'upcoming' | 'live' | 'ended' | 'cancelled'} */
export function getEventState(event, now) {
  if (event.cancelledAt) return 'cancelled';
  if (event.isEndedEarly || now >= event.endsAt) return 'ended';
  return now >= getEntryTime(event) ? 'live' : 'upcoming';
}

/** Converts a row from `findEvent` to the API's Event object. `tokenHash` is the viewer's. */
export function formatEvent(context, event, tokenHash) {
  const state = getEventState(event, context.clock.now());
  // Only an unfinished event lets its guests read a restricted location's own cover.
  const canReadCover = event.isVisible && (state === 'upcoming' || state === 'live');
  return {
    id: event.id,
    title: event.title,
    description: event.description,
    kind: event.kind,
    visibility: event.visibility,
    capacity: event.capacity,
    startsAt: event.startsAt,
    endsAt: event.endsAt,
    timeZone: event.timeZone,
    state,
    locationId: event.location.id,
    location:
      event.location.id &&
      formatLocationSummary(context, event.location, canReadCover ? tokenHash : undefined),
    sessionId: event.sessionId,
    hostId: event.hostId,
    hostName: event.hostName,
    orgId: event.orgId,
    orgName: event.orgName,
    rsvpCount: event.rsvpCount,
    participantCount: event.participantCount,
    isGoing: event.isGoing,
    isInvited: event.isInvited,
  };
}

export function getEventUrl({ publicUrl }, eventId) {
  return `${publicUrl}/event/${eventId}`;
}

/** Returns, for example, "Tuesday 12 January 2027, 09:00–17:00 GMT". */
export function describeEventPeriod({ startsAt, endsAt }, timeZone) {
  return new Intl.DateTimeFormat('en-GB', {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'short',
    timeZone,
  }).formatRange(startsAt, endsAt);
}
