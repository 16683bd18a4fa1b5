import { DECAL_STYLE, Layer } from '../../builder/styles.js';
import { createGrid, createPolygon } from '../../kit/geometry.js';
import { createGlossyStyle } from '../../kit/glossyStyle.js';
import { WHITE } from '../../kit/palette.js';
import { addLathe, addRoundedRectangle, addSphere, addTube } from '../../kit/primitives.js';
import { mixColors } from '../../math/colors.js';
import { SIDES, getPolarPoint } from '../../math/points.js';
import { createRange, createSteps } from '../../math/scalars.js';
import { WALL_COLOR } from './palette.js';

const TILE_WIDTH = 0.5;
const DRUM_PROFILE = [
  [5, 0],
  [5, 1.6],
  [5, 2.7],
  [5.4, 2.8],
  [5.4, 3.1],
  [4.8, 3.1],
];
const LANTERN_PROFILE = [
  [0.7, 7.2],
  [0.6, 8.2],
  [0.9, 8.25],
  [0, 8.9],
];

/** Adds a gabled roof whose ridge runs along X. `position` is the centre of its base. */
export function addTiledRoof(builder, { position, width, depth, height }) {
  const roof = builder.createChild({ position });
  for (const index of createRange(width / TILE_WIDTH)) {
    const strip = createGrid(1, 2, ({ column, row, rowFraction }) => [
      (index + column) * TILE_WIDTH - width / 2,
      row === 1 ? height : 0,
      depth * (0.5 - rowFraction),
    ]);
    roof.addGeometry(strip, {
      color: roof.random.darkenColor(index % 2 === 1 ? '#b56a4c' : '#a85e44', 0.1),
    });
  }
  for (const side of SIDES) {
    const x = side * (width / 2 - 0.3);
    const gable = createPolygon([
      [x, 0, (side * depth) / 2],
      [x, 0, (-side * depth) / 2],
      [x, height, 0],
    ]);
    roof.addGeometry(gable, { color: WALL_COLOR });
  }
}

/** Adds a window that faces +Z and reflects the sky. */
export function addWindow(builder, { position, width, height }) {
  addRoundedRectangle(builder.createChild({ position }), {
    width,
    height,
    cornerRadius: width * 0.43,
    color: (vertex) => mixColors('#1c4a86', '#6cb8e8', 0.5 + (1.4 * vertex.position.y) / height),
    ...DECAL_STYLE,
  });
}

function getDomeProfilePoint(fraction) {
  return [4.9 * Math.cos(fraction * 1.47), 3.1 + 4.3 * Math.sin(fraction * 1.47)];
}

/** Adds a copper dome on a drum of radius 5, with `ribCount` ribs and as many windows. */
export function addDome(builder, { ribCount }) {
  const { environment } = builder;
  const segmentCount = 2 * ribCount;
  const copperStyle = createGlossyStyle(environment, {
    tint: '#35b8a6',
    reflectivity: 0.25,
    specularStrength: 0.5,
  });
  addLathe(builder, { profile: DRUM_PROFILE, segmentCount, color: WHITE });
  addLathe(builder, {
    profile: createSteps(0, 1, 8).map(getDomeProfilePoint),
    segmentCount,
    ...copperStyle,
  });
  for (const index of createRange(ribCount)) {
    const bearing = (index * 360) / ribCount;
    const getPoint = (fraction) => {
      const [radius, y] = getDomeProfilePoint(fraction);
      return getPolarPoint(radius + 0.03, bearing, y + 0.02);
    };
    addTube(builder, {
      getPoint,
      segmentCount: 7,
      radius: 0.08,
      sideCount: 3,
      color: WHITE,
      layer: Layer.DECAL,
    });
    addWindow(builder.createChild({ yaw: bearing }), {
      position: [0, 1.7, 5.05],
      width: 0.8,
      height: 1.4,
    });
  }
  addLathe(builder, { profile: LANTERN_PROFILE, segmentCount: 10, color: WHITE });
  addSphere(builder, {
    position: [0, 9.1, 0],
    radius: 0.28,
    detail: 1,
    ...createGlossyStyle(environment, { tint: '#ffc850' }),
  });
}
