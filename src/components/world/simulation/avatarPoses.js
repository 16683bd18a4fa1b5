import { MAX_PARTICIPANTS, POSITION_TICK_MS, SECOND_MS } from '@rotunda/protocol/limits.js';
import {
  POSITION_STRIDE,
  UNITS_PER_METER,
  YAW_STEP_COUNT,
  createPositionTable,
  decodePositions,
} from '@rotunda/protocol/positions.js';
import { FULL_TURN, normalizeAngle } from '@rotunda/protocol/shapes.js';

/** An avatar index is a participant index, or this value plus an index in `layout.characters`. */
export const FIRST_CHARACTER_INDEX = MAX_PARTICIPANTS;
export const AVATAR_INDEX_COUNT = 128;

/** Longer than one tick, so that a late frame does not stop a walking avatar. */
export const INTERPOLATION_SECONDS = (2 * POSITION_TICK_MS) / SECOND_MS;

/** A longer move in one tick is a teleport, which is not interpolated. */
const MAX_INTERPOLATED_UNITS = 2.5 * UNITS_PER_METER;
const RADIANS_PER_YAW_STEP = FULL_TURN / YAW_STEP_COUNT;

/** Holds the displayed pose of every avatar, and moves it towards the last received one. */
export function createAvatarPoses() {
  const table = createPositionTable();
  const previousTable = createPositionTable();
  /** x, y, z and yaw for each avatar index. */
  const values = new Float32Array(AVATAR_INDEX_COUNT * POSITION_STRIDE);
  const velocities = new Float32Array(table.length);
  const remainingSeconds = new Float32Array(AVATAR_INDEX_COUNT);
  const walkingFlags = new Uint8Array(AVATAR_INDEX_COUNT);

  function getPose(avatarIndex) {
    const offset = avatarIndex * POSITION_STRIDE;
    const yaw = values[offset + 3];
    return { x: values[offset], y: values[offset + 1], z: values[offset + 2], yaw };
  }

  function setPose(avatarIndex, { x, y, z, yaw }, isWalking = false) {
    values.set([x, y, z, yaw], avatarIndex * POSITION_STRIDE);
    remainingSeconds[avatarIndex] = 0;
    walkingFlags[avatarIndex] = isWalking;
  }

  function startInterpolation(index, offset) {
    for (let axis = offset; axis < offset + 3; axis += 1) {
      velocities[axis] = (table[axis] / UNITS_PER_METER - values[axis]) / INTERPOLATION_SECONDS;
    }
    const yawChange = normalizeAngle(table[offset + 3] * RADIANS_PER_YAW_STEP - values[offset + 3]);
    velocities[offset + 3] = yawChange / INTERPOLATION_SECONDS;
    remainingSeconds[index] = INTERPOLATION_SECONDS;
  }

  function advanceInterpolation(index, deltaSeconds) {
    const offset = index * POSITION_STRIDE;
    const isFinished = deltaSeconds >= remainingSeconds[index];
    const seconds = isFinished ? remainingSeconds[index] : deltaSeconds;
    values[offset] += velocities[offset] * seconds;
    values[offset + 1] += velocities[offset + 1] * seconds;
    values[offset + 2] += velocities[offset + 2] * seconds;
    values[offset + 3] += velocities[offset + 3] * seconds;
    remainingSeconds[index] -= seconds;
    if (isFinished) walkingFlags[index] = 0;
  }

  function applyFrame(frame) {
    previousTable.set(table);
    decodePositions(frame, table);
    for (let index = 0; index < MAX_PARTICIPANTS; index += 1) {
      const offset = index * POSITION_STRIDE;
      const deltaX = table[offset] - previousTable[offset];
      const deltaZ = table[offset + 2] - previousTable[offset + 2];
      const hasMoved = deltaX !== 0 || deltaZ !== 0;
      const hasChanged =
        hasMoved ||
        table[offset + 1] !== previousTable[offset + 1] ||
        table[offset + 3] !== previousTable[offset + 3];
      if (!hasChanged) continue;

      startInterpolation(index, offset);
      walkingFlags[index] = hasMoved;
      if (Math.hypot(deltaX, deltaZ) > MAX_INTERPOLATED_UNITS) {
        advanceInterpolation(index, Infinity);
      }
    }
  }

  /** Advances the poses, and returns whether any avatar moved. */
  function update(deltaSeconds) {
    let isInterpolating = false;
    for (let index = 0; index < MAX_PARTICIPANTS; index += 1) {
      if (remainingSeconds[index] <= 0) continue;
      advanceInterpolation(index, deltaSeconds);
      isInterpolating = true;
    }
    return isInterpolating && deltaSeconds > 0;
  }

  /** Moves every avatar to its last received pose at once, as after a seek in a recording. */
  function finishInterpolation() {
    update(Infinity);
  }

  /** Replaces all poses with those of a snapshot's `frame`. */
  function reset(frame) {
    for (const array of [table, values, remainingSeconds, walkingFlags]) array.fill(0);
    applyFrame(frame);
    finishInterpolation();
  }

  return { values, walkingFlags, getPose, setPose, applyFrame, update, finishInterpolation, reset };
}
