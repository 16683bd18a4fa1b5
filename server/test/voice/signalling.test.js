import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import dgram from 'node:dgram';
import { once } from 'node:events';
import { test } from 'node:test';
import { SECOND_MS } from '#protocol/limits.js';
import { TURN_CREDENTIAL_LIFETIME_MS } from '../../src/voice/iceServers.js';
import { VOICE_START_RATE_LIMIT } from '../../src/voice/signalling.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { startHostedSession } from '../support/testSessions.js';

// These two addresses appear only in the text of offers. No test connects to them.
const ANNOUNCED_ADDRESS = '127.0.0.9';
const TURN_URL = 'turn:127.0.0.1:3478?transport=tcp';
const TURN_SECRET = 'test-turn-secret';

const server = await setUpTestServer({
  settings: { VOICE_ANNOUNCED_ADDRESS: ANNOUNCED_ADDRESS, TURN_URLS: TURN_URL, TURN_SECRET },
});

// First in the file, because an SFU process with a peer holds the port itself.
test('answers unavailable while another program holds VOICE_PORT', async (testContext) => {
  const { nonHost } = await startHostedSession(server);
  const { host, voicePort } = server.context.config;
  const udpSocket = dgram.createSocket('udp4').bind(voicePort, host);
  testContext.after(() => udpSocket.close());
  await once(udpSocket, 'listening');

  assert.equal((await nonHost.request('voice:start')).error, 'unavailable');
});

test('assigns no SFU process to a session in which nobody starts voice', async () => {
  const { session, nonHost } = await startHostedSession(server);

  await nonHost.request('mute', { muted: false });

  assert.equal(server.context.liveSessions.get(session.id).voice.sfuProcess, null);
});

test('offers one upstream and four downstream tracks', async () => {
  const { nonHost } = await startHostedSession(server);

  const { sdp } = await nonHost.request('voice:start');

  assert.deepEqual(sdp.match(/(send|recv)only/g), ['recvonly', ...Array(4).fill('sendonly')]);
});

test('offers only VOICE_ANNOUNCED_ADDRESS and VOICE_PORT', async () => {
  const { nonHost } = await startHostedSession(server);

  const { sdp } = await nonHost.request('voice:start');

  assert.deepEqual(sdp.match(/\S+ \d+(?= typ )/g), [
    `${ANNOUNCED_ADDRESS} ${server.context.config.voicePort}`,
  ]);
});

test('signs the TURN username with TURN_SECRET', async () => {
  const { nonHost } = await startHostedSession(server);

  const { iceServers } = await nonHost.request('voice:start');

  const [{ username }] = iceServers;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  assert.deepEqual(iceServers, [{ urls: [TURN_URL], username, credential }]);
});

test('starts the TURN username with an expiry within the credential lifetime', async () => {
  const { nonHost } = await startHostedSession(server);

  const { iceServers } = await nonHost.request('voice:start');

  const remainingMs = Number.parseInt(iceServers[0].username) * SECOND_MS - server.clock.now();
  assert.ok(remainingMs > 0 && remainingMs <= TURN_CREDENTIAL_LIFETIME_MS);
});

test('refuses voice:start outside a session', async () => {
  const connection = await (await server.createUser()).connect();

  assert.equal((await connection.request('voice:start')).error, 'forbidden');
});

test('refuses voice:start above the rate limit', async (testContext) => {
  testContext.mock.property(VOICE_START_RATE_LIMIT, 'limit', 1);
  const { nonHost } = await startHostedSession(server);
  await nonHost.request('voice:start');

  assert.equal((await nonHost.request('voice:start')).error, 'rate_limited');
});

test('refuses an answer without an offer', async () => {
  const { nonHost } = await startHostedSession(server);

  assert.equal((await nonHost.request('voice:answer', { sdp: 'v=0' })).error, 'conflict');
});

test('refuses an answer that is not SDP', async () => {
  const { nonHost } = await startHostedSession(server);
  await nonHost.request('voice:start');

  assert.equal((await nonHost.request('voice:answer', { sdp: 'hello' })).error, 'invalid_request');
});
