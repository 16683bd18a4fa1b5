/** Stages and exhibition stands that face +Z. Every function adds its surfaces and obstacles. */

import { ACCENT_STYLE, Layer } from '../scenes/builder/styles.js';
import { addArch } from '../scenes/kit/architecture.js';
import { addSolidBox } from '../scenes/kit/blocks.js';
import { createGrid } from '../scenes/kit/geometry.js';
import { WARM_LIGHT, WHITE } from '../scenes/kit/palette.js';
import { addBox, addRod } from '../scenes/kit/primitives.js';
import { SIDES } from '../scenes/math/points.js';
import { clampValue, createRange } from '../scenes/math/scalars.js';
import { addPainting, addWavePattern } from './artwork.js';
import { addSofa } from './chairs.js';
import { addSmallPlant } from './decor.js';
import { GRAPHITE, MARBLE, OAK } from './finishes.js';
import { BULB_STYLE, addGlobeLight } from './lamps.js';
import { addCushion, addSlab } from './roundedShapes.js';
import { COUNTER_HEIGHT, addCounter, addRoundTable } from './tables.js';

export const LOW_STAGE_HEIGHT = 0.36;

const FLOORBOARD_WIDTH = 0.22;

/** Adds floorboards along Z that cover a rounded rectangle centred on the origin. */
function addFloorboards(builder, { width, depth, cornerRadius, color = OAK }) {
  const boardCount = Math.round(width / FLOORBOARD_WIDTH);
  for (const index of createRange(boardCount)) {
    const board = createGrid(1, Math.ceil(depth / 0.7), ({ column, rowFraction }) => {
      const x = ((index + column) / boardCount - 0.5) * width;
      const cornerX = clampValue(Math.abs(x) - width / 2 + cornerRadius, 0, cornerRadius);
      const inset = cornerRadius - Math.sqrt(cornerRadius ** 2 - cornerX ** 2);
      return [x, 0, (0.5 - rowFraction) * (depth - 2 * inset)];
    });
    builder.addGeometry(board, {
      color: builder.random.darkenColor(color, 0.22),
      layer: Layer.PROP,
    });
  }
}

/** Adds a timber platform with a lit edge. At the default `height` it needs no stairs. */
export function addStagePlatform(
  builder,
  { position, width, depth, height = LOW_STAGE_HEIGHT, cornerRadius = 0.6 },
) {
  const stage = builder.createChild({ position });
  const outline = { cornerRadius, cornerSegmentCount: 6, ringCount: 0 };
  addSlab(stage, { size: [width - 0.2, height - 0.12, depth - 0.2], ...outline, ...ACCENT_STYLE });
  addSlab(stage, {
    position: [0, height - 0.12, 0],
    size: [width - 0.12, 0.04, depth - 0.12],
    ...outline,
    ...BULB_STYLE,
  });
  addSlab(stage, {
    position: [0, height - 0.08, 0],
    size: [width - 0.1, 0.07, depth - 0.1],
    ...outline,
    color: OAK,
  });
  addFloorboards(stage.createChild({ position: [0, height, 0] }), { width, depth, cornerRadius });
  stage.layout.addSurface({ shape: { type: 'box', width, depth }, y: height });
}

/**
 * Adds a back wall with a mural, a lit portal frame and a counter. `colors` are the mural's, dark
 * to light, and the second one also paints the wall and the counter.
 */
export function addExhibitionBooth(builder, { width, depth, height, colors }) {
  const color = colors[1];
  const backZ = 0.1 - depth / 2;
  addSolidBox(builder, {
    position: [0, 0, backZ],
    size: [width - 0.4, height - 0.2, 0.16],
    cellSize: 0.9,
    color,
  });
  addArch(builder.createChild({ position: [0, 0, backZ + 0.5] }), {
    width: width - 0.5,
    height: height - 0.25,
    cornerRadius: 0.4,
    cornerSegmentCount: 4,
    thickness: 0.25,
    depth: 1.2,
    color: WHITE,
    innerStyle: { color: OAK },
  });
  addBox(builder, {
    position: [0, height - 0.31, backZ + 0.9],
    size: [width - 1.5, 0.06, 0.08],
    cellSize: Infinity,
    ...BULB_STYLE,
  });
  builder.addPointLight({
    position: [0, height - 0.9, backZ + 1.2],
    color: WARM_LIGHT,
    intensity: 2.4,
    range: 5,
    castsShadows: false,
  });
  addPainting(builder, {
    position: [0, height * 0.55, backZ + 0.08],
    width: width * 0.62,
    height: height * 0.44,
    addPattern: addWavePattern,
    colors,
    frameColor: WHITE,
  });
  const counter = builder.createChild({
    position: [1.1 - width / 2, 0, depth / 2 - 0.45],
    layer: Layer.PROP,
  });
  addCounter(counter, { width: 1.6, bodyStyle: { color } });
  addSmallPlant(counter, { position: [-0.45, COUNTER_HEIGHT, 0] });
}

/** Adds two facing sofas and a table inside a rounded shell. */
export function addMeetingBooth(builder, { position, yaw, color, sofaColor }) {
  const booth = builder.createChild({ position, yaw });
  const opening = { width: 3, height: 2.35 };
  const depth = 2.2;
  addArch(booth, {
    ...opening,
    cornerRadius: 0.3,
    cornerSegmentCount: 4,
    thickness: 0.14,
    depth,
    color: OAK,
    innerStyle: { color },
  });
  addSolidBox(booth, {
    position: [0, 0, 0.06 - depth / 2],
    size: [opening.width, opening.height, 0.06],
    cellSize: 0.8,
    color,
  });
  booth.layout.addObstacle({
    shape: { type: 'box', width: opening.width, depth },
    y: opening.height,
    height: 0.14,
  });
  for (const side of SIDES) {
    addSofa(booth, {
      position: [side * 1.04, 0, 0.04],
      yaw: -side * 90,
      seatCount: 2,
      color: sofaColor,
      cellSize: 2,
    });
  }
  addRoundTable(booth, { position: [0, 0, -0.62], radius: 0.3, height: 0.55 });
  addGlobeLight(booth, {
    position: [0, 1.8, -0.5],
    radius: 0.14,
    cordLength: 0.55,
    intensity: 1.8,
  });
}

/** Adds a roll-up banner with a wave pattern of `colors`. */
export function addRollUpBanner(builder, { position, yaw, colors }) {
  const banner = builder.createChild({ position, yaw });
  const width = 0.85;
  addCushion(banner, { size: [width + 0.06, 0.1, 0.26], cellSize: 1, color: MARBLE });
  addRod(banner, { start: [0, 0.1, -0.08], end: [0, 2.1, -0.04], radius: 0.012, color: GRAPHITE });
  addBox(banner, { position: [0, 2.1, -0.02], size: [width + 0.02, 0.03, 0.06], color: MARBLE });
  addWavePattern(banner.createChild({ position: [0, 1.1, 0] }), { width, height: 2, colors });
  banner.layout.addObstacle({ shape: { type: 'box', width, depth: 0.26 }, height: 2.1 });
}
