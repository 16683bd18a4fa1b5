import { ApiError } from '../platform/errors.js';
import { findVisibleRecording } from './queries.js';

export function createRecordingNotFoundError() {
  return new ApiError(
    'not_found',
    "We couldn't find that recording. It may have been deleted, or it isn't shared with you.",
  );
}

/** Returns the row, or throws `not_found`. Its host also gets a recording that is not ready. */
export async function getVisibleRecording({ database }, user, recordingId) {
  const recording = await findVisibleRecording(database, user, recordingId);
  if (!recording) throw createRecordingNotFoundError();
  return recording;
}

export function assertRecordingHost(user, recording) {
  if (recording.hostId !== user.id) {
    throw new ApiError('forbidden', 'Only its host can change who sees this recording.');
  }
}

export function assertRecordingReady(recording) {
  if (recording.state !== 'ready') {
    throw new ApiError('conflict', "This recording isn't ready yet.");
  }
}
