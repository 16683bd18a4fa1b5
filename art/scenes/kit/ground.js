/** Ground shapes lie at y = 0, and later ones cover earlier ones. `alpha` below 1 shows reflections. */

import { Layer } from '../builder/styles.js';
import { mixColors } from '../math/colors.js';
import { sampleFractalNoise } from '../math/noise.js';
import { getPolarPoint } from '../math/points.js';
import { computeSmoothstep } from '../math/scalars.js';
import { createGrid, createPolygon } from './geometry.js';

const RING_SEGMENT_DEGREES = 3.75;

/** Adds a convex polygon of `[x, 0, z]` points. */
export function addGroundPolygon(builder, { points, ...style }) {
  builder.addGeometry(createPolygon(points), { layer: Layer.GROUND, ...style });
}

/** Adds a rectangle centred on `x` and `z`. */
export function addGroundRectangle(builder, { x = 0, z = 0, width, depth, ...style }) {
  const points = [
    [x - width / 2, 0, z - depth / 2],
    [x - width / 2, 0, z + depth / 2],
    [x + width / 2, 0, z + depth / 2],
    [x + width / 2, 0, z - depth / 2],
  ];
  addGroundPolygon(builder, { points, ...style });
}

/** Adds a square centred on `x` and `z` whose corners lie on the axes, at `radius`. */
export function addGroundDiamond(builder, { x = 0, z = 0, radius, ...style }) {
  const points = [
    [x - radius, 0, z],
    [x, 0, z + radius],
    [x + radius, 0, z],
    [x, 0, z - radius],
  ];
  addGroundPolygon(builder, { points, ...style });
}

/** Adds a disc, a ring or a sector of either, centred on the builder's origin. */
export function addGroundRing(
  builder,
  {
    innerRadius = 0,
    outerRadius,
    startBearing = 0,
    endBearing = 360,
    segmentCount = Math.ceil((endBearing - startBearing) / RING_SEGMENT_DEGREES),
    ...style
  },
) {
  const geometry = createGrid(segmentCount, 1, ({ columnFraction, row }) =>
    getPolarPoint(
      row === 0 ? innerRadius : outerRadius,
      startBearing + (endBearing - startBearing) * columnFraction,
    ),
  );
  builder.addGeometry(geometry, { layer: Layer.GROUND, ...style });
}

/** Adds a ring that reaches the horizon, coloured by noise between `darkColor` and `lightColor`. */
export function addLawn(
  builder,
  { innerRadius, outerRadius = 420, darkColor, lightColor, ringCount = 4 },
) {
  const geometry = createGrid(96, ringCount, ({ columnFraction, rowFraction }) =>
    getPolarPoint(
      innerRadius * (outerRadius / innerRadius) ** (rowFraction ** 2),
      columnFraction * 360,
    ),
  );
  builder.addGeometry(geometry, {
    layer: Layer.GROUND,
    color: ({ position }) => {
      const noise = sampleFractalNoise(position.x * 0.09, position.z * 0.09);
      return mixColors(darkColor, lightColor, computeSmoothstep(0.25, 0.75, noise));
    },
  });
}
