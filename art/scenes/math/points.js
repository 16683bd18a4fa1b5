import { Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from './scalars.js';

export const ORIGIN = Object.freeze([0, 0, 0]);

/** Signs of the two halves of a symmetric object. */
export const SIDES = Object.freeze([-1, 1]);

/** Converts an `[x, y, z]` point to a Vector3. */
export function createVector(point) {
  return new Vector3().fromArray(point);
}

/** Converts `radius` and `bearing` (degrees clockwise from -Z) to `[x, y, z]`. */
export function getPolarPoint(radius, bearing, y = 0) {
  const angle = bearing * RADIANS_PER_DEGREE;
  return [radius * Math.sin(angle), y, -radius * Math.cos(angle)];
}

/** Returns the yaw in degrees at which an object at `position` faces `target`. */
export function getYawTowards(position, target) {
  return Math.atan2(target[0] - position[0], target[2] - position[2]) / RADIANS_PER_DEGREE;
}
