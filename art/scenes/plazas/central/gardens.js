import { Layer } from '../../builder/styles.js';
import { addBanner, addLampPost } from '../../kit/fixtures.js';
import { FOLIAGE_PALETTES } from '../../kit/palette.js';
import { addCurvedHedge, addRoundPlanter } from '../../kit/planters.js';
import { addCurvedBench } from '../../kit/seating.js';
import { addCypress, addTree, addTreeLine } from '../../kit/trees.js';
import { getPolarPoint } from '../../math/points.js';
import { createSteps } from '../../math/scalars.js';
import { PLAZA_RADIUS } from './dimensions.js';

const { deep, green, violet } = FOLIAGE_PALETTES;

/** Trees across the pool from the spawn points are in the landmark layer, so the water reflects them. */
const TREES = [
  { radius: 32.3, bearing: 199, height: 7, palette: violet, leafCount: 760, layer: Layer.PROP },
  { radius: 32.3, bearing: 161, height: 7, palette: violet, leafCount: 760, layer: Layer.PROP },
  { radius: 24, bearing: 143, height: 6.8, palette: green, leafCount: 420, layer: Layer.PROP },
  { radius: 24, bearing: 232, height: 7.5, palette: green, leafCount: 400, layer: Layer.PROP },
  { radius: 25, bearing: 262, height: 8, palette: violet, leafCount: 380, layer: Layer.PROP },
  { radius: 25, bearing: 104, height: 8.6, palette: violet, leafCount: 560, layer: Layer.PROP },
  { radius: 23, bearing: 296, height: 8.6, palette: violet, leafCount: 560, layer: Layer.LANDMARK },
  { radius: 25, bearing: 319, height: 8, palette: green, leafCount: 420, layer: Layer.LANDMARK },
  { radius: 26, bearing: 39, height: 8, palette: violet, leafCount: 480, layer: Layer.LANDMARK },
];

function addPerimeter(builder) {
  addCurvedHedge(builder, { radius: PLAZA_RADIUS, startBearing: -167, endBearing: 167 });
  for (const bearing of createSteps(-156.25, 156.25, 26)) {
    const layer = Math.abs(bearing) < 70 ? Layer.LANDMARK : Layer.PROP;
    addCypress(builder.createChild({ layer }), {
      position: getPolarPoint(36, bearing),
      height: builder.random.getNumber(7, 9),
    });
  }
  addTreeLine(builder, {
    treeCount: 42,
    minRadius: 44,
    maxRadius: 52,
    startBearing: -154,
    endBearing: 154,
    palettes: [green, deep, green],
  });
}

export function addGardens(builder) {
  for (const { radius, bearing, layer, ...tree } of TREES) {
    const planter = builder.createPolarChild(radius, bearing, { layer });
    addRoundPlanter(planter, { radius: 1.6, flowerColor: '#ffffff' });
    addTree(planter, tree);
  }
  const props = builder.createChild({ layer: Layer.PROP });
  for (const bearing of [120, 150, 222, 250, 290, 320]) {
    addCurvedBench(props, { radius: 19.9, startBearing: bearing - 8, endBearing: bearing + 8 });
  }
  for (const bearing of [45, 135, 225, 315]) {
    addLampPost(builder, { position: getPolarPoint(18.9, bearing) });
  }
  for (const bearing of [112, 125, 137, 150, 210, 223, 235, 248, 273, 298]) {
    addBanner(props.createPolarChild(33.7, bearing), { yaw: -90 });
  }
  addPerimeter(builder);
}
