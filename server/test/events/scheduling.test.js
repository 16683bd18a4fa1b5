import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVENT_KINDS } from '#protocol/events.js';
import { DAY_MS, HOUR_MS } from '#protocol/limits.js';
import { PLAZA_LOCATION_IDS } from '#protocol/plazas.js';
import { DAILY_INVITATION_LIMIT } from '../../src/eventInvitations/service.js';
import { insertInvitationBatch } from '../../src/eventInvitations/queries.js';
import { getTimeAfter } from '../../src/platform/clock.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  buildEvent,
  createAttendee,
  getEvent,
  getNotifications,
  isEventListed,
  requestEventJoin,
  requestInvitations,
  requestRsvp,
  scheduleEvent,
} from '../support/testEvents.js';
import { createStaffedOrganisation } from '../support/testOrganisations.js';
import { getSuccessBody } from '../support/testSessions.js';

const server = await setUpTestServer();

async function getInviteToken(host, event) {
  return getSuccessBody(await host.get(`/events/${event.id}/invite-link`)).token;
}

async function getGuests(host, event) {
  return getSuccessBody(await host.get(`/events/${event.id}/guests`)).items;
}

for (const kind of EVENT_KINDS) {
  test(`schedules an event of kind ${kind}`, async () => {
    const { event } = await scheduleEvent(server, { kind });

    assert.partialDeepStrictEqual(event, { kind, state: 'upcoming', capacity: 99 });
  });
}

test('shows a public event to anyone, with its location and organiser', async () => {
  const { admin, organisation } = await createStaffedOrganisation(server);
  const { event } = await scheduleEvent(server, { host: admin });

  assert.partialDeepStrictEqual(await getEvent(await server.createUser(), event), {
    location: { name: 'Central Plaza' },
    orgName: organisation.name,
    hostName: admin.displayName,
  });
});

test('returns upgrade_required when a free user schedules an event', async () => {
  const user = await server.createUser();

  const response = await user.post('/events').send(buildEvent(server));

  assert.equal(response.body.error, 'upgrade_required');
});

for (const [problem, fields] of Object.entries({
  'the title is blank': { title: '  ' },
  'endsAt is not after startsAt': { durationMs: -HOUR_MS },
  'endsAt has passed': { startOffsetMs: -DAY_MS },
  'the duration exceeds seven days': { durationMs: 8 * DAY_MS },
  'startsAt is a leap second': { startsAt: '2030-06-30T23:59:60Z' },
  'capacity exceeds 99': { capacity: 100 },
  'timeZone is unknown': { timeZone: 'Mars/Olympus' },
  'visibility is org and the host has no organisation': { visibility: 'org' },
})) {
  test(`returns 400 when ${problem}`, async () => {
    const host = await server.createUser({ tier: 'plus' });

    await host.post('/events').send(buildEvent(server, fields)).expect(400);
  });
}

test('pages events in order of startsAt', async () => {
  const { host } = await scheduleEvent(server, { title: 'Second', startOffsetMs: 2 * HOUR_MS });
  await scheduleEvent(server, { host, title: 'First' });
  const query = { filter: 'hosting', limit: 1 };

  const firstPage = getSuccessBody(await host.get('/events').query(query));
  const secondPage = getSuccessBody(
    await host.get('/events').query({ ...query, cursor: firstPage.nextCursor }),
  );

  assert.deepEqual([firstPage.items[0].title, secondPage.items[0].title], ['First', 'Second']);
  assert.equal(secondPage.nextCursor, null);
});

test('applies an edit to the session', async () => {
  const { host, event } = await scheduleEvent(server);
  const changes = {
    title: 'Launch',
    visibility: 'private',
    locationId: PLAZA_LOCATION_IDS.creative,
  };

  await host
    .patch(`/events/${event.id}`)
    .send({ ...changes, capacity: 10 })
    .expect(200);

  const session = getSuccessBody(await host.get(`/sessions/${event.sessionId}`));
  assert.partialDeepStrictEqual(session, { ...changes, kind: 'event', maxParticipants: 11 });
});

for (const [method, path, body] of [
  ['patch', '', { title: 'Mine' }],
  ['delete', ''],
  ['get', '/guests'],
  ['get', '/invite-link'],
  ['post', '/invitations', { emails: 'ben@example.com' }],
]) {
  test(`returns 403 to a guest for ${method} /events/:id${path}`, async () => {
    const { event } = await scheduleEvent(server);
    const guest = await createAttendee(server, event);

    await guest[method](`/events/${event.id}${path}`).send(body).expect(403);
  });
}

test('refuses a capacity below the RSVP count', async () => {
  const { host, event } = await scheduleEvent(server);
  await createAttendee(server, event);
  await createAttendee(server, event);

  await host
    .patch(`/events/${event.id}`)
    .send({ capacity: 1 })
    .expect(400, /2 people are already going/);
});

test('unlists a cancelled event and keeps its page', async () => {
  const { host, event } = await scheduleEvent(server);
  const guest = await createAttendee(server, event);

  await host.delete(`/events/${event.id}`).expect(204);

  assert.equal(await isEventListed(guest, event, 'going'), false);
  assert.equal((await getEvent(guest, event)).state, 'cancelled');
});

for (const visibility of ['private', 'org']) {
  test(`hides a live ${visibility} event and its session from an outsider`, async () => {
    const { admin } = await createStaffedOrganisation(server);
    const { event } = await scheduleEvent(server, { host: admin, visibility, startOffsetMs: 0 });
    const outsider = await server.createUser();

    assert.equal(await isEventListed(outsider, event), false);
    await outsider.get(`/events/${event.id}`).expect(404);
    await requestRsvp(outsider, event).expect(404);
    await requestEventJoin(outsider, event).expect(404);
    await outsider.post(`/sessions/${event.sessionId}/join`).expect(404);
  });
}

test('lists an org event for a member', async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  const { event } = await scheduleEvent(server, { host: admin, visibility: 'org' });

  assert.equal(await isEventListed(member, event), true);
});

test('refuses to invite an outsider to an org event', async () => {
  const { admin } = await createStaffedOrganisation(server);
  const { event } = await scheduleEvent(server, { host: admin, visibility: 'org' });

  await requestInvitations(admin, event, 'client@example.com').expect(
    400,
    /client@example.com isn't in/,
  );
});

test('removes the outside guests when an event becomes org-only', async () => {
  const { admin } = await createStaffedOrganisation(server);
  const { event } = await scheduleEvent(server, { host: admin });
  const outsider = await createAttendee(server, event);
  await requestInvitations(admin, event, outsider.email).expect(201);

  await admin.patch(`/events/${event.id}`).send({ visibility: 'org' }).expect(200);

  assert.deepEqual(await getGuests(admin, event), []);
  assert.deepEqual(await getNotifications(outsider), []);
});

test('keeps the access of those who RSVPed when an event becomes private', async () => {
  const { host, event } = await scheduleEvent(server);
  const guest = await createAttendee(server, event);

  await host.patch(`/events/${event.id}`).send({ visibility: 'private' }).expect(200);

  assert.equal(await isEventListed(guest, event, 'going'), true);
});

test('invites each pasted address once', async () => {
  const { host, event } = await scheduleEvent(server, { visibility: 'private' });

  await requestInvitations(
    host,
    event,
    'Ben Ode <Ben@Example.com>; cy@example.com,\nben@example.com',
  ).expect(201);

  const guests = await getGuests(host, event);
  assert.deepEqual(
    guests.map(({ email }) => email),
    ['ben@example.com', 'cy@example.com'],
  );
});

test("hides an invitee's name from the host until they RSVP", async () => {
  const { host, event } = await scheduleEvent(server, { visibility: 'private' });
  const guest = await server.createUser({ displayName: 'Sam P' });

  await requestInvitations(host, event, guest.email).expect(201);
  assert.equal((await getGuests(host, event))[0].displayName, null);

  await requestRsvp(guest, event).expect(200);
  assert.equal((await getGuests(host, event))[0].displayName, 'Sam P');
});

test('invites nobody from a list that exceeds the daily limit', async () => {
  const { host, event } = await scheduleEvent(server);
  await insertInvitationBatch(server.context.database, {
    hostId: host.id,
    addressCount: DAILY_INVITATION_LIMIT - 2,
    expiresAt: getTimeAfter(server.clock, DAY_MS),
  });
  await requestInvitations(host, event, 'ben@example.com').expect(201);

  await requestInvitations(host, event, 'cy@example.com di@example.com').expect(429, /have 1 left/);

  assert.equal((await getGuests(host, event)).length, 1);
});

test('revokes the access of a removed guest', async () => {
  const { host, event } = await scheduleEvent(server, { visibility: 'private' });
  const guest = await server.createUser();
  await requestInvitations(host, event, guest.email).expect(201);
  await requestRsvp(guest, event).expect(200);
  const [{ id: guestId }] = await getGuests(host, event);

  await host.delete(`/events/${event.id}/guests/${guestId}`).expect(204);

  await guest.get(`/events/${event.id}`).expect(404);
  assert.equal((await getEvent(host, event)).rsvpCount, 0);
});

test('gives lasting access to a user who RSVPs through the invite link', async () => {
  const { host, event } = await scheduleEvent(server, { visibility: 'private' });
  const guest = await server.createUser();

  await requestRsvp(guest, event, { inviteToken: await getInviteToken(host, event) }).expect(200);

  assert.equal(await isEventListed(guest, event), true);
});

test('refuses an invite link after it is reset', async () => {
  const { host, event } = await scheduleEvent(server, { visibility: 'private' });
  const inviteToken = await getInviteToken(host, event);

  await host.delete(`/events/${event.id}/invite-link`).expect(204);

  await requestRsvp(await server.createUser(), event, { inviteToken }).expect(404);
});

test('refuses an invite link to an outsider after the event becomes org-only', async () => {
  const { admin } = await createStaffedOrganisation(server);
  const { event } = await scheduleEvent(server, { host: admin, visibility: 'private' });
  const inviteToken = await getInviteToken(admin, event);

  await admin.patch(`/events/${event.id}`).send({ visibility: 'org' }).expect(200);

  await requestRsvp(await server.createUser(), event, { inviteToken }).expect(404);
});

test('serves a link page that opens the app and names no event', async () => {
  const { host, event } = await scheduleEvent(server, { visibility: 'private' });
  const path = `event/${event.id}?inviteToken=${await getInviteToken(host, event)}`;

  const { text } = await server.anonymous.get(`/${path}&utm_source=mail`).expect(200);

  assert.ok(text.includes(`"rotunda://${path}"`));
  assert.ok(!text.includes(event.title));
});
