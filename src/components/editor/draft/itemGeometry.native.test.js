import { createWalkableArea } from '@rotunda/protocol/walkableArea.js';
import { Ray, Vector3 } from 'three';
import { buildLayout, buildPose, buildWall } from '../../../testing/worldFixtures.js';
import { findFreePosition, listAdjacentPoints, pickItem } from './itemGeometry.js';

const resources = {
  propsById: new Map([['chair', { size: { width: 0.6, height: 0.8, depth: 0.6 } }]]),
};
const CHAIR = buildPose({ kind: 'prop', propId: 'chair', scale: 1 });
const REGION = buildPose({ kind: 'tableRegion', width: 4, depth: 4 });

function createScene(items, obstacles = []) {
  return { items, resources, walkableArea: createWalkableArea(buildLayout({ obstacles })) };
}

test('picks the prop that stands inside a region', () => {
  const ray = new Ray(new Vector3(0, 5, 0), new Vector3(0, -1, 0));

  expect(pickItem(ray, [REGION, CHAIR], resources)).toBe(CHAIR);
});

test('positions a new prop outside a wall', () => {
  const { z } = findFreePosition(CHAIR, createScene([], [buildWall()]));

  expect(Math.abs(z)).toBeGreaterThan(0.4);
});

test('positions a new prop inside a region', () => {
  expect(findFreePosition(CHAIR, createScene([REGION]))).toEqual({ x: 0, z: 0 });
});

test('continues a row on the free side of the duplicated item', () => {
  const scene = createScene([CHAIR, { ...CHAIR, x: 0.75 }]);

  const position = findFreePosition(CHAIR, scene, listAdjacentPoints(CHAIR, resources));

  expect(position).toEqual({ x: -0.75, z: 0 });
});
