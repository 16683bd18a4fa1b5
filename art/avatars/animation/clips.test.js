import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DataUtils } from 'three';
import { WALK_CLIP_SPEED } from '../../../src/components/avatars/avatarAssetFormat.js';
import { SEAT_HEIGHT } from '../../scenes/kit/seating.js';
import { readAvatarAssets } from '../avatarFiles.js';
import { bakeAnimation } from './bakeAnimation.js';
import { CLIPS } from './clips.js';
import { BONE_INDEX, BONES, computeSkinMatrices, LEFT, LEG } from './skeleton.js';

const THIGH_RADIUS = 0.077;

function getJointPosition(clipName, boneName, loopFraction) {
  const matrices = computeSkinMatrices(CLIPS[clipName].createPose(loopFraction * 2 * Math.PI));
  const boneIndex = BONE_INDEX[boneName];
  return BONES[boneIndex].joint.clone().applyMatrix4(matrices[boneIndex]);
}

function assertClose(actual, expected, tolerance) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `expected ${expected} ± ${tolerance}, received ${actual}`,
  );
}

describe('each clip ends in the pose in which it starts', () => {
  for (const clipName of Object.keys(CLIPS)) {
    test(clipName, () => {
      for (const { name } of BONES) {
        const start = getJointPosition(clipName, name, 0);
        const end = getJointPosition(clipName, name, 0.9999);
        assertClose(start.distanceTo(end), 0, 0.005);
      }
    });
  }
});

test('the supporting foot of the walk moves backwards at WALK_CLIP_SPEED', () => {
  const distance =
    getJointPosition('walk', LEFT.foot, 0.05).z - getJointPosition('walk', LEFT.foot, 0.3).z;

  assertClose(distance / (0.25 * CLIPS.walk.durationSeconds), WALK_CLIP_SPEED, 0.1);
});

test('seated thighs rest at the SEAT_HEIGHT of the scenes', () => {
  assertClose(getJointPosition('sit', LEFT.thigh, 0).y - THIGH_RADIUS, SEAT_HEIGHT, 0.01);
});

test('seated feet rest on the floor', () => {
  assertClose(getJointPosition('sit', LEFT.foot, 0).y, LEG.ankleY, 0.005);
});

test('the committed animation matches the clips', async () => {
  const { animation } = await readAvatarAssets();

  const { clips, texels } = bakeAnimation();

  assert.deepEqual(animation.clips, clips);
  texels.forEach((texel, index) => {
    assertClose(
      DataUtils.fromHalfFloat(animation.texels[index]),
      DataUtils.fromHalfFloat(texel),
      0.002,
    );
  });
});
