import { SECOND_MS } from '#protocol/limits.js';
import { MAX_RECORDING_MS } from '#protocol/recordings.js';
import { SERVER_EVENTS } from '#protocol/socketEvents.js';
import { createPositionEncoder } from '../positionEncoder.js';
import {
  PAYLOAD_CONVERTERS,
  toStoredObject,
  toStoredParticipant,
  toStoredStream,
} from './allowlist.js';

/** A killed server loses at most this much, and the segment that it was writing. */
export const SEGMENT_DURATION_MS = 3 * SECOND_MS;

/**
 * @typedef {object} Segment
 * @property {number} startMs
 * @property {number} endMs
 * @property {object} snapshot A chunk's snapshot without `messages`.
 * @property {import('#protocol/recordingFormat.js').TimelineRecord[]} records
 * @property {[personIndex: number, arrivalMs: number, rtpTimestamp: number, base64: string][]} voicePackets
 */

/**
 * Divides what a live session broadcasts into segments. It performs no I/O.
 *
 * @param {object} options
 * @param {() => number} options.getElapsedMs The time since the recording started.
 * @param {() => { placedObjects: object[], streams: object[] }} options.getPresentingState
 * @param {(segment: Segment) => void} options.onSegment
 */
export function createSegmentCapture({
  liveSession,
  registry,
  getElapsedMs,
  getPresentingState,
  onSegment,
}) {
  let offsetMs = 0;
  let encodeFrame;
  /** A joiner's pose is broadcast before their state, and is recorded only once it has an owner. */
  let recordedIndexes;
  let segment = openSegment();

  /** Offsets never decrease, even when the system clock is set back. */
  function updateOffset() {
    offsetMs = Math.min(Math.max(offsetMs, getElapsedMs()), MAX_RECORDING_MS);
  }

  function getParticipantStates() {
    return [...liveSession.participants.values()].map(({ state }) => state);
  }

  function updateRecordedIndexes() {
    recordedIndexes = getParticipantStates().map(({ participantIndex }) => participantIndex);
  }

  function encodeCurrentPoses() {
    return encodeFrame(liveSession.broadcastPositions, recordedIndexes);
  }

  function openSegment() {
    encodeFrame = createPositionEncoder();
    updateRecordedIndexes();
    const { placedObjects, streams } = getPresentingState();
    const snapshot = {
      locationIndex: registry.addLocation(liveSession),
      participants: getParticipantStates().map((state) => toStoredParticipant(state, registry)),
      positions: encodeCurrentPoses(),
      speakingIndexes: liveSession.voice.speakingIndexes,
      placedObjects: placedObjects.map(toStoredObject),
      streams: streams.map(toStoredStream),
    };
    return { startMs: offsetMs, snapshot, records: [], voicePackets: [] };
  }

  function closeSegment() {
    updateOffset();
    onSegment({ ...segment, endMs: offsetMs });
  }

  function rotateSegment() {
    closeSegment();
    segment = openSegment();
  }

  function hasLocationChanged() {
    return registry.addLocation(liveSession) !== segment.snapshot.locationIndex;
  }

  function recordPoses() {
    const frame = encodeCurrentPoses();
    if (frame !== '') segment.records.push([offsetMs, SERVER_EVENTS.positions, frame]);
  }

  function handleBroadcast(eventName, payload) {
    updateOffset();
    if (offsetMs === MAX_RECORDING_MS) return;
    if (hasLocationChanged()) rotateSegment();
    if (Object.hasOwn(PAYLOAD_CONVERTERS, eventName)) {
      segment.records.push([offsetMs, eventName, PAYLOAD_CONVERTERS[eventName](payload, registry)]);
    }
    if (eventName === SERVER_EVENTS.participants) updateRecordedIndexes();
    if ([SERVER_EVENTS.positions, SERVER_EVENTS.participants].includes(eventName)) recordPoses();
  }

  function handleTick() {
    updateOffset();
    const isDue = offsetMs - segment.startMs >= SEGMENT_DURATION_MS;
    if (isDue && offsetMs < MAX_RECORDING_MS) rotateSegment();
  }

  /** @param {{ userId: string, arrivalMs: number, rtpTimestamp: number, payload: Uint8Array }} packet */
  function addVoicePacket({ userId, arrivalMs, rtpTimestamp, payload }) {
    if (arrivalMs < 0 || arrivalMs >= MAX_RECORDING_MS) return;
    const base64 = Buffer.from(payload).toString('base64');
    segment.voicePackets.push([registry.addPerson(userId), arrivalMs, rtpTimestamp, base64]);
  }

  return { handleBroadcast, handleTick, addVoicePacket, closeSegment };
}
