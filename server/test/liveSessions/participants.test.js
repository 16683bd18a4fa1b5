import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { io } from 'socket.io-client';
import { PLAZA_LOCATION_IDS } from '#protocol/plazas.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  disconnectParticipant,
  joinLocation,
  joinSession,
  startHostedSession,
} from '../support/testSessions.js';
import { waitUntil } from '../support/waitUntil.js';

const POSE = { x: 1.25, y: 0, z: 20.5, yaw: Math.PI };

const server = await setUpTestServer();

/** Waits until the server has handled the sender's earlier events and the receiver has the next tick. */
async function waitForTick(sender, receiver) {
  await sender.request('unknown');
  await once(server.context.liveSessions.get(sender.session.id).events, 'tick');
  await receiver.request('unknown');
}

describe('positions', () => {
  test("sends a participant's position to the others", async () => {
    const { host, nonHost } = await startHostedSession(server);

    nonHost.socket.emit('position', POSE);
    await waitForTick(nonHost, host);

    assert.deepEqual(host.getPose(nonHost.user.id), POSE);
  });

  test('includes current positions in the snapshot of a late joiner', async () => {
    const { session, host } = await startHostedSession(server);
    await host.moveTo(POSE);

    const lateJoiner = await joinSession(await server.createUser(), session);

    assert.deepEqual(lateJoiner.getPose(host.user.id), POSE);
  });

  test("gives a snapshot's participant the session id, join time and position", async () => {
    const { session, host } = await startHostedSession(server);
    await host.moveTo(POSE);
    const [{ joinedAt }] = await server.context.database.query(
      'SELECT joined_at FROM participants WHERE user_id = $1',
      [host.user.id],
    );

    const { snapshot } = await joinSession(await server.createUser(), session);

    assert.partialDeepStrictEqual(snapshot.participants[0], {
      sessionId: session.id,
      joinedAt: joinedAt.toISOString(),
      position: POSE,
    });
  });

  test('broadcasts at most one frame a tick', async () => {
    const { session, host, nonHost } = await startHostedSession(server);
    let tickCount = 0;
    server.context.liveSessions.get(session.id).events.on('tick', () => (tickCount += 1));

    for (let index = 0; index < 200; index += 1) {
      host.socket.emit('position', { ...POSE, x: index / 100 });
    }
    await waitForTick(host, nonHost);

    assert.ok(nonHost.getEvents('positions').length <= tickCount);
  });

  const INVALID_POSES = {
    'a pose outside the scene': { ...POSE, x: 5000 },
    'a pose with a null coordinate': { ...POSE, y: null },
    'a pose with a string coordinate': { ...POSE, x: '1' },
    'a null payload': null,
  };
  for (const [description, pose] of Object.entries(INVALID_POSES)) {
    test(`drops ${description}`, async () => {
      const { host, nonHost } = await startHostedSession(server);

      host.socket.emit('position', pose);
      await waitForTick(host, nonHost);

      assert.deepEqual(nonHost.getEvents('positions'), []);
    });
  }
});

describe('outfit regions', () => {
  async function enterLab() {
    const { host, nonHost } = await startHostedSession(server, {
      locationId: PLAZA_LOCATION_IDS.education,
    });
    const { bounds } = host.snapshot.layout.regions.find(({ id }) => id === 'lab');
    host.socket.emit('position', { x: bounds.x + 1, y: bounds.y + 1, z: bounds.z + 1, yaw: 0 });
    await waitForTick(host, nonHost);
    return { host, nonHost };
  }

  test('shows everyone the override of a participant inside the region', async () => {
    const { host, nonHost } = await enterLab();

    assert.equal(nonHost.findParticipant(host.user.id).outfitOverrideId, 'labCoat');
  });

  test('removes the override on exit', async () => {
    const { host, nonHost } = await enterLab();

    host.socket.emit('position', host.snapshot.layout.spawnPoints[0]);
    await waitForTick(host, nonHost);

    assert.equal(nonHost.findParticipant(host.user.id).outfitOverrideId, null);
  });
});

describe('seats', () => {
  test('gives a seat to only one of two concurrent requests', async () => {
    const { host, nonHost } = await startHostedSession(server);
    const seatId = host.snapshot.layout.seats[0].id;

    const results = await Promise.all(
      [host, nonHost].map((participant) => participant.request('seat:set', { seatId })),
    );

    assert.deepEqual(results.map(({ error }) => error).sort(), ['conflict', undefined]);
  });

  test('refuses an unknown seatId', async () => {
    const { host } = await startHostedSession(server);

    assert.equal((await host.request('seat:set', { seatId: 'unknown' })).error, 'not_found');
  });
});

describe('connections', () => {
  test('restores the position of a resumed connection', async () => {
    const { session, nonHost } = await startHostedSession(server);
    await nonHost.moveTo(POSE);
    await disconnectParticipant(server, nonHost);

    const resumed = await joinSession(nonHost.user, session);

    assert.deepEqual(resumed.getPose(), POSE);
  });

  test('restores the position after a server restart', async () => {
    const { session, nonHost } = await startHostedSession(server);
    await nonHost.moveTo(POSE);

    await server.restart();

    assert.deepEqual((await joinSession(nonHost.user, session)).getPose(), POSE);
  });

  test('replaces the old connection of a user who joins again', async () => {
    const { session, nonHost } = await startHostedSession(server);

    const { snapshot } = await joinSession(nonHost.user, session);

    assert.equal((await nonHost.waitForEvent('session:closed')).reason, 'replaced');
    assert.equal(snapshot.participants.length, 2);
  });

  test('removes a user from one session when they join another', async () => {
    const { nonHost } = await startHostedSession(server);

    await joinLocation(nonHost.user);

    assert.equal((await nonHost.waitForEvent('session:closed')).reason, 'joinedElsewhere');
  });

  test('sends a changed display name to the others', async () => {
    const { host, nonHost } = await startHostedSession(server);

    await host.user.put('/me/avatar').send({ ...host.user.avatar, displayName: 'Ana Kovač' });
    await waitForTick(host, nonHost);

    assert.equal(nonHost.findParticipant(host.user.id).displayName, 'Ana Kovač');
  });

  test('names the invalid field of a malformed payload', async () => {
    const { host } = await startHostedSession(server);

    const result = await host.request('session:join', { sessionId: 7 });

    assert.equal(result.error, 'invalid_request');
    assert.match(result.message, /sessionId/);
  });
});

test("accepts a client with Socket.IO's default transports", async (testContext) => {
  const user = await server.createUser();
  const { body } = await user.post(`/locations/${PLAZA_LOCATION_IDS.central}/join`);
  const socket = io(body.realtimeUrl, { auth: { token: user.token } });
  testContext.after(() => socket.disconnect());
  await waitUntil(() => socket.connected);

  const snapshot = await socket.emitWithAck('session:join', { sessionId: body.session.id });

  assert.equal(snapshot.session.id, body.session.id);
});
