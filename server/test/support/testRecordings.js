import assert from 'node:assert/strict';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import { createPositionTable, decodePositions, readPose } from '#protocol/positions.js';
import { findChunkIndex, restorePayload, restoreSnapshot } from '#protocol/recordingFormat.js';
import { SEGMENT_DURATION_MS } from '../../src/recordings/capture/segmentCapture.js';
import { getStorageKeys } from '../../src/recordings/storedFiles.js';
import { OPUS_FRAME_MS } from '../../src/voice/sfu/rtpPackets.js';
import { encodeTone } from './sampleAudio.js';
import { getSuccessBody } from './testSessions.js';
import { connectVoicePeer } from './testVoicePeer.js';
import { waitUntil } from './waitUntil.js';

export async function startRecording(participant) {
  const recording = await participant.request('recording:start');
  assert.equal(recording.state, 'recording', JSON.stringify(recording));
  return recording;
}

export async function getRecording(user, { id }) {
  return getSuccessBody(await user.get(`/recordings/${id}`));
}

/** Returns the recording once it is ready or has failed. */
export function waitUntilFinished(user, recording) {
  return waitUntil(async () => {
    const current = await getRecording(user, recording);
    return ['ready', 'failed'].includes(current.state) && current;
  });
}

/** The job deletes the segments after the state is ready, and notifies the host last. */
function waitUntilJobEnds(user, { id }) {
  return waitUntil(async () => {
    const { items } = getSuccessBody(await user.get('/notifications').query({ limit: 100 }));
    return items.some(({ kind, subjectId }) => kind === 'recordingReady' && subjectId === id);
  });
}

/** Stops the session's recording, and returns it once it is ready and its job has ended. */
export async function stopRecording(host) {
  const recording = await waitUntilFinished(host.user, await host.request('recording:stop'));
  assert.equal(recording.state, 'ready', recording.failureReason ?? undefined);
  await waitUntilJobEnds(host.user, recording);
  return recording;
}

/** Records while `runActions(recording)` runs, and returns the ready recording. */
export async function recordSession(host, runActions) {
  const recording = await startRecording(host);
  await runActions?.(recording);
  return stopRecording(host);
}

/** Moves the clock forward, and waits until everything before that is in storage. */
export async function advanceRecording(server, recording, durationMs = SEGMENT_DURATION_MS) {
  server.clock.advance(durationMs);
  const elapsedMs = server.clock.now() - new Date(recording.startedAt);
  await waitUntil(() =>
    server.context.database.queryOne(
      'SELECT id FROM recordings WHERE id = $1 AND duration_ms >= $2',
      [recording.id, elapsedMs],
    ),
  );
}

/** Sends Opus packets through a voice peer at the rate of a microphone. */
async function sendAudio(voicePeer, packets) {
  const startTimeMs = performance.now();
  for (const [index, packet] of packets.entries()) {
    await setTimeout(Math.max(0, startTimeMs + index * OPUS_FRAME_MS - performance.now()));
    voicePeer.sendFrame(packet);
  }
}

/** Repeats a tone until the server reports the participant as speaking. */
export async function speakTone(participant, frequencyHz) {
  const packets = await encodeTone(frequencyHz, 600);
  await participant.request('mute', { muted: false });
  const voicePeer = await connectVoicePeer(participant);
  const hasParticipant = ({ speakingIndexes }) =>
    speakingIndexes.includes(participant.snapshot.participantIndex);
  await waitUntil(async () => {
    await sendAudio(voicePeer, packets);
    return participant.getEvents('voice:speaking').some(hasParticipant);
  });
}

/** Downloads the manifest and every chunk as `user`. */
export async function downloadRecording(user, { id }) {
  const manifest = getSuccessBody(await user.get(`/recordings/${id}/manifest`));
  const chunks = await Array.fromAsync(manifest.chunkStartsMs.keys(), async (chunkIndex) =>
    getSuccessBody(await user.get(`/recordings/${id}/chunks/${chunkIndex}`)),
  );
  return { manifest, chunks };
}

export function listPayloads({ manifest, chunks }, expectedEventName) {
  return chunks
    .flatMap(({ records }) => records)
    .filter(([, eventName]) => eventName === expectedEventName)
    .map(([, eventName, payload]) => restorePayload(manifest, eventName, payload));
}

/** Replays one chunk up to `offsetMs`, and returns the pose of everyone present by user id. */
export function replayPoses({ manifest, chunks }, offsetMs = manifest.durationMs) {
  const { snapshot, records } = chunks[findChunkIndex(manifest, offsetMs)];
  const table = createPositionTable();
  decodePositions(snapshot.positions, table);
  let { participants } = restoreSnapshot(manifest, snapshot);
  for (const [, eventName, payload] of records.filter(([timeMs]) => timeMs <= offsetMs)) {
    if (eventName === 'positions') decodePositions(payload, table);
    if (eventName !== 'participants') continue;
    const { updated, removedIndexes } = restorePayload(manifest, eventName, payload);
    participants = participants
      .filter(({ participantIndex }) => !removedIndexes.includes(participantIndex))
      .concat(updated);
  }
  return Object.fromEntries(
    participants.map(({ userId, participantIndex }) => [userId, readPose(table, participantIndex)]),
  );
}

/** Returns the decompressed text of each stored file, by its path within the recording. */
export async function readStoredFiles(server, recording) {
  const { storage } = server.context;
  const { prefix } = getStorageKeys(recording);
  const { objects } = await storage.listAll(prefix, { recursive: true });
  const textByPath = {};
  for (const { key } of objects) {
    const bytes = Buffer.from(await storage.getBytes(key));
    textByPath[path.relative(prefix, key)] = String(
      key.endsWith('.gz') ? gunzipSync(bytes) : bytes,
    );
  }
  return textByPath;
}
