import {
  advanceWorld,
  buildLayout,
  buildSnapshot,
  buildWall,
  createTestWorld,
} from '../../../testing/worldFixtures.js';

function getCameraPosition(layoutOverrides, orbit = {}) {
  const world = createTestWorld({ layout: buildLayout(layoutOverrides) });
  world.cameraRig.setOrbit(orbit);
  advanceWorld(world, 1);
  return world.cameraRig.camera.position;
}

test('starts 5 m behind the avatar and 2.6 m high', () => {
  const { y, z } = getCameraPosition();

  expect(z).toBeCloseTo(-5, 1);
  expect(y).toBeCloseTo(2.6, 1);
});

test('stays in front of a wall behind the avatar', () => {
  const { z } = getCameraPosition({ obstacles: [buildWall({ z: -3 })] });

  expect(z).toBeGreaterThan(-2.9);
  expect(z).toBeLessThan(-2);
});

test('stays under the ceiling', () => {
  expect(getCameraPosition({ ceilingHeight: 3 }, { pitch: 1 }).y).toBeLessThan(3);
});

test('stays above the floor when it looks up', () => {
  expect(getCameraPosition({}, { pitch: -1, distance: 12 }).y).toBeGreaterThan(0);
});

test('keeps its direction across a snapshot of the same session and location', () => {
  const world = createTestWorld();
  world.cameraRig.setOrbit({ yaw: 2 });

  world.applyEvent('session:snapshot', buildSnapshot());

  expect(world.cameraRig.orbit.yaw).toBe(2);
});

test('returns behind the avatar at a new location', () => {
  const world = createTestWorld();
  world.cameraRig.setOrbit({ yaw: 2 });

  world.applyEvent('session:snapshot', buildSnapshot({ location: { id: 'location-2' } }));

  expect(world.cameraRig.orbit.yaw).toBe(0);
});
