import { ACCENT_STYLE } from '../../builder/styles.js';
import { addSolidBox } from '../../kit/blocks.js';
import { TIMBER } from '../../kit/palette.js';
import { addLongPlanter } from '../../kit/planters.js';
import { addBox } from '../../kit/primitives.js';
import { addScreen } from '../../kit/screen.js';
import { createSteps } from '../../math/scalars.js';
import { SANDSTONE } from './palette.js';

const WALL_WIDTH = 6.7;
const WALL_HEIGHT = 4.5;
const SCREEN_OPTIONS = { bezelWidth: 0.08, lightIntensity: 0 };

function addWall(wall) {
  addSolidBox(wall, { size: [WALL_WIDTH, WALL_HEIGHT, 0.3], color: SANDSTONE });
  addBox(wall, {
    position: [0, WALL_HEIGHT, 0.25],
    size: [WALL_WIDTH, 0.16, 0.9],
    ...ACCENT_STYLE,
  });
}

function addLectureWall(wall) {
  addWall(wall);
  addScreen(wall, { position: [0, 2.6, 0.5], width: 6.1, ...SCREEN_OPTIONS });
}

/** The screen is at the end nearest the path, where a portrait view from the spawn points shows it. */
function addPathWall(wall) {
  addWall(wall);
  addScreen(wall, {
    id: 'path',
    name: 'Welcome screen',
    position: [1.05, 2.75, 0.5],
    width: 4.2,
    ...SCREEN_OPTIONS,
  });
  for (const x of createSteps(-3.15, -1.5, 7)) {
    addBox(wall, {
      position: [x, 0, 0.25],
      size: [0.12, WALL_HEIGHT, 0.2],
      cellSize: 2.5,
      color: TIMBER,
    });
  }
  addLongPlanter(wall, {
    position: [0, 0, 1],
    yaw: 90,
    width: 1.1,
    length: WALL_WIDTH - 0.4,
    flowerColor: '#ff9ac0',
    leafCount: 60,
    color: SANDSTONE,
  });
}

/** Adds two walls that meet at the builder's origin: one faces the tiers, and one the spawn points. */
export function addDisplayWalls(builder) {
  const lectureEdge = builder.createChild({ position: [0, 0, -0.2], yaw: 150 });
  const pathEdge = builder.createChild({ position: [0, 0, 0.2], yaw: 12 });
  addLectureWall(lectureEdge.createChild({ position: [WALL_WIDTH / 2, 0, 0] }));
  addPathWall(pathEdge.createChild({ position: [-WALL_WIDTH / 2, 0, 0] }));
}
