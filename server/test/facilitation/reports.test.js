import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '#protocol/limits.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTestClock } from '../support/testClock.js';
import { joinEvent, scheduleEvent } from '../support/testEvents.js';
import {
  askQuestion,
  eraseAccount,
  parseAttendanceCsv,
  sendVote,
  startLiveEvent,
  startPoll,
} from '../support/testFacilitation.js';
import { advanceRecording, recordSession } from '../support/testRecordings.js';
import { disconnectParticipant, getSuccessBody } from '../support/testSessions.js';
import { waitUntil } from '../support/waitUntil.js';

const clock = createTestClock({ isFrozen: true });
const server = await setUpTestServer({ clock });

const requestCsv = (user, event) => user.get(`/events/${event.id}/attendance.csv`);
const getReport = async (user, event) =>
  getSuccessBody(await user.get(`/events/${event.id}/report`));

async function getGuestRows({ host, event }) {
  const rows = parseAttendanceCsv((await requestCsv(host.user, event)).text);
  return rows.filter(({ Role }) => Role === 'Guest');
}

async function getGuestMinutes(fixture) {
  return (await getGuestRows(fixture)).map(({ Minutes }) => Number(Minutes));
}

describe('minutes', () => {
  test('are summed over a dropped connection, without the gap', async () => {
    const fixture = await startLiveEvent(server);
    clock.advance(10 * MINUTE_MS);
    await disconnectParticipant(server, fixture.guest);
    await server.context.liveSessions.get(fixture.event.sessionId).mutex.waitForUnlock();
    clock.advance(30 * MINUTE_MS);
    const rejoined = await joinEvent(fixture.guest.user, fixture.event);
    clock.advance(5 * MINUTE_MS);
    await rejoined.leave();

    assert.deepEqual(await getGuestMinutes(fixture), [15]);
  });

  test('are rounded after the sum', async () => {
    const fixture = await startLiveEvent(server);
    await fixture.guest.leave();
    for (let visitIndex = 0; visitIndex < 3; visitIndex += 1) {
      const guest = await joinEvent(fixture.guest.user, fixture.event);
      clock.advance(20 * SECOND_MS);
      await guest.leave();
    }

    assert.deepEqual(await getGuestMinutes(fixture), [1]);
  });

  test('count once when a second connection replaces the first', async () => {
    const fixture = await startLiveEvent(server);
    clock.advance(10 * MINUTE_MS);
    await joinEvent(fixture.guest.user, fixture.event);
    await server.advanceTime(10 * MINUTE_MS);

    assert.deepEqual(await getGuestMinutes(fixture), [20]);
  });

  test('include an overrun', async () => {
    const fixture = await startLiveEvent(server, { durationMs: HOUR_MS });
    await server.advanceTime(70 * MINUTE_MS);

    assert.deepEqual(await getGuestMinutes(fixture), [70]);
  });

  test("omit the host's rehearsal on the day before", async () => {
    const { host, event } = await scheduleEvent(server, { startOffsetMs: DAY_MS });
    await joinEvent(host, event);
    await server.advanceTime(HOUR_MS);

    assert.deepEqual((await getReport(host, event)).attendees, []);
  });
});

describe('attendance.csv', () => {
  test('is UTF-8 with a byte order mark and CRLF line ends', async () => {
    const { host, event } = await startLiveEvent(server);

    const { headers, text } = await requestCsv(host.user, event);

    assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
    assert.match(text, /^\ufeff"Name","Email","Minutes",(.+\r\n){3}$/);
  });

  for (const guestName of ['=SUM(A1)', '+1+1', '-1+1', '@SUM(A1)', '＝SUM(A1)']) {
    test(`keeps the name ${guestName} as text`, async () => {
      const [row] = await getGuestRows(await startLiveEvent(server, { guestName }));

      assert.equal(row.Name, `'${guestName}`);
    });
  }

  test('keeps commas, quotes and other scripts in one cell', async () => {
    const guestName = '李, "Zoë"; B';

    const [row] = await getGuestRows(await startLiveEvent(server, { guestName }));

    assert.equal(row.Name, guestName);
  });

  test("gives times in the event's time zone", async () => {
    const [row] = await getGuestRows(await startLiveEvent(server, { timeZone: 'Asia/Tokyo' }));

    const expectedTime = new Date(clock.now().getTime() + 9 * HOUR_MS).toISOString();
    assert.equal(row['First joined (Asia/Tokyo)'], expectedTime.slice(0, 16).replace('T', ' '));
  });

  test('keeps only the minutes of an erased attendee', async () => {
    const fixture = await startLiveEvent(server);
    clock.advance(10 * MINUTE_MS);
    await fixture.guest.leave();

    await eraseAccount(server, fixture.guest.user);

    assert.partialDeepStrictEqual(await getGuestRows(fixture), [
      { Name: 'Deleted account', Email: '', Minutes: '10' },
    ]);
  });
});

describe('the report', () => {
  test('shows an empty break in the timeline', async () => {
    const { host, guest, event } = await startLiveEvent(server);
    clock.advance(2 * MINUTE_MS);
    await Promise.all([host.leave(), guest.leave()]);
    clock.advance(3 * MINUTE_MS);
    await joinEvent(host.user, event);

    const { timeline } = await getReport(host.user, event);

    assert.deepEqual(
      timeline.map(({ attendeeCount }) => attendeeCount),
      [2, 2, 2, 0, 0, 1],
    );
  });

  test('keeps the polls and questions after the session has closed', async () => {
    const { host, guest, event } = await startLiveEvent(server);
    await sendVote(guest, await startPoll(host), 1);
    const question = await askQuestion(guest);
    await Promise.all([host.leave(), guest.leave()]);
    await waitUntil(async () => {
      await server.advanceTime(3 * HOUR_MS);
      return (await host.user.get(`/sessions/${event.sessionId}`)).status === 404;
    });

    assert.partialDeepStrictEqual(await getReport(host.user, event), {
      polls: [{ voteCounts: [0, 1, 0] }],
      questions: [question],
    });
  });
});

for (const path of ['report', 'attendance.csv']) {
  test(`${path} returns 403 to a co-host`, async () => {
    const { host, guest, event } = await startLiveEvent(server);
    await host.request('role:set', { userId: guest.user.id, role: 'coHost' });

    assert.equal((await guest.user.get(`/events/${event.id}/${path}`)).status, 403);
  });

  test(`${path} returns 404 to someone who may not see the event`, async () => {
    const { event } = await scheduleEvent(server, { visibility: 'private' });
    const outsider = await server.createUser();

    assert.equal((await outsider.get(`/events/${event.id}/${path}`)).status, 404);
  });
}

describe('sharing a recording', () => {
  async function recordEvent() {
    const fixture = await startLiveEvent(server);
    const recording = await recordSession(fixture.host, (started) =>
      advanceRecording(server, started),
    );
    const listPath = `/events/${fixture.event.id}/recordings`;
    const countRecordings = async (user) => getSuccessBody(await user.get(listPath)).items.length;
    return {
      ...fixture,
      recording,
      countRecordings,
      sharePath: `${listPath}/${recording.id}/shares`,
    };
  }

  test('an attendee sees it only after the host shares it', async () => {
    const { host, guest, countRecordings, sharePath } = await recordEvent();
    assert.equal(await countRecordings(guest.user), 0);

    getSuccessBody(await host.user.post(sharePath));

    assert.equal(await countRecordings(guest.user), 1);
  });

  test('someone who did not attend does not get it', async () => {
    const { host, countRecordings, sharePath } = await recordEvent();

    getSuccessBody(await host.user.post(sharePath));

    assert.equal(await countRecordings(await server.createUser()), 0);
  });

  test('someone who was removed from the session does not get it', async () => {
    const { host, guest, event, countRecordings, sharePath } = await recordEvent();
    getSuccessBody(
      await host.user.post(`/sessions/${event.sessionId}/bans`).send({ userId: guest.user.id }),
    );

    getSuccessBody(await host.user.post(sharePath));

    assert.equal(await countRecordings(guest.user), 0);
  });

  test('returns 403 to an attendee', async () => {
    const { guest, sharePath } = await recordEvent();

    assert.equal((await guest.user.post(sharePath)).status, 403);
  });

  test('returns 404 for the recording of another event', async () => {
    const { host, recording } = await recordEvent();
    const { event } = await scheduleEvent(server, { host: host.user });

    const response = await host.user.post(`/events/${event.id}/recordings/${recording.id}/shares`);

    assert.equal(response.status, 404);
  });
});
