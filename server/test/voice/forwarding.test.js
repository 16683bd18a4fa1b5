import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { HOUR_MS } from '#protocol/limits.js';
import { MAX_AUDIBLE_DISTANCE } from '#protocol/voice.js';
import { subscribeToVoicePackets } from '../../src/voice/packetCapture.js';
import { setVoiceBlocks } from '../../src/voice/sessionVoice.js';
import { SILENT_AUDIO_LEVEL } from '../../src/voice/sfu/rtpPackets.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createSession, joinSession } from '../support/testSessions.js';
import { connectVoicePeer } from '../support/testVoicePeer.js';
import { waitUntil } from '../support/waitUntil.js';

const ORIGIN = { x: 0, z: 0 };
const DISTANT_POSITION = { x: 0, z: MAX_AUDIBLE_DISTANCE + 1 };
const TABLE_POSITION = { x: 2, z: 0 };
const TABLE_REGION = {
  id: 'table1',
  kind: 'table',
  bounds: { x: 1, y: -1, z: -1, w: 2, h: 4, d: 2 },
};
const CONTROL_PACKET_COUNT = 10;

const server = await setUpTestServer();
const joinedClients = [];

afterEach(() => {
  for (const client of joinedClients.splice(0)) client.socket.disconnect();
});

async function joinWithVoice(session, user) {
  const client = await joinSession(user ?? (await server.createUser()), session);
  joinedClients.push(client);
  await client.moveTo(ORIGIN);
  return Object.assign(client, { peer: await connectVoicePeer(client) });
}

async function startTalking(client, text) {
  await client.request('mute', { muted: false });
  client.peer.startTalking(text);
}

/** Starts a session with three voice peers at the origin. */
async function startVoiceSession() {
  const user = await server.createUser({ tier: 'plus' });
  const session = await createSession(user);
  const [host, talker, listener] = await Promise.all([
    joinWithVoice(session, user),
    joinWithVoice(session),
    joinWithVoice(session),
  ]);
  const liveSession = server.context.liveSessions.get(session.id);
  liveSession.layout = { ...liveSession.layout, regions: [TABLE_REGION] };
  return { session, liveSession, host, talker, listener };
}

function filterPackets(packets, text) {
  return packets.filter(({ payload }) => payload.toString() === text);
}

function waitForPackets(packets, text) {
  return waitUntil(() => filterPackets(packets, text).length >= CONTROL_PACKET_COUNT);
}

/** Returns whether `listener` receives `talker` in the time that `control` is received. */
async function isForwarded({ talker, listener, control }) {
  talker.peer.startTalking('probe');
  await startTalking(control, 'control');
  await waitForPackets(listener.peer.receivedPackets, 'control');
  return filterPackets(listener.peer.receivedPackets, 'probe').length > 0;
}

function capturePackets(liveSession) {
  const packets = [];
  const unsubscribe = subscribeToVoicePackets(liveSession, (batch) => packets.push(...batch));
  return { packets, unsubscribe };
}

test('forwards an unmuted participant to a listener nearby', async () => {
  const { host, talker, listener } = await startVoiceSession();

  await talker.request('mute', { muted: false });

  assert.equal(await isForwarded({ talker, listener, control: host }), true);
});

test('drops the packets of a participant who has not unmuted', async () => {
  const { host, talker, listener } = await startVoiceSession();

  assert.equal(await isForwarded({ talker, listener, control: host }), false);
});

test('drops the packets of a participant whom the host muted', async () => {
  const { host, talker, listener } = await startVoiceSession();
  await talker.request('mute', { muted: false });

  await host.request('voice:muteParticipant', { userId: talker.user.id });

  assert.equal(await isForwarded({ talker, listener, control: host }), false);
});

test('does not forward a participant beyond the audible distance', async () => {
  const { host, talker, listener } = await startVoiceSession();
  await talker.request('mute', { muted: false });

  await listener.moveTo(DISTANT_POSITION);

  assert.equal(await isForwarded({ talker, listener, control: host }), false);
});

test('forwards a speaker beyond the audible distance', async () => {
  const { host, talker, listener } = await startVoiceSession();
  await listener.moveTo(DISTANT_POSITION);

  await host.request('role:set', { userId: talker.user.id, role: 'speaker' });
  await talker.request('mute', { muted: false });

  assert.equal(await isForwarded({ talker, listener, control: host }), true);
});

test('does not forward a participant at a table to a listener beside it', async () => {
  const { host, talker, listener } = await startVoiceSession();
  await talker.request('mute', { muted: false });

  await talker.moveTo(TABLE_POSITION);

  assert.equal(await isForwarded({ talker, listener, control: host }), false);
});

test('stops forwarding as soon as a block is set', async () => {
  const { liveSession, host, talker, listener } = await startVoiceSession();
  await talker.request('mute', { muted: false });

  setVoiceBlocks(liveSession.participants.get(talker.user.id), [listener.user.id]);

  assert.equal(await isForwarded({ talker, listener, control: host }), false);
});

test('does not forward between two sessions on one SFU process', async () => {
  const [first, second] = await Promise.all([startVoiceSession(), startVoiceSession()]);

  await first.host.request('mute', { muted: false });

  const participants = { talker: first.host, listener: second.listener, control: second.host };
  assert.equal(await isForwarded(participants), false);
});

test('forwards nothing to a kicked participant who keeps the connection open', async () => {
  const { session, host, talker, listener } = await startVoiceSession();

  await host.user.post(`/sessions/${session.id}/bans`).send({ userId: listener.user.id });
  await listener.waitForEvent('session:closed');
  await startTalking(talker, 'speech');
  await waitForPackets(host.peer.receivedPackets, 'speech');

  assert.deepEqual(listener.peer.receivedPackets, []);
});

test('tells a listener which participant each track carries', async () => {
  const { talker, listener } = await startVoiceSession();

  await talker.request('mute', { muted: false });

  const { participantIndexes } = await listener.waitForEvent('voice:tracks');
  assert.deepEqual(participantIndexes, [talker.snapshot.participantIndex, null, null, null]);
});

test('broadcasts the start and the end of speech', async () => {
  const { talker, listener } = await startVoiceSession();

  await startTalking(talker, 'speech');
  await listener.waitForEvent('voice:speaking');
  talker.peer.startTalking('noise', { audioLevel: SILENT_AUDIO_LEVEL });
  await waitUntil(() => listener.getEvents('voice:speaking').length >= 2);

  assert.deepEqual(listener.getEvents('voice:speaking').slice(0, 2), [
    { speakingIndexes: [talker.snapshot.participantIndex] },
    { speakingIndexes: [] },
  ]);
});

test('labels captured packets with their sender and the time on the server clock', async () => {
  server.clock.advance(HOUR_MS);
  const { liveSession, talker } = await startVoiceSession();
  const { packets } = capturePackets(liveSession);
  const startTimeMs = server.clock.now().getTime();

  await startTalking(talker, 'speech');
  await waitForPackets(packets, 'speech');

  const [{ participantIndex, userId, arrivalTimeMs }] = packets;
  assert.equal(participantIndex, talker.snapshot.participantIndex);
  assert.equal(userId, talker.user.id);
  assert.ok(arrivalTimeMs >= startTimeMs && arrivalTimeMs <= server.clock.now().getTime());
});

test('does not capture a muted participant', async () => {
  const { liveSession, host, talker } = await startVoiceSession();
  const { packets } = capturePackets(liveSession);

  talker.peer.startTalking('muted');
  await startTalking(host, 'control');
  await waitForPackets(packets, 'control');

  assert.deepEqual(filterPackets(packets, 'muted'), []);
});

test('does not capture a participant at a table', async () => {
  const { liveSession, talker, listener } = await startVoiceSession();
  const { packets, unsubscribe } = capturePackets(liveSession);
  await Promise.all([talker.moveTo(TABLE_POSITION), listener.moveTo(TABLE_POSITION)]);

  await startTalking(talker, 'table');
  await waitForPackets(listener.peer.receivedPackets, 'table');
  await unsubscribe();

  assert.deepEqual(packets, []);
});

test('delivers the last captured packet before unsubscribing', async () => {
  const { liveSession, talker, listener } = await startVoiceSession();
  const { packets, unsubscribe } = capturePackets(liveSession);
  await startTalking(talker, 'speech');
  await waitForPackets(listener.peer.receivedPackets, 'speech');

  talker.peer.sendFrame('last');
  await waitUntil(() => filterPackets(listener.peer.receivedPackets, 'last').length > 0);
  await unsubscribe();

  assert.equal(filterPackets(packets, 'last').length, 1);
});

async function killSfuAndReconnect(liveSession, clients) {
  process.kill(liveSession.voice.sfuProcess.pid, 'SIGKILL');
  for (const client of clients) {
    await client.waitForEvent('voice:closed');
    client.peer = await connectVoicePeer(client);
  }
}

test('forwards again after the SFU process is killed', async () => {
  const { liveSession, host, talker, listener } = await startVoiceSession();
  await talker.request('mute', { muted: false });

  await killSfuAndReconnect(liveSession, [host, talker, listener]);

  assert.equal(await isForwarded({ talker, listener, control: host }), true);
});

test('keeps a packet subscription after the SFU process is killed', async () => {
  const { liveSession, talker } = await startVoiceSession();
  const { packets } = capturePackets(liveSession);

  await killSfuAndReconnect(liveSession, [talker]);
  await startTalking(talker, 'speech');

  await waitForPackets(packets, 'speech');
  assert.equal(packets[0].userId, talker.user.id);
});
