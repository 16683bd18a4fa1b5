/** Small objects for tables and shelves. None is an obstacle. */

import { EMISSIVE_STYLE } from '../scenes/builder/styles.js';
import { BLUE } from '../scenes/kit/palette.js';
import { addBox, addLathe, addRectangle, addSphere } from '../scenes/kit/primitives.js';
import { mixColors } from '../scenes/math/colors.js';
import { getPolarPoint } from '../scenes/math/points.js';
import { createRange } from '../scenes/math/scalars.js';
import { DECOR_COLORS, MARBLE, WALNUT } from './finishes.js';
import { addRosette } from './plants.js';
import { addCylinder } from './roundedShapes.js';

const ALUMINIUM = '#c9cedb';

export function addVase(builder, { position, scale, color }) {
  addLathe(builder.createChild({ position, scale }), {
    profile: [
      [0.05, 0],
      [0.1, 0.08],
      [0.1, 0.16],
      [0.04, 0.26],
      [0.045, 0.33],
    ],
    segmentCount: 9,
    color,
  });
}

export function addSmallPlant(builder, { position, scale, potColor = MARBLE }) {
  const plant = builder.createChild({ position, scale });
  addCylinder(plant, {
    radius: 0.06,
    topRadius: 0.08,
    height: 0.12,
    segmentCount: 8,
    color: potColor,
  });
  addRosette(plant, { position: [0, 0.11, 0], length: 0.28, width: 0.09 });
}

export function addBookStack(builder, { position, bookCount = 3 }) {
  const { random } = builder;
  for (const index of createRange(bookCount)) {
    const book = builder.createChild({ position, yaw: random.getNumber(-14, 14) });
    addBox(book, {
      position: [0, index * 0.04, 0],
      size: [0.3 - index * 0.03, 0.04, 0.21],
      color: random.pickItem(DECOR_COLORS),
    });
  }
}

/** Adds upright books along X, centred on `position`, with their spines towards +Z. */
export function addBookRow(builder, { position, width }) {
  const { random } = builder;
  const row = builder.createChild({ position });
  const bookCount = Math.round(width / 0.075);
  const thickness = width / bookCount;
  for (const index of createRange(bookCount)) {
    addBox(row, {
      position: [(index + 0.5) * thickness - width / 2, 0, 0],
      size: [thickness * 0.92, random.getNumber(0.23, 0.34), random.getNumber(0.2, 0.25)],
      color: random.pickItem(DECOR_COLORS),
    });
  }
}

/** Adds an open laptop whose display faces +Z. */
export function addLaptop(builder, { position, yaw }) {
  const laptop = builder.createChild({ position, yaw });
  addBox(laptop, { size: [0.34, 0.02, 0.23], color: ALUMINIUM });
  const lid = laptop.createChild({ position: [0, 0.02, -0.115], pitch: -16 });
  addRectangle(lid, { position: [0, 0.115, -0.008], width: 0.34, height: 0.23, color: ALUMINIUM });
  addRectangle(lid, {
    position: [0, 0.118, 0.008],
    width: 0.31,
    height: 0.195,
    color: (vertex) => mixColors(BLUE, '#ffb8d8', vertex.position.x * 2 + vertex.position.y * 2),
    ...EMISSIVE_STYLE,
  });
}

export function addMug(builder, { position, color }) {
  addCylinder(builder, {
    position,
    radius: 0.036,
    topRadius: 0.045,
    height: 0.1,
    segmentCount: 7,
    color,
  });
}

export function addFruitBowl(builder, { position }) {
  const bowl = builder.createChild({ position });
  addLathe(bowl, {
    profile: [
      [0.08, 0],
      [0.18, 0.04],
      [0.22, 0.1],
    ],
    segmentCount: 12,
    color: WALNUT,
  });
  ['#ff9a2e', '#a9cf48', '#ff9a2e', '#e8503a'].forEach((color, index) => {
    addSphere(bowl, {
      position: getPolarPoint(0.09, index * 90, 0.11),
      radius: 0.06,
      detail: 0,
      color,
    });
  });
}
