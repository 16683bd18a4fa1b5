import { isDeepStrictEqual } from 'node:util';
import { SERVER_EVENTS } from '#protocol/socketEvents.js';
import { findParticipantAccess } from '../participants/queries.js';
import { getRole, isWithinSessionScope } from '../sessions/access.js';
import { findSession } from '../sessions/queries.js';
import { removeLiveParticipant } from './leaveSession.js';
import { applySessionRow, releaseLiveSession } from './lifecycle.js';
import { broadcastEvent, updateParticipant, updateParticipants } from './liveSession.js';
import { setPoses } from './positions.js';
import { formatLiveSession, sendSnapshot } from './snapshot.js';
import { getSpawnPose } from './spawnPoints.js';

/** Omits the columns that change with every join and leave. */
function getSettings({ state, lastEmptyAt, participantCount, ...settings }) {
  return settings;
}

async function applyParticipantAccess(context, liveSession, session) {
  for (const { userId, role, isBanned } of await findParticipantAccess(
    context.database,
    session.id,
  )) {
    const participant = liveSession.participants.get(userId);
    if (!participant) continue;
    const { user } = participant.socket.data;
    if (isBanned) {
      await removeLiveParticipant(context, participant, 'kicked');
    } else if (!isWithinSessionScope(user, session)) {
      await removeLiveParticipant(context, participant, 'accessRevoked');
    } else {
      updateParticipant(participant, { role: getRole(user, session, role) });
    }
  }
}

function respawnParticipants(liveSession) {
  const participants = [...liveSession.participants.values()];
  updateParticipants(liveSession, participants, { seatId: null });
  setPoses(
    liveSession,
    participants.map((participant) => ({
      participant,
      pose: getSpawnPose(liveSession.layout, participant.state.participantIndex),
    })),
  );
}

/** Applies the stored settings, roles and bans to a live session. The caller holds its mutex. */
export async function refreshLiveSession(context, liveSession) {
  const previousSession = liveSession.session;
  const session = await findSession(context.database, liveSession.id);
  if (!session || session.state === 'closed') {
    await releaseLiveSession(context, liveSession, 'closed');
    return;
  }

  await applyParticipantAccess(context, liveSession, session);
  if (isDeepStrictEqual(getSettings(session), getSettings(previousSession))) return;

  await applySessionRow(context, liveSession, session);
  const hasMoved = session.locationId !== previousSession.locationId;
  if (hasMoved) respawnParticipants(liveSession);
  await context.hooks.notify('liveSessionUpdated', { liveSession, previousSession });
  broadcastEvent(
    liveSession,
    SERVER_EVENTS.sessionSettings,
    formatLiveSession(context, liveSession),
  );
  if (!hasMoved) return;

  await Promise.all(
    liveSession.participants
      .values()
      .map((participant) =>
        sendSnapshot(context, participant, (snapshot) =>
          participant.socket.emit(SERVER_EVENTS.sessionSnapshot, snapshot),
        ),
      ),
  );
}
