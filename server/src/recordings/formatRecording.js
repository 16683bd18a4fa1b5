import { SECOND_MS } from '#protocol/limits.js';
import { RECORDING_WARNING_MS } from '#protocol/recordings.js';

/** Converts a row to the API's Recording object, which is the same for every viewer. */
export function formatRecording({ clock, scenes }, recording) {
  const { state, startedAt } = recording;
  return {
    id: recording.id,
    sessionId: recording.sessionId,
    hostId: recording.hostId,
    hostName: recording.hostName,
    orgId: recording.orgId,
    title: recording.title,
    scope: recording.scope,
    state,
    stopReason: recording.stopReason,
    failureReason: recording.failureReason,
    isEndingSoon: state === 'recording' && clock.now() - startedAt >= RECORDING_WARNING_MS,
    startedAt,
    durationSec: Math.round(recording.durationMs / SECOND_MS),
    storageKey: recording.storageKey,
    sizeBytes: recording.sizeBytes,
    coverUrl: scenes.get(recording.sceneId).coverUrl,
    isLimitedToOrganisation: (recording.orgId ?? recording.locationOrgId) !== null,
  };
}
