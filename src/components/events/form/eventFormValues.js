import {
  EVENT_DESCRIPTION_LENGTH,
  MAX_EVENT_CAPACITY,
  getCapacityError,
  getScheduleError,
} from '@rotunda/protocol/events.js';
import { TITLE_LENGTH } from '@rotunda/protocol/limits.js';
import { getLengthError, normalizeLine } from '@rotunda/protocol/text.js';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';

/** A private one-hour meetup tomorrow. */
export function getDefaultValues(now, location, timeZone) {
  const startsAt = addDays(startOfHour(now), 1);
  return {
    title: '',
    description: '',
    kind: 'meetup',
    visibility: 'private',
    capacity: String(MAX_EVENT_CAPACITY),
    startsAt,
    endsAt: addHours(startsAt, 1),
    timeZone,
    location,
  };
}

export function getFormValues(event) {
  const { title, description, kind, visibility, timeZone, location } = event;
  return {
    title,
    description,
    kind,
    visibility,
    capacity: String(event.capacity),
    startsAt: new Date(event.startsAt),
    endsAt: new Date(event.endsAt),
    timeZone,
    location,
  };
}

export function validateValues(values, { now, rsvpCount }) {
  return {
    title: getLengthError(normalizeLine(values.title), TITLE_LENGTH, 'The title'),
    description: getLengthError(values.description, EVENT_DESCRIPTION_LENGTH, 'The description'),
    endsAt: getScheduleError(values, now),
    capacity: getCapacityError(Number(values.capacity), rsvpCount),
    location: values.location ? null : 'Choose a place.',
  };
}

export function getRequestFields({ location, capacity, startsAt, endsAt, ...values }) {
  return {
    ...values,
    locationId: location?.id,
    capacity: Number(capacity),
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
  };
}

/** Sending only these keeps an edit from undoing a move of the live session. */
export function getChangedFields(values, savedValues) {
  const savedFields = getRequestFields(savedValues);
  const entries = Object.entries(getRequestFields(values));
  return Object.fromEntries(entries.filter(([name, value]) => value !== savedFields[name]));
}
