import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findReachablePoints, GRID_SPACING, hasPointNear } from './reachablePoints.js';

const START = { x: -3, y: 0, z: 0 };

function createBox(x, width, depth) {
  return { type: 'box', x, z: 0, width, depth, yaw: 0 };
}

function canReachTarget(target, { surfaces = [], obstacles = [] }) {
  const layout = {
    bounds: { x: -5, y: -1, z: -2, w: 10, h: 5, d: 4 },
    surfaces: [{ shape: createBox(0, 10, 4), y: 0 }, ...surfaces],
    obstacles,
  };
  return hasPointNear(findReachablePoints(layout, START), target, GRID_SPACING);
}

test('reaches a point behind an obstacle that leaves a gap', () => {
  const obstacles = [{ shape: createBox(0, 0.01, 2), y: 0, height: 2 }];

  assert.equal(canReachTarget({ x: 3, y: 0, z: 0 }, { obstacles }), true);
});

test('does not reach a point behind a thin wall that spans the floor', () => {
  const obstacles = [{ shape: createBox(0, 0.01, 4), y: 0, height: 2 }];

  assert.equal(canReachTarget({ x: 3, y: 0, z: 0 }, { obstacles }), false);
});

test('reaches a surface within the maximum step height', () => {
  const surfaces = [{ shape: createBox(3, 2, 2), y: 0.4 }];

  assert.equal(canReachTarget({ x: 3, y: 0.4, z: 0 }, { surfaces }), true);
});

test('does not reach a surface above the maximum step height', () => {
  const surfaces = [{ shape: createBox(3, 2, 2), y: 0.8 }];

  assert.equal(canReachTarget({ x: 3, y: 0.8, z: 0 }, { surfaces }), false);
});
