import { addBox } from '../scenes/kit/primitives.js';
import { createSteps } from '../scenes/math/scalars.js';
import { GRAPHITE, OAK } from './finishes.js';
import { addCushion } from './roundedShapes.js';

/** Adds a screen of angled slats along X, and its obstacle. */
export function addSlatPartition(builder, { position, yaw, width, height = 2.2 }) {
  const partition = builder.createChild({ position, yaw });
  const depth = 0.3;
  addCushion(partition, { size: [width, 0.1, depth], radius: 0.03, color: GRAPHITE });
  addBox(partition, {
    position: [0, height - 0.05, 0],
    size: [width, 0.05, 0.14],
    color: GRAPHITE,
  });
  for (const x of createSteps(0.08 - width / 2, width / 2 - 0.08, Math.round(width / 0.15))) {
    const slat = partition.createChild({ position: [x, 0.1, 0], yaw: -25 });
    addBox(slat, {
      size: [0.1, height - 0.15, 0.035],
      cellSize: 0.8,
      color: builder.random.darkenColor(OAK, 0.25),
    });
  }
  partition.layout.addObstacle({ shape: { type: 'box', width, depth }, height });
}
