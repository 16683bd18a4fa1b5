import { GRAPHITE, OAK } from '../../../furniture/finishes.js';
import { Layer, Shading } from '../../builder/styles.js';
import { createGrid } from '../../kit/geometry.js';
import { addBox, addRod } from '../../kit/primitives.js';
import { SIDES } from '../../math/points.js';
import { createRange, createSteps } from '../../math/scalars.js';
import { addArchedWindowBay, addShapedPanel } from '../walls.js';
import { BAY_WIDTH, ROOM, getRoofHeight } from './dimensions.js';

const PLASTER = '#f8f1e8';
const BAY_COUNT = ROOM.depth / BAY_WIDTH;
const TRUSS_OFFSETS = createSteps(-ROOM.depth / 2, ROOM.depth / 2, BAY_COUNT + 1);
const WINDOW_OPENING = { width: 2.8, height: 4.3, sillHeight: 0.9 };
const SKYLIGHT_HALF_WIDTH = 2.2;
const ROOF_BOARD_COUNT = 14;
const STEEL_STYLE = { color: GRAPHITE, shading: Shading.PRELIT };

const getRoofPoint = (x, z, drop = 0) => [x, getRoofHeight(x) - drop, z];

/** Adds the +X half of the roof: boards, skylight bars and rafters on knee braces. */
function addRoofSlope(builder) {
  const eavesX = ROOM.width / 2;
  const edges = createSteps(SKYLIGHT_HALF_WIDTH, eavesX, ROOF_BOARD_COUNT + 1);
  for (const index of createRange(ROOF_BOARD_COUNT)) {
    const board = createGrid(1, 13, ({ column, rowFraction }) =>
      getRoofPoint(edges[index + column], (rowFraction - 0.5) * ROOM.depth),
    );
    builder.addGeometry(board, { color: index % 2 === 0 ? '#fffaf2' : '#f3ebdf' });
  }
  for (const z of createSteps(-ROOM.depth / 2, ROOM.depth / 2, BAY_COUNT * 3 + 1)) {
    addRod(builder, {
      start: getRoofPoint(0, z),
      end: getRoofPoint(SKYLIGHT_HALF_WIDTH, z),
      radius: 0.04,
      ...STEEL_STYLE,
    });
  }
  const timber = { color: OAK, segmentCount: 4 };
  addRod(builder, {
    start: getRoofPoint(SKYLIGHT_HALF_WIDTH, -ROOM.depth / 2, 0.1),
    end: getRoofPoint(SKYLIGHT_HALF_WIDTH, ROOM.depth / 2, 0.1),
    radius: 0.15,
    ...timber,
    segmentCount: 11,
  });
  for (const z of TRUSS_OFFSETS) {
    addRod(builder, {
      start: getRoofPoint(eavesX, z, 0.26),
      end: getRoofPoint(-0.05, z, 0.26),
      radius: 0.22,
      ...timber,
    });
    addRod(builder, {
      start: [eavesX - 0.1, 4.2, z],
      end: getRoofPoint(eavesX - 2.6, z, 0.26),
      radius: 0.14,
      ...timber,
    });
    addRod(builder, {
      start: getRoofPoint(3.6, z, 0.26),
      end: [0, getRoofHeight(3.6) - 0.26, z],
      radius: 0.13,
      ...timber,
    });
  }
}

export function addRoof(builder) {
  for (const yaw of [0, 180]) addRoofSlope(builder.createChild({ yaw }));
}

export function addWindowWall(wall) {
  for (const x of TRUSS_OFFSETS.slice(1)) {
    addArchedWindowBay(wall, {
      x: x - BAY_WIDTH / 2,
      width: BAY_WIDTH,
      height: ROOM.height,
      opening: WINDOW_OPENING,
      color: PLASTER,
    });
    wall.addPointLight({
      position: [x - BAY_WIDTH / 2, 3.6, 3.4],
      direction: [0, 0.5, -1],
      coneAngle: 100,
      color: '#fff2e0',
      intensity: 4.4,
      range: 9,
      castsShadows: false,
    });
  }
  for (const x of TRUSS_OFFSETS) {
    addBox(wall, {
      position: [x, 0, 0.12],
      size: [0.3, ROOM.height, 0.24],
      cellSize: 2,
      color: OAK,
    });
  }
}

export function addGable(wall) {
  addShapedPanel(wall, {
    width: ROOM.width,
    getBottomY: () => 0,
    getTopY: getRoofHeight,
    columnCount: 34,
    rowCount: 13,
    color: PLASTER,
  });
  addBox(wall, { size: [ROOM.width, 0.16, 0.1], cellSize: 3, color: OAK, layer: Layer.PROP });
  for (const side of SIDES) {
    wall.addPointLight({
      position: [side * 5.5, 4.5, 3.2],
      color: '#fff0dc',
      intensity: 4,
      range: 10,
      castsShadows: false,
    });
  }
}
