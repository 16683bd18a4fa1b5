import { addBox } from '../scenes/kit/primitives.js';
import { createRange, createSteps } from '../scenes/math/scalars.js';
import { addBookRow, addBookStack, addSmallPlant, addVase } from './decor.js';
import { DECOR_COLORS, OAK } from './finishes.js';

const SHELF_SPACING = 0.48;
const SHELF_BAY_WIDTH = 0.85;
const SHELF_DEPTH = 0.36;
const BOARD_THICKNESS = 0.04;

function addShelfContents(bay, variantIndex) {
  const color = bay.random.pickItem(DECOR_COLORS);
  const variants = [
    () => addBookRow(bay, { position: [-0.08, 0, 0.03], width: 0.6 }),
    () => {
      addVase(bay, { position: [0.2, 0, 0.04], color });
      addBookStack(bay, { position: [-0.17, 0, 0.04] });
    },
    () => addBookRow(bay, { position: [0.15, 0, 0.03], width: 0.45 }),
    () => addSmallPlant(bay, { position: [0.05, 0, 0.06], potColor: color }),
    () => {
      addBookRow(bay, { position: [-0.23, 0, 0.03], width: 0.3 });
      addVase(bay, { position: [0.18, 0, 0.04], scale: 0.8, color });
    },
  ];
  variants[variantIndex % variants.length]();
}

/** Adds open shelves along X that face +Z and hold books, vases and plants, and their obstacle. */
export function addBookshelf(builder, { position, yaw, bayCount, shelfCount = 4, color = OAK }) {
  const shelves = builder.createChild({ position, yaw });
  const width = bayCount * SHELF_BAY_WIDTH;
  const baseY = 0.08;
  const height = baseY + shelfCount * SHELF_SPACING + BOARD_THICKNESS;
  for (const x of createSteps(-width / 2, width / 2, bayCount + 1)) {
    addBox(shelves, {
      position: [x, 0, 0],
      size: [BOARD_THICKNESS, height, SHELF_DEPTH],
      cellSize: 0.8,
      color,
    });
  }
  for (const row of createRange(shelfCount + 1)) {
    for (const column of createRange(bayCount)) {
      const x = (column + 0.5) * SHELF_BAY_WIDTH - width / 2;
      const y = baseY + row * SHELF_SPACING;
      addBox(shelves, {
        position: [x, y, 0],
        size: [SHELF_BAY_WIDTH - BOARD_THICKNESS, BOARD_THICKNESS, SHELF_DEPTH],
        color,
      });
      if (row < shelfCount) {
        addShelfContents(
          shelves.createChild({ position: [x, y + BOARD_THICKNESS, 0] }),
          row * 2 + column,
        );
      }
    }
  }
  shelves.layout.addObstacle({ shape: { type: 'box', width, depth: SHELF_DEPTH }, height });
}
