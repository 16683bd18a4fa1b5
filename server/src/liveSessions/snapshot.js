import { createPositionTable, encodePositions, readPose } from '#protocol/positions.js';
import { formatLocation } from '../locations/service.js';
import { PARTICIPANTS_ROOM } from '../realtime/rooms.js';
import { formatSession } from '../sessions/formatSession.js';

const EMPTY_POSITION_TABLE = createPositionTable();

export function formatLiveSession(context, liveSession) {
  return formatSession(context, {
    ...liveSession.session,
    state: 'open',
    participantCount: liveSession.participants.size,
  });
}

/** Adds the fields that the `participants` event omits. */
function formatParticipant({ liveSession, state, joinedAt }) {
  const position = readPose(liveSession.broadcastPositions, state.participantIndex);
  return { ...state, sessionId: liveSession.id, joinedAt, position };
}

/** The part of the snapshot that is the same for everyone. */
function createSharedSnapshot(context, liveSession) {
  return {
    session: formatLiveSession(context, liveSession),
    location: formatLocation(context, liveSession.location),
    layout: liveSession.layout,
    participants: [...liveSession.participants.values()].map(formatParticipant),
    positions: encodePositions(EMPTY_POSITION_TABLE, liveSession.broadcastPositions),
  };
}

/**
 * Calls `send` with everything that the participant needs, and subscribes them to the session's
 * events. Nothing is awaited between reading the position table and sending it, so the next delta
 * frame applies to exactly this snapshot.
 */
export async function sendSnapshot(context, participant, send) {
  const { liveSession, socket } = participant;
  const featureParts = await context.hooks.runConcurrently('sessionSnapshot', {
    liveSession,
    participant,
  });
  if (socket.connected) socket.join(PARTICIPANTS_ROOM);
  participant.hasSnapshot = true;
  send(
    Object.assign(
      createSharedSnapshot(context, liveSession),
      { participantIndex: participant.state.participantIndex, serverTime: context.clock.now() },
      ...featureParts,
    ),
  );
}
