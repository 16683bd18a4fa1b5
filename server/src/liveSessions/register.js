import { SECOND_MS } from '#protocol/limits.js';
import { findUserSockets } from '../realtime/rooms.js';
import { getPublicProfile } from '../users/publicProfile.js';
import { leaveSession } from './leaveSession.js';
import { withEachLiveSession } from './lifecycle.js';
import { updateParticipant, withLiveSession } from './liveSession.js';
import { refreshLiveSession } from './refreshLiveSession.js';
import { registerSessionSocketHandlers } from './socketHandlers.js';
import { expireReservations, releaseStaleConnections } from './sweeps.js';
import { registerTickTimers } from './tickTimers.js';

async function leaveOtherSessions(context, { userId, sessionId }) {
  for (const socket of findUserSockets(context.io, userId)) {
    if (socket.data.participant?.liveSession.id !== sessionId) {
      await leaveSession(context, socket, 'joinedElsewhere');
    }
  }
}

function applyUserChange(context, socket) {
  const { participant, user } = socket.data;
  return withLiveSession(context, participant?.liveSession.id, async (liveSession) => {
    if (socket.data.participant === participant) {
      updateParticipant(participant, getPublicProfile(user));
    }
    await refreshLiveSession(context, liveSession);
  });
}

export function registerLiveSessions(context) {
  const { hooks, sweeps } = context;
  const refreshSession = (liveSession) => refreshLiveSession(context, liveSession);
  registerSessionSocketHandlers(context);
  registerTickTimers(context);

  hooks.add('sessionChanged', ({ sessionId }) =>
    withLiveSession(context, sessionId, refreshSession),
  );
  hooks.add('userJoinedSession', (payload) => leaveOtherSessions(context, payload));
  hooks.add('socketUserChanged', ({ socket }) => applyUserChange(context, socket));

  sweeps.add('staleConnections', 4 * SECOND_MS, () => releaseStaleConnections(context));
  sweeps.add('reservations', 2 * SECOND_MS, () => expireReservations(context));
  // Covers lost `sessionChanged` messages.
  sweeps.add('sessionSettings', 15 * SECOND_MS, () => withEachLiveSession(context, refreshSession));
}
