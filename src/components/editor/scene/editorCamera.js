import { MathUtils, Plane, Vector3 } from 'three';

const EDITING_ORBIT = { pitch: 0.3, distance: 6 };
/** The first view is centred this far in front of the spawn point, clear of the wall behind it. */
const INITIAL_ADVANCE = 0.5;
/** New items appear at this fraction of the viewport's height. */
const PLACEMENT_HEIGHT_FRACTION = 0.58;
/** A point outside this central part of the viewport counts as out of view. */
const VISIBLE_FRACTION_RANGE = { min: 0.12, max: 0.88 };
const MAX_FLOOR_DISTANCE = 45;

const UP = new Vector3(0, 1, 0);

/** Returns the point at `height` under a viewport position, or null near and above the horizon. */
export function findPlanePoint({ cameraRig }, { x, y }, height) {
  const { ray } = cameraRig.createRaycaster(x, y);
  const point = ray.intersectPlane(new Plane(UP, -height), new Vector3());
  return point && point.distanceTo(ray.origin) < MAX_FLOOR_DISTANCE + cameraRig.orbit.distance
    ? point
    : null;
}

export function findViewCenter(world) {
  const { pose } = world.movement;
  const { width, height } = world.cameraRig.viewport;
  const { x, z } =
    findPlanePoint(world, { x: width / 2, y: height * PLACEMENT_HEIGHT_FRACTION }, pose.y) ?? pose;
  return { x, z };
}

function moveCameraTarget({ movement, store, getWalkableArea }, offsetX, offsetZ) {
  const { pose } = movement;
  const { bounds } = store.getState().layout;
  const x = MathUtils.clamp(pose.x + offsetX, bounds.x, bounds.x + bounds.w);
  const z = MathUtils.clamp(pose.z + offsetZ, bounds.z, bounds.z + bounds.d);
  movement.setPose({ ...pose, x, y: getWalkableArea().findFloorHeight(x, z) ?? pose.y, z });
}

/** The distance in metres that one point of the viewport covers at `depth`. */
function getMetersPerPoint({ camera, viewport }, depth) {
  return (2 * depth * Math.tan(MathUtils.degToRad(camera.fov / 2))) / viewport.height;
}

/** The floor is foreshortened, so a vertical drag must cover more distance. */
const DEPTH_DRAG_FACTOR = 2;
/** The floor at the centre of the view is about this far beyond the camera's target. */
const FLOOR_DEPTH_OFFSET = 4;

/** Slides the floor with a drag of `changeX` and `changeY` points. */
export function panCamera(world, { changeX, changeY }) {
  const { yaw, distance } = world.cameraRig.orbit;
  const metersPerPoint = getMetersPerPoint(world.cameraRig, distance + FLOOR_DEPTH_OFFSET);
  const offset = new Vector3(changeX, 0, changeY * DEPTH_DRAG_FACTOR)
    .multiplyScalar(metersPerPoint)
    .applyAxisAngle(UP, yaw);
  moveCameraTarget(world, offset.x, offset.z);
}

/** Centres the view on a point of the floor, unless it is in view already. */
export function revealPoint(world, { x, z }) {
  const { viewport, projectPoint } = world.cameraRig;
  const point = projectPoint(x, world.getWalkableArea().findFloorHeight(x, z) ?? 0, z);
  const isInRange = (fraction) =>
    fraction > VISIBLE_FRACTION_RANGE.min && fraction < VISIBLE_FRACTION_RANGE.max;
  if (point && isInRange(point.x / viewport.width) && isInRange(point.y / viewport.height)) return;
  const center = findViewCenter(world);
  moveCameraTarget(world, x - center.x, z - center.z);
}

/** Looks down on the floor in front of the spawn point. */
export function resetEditorCamera(world) {
  const { yaw } = world.movement.pose;
  moveCameraTarget(world, Math.sin(yaw) * INITIAL_ADVANCE, Math.cos(yaw) * INITIAL_ADVANCE);
  world.cameraRig.setOrbit(EDITING_ORBIT);
  world.cameraRig.update(world.movement.pose, Infinity);
}
