import {
  createDancePose,
  createSeatedPose,
  createStandingPose,
  createWalkPose,
  WALK_DURATION_SECONDS,
} from './basePoses.js';
import { createRotation, overrideRotations, poseArm, poseBothSides } from './posing.js';
import { LEFT, RIGHT } from './skeleton.js';

const { sin, cos } = Math;

function poseWave(phase) {
  return {
    head: createRotation(0, 0, 0.09),
    ...poseArm(RIGHT, {
      upperArm: [1, -0.42, 0.3],
      forearm: [0.42 + 0.25 * sin(phase), 1, 0.25],
      hand: [0.28 + 0.5 * sin(phase - 0.5), 1, 0],
      palm: [0, 0, 1],
    }),
  };
}

function poseRaisedHand(phase) {
  return {
    chest: createRotation(0, 0, 0.1),
    head: createRotation(-0.04, 0, -0.02),
    ...poseArm(LEFT, {
      upperArm: [0.62, 1, 0.3],
      forearm: [0.2 + 0.03 * sin(phase), 1, 0.08],
      hand: [0.15, 1, 0],
      palm: [0, 0, 1],
    }),
  };
}

function poseClap(phase) {
  const separation = 0.5 - 0.5 * cos(phase);
  return poseBothSides((side) =>
    poseArm(side, {
      upperArm: [0.14, -1, 0.42],
      forearm: [-0.74 + 0.4 * separation, 0.42, 0.62],
      hand: [-0.12 + 0.2 * separation, 0.75, 0.66],
      palm: [-1, 0, 0],
    }),
  );
}

/** The right hand gestures palm up while the head nods. */
function poseTalk(phase) {
  return {
    head: createRotation(0.035 * sin(3 * phase), 0.08 * sin(phase), -0.05),
    ...poseArm(RIGHT, {
      upperArm: [0.28, -1, 0.08],
      forearm: [0.5 + 0.15 * sin(phase), 0.1 + 0.2 * sin(2 * phase), 1],
      hand: [0.8, 0.2 + 0.25 * sin(2 * phase - 0.5), 0.8],
      palm: [-0.3, 1, 0.2],
    }),
  };
}

/** The left hand rests on the hip while the tilted head nods. */
function poseListen(phase) {
  return {
    head: createRotation(0.03 * sin(2 * phase), 0, 0.07),
    ...poseArm(LEFT, {
      upperArm: [0.72, -0.7, -0.25],
      forearm: [-0.42, -0.74, 0.42],
      hand: [-0.5, -0.62, 0.6],
      palm: [-0.8, 0, -0.6],
    }),
  };
}

const WAVE = { durationSeconds: 0.8, mouthOpenness: 0.7 };
const CLAP = { durationSeconds: 0.42, mouthOpenness: 0.5 };
const RAISE_HAND = { durationSeconds: 3 };

/**
 * Looping clips. `createPose` takes a phase from 0 to 2π, and `mouthOpenness` is the expression of
 * an avatar that is not speaking. Short loops hold their base pose at phase 0.
 */
export const CLIPS = {
  idle: { durationSeconds: 4, createPose: (phase) => createStandingPose(phase, LEFT) },
  walk: { durationSeconds: WALK_DURATION_SECONDS, createPose: createWalkPose },
  sit: { durationSeconds: 4, createPose: createSeatedPose },
  dance: { durationSeconds: 1, mouthOpenness: 0.6, createPose: createDancePose },
  wave: {
    ...WAVE,
    createPose: (phase) => overrideRotations(createStandingPose(0, LEFT), poseWave(phase)),
  },
  raiseHand: {
    ...RAISE_HAND,
    createPose: (phase) =>
      overrideRotations(createStandingPose(phase, RIGHT), poseRaisedHand(phase)),
  },
  clap: {
    ...CLAP,
    createPose: (phase) => overrideRotations(createStandingPose(0, RIGHT), poseClap(phase)),
  },
  talk: {
    durationSeconds: 3,
    createPose: (phase) => overrideRotations(createStandingPose(phase, RIGHT), poseTalk(phase)),
  },
  listen: {
    durationSeconds: 4,
    createPose: (phase) => overrideRotations(createStandingPose(phase, LEFT), poseListen(phase)),
  },
  sitWave: {
    ...WAVE,
    createPose: (phase) => overrideRotations(createSeatedPose(0), poseWave(phase)),
  },
  sitRaiseHand: {
    ...RAISE_HAND,
    createPose: (phase) => overrideRotations(createSeatedPose(phase), poseRaisedHand(phase)),
  },
  sitClap: {
    ...CLAP,
    createPose: (phase) => overrideRotations(createSeatedPose(0), poseClap(phase)),
  },
};
