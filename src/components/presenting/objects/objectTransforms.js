import { containsPoint } from '@rotunda/protocol/layout.js';
import { OBJECT_SCALE_RANGE } from '@rotunda/protocol/placedObjects.js';
import { AVATAR_HEIGHT, AVATAR_RADIUS, MAX_STEP_HEIGHT } from '@rotunda/protocol/walkableArea.js';
import { MathUtils } from 'three';
import { getPlanarDistance } from '../../world/simulation/collisions.js';

/** @typedef {import('@rotunda/protocol/layout.js').Pose & { scale: number }} Transform */

const PICTURE_ELEVATION = 0.8;
const MIN_OBJECT_SPACING = 1.7;
/** Metres from the avatar, in order of preference. Straight ahead, the avatar would hide the object. */
const PLACEMENT_OFFSETS = [2.5, 4.5, 0.7, 6.5].flatMap((ahead) =>
  [1.1, -1.1].map((right) => ({ ahead, right })),
);
/** The camera looks almost along the floor, so a vertical drag must cover more distance. */
const DEPTH_DRAG_FACTOR = 2.5;

function getOffsetPoint({ x, z }, yaw, { ahead, right }) {
  return {
    x: x + Math.sin(yaw) * ahead - Math.cos(yaw) * right,
    z: z + Math.cos(yaw) * ahead + Math.sin(yaw) * right,
  };
}

function hasLineOfSight(walkableArea, from, to) {
  const y = from.y + AVATAR_HEIGHT;
  const sampleCount = Math.ceil(getPlanarDistance(from, to) / AVATAR_RADIUS);
  return Array.from({ length: sampleCount }, (_, index) => (index + 1) / sampleCount).every(
    (fraction) => {
      const x = MathUtils.lerp(from.x, to.x, fraction);
      const z = MathUtils.lerp(from.z, to.z, fraction);
      return !walkableArea.intersectsObstacle(x, z, y, y);
    },
  );
}

/** Returns a pose on free floor in the viewer's sight, facing them. Failing that, where they stand. */
export function findPlacementPose(world, item, movedObjectId = null) {
  const { pose } = world.movement;
  const { yaw } = world.cameraRig.orbit;
  const walkableArea = world.getWalkableArea();
  const otherObjects = world.store
    .getState()
    .placedObjects.filter(({ id }) => id !== movedObjectId);
  const candidates = PLACEMENT_OFFSETS.map((offset) => getOffsetPoint(pose, yaw, offset))
    .map(({ x, z }) => ({ x, y: walkableArea.findStandingHeight(x, z), z }))
    .filter(({ y }) => y !== null && Math.abs(y - pose.y) <= 2 * MAX_STEP_HEIGHT)
    .filter((point) => hasLineOfSight(walkableArea, pose, point));
  const isFree = (point) =>
    otherObjects.every((object) => getPlanarDistance(object, point) >= MIN_OBJECT_SPACING);

  const { x, y, z } = candidates.find(isFree) ?? candidates[0] ?? pose;
  return { x, y: item?.type === 'model' ? y : y + PICTURE_ELEVATION, z, yaw: yaw + Math.PI };
}

/** Follows a drag of `changeX` and `changeY` points, at a constant height above the floor. */
export function dragTransform(world, transform, { changeX, changeY }) {
  const { camera, orbit, viewport } = world.cameraRig;
  const { findFloorHeight } = world.getWalkableArea();
  const viewHeight =
    2 * camera.position.distanceTo(transform) * Math.tan(MathUtils.degToRad(camera.fov / 2));
  const metersPerPoint = viewHeight / viewport.height;
  const { x, z } = getOffsetPoint(transform, orbit.yaw, {
    right: changeX * metersPerPoint,
    ahead: -changeY * metersPerPoint * DEPTH_DRAG_FACTOR,
  });

  const floorHeight = findFloorHeight(x, z);
  if (floorHeight === null) return transform;
  const elevation = transform.y - (findFloorHeight(transform.x, transform.z) ?? floorHeight);
  const nextTransform = { ...transform, x, y: floorHeight + elevation, z };
  const { bounds } = world.store.getState().layout;
  return containsPoint(bounds, nextTransform) ? nextTransform : transform;
}

/** Raises the object by `distance`, without passing the floor or the ceiling. */
export function liftTransform(world, transform, distance) {
  const { bounds, ceilingHeight } = world.store.getState().layout;
  const floorHeight = world.getWalkableArea().findFloorHeight(transform.x, transform.z) ?? 0;
  const y = Math.max(transform.y + distance, floorHeight);
  const maxY = Math.min(ceilingHeight ?? Infinity, bounds.y + bounds.h);
  return y < maxY ? { ...transform, y } : transform;
}

export function rotateTransform(transform, angle) {
  return { ...transform, yaw: transform.yaw + angle };
}

export function scaleTransform(transform, factor) {
  const { min, max } = OBJECT_SCALE_RANGE;
  return { ...transform, scale: MathUtils.clamp(transform.scale * factor, min, max) };
}
