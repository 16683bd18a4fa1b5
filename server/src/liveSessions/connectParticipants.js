import { getPublicProfile } from '../users/publicProfile.js';
import { removeLiveParticipant } from './leaveSession.js';
import { broadcastParticipants } from './liveSession.js';
import { setPoses } from './positions.js';
import { saveConnections } from './saveConnections.js';
import { isSeatOccupied } from './seats.js';
import { getSpawnPose } from './spawnPoints.js';

/** Removes the user's previous participant, whose pose and seat `connection` inherits. */
async function replacePreviousParticipant(context, liveSession, connection) {
  const previous = liveSession.participants.get(connection.userId);
  if (!previous) return;
  await removeLiveParticipant(context, previous, 'replaced');
  connection.position = previous.pose;
  connection.seatId = previous.state.seatId;
}

function addParticipant(liveSession, socket, { participantIndex, role, joinedAt, seatId }) {
  const { user, sessionChannel } = socket.data;
  const participant = {
    liveSession,
    socket,
    sessionChannel,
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
  return participant;
}

/**
 * Sets `socket.data.participant` on each of `sockets` whose user may join. The sockets belong to
 * different users, and the caller holds the session's mutex.
 */
export async function connectParticipants(context, liveSession, sockets) {
  const users = sockets.map((socket) => socket.data.user);
  const connections = await saveConnections(context, liveSession.id, users);
  if (connections.length === 0) return;
  for (const connection of connections) {
    await replacePreviousParticipant(context, liveSession, connection);
  }

  const arrivals = connections.map((connection) => {
    const socket = sockets.find(({ data }) => data.user.id === connection.userId);
    return {
      participant: addParticipant(liveSession, socket, connection),
      pose: connection.position ?? getSpawnPose(liveSession.layout, connection.participantIndex),
      isResumed: connection.isResumed,
    };
  });
  setPoses(liveSession, arrivals);
  broadcastParticipants(liveSession, {
    updated: arrivals.map(({ participant }) => participant.state),
  });
  await Promise.all(
    arrivals.map(({ participant, isResumed }) =>
      context.hooks.notify('participantJoined', { liveSession, participant, isResumed }),
    ),
  );
}
