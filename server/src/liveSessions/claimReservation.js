import { MAX_PARTICIPANTS } from '#protocol/limits.js';
import { findParticipants, markConnected } from '../participants/queries.js';
import { changeConnections } from '../participants/service.js';
import { ApiError } from '../platform/errors.js';
import { createSessionNotFoundError, getVisibleSession } from '../sessions/access.js';
import { upsertMember } from '../sessions/queries.js';
import { assertNodeAvailable, assertNotBanned } from '../sessions/reservations.js';
import { getPublicProfile } from '../users/publicProfile.js';
import { leaveSession, removeLiveParticipant } from './leaveSession.js';
import { withLoadedSession } from './lifecycle.js';
import { broadcastParticipants } from './liveSession.js';
import { setPoses } from './positions.js';
import { isSeatOccupied } from './seats.js';
import { sendSnapshot } from './snapshot.js';
import { getSpawnPose } from './spawnPoints.js';

const PARTICIPANT_INDEXES = Array.from({ length: MAX_PARTICIPANTS }, (_, index) => index);

function createNoReservationError() {
  return new ApiError('forbidden', 'Your place in this session has expired. Join again.');
}

/** A resuming participant keeps their index. */
function chooseParticipantIndex(rows, ownRow) {
  const usedIndexes = new Set(
    rows.filter((row) => row !== ownRow).map((row) => row.participantIndex),
  );
  const participantIndex = [ownRow.participantIndex ?? 0, ...PARTICIPANT_INDEXES].find(
    (index) => !usedIndexes.has(index),
  );
  if (participantIndex === undefined) throw new ApiError('session_full', 'Session full');
  return participantIndex;
}

/** Converts the reservation to a connection, and returns its previous row with the chosen index. */
function saveConnection(context, sessionId, userId) {
  return changeConnections(context, sessionId, async (transaction, session) => {
    if (!session || session.state === 'closed') throw createSessionNotFoundError();
    const now = context.clock.now();
    const rows = await findParticipants(transaction, sessionId, now);
    const ownRow = rows.find((row) => row.userId === userId);
    if (!ownRow) throw createNoReservationError();

    const participantIndex = chooseParticipantIndex(rows, ownRow);
    await markConnected(transaction, {
      sessionId,
      userId,
      nodeId: context.node.id,
      participantIndex,
      now,
    });
    if (session.kind !== 'hostless') await upsertMember(transaction, { sessionId, userId });
    return {
      ...ownRow,
      participantIndex,
      joinedAt: ownRow.joinedAt ?? now,
      isResumed: ownRow.joinedAt !== null,
    };
  });
}

function addParticipant(
  liveSession,
  socket,
  { participantIndex, role, joinedAt, position, seatId },
) {
  const { user, positionChannel } = socket.data;
  const participant = {
    liveSession,
    socket,
    positionChannel,
    hasSnapshot: false,
    joinedAt,
    pose: null,
    state: {
      participantIndex,
      userId: user.id,
      ...getPublicProfile(user),
      role,
      muted: true,
      seatId: seatId !== null && isSeatOccupied(liveSession, seatId) ? null : seatId,
      outfitOverrideId: null,
      tableRegionId: null,
    },
  };
  liveSession.participants.set(user.id, participant);
  socket.data.participant = participant;

  const pose = position ?? getSpawnPose(liveSession.layout, participantIndex);
  setPoses(liveSession, [{ participant, pose }]);
  broadcastParticipants(liveSession, { updated: [participant.state] });
  return participant;
}

/** Returns the session and role of a user who holds a reservation, or throws. */
async function getReservedSession(context, user, sessionId) {
  const { session, membership } = await getVisibleSession(context, user, sessionId);
  assertNotBanned(membership);
  if (!membership.holdsCapacity) throw createNoReservationError();
  return { session, role: membership.role };
}

async function connectParticipant(context, liveSession, socket, acknowledge) {
  const { user } = socket.data;
  // Checked again under the mutex, because a kick or role change can precede this join in the queue.
  const { role } = await getReservedSession(context, user, liveSession.id);
  const row = await saveConnection(context, liveSession.id, user.id);

  const previous = liveSession.participants.get(user.id);
  if (previous) await removeLiveParticipant(context, previous, 'replaced');
  const participant = addParticipant(liveSession, socket, {
    participantIndex: row.participantIndex,
    role,
    joinedAt: row.joinedAt,
    position: previous ? previous.pose : row.position,
    seatId: previous ? previous.state.seatId : row.seatId,
  });
  const { isResumed } = row;
  await context.hooks.notify('participantJoined', { liveSession, participant, isResumed });

  if (socket.connected) await sendSnapshot(context, participant, acknowledge);
  else await removeLiveParticipant(context, participant, 'disconnected');
}

/** Handles `session:join`, and acknowledges it with the snapshot. */
export async function claimReservation(context, socket, requestedSessionId, acknowledge) {
  assertNodeAvailable(context);
  const { user } = socket.data;
  const { session } = await getReservedSession(context, user, requestedSessionId);
  if (socket.data.participant?.liveSession.id !== session.id)
    await leaveSession(context, socket, 'left');

  await withLoadedSession(context, session.id, (liveSession) =>
    socket.data.participant
      ? sendSnapshot(context, socket.data.participant, acknowledge)
      : connectParticipant(context, liveSession, socket, acknowledge),
  );
  await context.hooks.notifyAllNodes('userJoinedSession', {
    userId: user.id,
    sessionId: session.id,
  });
}
