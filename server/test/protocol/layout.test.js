import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findActiveRegion } from '#protocol/layout.js';
import { getShapeDistance } from '#protocol/shapes.js';
import { createWalkableArea } from '#protocol/walkableArea.js';

describe('findActiveRegion', () => {
  const outerRegion = {
    id: 'outer',
    kind: 'outfit',
    bounds: { x: 0, y: 0, z: 0, w: 10, h: 3, d: 10 },
  };
  const innerRegion = {
    id: 'inner',
    kind: 'table',
    bounds: { x: 2, y: 0, z: 2, w: 2, h: 3, d: 2 },
  };
  const regions = [outerRegion, innerRegion];

  test('includes the minimum corner', () => {
    assert.equal(findActiveRegion(regions, { x: 0, y: 0, z: 0 }), outerRegion);
  });

  test('excludes the upper edge', () => {
    assert.equal(findActiveRegion(regions, { x: 10, y: 0, z: 5 }), null);
  });

  test('returns the smallest of two matching regions', () => {
    assert.equal(findActiveRegion(regions, { x: 3, y: 0, z: 3 }), innerRegion);
  });

  test('skips regions of another kind', () => {
    assert.equal(findActiveRegion(regions, { x: 3, y: 0, z: 3 }, 'outfit'), outerRegion);
  });
});

describe('getShapeDistance', () => {
  const arc = {
    type: 'arc',
    x: 0,
    z: 0,
    innerRadius: 4,
    outerRadius: 6,
    startYaw: 0,
    sweep: Math.PI / 2,
  };

  test('aligns the depth of a box with its yaw', () => {
    const box = { type: 'box', x: 0, z: 0, width: 1, depth: 10, yaw: Math.PI / 4 };

    assert.equal(getShapeDistance(box, 3, 3), 0);
  });

  test('is 0 inside the sweep of an arc', () => {
    assert.equal(getShapeDistance(arc, 3, 4), 0);
  });

  test('measures to the nearer end outside the sweep of an arc', () => {
    assert.equal(getShapeDistance(arc, -2, 5).toFixed(6), '2.000000');
  });
});

describe('findStepHeight', () => {
  const createCircle = (x, radius) => ({ type: 'circle', x, z: 0, radius });
  const { findStepHeight } = createWalkableArea({
    bounds: { x: -20, y: -1, z: -20, w: 40, h: 10, d: 40 },
    surfaces: [
      { shape: createCircle(0, 15), y: 0 },
      { shape: createCircle(3, 1), y: 0.4 },
      { shape: createCircle(6, 1), y: 1.1 },
    ],
    obstacles: [
      { shape: createCircle(-3, 1), y: 0, height: 1 },
      { shape: createCircle(-9, 1), y: 3, height: 1 },
    ],
  });

  test('returns the height of a low step', () => assert.equal(findStepHeight(0, 3, 0), 0.4));
  test('refuses a surface above the step height', () =>
    assert.equal(findStepHeight(0, 6, 0), null));
  test('refuses a point within the avatar radius of an obstacle', () =>
    assert.equal(findStepHeight(0, -4.2, 0), null));
  test('ignores an obstacle above the avatar', () => assert.equal(findStepHeight(0, -9, 0), 0));
  test('refuses a point on no surface', () => assert.equal(findStepHeight(0, 18, 0), null));
});
