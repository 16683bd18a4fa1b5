import { projectToSurface } from './field.js';

const AXES = [0, 1, 2];
const BLOCK_SIZE = 4;

// Distances from a block's centre to the surface, in voxels. A block is sampled cell by cell
// within the first, and searched for sign changes within the second.
const SAMPLING_DISTANCE = 5;
const SEARCH_DISTANCE = 12;

/** Returns every `[x, y, z]` below `counts` whose coordinates are multiples of `step`. */
function listCoordinates(counts, step = 1) {
  const coordinates = [];
  for (let z = 0; z < counts[2]; z += step) {
    for (let y = 0; y < counts[1]; y += step) {
      for (let x = 0; x < counts[0]; x += step) coordinates.push([x, y, z]);
    }
  }
  return coordinates;
}

const BLOCK_CELL_OFFSETS = listCoordinates([BLOCK_SIZE, BLOCK_SIZE, BLOCK_SIZE]);
const CELL_EDGES = listCoordinates([2, 2, 2]).flatMap((corner) =>
  AXES.filter((axis) => corner[axis] === 0).map((axis) => ({ corner, axis })),
);

function getCellIndex(coordinates, strides) {
  return coordinates[0] + coordinates[1] * strides[1] + coordinates[2] * strides[2];
}

/** Samples a regular grid. A block far from the surface repeats the sample at its centre. */
function sampleGrid(getDistance, bounds, voxelSize) {
  const counts = AXES.map(
    (axis) =>
      Math.ceil((bounds.max[axis] - bounds.min[axis]) / voxelSize / BLOCK_SIZE) * BLOCK_SIZE,
  );
  const strides = [1, counts[0], counts[0] * counts[1]];
  const distances = new Float32Array(counts[0] * counts[1] * counts[2]);
  const candidateCells = [];
  const getPosition = (cell) =>
    cell.map((coordinate, axis) => bounds.min[axis] + coordinate * voxelSize);

  for (const block of listCoordinates(counts, BLOCK_SIZE)) {
    const blockCenter = block.map((coordinate) => coordinate + (BLOCK_SIZE - 1) / 2);
    const blockDistance = getDistance(...getPosition(blockCenter));
    const voxelDistance = Math.abs(blockDistance) / voxelSize;
    for (const offset of BLOCK_CELL_OFFSETS) {
      const cell = [block[0] + offset[0], block[1] + offset[1], block[2] + offset[2]];
      distances[getCellIndex(cell, strides)] =
        voxelDistance < SAMPLING_DISTANCE ? getDistance(...getPosition(cell)) : blockDistance;
      if (voxelDistance < SEARCH_DISTANCE && AXES.every((axis) => cell[axis] < counts[axis] - 1)) {
        candidateCells.push(cell);
      }
    }
  }
  return { strides, distances, candidateCells, getPosition };
}

/** Returns the mean of the surface's crossings of the edges of `cell`, or null without any. */
function findMeanCrossing({ strides, distances, getPosition }, cell) {
  const cellIndex = getCellIndex(cell, strides);
  const crossingSum = [0, 0, 0];
  let crossingCount = 0;
  for (const { corner, axis } of CELL_EDGES) {
    const startIndex = cellIndex + getCellIndex(corner, strides);
    const startDistance = distances[startIndex];
    const endDistance = distances[startIndex + strides[axis]];
    if (startDistance < 0 === endDistance < 0) continue;
    for (const cornerAxis of AXES) crossingSum[cornerAxis] += corner[cornerAxis];
    crossingSum[axis] += startDistance / (startDistance - endDistance);
    crossingCount++;
  }
  if (crossingCount === 0) return null;
  return getPosition(
    cell.map((coordinate, axis) => coordinate + crossingSum[axis] / crossingCount),
  );
}

/** Returns two triangles for each grid edge whose ends differ in sign. */
function connectCells({ strides, distances }, pointIndexByCell) {
  const triangles = [];
  for (const cellIndex of pointIndexByCell.keys()) {
    const isInside = distances[cellIndex] < 0;
    for (const axis of AXES) {
      if (isInside === distances[cellIndex + strides[axis]] < 0) continue;
      const firstStride = strides[(axis + 1) % 3];
      const secondStride = strides[(axis + 2) % 3];
      const quad = [0, firstStride, firstStride + secondStride, secondStride].map((offset) =>
        pointIndexByCell.get(cellIndex - offset),
      );
      if (quad.includes(undefined)) continue;
      if (!isInside) quad.reverse();
      triangles.push([quad[0], quad[1], quad[2]], [quad[0], quad[2], quad[3]]);
    }
  }
  return triangles;
}

/**
 * Polygonises the zero isosurface of `getDistance` with surface nets.
 *
 * @param {{ min: number[], max: number[] }} bounds
 * @returns {{ points: number[][], triangles: number[][] }} Triangles wind anticlockwise.
 */
export function extractSurface(getDistance, bounds, voxelSize) {
  const grid = sampleGrid(getDistance, bounds, voxelSize);
  const points = [];
  const pointIndexByCell = new Map();
  for (const cell of grid.candidateCells) {
    const position = findMeanCrossing(grid, cell);
    if (!position) continue;
    pointIndexByCell.set(getCellIndex(cell, grid.strides), points.length);
    points.push(projectToSurface(getDistance, position, voxelSize / 2));
  }
  return { points, triangles: connectCells(grid, pointIndexByCell) };
}
