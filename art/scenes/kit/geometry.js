import { BufferGeometry, Float32BufferAttribute } from 'three';
import { mergeVertices } from 'three/addons/utils/BufferGeometryUtils.js';
import { createRange, createSteps } from '../math/scalars.js';

const WELD_TOLERANCE = 0.001;

/** Creates an indexed geometry from `[x, y, z]` points or flat coordinates. */
export function createGeometry(points, indices) {
  const geometry = new BufferGeometry();
  geometry.setAttribute('position', new Float32BufferAttribute(points.flat(), 3));
  return geometry.setIndex(indices);
}

/** Triangulates a convex polygon. Its normal faces the side that sees `points` counterclockwise. */
export function createPolygon(points) {
  const indices = createRange(points.length - 2).flatMap((index) => [0, index + 1, index + 2]);
  return createGeometry(points, indices);
}

/**
 * Tessellates a parametric surface. With columns along +X and rows along +Y, it faces +Z.
 *
 * @param {(cell: { columnFraction: number, rowFraction: number, column: number, row: number }) => number[]} getPoint
 */
export function createGrid(columnCount, rowCount, getPoint) {
  const points = [];
  const indices = [];
  for (let row = 0; row <= rowCount; row++) {
    for (let column = 0; column <= columnCount; column++) {
      const index = points.length;
      const nextRowIndex = index + columnCount + 1;
      points.push(
        getPoint({
          columnFraction: column / columnCount,
          rowFraction: row / rowCount,
          column,
          row,
        }),
      );
      if (column < columnCount && row < rowCount) {
        indices.push(index, index + 1, nextRowIndex + 1, index, nextRowIndex + 1, nextRowIndex);
      }
    }
  }
  return createGeometry(points, indices);
}

/** Returns a copy of `geometry` with coincident vertices merged and smooth normals. */
export function weldVertices(geometry) {
  const positionsOnly = geometry.clone().deleteAttribute('uv').deleteAttribute('normal');
  const weldedGeometry = mergeVertices(positionsOnly, WELD_TOLERANCE);
  weldedGeometry.computeVertexNormals();
  return weldedGeometry;
}

/** Returns the counterclockwise `[x, y]` outline of a rounded rectangle centred on the origin. */
export function getRoundedRectanglePoints(width, height, cornerRadius, cornerSegmentCount = 4) {
  const cornerSigns = [
    [1, 1],
    [-1, 1],
    [-1, -1],
    [1, -1],
  ];
  return cornerSigns.flatMap(([signX, signY], quadrant) =>
    createSteps(quadrant, quadrant + 1, cornerSegmentCount + 1).map((quarterTurns) => [
      signX * (width / 2 - cornerRadius) + cornerRadius * Math.cos((quarterTurns * Math.PI) / 2),
      signY * (height / 2 - cornerRadius) + cornerRadius * Math.sin((quarterTurns * Math.PI) / 2),
    ]),
  );
}

/** Splits each edge of a closed `[x, y]` outline into equal parts of about `edgeLength`. */
export function subdivideOutline(outline, edgeLength) {
  return outline.flatMap(([x, y], index) => {
    const [nextX, nextY] = outline[(index + 1) % outline.length];
    const partCount = Math.max(1, Math.round(Math.hypot(nextX - x, nextY - y) / edgeLength));
    return createRange(partCount).map((partIndex) => [
      x + ((nextX - x) * partIndex) / partCount,
      y + ((nextY - y) * partIndex) / partCount,
    ]);
  });
}

/** Returns a closed loop of `[x, y, 0]` points around the origin. */
export function getCirclePoints(radius, segmentCount) {
  return createSteps(0, 2 * Math.PI, segmentCount + 1).map((angle) => [
    radius * Math.cos(angle),
    radius * Math.sin(angle),
    0,
  ]);
}
