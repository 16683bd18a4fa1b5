/** Buildings outside the hedge, which close the views away from the library. */

import { CircleGeometry } from 'three';
import { DECAL_STYLE, EMISSIVE_STYLE } from '../../builder/styles.js';
import { WHITE } from '../../kit/palette.js';
import { addBox, addRectangle } from '../../kit/primitives.js';
import { createRange, createSteps } from '../../math/scalars.js';
import { INK_BLUE, SANDSTONE } from './palette.js';
import { addDome, addTiledRoof, addWindow } from './roofs.js';

const HALL_WIDTH = 20;
const HALL_HEIGHT = 8.4;
const HALL_DEPTH = 8;
const HALL_BEARINGS = [112, 163, 197, 248];
const TOWER_WIDTH = 5.2;
const TOWER_HEIGHT = 16.5;

function addHall(builder) {
  addBox(builder, { size: [HALL_WIDTH, HALL_HEIGHT, HALL_DEPTH], cellSize: 4.2, color: SANDSTONE });
  for (const y of [4.1, HALL_HEIGHT]) {
    addBox(builder, {
      position: [0, y, 0],
      size: [HALL_WIDTH + 0.6, 0.3, HALL_DEPTH + 0.6],
      cellSize: 11,
      color: WHITE,
    });
  }
  addTiledRoof(builder, {
    position: [0, HALL_HEIGHT + 0.3, 0],
    width: HALL_WIDTH + 1,
    depth: HALL_DEPTH + 1,
    height: 3.4,
  });
  for (const x of createSteps(-8.1, 8.1, 7)) {
    for (const y of [2.3, 6.3]) {
      addWindow(builder, { position: [x, y, HALL_DEPTH / 2 + 0.06], width: 1.25, height: 2.4 });
    }
  }
}

function addClockFace(builder) {
  const addMark = (degrees, { radius, ...size }) =>
    addRectangle(builder.createChild({ roll: -degrees }), {
      position: [0, radius, 0.05],
      ...size,
      color: '#ffe9b0',
      ...DECAL_STYLE,
    });
  builder.addGeometry(new CircleGeometry(1.7, 28), { color: INK_BLUE, ...EMISSIVE_STYLE });
  for (const hour of createRange(12)) addMark(hour * 30, { radius: 1.4, width: 0.1, height: 0.3 });
  addMark(305, { radius: 0.35, width: 0.16, height: 0.9 });
  addMark(60, { radius: 0.5, width: 0.11, height: 1.25 });
}

function addClockTower(builder) {
  const frontZ = TOWER_WIDTH / 2;
  addBox(builder, {
    size: [TOWER_WIDTH, TOWER_HEIGHT, TOWER_WIDTH],
    cellSize: 3,
    color: SANDSTONE,
  });
  for (const y of [11.4, TOWER_HEIGHT]) {
    addBox(builder, {
      position: [0, y, 0],
      size: [TOWER_WIDTH + 0.7, 0.4, TOWER_WIDTH + 0.7],
      cellSize: 6,
      color: WHITE,
    });
  }
  addWindow(builder, { position: [0, 2.2, frontZ + 0.06], width: 2.2, height: 4.4 });
  addWindow(builder, { position: [0, 8.2, frontZ + 0.06], width: 1.25, height: 3 });
  addClockFace(builder.createChild({ position: [0, 14.1, frontZ + 0.3] }));
  addDome(builder.createChild({ position: [0, TOWER_HEIGHT + 0.4, 0], scale: [0.46, 0.6, 0.46] }), {
    ribCount: 8,
  });
}

export function addColleges(builder) {
  for (const bearing of HALL_BEARINGS) {
    const hall = builder.createPolarChild(46, bearing);
    addHall(hall);
    // The facades face away from the sun, so a fill light stands in for bounce from the plaza.
    hall.addPointLight({
      position: [0, 13, 11],
      direction: [0, -0.8, -1],
      coneAngle: 80,
      color: '#ffe6c0',
      intensity: 75,
      range: 40,
      castsShadows: false,
    });
  }
  addClockTower(builder.createPolarChild(45, 180));
}
