import { AVATAR_RADIUS } from '@rotunda/protocol/walkableArea.js';
import * as fastCheck from 'fast-check';
import {
  advanceWorld,
  buildBox,
  buildLayout,
  buildWall,
  createTestWorld,
} from '../../../testing/worldFixtures.js';
import { getPlanarDistance } from './collisions.js';
import { WALK_SPEED } from './movement.js';
import { PATH_CELL_SIZE } from './pathfinding.js';

const WALL = buildWall({ z: 2 });
const WALL_FACE_Z = 1.9;

function createWorldWithWall(snapshotOverrides) {
  return createTestWorld({ layout: buildLayout({ obstacles: [WALL] }), ...snapshotOverrides });
}

function createWorldWithPlatform(y) {
  const platform = { shape: buildBox({ z: 6, width: 60, depth: 10 }), y };
  return createTestWorld({
    layout: buildLayout({ surfaces: [...buildLayout().surfaces, platform] }),
  });
}

function holdJoystick(world, { right = 0, forward = 0, seconds = 1 }) {
  world.movement.setJoystick(right, forward);
  advanceWorld(world, seconds);
  return world.movement.pose;
}

describe('joystick', () => {
  test('walks away from the camera at WALK_SPEED', () => {
    expect(holdJoystick(createTestWorld(), { forward: 1 }).z).toBeCloseTo(WALK_SPEED);
  });

  test('walks towards the right of the view when pushed right', () => {
    const { cameraRig } = createTestWorld();

    const { x, y, z } = holdJoystick(createTestWorld(), { right: 1, seconds: 0.2 });

    expect(cameraRig.projectPoint(x, y, z).x).toBeGreaterThan(cameraRig.viewport.width / 2);
  });

  test('stops in front of a wall', () => {
    const pose = holdJoystick(createWorldWithWall(), { forward: 1, seconds: 3 });

    expect(pose.z).toBeCloseTo(WALL_FACE_Z - AVATAR_RADIUS, 1);
  });

  test('slides along a wall that it meets at an angle', () => {
    const pose = holdJoystick(createWorldWithWall(), { right: -1, forward: 1, seconds: 1.2 });

    expect(pose.z).toBeLessThan(WALL_FACE_Z);
    expect(pose.x).toBeGreaterThan(2.3);
  });

  test('climbs a step', () => {
    expect(holdJoystick(createWorldWithPlatform(0.4), { forward: 1 }).y).toBe(0.4);
  });

  test('does not climb a ledge above MAX_STEP_HEIGHT', () => {
    expect(holdJoystick(createWorldWithPlatform(1), { forward: 1 }).z).toBeLessThan(1);
  });

  test('leaves an obstacle that contains the avatar', () => {
    const world = createWorldWithWall({ poses: [{ z: 2 }] });

    expect(holdJoystick(world, { forward: 1 }).z).toBeGreaterThan(4);
  });

  test('moves a free camera through a wall', () => {
    const world = createWorldWithWall({ participantIndex: null });

    expect(holdJoystick(world, { forward: 1 }).z).toBeGreaterThan(4);
  });

  test('never ends a frame inside an obstacle, at any frame rate', () => {
    const axis = fastCheck.double({ min: -1, max: 1, noNaN: true });
    const frame = fastCheck.tuple(
      axis,
      axis,
      fastCheck.double({ min: 0.001, max: 1, noNaN: true }),
    );
    const property = fastCheck.property(fastCheck.array(frame, { minLength: 20 }), (frames) => {
      const world = createWorldWithWall();
      const { pose } = world.movement;
      return frames.every(([right, forward, deltaSeconds]) => {
        world.movement.setJoystick(right, forward);
        world.update(deltaSeconds);
        return world.getWalkableArea().findStandingHeight(pose.x, pose.z) !== null;
      });
    });

    fastCheck.assert(property, { seed: 1, numRuns: 20 });
  });
});

describe('walkTo', () => {
  test('reaches a point behind a wall', () => {
    const world = createWorldWithWall();

    world.movement.walkTo({ x: 0, z: 5 });
    advanceWorld(world, 4);

    expect(getPlanarDistance(world.movement.pose, { x: 0, z: 5 })).toBeLessThanOrEqual(
      PATH_CELL_SIZE,
    );
  });

  test('passes the end of the wall instead of crossing it', () => {
    const world = createWorldWithWall();
    const offsetsX = [];
    world.subscribeToFrames(() => offsetsX.push(Math.abs(world.movement.pose.x)));

    world.movement.walkTo({ x: 0, z: 5 });
    advanceWorld(world, 4);

    expect(Math.max(...offsetsX)).toBeGreaterThan(WALL.shape.width / 2);
  });

  test('calls onArrive once at the destination', () => {
    const world = createTestWorld();
    const onArrive = jest.fn();

    world.movement.walkTo({ x: 1, z: 1 }, { onArrive });
    advanceWorld(world, 2);

    expect(onArrive).toHaveBeenCalledTimes(1);
  });

  test('returns false for a destination that cannot be reached', () => {
    expect(createWorldWithPlatform(1).movement.walkTo({ x: 0, z: 6 })).toBe(false);
  });

  test('stops at the near edge of an obstacle that contains the point', () => {
    const pool = { shape: { type: 'circle', x: 0, z: 8, radius: 4 }, y: 0, height: 0.4 };
    const world = createTestWorld({ layout: buildLayout({ obstacles: [pool] }) });

    world.movement.walkTowards({ x: 0, z: 11 });
    advanceWorld(world, 6);

    expect(world.movement.pose.z).toBeCloseTo(4 - AVATAR_RADIUS, 0);
  });

  test('is cancelled by the joystick', () => {
    const world = createTestWorld();
    world.movement.walkTo({ x: 0, z: 20 });

    holdJoystick(world, { forward: -1, seconds: 0.1 });

    expect(world.movement.getDestination()).toBeNull();
  });

  test('is cancelled by a teleport', () => {
    const world = createTestWorld();
    const teleportPose = { x: -5, y: 0, z: -5, yaw: 1 };
    world.movement.walkTo({ x: 0, z: 20 });

    world.applyEvent('teleport', teleportPose);
    advanceWorld(world, 1);

    expect(world.movement.pose).toEqual(teleportPose);
  });
});
