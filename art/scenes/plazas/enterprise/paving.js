import { addGroundPolygon, addGroundRectangle } from '../../kit/ground.js';
import { BLUE } from '../../kit/palette.js';
import { SIDES } from '../../math/points.js';
import { createRange, createSteps } from '../../math/scalars.js';

export const PLAZA_SIZE = 72;

const HALF_SIZE = PLAZA_SIZE / 2;
const TILE_SIZE = 3;
const TILE_COUNT = PLAZA_SIZE / TILE_SIZE;
const LAWN_EXTENT = 420;
const JOINT_STYLE = { color: '#7886a6', alpha: 0.45 };

function getTileColor(x, row) {
  const columnFromAvenue = Math.floor(Math.abs(x) / TILE_SIZE);
  if (columnFromAvenue === 0) return '#f2f5fb';
  return columnFromAvenue % 4 === 2 || row % 4 === 1 ? '#b4c0d6' : '#dfe5f0';
}

function addTiles(builder) {
  const centers = createSteps(TILE_SIZE / 2 - HALF_SIZE, HALF_SIZE - TILE_SIZE / 2, TILE_COUNT);
  for (const x of centers) {
    centers.forEach((z, row) => {
      const color = builder.random.darkenColor(getTileColor(x, row), 0.06);
      addGroundRectangle(builder, { x, z, width: TILE_SIZE, depth: TILE_SIZE, color, alpha: 0.83 });
    });
  }
  for (const offset of createSteps(-HALF_SIZE, HALF_SIZE, 2 * TILE_COUNT + 1)) {
    addGroundRectangle(builder, { x: offset, width: 0.016, depth: PLAZA_SIZE, ...JOINT_STYLE });
    addGroundRectangle(builder, { z: offset, width: PLAZA_SIZE, depth: 0.016, ...JOINT_STYLE });
  }
}

function addAvenue(builder) {
  for (const side of SIDES) {
    addGroundRectangle(builder, {
      x: side * 2.75,
      z: 18,
      width: 0.5,
      depth: 36,
      color: '#1a2a6c',
      alpha: 0.85,
    });
    addGroundRectangle(builder, {
      x: side * 2.3,
      z: 18,
      width: 0.08,
      depth: 36,
      color: BLUE,
      alpha: 0.95,
    });
    for (const z of createSteps(20.6, -6.4, 10)) {
      const points = [
        [0, 0, z - 0.75],
        [side * 0.85, 0, z],
        [side * 0.85, 0, z + 0.3],
        [0, 0, z - 0.45],
      ];
      addGroundPolygon(builder, { points, color: BLUE, alpha: 0.75 });
    }
  }
}

export function addPaving(builder) {
  const lawnPoints = [
    [-HALF_SIZE, 0, -HALF_SIZE],
    [HALF_SIZE, 0, -HALF_SIZE],
    [LAWN_EXTENT, 0, -LAWN_EXTENT],
    [-LAWN_EXTENT, 0, -LAWN_EXTENT],
  ];
  for (const quadrant of createRange(4)) {
    addGroundPolygon(builder.createChild({ yaw: quadrant * 90 }), {
      points: lawnPoints,
      color: '#86ad78',
    });
  }
  addTiles(builder);
  addAvenue(builder);
  builder.layout.addSurface({ shape: { type: 'box', width: PLAZA_SIZE, depth: PLAZA_SIZE } });
}
