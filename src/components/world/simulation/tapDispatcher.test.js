import {
  buildLayout,
  buildParticipant,
  buildPose,
  buildWall,
  createTestWorld,
} from '../../../testing/worldFixtures.js';

const TARGET_KINDS = ['participant', 'character', 'seat', 'screen', 'floor', 'object'];
const SEAT = buildPose({ id: 'seat-1', z: 4 });

/** Taps the pixel that shows a world point, and returns the target that a handler received. */
function tapPoint(world, { x = 0, y = 0, z }, handledKinds = TARGET_KINDS) {
  const handler = jest.fn();
  handledKinds.forEach((kind) => world.taps.addHandler(kind, handler));
  const viewportPoint = world.cameraRig.projectPoint(x, y, z);
  world.taps.dispatchTap(viewportPoint.x, viewportPoint.y);
  return handler.mock.lastCall?.[0];
}

test('picks the floor point under the tap', () => {
  const { point } = tapPoint(createTestWorld(), { x: 1, z: 6 });

  expect(Math.hypot(point.x - 1, point.z - 6)).toBeLessThan(0.15);
});

test('picks nothing in the sky', () => {
  expect(tapPoint(createTestWorld(), { y: 8, z: 20 })).toBeUndefined();
});

test('picks the nearer of two participants', () => {
  const world = createTestWorld({ poses: [{}, { z: 5 }, { z: 4 }] });

  expect(tapPoint(world, { y: 1, z: 5 }).participant.participantIndex).toBe(2);
});

test('picks a character', () => {
  const layout = buildLayout({ characters: [buildPose({ id: 'guide', z: 4 })] });

  expect(tapPoint(createTestWorld({ layout }), { y: 1, z: 4 }).character.id).toBe('guide');
});

test('picks a screen on a wall', () => {
  const screen = buildPose({ id: 'main', y: 2, z: 9.8, yaw: Math.PI, width: 4, height: 2 });
  const layout = buildLayout({ screens: [screen], obstacles: [buildWall({ z: 10 })] });

  expect(tapPoint(createTestWorld({ layout }), screen).screen.id).toBe('main');
});

test('picks a free seat', () => {
  const world = createTestWorld({ layout: buildLayout({ seats: [SEAT] }) });

  expect(tapPoint(world, { y: 0.4, z: 4 }).seat.id).toBe(SEAT.id);
});

test('does not pick an occupied seat', () => {
  const participants = [buildParticipant(0, { seatId: SEAT.id })];
  const world = createTestWorld({ layout: buildLayout({ seats: [SEAT] }), participants });

  expect(tapPoint(world, { y: 0.4, z: 4 }).kind).toBe('floor');
});

test('does not pick a participant behind a wall', () => {
  const layout = buildLayout({ obstacles: [buildWall({ z: 2 })] });
  const world = createTestWorld({ layout, poses: [{}, { z: 8 }] });

  expect(tapPoint(world, { y: 1, z: 8 }).kind).toBe('floor');
});

test('passes through a kind that has no handler', () => {
  const world = createTestWorld({ poses: [{}, { z: 4 }] });

  expect(tapPoint(world, { y: 1, z: 4 }, ['floor']).kind).toBe('floor');
});

test('picks a target that a feature adds', () => {
  const world = createTestWorld();
  world.taps.addTargetSource(() => [{ kind: 'object', distance: 3 }]);

  expect(tapPoint(world, { z: 6 }).kind).toBe('object');
});
