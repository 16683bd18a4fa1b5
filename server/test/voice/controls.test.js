import assert from 'node:assert/strict';
import { createHmac, randomUUID } from 'node:crypto';
import dgram from 'node:dgram';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { SECOND_MS } from '#protocol/limits.js';
import { TURN_CREDENTIAL_LIFETIME_MS } from '../../src/voice/iceServers.js';
import { VOICE_START_RATE_LIMIT } from '../../src/voice/signalling.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createSession, joinSession } from '../support/testSessions.js';

// These two addresses appear only in the text of offers. No test connects to them.
const ANNOUNCED_ADDRESS = '127.0.0.9';
const TURN_URL = 'turn:127.0.0.1:3478?transport=tcp';
const TURN_SECRET = 'test-turn-secret';

const server = await setUpTestServer({
  settings: { VOICE_ANNOUNCED_ADDRESS: ANNOUNCED_ADDRESS, TURN_URLS: TURN_URL, TURN_SECRET },
});

async function startSession() {
  const hostUser = await server.createUser({ tier: 'plus' });
  const session = await createSession(hostUser);
  const host = await joinSession(hostUser, session);
  const first = await joinSession(await server.createUser(), session);
  const second = await joinSession(await server.createUser(), session);
  return { session, host, first, second };
}

function getState({ session, user }) {
  return server.context.liveSessions.get(session.id).participants.get(user.id).state;
}

const requestUnmute = (client) => client.request('mute', { muted: false });
const setRole = (actor, { user }, role) => actor.request('role:set', { userId: user.id, role });
const setLock = (actor, areMicrophonesLocked) =>
  actor.request('voice:setLock', { areMicrophonesLocked });

describe('signalling', () => {
  // First in the file, because an SFU process with a peer holds the port itself.
  test('answers unavailable while another program holds VOICE_PORT', async (testContext) => {
    const { first } = await startSession();
    const { host, voicePort } = server.context.config;
    const udpSocket = dgram.createSocket('udp4').bind(voicePort, host);
    testContext.after(() => udpSocket.close());
    await once(udpSocket, 'listening');

    assert.equal((await first.request('voice:start')).error, 'unavailable');
  });

  test('assigns no SFU process to a session in which nobody starts voice', async () => {
    const { session, first } = await startSession();

    await requestUnmute(first);

    assert.equal(server.context.liveSessions.get(session.id).voice.sfuProcess, null);
  });

  test('offers one upstream and four downstream tracks', async () => {
    const { first } = await startSession();

    const { sdp } = await first.request('voice:start');

    assert.deepEqual(sdp.match(/(send|recv)only/g), ['recvonly', ...Array(4).fill('sendonly')]);
  });

  test('offers only VOICE_ANNOUNCED_ADDRESS and VOICE_PORT', async () => {
    const { first } = await startSession();

    const { sdp } = await first.request('voice:start');

    assert.deepEqual(sdp.match(/\S+ \d+(?= typ )/g), [
      `${ANNOUNCED_ADDRESS} ${server.context.config.voicePort}`,
    ]);
  });

  test('signs the TURN username with TURN_SECRET', async () => {
    const { first } = await startSession();

    const { iceServers } = await first.request('voice:start');

    const [{ username }] = iceServers;
    const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
    assert.deepEqual(iceServers, [{ urls: [TURN_URL], username, credential }]);
  });

  test('starts the TURN username with an expiry within the credential lifetime', async () => {
    const { first } = await startSession();

    const { iceServers } = await first.request('voice:start');

    const remainingMs = Number.parseInt(iceServers[0].username) * SECOND_MS - server.clock.now();
    assert.ok(remainingMs > 0 && remainingMs <= TURN_CREDENTIAL_LIFETIME_MS);
  });

  test('refuses voice:start outside a session', async () => {
    const connection = await (await server.createUser()).connect();

    assert.equal((await connection.request('voice:start')).error, 'forbidden');
  });

  test('refuses voice:start above the rate limit', async () => {
    const { first } = await startSession();
    for (let count = 0; count < VOICE_START_RATE_LIMIT.limit; count += 1) {
      await first.request('voice:start');
    }

    assert.equal((await first.request('voice:start')).error, 'rate_limited');
  });

  test('refuses an answer without an offer', async () => {
    const { first } = await startSession();

    assert.equal((await first.request('voice:answer', { sdp: 'v=0' })).error, 'conflict');
  });

  test('refuses an answer that is not SDP', async () => {
    const { first } = await startSession();
    await first.request('voice:start');

    assert.equal((await first.request('voice:answer', { sdp: 'hello' })).error, 'invalid_request');
  });
});

describe('muting', () => {
  test('mutes a participant who resumes', async () => {
    const { session, first } = await startSession();
    await requestUnmute(first);

    first.socket.disconnect();
    const resumed = await joinSession(first.user, session);

    assert.equal(getState(resumed).muted, true);
  });

  test('tells a participant that the host muted them', async () => {
    const { host, first } = await startSession();
    await requestUnmute(first);

    await host.request('voice:muteParticipant', { userId: first.user.id });

    assert.deepEqual(await first.waitForEvent('voice:muted'), { reason: 'host' });
  });

  test('mutes everyone but the sender on voice:muteAll', async () => {
    const { host, first, second } = await startSession();
    await Promise.all([host, first, second].map(requestUnmute));

    await host.request('voice:muteAll');

    assert.deepEqual(
      host.getParticipants().map(({ muted }) => muted),
      [false, true, true],
    );
  });

  test('ignores the userId of an unmute, even from the host', async () => {
    const { host, first } = await startSession();

    await host.request('mute', { muted: false, userId: first.user.id });

    assert.equal(getState(first).muted, true);
  });

  for (const eventName of ['voice:muteParticipant', 'voice:muteAll', 'voice:setLock']) {
    test(`refuses ${eventName} from a speaker`, async () => {
      const { host, first, second } = await startSession();
      await setRole(host, first, 'speaker');

      const result = await first.request(eventName, {
        userId: second.user.id,
        areMicrophonesLocked: true,
      });

      assert.equal(result.error, 'forbidden');
    });
  }
});

describe('microphone lock', () => {
  test('mutes everyone but hosts and speakers', async () => {
    const { host, first, second } = await startSession();
    await setRole(host, first, 'speaker');
    await Promise.all([host, first, second].map(requestUnmute));

    await setLock(host, true);

    assert.deepEqual(
      host.getParticipants().map(({ muted }) => muted),
      [false, false, true],
    );
  });

  test('refuses an unmute', async () => {
    const { host, first } = await startSession();

    await setLock(host, true);

    assert.equal((await requestUnmute(first)).error, 'forbidden');
  });

  test('mutes a speaker who loses the role', async () => {
    const { host, first } = await startSession();
    await setLock(host, true);
    await setRole(host, first, 'speaker');
    await requestUnmute(first);

    await setRole(host, first, 'participant');

    assert.deepEqual(await first.waitForEvent('voice:muted'), { reason: 'lock' });
  });

  test('allows an unmute after it is lifted', async () => {
    const { host, first } = await startSession();
    await setLock(host, true);

    await setLock(host, false);

    assert.deepEqual(await requestUnmute(first), {});
  });

  test('is in the snapshot after a server restart', async () => {
    const { session, host, first } = await startSession();
    await setLock(host, true);

    await server.restart();
    const { snapshot } = await joinSession(first.user, session);

    assert.equal(snapshot.areMicrophonesLocked, true);
  });
});

describe('roles', () => {
  test('keeps a role after the participant leaves and joins again', async () => {
    const { session, host, first } = await startSession();
    await setRole(host, first, 'coHost');

    await first.leave();
    const rejoined = await joinSession(first.user, session);

    assert.equal(getState(rejoined).role, 'coHost');
  });

  test('mutes a participant who becomes a speaker', async () => {
    const { host, first } = await startSession();
    await requestUnmute(first);

    await setRole(host, first, 'speaker');

    assert.partialDeepStrictEqual(getState(first), { role: 'speaker', muted: true });
  });

  test('lets a co-host grant the speaker role', async () => {
    const { host, first, second } = await startSession();
    await setRole(host, first, 'coHost');

    await setRole(first, second, 'speaker');

    assert.equal(first.findParticipant(second.user.id).role, 'speaker');
  });

  test('refuses a co-host who grants the coHost role', async () => {
    const { host, first, second } = await startSession();
    await setRole(host, first, 'coHost');

    assert.equal((await setRole(first, second, 'coHost')).error, 'forbidden');
  });

  test('refuses a co-host who changes the role of another co-host', async () => {
    const { host, first, second } = await startSession();
    await setRole(host, first, 'coHost');
    await setRole(host, second, 'coHost');

    assert.equal((await setRole(first, second, 'speaker')).error, 'forbidden');
  });

  test('refuses a change to the role of the host', async () => {
    const { host } = await startSession();

    assert.equal((await setRole(host, host, 'participant')).error, 'forbidden');
  });

  test('refuses a participant who grants themselves a role', async () => {
    const { first } = await startSession();

    assert.equal((await setRole(first, first, 'speaker')).error, 'forbidden');
  });

  test('refuses to grant the host role', async () => {
    const { host, first } = await startSession();

    assert.equal((await setRole(host, first, 'host')).error, 'invalid_request');
  });

  test('answers not_found for a user who is not in the session', async () => {
    const { host } = await startSession();

    assert.equal(
      (await setRole(host, { user: { id: randomUUID() } }, 'speaker')).error,
      'not_found',
    );
  });
});

test('accepts an upper-case userId', async () => {
  const { host, first } = await startSession();

  await host.request('role:set', { userId: first.user.id.toUpperCase(), role: 'speaker' });

  assert.equal(getState(first).role, 'speaker');
});
