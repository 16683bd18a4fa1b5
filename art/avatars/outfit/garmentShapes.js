/** Distances to the shapes that several garments share. `sample` is a result of `sampleBody`. */
import { ARM } from '../animation/skeleton.js';
import { blendIntersection, blendUnion, getLength } from '../meshing/distanceFunctions.js';
import { clampValue, computeSmoothstep, mixValues } from '../meshing/interpolation.js';

const BEVEL_RADIUS = 0.005;

/** Intersects two shapes with the bevel of a cloth edge. */
export function clipCloth(clothDistance, clipDistance) {
  return blendIntersection(clothDistance, clipDistance, BEVEL_RADIUS);
}

/** Returns the distance to an offset of the torso above `hemY`, joined to tapered sleeves. */
export function getShellDistance(sample, { thickness, hemY, hemBevel, sleeve }) {
  const { y, torsoDistance, armAxial, armAxisDistance } = sample;
  const { shoulderRadius, wristRadius, length, bevel = 0.008 } = sleeve;
  const sleeveRadius = mixValues(shoulderRadius, wristRadius, clampValue(armAxial / ARM.length));
  return blendUnion(
    blendIntersection(torsoDistance - thickness, hemY - y, hemBevel),
    blendIntersection(armAxisDistance - sleeveRadius, armAxial - length, bevel),
    0.022,
  );
}

export function subtractNeckHole(shellDistance, { y, neckAxisDistance }, radius) {
  return clipCloth(shellDistance, Math.min(radius - neckAxisDistance, y - 1.3));
}

/** Returns the distance to a 2D outline extruded by `thickness` from the front of the torso. */
export function getPatchDistance({ torsoDistance, frontHalfDistance }, outlineDistance, thickness) {
  return blendIntersection(
    torsoDistance - thickness,
    Math.max(outlineDistance, frontHalfDistance),
    0.004,
  );
}

export function getButtonsDistance(sample, { heights, radius, thickness }) {
  const centerDistance = Math.min(
    ...heights.map((buttonY) => getLength(sample.x, sample.y - buttonY)),
  );
  return getPatchDistance(sample, centerDistance - radius, thickness);
}

export function getBeltDistance({ y, torsoDistance }, { centerY, halfHeight, thickness }) {
  return clipCloth(torsoDistance - thickness, Math.abs(y - centerY) - halfHeight);
}

/** `center` is the cuff's distance from the shoulder. */
export function getCuffDistance(
  { armAxial, armAxisDistance },
  { center, halfLength, radius, bevel = BEVEL_RADIUS },
) {
  return blendIntersection(
    armAxisDistance - radius,
    Math.abs(armAxial - center) - halfLength,
    bevel,
  );
}

/** Returns the distance to a pointed shirt collar, open in a V above and below its closure. */
export function getCollarDistance(sample, { thickness, outerRadius = 0.112 }) {
  const { x, y, z, neckAxisDistance, torsoDistance } = sample;
  const isFront = z > 0;
  const coneDistance = neckAxisDistance - (0.058 + (1.385 - y) * 0.3);
  const clothDistance = blendUnion(coneDistance, torsoDistance - 0.008, 0.012) - thickness;
  const lowerEdgeY = isFront ? 1.335 - 0.056 * computeSmoothstep(0.085, 0.04, x) : 1.335;
  const upperEdgeY = 1.384 - 0.2 * (z + 0.05);
  const edgeDistance = Math.max(y - upperEdgeY, lowerEdgeY - y, neckAxisDistance - outerRadius);
  const openingDistance = isFront ? Math.max((1.338 - y) * 0.75 + 0.004, (y - 1.33) * 1.1) - x : -1;
  return clipCloth(
    clipCloth(clothDistance, edgeDistance),
    Math.max(openingDistance, 0.047 - neckAxisDistance),
  );
}
