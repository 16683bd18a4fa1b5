import { NodeIO } from '@gltf-transform/core';
import { KHRMaterialsUnlit, KHRMeshQuantization } from '@gltf-transform/extensions';
import { createWalkableArea } from '@rotunda/protocol/walkableArea.js';
import { Box3, Triangle, Vector3 } from 'three';
import { GRID_LEVEL_COUNT, getCellIndices } from '../../src/components/scene/occupancyGrid.js';
import { createRange } from './math/scalars.js';
import { mergeOpaqueGeometry } from './sceneGeometry.js';

const CELL_SIZE = 0.5;
/** The camera can be this far outside the layout's bounds. */
const BOUNDS_MARGIN = 10;
/** Lower geometry is below the camera's pivot. */
const MIN_HEIGHT_ABOVE_FLOOR = 1.5;
/** Square metres. Cables and thin poles stay below it, so they do not make the camera jump. */
const MIN_CELL_AREA = 0.05;
const SAMPLE_SPACING = 0.15;

/** Calls `visitSample(point, area)` for evenly spaced points of `triangle`. */
function sampleTriangle(triangle, visitSample) {
  const { a: origin, b: second, c: third } = triangle;
  const firstEdge = second.clone().sub(origin);
  const secondEdge = third.clone().sub(origin);
  const stepCount = Math.ceil(Math.max(firstEdge.length(), secondEdge.length()) / SAMPLE_SPACING);
  const sampleArea = triangle.getArea() / ((stepCount * (stepCount + 1)) / 2);
  const point = new Vector3();
  for (let firstStep = 0; firstStep < stepCount; firstStep += 1) {
    for (let secondStep = 0; firstStep + secondStep < stepCount; secondStep += 1) {
      point
        .copy(origin)
        .addScaledVector(firstEdge, (firstStep + 1 / 3) / stepCount)
        .addScaledVector(secondEdge, (secondStep + 1 / 3) / stepCount);
      visitSample(point, sampleArea);
    }
  }
}

/** Marks the cells with overhead geometry that the layout's obstacles do not already cover. */
function createOccupancyGrid({ index, attributes }, layout) {
  const { findFloorHeight, intersectsObstacle } = createWalkableArea(layout);
  const { x: minX, z: minZ, w: width, d: depth } = layout.bounds;
  const columnCount = Math.ceil((width + 2 * BOUNDS_MARGIN) / CELL_SIZE);
  const rowCount = Math.ceil((depth + 2 * BOUNDS_MARGIN) / CELL_SIZE);
  const masks = createRange(rowCount).map(() => new Array(columnCount).fill(0));
  const grid = { x: minX - BOUNDS_MARGIN, z: minZ - BOUNDS_MARGIN, cellSize: CELL_SIZE, masks };
  const gridSize = new Vector3(columnCount, GRID_LEVEL_COUNT, rowCount).multiplyScalar(CELL_SIZE);
  const gridBox = new Box3(new Vector3(), gridSize).translate(new Vector3(grid.x, 0, grid.z));
  const cellAreas = new Float32Array(rowCount * columnCount * GRID_LEVEL_COUNT);

  function addSample({ x, y, z }, area) {
    const { row, column, level } = getCellIndices(grid, x, y, z);
    if (masks[row]?.[column] === undefined || level >= GRID_LEVEL_COUNT) return;
    const minY = (findFloorHeight(x, z) ?? 0) + MIN_HEIGHT_ABOVE_FLOOR;
    if (y < minY || intersectsObstacle(x, z, y - SAMPLE_SPACING, y + SAMPLE_SPACING)) return;
    const cellIndex = (row * columnCount + column) * GRID_LEVEL_COUNT + level;
    cellAreas[cellIndex] += area;
    if (cellAreas[cellIndex] >= MIN_CELL_AREA) masks[row][column] |= 1 << level;
  }

  const triangle = new Triangle();
  for (let offset = 0; offset < index.count; offset += 3) {
    triangle.setFromAttributeAndIndices(
      attributes.position,
      ...index.array.subarray(offset, offset + 3),
    );
    if (gridBox.intersectsTriangle(triangle)) sampleTriangle(triangle, addSample);
  }
  return grid;
}

/** Returns `glb` with the grid that the camera collides with, in its scene's `extras.occupancyGrid`. */
export async function addOccupancyGrid(glb, layout) {
  const nodeIo = new NodeIO().registerExtensions([KHRMaterialsUnlit, KHRMeshQuantization]);
  const document = await nodeIo.readBinary(glb);
  const occupancyGrid = createOccupancyGrid(mergeOpaqueGeometry(document), layout);
  document.getRoot().getDefaultScene().setExtras({ occupancyGrid });
  return nodeIo.writeBinary(document);
}
