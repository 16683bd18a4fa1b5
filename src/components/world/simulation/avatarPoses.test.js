import { normalizeAngle } from '@rotunda/protocol/shapes.js';
import { buildPositionFrame } from '../../../testing/worldFixtures.js';
import { INTERPOLATION_SECONDS, createAvatarPoses } from './avatarPoses.js';

function createMovingPoses(fromPose, toPose) {
  const poses = createAvatarPoses();
  poses.reset(buildPositionFrame([], [fromPose]));
  poses.applyFrame(buildPositionFrame([fromPose], [toPose]));
  return poses;
}

test('shows the midpoint after half of the interpolation time', () => {
  const poses = createMovingPoses({ x: 1 }, { x: 1.4 });

  poses.update(INTERPOLATION_SECONDS / 2);

  expect(poses.getPose(0).x).toBeCloseTo(1.2);
});

test('stops at the last received position', () => {
  const poses = createMovingPoses({ x: 1 }, { x: 1.4 });

  poses.update(10 * INTERPOLATION_SECONDS);

  expect(poses.getPose(0).x).toBeCloseTo(1.4);
});

test('marks an avatar as walking only until it arrives', () => {
  const poses = createMovingPoses({ x: 1 }, { x: 1.4 });
  expect(poses.walkingFlags[0]).toBe(1);

  poses.update(2 * INTERPOLATION_SECONDS);

  expect(poses.walkingFlags[0]).toBe(0);
});

test('does not interpolate a teleport', () => {
  expect(createMovingPoses({ x: 1 }, { x: 20 }).getPose(0).x).toBeCloseTo(20);
});

test('turns through the smaller angle when yaw wraps around', () => {
  const poses = createMovingPoses({ yaw: 0.2 }, { yaw: -0.2 });

  poses.update(INTERPOLATION_SECONDS / 2);

  expect(normalizeAngle(poses.getPose(0).yaw)).toBeCloseTo(0);
});
