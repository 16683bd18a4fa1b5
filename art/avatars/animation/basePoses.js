/** Whole-body poses. `phase` runs from 0 to 2π over one loop. */
import { Vector3 } from 'three';
import { WALK_CLIP_SPEED } from '../../../src/components/avatars/avatarAssetFormat.js';
import { computeSmoothstep, mixValues } from '../meshing/interpolation.js';
import { createRotation, poseArm, poseBothSides, poseLeg, solveLegAngles } from './posing.js';
import { LEFT } from './skeleton.js';

const { sin, cos, PI } = Math;

export const WALK_DURATION_SECONDS = 0.62;

/** The fraction of the walk loop during which a foot is on the floor. */
const STANCE_FRACTION = 0.33;
const CONTACT_START_Z = 0.175;
const CONTACT_END_Z = CONTACT_START_Z - WALK_CLIP_SPEED * WALK_DURATION_SECONDS * STANCE_FRACTION;
const TOE_OFF = { lift: 0.09, footPitch: 0.75 };

/** Puts the underside of the thighs on a seat 0.46 m high. */
const SEATED_ROOT_OFFSET_Y = -0.295;

/** `lean` is 1 with the weight on the left leg, -1 on the right leg and 0 on both. */
function poseRelaxedSpine(phase, lean) {
  return {
    pelvis: createRotation(0, 0, lean * 0.035),
    chest: createRotation(-0.015 + 0.012 * sin(phase), 0, -lean * 0.055),
    head: createRotation(0.01, 0.06 * sin(phase), lean * 0.045),
  };
}

/** Standing with the weight on the leg of `supportSide`. */
export function createStandingPose(phase, supportSide) {
  const sway = 0.005 * sin(phase);
  const poseLimbs = (side) => {
    const armSpread = side.sign * supportSide.sign * 0.03;
    const legAngles =
      side === supportSide
        ? { roll: -side.sign * 0.045 - sway, toeOut: 0.12 }
        : { hip: 0.13, knee: 0.16, ankle: -0.03, roll: side.sign * 0.11 - sway, toeOut: 0.25 };
    return {
      ...poseLeg(side, legAngles),
      ...poseArm(side, {
        upperArm: [0.27 + armSpread, -1, -0.1],
        forearm: [0.13 + armSpread, -1, 0.3 + 0.02 * sin(phase)],
        hand: [-0.02, -1, 0.3],
        palm: [-1, 0, -0.45],
      }),
    };
  };
  return {
    rootOffset: new Vector3(supportSide.sign * 0.016 + 0.004 * sin(phase), -0.003, 0),
    rotations: { ...poseRelaxedSpine(phase, supportSide.sign), ...poseBothSides(poseLimbs) },
  };
}

/** Seated with the hands over the thighs. The origin stays on the floor, under the pelvis. */
export function createSeatedPose(phase) {
  const legAngles = solveLegAngles(SEATED_ROOT_OFFSET_Y, { forward: 0.38 });
  const poseLimbs = (side) => ({
    ...poseLeg(side, { ...legAngles, roll: side.sign * 0.04 }),
    ...poseArm(side, {
      upperArm: [0.16, -1, 0.25],
      forearm: [-0.32, -0.52, 1],
      hand: [-0.15, -0.3, 1],
      palm: [0, -1, 0],
    }),
  });
  return {
    rootOffset: new Vector3(0, SEATED_ROOT_OFFSET_Y, 0),
    rotations: { ...poseRelaxedSpine(phase, 0), ...poseBothSides(poseLimbs) },
  };
}

/** Returns the ankle target at `loopFraction`, which is 0 when the foot touches the floor. */
function getWalkFootTarget(loopFraction) {
  if (loopFraction < STANCE_FRACTION) {
    const progress = loopFraction / STANCE_FRACTION;
    const heelRise = Math.max(0, 2 * progress - 1) ** 2;
    return {
      forward: mixValues(CONTACT_START_Z, CONTACT_END_Z, progress),
      lift: TOE_OFF.lift * heelRise,
      footPitch: TOE_OFF.footPitch * heelRise,
    };
  }
  const progress = (loopFraction - STANCE_FRACTION) / (1 - STANCE_FRACTION);
  const easedProgress = computeSmoothstep(0, 1, progress);
  return {
    // The sine term keeps the foot moving backwards as it leaves and meets the floor.
    forward:
      mixValues(CONTACT_END_Z, CONTACT_START_Z, easedProgress) - 0.09 * sin(2 * PI * progress),
    lift: TOE_OFF.lift * (1 - easedProgress) + 0.08 * sin(PI * progress),
    footPitch: TOE_OFF.footPitch * (1 - easedProgress) + 0.4 * sin(2 * PI * progress),
  };
}

/** Two steps in place. A foot on the floor moves backwards at `WALK_CLIP_SPEED`. */
export function createWalkPose(phase) {
  const rootOffsetY = -0.025 - 0.009 * cos(2 * (phase - PI * STANCE_FRACTION));
  const poseLimbs = (side) => {
    const loopFraction = (phase / (2 * PI) + (side === LEFT ? 0 : 0.5)) % 1;
    const swing = -side.sign * cos(phase + 0.4);
    return {
      ...poseLeg(side, {
        ...solveLegAngles(rootOffsetY, getWalkFootTarget(loopFraction)),
        toeOut: 0.04,
      }),
      ...poseArm(side, {
        upperArm: [0.26, -1, -0.08 + 0.5 * swing],
        forearm: [0.04, -0.55 + 0.5 * swing, 0.8 + 0.3 * swing],
        hand: [-0.08, -0.55 + 0.5 * swing, 0.8 + 0.3 * swing],
        palm: [-1, 0, 0],
      }),
    };
  };
  return {
    rootOffset: new Vector3(0, rootOffsetY, 0),
    rotations: {
      pelvis: createRotation(0, -0.06 * cos(phase + 0.4)),
      chest: createRotation(0.09, 0.18 * cos(phase + 0.4)),
      head: createRotation(-0.06, -0.11 * cos(phase + 0.4)),
      ...poseBothSides(poseLimbs),
    },
  };
}

/** Two beats: the knees bend on each, while the hips sway and the arms rise in turn. */
export function createDancePose(phase) {
  const sway = sin(phase);
  const rootOffset = new Vector3(0.055 * sway, -0.04 + 0.025 * cos(2 * phase), 0);
  const poseLimbs = (side) => {
    const rise = side.sign * sway;
    const heelRise = Math.max(0, -rise);
    const legAngles = solveLegAngles(rootOffset.y, {
      lift: 0.03 * heelRise,
      footPitch: 0.3 * heelRise,
    });
    return {
      ...poseLeg(side, { ...legAngles, roll: side.sign * 0.07 - 0.08 * sway, toeOut: 0.18 }),
      ...poseArm(side, {
        upperArm: [0.65, -0.7 + 0.4 * rise, 0.3 + 0.2 * rise],
        forearm: [-0.1 + 0.35 * rise, 0.65 + 0.5 * rise, 0.7 - 0.25 * rise],
        hand: [-0.15 + 0.45 * rise, 0.75 + 0.5 * rise, 0.5 - 0.25 * rise],
        palm: [-1, 0, 0.5],
      }),
    };
  };
  return {
    rootOffset,
    rotations: {
      pelvis: createRotation(0, 0.1 * sway),
      chest: createRotation(0.03 - 0.04 * cos(2 * phase), -0.25 * sway, 0.1 * sway),
      head: createRotation(-0.07 * cos(2 * phase - 0.5), 0.12 * sway, -0.14 * sway),
      ...poseBothSides(poseLimbs),
    },
  };
}
