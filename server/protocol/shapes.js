/**
 * A footprint on the XZ plane, centred on `x` and `z`. An arc is the part of a ring that starts at
 * the direction `startYaw` and extends `sweep` radians (0 to 2π) towards increasing yaw.
 *
 * @typedef {{ type: 'box', x: number, z: number, width: number, depth: number, yaw: number }
 *   | { type: 'circle', x: number, z: number, radius: number }
 *   | { type: 'arc', x: number, z: number, innerRadius: number, outerRadius: number, startYaw: number, sweep: number }} Shape
 */

export const FULL_TURN = 2 * Math.PI;

/** Returns the equivalent of `angle` between -π and π. */
export function normalizeAngle(angle) {
  return angle - FULL_TURN * Math.round(angle / FULL_TURN);
}

function getBoxDistance(box, offsetX, offsetZ) {
  const sine = Math.sin(box.yaw);
  const cosine = Math.cos(box.yaw);
  const excessX = Math.abs(offsetX * cosine - offsetZ * sine) - box.width / 2;
  const excessZ = Math.abs(offsetX * sine + offsetZ * cosine) - box.depth / 2;
  return Math.hypot(Math.max(excessX, 0), Math.max(excessZ, 0));
}

function getArcDistance(arc, offsetX, offsetZ) {
  const radius = Math.hypot(offsetX, offsetZ);
  const halfSweep = arc.sweep / 2;
  const angleFromCenter = normalizeAngle(Math.atan2(offsetX, offsetZ) - arc.startYaw - halfSweep);
  const excessAngle = Math.max(Math.abs(angleFromCenter) - halfSweep, 0);
  const radialOffset = radius * Math.cos(excessAngle);
  const radialExcess = Math.max(arc.innerRadius - radialOffset, radialOffset - arc.outerRadius, 0);
  return Math.hypot(radialExcess, radius * Math.sin(excessAngle));
}

/**
 * Returns the distance from the point to `shape`, which is 0 inside it.
 *
 * @param {Shape} shape
 */
export function getShapeDistance(shape, x, z) {
  const offsetX = x - shape.x;
  const offsetZ = z - shape.z;
  switch (shape.type) {
    case 'box':
      return getBoxDistance(shape, offsetX, offsetZ);
    case 'circle':
      return Math.max(Math.hypot(offsetX, offsetZ) - shape.radius, 0);
    case 'arc':
      return getArcDistance(shape, offsetX, offsetZ);
    default:
      throw new RangeError(`shape.type must be box, circle or arc, received ${shape.type}`);
  }
}
