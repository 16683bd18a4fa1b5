import { INVITE_TOKEN_BYTE_COUNT } from '#protocol/invites.js';
import { DAY_MS, HOUR_MS } from '#protocol/limits.js';
import { loadPage } from '../http/paging.js';
import { getTimeAfter } from '../platform/clock.js';
import { createRandomToken, hashToken } from '../platform/crypto.js';
import { ApiError } from '../platform/errors.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { getManagedSession, getVisibleSession } from '../sessions/access.js';
import { formatSession } from '../sessions/formatSession.js';
import { deleteInvite, findSessionInvites, findValidInvite, insertInvite } from './queries.js';

const INVITE_LIFETIME_MS = 7 * DAY_MS;
export const INVITE_RATE_LIMIT = {
  limit: 200,
  windowMs: HOUR_MS,
  message: "You've made a lot of invite links. Share one again, or try later.",
};

export async function createInvite(context, user, sessionId) {
  const { clock, config, database } = context;
  await getManagedSession(context, user, sessionId);
  await consumeRateLimit(context, { ...INVITE_RATE_LIMIT, key: `createInvite:${user.id}` });
  const token = createRandomToken(INVITE_TOKEN_BYTE_COUNT);
  const invite = await insertInvite(database, {
    sessionId,
    tokenHash: hashToken(token),
    createdAt: clock.now(),
    expiresAt: getTimeAfter(clock, INVITE_LIFETIME_MS),
  });
  return { ...invite, token, url: `${config.publicUrl}/invite/${token}` };
}

export async function listInvites(context, user, sessionId, query) {
  await getManagedSession(context, user, sessionId);
  return loadPage(query, ['createdAt', 'id'], (page) =>
    findSessionInvites(context.database, { ...page, sessionId, now: context.clock.now() }),
  );
}

/** Those who have already used the link keep their access. */
export async function revokeInvite(context, user, sessionId, inviteId) {
  await getManagedSession(context, user, sessionId);
  await deleteInvite(context.database, sessionId, inviteId);
}

export async function resolveInvite(context, user, token) {
  const invite = await findValidInvite(context.database, hashToken(token), context.clock.now());
  if (!invite) {
    throw new ApiError('not_found', 'This invite has expired or was withdrawn. Ask for a new one.');
  }
  const { session } = await getVisibleSession(context, user, invite.sessionId, { hasInvite: true });
  return { session: formatSession(context, session) };
}
