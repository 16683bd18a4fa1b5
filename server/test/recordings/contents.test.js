import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '#protocol/limits.js';
import { PLAZA_LOCATION_IDS } from '#protocol/plazas.js';
import { removeMessage } from '../../src/chat/service.js';
import { broadcastEvent, updateParticipant } from '../../src/liveSessions/liveSession.js';
import { findTones } from '../support/sampleAudio.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createReadyContent, requestFile } from '../support/testContent.js';
import { placeContent, setPage, streamContent, streamUrl } from '../support/testPresenting.js';
import {
  advanceRecording,
  downloadRecording,
  listPayloads,
  recordSession,
  replayPoses,
  speakTone,
  stopRecording,
} from '../support/testRecordings.js';
import { startHostedSession } from '../support/testSessions.js';
import { createRecording, recordAndDownload, startRecordedSession } from './recordingScenarios.js';

const server = await setUpTestServer();

test('acceptance 10: a 2-minute recording becomes ready with the movement and voice of two participants', async () => {
  const { host, nonHost, recording } = await startRecordedSession(server);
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

test('a recording has only the chat between start and stop', async () => {
  const { host } = await startHostedSession(server);
  await host.request('chat:send', { text: 'Message before' });
  const recording = await recordSession(host, () =>
    host.request('chat:send', { text: 'Message during' }),
  );
  await host.request('chat:send', { text: 'Message after' });

  const download = await downloadRecording(host.user, recording);

  assert.deepEqual(JSON.stringify(download).match(/Message \w+/g), ['Message during']);
});

test('a recording omits a message that a moderator removed', async () => {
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

test('a recording omits the last pose of someone who left before the start', async () => {
  const { host, nonHost } = await startHostedSession(server);
  await nonHost.leave();

  const { chunks } = await recordAndDownload(host);

  assert.equal(chunks[0].snapshot.positions, host.snapshot.positions);
});

test('a recording omits the URL of a stream', async () => {
  const { host } = await startHostedSession(server);

  const download = await recordAndDownload(host, () =>
    streamUrl(host, 'https://video.example.com/keynote.mp4'),
  );

  assert.equal(listPayloads(download, 'stream:state')[0].type, 'video');
  assert.doesNotMatch(JSON.stringify(download), /video\.example\.com/);
});

test('a recording omits events and fields that are not in the allowlist', async () => {
  const { host, session } = await startHostedSession(server);
  const liveSession = server.context.liveSessions.get(session.id);

  const download = await recordAndDownload(host, () => {
    broadcastEvent(liveSession, 'ai:reply', { text: 'confidential' });
    updateParticipant(liveSession.participants.get(host.user.id), { note: 'confidential' });
  });

  assert.doesNotMatch(JSON.stringify(download), /confidential/);
});

test('a recording has reactions and raised hands', async () => {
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

test('a recording has placed content', async () => {
  const { host } = await startHostedSession(server);
  const model = await createReadyContent(server, host.user, { type: 'model' });

  const download = await recordAndDownload(host, () => placeContent(host, model, { x: 2 }));

  const [{ updated }] = listPayloads(download, 'objects:changed');
  assert.partialDeepStrictEqual(updated, [{ contentId: model.id, x: 2 }]);
});

test('a recording has page turns', async () => {
  const { host } = await startHostedSession(server);
  await streamContent(host, await createReadyContent(server, host.user, { type: 'slides' }));

  const download = await recordAndDownload(host, () => setPage(host, 2));

  assert.equal(download.chunks[0].snapshot.streams[0].pageIndex, 0);
  assert.equal(listPayloads(download, 'stream:state')[0].pageIndex, 2);
});

test('a recording has outfit overrides', async () => {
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

describe('the version 1 fixture', async () => {
  const { host, recording } = await createRecording(server);
  const download = await downloadRecording(host, recording);
  const [, guest] = download.manifest.people;

  test('replays its positions', () => {
    assert.deepEqual(replayPoses(download)[guest.userId], { x: -2, y: 0, z: 21, yaw: Math.PI });
  });

  test('replays its chat', () => {
    assert.partialDeepStrictEqual(listPayloads(download, 'chat:message'), [
      { senderName: 'Ana K', text: 'Welcome, everyone.' },
      { senderName: 'Tom B', text: 'Glad to be here.' },
    ]);
  });

  test('a recording has a track that decodes', async () => {
    const { body } = await requestFile(download.manifest.tracks[0].url).expect(200);

    assert.equal((await findTones(body))[0].frequencyHz, 400);
  });
});
