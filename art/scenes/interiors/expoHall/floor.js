import { BRASS } from '../../../furniture/finishes.js';
import { addGroundDiamond, addGroundRectangle, addGroundRing } from '../../kit/ground.js';
import { SIDES } from '../../math/points.js';
import { createRange, createSteps } from '../../math/scalars.js';
import { ROOM } from './dimensions.js';

export const INLAY_COLOR = '#39407e';

const TILE_SIZE = 2;
const FLOOR_ALPHA = 0.85;
const INLAY = { color: INLAY_COLOR, alpha: 0.92 };
const MEDALLION_Z = 11;
const MEDALLION_RINGS = [
  [3.5, 3.7, INLAY_COLOR],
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
  for (const side of SIDES) {
    addGroundRectangle(builder, { x: side * 3, z: 8.25, width: 0.16, depth: 35.5, ...INLAY });
  }
  for (const z of createSteps(-7, 25, 17)) addGroundDiamond(builder, { z, radius: 0.22, ...INLAY });
  const medallion = builder.createChild({ position: [0, 0, MEDALLION_Z] });
  addGroundRing(medallion, { outerRadius: 3.6, segmentCount: 48, color: '#faf7f4' });
  for (const [innerRadius, outerRadius, color] of MEDALLION_RINGS) {
    addGroundRing(medallion, { innerRadius, outerRadius, segmentCount: 48, color });
  }
}
