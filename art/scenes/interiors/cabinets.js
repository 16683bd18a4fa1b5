import { BRASS, GRAPHITE, MARBLE } from '../../furniture/finishes.js';
import { addBox, addRod } from '../kit/primitives.js';
import { createSteps } from '../math/scalars.js';

export const CABINET_DOOR_WIDTH = 0.62;

const PLINTH_HEIGHT = 0.1;
const TOP_THICKNESS = 0.05;

/** Adds a run of cabinets whose back is centred on `position` and whose doors face +Z, and its obstacle. */
export function addCabinets(
  builder,
  { position, doorCount, height, depth = 0.64, color, topColor = MARBLE },
) {
  const cabinets = builder.createChild({ position });
  const width = doorCount * CABINET_DOOR_WIDTH;
  const topY = height - TOP_THICKNESS;
  const handleY = Math.min(topY - 0.1, 1.1);
  addBox(cabinets, {
    position: [0, 0, depth / 2 - 0.04],
    size: [width - 0.1, topY, depth - 0.08],
    cellSize: Infinity,
    color: GRAPHITE,
  });
  addBox(cabinets, {
    position: [0, topY, depth / 2 + 0.02],
    size: [width + 0.02, TOP_THICKNESS, depth + 0.02],
    cellSize: 0.5,
    color: topColor,
  });
  const halfSpan = (width - CABINET_DOOR_WIDTH) / 2;
  for (const x of createSteps(-halfSpan, halfSpan, doorCount)) {
    addBox(cabinets, {
      position: [x, PLINTH_HEIGHT, depth / 2],
      size: [CABINET_DOOR_WIDTH - 0.02, topY - PLINTH_HEIGHT, depth],
      cellSize: 0.8,
      color,
    });
    addRod(cabinets, {
      start: [x - 0.1, handleY, depth + 0.02],
      end: [x + 0.1, handleY, depth + 0.02],
      radius: 0.014,
      color: BRASS,
    });
  }
  cabinets.layout.addObstacle({ shape: { type: 'box', z: depth / 2, width, depth }, height });
}
