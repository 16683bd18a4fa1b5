import { setImmediate } from 'node:timers/promises';
import { DEFAULT_AVATAR } from '@rotunda/protocol/avatarOptions.js';
import { createPlayback } from '../components/recordings/playback/playback.js';
import { buildLayout, buildPositionFrame } from './worldFixtures.js';

const CHUNK_DURATION_MS = 30_000;
export const STARTED_AT = '2027-01-09T10:00:00.000Z';

function buildChunk(poses, { locationIndex = 0, ...overrides }, chunkIndex) {
  const participants = poses.map((_pose, index) => ({
    participantIndex: index,
    personIndex: index,
    profileIndex: 0,
    role: 'participant',
    tableRegionId: null,
  }));
  return {
    startMs: chunkIndex * CHUNK_DURATION_MS,
    endMs: (chunkIndex + 1) * CHUNK_DURATION_MS,
    snapshot: {
      locationIndex,
      participants,
      positions: buildPositionFrame([], poses),
      messages: [],
    },
    records: [],
    speakingIntervals: [],
    ...overrides,
  };
}

/**
 * Starts playing a recording with one person and one full-length track for each of `poses`, and one
 * chunk for each of `chunkOverrides`. The camera is at the origin.
 */
export async function startTestPlayback({ poses = [{}], chunkOverrides = [{}, {}, {}] } = {}) {
  const chunks = chunkOverrides.map((overrides, index) => buildChunk(poses, overrides, index));
  const durationMs = chunks.at(-1).endMs;
  const manifest = {
    startedAt: STARTED_AT,
    durationMs,
    people: poses.map((_pose, personIndex) => ({
      personIndex,
      userId: `user-${personIndex}`,
      profiles: [{ displayName: `Person ${personIndex}`, avatar: DEFAULT_AVATAR }],
    })),
    locations: ['first', 'second'].map((id) => ({ location: { id }, layout: buildLayout() })),
    chunkStartsMs: chunks.map(({ startMs }) => startMs),
    tracks: poses.map((_pose, personIndex) => ({
      personIndex,
      startMs: 0,
      endMs: durationMs,
      url: `track-${personIndex}`,
    })),
  };
  const fetchChunk = jest.fn(async (chunkIndex) => chunks[chunkIndex]);
  const playback = createPlayback({ manifest, title: 'Design review', fetchChunk });
  await playback.loadPosition();
  playback.setSceneLoaded(true);
  return { playback, world: playback.world, manifest, fetchChunk };
}

/** Advances `playback` one second at a time, and lets chunk requests settle between the steps. */
export async function playSeconds(playback, secondCount) {
  for (let secondIndex = 0; secondIndex < secondCount; secondIndex += 1) {
    playback.advanceTime(1000);
    // Pending promises settle between two frames.
    await setImmediate();
  }
}
