import { OAK } from '../../../furniture/finishes.js';
import { ACCENT_STYLE, Layer, Shading } from '../../builder/styles.js';
import { addBush } from '../../kit/foliage.js';
import { WHITE } from '../../kit/palette.js';
import { addBox, addRod, addTube } from '../../kit/primitives.js';
import { mixColors } from '../../math/colors.js';
import { createSteps } from '../../math/scalars.js';
import { addFlutedPanel, addWallPanel } from '../walls.js';
import { BAY_WIDTH, ROOM, getVaultPoint } from './dimensions.js';

const BAY_COUNT = ROOM.depth / BAY_WIDTH;
const FRIEZE_Y = 4.8;
const CORNICE_Y = ROOM.height - 0.4;
const PURLIN_FRACTIONS = createSteps(0, 1, 17).slice(1, -1);

/** Nothing shades the roof's steel, so its colour follows from its normal without ray tracing. */
function createSteelStyle({ sunDirection }) {
  return {
    color: ({ normal }) => mixColors('#c4cdea', '#fffdf8', 0.6 + normal.dot(sunDirection) * 0.7),
    shading: Shading.PRELIT,
  };
}

export function addVault(builder) {
  const steel = createSteelStyle(builder.environment);
  createSteps(-ROOM.depth / 2, ROOM.depth / 2, BAY_COUNT * 2 + 1).forEach((z, index) => {
    const rib =
      index % 2 === 0
        ? { radius: 0.3, sideCount: 4 }
        : { radius: 0.08, sideCount: 3, layer: Layer.PROP };
    addTube(builder, {
      getPoint: (fraction) => getVaultPoint(fraction, z),
      segmentCount: 22,
      ...rib,
      ...steel,
    });
  });
  for (const fraction of PURLIN_FRACTIONS) {
    addRod(builder, {
      start: getVaultPoint(fraction, -ROOM.depth / 2),
      end: getVaultPoint(fraction, ROOM.depth / 2),
      radius: 0.08,
      ...steel,
    });
  }
}

function addWall(wall, length) {
  addWallPanel(wall, { width: length, height: FRIEZE_Y, cellSize: 1.25, color: WHITE });
  addFlutedPanel(wall, {
    y: FRIEZE_Y,
    width: length,
    height: CORNICE_Y - FRIEZE_Y,
    fluteWidth: 0.5,
    rowCount: 1,
    color: OAK,
  });
  addWallPanel(wall, {
    y: FRIEZE_Y - 0.22,
    z: 0.1,
    width: length,
    height: 0.26,
    cellSize: 4,
    ...ACCENT_STYLE,
  });
  addBox(wall, {
    position: [0, CORNICE_Y, 0],
    size: [length, ROOM.height - CORNICE_Y, 0.7],
    cellSize: 5,
    color: WHITE,
  });
  for (const x of createSteps(3 - length / 2, length / 2 - 3, Math.round(length / BAY_WIDTH))) {
    wall.addPointLight({
      position: [x, 4.4, 2.8],
      color: '#ffe8cc',
      intensity: 3.6,
      range: 9,
      castsShadows: false,
    });
  }
}

export function addSideWall(wall) {
  addWall(wall, ROOM.depth);
  const pierOffsets = createSteps(-ROOM.depth / 2, ROOM.depth / 2, BAY_COUNT + 1);
  for (const x of pierOffsets) {
    addBox(wall, {
      position: [x, 0, 0],
      size: [0.7, CORNICE_Y, 0.56],
      cellSize: 2.4,
      color: WHITE,
    });
  }
  for (const x of pierOffsets.slice(1)) {
    for (const offset of [-1.1, 0, 1.1]) {
      addBush(wall, {
        position: [x - BAY_WIDTH / 2 + offset, ROOM.height - 0.1, 0.2],
        radius: wall.random.getNumber(0.65, 0.85),
        leafCount: 14,
      });
    }
  }
}

/** Adds a wall below a fan window. */
export function addEndWall(wall) {
  const steel = createSteelStyle(wall.environment);
  addWall(wall, ROOM.width);
  for (const scale of [0.35, 0.68]) {
    addTube(wall, {
      getPoint: (fraction) => getVaultPoint(fraction, 0, scale),
      segmentCount: 18,
      radius: 0.13,
      sideCount: 3,
      ...steel,
    });
  }
  for (const fraction of PURLIN_FRACTIONS) {
    addRod(wall, {
      start: getVaultPoint(fraction, 0, 0.35),
      end: getVaultPoint(fraction, 0),
      radius: 0.09,
      ...steel,
    });
  }
}
