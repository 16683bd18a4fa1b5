import { RingGeometry } from 'three';
import { ACCENT_STYLE, DECAL_STYLE, Layer, Shading } from '../../builder/styles.js';
import { addArch, addArchWall, getArchPoints } from '../../kit/architecture.js';
import { addPlatform, addSolidBox, addStairs } from '../../kit/blocks.js';
import { addGlowSprite, addNeonTube } from '../../kit/glow.js';
import { addRectangle, addRod } from '../../kit/primitives.js';
import { addScreen } from '../../kit/screen.js';
import { addBenchRows } from '../../kit/seating.js';
import { mixColors } from '../../math/colors.js';
import { SIDES } from '../../math/points.js';
import { createRange, createSteps } from '../../math/scalars.js';
import { CYAN, METAL_COLOR, PINK, PURPLE, STAGE_COLOR } from './palette.js';
import { addRigging } from './rigging.js';

const FLOOR_HEIGHT = 1.1;
const FRONT_Z = 4.5;
const BACK_WALL_Z = -3.2;
const STEP_COUNT = 3;
const TREAD_DEPTH = 0.4;
const SHELL_COLORS = [PINK, '#c840ff', PURPLE, CYAN];

function addDeck(builder) {
  addPlatform(builder, {
    size: [22.2, FLOOR_HEIGHT, 2 * FRONT_Z],
    cellSize: 2.3,
    color: '#4a4284',
  });
  addStairs(builder, {
    position: [0, 0, FRONT_Z],
    width: 7,
    height: FLOOR_HEIGHT,
    stepCount: STEP_COUNT,
    treadDepth: TREAD_DEPTH,
    cellSize: 3,
    color: STAGE_COLOR,
  });
  for (const index of createRange(STEP_COUNT + 1)) {
    const y = FLOOR_HEIGHT * (1 - index / (STEP_COUNT + 1)) - 0.04;
    const position = [0, y, FRONT_Z + index * TREAD_DEPTH + 0.02];
    addRectangle(builder, {
      position,
      width: 7,
      height: 0.05,
      color: mixColors(CYAN, '#ffffff', 0.3),
      ...DECAL_STYLE,
    });
  }
  for (const side of SIDES) {
    const points = [3.6, 11].map((x) => [side * x, FLOOR_HEIGHT - 0.05, FRONT_Z + 0.12]);
    addNeonTube(builder, { points, color: PINK, radius: 0.04, halfWidth: 0.5 });
    builder.addPointLight({
      position: [side * 6, 2.5, 7.5],
      color: PINK,
      intensity: 16,
      range: 12,
    });
  }
}

function addShells(deck) {
  SHELL_COLORS.forEach((color, index) => {
    const radius = 10 - index * 0.95;
    const shell = deck.createChild({ position: [0, 0, 3 - index * 1.8] });
    const opening = { width: 2 * radius, height: radius + 1.4, cornerSegmentCount: 12 };
    addArch(shell, {
      ...opening,
      thickness: 1.05,
      depth: 1.8,
      color: '#4a3c8c',
      innerStyle: { color: '#6a5ab0' },
    });
    addNeonTube(shell, {
      points: getArchPoints(opening).map(([x, y]) => [x, y, 1.03]),
      color,
      radius: 0.07,
      halfWidth: 0.85,
      alpha: 0.85,
      motion: { fade: 0.35, phase: index },
    });
    for (const angle of createSteps(0.17, Math.PI - 0.17, 5)) {
      const position = [(radius - 1) * Math.cos(angle), 1.4 + (radius - 1) * Math.sin(angle), 1.4];
      shell.addPointLight({ position, color, intensity: 3.5, range: 6 });
    }
  });
}

function addBackWall(deck) {
  addArchWall(deck.createChild({ position: [0, 0, BACK_WALL_Z] }), {
    width: 15,
    height: 9,
    color: ({ position }) => mixColors('#3a1290', '#0c0838', position.y / 8),
    shading: Shading.PRELIT,
  });
  const rear = deck.createChild({ position: [0, 0, BACK_WALL_Z - 0.3], yaw: 180 });
  SHELL_COLORS.forEach((color, index) => {
    const radius = 6.4 - index * 1.4;
    const outline = getArchPoints({ width: 2 * radius, height: radius + 1.4 });
    addNeonTube(rear, { points: outline.map(([x, y]) => [x, y, 0]), color });
  });
  rear.addPointLight({ position: [0, 2, 3], color: PINK, intensity: 16, range: 12 });
}

function addEquipment(deck) {
  for (const x of [-7.9, -6.5, 6.5, 7.9]) {
    addSolidBox(deck, { position: [x, 0, 3.2], size: [1.3, 1.3, 1], color: '#25204a' });
    deck.addGeometry(new RingGeometry(0.38, 0.44, 14).translate(x, 0.65, 3.73), {
      color: CYAN,
      ...DECAL_STYLE,
    });
  }
  addSolidBox(deck, { position: [0, 0, 0.4], size: [3.2, 1, 1], color: '#1a1548' });
  for (const fraction of createSteps(0, 1, 13)) {
    const height = deck.random.getNumber(0.2, 0.75);
    const position = [(fraction - 0.5) * 2.64, 0.12 + height / 2, 0.93];
    addRectangle(deck, {
      position,
      width: 0.13,
      height,
      color: mixColors(CYAN, PINK, fraction),
      ...DECAL_STYLE,
    });
  }
  deck.addPointLight({ position: [0, 3, 3], color: '#e8d0ff', intensity: 18 });
}

function addTitleSign(builder) {
  const sign = builder.createChild({ position: [0, 15, 3.9], layer: Layer.PROP });
  for (const side of SIDES) {
    addRod(sign, {
      start: [side * 4, -1.4, 0],
      end: [side * 4, 0, 0],
      radius: 0.05,
      color: METAL_COLOR,
    });
  }
  addNeonTube(sign, {
    points: SIDES.map((side) => [side * 8.6, 0, 0]),
    color: PINK,
    radius: 0.05,
    halfWidth: 0.5,
  });
  const halo = sign.createChild({ position: [0, 1, -0.4], scale: [4, 1, 1] });
  addGlowSprite(halo, { radius: 3, color: PINK, alpha: 0.45, planeCount: 1, segmentCount: 16 });
  sign.layout.addSign({
    role: 'title',
    position: [0, 1.15, 0.1],
    width: 18,
    height: 2.2,
    textColor: '#fff0fb',
  });
}

function addAudienceSeats(builder) {
  addBenchRows(builder.createChild({ position: [0, 0, -8] }), {
    radii: createSteps(16, 23, 6),
    aisleWidth: 2.2,
    benchLength: 4.85,
    baseColor: METAL_COLOR,
    seatStyle: ACCENT_STYLE,
  });
  for (const side of SIDES) {
    builder.addPointLight({
      position: [side * 3.4, 3.4, 12],
      color: '#e0d0ff',
      intensity: 12,
      range: 9,
    });
    builder.addPointLight({
      position: [side * 3.4, 0.8, 17.2],
      color: side > 0 ? CYAN : PINK,
      intensity: 4,
      range: 6,
    });
  }
}

/** Adds the stage at the builder's origin, facing +Z, and the benches of its audience. */
export function addConcertStage(builder) {
  const deck = builder.createChild({ position: [0, FLOOR_HEIGHT, 0] });
  addDeck(builder);
  addShells(deck);
  addBackWall(deck);
  addEquipment(deck);
  addScreen(deck, { position: [0, 4.1, -2.6], width: 9.6, lightColor: PINK });
  deck.layout.setStage({ position: [0, 0, 2.8] });
  addRigging(builder);
  addTitleSign(builder);
  addAudienceSeats(builder);
}
