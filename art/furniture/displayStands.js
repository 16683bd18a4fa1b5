/** Displays on two posts, which face +Z. Every function adds its obstacle. */

import { Layer } from '../scenes/builder/styles.js';
import { addFrame } from '../scenes/kit/frame.js';
import { WHITE } from '../scenes/kit/palette.js';
import { addBox, addRectangle, addRod } from '../scenes/kit/primitives.js';
import { addScreen } from '../scenes/kit/screen.js';
import { SIDES } from '../scenes/math/points.js';
import { createRange, createSteps } from '../scenes/math/scalars.js';
import { GRAPHITE, MIDNIGHT, OAK } from './finishes.js';
import { addCushion } from './roundedShapes.js';

const NOTE_COLORS = ['#ffd84d', '#ff9db4', '#7fdcc8', '#a9b6ff'];

/** Adds two posts on feet, `width` apart, and the obstacle between them. */
function addStand(builder, { width, height, radius }) {
  const depth = 0.3 + radius * 8;
  for (const side of SIDES) {
    const x = (side * width) / 2;
    addRod(builder, {
      start: [x, 0.04, 0],
      end: [x, height, 0],
      radius,
      sideCount: 6,
      color: GRAPHITE,
    });
    addBox(builder, { position: [x, 0, 0], size: [radius * 2.6, 0.05, depth], color: GRAPHITE });
  }
  builder.layout.addObstacle({ shape: { type: 'box', width, depth: 0.3 }, height });
}

/** Adds columns of sticky notes under headings, centred on the origin and facing +Z. */
function addStickyNotes(builder, { width, height }) {
  const { random } = builder;
  const style = { layer: Layer.DECAL };
  createSteps(0.32 - width / 2, width / 2 - 0.32, Math.round(width / 0.55)).forEach((x, column) => {
    const headingY = height / 2 - 0.14;
    addRectangle(builder, {
      position: [x, headingY, 0],
      width: 0.36,
      height: 0.035,
      color: MIDNIGHT,
      ...style,
    });
    for (const index of createRange(Math.floor(random.getNumber(3, 9)))) {
      const position = [
        x + SIDES[index % 2] * 0.1,
        headingY - 0.19 - Math.floor(index / 2) * 0.2,
        0,
      ];
      const note = builder.createChild({ position, roll: random.getNumber(-7, 7) });
      addRectangle(note, {
        width: 0.16,
        height: 0.16,
        color: NOTE_COLORS[column % NOTE_COLORS.length],
        ...style,
      });
    }
  });
}

export function addWhiteboard(builder, { position, yaw, width = 1.8 } = {}) {
  const whiteboard = builder.createChild({ position, yaw });
  const height = 1.15;
  addStand(whiteboard, { width: width + 0.14, height: 2, radius: 0.025 });
  const board = whiteboard.createChild({ position: [0, 1.4, -0.03] });
  addFrame(board, { width, height, barWidth: 0.05, depth: 0.07, color: OAK });
  addBox(board, {
    position: [0, -height / 2, 0.02],
    size: [width, height, 0.03],
    cellSize: Infinity,
    color: WHITE,
  });
  addStickyNotes(board.createChild({ position: [0, 0, 0.06] }), { width, height });
}

/** Adds a display on a stand, and the layout's screen. */
export function addStandingScreen(builder, { position, yaw, id, name, width }) {
  const stand = builder.createChild({ position, yaw });
  const bottomY = 0.9;
  addStand(stand, { width: width * 0.6, height: bottomY - 0.03, radius: 0.05 });
  addScreen(stand, {
    id,
    name,
    position: [0, bottomY + (width * 9) / 32, 0.08],
    width,
    depth: 0.16,
    bezelWidth: 0.06,
    lightIntensity: 0,
  });
  addCushion(stand, {
    position: [0, bottomY - 0.24, 0.06],
    size: [width * 0.7, 0.12, 0.14],
    color: OAK,
  });
}
