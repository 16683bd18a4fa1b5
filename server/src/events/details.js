import {
  EVENT_DESCRIPTION_LENGTH,
  MAX_EVENT_CAPACITY,
  getScheduleError,
} from '#protocol/events.js';
import { TITLE_LENGTH } from '#protocol/limits.js';
import { normalizeLine } from '#protocol/text.js';
import { assertCanHoldAtLocation, getVisibleLocation } from '../locations/service.js';
import { ApiError } from '../platform/errors.js';
import {
  assertNoInputError,
  assertScopeAvailable,
  isTimeZone,
  parseLine,
  parseText,
} from '../platform/validation.js';

export const EVENT_DEFAULTS = { description: '', capacity: MAX_EVENT_CAPACITY, timeZone: 'UTC' };

export function parseTimeZone(timeZone) {
  if (isTimeZone(timeZone)) return timeZone;
  throw new ApiError(
    'invalid_request',
    `timeZone must be an IANA name such as Europe/London, received ${timeZone}`,
  );
}

function parseDescription(text) {
  const lines = text.split(/\r\n|\r|\n/).map(normalizeLine);
  return parseText(lines.join('\n'), EVENT_DESCRIPTION_LENGTH, 'The description');
}

/** Validates a complete set of the fields that `host` can set, and returns the columns to store. */
export async function resolveEventDetails(context, host, fields) {
  const details = {
    title: parseLine(fields.title, TITLE_LENGTH, 'The title'),
    description: parseDescription(fields.description),
    kind: fields.kind,
    visibility: fields.visibility,
    capacity: fields.capacity,
    startsAt: new Date(fields.startsAt),
    endsAt: new Date(fields.endsAt),
    timeZone: parseTimeZone(fields.timeZone),
    orgId: host.orgId,
  };
  assertNoInputError(getScheduleError(details, context.clock.now()));
  assertScopeAvailable(host, details.visibility);
  const location = await getVisibleLocation(context, host, fields.locationId);
  assertCanHoldAtLocation(host, location, details);
  return { ...details, locationId: location.id, locationVersion: location.version };
}

/** Returns the session columns that follow the event. */
export function getSessionSettings({ title, visibility, orgId, capacity }) {
  return { title, visibility, orgId, maxParticipants: capacity + 1 };
}
