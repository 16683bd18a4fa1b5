import { addPainting, addTilePattern } from '../../../furniture/artwork.js';
import { addBookshelf } from '../../../furniture/bookshelf.js';
import { addWhiteboard } from '../../../furniture/displayStands.js';
import { INDIGO, LINEN, OAK, SAGE, TEAL, TERRACOTTA } from '../../../furniture/finishes.js';
import { addPlanterBox, addPottedFig } from '../../../furniture/plants.js';
import { COUNTER_HEIGHT, addLectern, addRoundTable } from '../../../furniture/tables.js';
import { LOW_STAGE_HEIGHT, addStagePlatform } from '../../../furniture/venueFurniture.js';
import { ACCENT_STYLE, Layer } from '../../builder/styles.js';
import { addArch } from '../../kit/architecture.js';
import { NAVY } from '../../kit/palette.js';
import { addRoundedRectangle } from '../../kit/primitives.js';
import { addScreen } from '../../kit/screen.js';
import { SIDES } from '../../math/points.js';
import { addRug } from '../floors.js';
import { addCoffeeBar, addSofaGroup } from '../lounges.js';
import { addDoors, addPlantWall, addSconce } from '../wallFixtures.js';
import { addFlutedPanel } from '../walls.js';

const SCREEN_SURROUND = { width: 9.6, height: 6.9 };

export function addPresentationWall(wall) {
  addFlutedPanel(wall, { ...SCREEN_SURROUND, z: 0.14, fluteWidth: 0.24, rowCount: 6, color: OAK });
  addArch(wall.createChild({ position: [0, 0, 0.3] }), {
    ...SCREEN_SURROUND,
    cornerRadius: 0.7,
    thickness: 0.32,
    depth: 0.6,
    ...ACCENT_STYLE,
  });
  addScreen(wall, {
    position: [0, 3.35, 0.6],
    width: 7.8,
    depth: 0.3,
    bezelWidth: 0.08,
    lightIntensity: 1,
  });
  addRoundedRectangle(wall, {
    position: [0, 6.27, 0.3],
    width: 6.4,
    height: 0.8,
    cornerRadius: 0.4,
    ...ACCENT_STYLE,
  });
  wall.layout.addSign({ role: 'title', position: [0, 6.27, 0.42], width: 5.6, height: 0.56 });
  for (const side of SIDES) {
    addPlantWall(wall, { position: [side * 7.6, 2.9, 0], width: 3.2, height: 4.4 });
  }

  addStagePlatform(wall, { position: [0, 0, 2.2], width: 11.4, depth: 5 });
  const stage = wall.createChild({ position: [0, LOW_STAGE_HEIGHT, 0], layer: Layer.PROP });
  addLectern(stage, { position: [-3.6, 0, 3.9], yaw: 12 });
  stage.addPointLight({ position: [0, 4.4, 4.6], color: '#fff2e0', intensity: 9, range: 12 });
  stage.layout.setStage({ position: [-2.2, 0, 4.1] });
}

export function addSideFurniture(wall) {
  for (const x of [-5, 0, 5]) addWhiteboard(wall, { position: [x, 0, 0.7], width: 1.7 });
  for (const side of SIDES) {
    addPlanterBox(wall, { position: [side * 7.5, 0, 0.55], width: 2.4, color: LINEN });
    addBookshelf(wall, { position: [side * 10, 0, 0.45], bayCount: 2, shelfCount: 3 });
  }
}

export function addBreakArea(wall) {
  addDoors(wall, { width: 2.6 });
  wall.layout.addSign({
    role: 'logo',
    position: [0, 4.9, 0.08],
    width: 3.6,
    height: 2,
    textColor: NAVY,
  });
  addCoffeeBar(wall, { x: -6.6, color: TEAL });
  addPainting(wall, {
    position: [6.6, 3.1, 0.04],
    width: 5,
    height: 3,
    addPattern: addTilePattern,
  });
  addRug(wall, {
    position: [6.6, 0, 2.2],
    width: 5,
    depth: 3.4,
    bands: [
      [0, SAGE],
      [0.16, LINEN],
      [0.22, SAGE],
    ],
  });
  addSofaGroup(wall, { x: 6.6, color: INDIGO });
  const furniture = wall.createChild({ layer: Layer.PROP });
  for (const side of SIDES) {
    addSconce(wall, { position: [side * 2, 2.2, 0] });
    addPottedFig(furniture, { position: [side * 2.9, 0, 0.8], scale: 1.35, potColor: TERRACOTTA });
    addRoundTable(furniture, {
      position: [side * 1.4 - 7, 0, 5.4 + side * 0.5],
      radius: 0.42,
      height: COUNTER_HEIGHT,
      color: OAK,
    });
  }
}
