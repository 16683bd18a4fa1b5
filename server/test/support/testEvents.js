import { HOUR_MS } from '#protocol/limits.js';
import { PLAZA_LOCATION_IDS } from '#protocol/plazas.js';
import { getTimeAfter } from '../../src/platform/clock.js';
import { getSuccessBody, joinByPath } from './testSessions.js';

/** By default a public meetup that starts in one hour and lasts two. */
export function buildEvent(
  { context },
  { startOffsetMs = HOUR_MS, durationMs = 2 * HOUR_MS, ...fields } = {},
) {
  return {
    title: 'Product meetup',
    kind: 'meetup',
    locationId: PLAZA_LOCATION_IDS.central,
    visibility: 'public',
    startsAt: getTimeAfter(context.clock, startOffsetMs),
    endsAt: getTimeAfter(context.clock, startOffsetMs + durationMs),
    ...fields,
  };
}

/** Returns the Event and its host, who is a new plus user unless `host` is given. */
export async function scheduleEvent(server, { host: existingHost, ...fields } = {}) {
  const host = existingHost ?? (await server.createUser({ tier: 'plus' }));
  const event = getSuccessBody(await host.post('/events').send(buildEvent(server, fields)));
  return { host, event };
}

export function requestRsvp(user, event, body) {
  return user.post(`/events/${event.id}/rsvp`).send(body);
}

export function requestEventJoin(user, event, body) {
  return user.post(`/events/${event.id}/join`).send(body);
}

export function requestInvitations(host, event, emails) {
  return host.post(`/events/${event.id}/invitations`).send({ emails });
}

/** Creates a user who has RSVPed. */
export async function createAttendee(server, event, attributes) {
  const user = await server.createUser(attributes);
  getSuccessBody(await requestRsvp(user, event));
  return user;
}

export function joinEvent(user, event) {
  return joinByPath(user, `/events/${event.id}/join`);
}

export async function getEvent(user, event) {
  return getSuccessBody(await user.get(`/events/${event.id}`));
}

export async function isEventListed(user, event, filter = 'all') {
  const { items } = getSuccessBody(await user.get('/events').query({ filter, limit: 100 }));
  return items.some(({ id }) => id === event.id);
}

export async function getNotifications(user) {
  return getSuccessBody(await user.get('/notifications')).items;
}
