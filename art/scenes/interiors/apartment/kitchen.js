import {
  addBookRow,
  addFruitBowl,
  addMug,
  addSmallPlant,
  addVase,
} from '../../../furniture/decor.js';
import {
  BRASS,
  DECOR_COLORS,
  GRAPHITE,
  LINEN,
  MARBLE,
  MUSTARD,
  OAK,
  SAGE,
  TERRACOTTA,
  WALNUT,
} from '../../../furniture/finishes.js';
import { addGlobeLight } from '../../../furniture/lamps.js';
import { addPottedFig } from '../../../furniture/plants.js';
import { addCylinder, addSlab } from '../../../furniture/roundedShapes.js';
import {
  COUNTER_HEIGHT,
  TABLE_HEIGHT,
  addCounter,
  addDiningSet,
} from '../../../furniture/tables.js';
import { Layer } from '../../builder/styles.js';
import { WARM_LIGHT } from '../../kit/palette.js';
import { addBox, addLathe, addTube } from '../../kit/primitives.js';
import { SIDES } from '../../math/points.js';
import { createSteps } from '../../math/scalars.js';
import { CABINET_DOOR_WIDTH, addCabinets } from '../cabinets.js';
import { addRug } from '../floors.js';
import { addFlutedPanel } from '../walls.js';
import { ROOM } from './dimensions.js';

const CABINET_COLOR = '#2f6d72';
const WORKTOP_HEIGHT = 0.92;
const WORKTOP_DOOR_COUNT = 8;
const WORKTOP_WIDTH = WORKTOP_DOOR_COUNT * CABINET_DOOR_WIDTH;

/** Above the follow camera, which would otherwise pass through the pendants. */
const PENDANT_HEIGHT = 3.15;

function addPendantRow(builder) {
  for (const x of [-1, 0, 1]) {
    addGlobeLight(builder, {
      position: [x, PENDANT_HEIGHT, 0],
      radius: 0.19,
      cordLength: ROOM.height - PENDANT_HEIGHT,
    });
  }
  builder.addPointLight({
    position: [0, PENDANT_HEIGHT - 0.3, 0],
    color: WARM_LIGHT,
    intensity: 4.2,
  });
}

function addHob(worktop) {
  addSlab(worktop, { size: [0.85, 0.02, 0.48], cornerRadius: 0.04, ringCount: 1, color: GRAPHITE });
  addCylinder(worktop, {
    position: [-0.18, 0.02, 0],
    radius: 0.14,
    height: 0.15,
    color: TERRACOTTA,
  });
  addLathe(worktop, {
    profile: [
      [0, 1],
      [0.46, 1],
      [0.46, 1.12],
      [0.24, 1.5],
      [0.17, 1.9],
      [0.17, 3],
      [0.17, ROOM.height - WORKTOP_HEIGHT],
    ],
    segmentCount: 14,
    color: BRASS,
  });
}

function addSink(worktop) {
  addSlab(worktop, { size: [0.7, 0.015, 0.4], cornerRadius: 0.08, ringCount: 1, color: '#8d94a8' });
  const getPoint = (fraction) => [0, 0.4 * Math.sin(fraction * 2.3), 0.22 * fraction ** 2 - 0.22];
  addTube(worktop, { getPoint, radius: 0.018, segmentCount: 8, color: BRASS });
}

function addOpenShelves(builder) {
  for (const y of [0, 0.55]) {
    addBox(builder, {
      position: [0, y - 0.05, 0],
      size: [1.6, 0.05, 0.28],
      cellSize: 0.6,
      color: OAK,
    });
  }
  for (const x of createSteps(-0.6, 0, 4)) {
    addMug(builder, { position: [x, 0, 0.04], color: builder.random.pickItem(DECOR_COLORS) });
  }
  addVase(builder, { position: [0.5, 0, 0], color: MUSTARD });
  addBookRow(builder, { position: [0.4, 0.55, 0], width: 0.45 });
  addSmallPlant(builder, { position: [-0.45, 0.55, 0], scale: 1.4, potColor: TERRACOTTA });
}

/** Adds a kitchen against a wall that faces +Z, and its island. */
export function addKitchen(wall) {
  addCabinets(wall, {
    doorCount: WORKTOP_DOOR_COUNT,
    height: WORKTOP_HEIGHT,
    color: CABINET_COLOR,
  });
  const fittings = wall.createChild({ layer: Layer.PROP });
  addFlutedPanel(fittings, {
    y: WORKTOP_HEIGHT,
    z: 0.05,
    width: WORKTOP_WIDTH,
    height: 2,
    fluteWidth: 0.16,
    rowCount: 3,
    color: '#ffe4d2',
  });
  for (const side of SIDES) {
    addCabinets(wall, {
      position: [side * (WORKTOP_WIDTH / 2 + CABINET_DOOR_WIDTH + 0.02), 0, 0],
      doorCount: 2,
      height: 2.92,
      color: OAK,
      topColor: OAK,
    });
    addOpenShelves(fittings.createChild({ position: [side * 1.5, 1.75, 0.22] }));
    wall.addPointLight({
      position: [side * 1.4, 1.5, 0.6],
      color: WARM_LIGHT,
      intensity: 0.7,
      range: 3,
      castsShadows: false,
    });
  }
  addHob(fittings.createChild({ position: [0, WORKTOP_HEIGHT, 0.38] }));
  addSink(fittings.createChild({ position: [-1.5, WORKTOP_HEIGHT, 0.38] }));

  const island = fittings.createChild({ position: [0, 0, 2.5] });
  addCounter(island, { width: 3.6 });
  addFruitBowl(island, { position: [-0.8, COUNTER_HEIGHT, 0] });
  addSmallPlant(island, { position: [1.1, COUNTER_HEIGHT, 0], scale: 1.5 });
  addPendantRow(island);
}

export function addDiningArea(builder) {
  addRug(builder, {
    width: 4.4,
    depth: 3.2,
    bands: [
      [0, SAGE],
      [0.16, LINEN],
      [0.22, SAGE],
    ],
  });
  addDiningSet(builder, { chairCountPerSide: 3, color: WALNUT, chairColor: MUSTARD });
  addSmallPlant(builder, { position: [0, TABLE_HEIGHT, 0], scale: 1.2 });
  for (const side of SIDES) {
    for (const x of [-0.85, 0, 0.85]) {
      addCylinder(builder, {
        position: [x, TABLE_HEIGHT, side * 0.34],
        radius: 0.1,
        topRadius: 0.14,
        height: 0.025,
        color: MARBLE,
      });
    }
  }
  addPendantRow(builder);
  addPottedFig(builder, { position: [3.2, 0, -2], scale: 1.15, potColor: MUSTARD });
}
