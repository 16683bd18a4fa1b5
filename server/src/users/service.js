import { DEFAULT_AVATAR } from '#protocol/avatarOptions.js';
import { DISPLAY_NAME_LENGTH, MINUTE_MS } from '#protocol/limits.js';
import { parseLine } from '../platform/validation.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { findUser, updateDisplayName, upsertAvatar } from './queries.js';

/** Each save is sent to every node, and to everyone in the user's session. */
export const AVATAR_RATE_LIMIT = {
  limit: 20,
  windowMs: MINUTE_MS,
  message: "You're changing your avatar too quickly. Wait a minute.",
};

export async function saveAvatar(context, user, { displayName, ...avatar }) {
  const name = parseLine(displayName, DISPLAY_NAME_LENGTH, 'Your name');
  await consumeRateLimit(context, { ...AVATAR_RATE_LIMIT, key: `saveAvatar:${user.id}` });
  await context.database.runTransaction(async (transaction) => {
    await updateDisplayName(transaction, user.id, name);
    await upsertAvatar(transaction, user.id, { ...DEFAULT_AVATAR, ...user.avatar, ...avatar });
  });
  await context.hooks.notifyAllNodes('userChanged', { userId: user.id });
  return findUser(context.database, user.id);
}
