import { MINUTE_MS } from '#protocol/limits.js';
import { canManageLocation } from '#protocol/permissions.js';
import { getPresentingSnapshot } from '../../presenting/liveState.js';
import { subscribeToVoicePackets } from '../../voice/packetCapture.js';
import { insertPeople } from '../erasure/queries.js';
import { isStorageFullError } from '../failureReasons.js';
import { createRegistry } from './registry.js';
import { SEGMENT_DURATION_MS, createSegmentCapture } from './segmentCapture.js';
import { createSegmentWriter } from './segmentWriter.js';

/** Failed writes are retried for a minute, so a restart of the database or storage loses nothing. */
const MAX_PENDING_SEGMENT_COUNT = MINUTE_MS / SEGMENT_DURATION_MS;

/**
 * Starts writing a live session's broadcasts and voice to storage.
 *
 * @param {{ recording: object, host: object, onFailure: (error: Error) => void }} options
 */
export function startRecorder(context, liveSession, { recording, host, onFailure }) {
  const startedAtMs = recording.startedAt.getTime();
  const registry = createRegistry();
  // The title can hold the host's name, so erasure must find the recording even if they are absent.
  registry.addPerson(host.id);
  let locationOrgId = null;

  const writer = createSegmentWriter(context, recording, {
    registry,
    getLocationOrgId: () => locationOrgId,
  });
  const capture = createSegmentCapture({
    liveSession,
    registry,
    getElapsedMs: () => context.clock.now() - startedAtMs,
    getPresentingState: () => getPresentingSnapshot(liveSession),
    onSegment(segment) {
      writer.enqueueSegment(segment);
      writer.flushSegments().catch(handleWriteError);
    },
  });

  function handleWriteError(error) {
    context.logger.warn({ err: error, recordingId: recording.id }, 'Writing a segment failed');
    if (isStorageFullError(error) || writer.getPendingCount() > MAX_PENDING_SEGMENT_COUNT) {
      onFailure(error);
    }
  }

  /** Like a session, a recording leaves its location's organisation only if the host manages it. */
  function updateLocationOrgId() {
    const { location } = liveSession;
    if (location.scope !== 'public' && !canManageLocation(host, location)) {
      locationOrgId ??= location.ownerOrgId;
    }
  }

  function handleBroadcast(eventName, payload) {
    updateLocationOrgId();
    capture.handleBroadcast(eventName, payload);
  }

  updateLocationOrgId();
  liveSession.events.on('broadcast', handleBroadcast).on('tick', capture.handleTick);
  const unsubscribeFromVoice = subscribeToVoicePackets(liveSession, (packets) => {
    for (const packet of packets) {
      capture.addVoicePacket({ ...packet, arrivalMs: packet.arrivalTimeMs - startedAtMs });
    }
  });

  /** Rejects when the remaining segments cannot be written. */
  async function stopCapture() {
    liveSession.events.off('broadcast', handleBroadcast).off('tick', capture.handleTick);
    await unsubscribeFromVoice();
    capture.closeSegment();
    await writer.flushSegments();
  }

  /** Lets erasure find the people whose records are still only in memory. */
  function savePeople() {
    return insertPeople(context.database, recording.id, registry.people);
  }

  return { stopCapture, savePeople };
}
