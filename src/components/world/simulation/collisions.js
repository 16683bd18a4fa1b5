import { FULL_TURN } from '@rotunda/protocol/shapes.js';

/** Shorter than the avatar's radius, so that no step passes through an obstacle. */
const MAX_STEP_LENGTH = 0.1;

/** The deviations from the requested heading that a blocked step tries, smallest first. */
const SLIDE_ANGLES = [0, 0.25, -0.25, 0.5, -0.5, 0.75, -0.75, 1, -1, 1.2, -1.2, 1.4, -1.4];

const SEARCH_RADIUS_STEP = 0.15;
const SEARCH_DIRECTION_COUNT = 16;
const MAX_SEARCH_RADIUS = 6;

function takeStep(walkableArea, position, heading, stepLength) {
  for (const slideAngle of SLIDE_ANGLES) {
    const length = stepLength * Math.cos(slideAngle);
    const x = position.x + Math.sin(heading + slideAngle) * length;
    const z = position.z + Math.cos(heading + slideAngle) * length;
    const y = walkableArea.findStepHeight(position.y, x, z);
    if (y !== null) return { x, y, z };
  }
  return position;
}

/** Returns the position after walking `distance` along `heading`, sliding along obstacles. */
export function moveWithCollisions(walkableArea, { x, y, z }, heading, distance) {
  const stepCount = Math.ceil(distance / MAX_STEP_LENGTH);
  let position = { x, y, z };
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    position = takeStep(walkableArea, position, heading, distance / stepCount);
  }
  return position;
}

export function getPlanarDistance(from, to) {
  return Math.hypot(to.x - from.x, to.z - from.z);
}

function interpolatePoint(from, to, fraction) {
  return { x: from.x + (to.x - from.x) * fraction, z: from.z + (to.z - from.z) * fraction };
}

/** True when an avatar can walk the straight line between two points. */
export function canWalkStraight(walkableArea, from, to) {
  const stepCount = Math.ceil(getPlanarDistance(from, to) / MAX_STEP_LENGTH);
  let { y } = from;
  for (let stepIndex = 1; stepIndex <= stepCount && y !== null; stepIndex += 1) {
    const { x, z } = interpolatePoint(from, to, stepIndex / stepCount);
    y = walkableArea.findStepHeight(y, x, z);
  }
  return y !== null;
}

/**
 * Returns the nearest point within one step's height of `pose` where an avatar fits, or null.
 * Among equally near points it prefers the one that `pose` faces.
 */
export function findNearestStandingPoint(walkableArea, pose) {
  for (let radius = 0; radius <= MAX_SEARCH_RADIUS; radius += SEARCH_RADIUS_STEP) {
    for (let index = 0; index < SEARCH_DIRECTION_COUNT; index += 1) {
      const side = index % 2 === 0 ? 1 : -1;
      const heading = pose.yaw + (side * Math.ceil(index / 2) * FULL_TURN) / SEARCH_DIRECTION_COUNT;
      const x = pose.x + Math.sin(heading) * radius;
      const z = pose.z + Math.cos(heading) * radius;
      const y = walkableArea.findStepHeight(pose.y, x, z);
      if (y !== null) return { x, y, z };
    }
  }
  return null;
}

/** Returns the point nearest to `to`, on the line from `from`, where an avatar fits. */
export function findLastStandingPoint(walkableArea, from, to) {
  const stepCount = Math.ceil(getPlanarDistance(from, to) / MAX_STEP_LENGTH);
  for (let stepIndex = stepCount; stepIndex > 0; stepIndex -= 1) {
    const { x, z } = interpolatePoint(from, to, stepIndex / stepCount);
    if (walkableArea.findStandingHeight(x, z) !== null) return { x, z };
  }
  return from;
}
