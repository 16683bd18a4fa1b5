import { ApiError } from '../../platform/errors.js';
import { findPrivateItems, findRecordingsWithContent, replaceContentGrants } from './queries.js';

/**
 * Called whenever a recording gains viewers. If it shows private items of its host, the host must
 * decide whether its viewers may read them.
 *
 * @param {boolean | undefined} sharePrivateItems Undefined throws `confirmation_required`, whose
 *   `details.privateItems` lists the items.
 */
export async function applyPrivateItemChoice(database, recording, sharePrivateItems) {
  const privateItems = await findPrivateItems(database, recording);
  if (privateItems.length === 0) return;
  if (sharePrivateItems === undefined) {
    throw new ApiError('confirmation_required', 'This recording shows private items of yours.', {
      details: { privateItems },
    });
  }
  const grantedIds = sharePrivateItems ? privateItems.map(({ id }) => id) : [];
  await replaceContentGrants(database, recording.id, grantedIds);
}

/** Names the recordings that lose an item when it is narrowed, or deleted (`scope` is null). */
export async function listAffectedRecordingNames({ database }, { user, item, scope }) {
  const recordings = await findRecordingsWithContent(database, item.id);
  const names = recordings
    .filter(({ hostId, isShared }) => scope === null || isShared || hostId !== item.ownerId)
    .map(({ hostId, title }) =>
      hostId === user.id ? `the recording “${title}”` : "someone else's recording",
    );
  return [...new Set(names)];
}
