/**
 * A decal is a strip of triangles projected on the skull. Its outline is a span function of
 * `unitX`, which runs from -1 to 1 along the strip, and `morphWeight`, which is 0 at rest and 1 in
 * the morph target.
 *
 * @typedef {object} Decal
 * @property {number} paletteIndex
 * @property {number} stackIndex A decal covers those with a lower index.
 * @property {(unitX: number, morphWeight: number) => { x: number, lowerY: number, upperY: number }} getSpan
 * @property {'primaryMorph' | 'secondaryMorph'} [morphName]
 * @property {number} [columnCount]
 * @property {number} [rowCount]
 * @property {number} [upperEdgeOcclusion]
 */
import { Vector3 } from 'three';
import { mixValues } from '../meshing/interpolation.js';
import { HEAD_CENTER_Y, HEAD_LAYER } from './skull.js';

const LOD_SETTINGS = [
  { columnCount: 16, rowCount: 3, stackSpacing: 0.0004 },
  { columnCount: 7, rowCount: 1, stackSpacing: 0.0007 },
  { columnCount: 3, rowCount: 1, stackSpacing: 0.002 },
];
const SKIN_CLEARANCE = 0.0006;
const RAY_START_Z = 0.2;
const RAY_STEP_COUNT = 24;

/** Returns the height of the unit semicircle at `unitX`. */
export function getArcHeight(unitX) {
  return Math.sqrt(Math.max(0, 1 - unitX * unitX));
}

function findSurfaceZ(getSkullDistance, x, y) {
  let z = RAY_START_Z;
  for (let stepIndex = 0; stepIndex < RAY_STEP_COUNT; stepIndex++) z -= getSkullDistance(x, y, z);
  return z;
}

function createGridIndices(columnCount, rowCount) {
  const indices = [];
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      const left = columnIndex * (rowCount + 1) + rowIndex;
      const right = left + rowCount + 1;
      indices.push(left, right, right + 1, left, right + 1, left + 1);
    }
  }
  return indices;
}

/** @param {Decal} decal */
export function createDecalMesh(decal, getSkullDistance, lod) {
  const { paletteIndex, stackIndex, getSpan, morphName, upperEdgeOcclusion = 1 } = decal;
  const { columnCount, rowCount, stackSpacing } = { ...LOD_SETTINGS[lod], ...decal };

  function getPosition({ x, lowerY, upperY }, rowIndex) {
    const y = mixValues(lowerY, Math.max(lowerY, upperY), rowIndex / rowCount);
    const z = findSurfaceZ(getSkullDistance, x, y) + SKIN_CLEARANCE + stackIndex * stackSpacing;
    return new Vector3(x, y + HEAD_CENTER_Y, z);
  }

  const vertices = [];
  for (let columnIndex = 0; columnIndex <= columnCount; columnIndex++) {
    const unitX = -Math.cos((columnIndex / columnCount) * Math.PI);
    for (let rowIndex = 0; rowIndex <= rowCount; rowIndex++) {
      const position = getPosition(getSpan(unitX, 0), rowIndex);
      const vertex = {
        position: position.toArray(),
        normal: new Vector3(position.x * 0.7, 0, position.z).normalize().toArray(),
        layer: HEAD_LAYER.features,
        paletteIndex,
        ambientOcclusion: rowIndex === rowCount ? upperEdgeOcclusion : 1,
      };
      if (morphName) {
        vertex[morphName] = getPosition(getSpan(unitX, 1), rowIndex).sub(position).toArray();
      }
      vertices.push(vertex);
    }
  }

  const indices = createGridIndices(columnCount, rowCount);
  const isMirrored = getSpan(1, 0).x < getSpan(-1, 0).x;
  return { vertices, indices: isMirrored ? indices.toReversed() : indices };
}
