import { HOUR_MS, SECOND_MS } from '#protocol/limits.js';
import { FAILURE_REASONS, getFailureReason } from '../failureReasons.js';
import { notifyHost } from '../notifications.js';
import {
  findProcessingRecordings,
  incrementAttemptCount,
  lockRecording,
  markFailed,
  markReady,
} from '../queries.js';
import { getStorageKeys } from '../storedFiles.js';
import { convertSegments } from './convertSegments.js';

const PROCESSING_QUEUE = 'processRecording';

/** `enqueueUnprocessedRecordings` repeats a lost job, so the queue itself does not retry. */
const QUEUE_OPTIONS = {
  policy: 'exclusive',
  retryLimit: 0,
  heartbeatSeconds: 30,
  expireInSeconds: (2 * HOUR_MS) / SECOND_MS,
};

/** Ends the repetition for a recording whose node stops during every attempt. */
const MAX_ATTEMPT_COUNT = 5;

/** Does nothing while the recording has a queued or running job. */
export function enqueueProcessing({ jobs }, { id }) {
  return jobs.enqueue(PROCESSING_QUEUE, { recordingId: id }, { singletonKey: id });
}

/** Returns the ready or failed row, or null when there is nothing to report. */
async function processRecording(context, transaction, recordingId, signal) {
  const recording = await lockRecording(transaction, recordingId);
  if (recording?.state !== 'processing') return null;
  if (recording.segmentCount === 0) {
    return markFailed(transaction, recordingId, FAILURE_REASONS.empty);
  }
  if (recording.attemptCount > MAX_ATTEMPT_COUNT) {
    return markFailed(transaction, recordingId, FAILURE_REASONS.serverError);
  }
  try {
    const sizeBytes = await convertSegments(context, recording, { signal });
    return markReady(transaction, recordingId, sizeBytes);
  } catch (error) {
    if (signal.aborted) return null;
    context.logger.warn({ err: error, recordingId }, 'Processing a recording failed');
    return markFailed(transaction, recordingId, getFailureReason(error));
  }
}

async function runProcessingJob(context, recordingId, signal) {
  const { database, storage } = context;
  await incrementAttemptCount(database, recordingId);
  const recording = await database.runTransaction((transaction) =>
    processRecording(context, transaction, recordingId, signal),
  );
  if (!recording) return;
  if (recording.state === 'ready') await storage.deleteAll(getStorageKeys(recording).segmentPrefix);
  await notifyHost(context, recording);
}

/** Covers a job that was never queued, or whose node stopped. */
async function enqueueUnprocessedRecordings(context) {
  for (const recording of await findProcessingRecordings(context.database)) {
    await enqueueProcessing(context, recording);
  }
}

export function registerProcessing(context) {
  const { hooks, jobs, sweeps } = context;
  const shutdown = new AbortController();
  hooks.add('serverStopping', () => shutdown.abort());
  jobs.define(
    PROCESSING_QUEUE,
    ({ recordingId }) => runProcessingJob(context, recordingId, shutdown.signal),
    QUEUE_OPTIONS,
  );
  sweeps.add('unprocessedRecordings', 5 * SECOND_MS, () => enqueueUnprocessedRecordings(context));
}
