import { createSelector } from '@reduxjs/toolkit';
import { isHostedSession, rankQuestions } from '@rotunda/protocol/facilitation.js';
import { selectParticipants } from '../world/state/selectors.js';

export const selectIsHosted = (state) => isHostedSession(state.session);
export const selectPolls = (state) => state.polls;
export const selectOpenPoll = (state) => state.polls.find(({ isOpen }) => isOpen) ?? null;
export const selectRankedQuestions = createSelector([(state) => state.questions], rankQuestions);

/** The participants with a raised hand, earliest first. */
export const selectHandQueue = createSelector([selectParticipants], (participants) =>
  participants
    .filter(({ handRaisedAt }) => handRaisedAt)
    .sort((first, second) => Date.parse(first.handRaisedAt) - Date.parse(second.handRaisedAt)),
);

/** The user's index in the queue, or -1 while their hand is down. */
export function selectOwnQueueIndex(state) {
  return selectHandQueue(state).findIndex(
    ({ participantIndex }) => participantIndex === state.participantIndex,
  );
}
