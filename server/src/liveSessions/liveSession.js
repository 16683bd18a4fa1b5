import { EventEmitter } from 'node:events';
import { Mutex } from 'async-mutex';
import { createPositionTable } from '#protocol/positions.js';
import { SERVER_EVENTS } from '#protocol/socketEvents.js';
import { encodeEvent } from '../realtime/sessionChannel.js';

/**
 * What every participant receives about a participant. Features add fields with `updateParticipant`.
 *
 * @typedef {object} ParticipantState
 * @property {number} participantIndex
 * @property {string} userId
 * @property {string} displayName
 * @property {object} avatar
 * @property {'host' | 'coHost' | 'speaker' | 'participant'} role
 * @property {boolean} muted
 * @property {string | null} seatId
 * @property {string | null} outfitOverrideId
 * @property {string | null} tableRegionId
 * @property {string | null} [handRaisedAt] An ISO time, unique in the session.
 *
 * @typedef {object} Participant
 * @property {ParticipantState} state
 * @property {LiveSession} liveSession
 * @property {Date} joinedAt
 * @property {import('socket.io').Socket} socket `socket.data.user` is the current user.
 * @property {import('../realtime/sessionChannel.js').SessionChannel} sessionChannel
 * @property {boolean} hasSnapshot Broadcasts are sent only after the snapshot.
 * @property {import('#protocol/layout.js').Pose} pose
 * @property {Set<string>} [voiceBlockedUserIds] Set by `setVoiceBlocks`.
 * @property {Set<string>} blockedUserIds Whom the user has blocked. Set in `participantJoined`.
 * @property {Set<string>} blockRelatedUserIds Those, and who has blocked the user. Never sent.
 *
 * A session in the memory of its owner node, while anyone is connected or can resume.
 *
 * @typedef {object} LiveSession
 * @property {string} id
 * @property {number} epoch
 * @property {object | null} session The row from `findSession`; null until it is loaded.
 * @property {object} location The row from `findLocation`.
 * @property {import('#protocol/layout.js').Layout} layout
 * @property {Map<string, Participant>} participants By user id.
 * @property {Int16Array} positions
 * @property {Int16Array} broadcastPositions The table that the participants have.
 * @property {import('../voice/sessionVoice.js').SessionVoice} voice Set by `liveSessionLoaded`.
 * @property {Mutex} mutex Orders joins, leaves, settings changes and session events.
 * @property {EventEmitter} events Synchronous: 'broadcast' (eventName, payload),
 *   'participantUpdated' (participant, changes) and 'tick'. A listener must not throw.
 */

/** @returns {LiveSession} */
export function createLiveSession(sessionId) {
  return {
    id: sessionId,
    epoch: 0,
    session: null,
    location: null,
    layout: null,
    participants: new Map(),
    positions: createPositionTable(),
    broadcastPositions: createPositionTable(),
    mutex: new Mutex(),
    events: new EventEmitter(),
  };
}

/** Sends an event to the participants of a session. */
export function broadcastEvent(liveSession, eventName, payload, { excludedUserIds = [] } = {}) {
  const event = encodeEvent(eventName, payload);
  for (const [userId, { hasSnapshot, sessionChannel }] of liveSession.participants) {
    if (hasSnapshot && !excludedUserIds.includes(userId)) sessionChannel.sendEvent(event);
  }
  liveSession.events.emit('broadcast', eventName, payload);
}

export function broadcastParticipants(liveSession, { updated = [], removedIndexes = [] }) {
  broadcastEvent(liveSession, SERVER_EVENTS.participants, { updated, removedIndexes });
}

/**
 * Applies each participant's own `changes` to their state, in one broadcast.
 *
 * @param {{ participant: Participant, changes: Partial<ParticipantState> }[]} updates
 */
export function applyParticipantUpdates(liveSession, updates) {
  const effectiveUpdates = updates.filter(({ participant, changes }) =>
    Object.entries(changes).some(([key, value]) => participant.state[key] !== value),
  );
  if (effectiveUpdates.length === 0) return;
  for (const { participant, changes } of effectiveUpdates) {
    participant.state = { ...participant.state, ...changes };
  }
  broadcastParticipants(liveSession, {
    updated: effectiveUpdates.map(({ participant }) => participant.state),
  });
  for (const { participant, changes } of effectiveUpdates) {
    liveSession.events.emit('participantUpdated', participant, changes);
  }
}

/** Applies the same `changes` to the state of several participants, in one broadcast. */
export function updateParticipants(liveSession, participants, changes) {
  applyParticipantUpdates(
    liveSession,
    participants.map((participant) => ({ participant, changes })),
  );
}

export function updateParticipant(participant, changes) {
  updateParticipants(participant.liveSession, [participant], changes);
}

/** Runs `callback(liveSession)` under the session's mutex, if the session is live on this node. */
export async function withLiveSession(context, sessionId, callback) {
  const liveSession = context.liveSessions.get(sessionId);
  return liveSession?.mutex.runExclusive(() => {
    const isLive =
      context.liveSessions.get(sessionId) === liveSession && liveSession.session !== null;
    return isLive ? callback(liveSession) : undefined;
  });
}
