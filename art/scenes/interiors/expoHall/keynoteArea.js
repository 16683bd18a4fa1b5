import { addPainting, addTilePattern } from '../../../furniture/artwork.js';
import { addChair } from '../../../furniture/chairs.js';
import { MIDNIGHT, OAK } from '../../../furniture/finishes.js';
import { addPottedPalm } from '../../../furniture/plants.js';
import { addLectern } from '../../../furniture/tables.js';
import { addStagePlatform } from '../../../furniture/venueFurniture.js';
import { ACCENT_STYLE, Layer } from '../../builder/styles.js';
import { addArch } from '../../kit/architecture.js';
import { WHITE } from '../../kit/palette.js';
import { addScreen } from '../../kit/screen.js';
import { SIDES } from '../../math/points.js';
import { createSteps } from '../../math/scalars.js';
import { addRug } from '../floors.js';
import { addWallPanel } from '../walls.js';

const STAGE_HEIGHT = 0.45;
const CHAIR_OFFSETS = SIDES.flatMap((side) => createSteps(side * 1.7, side * 6.2, 6));
const BACKDROP = { width: 13, height: 9.4 };

export function addKeynoteArea(wall) {
  addWallPanel(wall, { ...BACKDROP, z: 0.6, cellSize: 1.6, color: MIDNIGHT });
  addArch(wall.createChild({ position: [0, 0, 1] }), {
    ...BACKDROP,
    cornerRadius: 1.6,
    thickness: 0.7,
    depth: 1.2,
    ...ACCENT_STYLE,
  });
  addArch(wall.createChild({ position: [0, 0, 1.3] }), {
    width: BACKDROP.width + 1.5,
    height: BACKDROP.height + 0.75,
    cornerRadius: 2.35,
    thickness: 0.5,
    depth: 2,
    color: WHITE,
    innerStyle: { color: OAK },
  });
  addScreen(wall, { position: [0, 4.5, 1.3], width: 10.6 });
  wall.layout.addSign({ role: 'title', position: [0, 8.5, 0.95], width: 9.5, height: 1.1 });
  wall.layout.addObstacle({
    shape: { type: 'box', z: 0.5, width: BACKDROP.width, depth: 1 },
    height: BACKDROP.height,
  });

  addStagePlatform(wall, { position: [0, 0, 3], width: 16.5, depth: 6.4, height: STAGE_HEIGHT });
  const stage = wall.createChild({ position: [0, STAGE_HEIGHT, 0], layer: Layer.PROP });
  addLectern(stage, { position: [-4.2, 0, 5.2], yaw: 12 });
  stage.layout.setStage({ position: [-2.6, 0, 5.2] });

  addRug(wall, {
    position: [0, 0, 12],
    width: 15,
    depth: 9,
    bands: [
      [0, '#5a5cb8'],
      [0.2, '#ffffff'],
      [0.28, '#9c9ee4'],
    ],
  });
  const furniture = wall.createChild({ layer: Layer.PROP });
  for (const z of createSteps(8.8, 15.2, 5)) {
    for (const x of CHAIR_OFFSETS) {
      addChair(furniture, { position: [x, 0, z], yaw: 180, color: WHITE });
    }
  }
  for (const side of SIDES) {
    addPottedPalm(furniture, { position: [side * 9.2, 0, 1.8], scale: 2 });
    addPainting(furniture, {
      position: [side * 13.2, 2.5, 0.1],
      width: 5,
      height: 3,
      addPattern: addTilePattern,
    });
  }
}
