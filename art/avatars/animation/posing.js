/** Each `pose…` function returns local rotations by bone name, to be spread into a pose. */
import { Euler, Quaternion, Vector3 } from 'three';
import { clampValue } from '../meshing/interpolation.js';
import { ARM, getArmRestDirection, LEFT, LEG, RIGHT } from './skeleton.js';

const THIGH_LENGTH = LEG.hipY - LEG.kneeY;
const SHIN_LENGTH = LEG.kneeY - LEG.ankleY;

export function createRotation(pitch = 0, yaw = 0, roll = 0) {
  return new Quaternion().setFromEuler(new Euler(pitch, yaw, roll));
}

export function poseBothSides(poseSide) {
  return { ...poseSide(LEFT), ...poseSide(RIGHT) };
}

/** Returns a copy of `pose` in which `rotations` replace those of the same bones. */
export function overrideRotations(pose, rotations) {
  return { ...pose, rotations: { ...pose.rotations, ...rotations } };
}

function createSwing(fromDirection, toDirection) {
  return new Quaternion().setFromUnitVectors(fromDirection, toDirection);
}

/**
 * Swings each arm segment to a direction, then rolls the hand until the palm faces `palm`.
 * Directions are `[outward, up, forward]` relative to the chest. The twist bone takes 60% of the
 * roll, because rolling the forearm itself collapses the elbow.
 */
export function poseArm(side, { upperArm, forearm, hand, palm }) {
  const [upperArmDirection, forearmDirection, handDirection, palmDirection] = [
    upperArm,
    forearm,
    hand,
    palm,
  ].map(([x, y, z]) => new Vector3(x * side.sign, y, z).normalize());
  const restDirection = getArmRestDirection(side);
  const upperArmRotation = createSwing(restDirection, upperArmDirection);
  const forearmRotation = createSwing(upperArmDirection, forearmDirection).multiply(
    upperArmRotation,
  );
  const handSwing = createSwing(forearmDirection, handDirection).multiply(forearmRotation);

  const restPalmNormal = new Vector3(
    -side.sign * Math.cos(ARM.restAngle),
    -Math.sin(ARM.restAngle),
    0,
  );
  const palmNormal = restPalmNormal.applyQuaternion(handSwing);
  const targetPalmNormal = palmDirection.projectOnPlane(handDirection);
  const rollAngle = Math.atan2(
    palmNormal.clone().cross(targetPalmNormal).dot(handDirection),
    palmNormal.dot(targetPalmNormal),
  );
  const handRotation = new Quaternion()
    .setFromAxisAngle(handDirection, rollAngle)
    .multiply(handSwing);

  return {
    [side.upperArm]: upperArmRotation,
    [side.forearm]: upperArmRotation.clone().invert().multiply(forearmRotation),
    [side.forearmTwist]: new Quaternion().setFromAxisAngle(restDirection, rollAngle * 0.6),
    [side.hand]: forearmRotation.clone().invert().multiply(handRotation),
  };
}

/** Poses a leg by joint angles. Positive values flex the hip and knee, and point the toes down. */
export function poseLeg(side, { hip = 0, knee = 0, ankle = 0, roll = 0, toeOut = 0 }) {
  return {
    [side.thigh]: createRotation(-hip, side.sign * toeOut, roll),
    [side.shin]: createRotation(knee),
    [side.foot]: createRotation(ankle, 0, -roll),
  };
}

/** Returns the angle between two sides of a triangle, by the law of cosines. */
function getInteriorAngle(firstSide, secondSide, oppositeSide) {
  const cosine =
    (firstSide ** 2 + secondSide ** 2 - oppositeSide ** 2) / (2 * firstSide * secondSide);
  return Math.acos(clampValue(cosine, -1, 1));
}

/**
 * Two-bone inverse kinematics: returns the `poseLeg` angles that put the ankle `forward` of the hip
 * and `lift` above its rest height, with the foot at `footPitch` to the floor.
 */
export function solveLegAngles(rootOffsetY, { forward = 0, lift = 0, footPitch = 0 }) {
  const height = LEG.hipY + rootOffsetY - LEG.ankleY - lift;
  const reach = Math.hypot(forward, height);
  const hip = Math.atan2(forward, height) + getInteriorAngle(THIGH_LENGTH, reach, SHIN_LENGTH);
  const knee = Math.PI - getInteriorAngle(THIGH_LENGTH, SHIN_LENGTH, reach);
  return { hip, knee, ankle: footPitch + hip - knee };
}
