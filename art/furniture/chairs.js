/** Every function adds the obstacle and the seats of its furniture, which faces +Z. */

import { addBox, addLathe, addRod } from '../scenes/kit/primitives.js';
import { PELVIS_INSET, SEAT_HEIGHT, SEAT_SPACING } from '../scenes/kit/seating.js';
import { multiplyColor } from '../scenes/math/colors.js';
import { SIDES } from '../scenes/math/points.js';
import { createRange } from '../scenes/math/scalars.js';
import { BRASS, GRAPHITE, OAK, WALNUT } from './finishes.js';
import { addCushion } from './roundedShapes.js';

const SOFA_DEPTH = 0.86;
const SOFA_ARM_WIDTH = 0.2;
const SOFA_LEG_HEIGHT = 0.13;

/** Adds four tapered legs whose tops span `width` and `depth`, and whose feet are `splay` farther out. */
export function addLegs(builder, { width, depth, height, radius = 0.022, splay = 0.04, color }) {
  for (const sideX of SIDES) {
    for (const sideZ of SIDES) {
      addRod(builder, {
        start: [sideX * (width / 2 + splay), 0, sideZ * (depth / 2 + splay)],
        end: [(sideX * width) / 2, height, (sideZ * depth) / 2],
        radius: radius * 0.65,
        endRadius: radius,
        color,
      });
    }
  }
}

export function addChair(builder, { position, yaw, color, legColor = OAK }) {
  const chair = builder.createChild({ position, yaw });
  // Shading by the normal keeps the form readable under uniform ambient light.
  const getColor = ({ normal }) => multiplyColor(color, 0.86 + 0.26 * normal.y);
  addLegs(chair, { width: 0.36, depth: 0.34, height: SEAT_HEIGHT - 0.07, color: legColor });
  addCushion(chair, {
    position: [0, SEAT_HEIGHT - 0.09, 0],
    size: [0.5, 0.09, 0.48],
    color: getColor,
  });
  for (const side of SIDES) {
    addRod(chair, {
      start: [side * 0.18, 0.42, -0.18],
      end: [side * 0.19, 0.62, -0.22],
      radius: 0.018,
      color: legColor,
    });
  }
  addLathe(chair, {
    profile: [
      [0.31, 0.58],
      [0.35, 0.83],
      [0.305, 0.84],
      [0.27, 0.58],
    ],
    startBearing: -64,
    endBearing: 64,
    segmentCount: 6,
    color: getColor,
  });
  chair.layout.addObstacle({ shape: { type: 'circle', z: -0.03, radius: 0.27 }, height: 0.84 });
  chair.layout.addSeat();
}

/** With a `seatCount` of 1 it is an armchair. `pillowColors` has up to two colours, for -X and +X. */
export function addSofa(builder, { position, yaw, seatCount, color, pillowColors = [], cellSize }) {
  const sofa = builder.createChild({ position, yaw });
  const innerWidth = seatCount * SEAT_SPACING;
  const width = innerWidth + 2 * SOFA_ARM_WIDTH;
  const upholstery = { color, cellSize };
  addLegs(sofa, {
    width: width - 0.2,
    depth: 0.62,
    height: SOFA_LEG_HEIGHT + 0.03,
    radius: 0.03,
    splay: 0.02,
    color: WALNUT,
  });
  addCushion(sofa, {
    position: [0, SOFA_LEG_HEIGHT, -0.01],
    size: [innerWidth + 0.06, 0.17, SOFA_DEPTH - 0.04],
    radius: 0.04,
    ...upholstery,
  });
  addCushion(sofa, {
    position: [0, SOFA_LEG_HEIGHT, -0.37],
    size: [width - 0.1, 0.66, 0.16],
    ...upholstery,
  });
  for (const side of SIDES) {
    addCushion(sofa, {
      position: [(side * (width - SOFA_ARM_WIDTH)) / 2, SOFA_LEG_HEIGHT, 0],
      size: [SOFA_ARM_WIDTH, 0.52, SOFA_DEPTH],
      ...upholstery,
    });
  }
  for (const index of createRange(seatCount)) {
    const x = (index + 0.5) * SEAT_SPACING - innerWidth / 2;
    addCushion(sofa, {
      position: [x, SEAT_HEIGHT - 0.16, 0.11],
      size: [SEAT_SPACING, 0.16, 0.66],
      ...upholstery,
    });
    addCushion(sofa, {
      position: [x, SEAT_HEIGHT, -0.14],
      size: [SEAT_SPACING, 0.44, 0.2],
      pitch: -12,
      ...upholstery,
    });
    sofa.layout.addSeat({ position: [x, 0, SOFA_DEPTH / 2 - PELVIS_INSET] });
  }
  pillowColors.forEach((pillowColor, index) => {
    const side = SIDES[index];
    addCushion(sofa, {
      position: [side * (innerWidth / 2 - 0.17), SEAT_HEIGHT, 0.1],
      size: [0.38, 0.36, 0.13],
      cellSize: 0.15,
      pitch: -20,
      yaw: -side * 32,
      color: pillowColor,
    });
  });
  sofa.layout.addObstacle({ shape: { type: 'box', width, depth: SOFA_DEPTH }, height: 0.9 });
}

export function addOttoman(builder, { position, yaw, color }) {
  const ottoman = builder.createChild({ position, yaw });
  addRod(ottoman, { end: [0, 0.07, 0], radius: 0.265, sideCount: 16, color: BRASS });
  addLathe(ottoman, {
    profile: [
      [0.26, 0.06],
      [0.295, 0.11],
      [0.3, 0.37],
      [0.28, 0.43],
      [0.22, SEAT_HEIGHT],
      [0, SEAT_HEIGHT],
    ],
    segmentCount: 16,
    color,
  });
  ottoman.layout.addObstacle({ shape: { type: 'circle', radius: 0.3 }, height: SEAT_HEIGHT });
  ottoman.layout.addSeat();
}

/** Adds an upholstered seat, 0.74 wide, with a timber back. Unnamed options are the upholstery's `Style`. */
export function addTheaterSeat(builder, { position, yaw, ...style }) {
  const seat = builder.createChild({ position, yaw });
  addCushion(seat, { position: [0, SEAT_HEIGHT - 0.14, 0.01], size: [0.58, 0.14, 0.5], ...style });
  const back = seat.createChild({ position: [0, 0.36, -0.25], pitch: -11 });
  addCushion(back, { size: [0.58, 0.68, 0.14], cellSize: 0.6, ...style });
  addBox(back, { position: [0, -0.1, -0.085], size: [0.54, 0.6, 0.05], color: OAK });
  for (const side of SIDES) {
    addBox(seat, { position: [side * 0.33, 0, -0.08], size: [0.05, 0.6, 0.42], color: GRAPHITE });
    addRod(seat, {
      start: [side * 0.33, 0.61, -0.31],
      end: [side * 0.33, 0.61, 0.16],
      radius: 0.04,
      endRadius: 0.03,
      color: OAK,
    });
  }
  seat.layout.addObstacle({ shape: { type: 'box', z: -0.1, width: 0.74, depth: 0.66 }, height: 1 });
  seat.layout.addSeat();
}
