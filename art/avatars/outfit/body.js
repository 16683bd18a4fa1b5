/** The body under the clothes. Garments are offsets of it, cut by flat shapes. */
import { ARM, LEG } from '../animation/skeleton.js';
import { blendIntersection, getLength } from '../meshing/distanceFunctions.js';
import { createProfile, mixValues } from '../meshing/interpolation.js';

const LAYER_NAMES = [
  'arms',
  'shoes',
  'soles',
  'legs',
  'shell',
  'innerGarment',
  'collar',
  'lapels',
  'hood',
  'vest',
  'belt',
  'cuffs',
  'neckwear',
  'buttons',
  'badge',
  'pockets',
  'hardHat',
];
export const OUTFIT_LAYER = Object.fromEntries(LAYER_NAMES.map((name, index) => [name, index]));

const SUPERELLIPSE_EXPONENT = 2.35;
export const ARM_SINE = Math.sin(ARM.restAngle);
export const ARM_COSINE = Math.cos(ARM.restAngle);

/** The torso's cross-section as functions of height. */
const DEFAULT_TORSO = {
  getHalfWidth: createProfile([
    [0.4, 0.19],
    [0.72, 0.166],
    [0.85, 0.156],
    [1, 0.138],
    [1.17, 0.147],
    [1.4, 0.145],
  ]),
  getHalfDepth: createProfile([
    [0.4, 0.108],
    [0.74, 0.11],
    [0.85, 0.108],
    [1, 0.098],
    [1.17, 0.11],
    [1.27, 0.094],
    [1.35, 0.06],
    [1.4, 0.05],
  ]),
};

function getSuperellipseDistance(x, z, halfWidth, halfDepth) {
  const powerSum =
    Math.abs(x / halfWidth) ** SUPERELLIPSE_EXPONENT +
    Math.abs(z / halfDepth) ** SUPERELLIPSE_EXPONENT;
  if (powerSum === 0) return -halfDepth;
  const relativeRadius = powerSum ** (1 / SUPERELLIPSE_EXPONENT);
  const radius = mixValues(
    halfDepth,
    getLength(x, z) / relativeRadius,
    Math.min(1, relativeRadius),
  );
  return (relativeRadius - 1) * radius;
}

/**
 * Measures a rest-pose point against the body. The body is symmetric, so the result's `x` is the
 * distance from the centre line. `armAxial` runs from the shoulder to the wrist, and `armLateral`
 * across the arm in the XY plane.
 */
export function sampleBody(signedX, y, z, torso = DEFAULT_TORSO) {
  const x = Math.abs(signedX);
  const armAxial = (x - ARM.offsetX) * ARM_SINE - (y - ARM.shoulderY) * ARM_COSINE;
  const armLateral = (x - ARM.offsetX) * ARM_COSINE + (y - ARM.shoulderY) * ARM_SINE;
  const loftDistance = getSuperellipseDistance(x, z, torso.getHalfWidth(y), torso.getHalfDepth(y));
  const shoulderSlopeDistance = (y - 1.366 + 0.36 * getLength(x, 0.02)) * 0.94;
  return {
    signedX,
    x,
    y,
    z,
    armAxial,
    armLateral,
    armAxisDistance: getLength(armLateral, z, Math.min(armAxial, 0)),
    legAxisDistance: getLength(x - LEG.offsetX, z * 0.94),
    neckAxisDistance: getLength(x, z + 0.006),
    torsoDistance: blendIntersection(loftDistance, shoulderSlopeDistance, 0.055),
    frontHalfDistance: 0.02 - z,
  };
}
