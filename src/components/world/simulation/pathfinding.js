import { canWalkStraight, getPlanarDistance } from './collisions.js';
import { createPriorityQueue } from './priorityQueue.js';

export const PATH_CELL_SIZE = 0.25;

/** Bounds the search time for a destination that cannot be reached. */
const MAX_NODE_COUNT = 20_000;

/** A weight above 1 visits far fewer cells, and smoothing removes most of the added length. */
const HEURISTIC_WEIGHT = 2;

/** Larger than the number of cells across any scene, so that each cell has a unique key. */
const KEY_ROW_STRIDE = 8192;

const NEIGHBOR_OFFSETS = [-1, 0, 1]
  .flatMap((column) => [-1, 0, 1].map((row) => ({ column, row })))
  .filter(({ column, row }) => column !== 0 || row !== 0)
  .map(({ column, row }) => ({
    key: row * KEY_ROW_STRIDE + column,
    x: column * PATH_CELL_SIZE,
    z: row * PATH_CELL_SIZE,
    length: Math.hypot(column, row) * PATH_CELL_SIZE,
  }));

/** Runs weighted A* on a grid centred on `start`, and returns the node nearest to `destination`. */
function searchGrid(walkableArea, start, destination, arrivalDistance) {
  const startDistance = getPlanarDistance(start, destination);
  let nearestNode = { ...start, key: 0, cost: 0, distance: startDistance, parent: null };
  const visitedKeys = new Set([nearestNode.key]);
  const openNodes = createPriorityQueue();

  for (let node = nearestNode; node; node = openNodes.pop()) {
    if (node.distance < nearestNode.distance) nearestNode = node;
    if (node.distance <= arrivalDistance || visitedKeys.size > MAX_NODE_COUNT) break;

    for (const offset of NEIGHBOR_OFFSETS) {
      const key = node.key + offset.key;
      if (visitedKeys.has(key)) continue;
      const x = node.x + offset.x;
      const z = node.z + offset.z;
      const y = walkableArea.findStepHeight(node.y, x, z);
      if (y === null) continue;

      const cost = node.cost + offset.length;
      const distance = getPlanarDistance({ x, z }, destination);
      const priority = cost + HEURISTIC_WEIGHT * distance;
      visitedKeys.add(key);
      openNodes.push({ x, y, z, key, cost, distance, priority, parent: node });
    }
  }
  return nearestNode;
}

function listPoints(lastNode) {
  const points = [];
  for (let node = lastNode; node !== null; node = node.parent) {
    points.push({ x: node.x, y: node.y, z: node.z });
  }
  return points.reverse();
}

/** Returns the waypoints after the first point, without those that a straight line can skip. */
function smoothPath(walkableArea, points) {
  const waypoints = [];
  let index = 0;
  while (index < points.length - 1) {
    let skipCount = points.length - 1 - index;
    while (
      skipCount > 1 &&
      !canWalkStraight(walkableArea, points[index], points[index + skipCount])
    ) {
      skipCount = Math.floor((skipCount * 2) / 3);
    }
    index += skipCount;
    waypoints.push(points[index]);
  }
  return waypoints;
}

/**
 * Returns the waypoints from `start` to within `arrivalDistance` of `destination`. When there is no
 * such path, `isComplete` is false and the waypoints end at the nearest point that was found.
 */
export function findPath(walkableArea, start, destination, arrivalDistance = PATH_CELL_SIZE) {
  const lastNode = searchGrid(walkableArea, start, destination, arrivalDistance);
  return {
    waypoints: smoothPath(walkableArea, listPoints(lastNode)),
    isComplete: lastNode.distance <= arrivalDistance,
  };
}
