import { getShapeDistance } from './shapes.js';

export const AVATAR_RADIUS = 0.25;
export const AVATAR_HEIGHT = 1.75;
export const MAX_STEP_HEIGHT = 0.5;

/** A seat or a character can be used from a walkable point within this distance. */
export const INTERACTION_DISTANCE = 1.2;

const CELL_SIZE = 2;
const CELL_REACH = CELL_SIZE * Math.SQRT1_2 + AVATAR_RADIUS;

/** An obstacle whose top is at most this far above the floor does not block it. */
const FLOOR_TOLERANCE = 0.01;

/**
 * Creates the collision queries of a layout. Shapes are indexed lazily in a uniform grid, so a
 * query tests only the shapes near its point.
 *
 * @param {import('./layout.js').Layout} layout
 */
export function createWalkableArea({ bounds, surfaces, obstacles }) {
  const columnCount = Math.ceil(bounds.w / CELL_SIZE);
  const cells = new Map();

  function createCell(column, row) {
    const centerX = bounds.x + (column + 0.5) * CELL_SIZE;
    const centerZ = bounds.z + (row + 0.5) * CELL_SIZE;
    const isNear = ({ shape }) => getShapeDistance(shape, centerX, centerZ) <= CELL_REACH;
    return {
      surfaces: surfaces.filter(isNear).sort((first, second) => second.y - first.y),
      obstacles: obstacles.filter(isNear),
    };
  }

  function findCell(x, z) {
    const isInside =
      x >= bounds.x && x < bounds.x + bounds.w && z >= bounds.z && z < bounds.z + bounds.d;
    if (!isInside) return null;
    const column = Math.floor((x - bounds.x) / CELL_SIZE);
    const row = Math.floor((z - bounds.z) / CELL_SIZE);
    const cellIndex = row * columnCount + column;
    if (!cells.has(cellIndex)) cells.set(cellIndex, createCell(column, row));
    return cells.get(cellIndex);
  }

  /** Returns the height of the highest surface at the point, or null where there is none. */
  function findFloorHeight(x, z) {
    const surface = findCell(x, z)?.surfaces.find(
      ({ shape }) => getShapeDistance(shape, x, z) === 0,
    );
    return surface?.y ?? null;
  }

  /** True when an obstacle is within `AVATAR_RADIUS` of the vertical segment at the point. */
  function intersectsObstacle(x, z, minY, maxY) {
    return (findCell(x, z)?.obstacles ?? []).some(
      ({ shape, y, height }) =>
        y < maxY && y + height > minY && getShapeDistance(shape, x, z) < AVATAR_RADIUS,
    );
  }

  /** Returns the floor height where an avatar fits at the point, otherwise null. */
  function findStandingHeight(x, z) {
    const y = findFloorHeight(x, z);
    if (y === null || intersectsObstacle(x, z, y + FLOOR_TOLERANCE, y + AVATAR_HEIGHT)) return null;
    return y;
  }

  /** Returns the floor height where an avatar at height `fromY` can step to the point, otherwise null. */
  function findStepHeight(fromY, x, z) {
    const y = findStandingHeight(x, z);
    return y !== null && Math.abs(y - fromY) <= MAX_STEP_HEIGHT ? y : null;
  }

  return { findFloorHeight, intersectsObstacle, findStandingHeight, findStepHeight };
}
