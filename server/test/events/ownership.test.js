import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#protocol/limits.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  buildEvent,
  createAttendee,
  getEvent,
  getNotifications,
  joinEvent,
  requestEventJoin,
  requestInvitations,
  requestRsvp,
  scheduleEvent,
} from '../support/testEvents.js';
import { eraseAccount } from '../support/testFacilitation.js';
import { createPublishedLocation } from '../support/testLocations.js';
import { createStaffedOrganisation, findEmailsTo } from '../support/testOrganisations.js';
import { getSuccessBody } from '../support/testSessions.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await setUpTestServer();

function removeMember(admin, member) {
  return admin.delete(`/organisation/members/${member.id}`).expect(204);
}

function deleteLocation(owner, location) {
  return owner.delete(`/locations/${location.id}`).query({ confirmed: true }).expect(204);
}

function waitForCalendarCancellation({ email }) {
  return waitUntil(() =>
    findEmailsTo(server, email).find(({ icalEvent }) => icalEvent?.method === 'CANCEL'),
  );
}

for (const visibility of ['public', 'org', 'private']) {
  test(`passes a removed member's ${visibility} event and its session to the admin`, async () => {
    const { admin, member } = await createStaffedOrganisation(server);
    const { event } = await scheduleEvent(server, { host: member, visibility });

    await removeMember(admin, member);

    assert.equal((await getEvent(admin, event)).hostId, admin.id);
    assert.equal(getSuccessBody(await admin.get(`/sessions/${event.sessionId}`)).hostId, admin.id);
  });
}

test('removes a removed member from the live private event that they hosted', async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  const { event } = await scheduleEvent(server, { host: member, visibility: 'private' });
  const participant = await joinEvent(member, event);

  await removeMember(admin, member);

  assert.equal((await participant.waitForEvent('session:closed')).reason, 'accessRevoked');
});

test("revokes the invitations and the link of a removed member's event", async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  const { event } = await scheduleEvent(server, { host: member, visibility: 'private' });
  const { token } = getSuccessBody(await member.get(`/events/${event.id}/invite-link`));
  const guest = await server.createUser();
  await requestRsvp(guest, event, { inviteToken: token }).expect(200);

  await removeMember(admin, member);

  await guest.get(`/events/${event.id}`).query({ inviteToken: token }).expect(404);
  await waitForCalendarCancellation(guest);
});

test("cancels a removed member's RSVP to an org event", async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  const { event } = await scheduleEvent(server, { host: admin, visibility: 'org' });
  await requestRsvp(member, event).expect(200);

  await removeMember(admin, member);

  assert.equal((await getEvent(admin, event)).rsvpCount, 0);
});

test("cancels an erased host's event without naming them", async () => {
  const host = await server.createUser({ tier: 'plus', displayName: 'Zelda Q' });
  const { event } = await scheduleEvent(server, {
    host,
    title: 'Ask Zelda Q',
    description: 'With Zelda Q',
  });
  const guest = await createAttendee(server, event);

  await eraseAccount(server, host);

  const cancelledEvent = await getEvent(guest, event);
  const guestData = [
    cancelledEvent,
    await getNotifications(guest),
    await waitForCalendarCancellation(guest),
  ];
  assert.equal(cancelledEvent.state, 'cancelled');
  assert.doesNotMatch(JSON.stringify(guestData), /Zelda/);
});

test("deletes an erased host's event and its notifications after seven days", async () => {
  const { host, event } = await scheduleEvent(server);
  const guest = await createAttendee(server, event);
  await eraseAccount(server, host);
  assert.equal((await getNotifications(guest)).length, 1);

  await server.advanceTime(7 * DAY_MS);

  await guest.get(`/events/${event.id}`).expect(404);
  assert.deepEqual(await getNotifications(guest), []);
});

test("erases the invitations and notifications of an erased guest's address", async () => {
  const { host, event } = await scheduleEvent(server);
  const guest = await createAttendee(server, event);
  await requestInvitations(host, event, guest.email).expect(201);

  await eraseAccount(server, guest);

  assert.deepEqual(getSuccessBody(await host.get(`/events/${event.id}/guests`)).items, []);
  assert.deepEqual(await getNotifications(await server.createUser({ email: guest.email })), []);
});

test("refuses a public event at another member's org location", async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  const location = await createPublishedLocation(admin, { scope: 'org' });

  await member
    .post('/events')
    .send(buildEvent(server, { locationId: location.id }))
    .expect(403);
});

test("names the events that a location's deletion would cancel, except private titles", async () => {
  const owner = await server.createUser({ tier: 'plus' });
  const { id: locationId } = await createPublishedLocation(owner);
  await scheduleEvent(server, { locationId, title: 'Open day', startOffsetMs: 0 });
  await scheduleEvent(server, { locationId, title: 'Merger talks', visibility: 'private' });

  const response = await owner.delete(`/locations/${locationId}`);

  assert.deepEqual(response.body.details.usedIn, ['Open day', "someone else's event"]);
});

test('cancels the events at a deleted location', async () => {
  const owner = await server.createUser({ tier: 'plus' });
  const location = await createPublishedLocation(owner);
  const { host, event } = await scheduleEvent(server, { locationId: location.id });

  await deleteLocation(owner, location);

  assert.equal((await getEvent(host, event)).state, 'cancelled');
  assert.equal((await getNotifications(host))[0].kind, 'eventCancellation');
});

test("reopens at the event's location after the location that its session moved to is deleted", async () => {
  const { host, event } = await scheduleEvent(server, { startOffsetMs: 0 });
  const location = await createPublishedLocation(host);
  await host.patch(`/sessions/${event.sessionId}`).send({ locationId: location.id }).expect(200);

  await deleteLocation(host, location);

  const { session } = getSuccessBody(await requestEventJoin(await server.createUser(), event));
  assert.equal(session.locationId, event.locationId);
});
