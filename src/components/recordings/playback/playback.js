import { FACILITATION_SERVER_EVENTS } from '@rotunda/protocol/facilitation.js';
import { SECOND_MS } from '@rotunda/protocol/limits.js';
import {
  findChunkIndex,
  restorePayload,
  restoreSnapshot,
} from '@rotunda/protocol/recordingFormat.js';
import { SERVER_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { createObservableValue } from '../../../data/observableValue.js';
import { omitBlockedMessages } from '../../blocks/omitBlockedMessages.js';
import { createWorld } from '../../world/simulation/world.js';
import { createChunkCache } from './chunkCache.js';

/** The next chunk is requested this long before it is needed. */
const PREFETCH_LEAD_MS = 10 * SECOND_MS;

const TRANSIENT_EVENT_NAMES = [SERVER_EVENTS.chatMessage, FACILITATION_SERVER_EVENTS.reaction];

/**
 * @typedef {object} PlaybackState
 * @property {number} positionSec Whole seconds, so that it changes once a second.
 * @property {number} durationSec
 * @property {boolean} isPlaying What the viewer chose. Time also waits for a chunk and the scene.
 * @property {boolean} hasEnded
 * @property {number} speed
 * @property {boolean} isSceneLoaded
 * @property {boolean} isBuffering
 * @property {Error | null} error Why the current chunk did not load.
 * @property {number} seekCount
 */

/**
 * Plays a recording into a world of its own. It uses neither React nor the socket.
 *
 * @param {{ manifest: import('@rotunda/protocol/recordingFormat.js').Manifest, title: string,
 *   fetchChunk: (chunkIndex: number) => Promise<object> }} options
 */
export function createPlayback({ manifest: initialManifest, title, fetchChunk }) {
  const { durationMs, chunkStartsMs } = initialManifest;
  const startedAtMs = Date.parse(initialManifest.startedAt);
  const session = { title };
  const cache = createChunkCache(async (chunkIndex) =>
    omitBlockedMessages(await fetchChunk(chunkIndex), initialManifest),
  );
  let manifest = initialManifest;
  let positionMs = 0;
  /** `{ chunk, chunkIndex, recordIndex }`, or null while the chunk at `positionMs` is not loaded. */
  let cursor = null;
  let latestSeekId = 0;

  const world = createWorld({ getServerTimeMs: () => startedAtMs + positionMs });
  const state = createObservableValue({
    positionSec: 0,
    durationSec: Math.max(1, Math.round(durationMs / SECOND_MS)),
    isPlaying: true,
    hasEnded: false,
    speed: 1,
    isSceneLoaded: false,
    isBuffering: true,
    error: null,
    seekCount: 0,
  });

  function updateState(changes) {
    const previous = state.getValue();
    const hasEnded = positionMs === durationMs;
    const positionSec = hasEnded ? previous.durationSec : Math.floor(positionMs / SECOND_MS);
    const next = { ...previous, ...changes, positionSec, hasEnded };
    next.isPlaying &&= !hasEnded;
    world.clock.rate = next.isPlaying && next.isSceneLoaded && cursor !== null ? next.speed : 0;
    if (Object.keys(next).some((key) => next[key] !== previous[key])) state.setValue(next);
  }

  function applyRecord([, eventName, payload]) {
    world.applyEvent(eventName, restorePayload(manifest, eventName, payload));
  }

  /** Skipped messages go to the history and skipped reactions are dropped, so neither appears now. */
  function restoreWorld({ snapshot }, skippedRecords) {
    const isMessage = ([, eventName]) => eventName === SERVER_EVENTS.chatMessage;
    const skippedMessages = skippedRecords.filter(isMessage).map(([, , message]) => message);
    const messages = [...snapshot.messages, ...skippedMessages];
    world.applyEvent(SERVER_EVENTS.sessionSnapshot, {
      ...restoreSnapshot(manifest, { ...snapshot, messages }),
      session,
    });
    skippedRecords
      .filter(([, eventName]) => !TRANSIENT_EVENT_NAMES.includes(eventName))
      .forEach(applyRecord);
    world.poses.finishInterpolation();
  }

  /** Resolves when the world shows `targetMs`, or when `error` is set. */
  async function seekTo(targetMs) {
    const seekId = ++latestSeekId;
    positionMs = Math.min(Math.max(targetMs, 0), durationMs);
    cursor = null;
    updateState({ isBuffering: true, error: null });
    const chunkIndex = findChunkIndex(manifest, positionMs);
    try {
      const chunk = await cache.loadChunk(chunkIndex);
      if (seekId !== latestSeekId) return;
      const skippedRecords = chunk.records.filter(([offsetMs]) => offsetMs <= positionMs);
      restoreWorld(chunk, skippedRecords);
      cursor = { chunk, chunkIndex, recordIndex: skippedRecords.length };
      updateState({ isBuffering: false, seekCount: state.getValue().seekCount + 1 });
    } catch (error) {
      if (seekId === latestSeekId) updateState({ isBuffering: false, error });
    }
  }

  function applyDueRecords() {
    const { records } = cursor.chunk;
    while (records[cursor.recordIndex]?.[0] <= positionMs) {
      applyRecord(records[cursor.recordIndex++]);
    }
  }

  /** The next chunk's snapshot is needed only when it has another location. */
  function enterNextChunk() {
    const chunkIndex = cursor.chunkIndex + 1;
    const chunk = cache.findLoadedChunk(chunkIndex);
    if (chunk?.snapshot.locationIndex !== cursor.chunk.snapshot.locationIndex) {
      seekTo(chunkStartsMs[chunkIndex]);
      return;
    }
    cache.evictOtherChunks(chunkIndex);
    cursor = { chunk, chunkIndex, recordIndex: 0 };
    applyDueRecords();
  }

  /** @param {number} elapsedMs Real time since the previous call. */
  function advanceTime(elapsedMs) {
    if (cursor === null || world.clock.rate === 0) return;
    positionMs = Math.min(positionMs + elapsedMs * world.clock.rate, durationMs);
    applyDueRecords();
    const nextStartMs = chunkStartsMs[cursor.chunkIndex + 1] ?? Infinity;
    if (positionMs >= nextStartMs) enterNextChunk();
    else if (positionMs >= nextStartMs - PREFETCH_LEAD_MS) {
      cache.prefetchChunk(cursor.chunkIndex + 1);
    }
    updateState();
  }

  function play() {
    if (state.getValue().hasEnded) seekTo(0);
    updateState({ isPlaying: true });
  }

  /** Takes renewed track URLs. When a person was erased, it also reloads the rewritten chunk. */
  function setManifest(nextManifest) {
    const hasLostPerson = nextManifest.people.length !== manifest.people.length;
    manifest = nextManifest;
    if (!hasLostPerson) return;
    cache.clearChunks();
    seekTo(positionMs);
  }

  /** Omits the tracks of the people whom the viewer has blocked. */
  function listTracks() {
    const { tracks, blockedPersonIndexes = [] } = manifest;
    return tracks.filter(({ personIndex }) => !blockedPersonIndexes.includes(personIndex));
  }

  function listSpeakingIntervals() {
    if (cursor === null) return [];
    const nextChunk = cache.findLoadedChunk(cursor.chunkIndex + 1);
    return [...cursor.chunk.speakingIntervals, ...(nextChunk?.speakingIntervals ?? [])];
  }

  return {
    world,
    state,
    advanceTime,
    seekTo,
    skipBy: (offsetMs) => seekTo(positionMs + offsetMs),
    loadPosition: () => seekTo(positionMs),
    play,
    pause: () => updateState({ isPlaying: false }),
    setSpeed: (speed) => updateState({ speed }),
    setSceneLoaded: (isSceneLoaded) => updateState({ isSceneLoaded }),
    setManifest,
    getPositionMs: () => positionMs,
    listTracks,
    listSpeakingIntervals,
  };
}
