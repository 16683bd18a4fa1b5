import {
  buildBox,
  buildLayout,
  buildPose,
  buildWall,
  createTestWorld,
} from '../../../testing/worldFixtures.js';
import { getPlanarDistance } from '../../world/simulation/collisions.js';
import { dragTransform, findPlacementPose, liftTransform } from './objectTransforms.js';

const MODEL = { type: 'model' };
const DRAG_AWAY = { changeX: 0, changeY: -50 };

test('places a second object apart from the first', () => {
  const firstPose = findPlacementPose(createTestWorld(), MODEL);
  const world = createTestWorld({ placedObjects: [{ id: 'object-1', ...firstPose }] });

  expect(getPlanarDistance(findPlacementPose(world, MODEL), firstPose)).toBeGreaterThan(1.6);
});

test("places an object on the viewer's side of a wall", () => {
  const world = createTestWorld({ layout: buildLayout({ obstacles: [buildWall({ z: 1.5 })] }) });

  expect(findPlacementPose(world, MODEL).z).toBeLessThan(1.5);
});

test('keeps the height above the floor when a drag reaches a stage', () => {
  const stage = { shape: buildBox({ z: 5, width: 4, depth: 4 }), y: 1 };
  const world = createTestWorld({
    layout: buildLayout({ surfaces: [...buildLayout().surfaces, stage] }),
  });

  expect(dragTransform(world, buildPose({ y: 0.5, z: 2.9 }), DRAG_AWAY).y).toBe(1.5);
});

test('ignores a drag past the edge of the floor', () => {
  const transform = buildPose({ z: 29.9 });

  expect(dragTransform(createTestWorld(), transform, DRAG_AWAY)).toBe(transform);
});

test('does not lower an object below the floor', () => {
  expect(liftTransform(createTestWorld(), buildPose({ y: 0.1 }), -0.2).y).toBe(0);
});
