import { FACILITATION_SERVER_EVENTS } from '@rotunda/protocol/facilitation.js';
import { SERVER_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { REACTION_STYLES } from '../reactions/reactionStyles.js';
import { selectParticipantByUserId, selectParticipantsByIndex } from '../world/state/selectors.js';

function listHandActivities({ payload: { updated }, state, previousState }) {
  return updated
    .filter(
      ({ participantIndex, handRaisedAt }) =>
        handRaisedAt && participantIndex !== state.participantIndex,
    )
    .filter(({ userId }) => !selectParticipantByUserId(previousState, userId)?.handRaisedAt)
    .map(({ displayName }) => ({
      icon: 'hand-back-right',
      name: displayName,
      action: 'raised a hand',
      isImportant: true,
    }));
}

function listReactionActivities({ payload: { participantIndex, reactionId }, state }) {
  const participant = selectParticipantsByIndex(state).get(participantIndex);
  const style = REACTION_STYLES[reactionId];
  if (!participant || !style) return [];
  const name = participantIndex === state.participantIndex ? 'You' : participant.displayName;
  return [{ icon: style.icon, name, action: `reacted: ${style.label}` }];
}

function listQuestionActivities({ payload: { added } }) {
  return added.map(({ authorName, text }) => ({
    icon: 'comment-question-outline',
    name: authorName,
    action: `asked: ${text}`,
    isImportant: true,
  }));
}

/** @type {import('../world/activity/coreActivitySources.js').ActivitySource[]} */
export const FACILITATION_ACTIVITY_SOURCES = [
  { eventName: SERVER_EVENTS.participants, listActivities: listHandActivities },
  { eventName: FACILITATION_SERVER_EVENTS.reaction, listActivities: listReactionActivities },
  {
    eventName: FACILITATION_SERVER_EVENTS.questionsChanged,
    listActivities: listQuestionActivities,
  },
];
