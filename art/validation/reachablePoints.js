import { createWalkableArea } from '@rotunda/protocol/walkableArea.js';

/** Smaller than an avatar's diameter, so that no step of the flood fill crosses an obstacle. */
export const GRID_SPACING = 0.2;

const NEIGHBOR_OFFSETS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];

/**
 * Flood-fills the walkable area of `layout` from `start` on a square grid.
 *
 * @returns {{ x: number, y: number, z: number }[]} Every grid point that an avatar can walk to.
 */
export function findReachablePoints(layout, start) {
  const { findStepHeight } = createWalkableArea(layout);
  const visitedKeys = new Set();
  const points = [];

  function visitCell(column, row, fromY) {
    const key = `${column},${row}`;
    if (visitedKeys.has(key)) return;
    const x = start.x + column * GRID_SPACING;
    const z = start.z + row * GRID_SPACING;
    const y = findStepHeight(fromY, x, z);
    if (y === null) return;
    visitedKeys.add(key);
    points.push({ x, y, z, column, row });
  }

  visitCell(0, 0, start.y);
  // `points` is also the queue: the iterator sees the elements that `visitCell` appends.
  for (const { column, row, y } of points) {
    for (const [columnOffset, rowOffset] of NEIGHBOR_OFFSETS) {
      visitCell(column + columnOffset, row + rowOffset, y);
    }
  }
  return points;
}

/** True when one of `points` is within `maxDistance` of `target`. */
export function hasPointNear(points, target, maxDistance) {
  return points.some(
    ({ x, y, z }) =>
      (x - target.x) ** 2 + (y - target.y) ** 2 + (z - target.z) ** 2 <= maxDistance ** 2,
  );
}
