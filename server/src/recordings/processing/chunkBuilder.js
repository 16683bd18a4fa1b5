import { CHAT_HISTORY_COUNT, SECOND_MS } from '#protocol/limits.js';
import { SERVER_EVENTS } from '#protocol/socketEvents.js';
import { VOICE_SERVER_EVENTS } from '#protocol/voice.js';

const CHUNK_DURATION_MS = 30 * SECOND_MS;

/** A person at a table has no interval, because their voice is not recorded there. */
function findSpeakingIntervals({ startMs, endMs, snapshot, records }) {
  const participantsByIndex = new Map();
  const openIntervals = new Map();
  const intervals = [];
  let { speakingIndexes } = snapshot;

  function applyParticipants({ updated, removedIndexes = [] }) {
    for (const index of removedIndexes) participantsByIndex.delete(index);
    for (const entry of updated) participantsByIndex.set(entry.participantIndex, entry);
  }

  function updateIntervals(offsetMs) {
    const personIndexes = speakingIndexes
      .map((index) => participantsByIndex.get(index))
      .filter((participant) => participant?.tableRegionId === null)
      .map(({ personIndex }) => personIndex);
    for (const [personIndex, interval] of openIntervals) {
      if (personIndexes.includes(personIndex)) continue;
      interval.endMs = offsetMs;
      openIntervals.delete(personIndex);
    }
    for (const personIndex of personIndexes.filter((index) => !openIntervals.has(index))) {
      const interval = { personIndex, startMs: offsetMs, endMs };
      openIntervals.set(personIndex, interval);
      intervals.push(interval);
    }
  }

  applyParticipants({ updated: snapshot.participants });
  updateIntervals(startMs);
  for (const [offsetMs, eventName, payload] of records) {
    if (eventName === SERVER_EVENTS.participants) applyParticipants(payload);
    if (eventName === VOICE_SERVER_EVENTS.speaking) speakingIndexes = payload.speakingIndexes;
    updateIntervals(offsetMs);
  }
  return intervals;
}

function listLatestMessages({ snapshot, records }) {
  const newMessages = records
    .filter(([, eventName]) => eventName === SERVER_EVENTS.chatMessage)
    .map(([, , message]) => message);
  return [...snapshot.messages, ...newMessages].slice(-CHAT_HISTORY_COUNT);
}

function canAppendSegment(chunk, segment) {
  return (
    segment.startMs - chunk.startMs < CHUNK_DURATION_MS &&
    segment.snapshot.locationIndex === chunk.snapshot.locationIndex
  );
}

/**
 * Joins consecutive segments into chunks. A location change always starts a chunk.
 *
 * @param {(chunk: import('#protocol/recordingFormat.js').Chunk) => Promise<void>} onChunk
 */
export function createChunkBuilder(onChunk) {
  let chunk = null;
  let messages = [];

  async function closeChunk() {
    await onChunk({ ...chunk, speakingIntervals: findSpeakingIntervals(chunk) });
    messages = listLatestMessages(chunk);
    chunk = null;
  }

  async function addSegment(segment) {
    if (chunk && !canAppendSegment(chunk, segment)) await closeChunk();
    const { startMs, endMs, snapshot, records } = segment;
    chunk = chunk
      ? { ...chunk, endMs, records: chunk.records.concat(records) }
      : { startMs, endMs, snapshot: { ...snapshot, messages }, records };
  }

  return { addSegment, closeChunk };
}
