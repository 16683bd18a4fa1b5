/** Each shape's `position` is its bottom centre. Options that a function does not name are its `Style`. */

import { BoxGeometry, Vector3 } from 'three';
import { createGrid, getRoundedRectanglePoints, weldVertices } from '../scenes/kit/geometry.js';
import { addLathe } from '../scenes/kit/primitives.js';
import { ORIGIN, createVector } from '../scenes/math/points.js';
import { createSteps } from '../scenes/math/scalars.js';

/** Returns the vertex coordinates along one axis of a box: both ends, and the span between its bevels. */
function getAxisCoordinates(length, radius, cellSize) {
  const innerLength = length - 2 * radius;
  const innerCount = Math.ceil(innerLength / cellSize) + 1;
  return [-length / 2, ...createSteps(-innerLength / 2, innerLength / 2, innerCount), length / 2];
}

/** Adds a smooth box whose edges are rounded by `radius`, of at least 84 triangles. */
export function addCushion(
  builder,
  {
    position = ORIGIN,
    size,
    radius = Math.min(...size) / 2,
    cellSize = 0.45,
    pitch,
    yaw,
    roll,
    ...style
  },
) {
  const axes = size.map((length) => getAxisCoordinates(length, radius, cellSize));
  const cellCounts = axes.map((coordinates) => coordinates.length - 1);
  // In a box of unit cells, each coordinate of a vertex is its index along that axis.
  const geometry = new BoxGeometry(...cellCounts, ...cellCounts).translate(
    ...cellCounts.map((count) => count / 2),
  );
  const innerMax = createVector(size).divideScalar(2).subScalar(radius);
  const innerMin = innerMax.clone().negate();
  const positions = geometry.attributes.position;
  for (let index = 0; index < positions.count; index++) {
    const point = new Vector3(
      ...axes.map(
        (coordinates, axis) => coordinates[Math.round(positions.getComponent(index, axis))],
      ),
    );
    const innerPoint = point.clone().clamp(innerMin, innerMax);
    positions.setXYZ(index, ...point.sub(innerPoint).setLength(radius).add(innerPoint));
  }
  builder
    .createChild({ position, pitch, yaw, roll })
    .addGeometry(weldVertices(geometry).translate(0, size[1] / 2, 0), style);
}

/** Adds a prism with rounded vertical edges and no underside. `ringCount` subdivides its top; 0 omits it. */
export function addSlab(
  builder,
  {
    position = ORIGIN,
    size: [width, height, depth],
    cornerRadius,
    cornerSegmentCount = 4,
    ringCount = 2,
    rowCount = 1,
    ...style
  },
) {
  const outline = getRoundedRectanglePoints(width, depth, cornerRadius, cornerSegmentCount);
  function getPoint(column, scale, y) {
    const [x, z] = outline[column % outline.length];
    return [x * scale, y, -z * scale];
  }
  const side = createGrid(outline.length, rowCount, ({ column, rowFraction }) =>
    getPoint(column, 1, rowFraction * height),
  );
  const top = createGrid(outline.length, ringCount, ({ column, rowFraction }) =>
    getPoint(column, 1 - rowFraction, height),
  );
  for (const geometry of ringCount > 0 ? [side, top] : [side]) {
    builder.addGeometry(weldVertices(geometry).translate(...position), style);
  }
}

/** Adds a vertical cylinder with a closed top. */
export function addCylinder(
  builder,
  { radius, topRadius = radius, height, segmentCount = 12, ...options },
) {
  const profile = [
    [radius, 0],
    [topRadius, height],
    [0, height],
  ];
  addLathe(builder, { profile, segmentCount, ...options });
}
