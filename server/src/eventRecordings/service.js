import { isEventHost } from '#protocol/events.js';
import { listAttendees } from '../attendance/service.js';
import { getHostedEvent, getVisibleEvent } from '../events/access.js';
import { shareRecordingWithUsers } from '../recordingShares/service.js';
import { createRecordingNotFoundError, getVisibleRecording } from '../recordings/access.js';
import { listRecordings } from '../recordings/service.js';
import { countAttendeeShares, findNewRecipientIds } from './queries.js';

async function listAttendeeUserIds(context, event) {
  const attendees = await listAttendees(context, event);
  return attendees.map(({ userId }) => userId).filter(Boolean);
}

async function getSharing({ database }, recordingId, userIds) {
  const { sharedCount } = await countAttendeeShares(database, recordingId, userIds);
  const newRecipientIds = await findNewRecipientIds(database, recordingId, userIds);
  return { sharedCount, unsharedCount: newRecipientIds.length };
}

/** Lists the recordings of the event that `user` may see. `sharing` is set for the host's own. */
export async function listEventRecordings(context, user, eventId, { cursor, limit }) {
  const event = await getVisibleEvent(context, user, eventId);
  if (event.sessionId === null) return { items: [], nextCursor: null };
  const page = await listRecordings(context, user, { cursor, limit, sessionId: event.sessionId });
  const canShare = ({ hostId }) => isEventHost(user, event) && hostId === user.id;
  const userIds = page.items.some(canShare) ? await listAttendeeUserIds(context, event) : [];

  const items = [];
  for (const recording of page.items) {
    const sharing = canShare(recording) ? await getSharing(context, recording.id, userIds) : null;
    items.push({ id: recording.id, recording, sharing });
  }
  return { ...page, items };
}

export async function shareWithAttendees(context, host, { eventId, recordingId }, options) {
  const event = await getHostedEvent(context, host, eventId);
  const recording = await getVisibleRecording(context, host, recordingId);
  if (recording.sessionId !== event.sessionId) throw createRecordingNotFoundError();
  const userIds = await listAttendeeUserIds(context, event);
  const recipientIds = await findNewRecipientIds(context.database, recording.id, userIds);
  return shareRecordingWithUsers(context, host, recording.id, recipientIds, options);
}
