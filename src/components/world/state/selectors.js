import { createSelector } from '@reduxjs/toolkit';
import { hasHostRights } from '@rotunda/protocol/permissions.js';

export const selectConnection = (state) => state.connection;
export const selectHasSnapshot = (state) => state.layout !== null;
export const selectIsJoined = (state) => state.connection.status === 'joined';
export const selectIsReconnecting = (state) => state.connection.status === 'reconnecting';
export const selectLayout = (state) => state.layout;
export const selectLocation = (state) => state.location;
export const selectMessages = (state) => state.messages;
export const selectParticipants = (state) => state.participants;
export const selectParticipantCount = (state) => state.participants.length;
export const selectSession = (state) => state.session;
export const selectSpeakingIndexes = (state) => state.speakingIndexes;
export const selectTitle = (state) => state.session?.title ?? state.location?.name;
export const selectWorldState = (state) => state;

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

export function selectHasHostRights(state) {
  return hasHostRights(selectOwnRole(state));
}

export function selectOwnSeatId(state) {
  return selectOwnParticipant(state)?.seatId ?? null;
}

export function selectParticipantByUserId(state, userId) {
  return state.participants.find((participant) => participant.userId === userId) ?? null;
}

export function selectOwnSeat(state) {
  const seatId = selectOwnSeatId(state);
  return state.layout?.seats.find(({ id }) => id === seatId) ?? null;
}

export function selectFreeSeats({ layout, participants }) {
  const occupiedSeatIds = new Set(participants.map(({ seatId }) => seatId));
  return layout.seats.filter(({ id }) => !occupiedSeatIds.has(id));
}
