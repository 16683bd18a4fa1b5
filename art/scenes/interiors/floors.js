import { getRoundedRectanglePoints } from '../kit/geometry.js';
import { addGroundPolygon, addGroundRing } from '../kit/ground.js';
import { mixColors } from '../math/colors.js';
import { clampValue, createRange } from '../math/scalars.js';

/** Covers a room's floor with chevron parquet, each board a random mix of the two `colors`. */
export function addParquet(builder, { width, depth, columnCount, boardWidth, colors, alpha }) {
  const columnWidth = width / columnCount;
  const slant = columnWidth * 0.8;
  const clampZ = (z) => clampValue(z, -depth / 2, depth / 2);
  for (const column of createRange(columnCount)) {
    const minX = column * columnWidth - width / 2;
    const [lowX, highX] =
      column % 2 === 0 ? [minX, minX + columnWidth] : [minX + columnWidth, minX];
    for (let z = -depth / 2 - slant; z < depth / 2; z += boardWidth) {
      const points = [
        [lowX, 0, clampZ(z)],
        [lowX, 0, clampZ(z + boardWidth)],
        [highX, 0, clampZ(z + slant + boardWidth)],
        [highX, 0, clampZ(z + slant)],
      ];
      addGroundPolygon(builder, {
        points,
        color: mixColors(...colors, builder.random.getNumber()),
        alpha,
      });
    }
  }
}

/** Adds a rug of nested rounded rectangles. `bands` has `[inset, color]` pairs, outermost first. */
export function addRug(builder, { position, width, depth, bands }) {
  const rug = builder.createChild({ position });
  for (const [inset, color] of bands) {
    const outline = getRoundedRectanglePoints(
      width - 2 * inset,
      depth - 2 * inset,
      Math.max(0.7 - inset, 0.1),
    );
    addGroundPolygon(rug, { points: outline.map(([x, z]) => [x, 0, z]), color });
  }
}

/** Adds a rug of concentric discs. `bands` has `[radius, color]` pairs, outermost first. */
export function addRoundRug(builder, { position, bands }) {
  const rug = builder.createChild({ position });
  for (const [outerRadius, color] of bands) {
    addGroundRing(rug, { outerRadius, segmentCount: 48, color });
  }
}
