import { HARD_HAT_MIN_Y } from '../../../src/components/avatars/avatarAssetFormat.js';
import { ARM, LEFT, LEG, RIGHT } from '../animation/skeleton.js';
import { computeGaussian, computeSmoothstep } from '../meshing/interpolation.js';
import { ARM_COSINE, ARM_SINE, OUTFIT_LAYER, sampleBody } from './body.js';

const HARD_HAT_RIG = {
  boneWeights: { head: 1 },
  primaryMorph: [0, 0, 0],
  secondaryMorph: [0, 0, 0],
  blushWeight: 0,
  detail: 0,
};

function getArmWeight({ x, armAxial, armAxisDistance, torsoDistance }) {
  if (armAxial > 0.2) return armAxisDistance < 0.11 && x > 0.22 ? 1 : 0;
  const distanceDifference = torsoDistance - 0.008 - (armAxisDistance - 0.053);
  return computeSmoothstep(-0.04, 0.04, distanceDifference) * computeSmoothstep(0.09, 0.18, x);
}

/** Divides `armWeight` among the bones of the nearer arm. */
function getArmRig({ signedX, armAxial }, armWeight) {
  const side = signedX > 0 ? LEFT : RIGHT;
  const elbowBlend = computeSmoothstep(-0.032, 0.032, armAxial - ARM.upperArmLength);
  const twistBlend = computeSmoothstep(ARM.upperArmLength + 0.01, ARM.length - 0.03, armAxial);
  const wristBlend = computeSmoothstep(-0.025, 0.02, armAxial - ARM.length);
  const forearmWeight = armWeight * elbowBlend * (1 - wristBlend);
  return {
    boneWeights: {
      [side.upperArm]: armWeight * (1 - elbowBlend),
      [side.forearm]: forearmWeight * (1 - twistBlend),
      [side.forearmTwist]: forearmWeight * twistBlend,
      [side.hand]: armWeight * elbowBlend * wristBlend,
    },
    detail: armWeight * (1 + elbowBlend + 0.5 * Math.sin(elbowBlend * Math.PI) + twistBlend * 0.6),
  };
}

function getLeftLegFraction({ signedX, y }, spansBothLegs) {
  if (spansBothLegs) return computeSmoothstep(-0.09, 0.09, signedX);
  if (y > 0.7) return computeSmoothstep(-0.03, 0.03, signedX);
  return signedX > 0 ? 1 : 0;
}

/** Divides `legWeight` among the bones of both legs. */
function getLegRig(sample, legWeight, spansBothLegs) {
  const { y, z } = sample;
  const leftWeight = legWeight * getLeftLegFraction(sample, spansBothLegs);
  const kneeBlend = spansBothLegs
    ? computeSmoothstep(0.66, 0.49, y) * computeSmoothstep(0.05, -0.1, z) * 0.45
    : computeSmoothstep(0.05, -0.05, y - LEG.kneeY);
  const ankleBlend = computeSmoothstep(0.12, 0.07, y);
  const getSideWeights = (side, sideWeight) => ({
    [side.thigh]: sideWeight * (1 - kneeBlend),
    [side.shin]: sideWeight * kneeBlend * (1 - ankleBlend),
    [side.foot]: sideWeight * kneeBlend * ankleBlend,
  });
  return {
    boneWeights: {
      ...getSideWeights(LEFT, leftWeight),
      ...getSideWeights(RIGHT, legWeight - leftWeight),
    },
    detail: legWeight * (1 + kneeBlend),
  };
}

/** Returns the offset from the arm's axis, fading to zero at the wrist. */
function getArmRadialOffset({ signedX, z, armAxial, armLateral }) {
  const scale = computeSmoothstep(ARM.length, 0.15, armAxial);
  return [
    armLateral * ARM_COSINE * Math.sign(signedX) * scale,
    armLateral * ARM_SINE * scale,
    z * scale,
  ];
}

/** The curve morph of the torso: waist -13%, hips +8%, bust +26 mm. */
function getCurveOffset({ signedX, x, y, z }) {
  const widthChange =
    -0.13 * computeGaussian(y, 1.03, 0.1) +
    0.08 * computeGaussian(y, 0.8, 0.13) -
    0.04 * computeGaussian(y, 1.2, 0.08);
  const waistOffset = z * -0.07 * computeGaussian(y, 1.02, 0.08);
  const bustOffset =
    0.026 *
    computeSmoothstep(0, 0.08, z) *
    computeGaussian(y, 1.155, 0.058) *
    computeSmoothstep(0.15, 0.07, x);
  const hipOffset = -0.012 * computeSmoothstep(0, -0.08, z) * computeGaussian(y, 0.83, 0.09);
  return [signedX * widthChange, 0, waistOffset + bustOffset + hipOffset];
}

/** The girth morph of the torso and legs: waist +20%, legs +14%. */
function getGirthOffset({ signedX, y, z }, spansBothLegs) {
  const axisX = spansBothLegs
    ? 0
    : Math.sign(signedX) * LEG.offsetX * computeSmoothstep(0.8, 0.62, y);
  const scale = 0.2 * computeGaussian(y, 0.98, 0.2) + 0.14 * computeGaussian(y, 0.62, 0.25);
  const abdomenOffset = 0.02 * computeSmoothstep(0, 0.08, z) * computeGaussian(y, 0.99, 0.13);
  return [(signedX - axisX) * scale, 0, z * scale * 1.2 + abdomenOffset];
}

/**
 * Returns the bone weights and morph offsets (primary: curve, secondary: girth) of an outfit
 * vertex. `detail` is non-linear across elbows and knees, so the simplifier keeps vertices there.
 */
export function getOutfitVertexRig({ position, layer }) {
  const sample = sampleBody(...position);
  if (sample.y > HARD_HAT_MIN_Y) return HARD_HAT_RIG;

  const spansBothLegs = layer === OUTFIT_LAYER.shell || layer === OUTFIT_LAYER.pockets;
  const armWeight = getArmWeight(sample);
  const legWeight = (1 - armWeight) * computeSmoothstep(0.9, 0.72, sample.y);
  const torsoWeight = 1 - armWeight - legWeight;
  const chestWeight = torsoWeight * computeSmoothstep(0.92, 1.16, sample.y);
  const armRig = getArmRig(sample, armWeight);
  const legRig = getLegRig(sample, legWeight, spansBothLegs);
  const armOffset = getArmRadialOffset(sample);
  const blendMorph = (bodyOffset, armRadiusChange) =>
    bodyOffset.map(
      (component, axis) =>
        (1 - armWeight) * component + armWeight * armRadiusChange * armOffset[axis],
    );

  return {
    boneWeights: {
      pelvis: torsoWeight - chestWeight,
      chest: chestWeight,
      ...armRig.boneWeights,
      ...legRig.boneWeights,
    },
    primaryMorph: blendMorph(getCurveOffset(sample), -0.12),
    secondaryMorph: blendMorph(getGirthOffset(sample, spansBothLegs), 0.16),
    blushWeight: 0,
    detail: armRig.detail + legRig.detail,
  };
}
