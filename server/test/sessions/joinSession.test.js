import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_AVATAR } from '#protocol/avatarOptions.js';
import { RESERVATION_TIMEOUT_MS } from '#protocol/limits.js';
import { PLAZA_LOCATION_IDS } from '#protocol/plazas.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTestClock } from '../support/testClock.js';
import { createSession, joinLocation, joinSession, requestJoin } from '../support/testSessions.js';

// With a running clock, a reservation could expire before the last of many joins.
const server = await setUpTestServer({ clock: createTestClock({ isFrozen: true }) });
const host = await server.createUser({ tier: 'plus' });

function createUsers(userCount) {
  return Promise.all(Array.from({ length: userCount }, () => server.createUser()));
}

test('puts two users who join a plaza in the same hostless session', async () => {
  const [firstUser, secondUser] = await createUsers(2);

  const first = await joinLocation(firstUser);
  const second = await joinLocation(secondUser);

  assert.equal(second.session.id, first.session.id);
  assert.equal(second.session.hostId, null);
});

test('opens a second instance for the 101st user of a plaza', async () => {
  const users = await createUsers(101);
  const requestPlazaJoin = (user) => user.post(`/locations/${PLAZA_LOCATION_IDS.creative}/join`);

  // Only the joins near the limit are concurrent, so that none waits long for a pool connection.
  const responses = [
    ...(await Array.fromAsync(users.slice(0, 80), (user) => requestPlazaJoin(user))),
    ...(await Promise.all(users.slice(80).map(requestPlazaJoin))),
  ];

  const instances = Map.groupBy(responses, (response) => response.body.session.id);
  assert.deepEqual([...instances.values()].map(({ length }) => length).sort(), [1, 100]);
});

test('admits only maxParticipants less the host out of 50 concurrent joins', async () => {
  const session = await createSession(host, { maxParticipants: 10 });
  const users = await createUsers(50);

  const responses = await Promise.all(users.map((user) => requestJoin(user, session)));

  const responsesByStatus = Object.groupBy(responses, ({ status }) => status);
  assert.equal(responsesByStatus[200].length, 9);
  assert.equal(responsesByStatus[409].length, 41);
});

test('refuses a join past capacity with "Session full"', async () => {
  const session = await createSession(host, { maxParticipants: 2 });
  const [firstUser, secondUser] = await createUsers(2);
  await joinSession(firstUser, session);

  const response = await requestJoin(secondUser, session);

  assert.deepEqual(response.body, { error: 'session_full', message: 'Session full' });
});

test('lets the host re-enter a full session', async () => {
  const session = await createSession(host, { maxParticipants: 2 });
  await (await joinSession(host, session)).leave();
  await joinSession(await server.createUser(), session);

  const { snapshot } = await joinSession(host, session);

  assert.equal(snapshot.participants.length, 2);
});

test('frees the capacity of a reservation that is not claimed', async () => {
  const session = await createSession(host, { maxParticipants: 2 });
  const [firstUser, secondUser] = await createUsers(2);
  await requestJoin(firstUser, session);

  await server.advanceTime(RESERVATION_TIMEOUT_MS);
  const response = await requestJoin(secondUser, session);

  assert.equal(response.status, 200);
});

test('refuses session:join from a socket that skipped the REST join', async () => {
  const session = await createSession(host, { visibility: 'password', password: 'teal42' });
  const connection = await (await server.createUser()).connect();

  const result = await connection.request('session:join', { sessionId: session.id });

  assert.equal(result.error, 'forbidden');
});

test('refuses session:join after the reservation has expired', async () => {
  const session = await createSession(host);
  const user = await server.createUser();
  await requestJoin(user, session);

  server.clock.advance(RESERVATION_TIMEOUT_MS);
  const result = await (await user.connect()).request('session:join', { sessionId: session.id });

  assert.equal(result.error, 'forbidden');
});

test('sends no email address in the snapshot', async () => {
  const session = await createSession(host);
  await joinSession(host, session);

  const { snapshot } = await joinSession(await server.createUser(), session);

  assert.doesNotMatch(JSON.stringify(snapshot), /@example\.com/);
});

test("sends only an avatar's appearance in the snapshot", async () => {
  const { snapshot } = await joinSession(host, await createSession(host));

  assert.deepEqual(snapshot.participants[0].avatar, DEFAULT_AVATAR);
});
