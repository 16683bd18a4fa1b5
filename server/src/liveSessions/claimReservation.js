import { ApiError } from '../platform/errors.js';
import { getVisibleSession } from '../sessions/access.js';
import { createJoinQueue } from '../sessions/joinQueue.js';
import { findMembership } from '../sessions/queries.js';
import { assertNodeAvailable, assertNotBanned } from '../sessions/reservations.js';
import { connectParticipants } from './connectParticipants.js';
import { leaveSession, removeLiveParticipant } from './leaveSession.js';
import { withLoadedSession } from './lifecycle.js';
import { sendSnapshot } from './snapshot.js';

/** Returns false when the socket was not admitted. */
async function acknowledgeJoin(context, { socket, acknowledge }) {
  if (!socket.data.participant) return false;
  await sendSnapshot(context, socket.data.participant, acknowledge);
  return true;
}

/** Returns the settled result of `acknowledgeJoin` for each join. */
async function admitJoins(context, liveSession, joins) {
  const newSockets = joins.map(({ socket }) => socket).filter(({ data }) => !data.participant);
  if (newSockets.length > 0) await connectParticipants(context, liveSession, newSockets);
  const results = await Promise.allSettled(joins.map((join) => acknowledgeJoin(context, join)));

  for (const { disconnected, data } of newSockets) {
    if (disconnected && data.participant) {
      await removeLiveParticipant(context, data.participant, 'disconnected');
    }
  }
  return results;
}

const enqueueClaim = createJoinQueue((context, sessionId, joins) =>
  withLoadedSession(context, sessionId, (liveSession) => admitJoins(context, liveSession, joins)),
);

/** Throws the refusal that applies to `user`, if any. */
async function assertReservation(context, user, sessionId, storedMembership) {
  const { membership } = await getVisibleSession(context, user, sessionId, { storedMembership });
  assertNotBanned(membership);
  if (!membership.holdsCapacity) {
    throw new ApiError('forbidden', 'Your place in this session has expired. Join again.');
  }
}

/** Handles `session:join`, and acknowledges it with the snapshot. */
export async function claimReservation(context, socket, sessionId, acknowledge) {
  assertNodeAvailable(context);
  const { clock, database, hooks } = context;
  const { user } = socket.data;
  const membership = await findMembership(database, {
    sessionId,
    userId: user.id,
    now: clock.now(),
  });
  if (membership.isBanned || !membership.holdsCapacity) {
    await assertReservation(context, user, sessionId, membership);
  }
  if (socket.data.participant?.liveSession.id !== sessionId) {
    await leaveSession(context, socket, 'left');
  }

  const isAdmitted = await enqueueClaim(context, sessionId, { user, socket, acknowledge });
  if (!isAdmitted) {
    await assertReservation(context, socket.data.user, sessionId);
    throw new ApiError('session_full', 'Session full');
  }
  await hooks.notifyAllNodes('userJoinedSession', { userId: user.id, sessionId });
}
