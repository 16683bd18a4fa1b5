import { GLOW_STYLE, Layer } from '../../builder/styles.js';
import { createGrid } from '../../kit/geometry.js';
import { WHITE } from '../../kit/palette.js';
import { addLathe } from '../../kit/primitives.js';
import { addFountain } from '../../kit/fountain.js';
import { getPolarPoint } from '../../math/points.js';
import { createRange } from '../../math/scalars.js';
import { FOUNTAIN_RADIUS, POOL_INNER_RADIUS, POOL_OUTER_RADIUS } from './dimensions.js';

const RIPPLE_COUNT = 56;

/** `gapDegrees` is the half-width of a causeway at the curb's radius. */
const CURBS = [
  { radius: POOL_OUTER_RADIUS, gapDegrees: 7.2 },
  { radius: POOL_INNER_RADIUS + 0.1, gapDegrees: 11.3 },
];

function addCurbs(builder) {
  for (const quadrant of createRange(4)) {
    for (const { radius, gapDegrees } of CURBS) {
      addLathe(builder, {
        profile: [
          [radius + 0.22, 0],
          [radius + 0.22, 0.13],
          [radius - 0.22, 0.13],
          [radius - 0.22, 0],
        ],
        segmentCount: 16,
        startBearing: quadrant * 90 + gapDegrees,
        endBearing: (quadrant + 1) * 90 - gapDegrees,
        color: WHITE,
        layer: Layer.PROP,
      });
    }
  }
}

function addRipple(builder, quadrant) {
  const { random } = builder;
  const radius = random.getNumber(12, 16.8);
  const startBearing = quadrant * 90 + random.getNumber(12, 64);
  const sweep = random.getNumber(5, 14);
  const geometry = createGrid(4, 1, ({ columnFraction, row }) =>
    getPolarPoint(
      radius + row * 0.09 * Math.sin(columnFraction * Math.PI),
      startBearing + columnFraction * sweep,
      0.01,
    ),
  );
  const motion = { fade: 1, phase: random.getNumber(0, 2 * Math.PI) };
  builder.addGeometry(geometry, { ...GLOW_STYLE, color: '#ffffff', alpha: 0.35, motion });
}

export function addPool(builder) {
  addCurbs(builder);
  for (const index of createRange(RIPPLE_COUNT)) addRipple(builder, index % 4);
  addFountain(builder, { radius: FOUNTAIN_RADIUS });
}
