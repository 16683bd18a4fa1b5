import { isNarrowerScope } from '#protocol/content.js';
import { TITLE_LENGTH } from '#protocol/limits.js';
import { canManageRecording } from '#protocol/recordings.js';
import { loadPage } from '../http/paging.js';
import { ApiError } from '../platform/errors.js';
import { assertPaidTier, assertScopeAvailable, parseLine } from '../platform/validation.js';
import {
  assertRecordingHost,
  assertRecordingReady,
  createRecordingNotFoundError,
  getVisibleRecording,
} from './access.js';
import { applyPrivateItemChoice } from './contents/service.js';
import { eraseRecording } from './erasure/service.js';
import { formatRecording } from './formatRecording.js';
import { notifyRecordingLists, refreshNotifications } from './notifications.js';
import { enqueueProcessing } from './processing/jobs.js';
import { findVisibleRecordings, markRetried, updateDetails } from './queries.js';

export function listRecordings(context, user, query) {
  const filter = { sources: query.source, sessionId: query.sessionId };
  return loadPage(
    query,
    ['sequenceNumber'],
    (page) => findVisibleRecordings(context.database, user, { ...filter, ...page }),
    (recording) => formatRecording(context, recording),
  );
}

async function getManagedRecording(context, user, recordingId) {
  const recording = await getVisibleRecording(context, user, recordingId);
  if (!canManageRecording(user, recording)) {
    throw new ApiError('forbidden', 'Only its host can change this recording.');
  }
  return recording;
}

function assertScopeChangeAllowed(user, recording, scope) {
  assertRecordingHost(user, recording);
  assertScopeAvailable(user, scope);
  if (isNarrowerScope(scope, recording.scope)) return;
  assertPaidTier(user, 'Sharing a recording');
  assertRecordingReady(recording);
  if (scope === 'public' && recording.locationOrgId !== null) {
    throw new ApiError(
      'forbidden',
      "This was recorded in an organisation's own place, so it can't be made public.",
    );
  }
}

export async function updateRecording(context, user, recordingId, changes) {
  const recording = await getManagedRecording(context, user, recordingId);
  const title =
    changes.title === undefined ? undefined : parseLine(changes.title, TITLE_LENGTH, 'The title');
  const scope = changes.scope === recording.scope ? undefined : changes.scope;
  if (scope) assertScopeChangeAllowed(user, recording, scope);

  const updatedRecording = await context.database.runTransaction(async (transaction) => {
    if (scope && isNarrowerScope(recording.scope, scope)) {
      await applyPrivateItemChoice(transaction, recording, changes.sharePrivateItems);
    }
    return updateDetails(transaction, recording.id, { title, scope, orgId: user.orgId });
  });
  if (!updatedRecording) throw createRecordingNotFoundError();
  await refreshNotifications(context, updatedRecording);
  notifyRecordingLists(context, updatedRecording);
  return updatedRecording;
}

/** Processes the segments of a failed recording again. */
export async function retryRecording(context, user, recordingId) {
  const { id } = await getManagedRecording(context, user, recordingId);
  const recording = await markRetried(context.database, id);
  if (!recording) throw new ApiError('conflict', "This recording hasn't failed.");
  await enqueueProcessing(context, recording);
  notifyRecordingLists(context, recording);
  return recording;
}

export async function deleteRecording(context, user, recordingId) {
  const recording = await getManagedRecording(context, user, recordingId);
  if (recording.state === 'recording') {
    throw new ApiError('conflict', 'Stop the recording before you delete it.');
  }
  if (recording.state === 'processing') {
    throw new ApiError('conflict', 'This recording is being prepared. Delete it when it is ready.');
  }
  await eraseRecording(context, recording);
}
