import { DAY_MS, MAX_PARTICIPANTS, MINUTE_MS } from './limits.js';

export const EVENT_KINDS = ['meetup', 'event', 'training', 'concert'];
export const EVENT_DESCRIPTION_LENGTH = { min: 0, max: 2000 };

/** Guests only: the host has the remaining unit of `MAX_PARTICIPANTS`. */
export const MAX_EVENT_CAPACITY = MAX_PARTICIPANTS - 1;

/** Guests can enter, and are reminded, this long before `startsAt`. */
export const EARLY_ENTRY_MINUTES = 15;
export const EARLY_ENTRY_MS = EARLY_ENTRY_MINUTES * MINUTE_MS;

export const MAX_EVENT_DURATION_DAYS = 7;
const MAX_SCHEDULING_YEARS = 5;

export function isEventHost(user, event) {
  return event.hostId === user.id;
}

/** Returns the time from which guests can enter. */
export function getEntryTime(event) {
  return new Date(new Date(event.startsAt).getTime() - EARLY_ENTRY_MS);
}

/** Returns a message for the user unless the dates `startsAt` and `endsAt` can be scheduled. */
export function getScheduleError({ startsAt, endsAt }, now) {
  if (!(endsAt > startsAt)) return 'The event must end after it starts.';
  if (endsAt <= now) return 'That time has already passed. Choose a later one.';
  if (endsAt - startsAt > MAX_EVENT_DURATION_DAYS * DAY_MS) {
    return `An event can last at most ${MAX_EVENT_DURATION_DAYS} days.`;
  }
  if (startsAt - now > MAX_SCHEDULING_YEARS * 365 * DAY_MS) {
    return `You can schedule up to ${MAX_SCHEDULING_YEARS} years ahead.`;
  }
  return null;
}

/** Returns a message for the user unless `capacity` is in range and covers `rsvpCount`. */
export function getCapacityError(capacity, rsvpCount = 0) {
  if (!Number.isInteger(capacity) || capacity < 1 || capacity > MAX_EVENT_CAPACITY) {
    return `Enter a number from 1 to ${MAX_EVENT_CAPACITY}.`;
  }
  if (capacity < rsvpCount) {
    return `${rsvpCount} people are already going. Remove some guests first, or keep their places.`;
  }
  return null;
}
