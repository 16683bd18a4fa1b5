import { addBookStack, addLaptop, addMug, addSmallPlant } from '../../../furniture/decor.js';
import { DECOR_COLORS, INDIGO, MUSTARD, TEAL, TERRACOTTA } from '../../../furniture/finishes.js';
import { addRingPendant } from '../../../furniture/lamps.js';
import { TABLE_HEIGHT, addRoundTableSet } from '../../../furniture/tables.js';
import { NAVY } from '../../kit/palette.js';
import { addBox, addRod } from '../../kit/primitives.js';
import { addText } from '../../kit/text.js';
import { mixColors } from '../../math/colors.js';
import { createSteps } from '../../math/scalars.js';
import { addRoundRug, addRug } from '../floors.js';
import { getRoofHeight } from './dimensions.js';

/** `[x, z, colour]` in the order of the table numbers. */
const TABLES = [
  [-3, -7, TEAL],
  [3, -7, TERRACOTTA],
  [-7.7, -4.6, MUSTARD],
  [7.7, -4.6, INDIGO],
  [-3, -2.2, INDIGO],
  [3, -2.2, MUSTARD],
  [-7.7, 0.2, TEAL],
  [7.7, 0.2, TERRACOTTA],
  [-3, 2.6, TERRACOTTA],
  [3, 2.6, TEAL],
];

/** The north side stays open, so that no chair has its back to the screen. */
const CHAIR_BEARINGS = createSteps(62, 298, 6);
const REGION_WIDTH = 4;
const NUMBER_CARD_Y = 0.2;
const PENDANT_HEIGHT = 5.6;

function addTableNumber(top, tableNumber) {
  addBox(top, { position: [0, NUMBER_CARD_Y, 0], size: [0.26, 0.26, 0.05], color: NAVY });
  addRod(top, { end: [0, NUMBER_CARD_Y, 0], radius: 0.04, endRadius: 0.012, color: NAVY });
  for (const yaw of [0, 180]) {
    addText(top.createChild({ yaw }), {
      text: String(tableNumber),
      fontSize: 0.2,
      position: [0, NUMBER_CARD_Y + 0.06, 0.035],
      color: '#ffffff',
    });
  }
}

function addWorkMaterials(top) {
  const { random } = top;
  addSmallPlant(top, { position: [0, 0, -0.45] });
  for (const bearing of CHAIR_BEARINGS) {
    const tableSector = top.createPolarChild(0.68, bearing);
    if (random.getNumber() < 0.45) addLaptop(tableSector, { yaw: random.getNumber(170, 190) });
    else addBookStack(tableSector, { bookCount: 1 });
    if (random.getNumber() < 0.4) {
      addMug(tableSector, { position: [0.26, 0, 0.02], color: random.pickItem(DECOR_COLORS) });
    }
  }
}

function addAisle(builder) {
  addRug(builder, {
    position: [0, 0, 2.2],
    width: 1.6,
    depth: 23.6,
    bands: [
      [0, '#8c88e8'],
      [0.1, '#fff8ee'],
      [0.15, '#a8a4f4'],
    ],
  });
  builder.addPointLight({
    position: [0, 5, 8.5],
    color: '#fff2e0',
    intensity: 7,
    range: 13,
    castsShadows: false,
  });
}

/** Adds ten tables of six. Each has a rug that marks its region. */
export function addTables(builder) {
  addAisle(builder);
  TABLES.forEach(([x, z, color], index) => {
    const tableNumber = index + 1;
    const table = builder.createChild({ position: [x, 0, z] });
    const rugColor = mixColors(color, '#ffffff', 0.36);
    const rugRadius = REGION_WIDTH / 2;
    addRoundRug(table, {
      bands: [
        [rugRadius, rugColor],
        [rugRadius - 0.12, '#fff8ee'],
        [rugRadius - 0.18, rugColor],
      ],
    });
    addRoundTableSet(table, { radius: 0.95, chairBearings: CHAIR_BEARINGS, chairColor: color });
    const top = table.createChild({ position: [0, TABLE_HEIGHT, 0] });
    addTableNumber(top, tableNumber);
    addWorkMaterials(top);
    addRingPendant(table, {
      position: [0, PENDANT_HEIGHT, 0],
      radius: 0.8,
      segmentCount: 20,
      cordLength: getRoofHeight(x) - PENDANT_HEIGHT + 0.2,
      style: { color },
    });
    table.addPointLight({
      position: [0, 4.2, 0],
      color: '#ffeed4',
      intensity: 5.5,
      range: 10,
      direction: [0, -1, 0],
      coneAngle: 60,
    });
    table.layout.addRegion({
      id: `table-${tableNumber}`,
      name: `Table ${tableNumber}`,
      kind: 'table',
      position: [0, -0.5, 0],
      size: [REGION_WIDTH, 3.5, REGION_WIDTH],
    });
  });
}
