/** Hands are modelled in wrist space: +X is the back of the hand, +Y the fingers, +Z the thumb. */
import { PALETTE_INDEX } from '../../../src/components/avatars/avatarPalettes.js';
import { ARM } from '../animation/skeleton.js';
import {
  blendUnion,
  createEllipsoid,
  createRoundCone,
  getUnionDistance,
} from '../meshing/distanceFunctions.js';
import { createProfile } from '../meshing/interpolation.js';
import { OUTFIT_LAYER } from './body.js';

const HAND_SCALE = 1.08;
const FINGER_LENGTHS = [0.06, 0.067, 0.061, 0.047];
const FINGER_BLEND_RADIUS = 0.0005;

/** Returns the radius of the bare arm at a distance from the shoulder. */
const getArmRadius = createProfile([
  [0, 0.046],
  [0.12, 0.042],
  [0.24, 0.034],
  [0.31, 0.036],
  [0.45, 0.024],
  [0.5, 0.024],
]);
const getPalmDistance = createEllipsoid([0, 0.048, 0], [0.019, 0.05, 0.041]);
const getWristDistance = createRoundCone([0, -0.04, 0], [0, 0.01, 0], 0.0235, 0.021);
const getMergedFingersDistance = createEllipsoid([-0.005, 0.095, 0], [0.018, 0.055, 0.042]);
const getStraightThumbDistance = createRoundCone(
  [0, 0.03, 0.025],
  [-0.012, 0.08, 0.06],
  0.017,
  0.014,
);

const FINGER_SEGMENTS = FINGER_LENGTHS.flatMap((length, fingerIndex) => {
  const baseZ = 0.028 - fingerIndex * 0.0188;
  const knuckle = [-0.003, 0.08 + length / 2, baseZ * 1.28];
  return [
    createRoundCone([0, 0.07, baseZ], knuckle, 0.0112, 0.0106),
    createRoundCone(knuckle, [-0.014, 0.08 + length, baseZ * 1.5], 0.0106, 0.0094),
  ];
});
const THUMB_SEGMENTS = [
  createRoundCone([-0.004, 0.025, 0.02], [-0.012, 0.052, 0.05], 0.017, 0.0125),
  createRoundCone([-0.012, 0.052, 0.05], [-0.015, 0.08, 0.066], 0.0125, 0.0105),
];

function getHandDistance(point, lod) {
  const { x, y, z } = point;
  let distance = blendUnion(getPalmDistance(x, y, z), getWristDistance(x, y, z), 0.02);
  if (lod === 2) {
    distance = blendUnion(distance, getMergedFingersDistance(x, y, z), 0.02);
    return blendUnion(distance, getStraightThumbDistance(x, y, z), 0.01);
  }
  distance = blendUnion(
    distance,
    getUnionDistance(FINGER_SEGMENTS, point, FINGER_BLEND_RADIUS),
    0.01,
  );
  return blendUnion(distance, getUnionDistance(THUMB_SEGMENTS, point, FINGER_BLEND_RADIUS), 0.012);
}

function getArmDistance({ z, armAxial, armLateral, armAxisDistance }, lod) {
  // A lower bound replaces the model away from the forearm.
  if (armAxial <= 0.2 || armAxisDistance >= 0.14) {
    return Math.max(0.05, armAxisDistance - 0.09, 0.25 - armAxial);
  }
  const wristPoint = {
    x: armLateral / HAND_SCALE,
    y: (armAxial - ARM.length) / HAND_SCALE,
    z: z / HAND_SCALE,
  };
  const forearmDistance = Math.max(
    armAxisDistance - getArmRadius(armAxial),
    armAxial - ARM.length + 0.02,
    0.22 - armAxial,
  );
  return blendUnion(getHandDistance(wristPoint, lod) * HAND_SCALE, forearmDistance, 0.004);
}

/** Adds the forearms and hands. */
export function addArms(sample, lod, addLayer) {
  const isForearm = sample.armAxial < ARM.length - 0.015;
  addLayer(
    OUTFIT_LAYER.arms,
    getArmDistance(sample, lod),
    isForearm ? PALETTE_INDEX.forearm : PALETTE_INDEX.skin,
  );
}
