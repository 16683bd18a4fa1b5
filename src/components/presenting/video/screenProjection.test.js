import * as fastCheck from 'fast-check';
import { Vector2 } from 'three';
import { createTestWorld } from '../../../testing/worldFixtures.js';
import { TILT_RADIANS, getScreenProjection, projectScreenPoint } from './screenProjection.js';

const VIEW_SIZE = { width: 480, height: 270 };
/** In front of the test world's viewer, facing them. */
const SCREEN = { x: 0, y: 2, z: 8, yaw: Math.PI, width: 4.8, height: 2.7 };
const ORIGIN = new Vector2();

/** Applies the four views' transforms to a corner, innermost first, as the view system does. */
function transformCorner(projection, right, down) {
  const center = new Vector2(VIEW_SIZE.width / 2, VIEW_SIZE.height / 2);
  const point = new Vector2(right, down)
    .multiply(center)
    .rotateAround(ORIGIN, projection.innerRotation);
  const perspectiveDivisor = 1 + (point.x * Math.sin(TILT_RADIANS)) / projection.perspective;
  return point
    .setX(point.x * Math.cos(TILT_RADIANS))
    .divideScalar(perspectiveDivisor)
    .rotateAround(ORIGIN, projection.middleRotation)
    .multiply({ x: projection.scaleX, y: projection.scaleY })
    .rotateAround(ORIGIN, projection.outerRotation)
    .add({ x: projection.translateX, y: projection.translateY })
    .add(center);
}

test("maps each corner of the view to the camera's projection of the screen's corner", () => {
  const { cameraRig, movement } = createTestWorld();
  const createAngle = (limit) => fastCheck.double({ min: -limit, max: limit, noNaN: true });
  const orbits = fastCheck.record({ yaw: createAngle(0.6), pitch: createAngle(0.45) });
  const signs = fastCheck.constantFrom(-1, 1);

  const property = fastCheck.property(
    orbits,
    createAngle(1.1),
    signs,
    signs,
    (orbit, turn, right, down) => {
      const screen = { ...SCREEN, yaw: SCREEN.yaw + turn };
      cameraRig.setOrbit(orbit);
      cameraRig.update(movement.pose, Infinity);

      const projection = getScreenProjection(screen, VIEW_SIZE, cameraRig.projectPoint);

      const expectedCorner = projectScreenPoint(screen, cameraRig.projectPoint, right, down);
      expect(transformCorner(projection, right, down).distanceTo(expectedCorner)).toBeLessThan(
        0.01,
      );
    },
  );

  fastCheck.assert(property, { seed: 1 });
});

test.each([
  ['faces away from the camera', { yaw: 0 }],
  ['has a corner behind the camera', { x: -1, z: -4, yaw: Math.PI / 2 }],
])('returns null for a screen that %s', (_description, overrides) => {
  const { projectPoint } = createTestWorld().cameraRig;

  expect(getScreenProjection({ ...SCREEN, ...overrides }, VIEW_SIZE, projectPoint)).toBeNull();
});
