import { ORIGIN } from '../math/points.js';
import { createRange } from '../math/scalars.js';
import { addBox } from './primitives.js';

/** Adds a box that blocks avatars and the camera. Options are those of `addBox`. */
export function addSolidBox(builder, options) {
  const [x, y, z] = options.position ?? ORIGIN;
  const [width, height, depth] = options.size;
  addBox(builder, options);
  builder.layout.addObstacle({ shape: { type: 'box', x, z, width, depth }, y, height });
}

/** Adds a box whose top is walkable. Options are those of `addBox`. */
export function addPlatform(builder, options) {
  const [x, y, z] = options.position ?? ORIGIN;
  const [width, height, depth] = options.size;
  addBox(builder, options);
  builder.layout.addSurface({ shape: { type: 'box', x, z, width, depth }, y: y + height });
}

/** Adds walkable steps that descend towards +Z from the edge, at `position`, of a floor at `height`. */
export function addStairs(
  builder,
  { position = ORIGIN, width, height, stepCount, treadDepth = 0.4, ...style },
) {
  const stairs = builder.createChild({ position });
  for (const index of createRange(stepCount)) {
    const stepHeight = (height * (stepCount - index)) / (stepCount + 1);
    const z = (index + 0.5) * treadDepth;
    addBox(stairs, { position: [0, 0, z], size: [width, stepHeight, treadDepth], ...style });
    // Each surface extends below the step above it, so rounding cannot open a gap between them.
    const shape = { type: 'box', z: z - treadDepth / 4, width, depth: treadDepth * 1.5 };
    stairs.layout.addSurface({ shape, y: stepHeight });
  }
}
