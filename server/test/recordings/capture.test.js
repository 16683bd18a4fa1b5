import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MINUTE_MS, RESERVATION_TIMEOUT_MS, SECOND_MS } from '#protocol/limits.js';
import { PLAZA_LOCATION_IDS } from '#protocol/plazas.js';
import { STORAGE_QUOTA_BYTES } from '#protocol/content.js';
import { MAX_RECORDING_MS, RECORDING_WARNING_MS } from '#protocol/recordings.js';
import { removeMessage } from '../../src/chat/service.js';
import { broadcastEvent, updateParticipant } from '../../src/liveSessions/liveSession.js';
import { SEGMENT_DURATION_MS } from '../../src/recordings/capture/segmentCapture.js';
import { encodeTone, findTones } from '../support/sampleAudio.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createReadyContent, requestFile } from '../support/testContent.js';
import { createStaffedOrganisation } from '../support/testOrganisations.js';
import { placeContent, setPage, streamContent, streamUrl } from '../support/testPresenting.js';
import {
  advanceRecording,
  downloadRecording,
  getRecording,
  listPayloads,
  recordSession,
  replayPoses,
  sendAudio,
  startRecording,
  stopRecording,
  waitUntilFinished,
} from '../support/testRecordings.js';
import {
  createSession,
  disconnectParticipant,
  joinSession,
  startHostedSession,
} from '../support/testSessions.js';
import { connectVoicePeer } from '../support/testVoicePeer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await setUpTestServer();

async function startRecordedSession() {
  const hostedSession = await startHostedSession(server);
  return { ...hostedSession, recording: await startRecording(hostedSession.host) };
}

async function joinAsCoHost({ host, session }, tier) {
  const coHost = await joinSession(await server.createUser({ tier }), session);
  await host.request('role:set', { userId: coHost.user.id, role: 'coHost' });
  return coHost;
}

async function recordAndDownload(host, runActions) {
  return downloadRecording(host.user, await recordSession(host, runActions));
}

async function speakTone(participant, frequencyHz) {
  const packets = await encodeTone(frequencyHz, 600);
  await participant.request('mute', { muted: false });
  const voicePeer = await connectVoicePeer(participant);
  await sendAudio(voicePeer, packets);
  await participant.waitForEvent('voice:speaking', ({ speakingIndexes }) =>
    speakingIndexes.includes(participant.snapshot.participantIndex),
  );
}

function failStorageWrites(testContext, code) {
  return testContext.mock.method(server.context.storage.driver, 'put', async () => {
    throw Object.assign(new Error(`write failed with ${code}`), { code });
  }).mock;
}

test('acceptance 10: a 2-minute recording becomes ready with the movement and voice of two participants', async () => {
  const { host, nonHost, recording } = await startRecordedSession();
  const checkpoints = [];
  await speakTone(host, 400);
  for (let stepIndex = 0; stepIndex < 8; stepIndex += 1) {
    const hostPose = { x: stepIndex / 4, y: 0, z: 27, yaw: 0 };
    const nonHostPose = { x: -3, y: 0, z: 28 - stepIndex, yaw: Math.PI };
    await Promise.all([host.moveTo(hostPose), nonHost.moveTo(nonHostPose)]);
    checkpoints.push({
      offsetMs: server.clock.now() - new Date(recording.startedAt),
      poses: { [host.user.id]: hostPose, [nonHost.user.id]: nonHostPose },
    });
    await advanceRecording(server, recording, 15 * SECOND_MS);
  }
  await speakTone(nonHost, 900);

  const readyRecording = await stopRecording(host);

  const download = await downloadRecording(host.user, recording);
  const voices = await Array.fromAsync(download.manifest.tracks, async ({ personIndex, url }) => {
    const [{ frequencyHz }] = await findTones((await requestFile(url)).body);
    return [download.manifest.people[personIndex].userId, frequencyHz];
  });
  assert.ok(readyRecording.durationSec >= 120);
  for (const { offsetMs, poses } of checkpoints) {
    assert.deepEqual(replayPoses(download, offsetMs), poses);
  }
  assert.deepEqual(Object.fromEntries(voices), { [host.user.id]: 400, [nonHost.user.id]: 900 });
});

describe('storage failures', () => {
  async function failWithFullDisk(testContext) {
    const recordedSession = await startRecordedSession();
    const { host, recording } = recordedSession;
    await host.request('chat:send', { text: 'Saved in time' });
    await advanceRecording(server, recording);
    const failingWrites = failStorageWrites(testContext, 'ENOSPC');
    server.clock.advance(SEGMENT_DURATION_MS);
    const failure = await host.waitForEvent('recording:state', ({ state }) => state === 'failed');
    failingWrites.restore();
    return { ...recordedSession, failure };
  }

  test('a full disk fails the recording with a message that names the cause', async (testContext) => {
    const { failure } = await failWithFullDisk(testContext);

    assert.match(failure.failureReason, /ran out of storage space/);
  });

  test('a full disk leaves the session running', async (testContext) => {
    const { host, nonHost } = await failWithFullDisk(testContext);

    await host.request('chat:send', { text: 'Still here' });

    assert.ok(await nonHost.waitForEvent('chat:message', ({ text }) => text === 'Still here'));
  });

  test('a retry makes the part that was saved ready', async (testContext) => {
    const { host, recording } = await failWithFullDisk(testContext);

    await host.user.post(`/recordings/${recording.id}/retry`).expect(200);

    await waitUntilFinished(host.user, recording);
    const [message] = listPayloads(await downloadRecording(host.user, recording), 'chat:message');
    assert.equal(message.text, 'Saved in time');
  });

  test('a temporary write failure loses nothing', async (testContext) => {
    const { host } = await startHostedSession(server);

    const download = await recordAndDownload(host, async () => {
      const failingWrites = failStorageWrites(testContext, 'ECONNRESET');
      await host.request('chat:send', { text: 'During the outage' });
      server.clock.advance(SEGMENT_DURATION_MS);
      await waitUntil(() => failingWrites.callCount() > 0);
      failingWrites.restore();
    });

    assert.equal(listPayloads(download, 'chat:message')[0].text, 'During the outage');
  });
});

describe('starting', () => {
  test('every participant receives the recording', async () => {
    const { nonHost, recording } = await startRecordedSession();

    assert.deepEqual(await nonHost.waitForEvent('recording:state'), recording);
  });

  test("a joiner's snapshot has the recording", async () => {
    const { session, recording } = await startRecordedSession();

    const joiner = await joinSession(await server.createUser(), session);

    assert.deepEqual(joiner.snapshot.recording, recording);
  });

  test("a co-host's recording belongs to the session's host", async () => {
    const hostedSession = await startHostedSession(server);

    const recording = await startRecording(await joinAsCoHost(hostedSession, 'plus'));

    assert.equal(recording.hostId, hostedSession.host.user.id);
  });

  test('returns forbidden to a non-host', async () => {
    const { nonHost } = await startHostedSession(server);

    assert.equal((await nonHost.request('recording:start')).error, 'forbidden');
  });

  test('returns upgrade_required to a co-host on the free tier', async () => {
    const coHost = await joinAsCoHost(await startHostedSession(server), 'free');

    assert.equal((await coHost.request('recording:start')).error, 'upgrade_required');
  });

  test('returns conflict while the session is being recorded', async () => {
    const { host } = await startRecordedSession();

    assert.equal((await host.request('recording:start')).error, 'conflict');
  });

  test("returns quota_exceeded when the host's storage is full", async () => {
    const { host } = await startHostedSession(server);
    await createReadyContent(server, host.user, { sizeBytes: STORAGE_QUOTA_BYTES.plus });

    assert.equal((await host.request('recording:start')).error, 'quota_exceeded');
  });
});

describe('stopping', () => {
  test('returns forbidden to a non-host', async () => {
    const { nonHost } = await startRecordedSession();

    assert.equal((await nonHost.request('recording:stop')).error, 'forbidden');
  });

  test('returns conflict when nothing is being recorded', async () => {
    const { host } = await startHostedSession(server);

    assert.equal((await host.request('recording:stop')).error, 'conflict');
  });

  test('the host receives each state in order', async () => {
    const { host } = await startRecordedSession();

    await host.request('recording:stop');

    await host.waitForEvent('recording:state', ({ state }) => state === 'ready');
    const states = host.getEvents('recording:state').map(({ state }) => state);
    assert.deepEqual(states, ['recording', 'processing', 'ready']);
  });

  test('the host leaving stops the recording and triggers processing', async () => {
    const { host, recording } = await startRecordedSession();

    await host.leave();

    assert.partialDeepStrictEqual(await waitUntilFinished(host.user, recording), {
      state: 'ready',
      stopReason: 'hostLeft',
    });
  });

  test("removing the absent host from the organisation stops a co-host's recording", async () => {
    const { admin, member } = await createStaffedOrganisation(server);
    const session = await createSession(member, { visibility: 'org' });
    const host = await joinSession(member, session);
    const coHost = await joinSession(admin, session);
    await host.request('role:set', { userId: admin.id, role: 'coHost' });
    await host.leave();
    const recording = await startRecording(coHost);

    await admin.delete(`/organisation/members/${member.id}`).expect(204);

    assert.equal((await getRecording(member, recording)).stopReason, 'hostLeft');
  });

  test('a non-host leaving does not stop the recording', async () => {
    const { host, nonHost, recording } = await startRecordedSession();

    await nonHost.leave();

    assert.equal((await getRecording(host.user, recording)).state, 'recording');
  });

  test("the host's dropped connection stops the recording after 30 s", async () => {
    const { host, recording } = await startRecordedSession();
    await disconnectParticipant(server, host);
    await server.advanceTime(0);

    await server.advanceTime(RESERVATION_TIMEOUT_MS);

    assert.equal((await getRecording(host.user, recording)).stopReason, 'hostLeft');
  });

  test('the recording continues when the host reconnects within 30 s', async () => {
    const { host, session, recording } = await startRecordedSession();
    await disconnectParticipant(server, host);

    await joinSession(host.user, session);
    await server.advanceTime(RESERVATION_TIMEOUT_MS);

    assert.equal((await getRecording(host.user, recording)).state, 'recording');
  });

  test('the host is warned at 55 minutes', async () => {
    const { host } = await startRecordedSession();

    await server.advanceTime(RECORDING_WARNING_MS);

    assert.ok(await host.waitForEvent('recording:state', ({ isEndingSoon }) => isEndingSoon));
  });

  test('a recording stops at 60 minutes', async () => {
    const { host, recording } = await startRecordedSession();

    await server.advanceTime(MAX_RECORDING_MS + MINUTE_MS);

    assert.partialDeepStrictEqual(await waitUntilFinished(host.user, recording), {
      state: 'ready',
      stopReason: 'limit',
      durationSec: 3600,
    });
  });

  test('the recording after one that reached the limit is its next part', async () => {
    const { host } = await startRecordedSession();
    await server.advanceTime(MAX_RECORDING_MS);

    assert.equal((await recordSession(host)).title, 'Design review (part 2)');
  });
});

describe('contents', () => {
  test('has only the chat between start and stop', async () => {
    const { host } = await startHostedSession(server);
    await host.request('chat:send', { text: 'Message before' });
    const recording = await recordSession(host, () =>
      host.request('chat:send', { text: 'Message during' }),
    );
    await host.request('chat:send', { text: 'Message after' });

    const download = await downloadRecording(host.user, recording);

    assert.deepEqual(JSON.stringify(download).match(/Message \w+/g), ['Message during']);
  });

  test('omits a message that a moderator removed', async () => {
    const { host, nonHost } = await startHostedSession(server);

    const download = await recordAndDownload(host, async (recording) => {
      const { id } = await nonHost.request('chat:send', { text: 'An insult' });
      await advanceRecording(server, recording, MINUTE_MS);
      await removeMessage(server.context, id);
    });

    assert.doesNotMatch(JSON.stringify(download), /An insult/);
  });

  test("a chunk's snapshot has the chat of earlier chunks", async () => {
    const { host } = await startHostedSession(server);

    const { chunks } = await recordAndDownload(host, async (recording) => {
      await host.request('chat:send', { text: 'Welcome' });
      await advanceRecording(server, recording, MINUTE_MS);
    });

    assert.equal(chunks[1].snapshot.messages[0].text, 'Welcome');
  });

  test('omits the last pose of someone who left before the start', async () => {
    const { host, nonHost } = await startHostedSession(server);
    await nonHost.leave();

    const { chunks } = await recordAndDownload(host);

    assert.equal(chunks[0].snapshot.positions, host.snapshot.positions);
  });

  test('omits the URL of a stream', async () => {
    const { host } = await startHostedSession(server);

    const download = await recordAndDownload(host, () =>
      streamUrl(host, 'https://video.example.com/keynote.mp4'),
    );

    assert.equal(listPayloads(download, 'stream:state')[0].type, 'video');
    assert.doesNotMatch(JSON.stringify(download), /video\.example\.com/);
  });

  test('omits events and fields that are not in the allowlist', async () => {
    const { host, session } = await startHostedSession(server);
    const liveSession = server.context.liveSessions.get(session.id);

    const download = await recordAndDownload(host, () => {
      broadcastEvent(liveSession, 'ai:reply', { text: 'confidential' });
      updateParticipant(liveSession.participants.get(host.user.id), { note: 'confidential' });
    });

    assert.doesNotMatch(JSON.stringify(download), /confidential/);
  });

  test('has reactions and raised hands', async () => {
    const { host, session } = await startHostedSession(server);
    const liveSession = server.context.liveSessions.get(session.id);
    const reaction = { participantIndex: 0, reactionId: 'wave' };

    const download = await recordAndDownload(host, () => {
      broadcastEvent(liveSession, 'reaction', reaction);
      updateParticipant(liveSession.participants.get(host.user.id), { handRaisedAt: 1 });
    });

    assert.deepEqual(listPayloads(download, 'reaction'), [reaction]);
    assert.equal(listPayloads(download, 'participants')[0].updated[0].handRaisedAt, 1);
  });

  test('chunks hold no user id or name', async () => {
    const { host, nonHost } = await startHostedSession(server);
    const slides = await createReadyContent(server, host.user, { type: 'slides' });
    const image = await createReadyContent(server, host.user);

    const { chunks } = await recordAndDownload(host, async () => {
      await nonHost.request('chat:send', { text: 'Hello' });
      await streamContent(host, slides);
      await placeContent(host, image);
    });

    const identities = [host.user.id, nonHost.user.id, 'Ana K', 'Tom B'];
    assert.doesNotMatch(JSON.stringify(chunks), new RegExp(identities.join('|')));
  });

  test('has placed content', async () => {
    const { host } = await startHostedSession(server);
    const model = await createReadyContent(server, host.user, { type: 'model' });

    const download = await recordAndDownload(host, () => placeContent(host, model, { x: 2 }));

    const [{ updated }] = listPayloads(download, 'objects:changed');
    assert.partialDeepStrictEqual(updated, [{ contentId: model.id, x: 2 }]);
  });

  test('has page turns', async () => {
    const { host } = await startHostedSession(server);
    await streamContent(host, await createReadyContent(server, host.user, { type: 'slides' }));

    const download = await recordAndDownload(host, () => setPage(host, 2));

    assert.equal(download.chunks[0].snapshot.streams[0].pageIndex, 0);
    assert.equal(listPayloads(download, 'stream:state')[0].pageIndex, 2);
  });

  test('has outfit overrides', async () => {
    const { host } = await startHostedSession(server, { locationId: PLAZA_LOCATION_IDS.education });
    const { bounds, outfitOverrideId } = host.snapshot.layout.regions.find(
      ({ kind }) => kind === 'outfit',
    );
    const center = { x: bounds.x + bounds.w / 2, y: bounds.y + 1, z: bounds.z + bounds.d / 2 };

    const download = await recordAndDownload(host, () => host.moveTo(center));

    const [{ updated }] = listPayloads(download, 'participants');
    assert.equal(updated[0].outfitOverrideId, outfitOverrideId);
  });

  test('a location change starts a chunk at the new location', async () => {
    const { host, session } = await startHostedSession(server);

    const { manifest, chunks } = await recordAndDownload(host, async () => {
      await host.user
        .patch(`/sessions/${session.id}`)
        .send({ locationId: PLAZA_LOCATION_IDS.creative });
      await host.waitForEvent('session:snapshot');
    });

    assert.deepEqual(
      chunks.map(({ snapshot }) => manifest.locations[snapshot.locationIndex].location.name),
      ['Central Plaza', 'Creative Plaza'],
    );
  });
});

test('a server shutdown keeps everything that was recorded', async () => {
  const { host, recording } = await startRecordedSession();
  await host.request('chat:send', { text: 'Last message' });

  await server.restart();
  await server.advanceTime(0);

  await waitUntilFinished(host.user, recording);
  const [message] = listPayloads(await downloadRecording(host.user, recording), 'chat:message');
  assert.equal(message.text, 'Last message');
});
