import { FACILITATION_SERVER_EVENTS } from '#protocol/facilitation.js';
import { hasSpeakerRights } from '#protocol/permissions.js';
import { applyParticipantUpdates, updateParticipants } from '../liveSessions/liveSession.js';
import { setPoses, teleportParticipants } from '../liveSessions/positions.js';
import { ApiError } from '../platform/errors.js';
import { assertHostRights } from '../sessions/access.js';
import {
  isOnStage,
  listAudienceSeats,
  listGatheringPoses,
  listOverflowPoses,
} from './arrangements.js';

/** @param {'gathered' | 'seated' | 'standing'} arrangement */
function announceMove(participants, arrangement) {
  for (const { socket } of participants) {
    socket.emit(FACILITATION_SERVER_EVENTS.audienceMoved, { arrangement });
  }
}

function assignPoses(participants, poses) {
  return participants.map((participant, index) => ({ participant, pose: poses[index] }));
}

function moveToPoses(liveSession, participants, poses) {
  updateParticipants(liveSession, participants, { seatId: null });
  teleportParticipants(liveSession, assignPoses(participants, poses));
}

/** The app moves its own avatar when its `seatId` changes, so no teleport is sent. */
function moveToSeats(liveSession, participants, seats) {
  const assignments = assignPoses(participants, seats);
  setPoses(liveSession, assignments);
  applyParticipantUpdates(
    liveSession,
    assignments.map(({ participant, pose: seat }) => ({
      participant,
      changes: { seatId: seat.id },
    })),
  );
}

/** Moves everyone to `actor`, except the hosts and speakers who are on the stage. */
export function gatherAudience(actor) {
  assertHostRights(actor.state.role);
  const { liveSession } = actor;
  const { layout } = liveSession;
  const isPresenting = ({ state, pose }) => hasSpeakerRights(state.role) && isOnStage(layout, pose);
  const participants = [...liveSession.participants.values()].filter(
    (participant) => participant !== actor && !isPresenting(participant),
  );
  moveToPoses(
    liveSession,
    participants,
    listGatheringPoses(layout, actor.pose, participants.length),
  );
  announceMove(participants, 'gathered');
  return { gatheredCount: participants.length };
}

/** Seats everyone but the hosts and speakers. Someone who has an audience seat keeps it. */
export function seatAudience(actor) {
  assertHostRights(actor.state.role);
  const { liveSession } = actor;
  const { layout } = liveSession;
  const seats = listAudienceSeats(layout);
  if (seats.length === 0) {
    throw new ApiError('conflict', 'This place has no seats that face the stage.');
  }

  const participants = [...liveSession.participants.values()];
  const audience = participants.filter(({ state }) => !hasSpeakerRights(state.role));
  const freeSeats = seats.filter(({ id }) =>
    participants.every(({ state }) => state.seatId !== id),
  );
  const unseated = audience.filter(({ state }) => seats.every(({ id }) => id !== state.seatId));
  const newlySeated = unseated.slice(0, freeSeats.length);
  const standing = unseated.slice(freeSeats.length);

  moveToSeats(liveSession, newlySeated, freeSeats);
  moveToPoses(liveSession, standing, listOverflowPoses(layout, seats, standing.length));
  announceMove(newlySeated, 'seated');
  announceMove(standing, 'standing');
  return { seatedCount: audience.length - standing.length, standingCount: standing.length };
}
