import { MathUtils } from 'three';
import { SIDES } from '../math/points.js';
import { createRange, createSteps } from '../math/scalars.js';
import { createGrid } from './geometry.js';
import { WHITE } from './palette.js';
import { addLathe } from './primitives.js';

const JAMB_SEGMENT_COUNT = 3;
const WALL_COLUMN_COUNT = 6;

/** Separates the two top points of a semicircular arch, so that no segment has zero length. */
const APEX_GAP = 0.001;

/** Returns the `[x, y]` outline of a rounded arch, from its +X base to its -X base. */
export function getArchPoints({ width, height, cornerRadius = width / 2, cornerSegmentCount = 7 }) {
  const jambHeight = height - cornerRadius;
  const jambPoints = createRange(jambHeight > 0 ? JAMB_SEGMENT_COUNT : 0).map((index) => [
    width / 2,
    (jambHeight * index) / JAMB_SEGMENT_COUNT,
  ]);
  const cornerPoints = createSteps(0, Math.PI / 2, cornerSegmentCount + 1).map((angle) => [
    width / 2 - cornerRadius + cornerRadius * Math.cos(angle) + APEX_GAP,
    jambHeight + cornerRadius * Math.sin(angle),
  ]);
  const rightHalf = [...jambPoints, ...cornerPoints];
  return [...rightHalf, ...rightHalf.toReversed().map(([x, y]) => [-x, y])];
}

/**
 * Adds an arch around a `width` by `height` opening at the builder's origin, and its jambs and top as
 * obstacles. `innerStyle` overrides the style of the face that lines the opening.
 */
export function addArch(
  builder,
  {
    width,
    height,
    cornerRadius = width / 2,
    cornerSegmentCount,
    thickness,
    depth,
    innerStyle,
    ...style
  },
) {
  const innerPoints = getArchPoints({ width, height, cornerRadius, cornerSegmentCount });
  const outerPoints = getArchPoints({
    width: width + 2 * thickness,
    height: height + thickness,
    cornerRadius: cornerRadius + thickness,
    cornerSegmentCount,
  });

  function addFace([startPoints, startZ], [endPoints, endZ], faceStyle) {
    const rowCount = startZ === endZ ? 1 : Math.ceil(depth / 1.5);
    const geometry = createGrid(innerPoints.length - 1, rowCount, ({ column, rowFraction }) => [
      MathUtils.lerp(startPoints[column][0], endPoints[column][0], rowFraction),
      MathUtils.lerp(startPoints[column][1], endPoints[column][1], rowFraction),
      MathUtils.lerp(startZ, endZ, rowFraction),
    ]);
    builder.addGeometry(geometry, faceStyle);
  }

  const frontZ = depth / 2;
  addFace([outerPoints, frontZ], [innerPoints, frontZ], style);
  addFace([outerPoints, -frontZ], [outerPoints, frontZ], style);
  addFace([innerPoints, -frontZ], [outerPoints, -frontZ], style);
  addFace([innerPoints, frontZ], [innerPoints, -frontZ], { ...style, ...innerStyle });
  for (const side of SIDES) {
    const shape = { type: 'box', x: (side * (width + thickness)) / 2, width: thickness, depth };
    builder.layout.addObstacle({ shape, height });
  }
  builder.layout.addObstacle({
    shape: { type: 'box', width, depth },
    y: height,
    height: thickness,
  });
}

/** Adds a wall that faces +Z and fills the opening of an arch at the builder's origin, and its obstacle. */
export function addArchWall(
  builder,
  { width, height, cornerRadius, cornerSegmentCount, ...style },
) {
  const outline = getArchPoints({ width, height, cornerRadius, cornerSegmentCount });
  const geometry = createGrid(
    WALL_COLUMN_COUNT,
    outline.length / 2 - 1,
    ({ columnFraction, row }) => {
      const [halfWidth, y] = outline[row];
      return [halfWidth * (2 * columnFraction - 1), y, 0];
    },
  );
  builder.addGeometry(geometry, style);
  builder.layout.addObstacle({ shape: { type: 'box', width, depth: 0.2 }, height });
}

/** Adds a tapered column with a base and a flared capital, and its obstacle. */
export function addColumn(
  builder,
  { position, height, radius, color = WHITE, segmentCount = 10, shaftSegmentCount = 4 },
) {
  const column = builder.createChild({ position });
  const shaft = createSteps(0, 1, shaftSegmentCount + 1).map((fraction) => [
    radius * (1 - fraction * 0.2),
    0.5 + (height - 2) * fraction,
  ]);
  const profile = [
    [radius * 1.7, 0],
    [radius * 1.7, 0.12],
    [radius * 1.05, 0.16],
    ...shaft,
    [radius * 1.05, height - 0.7],
    [radius * 1.6, height - 0.25],
    [radius * 2.7, height],
  ];
  addLathe(column, { profile, color, segmentCount });
  column.layout.addObstacle({ shape: { type: 'circle', radius: radius * 1.2 }, height });
}
