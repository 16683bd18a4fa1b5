import { TorusGeometry } from 'three';
import { addPainting, addWavePattern } from '../../../furniture/artwork.js';
import {
  BRASS,
  DESERT_COLORS,
  DUSK_COLORS,
  GLACIER_COLORS,
  INDIGO,
  LINEN,
  OCEAN_COLORS,
  TEAL,
  TERRACOTTA,
} from '../../../furniture/finishes.js';
import { addCord } from '../../../furniture/lamps.js';
import { addPottedFig } from '../../../furniture/plants.js';
import { addRoundTableSet } from '../../../furniture/tables.js';
import { addMeetingBooth } from '../../../furniture/venueFurniture.js';
import { ACCENT_STYLE, Layer } from '../../builder/styles.js';
import { addArch } from '../../kit/architecture.js';
import { createGlossyStyle } from '../../kit/glossyStyle.js';
import { addGroundDiamond, addGroundRectangle, addGroundRing } from '../../kit/ground.js';
import { FOLIAGE_PALETTES, NAVY } from '../../kit/palette.js';
import { addRoundPlanter } from '../../kit/planters.js';
import { addSphere } from '../../kit/primitives.js';
import { addTree } from '../../kit/trees.js';
import { SIDES } from '../../math/points.js';
import { createRange, createSteps } from '../../math/scalars.js';
import { addRug } from '../floors.js';
import { addCoffeeBar, addSofaGroup } from '../lounges.js';
import { addDoors, addPlantWall, addSconce } from '../wallFixtures.js';
import { BAY_WIDTH, ROOM } from './dimensions.js';

const TILE_SIZE = 2;
const FLOOR_ALPHA = 0.85;
const INLAY = { color: '#39407e', alpha: 0.92 };
const BANNERS = [
  [13, DUSK_COLORS],
  [6.5, OCEAN_COLORS],
  [-6.5, DESERT_COLORS],
  [-13, GLACIER_COLORS],
];
const MEDALLION_Z = 11;
const MEDALLION_RINGS = [
  [3.5, 3.7, INLAY.color],
  [2.7, 3.2, '#8f8cf0'],
  [1.9, 2.4, '#c9a0ee'],
  [1.1, 1.6, '#ffb4b4'],
  [0, 0.8, BRASS],
];

export function addFloor(builder) {
  for (const column of createRange(ROOM.width / TILE_SIZE)) {
    for (const row of createRange(ROOM.depth / TILE_SIZE)) {
      addGroundRectangle(builder, {
        x: (column + 0.5) * TILE_SIZE - ROOM.width / 2,
        z: (row + 0.5) * TILE_SIZE - ROOM.depth / 2,
        width: TILE_SIZE,
        depth: TILE_SIZE,
        color: builder.random.darkenColor((column + row) % 2 === 0 ? '#f6f2ee' : '#e6e3e8', 0.05),
        alpha: FLOOR_ALPHA,
      });
    }
  }
  for (const side of SIDES)
    addGroundRectangle(builder, { x: side * 3, z: 8.25, width: 0.16, depth: 35.5, ...INLAY });
  for (const z of createSteps(-7, 25, 17)) addGroundDiamond(builder, { z, radius: 0.22, ...INLAY });
  const medallion = builder.createChild({ position: [0, 0, MEDALLION_Z] });
  addGroundRing(medallion, { outerRadius: 3.6, segmentCount: 48, color: '#faf7f4' });
  for (const [innerRadius, outerRadius, color] of MEDALLION_RINGS)
    addGroundRing(medallion, { innerRadius, outerRadius, segmentCount: 48, color });
}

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

export function addEntrance(wall) {
  for (const side of SIDES) addDoors(wall, { position: [side * 1.6, 0, 0], width: 2.4 });
  addArch(wall.createChild({ position: [0, 0, 0.3] }), {
    width: 7,
    height: 4.4,
    cornerRadius: 0.8,
    thickness: 0.4,
    depth: 0.6,
    ...ACCENT_STYLE,
  });
  wall.layout.addSign({
    role: 'logo',
    position: [0, 3.65, 0.15],
    width: 3.6,
    height: 1.1,
    textColor: NAVY,
  });
  addSconce(wall, { position: [0, 2, 0.1], height: 0.9, intensity: 1.6 });
  addRug(wall, {
    position: [0, 0, 2],
    width: 7,
    depth: 2.6,
    bands: [
      [0, INLAY.color],
      [0.16, '#ffffff'],
      [0.22, '#8f8cf0'],
    ],
  });
  addCoffeeBar(wall, { x: -9, color: TEAL });
  addSofaGroup(wall, { x: 9, color: INDIGO });
  const furniture = wall.createChild({ layer: Layer.PROP });
  for (const side of SIDES)
    addPottedFig(furniture, { position: [side * 4.9, 0, 0.9], scale: 1.5, potColor: TERRACOTTA });
  addPainting(furniture, {
    position: [9.6, 2.8, 0.1],
    width: 7,
    height: 2.4,
    addPattern: addWavePattern,
    colors: DUSK_COLORS,
  });
  for (const position of [
    [-11, 0, 5.8],
    [-7, 0, 5.6],
  ]) {
    addRoundTableSet(furniture, {
      position,
      radius: 0.55,
      chairBearings: [20, 140, 260],
      chairColor: TERRACOTTA,
    });
  }
}
