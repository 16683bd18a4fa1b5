import { ACCENT_STYLE } from '../../builder/styles.js';
import { addCafeTable } from '../../kit/cafeTable.js';
import { addBanner } from '../../kit/fixtures.js';
import { addBush } from '../../kit/foliage.js';
import { FOLIAGE_PALETTES } from '../../kit/palette.js';
import { addCurvedHedge } from '../../kit/planters.js';
import { addCurvedBench } from '../../kit/seating.js';
import { addTree, addTreeLine } from '../../kit/trees.js';
import { SIDES, getPolarPoint } from '../../math/points.js';
import { createSteps } from '../../math/scalars.js';
import { CAMPUS_RADIUS, FORECOURT } from './dimensions.js';
import { SANDSTONE } from './palette.js';

const { deep, green, lime, pink } = FOLIAGE_PALETTES;

const TREES = [
  { position: [-6.6, 0, 25.6], height: 7.5, palette: green, leafCount: 1100 },
  { position: [-15, 0, 2.5], height: 8, palette: pink, leafCount: 1400 },
  { position: [19, 0, -2], height: 8.5, palette: green, leafCount: 800 },
  { position: [14.5, 0, 5], height: 6.5, palette: pink, leafCount: 1100 },
  { position: [-22, 0, -3], height: 9, palette: lime, leafCount: 560 },
  { position: [27, 0, -5], height: 9, palette: lime, leafCount: 560 },
  { position: [-17, 0, 22], height: 8, palette: pink, leafCount: 900 },
  { position: [17, 0, 22], height: 8, palette: lime, leafCount: 900 },
];

/** Bearings around the forecourt. They leave the paths and the direct line to the lab open. */
const FLOWER_BEDS = [
  { startBearing: 78, endBearing: 148 },
  { startBearing: 212, endBearing: 262 },
  { startBearing: 284, endBearing: 330 },
];

function addFlowerBed(forecourt, { startBearing, endBearing }) {
  const radius = FORECOURT.radius + 0.5;
  const bushCount = Math.round((endBearing - startBearing) / 6);
  createSteps(startBearing, endBearing, bushCount).forEach((bearing, index) =>
    addBush(forecourt, {
      position: getPolarPoint(radius, bearing),
      radius: forecourt.random.getNumber(0.44, 0.56),
      leafCount: 90,
      flowerColor: index % 3 === 0 ? '#ffffff' : '#a884ff',
    }),
  );
  const shape = {
    type: 'arc',
    innerRadius: radius - 0.3,
    outerRadius: radius + 0.3,
    startBearing,
    endBearing,
  };
  forecourt.layout.addObstacle({ shape, height: 0.5 });
}

export function addGardens(builder) {
  for (const tree of TREES) addTree(builder, tree);

  const forecourt = builder.createChild({ position: [0, 0, FORECOURT.z] });
  for (const flowerBed of FLOWER_BEDS) addFlowerBed(forecourt, flowerBed);
  for (const side of SIDES) {
    const bearing = 180 + side * 50;
    addCurvedBench(forecourt, {
      radius: 4.9,
      startBearing: bearing - 15,
      endBearing: bearing + 15,
      baseColor: SANDSTONE,
    });
    addCafeTable(builder, { position: [side * 11.5, 0, 22], parasolStyle: ACCENT_STYLE });
    addCafeTable(builder, { position: [side * 20.5, 0, 17.5], parasolStyle: ACCENT_STYLE });
    for (const x of [20, 26]) {
      addBanner(builder, { position: [side * x, 0, 9], yaw: side > 0 ? -30 : 210 });
    }
  }

  addCurvedHedge(builder, { radius: CAMPUS_RADIUS, startBearing: 41, endBearing: 319 });
  const trees = { minRadius: 43, maxRadius: 52, palettes: [green, lime, deep], leafCount: 130 };
  addTreeLine(builder, { treeCount: 10, startBearing: 34, endBearing: 96, ...trees });
  addTreeLine(builder, { treeCount: 3, startBearing: 128, endBearing: 148, ...trees });
  addTreeLine(builder, { treeCount: 3, startBearing: 212, endBearing: 232, ...trees });
  addTreeLine(builder, { treeCount: 10, startBearing: 264, endBearing: 326, ...trees });
}
