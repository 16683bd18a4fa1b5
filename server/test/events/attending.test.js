import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EARLY_ENTRY_MS } from '#protocol/events.js';
import { EMPTY_SESSION_TIMEOUT_MS, HOUR_MS } from '#protocol/limits.js';
import { PLAZA_LOCATION_IDS } from '#protocol/plazas.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTestClock } from '../support/testClock.js';
import {
  createAttendee,
  getEvent,
  isEventListed,
  joinEvent,
  requestEventJoin,
  requestRsvp,
  scheduleEvent,
} from '../support/testEvents.js';
import { getSuccessBody, isSessionListed, requestJoin } from '../support/testSessions.js';

const server = await setUpTestServer({ clock: createTestClock({ isFrozen: true }) });

const startEvent = (fields) => scheduleEvent(server, { startOffsetMs: 0, ...fields });
const requestSessionJoin = (user, event, body) => requestJoin(user, { id: event.sessionId }, body);

async function getSimultaneousStatuses(userCount, sendRequest) {
  const users = await Promise.all(Array.from({ length: userCount }, () => server.createUser()));
  const responses = await Promise.all(users.map(sendRequest));
  return responses.map(({ status }) => status).sort();
}

test('counts a repeated RSVP once', async () => {
  const { event } = await scheduleEvent(server, { capacity: 1 });
  const guest = await createAttendee(server, event);

  const response = await requestRsvp(guest, event);

  assert.partialDeepStrictEqual(response.body, { isGoing: true, rsvpCount: 1 });
});

test('accepts no more simultaneous RSVPs than the capacity', async () => {
  const { event } = await scheduleEvent(server, { capacity: 2 });

  const statuses = await getSimultaneousStatuses(4, (user) => requestRsvp(user, event));

  assert.deepEqual(statuses, [200, 200, 409, 409]);
});

test('frees the capacity of a cancelled RSVP', async () => {
  const { event } = await scheduleEvent(server, { capacity: 1 });
  const guest = await createAttendee(server, event);

  await guest.delete(`/events/${event.id}/rsvp`).expect(204);

  await requestRsvp(await server.createUser(), event).expect(200);
});

test('returns event_full for an RSVP when participants use the capacity', async () => {
  const { event } = await startEvent({ capacity: 1 });
  await requestEventJoin(await server.createUser(), event).expect(200);

  await requestRsvp(await server.createUser(), event).expect(409, /event_full/);
});

for (const [path, requestEntry] of [
  ['/events/:id/join', requestEventJoin],
  ['/sessions/:id/join', requestSessionJoin],
]) {
  test(`${path} admits a guest from 15 minutes before startsAt`, async () => {
    const { event } = await scheduleEvent(server, { startOffsetMs: EARLY_ENTRY_MS + 1 });
    const guest = await createAttendee(server, event);
    await requestEntry(guest, event).expect(409, /event_not_live/);

    await server.advanceTime(1);

    await requestEntry(guest, event).expect(200);
  });

  test(`${path} refuses a guest from endsAt`, async () => {
    const { event } = await startEvent({ durationMs: 1 });

    await server.advanceTime(1);

    await requestEntry(await server.createUser(), event).expect(409, /has ended/);
  });

  test(`${path} admits the host before the entry window`, async () => {
    const { host, event } = await scheduleEvent(server);

    await requestEntry(host, event).expect(200);
  });

  test(`${path} holds the capacity of an RSVP against simultaneous joins`, async () => {
    const { event } = await startEvent({ capacity: 2 });
    const guest = await createAttendee(server, event);

    const statuses = await getSimultaneousStatuses(3, (user) => requestEntry(user, event));

    assert.deepEqual(statuses, [200, 409, 409]);
    await requestEntry(guest, event).expect(200);
  });
}

test('does not list the session before the entry window', async () => {
  const { host, event } = await scheduleEvent(server);
  const { session } = await joinEvent(host, event);
  const visitor = await server.createUser();
  assert.equal(await isSessionListed(visitor, session), false);

  await server.advanceTime(HOUR_MS);

  assert.equal(await isSessionListed(visitor, session), true);
});

test('opens a private event to a user who joins with a session invite', async () => {
  const { host, event } = await startEvent({ visibility: 'private' });
  const invite = getSuccessBody(await host.post(`/sessions/${event.sessionId}/invites`));
  const guest = await server.createUser();

  await requestSessionJoin(guest, event, { inviteToken: invite.token }).expect(200);

  assert.equal(await isEventListed(guest, event), true);
});

test('keeps the session through an empty hour', async () => {
  const { host, event } = await startEvent();
  await (await joinEvent(host, event)).leave();

  await server.advanceTime(HOUR_MS);

  await requestSessionJoin(await server.createUser(), event).expect(200);
});

test('evicts nobody at endsAt', async () => {
  const { host, event } = await startEvent({ durationMs: HOUR_MS });
  await joinEvent(await server.createUser(), event);

  await server.advanceTime(2 * HOUR_MS);

  assert.partialDeepStrictEqual(await getEvent(host, event), {
    state: 'ended',
    participantCount: 1,
  });
});

test('closes the empty session after endsAt', async () => {
  const { host, event } = await startEvent({ durationMs: HOUR_MS });

  await server.advanceTime(HOUR_MS);
  await server.advanceTime(EMPTY_SESSION_TIMEOUT_MS);

  await host.get(`/sessions/${event.sessionId}`).expect(404);
});

test('moves an ended event to the past events', async () => {
  const { host, event } = await startEvent({ durationMs: HOUR_MS });

  await server.advanceTime(HOUR_MS);

  assert.equal(await isEventListed(host, event, 'hosting'), false);
  assert.equal(await isEventListed(host, event, 'past'), true);
});

test('admits guests on time after the host ended the session before startsAt', async () => {
  const { host, event } = await scheduleEvent(server);
  await host.delete(`/sessions/${event.sessionId}`).expect(204);
  await server.advanceTime(HOUR_MS);

  const { session } = await joinEvent(await server.createUser(), event);

  assert.partialDeepStrictEqual(session, { id: event.sessionId, persistent: true });
});

test('ends the event when the host ends the session after startsAt', async () => {
  const { host, event } = await startEvent();

  await host.delete(`/sessions/${event.sessionId}`).expect(204);

  await requestEventJoin(await server.createUser(), event).expect(409, /has ended/);
});

test('resumes an event that ended early when the host enters again', async () => {
  const { host, event } = await startEvent();
  await joinEvent(host, event);
  await host.delete(`/sessions/${event.sessionId}`).expect(204);

  await joinEvent(host, event);

  await requestEventJoin(await server.createUser(), event).expect(200);
});

test('closes the session when the event is cancelled', async () => {
  const { host, event } = await startEvent();
  const guest = await joinEvent(await server.createUser(), event);

  await host.delete(`/events/${event.id}`).expect(204);

  await guest.waitForEvent('session:closed');
  await requestEventJoin(host, event).expect(409, /was cancelled/);
});

test('shows the new location of a live session that moved', async () => {
  const { host, event } = await startEvent();

  await host
    .patch(`/sessions/${event.sessionId}`)
    .send({ locationId: PLAZA_LOCATION_IDS.creative })
    .expect(200);

  assert.equal((await getEvent(host, event)).location.name, 'Creative Plaza');
});

test('refuses to move the session before the entry window', async () => {
  const { host, event } = await scheduleEvent(server);

  await host
    .patch(`/sessions/${event.sessionId}`)
    .send({ locationId: PLAZA_LOCATION_IDS.creative })
    .expect(403);
});

for (const changes of [{ visibility: 'private' }, { maxParticipants: 2 }, { persistent: false }]) {
  test(`refuses the session change ${JSON.stringify(changes)}`, async () => {
    const { host, event } = await startEvent();

    await host
      .patch(`/sessions/${event.sessionId}`)
      .send(changes)
      .expect(403, /Edit the event/);
  });
}
