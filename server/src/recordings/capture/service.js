import { RESERVATION_TIMEOUT_MS, TITLE_LENGTH } from '#protocol/limits.js';
import {
  MAX_RECORDING_MS,
  RECORDING_SERVER_EVENTS,
  RECORDING_WARNING_MS,
} from '#protocol/recordings.js';
import { getStorageUsage } from '../../content/service.js';
import { broadcastEvent, withLiveSession } from '../../liveSessions/liveSession.js';
import { getTimeAfter } from '../../platform/clock.js';
import { ApiError } from '../../platform/errors.js';
import { assertPaidTier } from '../../platform/validation.js';
import { assertHostRights } from '../../sessions/access.js';
import { findUser } from '../../users/queries.js';
import { getFailureReason } from '../failureReasons.js';
import { formatRecording } from '../formatRecording.js';
import { notifyHost, notifyRecordingLists } from '../notifications.js';
import { enqueueProcessing } from '../processing/jobs.js';
import {
  findLatestRecording,
  findOwnAndOrphanedRecordings,
  insertRecording,
  markStopped,
} from '../queries.js';
import { startRecorder } from './recorder.js';

/**
 * @typedef {object} ActiveRecording
 * @property {object} recording The row as it was inserted.
 * @property {ReturnType<typeof startRecorder>} recorder
 * @property {string} startedById The host, or a co-host.
 * @property {Map<string, Date>} reconnectDeadlines By user id.
 * @property {boolean} isEndingSoon
 *
 * @type {WeakMap<object, ActiveRecording>} By live session. Changes only under the session's mutex.
 */
const activeRecordings = new WeakMap();

/** Returns the API's Recording object of the recording in progress, or null. */
export function formatActiveRecording(context, liveSession) {
  const active = activeRecordings.get(liveSession);
  return active ? formatRecording(context, active.recording) : null;
}

function publishState(context, liveSession, recording) {
  const formattedRecording = formatRecording(context, recording);
  broadcastEvent(liveSession, RECORDING_SERVER_EVENTS.state, formattedRecording);
  notifyRecordingLists(context, recording);
  return formattedRecording;
}

async function assertStorageAvailable({ database }, host) {
  const { usedBytes, quotaBytes } = await getStorageUsage(database, host);
  if (usedBytes < quotaBytes) return;
  throw new ApiError(
    'quota_exceeded',
    "The host's storage is full. Delete some content or recordings first.",
  );
}

/** A recording that follows one that reached the limit is its next part. */
async function createTitle({ database }, session) {
  const previous = await findLatestRecording(database, session.id);
  if (previous?.stopReason !== 'limit') return { title: session.title, partNumber: 1 };
  const partNumber = previous.partNumber + 1;
  const suffix = ` (part ${partNumber})`;
  const characters = Array.from(session.title).slice(0, TITLE_LENGTH.max - suffix.length);
  return { title: characters.join('') + suffix, partNumber };
}

/** The recording belongs to the session's host, also when a co-host starts it. */
export async function startRecording(context, { liveSession, socket, state }) {
  const { clock, database, node } = context;
  const { session, location } = liveSession;
  assertHostRights(state.role);
  assertPaidTier(socket.data.user, 'Recording');
  if (activeRecordings.has(liveSession)) {
    throw new ApiError('conflict', 'This session is already being recorded.');
  }
  const host = await findUser(database, session.hostId);
  await assertStorageAvailable(context, host);

  const recording = await insertRecording(database, {
    ...(await createTitle(context, session)),
    sessionId: session.id,
    hostId: host.id,
    nodeId: node.id,
    sceneId: location.sceneId,
    startedAt: clock.now(),
  });
  const onFailure = (error) => failRecording(context, recording, error);
  const recorder = startRecorder(context, liveSession, { recording, host, onFailure });
  activeRecordings.set(liveSession, {
    recording,
    recorder,
    startedById: state.userId,
    reconnectDeadlines: new Map(),
    isEndingSoon: false,
  });
  const formattedRecording = publishState(context, liveSession, recording);
  await recorder.savePeople();
  return formattedRecording;
}

/**
 * Stops the session's recording, if it has one, and returns it. The caller holds the mutex.
 *
 * @param {'stopped' | 'hostLeft' | 'limit' | 'interrupted'} stopReason
 * @param {Error} [writeError] Fails the recording even if its remaining segments can be written.
 */
export async function finishRecording(context, liveSession, stopReason, writeError) {
  const active = activeRecordings.get(liveSession);
  if (!active) return null;
  activeRecordings.delete(liveSession);

  const flushError = await active.recorder.stopCapture().catch((error) => error);
  const error = writeError ?? flushError;
  const outcome = error
    ? { stopReason, state: 'failed', failureReason: getFailureReason(error) }
    : { stopReason, state: 'processing', failureReason: null };

  let stoppedRecording = null;
  try {
    stoppedRecording = await markStopped(context.database, active.recording.id, outcome);
    if (stoppedRecording?.state === 'processing') {
      await enqueueProcessing(context, stoppedRecording);
    }
    if (stoppedRecording?.state === 'failed') await notifyHost(context, stoppedRecording);
  } catch (saveError) {
    // The sweeps finish the row when the database is available again.
    context.logger.error({ err: saveError, sessionId: liveSession.id }, 'Saving a stop failed');
  }
  return publishState(
    context,
    liveSession,
    stoppedRecording ?? { ...active.recording, ...outcome },
  );
}

export async function stopRecording(context, { liveSession, state }) {
  assertHostRights(state.role);
  const recording = await finishRecording(context, liveSession, 'stopped');
  if (!recording) throw new ApiError('conflict', "This session isn't being recorded.");
  return recording;
}

function isActiveRecording(liveSession, { id }) {
  return activeRecordings.get(liveSession)?.recording.id === id;
}

function failRecording(context, recording, error) {
  return withLiveSession(context, recording.sessionId, async (liveSession) => {
    if (isActiveRecording(liveSession, recording)) {
      await finishRecording(context, liveSession, 'interrupted', error);
    }
  });
}

export async function handleParticipantJoined({ liveSession, participant }) {
  const active = activeRecordings.get(liveSession);
  if (!active) return;
  active.reconnectDeadlines.delete(participant.state.userId);
  await active.recorder.savePeople();
}

export async function handleParticipantLeft(context, { liveSession, participant, reason }) {
  const active = activeRecordings.get(liveSession);
  const { userId } = participant.state;
  const isResponsible = active && [active.recording.hostId, active.startedById].includes(userId);
  if (!isResponsible || reason === 'replaced') return;
  if (reason === 'disconnected') {
    active.reconnectDeadlines.set(userId, getTimeAfter(context.clock, RESERVATION_TIMEOUT_MS));
  } else {
    await finishRecording(context, liveSession, 'hostLeft');
  }
}

async function applyDeadlines(context, liveSession) {
  const active = activeRecordings.get(liveSession);
  if (!active) return;
  const now = context.clock.now();
  const elapsedMs = now - active.recording.startedAt;
  if (elapsedMs >= MAX_RECORDING_MS) {
    await finishRecording(context, liveSession, 'limit');
  } else if (active.reconnectDeadlines.values().some((deadline) => deadline <= now)) {
    await finishRecording(context, liveSession, 'hostLeft');
  } else if (elapsedMs >= RECORDING_WARNING_MS && !active.isEndingSoon) {
    active.isEndingSoon = true;
    publishState(context, liveSession, active.recording);
  }
}

export async function applyRecordingDeadlines(context) {
  for (const liveSession of [...context.liveSessions.values()]) {
    if (!activeRecordings.has(liveSession)) continue;
    await withLiveSession(context, liveSession.id, () => applyDeadlines(context, liveSession));
  }
}

/** Processes the saved segments of each recording whose recorder no longer exists. */
export async function recoverRecordings(context) {
  const { database, node } = context;
  for (const recording of await findOwnAndOrphanedRecordings(database, node.id)) {
    const isActive = await withLiveSession(context, recording.sessionId, (liveSession) =>
      isActiveRecording(liveSession, recording),
    );
    if (isActive) continue;
    await markStopped(database, recording.id, { stopReason: 'interrupted', state: 'processing' });
    await enqueueProcessing(context, recording);
    notifyRecordingLists(context, recording);
  }
}
