import { FACILITATION_SERVER_EVENTS } from '@rotunda/protocol/facilitation.js';
import { MAX_PARTICIPANTS } from '@rotunda/protocol/limits.js';
import { SERVER_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { selectParticipantsByIndex } from '../world/state/selectors.js';
import { REACTION_STYLES } from './reactionStyles.js';

/** Plays a world's reactions and raised hands on its avatars. Returns the function that stops it. */
export function connectGestures({ store, gestures, subscribeToEvent }) {
  const findParticipant = (index) => selectParticipantsByIndex(store.getState()).get(index);

  function playReaction({ participantIndex, reactionId }) {
    const style = REACTION_STYLES[reactionId];
    const participant = findParticipant(participantIndex);
    // A newer server can send a reaction that this version lacks.
    if (!style || !participant) return;
    gestures.playClip(
      participantIndex,
      participant.seatId ? style.seatedClip : style.clip,
      style.durationSeconds,
    );
  }

  function holdRaisedHands() {
    for (let participantIndex = 0; participantIndex < MAX_PARTICIPANTS; participantIndex += 1) {
      const participant = findParticipant(participantIndex);
      const clip = participant?.seatId ? 'sitRaiseHand' : 'raiseHand';
      gestures.holdClip(participantIndex, participant?.handRaisedAt ? clip : null);
    }
  }

  holdRaisedHands();
  const unsubscribeFunctions = [
    subscribeToEvent(FACILITATION_SERVER_EVENTS.reaction, playReaction),
    subscribeToEvent(SERVER_EVENTS.participants, holdRaisedHands),
    subscribeToEvent(SERVER_EVENTS.sessionSnapshot, holdRaisedHands),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
