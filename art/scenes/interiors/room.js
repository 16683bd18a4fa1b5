/** @typedef {{ width: number, depth: number, height: number }} Room Centred on the origin; north is -Z. */

import { createSteps } from '../math/scalars.js';

const WALL_OBSTACLE_THICKNESS = 1;

/** Wall obstacles extend this far into the room, which covers skirting, frames and window reveals. */
const WALL_CLEARANCE = 0.25;

const SPAWN_COLUMN_OFFSETS = [0, -1.3, 1.3, -2.6, 2.6];
const SPAWN_ROW_SPACING = 1.2;

/** @returns {import('@rotunda/protocol/layout.js').Bounds} */
export function getRoomBounds({ width, depth, height }) {
  return { x: -width / 2 - 1, y: -1, z: -depth / 2 - 1, w: width + 2, h: height + 1, d: depth + 2 };
}

/**
 * Adds a room's floor surface and wall obstacles to the layout. Returns a builder for each wall,
 * at the centre of its base and with +Z facing into the room.
 *
 * @param {Room} room
 */
export function addRoomLayout(builder, { width, depth, height }) {
  function createWall(bearing, distance, length) {
    const wall = builder.createPolarChild(distance, bearing, { seed: bearing + 1 });
    const z = WALL_CLEARANCE - WALL_OBSTACLE_THICKNESS / 2;
    wall.layout.addObstacle({
      shape: { type: 'box', z, width: length, depth: WALL_OBSTACLE_THICKNESS },
      height,
    });
    return wall;
  }

  builder.layout.addSurface({ shape: { type: 'box', width, depth } });
  return {
    north: createWall(0, depth / 2, width),
    east: createWall(90, width / 2, depth),
    south: createWall(180, depth / 2, width),
    west: createWall(270, width / 2, depth),
  };
}

/** Adds three rows of spawn points that face north, starting with the centre of the row at `position`. */
export function addSpawnRows(builder, { position, columnCount = SPAWN_COLUMN_OFFSETS.length }) {
  const { layout } = builder.createChild({ position });
  for (const z of createSteps(0, -2 * SPAWN_ROW_SPACING, 3)) {
    for (const x of SPAWN_COLUMN_OFFSETS.slice(0, columnCount)) {
      layout.addSpawnPoint({ position: [x, 0, z], yaw: 180 });
    }
  }
}
