import { ApiError } from '../platform/errors.js';
import { updateParticipant } from './liveSession.js';
import { setPoses } from './positions.js';

export function isSeatOccupied(liveSession, seatId) {
  return liveSession.participants.values().some(({ state }) => state.seatId === seatId);
}

/** Seats the participant, or lets them stand when `seatId` is null. */
export function setSeat(participant, seatId) {
  const { liveSession } = participant;
  if (seatId !== null && seatId !== participant.state.seatId) {
    const seat = liveSession.layout.seats.find(({ id }) => id === seatId);
    if (!seat) throw new ApiError('not_found', "That seat isn't here any more.");
    if (isSeatOccupied(liveSession, seatId)) throw new ApiError('conflict', 'That seat is taken.');
    setPoses(liveSession, [{ participant, pose: seat }]);
  }
  updateParticipant(participant, { seatId });
}
