import { buildPositionFrame, createTestWorld } from '../../../testing/worldFixtures.js';
import { startFrameLoop } from './frameLoop.js';

const REFRESH_RATE = 60;
const POSES = [{}, { z: 3 }];

afterEach(() => jest.restoreAllMocks());

/** Starts a loop on a simulated display. `countDrawnFrames(count)` runs that many refreshes. */
function startIdleLoop() {
  const world = createTestWorld({ poses: POSES });
  const callbacks = { drawFrame: jest.fn(), onFrameTime: jest.fn() };
  const requestFrame = jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
  let timeMs = 0;

  function countDrawnFrames(refreshCount) {
    callbacks.drawFrame.mockClear();
    for (let refreshIndex = 0; refreshIndex < refreshCount; refreshIndex += 1) {
      timeMs += 1000 / REFRESH_RATE;
      requestFrame.mock.lastCall[0](timeMs);
    }
    return callbacks.drawFrame.mock.calls.length;
  }

  startFrameLoop(world, callbacks);
  countDrawnFrames(2 * REFRESH_RATE);
  return { world, countDrawnFrames, ...callbacks };
}

test('draws 20 frames a second while nothing moves', () => {
  const { countDrawnFrames } = startIdleLoop();

  expect(countDrawnFrames(REFRESH_RATE)).toBe(20);
});

test.each([
  ['the joystick moves', (world) => world.movement.setJoystick(0, 1)],
  ['the camera turns', (world) => world.cameraRig.setOrbit({ yaw: 1 })],
  ['a gesture plays', (world) => world.gestures.playClip(1, 'wave', 2)],
  ['the state changes', (world) => world.applyEvent('voice:speaking', { speakingIndexes: [1] })],
  [
    'another avatar walks',
    (world) => world.applyEvent('positions', buildPositionFrame(POSES, [{}, { z: 3.3 }])),
  ],
])('returns to the full rate when %s', (_description, changeWorld) => {
  const { world, countDrawnFrames } = startIdleLoop();

  changeWorld(world);
  countDrawnFrames(3);

  expect(countDrawnFrames(30)).toBe(30);
});

test('excludes skipped frames from the reported frame time', () => {
  const { onFrameTime } = startIdleLoop();

  expect(onFrameTime.mock.lastCall[0]).toBeCloseTo(1000 / REFRESH_RATE);
});
