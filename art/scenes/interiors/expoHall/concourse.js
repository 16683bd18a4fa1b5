import { TorusGeometry } from 'three';
import { addWavePattern } from '../../../furniture/artwork.js';
import {
  BRASS,
  DESERT_COLORS,
  DUSK_COLORS,
  GLACIER_COLORS,
  LINEN,
  OCEAN_COLORS,
  TEAL,
} from '../../../furniture/finishes.js';
import { addCord } from '../../../furniture/lamps.js';
import { addMeetingBooth } from '../../../furniture/venueFurniture.js';
import { Layer } from '../../builder/styles.js';
import { createGlossyStyle } from '../../kit/glossyStyle.js';
import { FOLIAGE_PALETTES } from '../../kit/palette.js';
import { addRoundPlanter } from '../../kit/planters.js';
import { addSphere } from '../../kit/primitives.js';
import { addTree } from '../../kit/trees.js';
import { SIDES } from '../../math/points.js';
import { addPlantWall } from '../wallFixtures.js';
import { BAY_WIDTH, ROOM } from './dimensions.js';

const BANNERS = [
  [13, DUSK_COLORS],
  [6.5, OCEAN_COLORS],
  [-6.5, DESERT_COLORS],
  [-13, GLACIER_COLORS],
];

/** Adds three rings that turn slowly around an orb. */
function addMobile(builder) {
  const mobile = builder.createChild({ position: [0, 11.6, 0], layer: Layer.ANIMATED });
  addCord(mobile, [0, 0, 0], 5.4);
  addSphere(mobile, {
    radius: 0.8,
    detail: 3,
    ...createGlossyStyle(builder.environment, { tint: '#6a3cff' }),
  });
  [
    [1.4, 55, 0.3],
    [2, 68, -0.2],
    [2.6, 104, 0.12],
  ].forEach(([radius, pitch, spin], index) => {
    const ring = mobile.createChild({ pitch, yaw: index * 110, motion: { spin } });
    ring.addGeometry(
      new TorusGeometry(radius, 0.09, 4, 32),
      createGlossyStyle(builder.environment, { tint: BRASS, reflectivity: 0.2 }),
    );
  });
}

function addHangingBanner(builder, position, colors) {
  const banner = builder.createChild({ position });
  const height = 5;
  addWavePattern(banner, { width: 2, height, colors });
  for (const side of SIDES) addCord(banner, [side * 0.9, height / 2, 0], 3.2);
}

export function addConcourse(builder) {
  addMobile(builder);
  for (const side of SIDES) {
    for (const [z, colors] of BANNERS) addHangingBanner(builder, [side * 8.6, 10, z], colors);
    for (const [x, z, palette] of [
      [13.6, 3.25, FOLIAGE_PALETTES.lime],
      [13.6, -3.25, FOLIAGE_PALETTES.violet],
    ]) {
      const position = [side * x, 0, z];
      addRoundPlanter(builder, { position, radius: 1.4, flowerColor: '#ffffff' });
      addTree(builder, { position, height: 7, palette, leafCount: 340 });
    }
  }
}

/** Furnishes the two end bays of a side wall. `southSign` is the sign of x at its south end. */
export function addCornerBays(wall, southSign) {
  const furniture = wall.createChild({ layer: Layer.PROP });
  const southX = (southSign * (ROOM.depth - BAY_WIDTH)) / 2;
  addMeetingBooth(furniture, { position: [southX, 0, 1.45], color: TEAL, sofaColor: LINEN });
  addPlantWall(furniture, { position: [-southX, 2.3, 0], width: 4, height: 3 });
}
