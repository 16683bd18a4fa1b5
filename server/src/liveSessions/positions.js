import { containsPoint, findActiveRegion } from '#protocol/layout.js';
import { encodePositions, writePose } from '#protocol/positions.js';
import { SERVER_EVENTS } from '#protocol/socketEvents.js';
import { broadcastEvent, updateParticipant } from './liveSession.js';

function isFinitePose(pose) {
  return (
    Number.isFinite(pose?.x) &&
    Number.isFinite(pose.y) &&
    Number.isFinite(pose.z) &&
    Number.isFinite(pose.yaw)
  );
}

function canMoveTo({ liveSession, state }, pose) {
  return (
    isFinitePose(pose) && state.seatId === null && containsPoint(liveSession.layout.bounds, pose)
  );
}

function applyRegions(participant) {
  const { regions } = participant.liveSession.layout;
  const { pose, state } = participant;
  const outfitOverrideId = findActiveRegion(regions, pose, 'outfit')?.outfitOverrideId ?? null;
  const tableRegionId = findActiveRegion(regions, pose, 'table')?.id ?? null;
  if (outfitOverrideId !== state.outfitOverrideId || tableRegionId !== state.tableRegionId) {
    updateParticipant(participant, { outfitOverrideId, tableRegionId });
  }
}

function storePose(participant, { x, y, z, yaw }) {
  participant.pose = { x, y, z, yaw };
  writePose(
    participant.liveSession.positions,
    participant.state.participantIndex,
    participant.pose,
  );
}

function broadcastPositions(liveSession) {
  const frame = encodePositions(liveSession.broadcastPositions, liveSession.positions);
  if (frame === '') return;
  liveSession.broadcastPositions.set(liveSession.positions);
  broadcastEvent(liveSession, SERVER_EVENTS.positions, frame);
}

/**
 * Sets poses that the server chose, and broadcasts them at once in one frame.
 *
 * @param {{ participant: object, pose: import('#protocol/layout.js').Pose }[]} assignments
 */
export function setPoses(liveSession, assignments) {
  for (const { participant, pose } of assignments) {
    participant.sessionChannel.discardPose();
    storePose(participant, pose);
  }
  broadcastPositions(liveSession);
  for (const { participant } of assignments) applyRegions(participant);
}

/** Like `setPoses`, and also moves each participant's own avatar on their phone. */
export function teleportParticipants(liveSession, assignments) {
  setPoses(liveSession, assignments);
  for (const { participant } of assignments) {
    participant.socket.emit(SERVER_EVENTS.teleport, participant.pose);
  }
}

export function runTick(liveSession) {
  for (const participant of liveSession.participants.values()) {
    participant.sessionChannel.closeIfStalled();
    const pose = participant.sessionChannel.takePose();
    if (!canMoveTo(participant, pose)) continue;
    storePose(participant, pose);
    applyRegions(participant);
  }
  broadcastPositions(liveSession);
  liveSession.events.emit('tick');
}
