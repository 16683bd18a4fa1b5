import { createRange, createSteps } from '../math/scalars.js';
import { addGlowStrip } from './glow.js';
import { WHITE } from './palette.js';
import { addLathe } from './primitives.js';

const RIM_HEIGHT = 0.42;

/** Adds the rim, the jets and the obstacle of a fountain whose water has the given `radius`. */
export function addFountain(builder, { radius, jetCount = 12, jetHeight = 1.3, color = WHITE }) {
  const outerRadius = radius + 0.35;
  const profile = [
    [radius + 0.2, 0],
    [outerRadius, RIM_HEIGHT],
    [radius - 0.15, RIM_HEIGHT],
    [radius - 0.15, 0],
  ];
  addLathe(builder, { profile, segmentCount: 28, color });
  builder.layout.addObstacle({
    shape: { type: 'circle', radius: outerRadius },
    height: RIM_HEIGHT,
  });

  const points = createSteps(0, 1, 8).map((fraction) => [
    radius * (0.9 - fraction * 0.65),
    0.1 + 4 * jetHeight * fraction * (1 - fraction),
    0,
  ]);
  for (const index of createRange(jetCount)) {
    addGlowStrip(builder.createChild({ yaw: (index * 360) / jetCount }), {
      points,
      halfWidth: 0.08,
      color: '#ffffff',
      alpha: 0.95,
      motion: { fade: 0.55, phase: ({ position }) => position.x * 4 + index },
    });
  }
}
