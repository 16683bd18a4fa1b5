import { RECORDING_SERVER_EVENTS } from '#protocol/recordings.js';
import { updateNotificationTitles } from '../notifications/queries.js';
import { addNotifications, removeNotifications } from '../notifications/service.js';
import { getUserRoom } from '../realtime/rooms.js';
import { findRecipients } from '../recordingShares/queries.js';
import { formatRecording } from './formatRecording.js';

const NOTIFICATIONS = {
  ready: { kind: 'recordingReady', message: 'Your recording is ready to watch.' },
  failed: { kind: 'recordingFailed', message: "Your recording couldn't be finished." },
  shared: { kind: 'recordingShared', message: 'This recording was shared with you.' },
};

function describeSubject({ id, title }) {
  return { subjectId: id, title, path: `recording/${id}` };
}

/** Tells the apps that can list `recording` to refetch. Only its host lists one that is not ready. */
export function notifyRecordingLists({ changes }, recording) {
  changes.notifyUsers([recording.hostId], ['recordings', 'content']);
  if (recording.state === 'ready') changes.notifyEveryone(['recordings']);
}

/** Tells the host, wherever they are, that `recording` is ready or has failed. */
export async function notifyHost(context, recording) {
  const { hostId, id, state } = recording;
  context.io
    .to(getUserRoom(hostId))
    .emit(RECORDING_SERVER_EVENTS.state, formatRecording(context, recording));
  notifyRecordingLists(context, recording);
  await removeNotifications(context, { subjectId: id, kind: NOTIFICATIONS.failed.kind });
  await addNotifications(context, {
    ...NOTIFICATIONS[state],
    ...describeSubject(recording),
    userIds: [hostId],
  });
}

export async function notifyRecipients(context, recording, shareIds) {
  const emails = (await findRecipients(context.database, recording))
    .filter(({ shareId, isOutsider }) => shareIds.includes(shareId) && !isOutsider)
    .map(({ email }) => email);
  await addNotifications(context, {
    ...NOTIFICATIONS.shared,
    ...describeSubject(recording),
    emails,
  });
}

/** Applies a change of title or scope to the notifications about `recording`. */
export async function refreshNotifications(context, recording) {
  const emails = (await findRecipients(context.database, recording))
    .filter(({ isOutsider }) => isOutsider)
    .map(({ email }) => email);
  await removeNotifications(context, { subjectId: recording.id, emails });
  await updateNotificationTitles(context.database, recording.id, recording.title);
}
