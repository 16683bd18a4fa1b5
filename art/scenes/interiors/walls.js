/** Wall surfaces in the XY plane of a builder, facing +Z. `x` is a centre and `y` a bottom edge. */

import { MathUtils } from 'three';
import { GRAPHITE } from '../../furniture/finishes.js';
import { Shading } from '../builder/styles.js';
import { addArch } from '../kit/architecture.js';
import { createGrid } from '../kit/geometry.js';
import { WHITE } from '../kit/palette.js';
import { addBox, addRectangle, addRod } from '../kit/primitives.js';
import { multiplyColor } from '../math/colors.js';
import { SIDES } from '../math/points.js';
import { createRange, createSteps } from '../math/scalars.js';

const WINDOW_BAR_STYLE = { color: GRAPHITE, shading: Shading.PRELIT };
const GLAZING_BAR_WIDTH = 0.07;

/** At a flute's left edge, its ridge and its right edge. */
const FLUTE_BRIGHTNESS = [0.45, 1.1, 0.85];

export function addWallPanel(
  builder,
  { x = 0, y = 0, z = 0, width, height, cellSize = 0.5, ...style },
) {
  addRectangle(builder, {
    position: [x, y + height / 2, z],
    width,
    height,
    columnCount: Math.ceil(width / cellSize),
    rowCount: Math.ceil(height / cellSize),
    ...style,
  });
}

/** Adds a wall panel between two curves, which are functions of x. */
export function addShapedPanel(
  builder,
  { width, getBottomY, getTopY, columnCount, rowCount, ...style },
) {
  const geometry = createGrid(columnCount, rowCount, ({ columnFraction, rowFraction }) => {
    const x = (columnFraction - 0.5) * width;
    return [x, MathUtils.lerp(getBottomY(x), getTopY(x), rowFraction), 0];
  });
  builder.addGeometry(geometry, style);
}

/** Adds adjacent vertical timber flutes, each of a slightly different shade. */
export function addFlutedPanel(
  builder,
  { x = 0, y = 0, z = 0, width, height, fluteWidth = 0.2, rowCount = 4, color, layer },
) {
  const fluteCount = Math.round(width / fluteWidth);
  for (const index of createRange(fluteCount)) {
    const fluteColor = builder.random.darkenColor(color, 0.25);
    const geometry = createGrid(2, rowCount, ({ column, columnFraction, rowFraction }) => [
      x + ((index + columnFraction) / fluteCount - 0.5) * width,
      y + rowFraction * height,
      z + (column === 1 ? fluteWidth * 0.16 : 0),
    ]);
    builder.addGeometry(geometry, {
      color: (vertex) =>
        multiplyColor(fluteColor, FLUTE_BRIGHTNESS[vertex.index % FLUTE_BRIGHTNESS.length]),
      layer,
    });
  }
}

/** Adds the frame of a glass wall: `paneCount + 1` mullions, and a rail at each of `railHeights`. */
export function addGlazingBars(builder, { width, height, paneCount, railHeights }) {
  for (const x of createSteps(-width / 2, width / 2, paneCount + 1)) {
    addBox(builder, {
      position: [x, 0, 0],
      size: [GLAZING_BAR_WIDTH, height, 0.18],
      cellSize: 3,
      color: GRAPHITE,
    });
  }
  for (const y of railHeights) {
    addBox(builder, {
      position: [0, y, 0],
      size: [width, GLAZING_BAR_WIDTH, 0.1],
      cellSize: 7,
      color: GRAPHITE,
    });
  }
}

function addArchedWindowBars(builder, { width, height }) {
  const radius = width / 2;
  const springY = height - radius;
  const addBar = (start, end) =>
    addRod(builder, { start, end, radius: 0.035, ...WINDOW_BAR_STYLE });
  for (const x of [-radius / 2, 0, radius / 2]) addBar([x, 0, 0], [x, springY, 0]);
  for (const y of createSteps(0.03, springY, 4)) addBar([-radius, y, 0], [radius, y, 0]);
  for (const angle of createSteps(Math.PI / 4, (3 * Math.PI) / 4, 3)) {
    addBar([0, springY, 0], [radius * Math.cos(angle), springY + radius * Math.sin(angle), 0]);
  }
}

/** Adds a section of wall around an arched `opening` of `{ width, height, sillHeight }`. */
export function addArchedWindowBay(builder, { x, width, height, opening, cellSize = 0.9, color }) {
  const bay = builder.createChild({ position: [x, 0, 0] });
  const radius = opening.width / 2;
  const pierWidth = width / 2 - radius;
  const springY = opening.sillHeight + opening.height - radius;
  for (const side of SIDES) {
    addWallPanel(bay, {
      x: side * (radius + pierWidth / 2),
      width: pierWidth,
      height,
      cellSize,
      color,
    });
  }
  addWallPanel(bay, { width: opening.width, height: opening.sillHeight, cellSize, color });
  addShapedPanel(bay, {
    width: opening.width,
    getBottomY: (offset) => springY + Math.sqrt((radius + 0.1) ** 2 - offset ** 2),
    getTopY: () => height,
    columnCount: 10,
    rowCount: 2,
    color,
  });
  const frame = bay.createChild({ position: [0, opening.sillHeight, 0] });
  addArch(frame, {
    width: opening.width,
    height: opening.height,
    thickness: 0.16,
    depth: 0.3,
    cornerSegmentCount: 5,
    color: WHITE,
  });
  addBox(frame, {
    position: [0, -0.08, 0],
    size: [opening.width + 0.5, 0.08, 0.44],
    cellSize: 3,
    color: WHITE,
  });
  addArchedWindowBars(frame, opening);
}
