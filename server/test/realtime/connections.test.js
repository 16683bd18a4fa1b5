import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { io } from 'socket.io-client';
import { broadcastEvent } from '../../src/liveSessions/liveSession.js';
import { FLOOD_COOLDOWN_MS, MAX_SOCKETS_PER_USER } from '../../src/realtime/connectionLimits.js';
import { MAX_QUEUED_PACKETS } from '../../src/realtime/sessionChannel.js';
import { encodeTextFrame, findWebSocket } from '../../src/realtime/webSocketServer.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { requestJoin, startHostedSession } from '../support/testSessions.js';
import { waitUntil } from '../support/waitUntil.js';

const POSE = { x: 1.25, y: 0, z: 20.5, yaw: 0 };
const FLOOD_EVENT_COUNT = 2500;

/** More than the TCP buffers of both ends hold. */
const BLOCKING_BYTE_COUNT = 16 * 1024 * 1024;

const server = await setUpTestServer();

function getServerSocket({ socket }) {
  return server.context.io.sockets.sockets.get(socket.id);
}

function getRefusal(user) {
  return user.connect().then(
    () => null,
    (error) => error.data,
  );
}

describe('socket limit', () => {
  async function createUserAtLimit() {
    const user = await server.createUser();
    const connections = await Promise.all(
      Array.from({ length: MAX_SOCKETS_PER_USER }, () => user.connect()),
    );
    return { user, connections };
  }

  test('refuses the concurrent handshakes of a user that exceed the limit', async () => {
    const user = await server.createUser();

    const refusals = await Promise.all(
      Array.from({ length: MAX_SOCKETS_PER_USER + 2 }, () => getRefusal(user)),
    );

    assert.deepEqual(
      refusals.filter(Boolean).map(({ error }) => error),
      ['rate_limited', 'rate_limited'],
    );
  });

  test('accepts a socket after another has closed', async () => {
    const { user, connections } = await createUserAtLimit();
    const serverSocket = getServerSocket(connections[0]);

    connections[0].socket.disconnect();
    await waitUntil(() => serverSocket.disconnected);

    assert.equal(await getRefusal(user), null);
  });

  test('accepts a socket of another user', async () => {
    await createUserAtLimit();

    assert.equal(await getRefusal(await server.createUser()), null);
  });
});

describe('floods', () => {
  async function sendFlood({ socket }, eventName = 'position') {
    for (let index = 0; index < FLOOD_EVENT_COUNT; index += 1) socket.emit(eventName, POSE);
    await waitUntil(() => socket.disconnected);
  }

  for (const eventName of ['position', 'chat:send']) {
    test(`disconnects a socket that floods ${eventName}, and no other`, async () => {
      const { host, nonHost } = await startHostedSession(server);

      await sendFlood(nonHost, eventName);

      assert.equal((await host.request('chat:send', { text: 'Still here' })).text, 'Still here');
    });
  }

  test('refuses a new socket of the user during the cooldown', async () => {
    const user = await server.createUser();

    await sendFlood(await user.connect());

    assert.equal((await getRefusal(user)).error, 'rate_limited');
  });

  test('accepts a new socket of the user after the cooldown', async () => {
    const user = await server.createUser();
    await sendFlood(await user.connect());

    server.clock.advance(FLOOD_COOLDOWN_MS);

    assert.equal(await getRefusal(user), null);
  });
});

describe('session channel', () => {
  async function joinWithLongPolling(testContext, session) {
    const user = await server.createUser();
    await requestJoin(user, session);
    const socket = io(server.url, {
      auth: { token: user.token },
      transports: ['polling'],
      forceNew: true,
    });
    testContext.after(() => socket.disconnect());
    await socket.emitWithAck('session:join', { sessionId: session.id });
    return { user, socket };
  }

  test("keeps broadcasts in order with Socket.IO's own packets", async () => {
    const { session, nonHost } = await startHostedSession(server);
    const liveSession = server.context.liveSessions.get(session.id);
    const serverSocket = getServerSocket(nonHost);

    broadcastEvent(liveSession, 'number', 1);
    serverSocket.emit('number', 2);
    broadcastEvent(liveSession, 'number', 3);
    // Socket.IO queues this packet until the write of its previous one is confirmed.
    serverSocket.emit('number', 4);
    broadcastEvent(liveSession, 'number', 5);
    await nonHost.request('unknown');

    assert.deepEqual(nonHost.getEvents('number'), [1, 2, 3, 4, 5]);
  });

  const CHARACTER_COUNTS_BY_LENGTH_FIELD = { '7-bit': 10, '16-bit': 1000, '64-bit': 40_000 };
  for (const [lengthField, characterCount] of Object.entries(CHARACTER_COUNTS_BY_LENGTH_FIELD)) {
    test(`broadcasts non-ASCII text in a WebSocket frame with a ${lengthField} length`, async () => {
      const { session, nonHost } = await startHostedSession(server);
      const text = 'č'.repeat(characterCount);

      broadcastEvent(server.context.liveSessions.get(session.id), 'text', text);

      assert.equal(await nonHost.waitForEvent('text'), text);
    });
  }

  test('writes no frame to a WebSocket that is closing', async () => {
    const user = await server.createUser();
    const webSocket = findWebSocket(getServerSocket(await user.connect()));

    webSocket.close();

    assert.equal(webSocket.writeFrame(encodeTextFrame('text')), false);
  });

  test('drops a position packet that is not valid JSON', async () => {
    const { session, nonHost } = await startHostedSession(server);

    nonHost.socket.io.engine.send('2["position",{"x":1,]');
    await nonHost.request('unknown');
    await once(server.context.liveSessions.get(session.id).events, 'tick');
    await nonHost.request('unknown');

    assert.deepEqual(nonHost.getEvents('positions'), []);
  });

  test('disconnects a participant who stops reading', async (testContext) => {
    const { nonHost } = await startHostedSession(server);
    const serverSocket = getServerSocket(nonHost);
    const { ws: webSocket } = nonHost.socket.io.engine.transport;
    testContext.after(() => webSocket.terminate());

    webSocket.pause();
    serverSocket.emit('large', 'x'.repeat(BLOCKING_BYTE_COUNT));
    for (let index = 0; index <= MAX_QUEUED_PACKETS; index += 1) serverSocket.emit('small');
    const [reason] = await once(serverSocket, 'disconnect');

    assert.equal(reason, 'forced close');
  });

  test('applies the position of a long-polling client', async (testContext) => {
    const { session, host } = await startHostedSession(server);
    const { user, socket } = await joinWithLongPolling(testContext, session);

    socket.emit('position', POSE);
    await waitUntil(() => host.findParticipant(user.id) && host.getPose(user.id).x === POSE.x);

    assert.deepEqual(host.getPose(user.id), POSE);
  });

  test('sends a long-polling client the same frame as the others', async (testContext) => {
    const { session, host } = await startHostedSession(server);
    const { socket } = await joinWithLongPolling(testContext, session);

    const [[frame]] = await Promise.all([once(socket, 'positions'), host.moveTo(POSE)]);

    assert.equal(frame, host.getEvents('positions').at(-1));
  });
});
