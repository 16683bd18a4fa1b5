import { ACCENT_STYLE, EMISSIVE_STYLE } from '../scenes/builder/styles.js';
import { WARM_LIGHT, WHITE } from '../scenes/kit/palette.js';
import { addBox, addLathe, addRod, addSphere, addTube } from '../scenes/kit/primitives.js';
import { SIDES } from '../scenes/math/points.js';
import { createSteps } from '../scenes/math/scalars.js';
import { addChair, addLegs } from './chairs.js';
import { BRASS, GRAPHITE, MARBLE, OAK, WALNUT } from './finishes.js';
import { addCushion, addSlab } from './roundedShapes.js';

export const TABLE_HEIGHT = 0.74;
export const COFFEE_TABLE_HEIGHT = 0.38;
export const COUNTER_HEIGHT = 1.02;

const TOP_THICKNESS = 0.045;
const DINING_SEAT_SPACING = 0.85;
const DINING_TABLE_DEPTH = 1.1;

/** The distance from a table's edge to the centre of a chair. */
const CHAIR_CLEARANCE = 0.34;

/** Adds a pedestal table and its obstacle. */
export function addRoundTable(
  builder,
  {
    position,
    radius,
    height = TABLE_HEIGHT,
    color = MARBLE,
    edgeColor = OAK,
    baseColor = GRAPHITE,
  },
) {
  const table = builder.createChild({ position });
  const undersideY = height - TOP_THICKNESS;
  const segmentCount = radius > 0.6 ? 28 : 18;
  addLathe(table, {
    profile: [
      [Math.min(radius * 0.7, 0.42), 0],
      [0.1, 0.06],
      [0.045, 0.16],
      [0.04, undersideY - 0.12],
      [0.14, undersideY],
    ],
    segmentCount: 12,
    color: baseColor,
  });
  addLathe(table, {
    profile: [
      [radius - 0.02, undersideY],
      [radius, height],
    ],
    segmentCount,
    color: edgeColor,
  });
  addLathe(table, {
    profile: [
      [radius, height],
      [radius * 0.55, height],
      [0, height],
    ],
    segmentCount,
    color,
  });
  table.layout.addObstacle({ shape: { type: 'circle', radius }, height });
}

/** Adds a pedestal table with a chair that faces it at each of `chairBearings`. */
export function addRoundTableSet(builder, { position, radius, chairBearings, chairColor }) {
  const group = builder.createChild({ position });
  addRoundTable(group, { radius });
  for (const bearing of chairBearings) {
    addChair(group.createPolarChild(radius + CHAIR_CLEARANCE, bearing), { color: chairColor });
  }
}

/** Adds a four-legged table along X, and its obstacle. */
export function addLongTable(
  builder,
  {
    position,
    yaw,
    width,
    depth,
    height = TABLE_HEIGHT,
    cornerRadius = 0.2,
    color = OAK,
    legColor = color,
  },
) {
  const table = builder.createChild({ position, yaw });
  const undersideY = height - TOP_THICKNESS;
  addLegs(table, {
    width: width - 0.45,
    depth: depth - 0.3,
    height: undersideY,
    radius: 0.04,
    color: legColor,
  });
  addSlab(table, {
    position: [0, undersideY, 0],
    size: [width, TOP_THICKNESS, depth],
    cornerRadius,
    ringCount: 3,
    color,
  });
  table.layout.addObstacle({ shape: { type: 'box', width, depth }, height });
}

/** Adds a table along X with `chairCountPerSide` chairs on each long side. */
export function addDiningSet(builder, { position, yaw, chairCountPerSide, color, chairColor }) {
  const group = builder.createChild({ position, yaw });
  const halfSpan = ((chairCountPerSide - 1) * DINING_SEAT_SPACING) / 2;
  addLongTable(group, { width: 2 * halfSpan + 1.15, depth: DINING_TABLE_DEPTH, color });
  for (const side of SIDES) {
    for (const x of createSteps(-halfSpan, halfSpan, chairCountPerSide)) {
      addChair(group, {
        position: [x, 0, side * (DINING_TABLE_DEPTH / 2 + CHAIR_CLEARANCE)],
        yaw: side > 0 ? 180 : 0,
        color: chairColor,
        legColor: color,
      });
    }
  }
}

/** Adds a counter with a slatted front towards +Z over an accent-coloured body, and its obstacle. */
export function addCounter(builder, { position, yaw, width, bodyStyle = ACCENT_STYLE }) {
  const counter = builder.createChild({ position, yaw });
  const depth = 0.76;
  const bodyHeight = COUNTER_HEIGHT - 0.06;
  addSlab(counter, {
    size: [width - 0.1, bodyHeight, depth - 0.16],
    cornerRadius: 0.28,
    ringCount: 1,
    rowCount: 3,
    ...bodyStyle,
  });
  addSlab(counter, {
    position: [0, bodyHeight, 0],
    size: [width, 0.06, depth],
    cornerRadius: 0.34,
    color: MARBLE,
  });
  for (const x of createSteps(
    0.36 - width / 2,
    width / 2 - 0.36,
    Math.round((width - 0.6) / 0.11),
  )) {
    addRod(counter, {
      start: [x, 0, 0.32],
      end: [x, bodyHeight - 0.06, 0.32],
      radius: 0.036,
      segmentCount: 2,
      color: OAK,
    });
  }
  addBox(counter, {
    position: [0, bodyHeight - 0.06, 0.33],
    size: [width - 0.64, 0.03, 0.06],
    cellSize: Infinity,
    color: WARM_LIGHT,
    ...EMISSIVE_STYLE,
  });
  counter.layout.addObstacle({ shape: { type: 'box', width, depth }, height: COUNTER_HEIGHT });
}

/** Adds a lectern for a presenter on its -Z side, and its obstacle. */
export function addLectern(builder, { position, yaw } = {}) {
  const lectern = builder.createChild({ position, yaw });
  addSlab(lectern, { size: [0.66, 0.05, 0.52], cornerRadius: 0.14, color: GRAPHITE });
  const body = lectern.createChild({ position: [0, 0.05, 0], pitch: 6 });
  addCushion(body, { size: [0.54, 1.04, 0.18], radius: 0.05, cellSize: 0.25, color: WHITE });
  addCushion(body, {
    position: [0, 0.14, 0.1],
    size: [0.38, 0.78, 0.06],
    cellSize: 0.25,
    ...ACCENT_STYLE,
  });
  addCushion(lectern, {
    position: [0, 1.06, 0.03],
    size: [0.7, 0.05, 0.46],
    pitch: -14,
    color: WALNUT,
  });
  const getMicrophonePoint = (fraction) => [
    0.24 - 0.1 * fraction ** 2,
    1.13 + 0.24 * Math.sin(fraction * 1.5),
    0.18 - 0.24 * fraction ** 2,
  ];
  addTube(lectern, {
    getPoint: getMicrophonePoint,
    radius: 0.008,
    segmentCount: 6,
    sideCount: 4,
    color: BRASS,
  });
  addSphere(lectern, {
    position: getMicrophonePoint(1),
    radius: 0.026,
    detail: 1,
    color: GRAPHITE,
  });
  lectern.layout.addObstacle({ shape: { type: 'box', width: 0.7, depth: 0.52 }, height: 1.15 });
}
