import { SAFETY_SERVER_EVENTS } from '@rotunda/protocol/safety.js';
import { SERVER_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { VOICE_SERVER_EVENTS } from '@rotunda/protocol/voice.js';

export const MAX_MESSAGE_COUNT = 200;

/** Events that the app applies to a world itself. The server never sends them. */
export const LOCAL_EVENTS = {
  connectionChanged: 'local:connectionChanged',
  reset: 'local:reset',
};

export const sessionSlice = {
  initialState: null,
  handlers: { [SERVER_EVENTS.sessionSettings]: (_previousSession, session) => session },
};

function updateParticipants(participants, { updated, removedIndexes }) {
  const participantsByIndex = new Map(
    participants.map((participant) => [participant.participantIndex, participant]),
  );
  for (const participantIndex of removedIndexes) participantsByIndex.delete(participantIndex);
  for (const participant of updated) {
    participantsByIndex.set(participant.participantIndex, participant);
  }
  return [...participantsByIndex.values()];
}

export const participantsSlice = {
  initialState: [],
  handlers: { [SERVER_EVENTS.participants]: updateParticipants },
};

export const messagesSlice = {
  initialState: [],
  handlers: {
    [SERVER_EVENTS.chatMessage]: (messages, message) =>
      [...messages, message].slice(-MAX_MESSAGE_COUNT),
    [SAFETY_SERVER_EVENTS.chatRemoved]: (messages, { messageId }) =>
      messages.filter(({ id }) => id !== messageId),
    [SAFETY_SERVER_EVENTS.blocksChanged]: (messages, { blockedUserIds }) =>
      messages.filter(({ senderId }) => !blockedUserIds.includes(senderId)),
  },
};

export const speakingIndexesSlice = {
  initialState: [],
  handlers: {
    [VOICE_SERVER_EVENTS.speaking]: (_previousIndexes, { speakingIndexes }) => speakingIndexes,
  },
};

/**
 * @typedef {object} Connection
 * @property {'idle' | 'joined' | 'reconnecting' | 'closed'} status
 * @property {number} joinCount Increases with each accepted `session:join`, reconnects included.
 * @property {number} serverTimeOffsetMs The server's clock minus this device's, at the last join.
 * @property {number} retryIndex The current index in `RECONNECT_DELAYS_MS`.
 * @property {number | null} retryAt When the next retry starts, or null while one is running.
 * @property {string | null} closeReason The reason of `session:closed`, or `CONNECTION_LOST_REASON`.
 * @property {string | null} closeMessage Explains `closeReason` to the user.
 */
export const connectionSlice = {
  /** @type {Connection} */
  initialState: {
    status: 'idle',
    joinCount: 0,
    serverTimeOffsetMs: 0,
    retryIndex: 0,
    retryAt: null,
    closeReason: null,
    closeMessage: null,
  },
  handlers: {
    [LOCAL_EVENTS.connectionChanged]: (connection, changes) => ({ ...connection, ...changes }),
    [SERVER_EVENTS.sessionSnapshot]: (connection) => connection,
  },
};
