import { DAY_MS, HOUR_MS } from '#protocol/limits.js';
import { getTimeAfter } from '../platform/clock.js';
import { createRandomToken, hashToken } from '../platform/crypto.js';
import { ApiError } from '../platform/errors.js';
import {
  deleteAccessToken,
  deleteIdleAccessTokens,
  findTokenUsers,
  insertAccessToken,
  updateLastUsedAt,
} from './queries.js';

const IDLE_TIMEOUT_MS = 30 * DAY_MS;

/** `last_used_at` is written at most this often, so most requests only read. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export async function issueAccessToken({ clock, database }, userId, { expiresAt = null } = {}) {
  const token = createRandomToken();
  await insertAccessToken(database, {
    tokenHash: hashToken(token),
    userId,
    now: clock.now(),
    expiresAt,
  });
  return token;
}

/** Returns the user of each valid token by its hash, and counts this as a use of the token. */
export async function authenticateTokenHashes({ clock, database }, tokenHashes) {
  const now = clock.now();
  const idleCutoff = getTimeAfter(clock, -IDLE_TIMEOUT_MS);
  const rows = await findTokenUsers(database, { tokenHashes, now, idleCutoff });
  const usersByTokenHash = new Map();
  for (const { tokenHash, lastUsedAt, ...user } of rows) {
    if (now - lastUsedAt > LAST_USED_RESOLUTION_MS) {
      await updateLastUsedAt(database, tokenHash, now);
    }
    usersByTokenHash.set(tokenHash, user);
  }
  return usersByTokenHash;
}

/** @returns {Promise<{ tokenHash: string, user: object | undefined }>} */
export async function authenticateToken(context, token) {
  const tokenHash = hashToken(token);
  const usersByTokenHash = await authenticateTokenHashes(context, [tokenHash]);
  return { tokenHash, user: usersByTokenHash.get(tokenHash) };
}

export function isAccountActive(user) {
  return !user.isSuspended && !user.isDeletionPending;
}

export function assertAccountActive(user) {
  if (isAccountActive(user)) return;
  throw user.isDeletionPending
    ? new ApiError('deletion_pending', 'This account is waiting to be deleted.')
    : new ApiError('account_suspended', 'This account has been suspended.');
}

export async function revokeAccessToken(context, user, tokenHash) {
  await deleteAccessToken(context.database, tokenHash);
  await context.hooks.notifyAllNodes('userChanged', { userId: user.id });
}

export function purgeIdleAccessTokens({ clock, database }) {
  return deleteIdleAccessTokens(database, getTimeAfter(clock, -IDLE_TIMEOUT_MS));
}
