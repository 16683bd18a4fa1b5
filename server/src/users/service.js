import { DEFAULT_AVATAR } from '#protocol/avatarOptions.js';
import { DISPLAY_NAME_LENGTH } from '#protocol/limits.js';
import { parseLine } from '../platform/validation.js';
import { findUser, updateDisplayName, upsertAvatar } from './queries.js';

export async function saveAvatar(context, user, { displayName, ...avatar }) {
  const name = parseLine(displayName, DISPLAY_NAME_LENGTH, 'Your name');
  await context.database.runTransaction(async (transaction) => {
    await updateDisplayName(transaction, user.id, name);
    await upsertAvatar(transaction, user.id, { ...DEFAULT_AVATAR, ...user.avatar, ...avatar });
  });
  await context.hooks.notifyAllNodes('userChanged', { userId: user.id });
  return findUser(context.database, user.id);
}
