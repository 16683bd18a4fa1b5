import { addPainting, addTilePattern, addWavePattern } from '../../../furniture/artwork.js';
import { addBookshelf } from '../../../furniture/bookshelf.js';
import { addSofa } from '../../../furniture/chairs.js';
import { addBookStack, addSmallPlant, addVase } from '../../../furniture/decor.js';
import {
  BLUSH,
  DESERT_COLORS,
  DUSK_COLORS,
  GRAPHITE,
  LINEN,
  MIDNIGHT,
  MUSTARD,
  OAK,
  OCEAN_COLORS,
  TEAL,
  TERRACOTTA,
  WALNUT,
} from '../../../furniture/finishes.js';
import { BULB_STYLE, addFloorLamp, addGlobeLight } from '../../../furniture/lamps.js';
import { addPottedFig, addPottedPalm } from '../../../furniture/plants.js';
import { Layer, Shading } from '../../builder/styles.js';
import { NAVY, WARM_LIGHT } from '../../kit/palette.js';
import { addBox, addRod } from '../../kit/primitives.js';
import { SIDES } from '../../math/points.js';
import { createSteps } from '../../math/scalars.js';
import { addCabinets } from '../cabinets.js';
import { addRoundRug, addRug } from '../floors.js';
import { addCurtain, addDoors, addSconce } from '../wallFixtures.js';
import { addGlazingBars, addWallPanel } from '../walls.js';
import { PLASTER, ROOM } from './dimensions.js';

const SKYLIGHT_HALF_WIDTH = 2.1;
const SIDEBOARD_HEIGHT = 0.8;
const BEAM_OFFSETS = createSteps(-7.65, 7.65, 7);

/** Adds a beamed ceiling with a glazed ridge along its centre. */
export function addCeiling(builder) {
  const { width, depth, height } = ROOM;
  const panelWidth = width / 2 - SKYLIGHT_HALF_WIDTH;
  const ceiling = builder.createChild({ position: [0, height, -depth / 2], pitch: 90 });
  const ridgeY = height + 1.1;
  const barStyle = { radius: 0.04, color: GRAPHITE, shading: Shading.PRELIT };
  for (const side of SIDES) {
    const edgeX = side * SKYLIGHT_HALF_WIDTH;
    addWallPanel(ceiling, {
      x: edgeX + (side * panelWidth) / 2,
      width: panelWidth,
      height: depth,
      cellSize: 0.9,
      color: PLASTER,
    });
    addBox(builder, {
      position: [edgeX, height - 0.12, 0],
      size: [0.2, 0.4, depth],
      cellSize: 2.6,
      color: PLASTER,
    });
    addBox(builder, {
      position: [edgeX - side * 0.13, height - 0.08, 0],
      size: [0.05, 0.05, depth - 3],
      cellSize: Infinity,
      ...BULB_STYLE,
    });
    for (const z of BEAM_OFFSETS) {
      addRod(builder, { start: [edgeX, height + 0.25, z], end: [0, ridgeY, z], ...barStyle });
      builder.addPointLight({
        position: [side * 3.2, height - 1.1, z],
        color: WARM_LIGHT,
        intensity: 0.75,
        range: 7,
        castsShadows: false,
      });
    }
  }
  addRod(builder, { start: [0, ridgeY, -depth / 2], end: [0, ridgeY, depth / 2], ...barStyle });
  for (const z of BEAM_OFFSETS) {
    addBox(builder, {
      position: [0, height - 0.34, z],
      size: [width, 0.28, 0.14],
      cellSize: 1.7,
      color: OAK,
    });
  }
}

export function addWindowWall(wall, length) {
  const glassHeight = ROOM.height - 0.4;
  addGlazingBars(wall, {
    width: length,
    height: glassHeight,
    paneCount: Math.round(length / 2.2),
    railHeights: [0, 3.5],
  });
  addBox(wall, { position: [0, glassHeight, 0], size: [length, 0.4, 0.5], color: PLASTER });
  for (const side of SIDES) {
    addCurtain(wall, {
      position: [side * (length / 2 - 0.55), 0, 0.18],
      width: 0.9,
      height: glassHeight,
      color: '#ecc8bc',
      shading: Shading.PRELIT,
    });
  }
}

function addPlasterWall(wall, length) {
  addWallPanel(wall, { width: length, height: ROOM.height, cellSize: 0.3, color: PLASTER });
  addBox(wall, { size: [length, 0.14, 0.06], cellSize: 2, color: OAK });
}

function addPictureLight(wall, x) {
  wall.addPointLight({
    position: [x, 4.6, 0.9],
    direction: [0, -1, -0.45],
    coneAngle: 55,
    color: WARM_LIGHT,
    intensity: 2.6,
    castsShadows: false,
  });
}

function addSideboard(wall, { x, color }) {
  const sideboard = wall.createChild({ position: [x, 0, 0], layer: Layer.PROP });
  addCabinets(sideboard, {
    doorCount: 5,
    height: SIDEBOARD_HEIGHT,
    depth: 0.5,
    color,
    topColor: OAK,
  });
  const top = sideboard.createChild({ position: [0, SIDEBOARD_HEIGHT, 0.27] });
  addVase(top, { position: [-1.2, 0, 0], scale: 1.5, color: TERRACOTTA });
  addVase(top, { position: [-0.9, 0, 0.05], color: LINEN });
  addBookStack(top, { position: [0.1, 0, 0] });
  addSmallPlant(top, { position: [0.6, 0, 0], scale: 1.2 });
  addGlobeLight(top, { position: [1.2, 0.16, 0], radius: 0.17, intensity: 0.8 });
}

export function addGalleryWall(wall) {
  addPlasterWall(wall, ROOM.depth);
  addPainting(wall, {
    position: [-4.6, 2.55, 0],
    width: 4,
    height: 2.4,
    addPattern: addTilePattern,
    frameColor: WALNUT,
  });
  for (const x of [-6.2, -4.6, -3]) addPictureLight(wall, x);
  addSideboard(wall, { x: -4.6, color: WALNUT });
  const furniture = wall.createChild({ layer: Layer.PROP });
  addPottedFig(furniture, { position: [-1.7, 0, 0.7], scale: 1.3, potColor: TERRACOTTA });
  addPottedPalm(furniture, { position: [-7.7, 0, 1.1], scale: 1.4 });
}

export function addEntranceWall(wall) {
  addPlasterWall(wall, ROOM.width);
  addDoors(wall, { color: WALNUT });
  addRug(wall, {
    position: [0, 0, 1.7],
    width: 3,
    depth: 2,
    bands: [
      [0, MIDNIGHT],
      [0.14, LINEN],
      [0.2, TERRACOTTA],
      [0.7, BLUSH],
    ],
  });
  wall.layout.addSign({
    role: 'logo',
    position: [0, 3.7, 0.05],
    width: 2,
    height: 1,
    textColor: NAVY,
  });
  for (const side of SIDES) addSconce(wall, { position: [side * 1.8, 2.1, 0] });

  addSideboard(wall, { x: -4.6, color: MIDNIGHT });
  [DESERT_COLORS, DUSK_COLORS, OCEAN_COLORS].forEach((colors, index) => {
    const x = -6 + index * 1.4;
    addPainting(wall, {
      position: [x, 2.4, 0],
      width: 1.1,
      height: 1.7,
      addPattern: addWavePattern,
      colors,
    });
    addPictureLight(wall, x);
    addPictureLight(wall, -x);
  });

  const library = wall.createChild({ position: [4.7, 0, 0], layer: Layer.PROP });
  addBookshelf(library, { position: [0, 0, 0.22], bayCount: 4, shelfCount: 7 });
  library.addPointLight({
    position: [0, 2.6, 1.6],
    color: WARM_LIGHT,
    intensity: 2.2,
    castsShadows: false,
  });
  addRoundRug(library, {
    position: [0.3, 0, 2],
    bands: [
      [1.35, LINEN],
      [1.2, TEAL],
      [1.12, LINEN],
    ],
  });
  addSofa(library, {
    position: [0.7, 0, 1.9],
    yaw: -20,
    seatCount: 1,
    color: TERRACOTTA,
    pillowColors: [MUSTARD],
  });
  addFloorLamp(library, { position: [2, 0, 1.3] });
}
