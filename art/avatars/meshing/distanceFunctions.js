/**
 * Signed distance primitives and operators. Distances are in metres and negative inside.
 *
 * @typedef {(x: number, y: number, z: number) => number} DistanceFunction
 */
import { clampValue, mixValues } from './interpolation.js';

/** The distance of an empty shape. It is finite so that blending it yields no NaN. */
export const EMPTY_DISTANCE = 9;

/** Returns the length of a 2D or 3D vector. `Math.hypot` is several times slower. */
export function getLength(x, y, z = 0) {
  return Math.sqrt(x * x + y * y + z * z);
}

/** Returns the quadratic smooth minimum: a union with a fillet of `blendRadius`. */
export function blendUnion(firstDistance, secondDistance, blendRadius) {
  const overlap = Math.max(blendRadius - Math.abs(firstDistance - secondDistance), 0) / blendRadius;
  return Math.min(firstDistance, secondDistance) - (overlap * overlap * blendRadius) / 4;
}

/** Returns the smooth maximum: a bevelled intersection, or a subtraction of a negated input. */
export function blendIntersection(firstDistance, secondDistance, blendRadius) {
  return -blendUnion(-firstDistance, -secondDistance, blendRadius);
}

/** Returns the smooth union of `distanceFunctions` at a point. */
export function getUnionDistance(distanceFunctions, { x, y, z }, blendRadius) {
  let distance = EMPTY_DISTANCE;
  for (const getDistance of distanceFunctions) {
    distance = blendUnion(distance, getDistance(x, y, z), blendRadius);
  }
  return distance;
}

/** @returns {DistanceFunction} */
export function createSphere([centerX, centerY, centerZ], radius) {
  return (x, y, z) => getLength(x - centerX, y - centerY, z - centerZ) - radius;
}

/** @returns {DistanceFunction} A first-order approximation, exact on the surface. */
export function createEllipsoid([centerX, centerY, centerZ], [radiusX, radiusY, radiusZ]) {
  return (x, y, z) => {
    const unitX = (x - centerX) / radiusX;
    const unitY = (y - centerY) / radiusY;
    const unitZ = (z - centerZ) / radiusZ;
    const unitLength = getLength(unitX, unitY, unitZ);
    if (unitLength === 0) return -Math.min(radiusX, radiusY, radiusZ);
    const gradientLength = getLength(unitX / radiusX, unitY / radiusY, unitZ / radiusZ);
    return (unitLength * (unitLength - 1)) / gradientLength;
  };
}

/** @returns {DistanceFunction} A capsule that tapers from `startRadius` to `endRadius`. */
export function createRoundCone(start, end, startRadius, endRadius) {
  const [startX, startY, startZ] = start;
  const [axisX, axisY, axisZ] = end.map((coordinate, axis) => coordinate - start[axis]);
  const squaredLength = axisX * axisX + axisY * axisY + axisZ * axisZ;

  return (x, y, z) => {
    const offsetX = x - startX;
    const offsetY = y - startY;
    const offsetZ = z - startZ;
    const fraction = clampValue(
      (offsetX * axisX + offsetY * axisY + offsetZ * axisZ) / squaredLength,
    );
    const axisDistance = getLength(
      offsetX - axisX * fraction,
      offsetY - axisY * fraction,
      offsetZ - axisZ * fraction,
    );
    return axisDistance - mixValues(startRadius, endRadius, fraction);
  };
}

/** Returns the 2D distance to a rounded rectangle centred on the origin. */
export function getRoundedRectangleDistance(x, y, { halfWidth, halfHeight, cornerRadius }) {
  const cornerX = Math.abs(x) - halfWidth + cornerRadius;
  const cornerY = Math.abs(y) - halfHeight + cornerRadius;
  const outsideDistance = getLength(Math.max(cornerX, 0), Math.max(cornerY, 0));
  return outsideDistance + Math.min(Math.max(cornerX, cornerY), 0) - cornerRadius;
}
