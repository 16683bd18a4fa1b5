import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { EARLY_ENTRY_MS } from '#protocol/events.js';
import { DAY_MS, HOUR_MS } from '#protocol/limits.js';
import { getTimeAfter } from '../../src/platform/clock.js';
import { createSmtpMailer } from '../../src/platform/mailer.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { askCharacter } from '../support/testCharacters.js';
import { createTestClock } from '../support/testClock.js';
import {
  createAttendee,
  getNotifications,
  requestInvitations,
  requestRsvp,
  scheduleEvent,
} from '../support/testEvents.js';
import { joinLocation } from '../support/testSessions.js';
import { waitUntil } from '../support/waitUntil.js';

const smtpServer = await startSmtpServer();
const server = await setUpTestServer({
  clock: createTestClock({ isFrozen: true }),
  mailer: createSmtpMailer({ smtpUrl: smtpServer.url, mailFrom: 'rotunda@example.com' }),
});
after(() => smtpServer.stop());

function findEmails({ email }, subjectPrefix) {
  return smtpServer.messages.filter(
    ({ to, subject }) => to.value[0].address === email && subject.startsWith(subjectPrefix),
  );
}

function waitForEmail(recipient, subjectPrefix, index = 0) {
  return waitUntil(() => findEmails(recipient, subjectPrefix)[index]);
}

function getCalendarLines({ attachments }) {
  return attachments[0].content
    .toString()
    .replace(/\r?\n[ \t]/g, '')
    .split(/\r?\n/);
}

/** Returns the properties of the email's calendar entry that have no parameters. */
async function waitForCalendarEntry(...emailQuery) {
  const lines = getCalendarLines(await waitForEmail(...emailQuery));
  return Object.fromEntries(lines.map((line) => line.split(':')));
}

function postponeEvent(host, event) {
  const startsAt = getTimeAfter(server.clock, DAY_MS);
  const endsAt = getTimeAfter(server.clock, DAY_MS + HOUR_MS);
  return host.patch(`/events/${event.id}`).send({ startsAt, endsAt }).expect(200);
}

async function getNotificationKinds(user) {
  return (await getNotifications(user)).map(({ kind }) => kind);
}

async function createNotification() {
  const { host, event } = await scheduleEvent(server);
  const guest = await server.createUser();
  await requestInvitations(host, event, guest.email).expect(201);
  return { host, guest, ids: (await getNotifications(guest)).map(({ id }) => id) };
}

/** Ends the events of earlier tests, and sets the clock to 00:00 UTC. */
function advanceToMidnight() {
  return server.advanceTime(3 * DAY_MS - (server.clock.now().getTime() % DAY_MS));
}

test('emails an invitation with the link to the event', async () => {
  const { host, event } = await scheduleEvent(server, {
    visibility: 'private',
    title: 'Q&A <live>',
  });

  await requestInvitations(host, event, 'client@example.com').expect(201);

  const message = await waitForEmail({ email: 'client@example.com' }, "You're invited: Q&A <live>");
  assert.ok(message.text.includes(`${server.url}/event/${event.id}`));
  assert.ok(message.html.includes('Q&amp;A &lt;live&gt;'));
});

test('sends a calendar REQUEST for an RSVP', async () => {
  const { event } = await scheduleEvent(server);

  const guest = await createAttendee(server, event);

  assert.partialDeepStrictEqual(await waitForCalendarEntry(guest, "You're going"), {
    METHOD: 'REQUEST',
    UID: event.id,
    SEQUENCE: '0',
    DTSTART: event.startsAt.replace(/[-:]|\.\d+/g, ''),
  });
});

test('sends an update with the same UID and a higher SEQUENCE', async () => {
  const { host, event } = await scheduleEvent(server);
  const guest = await createAttendee(server, event);

  const { body: updatedEvent } = await postponeEvent(host, event);

  assert.partialDeepStrictEqual(await waitForCalendarEntry(guest, 'Updated'), {
    METHOD: 'REQUEST',
    UID: event.id,
    SEQUENCE: '1',
    DTSTART: updatedEvent.startsAt.replace(/[-:]|\.\d+/g, ''),
  });
});

test('sends a calendar CANCEL when the event is cancelled', async () => {
  const { host, event } = await scheduleEvent(server);
  const guest = await createAttendee(server, event);

  await host.delete(`/events/${event.id}`).expect(204);

  assert.partialDeepStrictEqual(await waitForCalendarEntry(guest, 'Cancelled'), {
    METHOD: 'CANCEL',
    STATUS: 'CANCELLED',
    UID: event.id,
    SEQUENCE: '1',
  });
});

test('raises SEQUENCE through a cancelled and a renewed RSVP', async () => {
  const { event } = await scheduleEvent(server);
  const guest = await createAttendee(server, event);
  await waitForEmail(guest, "You're going");

  await guest.delete(`/events/${event.id}/rsvp`).expect(204);
  const cancellation = await waitForCalendarEntry(guest, 'RSVP cancelled');
  await requestRsvp(guest, event).expect(200);
  const renewal = await waitForCalendarEntry(guest, "You're going", 1);

  assert.partialDeepStrictEqual(cancellation, { METHOD: 'CANCEL', SEQUENCE: '1' });
  assert.partialDeepStrictEqual(renewal, { METHOD: 'REQUEST', SEQUENCE: '2' });
});

test('keeps line breaks in the description inside its calendar property', async () => {
  const { event } = await scheduleEvent(server, { description: 'Agenda\r\nEND:VEVENT\rLunch' });

  const guest = await createAttendee(server, event);

  const lines = getCalendarLines(await waitForEmail(guest, "You're going"));
  assert.ok(lines.some((line) => line.startsWith('DESCRIPTION:Agenda\\nEND:VEVENT\\nLunch')));
});

test("omits the host's address from the calendar entry", async () => {
  const { host, event } = await scheduleEvent(server);

  const guest = await createAttendee(server, event);

  const lines = getCalendarLines(await waitForEmail(guest, "You're going"));
  assert.ok(lines.every((line) => !line.includes(host.email)));
});

test("shows the time in the guest's zone, with the offset of the event's date", async () => {
  const year = server.clock.now().getUTCFullYear() + 1;
  const { host, event } = await scheduleEvent(server, {
    visibility: 'private',
    startsAt: `${year}-07-01T13:00:00Z`,
    endsAt: `${year}-07-01T14:00:00Z`,
  });
  const guest = await server.createUser();
  await requestInvitations(host, event, guest.email).expect(201);

  await requestRsvp(guest, event, { timeZone: 'America/New_York' }).expect(200);

  assert.match((await waitForEmail(guest, "You're going")).text, /1 July.*09:00.+10:00 GMT-4/);
});

test('reminds a guest once, 15 minutes before startsAt', async () => {
  const { event } = await scheduleEvent(server, { startOffsetMs: EARLY_ENTRY_MS + 2 });
  const guest = await createAttendee(server, event);
  await server.advanceTime(1);
  assert.deepEqual(await getNotificationKinds(guest), []);

  await server.advanceTime(1);
  await waitForEmail(guest, 'Starting soon');
  await guest.post('/notifications/read').expect(204);
  await server.advanceTime(1);

  assert.deepEqual(
    (await getNotifications(guest)).map(({ kind, isRead }) => ({ kind, isRead })),
    [{ kind: 'eventReminder', isRead: true }],
  );
});

test('reminds a guest again after the event is postponed', async () => {
  const { host, event } = await scheduleEvent(server);
  const guest = await createAttendee(server, event);
  await server.advanceTime(HOUR_MS - EARLY_ENTRY_MS);
  await waitForEmail(guest, 'Starting soon');

  await postponeEvent(host, event);
  await server.advanceTime(DAY_MS - EARLY_ENTRY_MS);

  assert.ok(await waitForEmail(guest, 'Starting soon', 1));
});

test('lists the invitation for an invitee who creates their account later', async () => {
  const { host, event } = await scheduleEvent(server, { visibility: 'private' });
  await requestInvitations(host, event, 'newcomer@example.com').expect(201);

  const guest = await server.createUser({ email: 'newcomer@example.com' });

  assert.partialDeepStrictEqual(await getNotifications(guest), [
    { kind: 'eventInvitation', title: event.title, path: `event/${event.id}`, isRead: false },
  ]);
});

test("tells a guest's app to refetch its notifications after a change", async () => {
  const { host, event } = await scheduleEvent(server);
  const guest = await createAttendee(server, event);
  const connection = await guest.connect();

  await postponeEvent(host, event);

  await connection.waitForEvent('resources:changed', ({ resources }) =>
    resources.includes('notifications'),
  );
  assert.deepEqual(await getNotificationKinds(guest), ['eventChange']);
});

test('replaces the invitation with a cancellation', async () => {
  const { host, event } = await scheduleEvent(server);
  const guest = await server.createUser();
  await requestInvitations(host, event, guest.email).expect(201);

  await host.delete(`/events/${event.id}`).expect(204);

  assert.deepEqual(await getNotificationKinds(guest), ['eventCancellation']);
});

test('marks a notification as read for its recipient', async () => {
  const { guest, ids } = await createNotification();

  await guest.post('/notifications/read').send({ ids }).expect(204);

  await guest.get('/notifications/unread-count').expect({ unreadCount: 0 });
});

test("does not mark another user's notification as read", async () => {
  const { host, guest, ids } = await createNotification();

  await host.post('/notifications/read').send({ ids }).expect(204);

  await guest.get('/notifications/unread-count').expect({ unreadCount: 1 });
});

test("a character names today's events that the asker may see, and no others", async () => {
  await advanceToMidnight();
  await scheduleEvent(server, { title: 'Open studio', startOffsetMs: 9 * HOUR_MS });
  await scheduleEvent(server, { title: 'Board meeting', visibility: 'private' });
  await scheduleEvent(server, { title: 'Next day', startOffsetMs: DAY_MS });

  const reply = await askCharacter(
    await joinLocation(await server.createUser()),
    "What's on today?",
  );

  assert.equal(
    reply,
    'Events on today: Open studio, at 09:00 in Central Plaza. See Events to take part.',
  );
});

test("a character takes the day from the asker's time zone", async () => {
  await advanceToMidnight();
  await scheduleEvent(server, { title: 'Late show', startOffsetMs: 20 * HOUR_MS });
  const asker = await joinLocation(await server.createUser());
  const options = { timeZone: 'Asia/Tokyo' };

  assert.equal(await askCharacter(asker, 'Any events today?', options), 'No events are on today.');
  assert.match(await askCharacter(asker, "What's on tomorrow?", options), /Late show, at 05:00/);
});
