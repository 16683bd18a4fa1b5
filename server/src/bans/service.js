import { loadPage } from '../http/paging.js';
import { deleteReservation } from '../participants/queries.js';
import { ApiError } from '../platform/errors.js';
import { getManagedSession } from '../sessions/access.js';
import { findMembership, lockSession, upsertMember } from '../sessions/queries.js';
import { deleteBan, findBans, upsertBan } from './queries.js';

/** Removes a user from the session and refuses their joins until the ban is lifted. */
export async function banUser(context, user, sessionId, userId) {
  const { session, membership } = await getManagedSession(context, user, sessionId);
  const target = { sessionId: session.id, userId, now: context.clock.now() };

  await context.database.runTransaction(async (transaction) => {
    await lockSession(transaction, session.id);
    const ban = await upsertBan(transaction, target);
    if (!ban) throw new ApiError('not_found', "We couldn't find that person.");
    if (ban.userId === session.hostId) {
      throw new ApiError('forbidden', "The host can't be removed.");
    }
    const { role } = await findMembership(transaction, target);
    if (role === 'coHost' && membership.role !== 'host') {
      throw new ApiError('forbidden', 'Only the host can remove a co-host.');
    }
    await upsertMember(transaction, { ...target, role: 'participant' });
    await deleteReservation(transaction, session.id, userId);
  });
  await context.hooks.notifyAllNodes('sessionChanged', { sessionId: session.id });
}

export async function listBans(context, user, sessionId, query) {
  await getManagedSession(context, user, sessionId);
  return loadPage(query, ['userId'], (page) => findBans(context.database, { ...page, sessionId }));
}

export async function unbanUser(context, user, sessionId, userId) {
  await getManagedSession(context, user, sessionId);
  await deleteBan(context.database, sessionId, userId);
  context.changes.notifyUsers([userId], ['sessions']);
}
