import { createSelector } from '@reduxjs/toolkit';

export const selectConnection = (state) => state.connection;
export const selectIsJoined = (state) => state.connection.status === 'joined';
export const selectLayout = (state) => state.layout;
export const selectLocation = (state) => state.location;
export const selectMessages = (state) => state.messages;
export const selectParticipants = (state) => state.participants;
export const selectParticipantCount = (state) => state.participants.length;
export const selectSession = (state) => state.session;
export const selectSpeakingIndexes = (state) => state.speakingIndexes;

/** Null when the viewer has no avatar, as in a recording. */
export const selectOwnParticipantIndex = (state) => state.participantIndex;

export const selectParticipantsByIndex = createSelector(
  [selectParticipants],
  (participants) =>
    new Map(participants.map((participant) => [participant.participantIndex, participant])),
);

export function selectOwnParticipant(state) {
  return selectParticipantsByIndex(state).get(state.participantIndex) ?? null;
}

export function selectOwnRole(state) {
  return selectOwnParticipant(state)?.role ?? null;
}

export function selectOwnSeatId(state) {
  return selectOwnParticipant(state)?.seatId ?? null;
}

export function selectParticipantByUserId(state, userId) {
  return state.participants.find((participant) => participant.userId === userId) ?? null;
}
