import { ApiError } from '../platform/errors.js';
import { getVisibleSession } from '../sessions/access.js';
import { findMembership } from '../sessions/queries.js';
import { assertNodeAvailable, assertNotBanned } from '../sessions/reservations.js';
import { leaveSession } from './leaveSession.js';

/** Throws the refusal that applies to `user`, if any. */
async function assertReservation(context, user, sessionId) {
  const { membership } = await getVisibleSession(context, user, sessionId);
  assertNotBanned(membership);
  if (!membership.holdsCapacity)
    throw new ApiError('forbidden', 'Your place in this session has expired. Join again.');
}

/** Handles `session:join`, and acknowledges it with the snapshot. */
export async function claimReservation(context, joinQueue, { socket, sessionId, acknowledge }) {
  assertNodeAvailable(context);
  const { clock, database, hooks } = context;
  const { user } = socket.data;
  const membership = await findMembership(database, {
    sessionId,
    userId: user.id,
    now: clock.now(),
  });
  if (membership.isBanned || !membership.holdsCapacity)
    await assertReservation(context, user, sessionId);
  if (socket.data.participant?.liveSession.id !== sessionId)
    await leaveSession(context, socket, 'left');

  const isAdmitted = await joinQueue.runJoin(sessionId, socket, acknowledge);
  if (!isAdmitted) {
    await assertReservation(context, socket.data.user, sessionId);
    throw new ApiError('session_full', 'Session full');
  }
  await hooks.notifyAllNodes('userJoinedSession', { userId: user.id, sessionId });
}
