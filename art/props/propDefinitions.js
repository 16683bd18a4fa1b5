/**
 * @typedef {object} PropDefinition
 * @property {string} id The base name of the output files. Saved layouts refer to it.
 * @property {string} name Shown in the world editor.
 * @property {string} category
 * @property {(builder: import('../scenes/builder/sceneBuilder.js').SceneBuilder, options: object) => void} addContent
 * @property {object} options The second argument of `addContent`.
 */

import { addBookshelf } from '../furniture/bookshelf.js';
import { addChair, addOttoman, addSofa, addTheaterSeat } from '../furniture/chairs.js';
import { addStandingScreen, addWhiteboard } from '../furniture/displayStands.js';
import {
  DUSK_COLORS,
  INDIGO,
  LINEN,
  MUSTARD,
  OAK,
  TEAL,
  TERRACOTTA,
  WALNUT,
} from '../furniture/finishes.js';
import { addArcLamp, addFloorLamp } from '../furniture/lamps.js';
import { addSlatPartition } from '../furniture/partition.js';
import { addPlanterBox, addPottedFig, addPottedPalm } from '../furniture/plants.js';
import {
  COFFEE_TABLE_HEIGHT,
  COUNTER_HEIGHT,
  addCounter,
  addDiningSet,
  addLectern,
  addLongTable,
  addRoundTable,
  addRoundTableSet,
} from '../furniture/tables.js';
import {
  addExhibitionBooth,
  addStagePlatform,
  addMeetingBooth,
  addRollUpBanner,
} from '../furniture/venueFurniture.js';
import { addRoundPlanter } from '../scenes/kit/planters.js';
import { addBench } from '../scenes/kit/seating.js';
import { addTree } from '../scenes/kit/trees.js';
import { ORIGIN } from '../scenes/math/points.js';
import { createSteps } from '../scenes/math/scalars.js';

function addSeatRow(builder, style) {
  for (const x of createSteps(-1.52, 1.52, 5)) {
    addTheaterSeat(builder, { position: [x, 0, 0], ...style });
  }
}

function addPlantedTree(builder) {
  addRoundPlanter(builder, { position: ORIGIN, radius: 0.9, flowerColor: '#ffffff' });
  addTree(builder, { position: ORIGIN, height: 4.2, leafCount: 900 });
}

const PROPS_BY_CATEGORY = {
  seating: [
    ['chair', 'Chair', addChair, { color: TEAL }],
    ['armchair', 'Armchair', addSofa, { seatCount: 1, color: MUSTARD, cellSize: 0.2 }],
    [
      'sofa',
      'Sofa',
      addSofa,
      { seatCount: 3, color: INDIGO, pillowColors: [MUSTARD, LINEN], cellSize: 0.3 },
    ],
    ['ottoman', 'Ottoman', addOttoman, { color: TERRACOTTA }],
    ['bench', 'Bench', addBench, { length: 2.5, seatStyle: { color: OAK, cellSize: 0.4 } }],
    ['seatRow', 'Row of seats', addSeatRow, { color: INDIGO }],
  ],
  tables: [
    [
      'cafeTable',
      'Café table',
      addRoundTableSet,
      { radius: 0.55, chairBearings: [0, 120, 240], chairColor: TERRACOTTA },
    ],
    ['meetingTable', 'Meeting table', addDiningSet, { chairCountPerSide: 3, chairColor: INDIGO }],
    [
      'coffeeTable',
      'Coffee table',
      addLongTable,
      { width: 1.3, depth: 0.7, height: COFFEE_TABLE_HEIGHT, cornerRadius: 0.3, color: WALNUT },
    ],
    [
      'standingTable',
      'Standing table',
      addRoundTable,
      { radius: 0.42, height: COUNTER_HEIGHT, color: OAK },
    ],
    ['receptionDesk', 'Reception desk', addCounter, { width: 2.6 }],
  ],
  presenting: [
    ['screen', 'Screen', addStandingScreen, { id: 'screen', name: 'Screen', width: 3.2 }],
    ['lectern', 'Lectern', addLectern],
    ['stage', 'Stage', addStagePlatform, { width: 6, depth: 3.6 }],
    ['whiteboard', 'Whiteboard', addWhiteboard],
    ['banner', 'Banner', addRollUpBanner, { colors: DUSK_COLORS }],
  ],
  structures: [
    [
      'expoBooth',
      'Expo booth',
      addExhibitionBooth,
      { width: 4.4, depth: 3.2, height: 3.1, colors: DUSK_COLORS },
    ],
    ['meetingBooth', 'Meeting booth', addMeetingBooth, { color: TEAL, sofaColor: LINEN }],
    ['partition', 'Partition', addSlatPartition, { width: 2.4 }],
    ['bookshelf', 'Bookshelf', addBookshelf, { bayCount: 2 }],
  ],
  plants: [
    ['fig', 'Fiddle-leaf fig', addPottedFig, { potColor: TERRACOTTA }],
    ['palm', 'Palm', addPottedPalm, { potColor: INDIGO }],
    ['planter', 'Planter', addPlanterBox, { width: 1.8, color: LINEN }],
    ['tree', 'Tree', addPlantedTree],
  ],
  lighting: [
    ['floorLamp', 'Floor lamp', addFloorLamp],
    ['arcLamp', 'Arc lamp', addArcLamp],
  ],
};

/** @type {PropDefinition[]} */
export const PROP_DEFINITIONS = Object.entries(PROPS_BY_CATEGORY).flatMap(([category, rows]) =>
  rows.map(([id, name, addContent, options = {}]) => ({ id, name, category, addContent, options })),
);
