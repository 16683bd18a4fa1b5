import { containsPoint, findActiveRegion } from '#protocol/layout.js';
import { encodePositions, writePose } from '#protocol/positions.js';
import { SERVER_EVENTS } from '#protocol/socketEvents.js';
import { broadcastEvent, updateParticipant } from './liveSession.js';

/** A client with this many unsent packets is disconnected, because a delta frame cannot be dropped. */
const MAX_BUFFERED_PACKETS = 500;

function isFinitePose(pose) {
  return (
    Number.isFinite(pose?.x) &&
    Number.isFinite(pose.y) &&
    Number.isFinite(pose.z) &&
    Number.isFinite(pose.yaw)
  );
}

/** Keeps only the latest valid pose, so at most one is applied in each tick. */
export function receivePosition(socket, pose) {
  const { participant } = socket.data;
  if (!participant || participant.state.seatId !== null) return;
  if (!isFinitePose(pose) || !containsPoint(participant.liveSession.layout.bounds, pose)) return;
  participant.pendingPose = { x: pose.x, y: pose.y, z: pose.z, yaw: pose.yaw };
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

function storePose(participant, pose) {
  participant.pose = pose;
  participant.pendingPose = null;
  writePose(participant.liveSession.positions, participant.state.participantIndex, pose);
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
    storePose(participant, { x: pose.x, y: pose.y, z: pose.z, yaw: pose.yaw });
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
    const { conn: connection } = participant.socket;
    if (connection.writeBuffer.length > MAX_BUFFERED_PACKETS) connection.close(true);
    if (participant.pendingPose === null) continue;
    storePose(participant, participant.pendingPose);
    applyRegions(participant);
  }
  broadcastPositions(liveSession);
  liveSession.events.emit('tick');
}
