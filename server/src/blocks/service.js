import { HOUR_MS } from '#protocol/limits.js';
import { loadPage } from '../http/paging.js';
import { ApiError } from '../platform/errors.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { getPublicProfile } from '../users/publicProfile.js';
import { deleteBlock, findBlockedUsers, upsertBlock } from './queries.js';

const BLOCK_RATE_LIMIT = {
  limit: 200,
  windowMs: HOUR_MS,
  message: "You've blocked a lot of people. Try again in a little while.",
};

async function announceBlockChange({ changes, hooks }, { userId, blockedUserId }) {
  await hooks.notifyAllNodes('blocksChanged', { userIds: [userId, blockedUserId] });
  changes.notifyUsers([userId], ['blocks']);
}

export async function blockUser(context, user, blockedUserId) {
  if (blockedUserId.toLowerCase() === user.id) {
    throw new ApiError('invalid_request', "You can't block yourself.");
  }
  await consumeRateLimit(context, { ...BLOCK_RATE_LIMIT, key: `block:${user.id}` });
  const block = await upsertBlock(context.database, {
    userId: user.id,
    blockedUserId,
    now: context.clock.now(),
  });
  if (!block) throw new ApiError('not_found', "We couldn't find that person.");
  await announceBlockChange(context, block);
  await context.hooks.run('userBlocked', block);
}

export async function unblockUser(context, user, blockedUserId) {
  const block = await deleteBlock(context.database, { userId: user.id, blockedUserId });
  if (block) await announceBlockChange(context, block);
}

export function listBlockedUsers({ database }, user, query) {
  return loadPage(
    query,
    ['createdAt', 'userId'],
    (page) => findBlockedUsers(database, { ...page, userId: user.id }),
    (row) => ({ userId: row.userId, ...getPublicProfile(row), createdAt: row.createdAt }),
  );
}
