/** Furniture groups against a wall that lies in the XY plane of a builder and faces +Z. */

import { addOttoman, addSofa } from '../../furniture/chairs.js';
import { addBookStack, addFruitBowl, addMug, addSmallPlant } from '../../furniture/decor.js';
import {
  BRASS,
  DECOR_COLORS,
  GRAPHITE,
  LINEN,
  MUSTARD,
  OAK,
  TERRACOTTA,
} from '../../furniture/finishes.js';
import { addFloorLamp } from '../../furniture/lamps.js';
import { addPottedPalm } from '../../furniture/plants.js';
import { addCushion } from '../../furniture/roundedShapes.js';
import {
  COFFEE_TABLE_HEIGHT,
  COUNTER_HEIGHT,
  addCounter,
  addRoundTable,
} from '../../furniture/tables.js';
import { Layer } from '../builder/styles.js';
import { addArch } from '../kit/architecture.js';
import { WARM_LIGHT } from '../kit/palette.js';
import { addBox } from '../kit/primitives.js';
import { addText } from '../kit/text.js';
import { SIDES } from '../math/points.js';
import { createSteps } from '../math/scalars.js';
import { addCabinets } from './cabinets.js';
import { addSconce } from './wallFixtures.js';
import { addFlutedPanel } from './walls.js';

const BAR_ALCOVE = { width: 5, height: 3.6 };
const BAR_WORKTOP_HEIGHT = 0.92;

/** Adds a sofa with a table, two ottomans, a lamp and a palm, about 5.5 wide. */
export function addSofaGroup(wall, { x, color }) {
  const group = wall.createChild({ position: [x, 0, 0], layer: Layer.PROP });
  addSofa(group, {
    position: [0, 0, 0.8],
    seatCount: 3,
    color,
    pillowColors: [MUSTARD, LINEN],
    cellSize: 0.9,
  });
  addRoundTable(group, {
    position: [0, 0, 2.4],
    radius: 0.5,
    height: COFFEE_TABLE_HEIGHT,
    baseColor: BRASS,
  });
  addBookStack(group, { position: [0, COFFEE_TABLE_HEIGHT, 2.4] });
  for (const side of SIDES) {
    addOttoman(group, {
      position: [side * 1.4, 0, 2.5],
      yaw: -side * 100,
      color: side > 0 ? MUSTARD : TERRACOTTA,
    });
  }
  addFloorLamp(group, { position: [-2.1, 0, 0.8], intensity: 1.4 });
  addPottedPalm(group, { position: [2.3, 0, 1], scale: 1.3 });
}

function addEspressoMachine(builder) {
  addCushion(builder, {
    position: [0, 0.26, 0],
    size: [0.8, 0.24, 0.46],
    radius: 0.06,
    color: TERRACOTTA,
  });
  addBox(builder, { position: [0, 0, -0.1], size: [0.72, 0.28, 0.22], color: GRAPHITE });
  for (const side of SIDES) addMug(builder, { position: [side * 0.18, 0, 0.12], color: LINEN });
}

export function addCoffeeBar(wall, { x, color }) {
  const bar = wall.createChild({ position: [x, 0, 0] });
  addFlutedPanel(bar, { ...BAR_ALCOVE, z: 0.12, rowCount: 3, color });
  addArch(bar.createChild({ position: [0, 0, 0.35] }), {
    ...BAR_ALCOVE,
    cornerRadius: 0.4,
    cornerSegmentCount: 4,
    thickness: 0.2,
    depth: 0.8,
    color: OAK,
  });
  addText(bar, {
    text: 'COFFEE',
    fontSize: 0.55,
    letterSpacing: 0.2,
    position: [0, 2.7, 0.24],
    color: '#fff1d4',
  });
  bar.addPointLight({
    position: [0, 3, 1.4],
    color: WARM_LIGHT,
    intensity: 3,
    castsShadows: false,
  });

  const fittings = bar.createChild({ layer: Layer.PROP });
  addCabinets(fittings, {
    position: [0, 0, 0.15],
    doorCount: 8,
    height: BAR_WORKTOP_HEIGHT,
    color: LINEN,
    topColor: OAK,
  });
  addEspressoMachine(fittings.createChild({ position: [-0.9, BAR_WORKTOP_HEIGHT, 0.48] }));
  addBox(fittings, { position: [0, 1.85, 0.3], size: [3, 0.05, 0.26], color: OAK });
  for (const mugX of createSteps(-1.3, 0.6, 8)) {
    addMug(fittings, {
      position: [mugX, 1.9, 0.34],
      color: fittings.random.pickItem(DECOR_COLORS),
    });
  }
  addSmallPlant(fittings, { position: [1.15, 1.9, 0.32], scale: 1.5 });
  for (const side of SIDES) addSconce(fittings, { position: [side * 2, 2.2, 0.14] });
  addCounter(fittings, { position: [0, 0, 2.3], width: 3.8 });
  addFruitBowl(fittings, { position: [1, COUNTER_HEIGHT, 2.3] });
}
