import { RESERVATION_TIMEOUT_MS } from '#protocol/limits.js';
import { SERVER_EVENTS } from '#protocol/socketEvents.js';
import { deleteConnection, markDisconnected } from '../participants/queries.js';
import { changeConnections } from '../participants/service.js';
import { getTimeAfter } from '../platform/clock.js';
import { PARTICIPANTS_ROOM } from '../realtime/rooms.js';
import { broadcastParticipants } from './liveSession.js';

/**
 * Why a participant leaves. `row` is what happens to their `participants` row, and `isAnnounced`
 * sends them `session:closed` with the reason.
 */
const LEAVE_REASONS = {
  left: { row: 'delete', isAnnounced: false },
  disconnected: { row: 'reserve', isAnnounced: false },
  // Another connection of the same user joined this session and takes over the row.
  replaced: { row: 'keep', isAnnounced: true },
  joinedElsewhere: { row: 'delete', isAnnounced: true },
  kicked: { row: 'delete', isAnnounced: true },
  accessRevoked: { row: 'delete', isAnnounced: true },
  signedOut: { row: 'delete', isAnnounced: true },
  // Closing the session has already deleted the row.
  ended: { row: 'keep', isAnnounced: true },
};

function saveDeparture(context, { liveSession, pose, state }, rowAction) {
  const connection = { sessionId: liveSession.id, userId: state.userId, nodeId: context.node.id };
  const expiresAt = getTimeAfter(context.clock, RESERVATION_TIMEOUT_MS);
  return changeConnections(context, liveSession.id, (transaction) =>
    rowAction === 'delete'
      ? deleteConnection(transaction, connection)
      : markDisconnected(transaction, {
          ...connection,
          expiresAt,
          position: pose,
          seatId: state.seatId,
        }),
  );
}

/**
 * The caller holds the session's mutex.
 *
 * @param {keyof typeof LEAVE_REASONS} reason
 */
export async function removeLiveParticipant(context, participant, reason) {
  const { liveSession, socket, state } = participant;
  const { row, isAnnounced } = LEAVE_REASONS[reason];
  liveSession.participants.delete(state.userId);
  socket.data.participant = null;
  socket.leave(PARTICIPANTS_ROOM);
  if (isAnnounced) socket.emit(SERVER_EVENTS.sessionClosed, { sessionId: liveSession.id, reason });
  broadcastParticipants(liveSession, { removedIndexes: [state.participantIndex] });

  try {
    if (row !== 'keep') await saveDeparture(context, participant, row);
  } catch (error) {
    // The stale connection sweep corrects the row when the database is available again.
    context.logger.error({ err: error, sessionId: liveSession.id }, 'Saving a departure failed');
  }
  await context.hooks.notify('participantLeft', { liveSession, participant, reason });
}

/** Removes a socket from its session, if it is in one. */
export async function leaveSession(context, socket, reason) {
  const { participant } = socket.data;
  await participant?.liveSession.mutex.runExclusive(async () => {
    if (socket.data.participant === participant) {
      await removeLiveParticipant(context, participant, reason);
    }
  });
}
