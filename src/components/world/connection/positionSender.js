import { POSITION_TICK_MS, SECOND_MS } from '@rotunda/protocol/limits.js';
import { selectIsJoined, selectOwnSeatId } from '../state/selectors.js';

const TICK_SECONDS = POSITION_TICK_MS / SECOND_MS;
const POSE_KEYS = ['x', 'y', 'z', 'yaw'];

/** The server keeps centimetres, so more digits would only lengthen the message. */
const DECIMAL_PLACES = 2;

function roundPose(pose) {
  return Object.fromEntries(
    POSE_KEYS.map((key) => [key, Number(pose[key].toFixed(DECIMAL_PLACES))]),
  );
}

/** Returns a frame listener that calls `sendPose` at most once a tick, when the own pose changed. */
export function createPositionSender(world, sendPose) {
  let sentPose = roundPose(world.movement.pose);
  let elapsedSeconds = 0;

  return function sendChangedPose(deltaSeconds) {
    elapsedSeconds += deltaSeconds;
    if (elapsedSeconds < TICK_SECONDS) return;
    elapsedSeconds %= TICK_SECONDS;

    const state = world.store.getState();
    if (!selectIsJoined(state) || selectOwnSeatId(state) !== null) return;
    const pose = roundPose(world.movement.pose);
    if (POSE_KEYS.every((key) => pose[key] === sentPose[key])) return;
    sentPose = pose;
    sendPose(pose);
  };
}
