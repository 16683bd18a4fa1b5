import { SIDES } from '../math/points.js';
import { addBox } from './primitives.js';

/**
 * Adds four bars around a `width` by `height` opening that is centred on the origin. They extend
 * `depth` towards +Z from `backZ`. Unnamed options are those of `addBox`.
 */
export function addFrame(builder, { width, height, barWidth, depth, backZ = 0, ...boxOptions }) {
  const z = backZ + depth / 2;
  const bar = { cellSize: 3, ...boxOptions };
  for (const side of SIDES) {
    addBox(builder, {
      position: [(side * (width + barWidth)) / 2, -height / 2, z],
      size: [barWidth, height, depth],
      ...bar,
    });
    addBox(builder, {
      position: [0, (side * (height + barWidth) - barWidth) / 2, z],
      size: [width + 2 * barWidth, barWidth, depth],
      ...bar,
    });
  }
}
