import { ACCENT_STYLE, Layer } from '../../builder/styles.js';
import { addCafeTable } from '../../kit/cafeTable.js';
import { addBanner } from '../../kit/fixtures.js';
import { addFountain } from '../../kit/fountain.js';
import { addGroundRing } from '../../kit/ground.js';
import { FOLIAGE_PALETTES } from '../../kit/palette.js';
import { addHedge, addLongPlanter, addRoundPlanter } from '../../kit/planters.js';
import { addTree } from '../../kit/trees.js';
import { SIDES } from '../../math/points.js';
import { createRange } from '../../math/scalars.js';
import { PLAZA_SIZE } from './paving.js';

const FOUNTAIN_RADIUS = 3.6;

/** `[x, z]` positions on the +X half of the plaza. The other half mirrors them. */
const TREE_POSITIONS = [
  [15, -15],
  [21, -7],
  [20, 6],
  [11, 26.4],
  [29, 27],
];
const TABLE_POSITIONS = [
  [19, 23.5],
  [24, 19],
  [27, 11],
];

function addPlazaHalf(builder, side) {
  for (const index of createRange(3)) {
    addBanner(builder, {
      position: [side * (12.4 + index * 2.6), 0, index * 3.6 - 8],
      yaw: side > 0 ? 0 : 180,
      height: 7.5,
    });
  }
  for (const [x, z] of TREE_POSITIONS) {
    const position = [side * x, 0, z];
    addRoundPlanter(builder, { position, radius: 1.5, flowerColor: '#ffffff' });
    addTree(builder, { position, height: 7.6, palette: FOLIAGE_PALETTES.lime, leafCount: 640 });
  }
  for (const z of [6.5, 13.5]) {
    addLongPlanter(builder, {
      position: [side * 3.75, 0, z],
      width: 0.9,
      length: 4,
      flowerColor: '#ffffff',
      leafCount: 44,
    });
  }
  for (const [x, z] of TABLE_POSITIONS) {
    addCafeTable(builder, { position: [side * x, 0, z], parasolStyle: ACCENT_STYLE });
  }

  const fountain = builder.createChild({ position: [side * 27, 0, -15] });
  addGroundRing(fountain, {
    outerRadius: FOUNTAIN_RADIUS,
    segmentCount: 28,
    color: '#1c86d8',
    alpha: 0.8,
  });
  addFountain(fountain, { radius: FOUNTAIN_RADIUS, jetCount: 8, jetHeight: 2.4 });
}

export function addLandscaping(builder) {
  const props = builder.createChild({ layer: Layer.PROP });
  for (const side of SIDES) addPlazaHalf(props, side);
  for (const quadrant of createRange(4)) {
    addHedge(props.createPolarChild(PLAZA_SIZE / 2, quadrant * 90), { length: PLAZA_SIZE - 0.7 });
  }
}
