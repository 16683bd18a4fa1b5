import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { RESERVATION_TIMEOUT_MS } from '#protocol/limits.js';
import { upsertBan } from '../../src/bans/queries.js';
import { upsertMember } from '../../src/sessions/queries.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTestClock } from '../support/testClock.js';
import { createSession, joinSession, requestJoin } from '../support/testSessions.js';
import { waitUntil } from '../support/waitUntil.js';

const CONCURRENT_JOIN_COUNT = 30;

// With a running clock, a reservation could expire before the last of many joins.
const server = await setUpTestServer({ clock: createTestClock({ isFrozen: true }) });

async function startSession() {
  const user = await server.createUser({ tier: 'plus' });
  return joinSession(user, await createSession(user));
}

async function connectWithReservation(session) {
  const user = await server.createUser();
  await requestJoin(user, session);
  return { ...(await user.connect()), user };
}

function sendJoin(connection, session) {
  return connection.request('session:join', { sessionId: session.id });
}

describe('concurrent joins', () => {
  async function runConcurrentJoins() {
    const host = await startSession();
    const users = await Promise.all(
      Array.from({ length: CONCURRENT_JOIN_COUNT }, () => server.createUser()),
    );
    const nonHosts = await Promise.all(users.map((user) => joinSession(user, host.session)));
    // An acknowledgement follows every earlier event on its socket.
    await Promise.all([host, ...nonHosts].map((participant) => participant.request('unknown')));
    return { host, nonHosts };
  }

  async function getJoinStatuses(users, session) {
    const responses = await Promise.all(users.map((user) => requestJoin(user, session)));
    return responses.map(({ status }) => status);
  }

  function getPosesByUserId({ getParticipants, getPose }) {
    return new Map(getParticipants().map(({ userId }) => [userId, getPose(userId)]));
  }

  test('gives each joiner a different participant index', async () => {
    const { nonHosts } = await runConcurrentJoins();

    const indexes = new Set(nonHosts.map(({ snapshot }) => snapshot.participantIndex));

    assert.equal(indexes.size, CONCURRENT_JOIN_COUNT);
  });

  test('gives everyone the same participants and poses', async () => {
    const { host, nonHosts } = await runConcurrentJoins();

    for (const nonHost of nonHosts) {
      assert.deepEqual(getPosesByUserId(nonHost), getPosesByUserId(host));
    }
  });

  test('refuses the REST join of only the banned user', async () => {
    const { session, user: host } = await startSession();
    const users = await Promise.all(Array.from({ length: 5 }, () => server.createUser()));
    await host.post(`/sessions/${session.id}/bans`).send({ userId: users[3].id });

    assert.deepEqual(await getJoinStatuses(users, session), [200, 200, 200, 403, 200]);
  });

  test('accepts repeated REST joins of one user', async () => {
    const { session } = await startSession();
    const user = await server.createUser();

    assert.deepEqual(await getJoinStatuses([user, user, user], session), [200, 200, 200]);
  });

  test('keeps one of two sockets of the same user', async () => {
    const { session } = await startSession();
    const first = await connectWithReservation(session);
    const connections = [first, await first.user.connect()];

    await Promise.all(connections.map((connection) => sendJoin(connection, session)));
    await Promise.all(connections.map((connection) => connection.request('unknown')));

    assert.deepEqual(
      connections.flatMap((connection) => connection.getEvents('session:closed')),
      [{ sessionId: session.id, reason: 'replaced' }],
    );
  });
});

describe("a join that waits for the session's mutex", () => {
  /** Returns the acknowledgement of a join, which stays queued until `callback` has finished. */
  async function joinAfter(testContext, { session, connection }, callback) {
    const { mutex } = server.context.liveSessions.get(session.id);
    const releaseMutex = await mutex.acquire();
    const runExclusive = testContext.mock.method(mutex, 'runExclusive');
    const resultPromise = sendJoin(connection, session).catch((error) => error);
    await waitUntil(() => runExclusive.mock.callCount() > 0);
    await callback();
    releaseMutex();
    return resultPromise;
  }

  async function createFixture() {
    const host = await startSession();
    const connection = await connectWithReservation(host.session);
    const member = { sessionId: host.session.id, userId: connection.user.id };
    return { host, session: host.session, connection, member };
  }

  test('is refused after a ban', async (testContext) => {
    const fixture = await createFixture();

    const result = await joinAfter(testContext, fixture, () =>
      upsertBan(server.context.database, { ...fixture.member, now: server.clock.now() }),
    );

    assert.equal(result.message, 'The host removed you from this session.');
  });

  test('is refused after its reservation expires', async (testContext) => {
    const fixture = await createFixture();

    const result = await joinAfter(testContext, fixture, () =>
      server.clock.advance(RESERVATION_TIMEOUT_MS),
    );

    assert.equal(result.error, 'forbidden');
  });

  test('gets a role that was granted meanwhile', async (testContext) => {
    const fixture = await createFixture();

    const snapshot = await joinAfter(testContext, fixture, () =>
      upsertMember(server.context.database, { ...fixture.member, role: 'speaker' }),
    );

    assert.equal(snapshot.participants.at(-1).role, 'speaker');
  });

  test('leaves no participant when its socket has disconnected', async (testContext) => {
    const fixture = await createFixture();
    const { host, connection } = fixture;
    const serverSocket = server.context.io.sockets.sockets.get(connection.socket.id);

    await joinAfter(testContext, fixture, async () => {
      connection.socket.disconnect();
      await waitUntil(() => serverSocket.disconnected);
    });
    await host.waitForEvent('participants', ({ removedIndexes }) => removedIndexes.length > 0);

    assert.equal(host.findParticipant(connection.user.id), undefined);
  });
});

test('accepts a sessionId in upper case', async () => {
  const { session } = await startSession();
  const connection = await connectWithReservation(session);

  const snapshot = await sendJoin(connection, { id: session.id.toUpperCase() });

  assert.equal(snapshot.participants.length, 2);
});
