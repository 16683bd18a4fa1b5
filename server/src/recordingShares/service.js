import { getEmailListError, parseEmailList } from '#protocol/emailList.js';
import { HOUR_MS } from '#protocol/limits.js';
import { loadPage } from '../http/paging.js';
import { removeNotifications } from '../notifications/service.js';
import { assertNoInputError, assertPaidTier } from '../platform/validation.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import {
  assertRecordingHost,
  assertRecordingReady,
  getVisibleRecording,
} from '../recordings/access.js';
import { applyPrivateItemChoice } from '../recordings/contents/service.js';
import { notifyRecipients, notifyRecordingLists } from '../recordings/notifications.js';
import { SHARE_EMAIL_QUEUE } from './email.js';
import { deleteShare, findShares, insertShares } from './queries.js';

const EMAIL_SHARE_RATE_LIMIT = {
  limit: 30,
  windowMs: HOUR_MS,
  message: "You've shared a lot of recordings. Try again in an hour.",
};

async function getHostedRecording(context, host, recordingId) {
  const recording = await getVisibleRecording(context, host, recordingId);
  assertRecordingHost(host, recording);
  return recording;
}

async function addShares(context, host, recordingId, { sharePrivateItems, ...recipients }) {
  const recording = await getHostedRecording(context, host, recordingId);
  assertPaidTier(host, 'Sharing a recording');
  assertRecordingReady(recording);
  const shares = await context.database.runTransaction(async (transaction) => {
    await applyPrivateItemChoice(transaction, recording, sharePrivateItems);
    return insertShares(transaction, recording.id, recipients);
  });
  notifyRecordingLists(context, recording);
  await notifyRecipients(
    context,
    recording,
    shares.map(({ id }) => id),
  );
  for (const { id } of shares.filter(({ email }) => email !== null)) {
    await context.jobs.enqueue(SHARE_EMAIL_QUEUE, { shareId: id });
  }
  return { addedCount: shares.length };
}

/**
 * Lets users watch a ready recording of `host`. It ignores unknown ids and existing shares. A
 * recording that is limited to an organisation stays hidden from outsiders.
 *
 * @param {string[]} userIds
 * @param {{ sharePrivateItems?: boolean }} [options] See `applyPrivateItemChoice`.
 * @returns {Promise<{ addedCount: number }>}
 */
export function shareRecordingWithUsers(context, host, recordingId, userIds, options = {}) {
  return addShares(context, host, recordingId, {
    userIds: userIds.filter((userId) => userId !== host.id),
    sharePrivateItems: options.sharePrivateItems,
  });
}

/** The result does not depend on which addresses have an account. */
export async function shareRecordingWithEmails(context, host, recordingId, body) {
  assertNoInputError(getEmailListError(body.emails));
  await consumeRateLimit(context, { ...EMAIL_SHARE_RATE_LIMIT, key: `shareRecording:${host.id}` });
  return addShares(context, host, recordingId, {
    emails: parseEmailList(body.emails).emails.filter((email) => email !== host.email),
    sharePrivateItems: body.sharePrivateItems,
  });
}

export async function listShares(context, host, recordingId, query) {
  const recording = await getHostedRecording(context, host, recordingId);
  return loadPage(
    query,
    ['sequenceNumber'],
    (page) => findShares(context.database, recording.id, page),
    ({ id, email, displayName }) => ({ id, email, displayName }),
  );
}

export async function revokeShare(context, host, recordingId, shareId) {
  const recording = await getHostedRecording(context, host, recordingId);
  const share = await deleteShare(context.database, recording.id, shareId);
  if (!share) return;
  await removeNotifications(context, { subjectId: recording.id, emails: [share.recipientEmail] });
  notifyRecordingLists(context, recording);
}
