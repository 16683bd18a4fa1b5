import { EMISSIVE_STYLE, GLOW_STYLE } from '../builder/styles.js';
import { applyAlpha, mixColors } from '../math/colors.js';
import { ORIGIN, createVector } from '../math/points.js';
import { createRange } from '../math/scalars.js';
import { createGrid } from './geometry.js';
import { addRod } from './primitives.js';

const SPRITE_RING_RADII = [0, 0.375, 1];
const STRIP_ROW_OFFSETS = [-1, -0.3, 0, 0.3, 1];
const STRIP_ROW_ALPHAS = [0, 0.3, 1, 0.3, 0];

/** Adds `planeCount` crossed discs whose opacity falls from `alpha` at the centre to 0 at `radius`. */
export function addGlowSprite(
  builder,
  { position = ORIGIN, radius, color, alpha = 0.5, planeCount = 2, segmentCount = 10, motion },
) {
  const geometry = createGrid(segmentCount, 2, ({ columnFraction, row }) => {
    const angle = columnFraction * 2 * Math.PI;
    const ringRadius = radius * SPRITE_RING_RADII[row];
    return [ringRadius * Math.cos(angle), ringRadius * Math.sin(angle), 0];
  });
  const getColor = (vertex) =>
    applyAlpha(color, alpha * Math.max(0, 1 - vertex.position.length() / radius) ** 2.4);
  for (const planeIndex of createRange(planeCount)) {
    const plane = builder.createChild({ position, yaw: planeIndex * 90 });
    plane.addGeometry(geometry, { ...GLOW_STYLE, color: getColor, motion });
  }
}

function computeTangents(points) {
  const vectors = points.map(createVector);
  const isClosed = vectors[0].distanceTo(vectors.at(-1)) < 0.01;
  return vectors.map((vector, index) => {
    const previous = vectors[index - 1] ?? (isClosed ? vectors.at(-2) : vector);
    const next = vectors[index + 1] ?? (isClosed ? vectors[1] : vector);
    const incoming = vector.clone().sub(previous).normalize();
    return next.clone().sub(vector).normalize().add(incoming).normalize();
  });
}

/** Adds a strip along `points` in an XY plane whose opacity falls from `alpha` to 0 at `halfWidth`. */
export function addGlowStrip(builder, { points, halfWidth, color, alpha = 0.5, motion }) {
  const tangents = computeTangents(points);
  const geometry = createGrid(
    points.length - 1,
    STRIP_ROW_OFFSETS.length - 1,
    ({ column, row }) => {
      const [x, y, z] = points[column];
      const offset = halfWidth * STRIP_ROW_OFFSETS[row];
      return [x - tangents[column].y * offset, y + tangents[column].x * offset, z];
    },
  );
  builder.addGeometry(geometry, {
    ...GLOW_STYLE,
    color: ({ index }) =>
      applyAlpha(color, alpha * STRIP_ROW_ALPHAS[Math.floor(index / points.length)]),
    motion,
  });
}

/** Adds emissive rods along `points` in an XY plane, inside a glow strip. */
export function addNeonTube(
  builder,
  { points, color, radius = 0.06, halfWidth = 0.7, alpha = 0.6, motion },
) {
  const coreColor = mixColors(color, '#ffffff', 0.55);
  for (const index of createRange(points.length - 1)) {
    const [start, end] = points.slice(index, index + 2);
    addRod(builder, { start, end, radius, sideCount: 3, color: coreColor, ...EMISSIVE_STYLE });
  }
  addGlowStrip(builder, { points, halfWidth, color, alpha, motion });
}
