import { ACCENT_STYLE } from '../../builder/styles.js';
import { addSolidBox } from '../../kit/blocks.js';
import { addBox } from '../../kit/primitives.js';
import { addScreen } from '../../kit/screen.js';
import { SANDSTONE } from './dimensions.js';

const WALL_WIDTH = 6.7;
const WALL_HEIGHT = 4.7;

/** Adds a wall that extends from the builder's origin along X towards `side`, with a screen on +Z. */
function addDisplayWall(builder, { side, ...screen }) {
  const wall = builder.createChild({ position: [(side * WALL_WIDTH) / 2, 0, 0] });
  addSolidBox(wall, { size: [WALL_WIDTH, WALL_HEIGHT, 0.3], color: SANDSTONE });
  addBox(wall, {
    position: [0, WALL_HEIGHT, 0.25],
    size: [WALL_WIDTH, 0.16, 0.9],
    ...ACCENT_STYLE,
  });
  addScreen(wall, {
    position: [0, 2.7, 0.5],
    width: 6.1,
    bezelWidth: 0.08,
    lightIntensity: 0,
    ...screen,
  });
}

/** Adds two walls that meet at the builder's origin: one faces the tiers, and one the spawn points. */
export function addDisplayWalls(builder) {
  addDisplayWall(builder.createChild({ position: [0, 0, -0.2], yaw: 150 }), { side: 1 });
  addDisplayWall(builder.createChild({ position: [0, 0, 0.2], yaw: 12 }), {
    side: -1,
    id: 'path',
    name: 'Path screen',
  });
}
