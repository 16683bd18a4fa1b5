import { isRegionItem } from '@rotunda/protocol/locationDrafts.js';
import { FULL_TURN, getShapeDistance, normalizeAngle } from '@rotunda/protocol/shapes.js';
import { AVATAR_HEIGHT } from '@rotunda/protocol/walkableArea.js';
import { MathUtils } from 'three';
import { PORTAL_SIZE } from '../../locationObjects/portalGeometry.js';
import { getTextPlateSize } from '../../locationObjects/TextPlate.js';
import { getContentSize } from '../../presenting/scene/contentSize.js';
import { intersectBox } from '../../world/simulation/picking.js';

/** The increments of a position in metres, a rotation in degrees, a scale and a region's size. */
export const SNAP_STEPS = { position: 0.25, degrees: 15, scale: 0.1, size: 0.5 };
export const FINE_STEPS = { position: 0.01, degrees: 1, scale: 0.01, size: 0.1 };

export const RIGHT_ANGLE_DEGREES = 90;

const FLOOR_MARK_HEIGHT = 0.02;
export const SPAWN_SIZE = { width: 1.2, height: 2 * FLOOR_MARK_HEIGHT, depth: 1.2 };
const CHARACTER_SIZE = { width: 0.7, height: AVATAR_HEIGHT, depth: 0.7 };
/** Metres. A narrower item would be hard to touch. */
const MIN_TARGET_LENGTH = 0.6;

const SEARCH_RADII = [0, 1, 2, 3, 4, 5, 6, 8, 12, 16];
const SEARCH_DIRECTION_COUNT = 12;

export function roundToStep(value, step) {
  return Number((Math.round(value / step) * step).toFixed(2));
}

export function clampToRange(value, { min, max }) {
  return MathUtils.clamp(value, min, max);
}

export function roundYaw(yaw, stepDegrees) {
  return normalizeAngle(MathUtils.degToRad(roundToStep(MathUtils.radToDeg(yaw), stepDegrees)));
}

function getUnscaledSize(item, { propsById, contentById }) {
  switch (item.kind) {
    case 'prop':
      return propsById.get(item.propId)?.size ?? CHARACTER_SIZE;
    case 'content':
      return getContentSize(contentById.get(item.contentId));
    case 'text':
      return getTextPlateSize(item.text);
    case 'portal':
      return PORTAL_SIZE;
    case 'character':
      return CHARACTER_SIZE;
    case 'spawn':
      return SPAWN_SIZE;
    default:
      return { width: item.width, height: FLOOR_MARK_HEIGHT, depth: item.depth };
  }
}

/** The `{ width, height, depth }` of an item's bounding box in metres. */
export function getItemSize(item, resources) {
  const { width, height, depth } = getUnscaledSize(item, resources);
  const { scale = 1 } = item;
  return { width: width * scale, height: height * scale, depth: depth * scale };
}

/** Returns the nearest of the positioned `items` that `ray` hits, or null. */
export function pickItem(ray, items, resources) {
  const hits = items.map((item) => {
    const { width, height, depth } = getItemSize(item, resources);
    const size = {
      width: Math.max(width, MIN_TARGET_LENGTH),
      height,
      depth: Math.max(depth, MIN_TARGET_LENGTH),
    };
    return { item, distance: intersectBox(ray, item, size) };
  });
  const sortedHits = hits
    .filter(({ distance }) => distance !== null)
    .sort((first, second) => first.distance - second.distance);
  return sortedHits[0]?.item ?? null;
}

/** Returns the point at `offsetX` and `offsetZ` in the coordinates of `pose`. */
function getLocalPoint({ x, z, yaw }, offsetX, offsetZ) {
  return {
    x: x + offsetX * Math.cos(yaw) + offsetZ * Math.sin(yaw),
    z: z + offsetZ * Math.cos(yaw) - offsetX * Math.sin(yaw),
  };
}

function listNearbyPoints(center, firstDirection) {
  return SEARCH_RADII.flatMap((radius) =>
    Array.from({ length: radius === 0 ? 1 : SEARCH_DIRECTION_COUNT }, (_value, index) => {
      const yaw = firstDirection + (index * FULL_TURN) / SEARCH_DIRECTION_COUNT;
      const { x, z } = getLocalPoint({ ...center, yaw }, 0, radius);
      return { x: roundToStep(x, SNAP_STEPS.position), z: roundToStep(z, SNAP_STEPS.position) };
    }),
  );
}

/** Tests nine points of the footprint. A region may contain anything but another region or the spawn point. */
function isPositionFree(item, { items, resources, walkableArea }) {
  const createFootprint = (target) => ({
    ...target,
    ...getItemSize(target, resources),
    type: 'box',
  });
  const footprint = createFootprint(item);
  const fractions = [-0.45, 0, 0.45];
  const points = fractions.flatMap((fractionX) =>
    fractions.map((fractionZ) =>
      getLocalPoint(item, fractionX * footprint.width, fractionZ * footprint.depth),
    ),
  );
  const overlapsItem = (other) =>
    getShapeDistance(footprint, other.x, other.z) === 0 ||
    points.some(({ x, z }) => getShapeDistance(other, x, z) === 0);

  const isRegion = isRegionItem(item);
  const findHeight = isRegion ? walkableArea.findFloorHeight : walkableArea.findStandingHeight;
  if (points.some(({ x, z }) => findHeight(x, z) === null)) return false;
  return !items
    .filter((other) => other.kind === 'spawn' || isRegionItem(other) === isRegion)
    .some((other) => overlapsItem(createFootprint(other)));
}

/**
 * Returns the first of `preferredPoints`, or of the points around `item`, where it overlaps nothing.
 * Failing that, the nearest point on the floor.
 *
 * @param {{ items: object[], resources: object, walkableArea: object }} scene
 */
export function findFreePosition(item, scene, preferredPoints = []) {
  const points = [...preferredPoints, ...listNearbyPoints(item, item.yaw + Math.PI / 2)];
  const { x, z } =
    points.find((point) => isPositionFree({ ...item, ...point }, scene)) ??
    points.find((point) => scene.walkableArea.findFloorHeight(point.x, point.z) !== null) ??
    item;
  return { x, z };
}

/** The positions beside and behind `item`, so that repeated copies form a row. */
export function listAdjacentPoints(item, resources) {
  const { width, depth } = getItemSize(item, resources);
  const roundUp = (length) => Math.ceil(length / SNAP_STEPS.position) * SNAP_STEPS.position;
  return [
    getLocalPoint(item, roundUp(width), 0),
    getLocalPoint(item, -roundUp(width), 0),
    getLocalPoint(item, 0, -roundUp(depth + MIN_TARGET_LENGTH)),
  ];
}
