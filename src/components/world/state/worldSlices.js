import { FACILITATION_SERVER_EVENTS } from '@rotunda/protocol/facilitation.js';
import { blockedUserIdsSlice } from '../../blocks/blockState.js';
import { pollsSlice, questionsSlice } from '../../facilitation/listSlices.js';
import {
  placedObjectsSlice,
  presentingViewSlice,
  streamsSlice,
} from '../../presenting/presentingSlices.js';
import { recordingSlice } from '../../recordings/live/recordingSlice.js';
import { microphoneLockSlice } from '../../voice/voiceSlices.js';
import {
  connectionSlice,
  messagesSlice,
  participantsSlice,
  sessionSlice,
  speakingIndexesSlice,
} from './coreSlices.js';

/**
 * The keys of the world state. A snapshot sets each key to its own value for that key, or to
 * `initialState` when it has none, unless the slice has a handler for `session:snapshot`.
 *
 * `handlers` maps an event name to a pure function `(state, payload) => nextState`. A live session
 * subscribes to every event named there.
 *
 * @type {Record<string, { initialState: unknown, handlers?: Record<string, Function> }>}
 */
export const WORLD_SLICES = {
  areMicrophonesLocked: microphoneLockSlice,
  blockedUserIds: blockedUserIdsSlice,
  connection: connectionSlice,
  layout: { initialState: null },
  location: { initialState: null },
  messages: messagesSlice,
  participantIndex: { initialState: null },
  participants: participantsSlice,
  placedObjects: placedObjectsSlice,
  polls: pollsSlice,
  presentingView: presentingViewSlice,
  questions: questionsSlice,
  recording: recordingSlice,
  session: sessionSlice,
  speakingIndexes: speakingIndexesSlice,
  streams: streamsSlice,
};

/** Session events that change no state. Components receive them with `useWorldEvent`. */
export const TRANSIENT_EVENT_NAMES = [
  FACILITATION_SERVER_EVENTS.reaction,
  FACILITATION_SERVER_EVENTS.audienceMoved,
];
