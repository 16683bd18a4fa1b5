import { addSofa } from '../../../furniture/chairs.js';
import { BRASS, LINEN, MIDNIGHT, OAK } from '../../../furniture/finishes.js';
import { addPlanterBox, addPottedPalm } from '../../../furniture/plants.js';
import { addLectern, addRoundTable } from '../../../furniture/tables.js';
import { addStagePlatform } from '../../../furniture/venueFurniture.js';
import { ACCENT_STYLE, Layer } from '../../builder/styles.js';
import { addStairs } from '../../kit/blocks.js';
import { addScreen } from '../../kit/screen.js';
import { SIDES } from '../../math/points.js';
import { addCurtain } from '../wallFixtures.js';
import { PROSCENIUM, ROOM, STAGE_HEIGHT } from './dimensions.js';

const STAGE_DEPTH = 6.6;
const WING_DEPTH = ROOM.depth / 2 + PROSCENIUM.z;
const CURTAIN = {
  height: PROSCENIUM.height - STAGE_HEIGHT + 1.5,
  pleatWidth: 0.5,
  ...ACCENT_STYLE,
};

function addCurtains(stage) {
  // The accent layer has a polygon offset, which would pull deep pleats in front of the screen.
  const backdrop = stage.createChild({ position: [0, 0, 0.1], scale: [1, 1, 0.2] });
  addCurtain(backdrop, { width: PROSCENIUM.width + 1, ...CURTAIN });
  addCurtain(stage.createChild({ position: [0, CURTAIN.height - 1.2, 0], pitch: 90 }), {
    ...CURTAIN,
    width: PROSCENIUM.width + 1,
    height: WING_DEPTH,
  });
  for (const side of SIDES) {
    const wing = stage.createChild({
      position: [side * (PROSCENIUM.width / 2), 0, WING_DEPTH / 2],
      yaw: -side * 90,
    });
    addCurtain(wing, { width: WING_DEPTH, ...CURTAIN });
    wing.layout.addObstacle({
      shape: { type: 'box', width: WING_DEPTH, depth: 0.5 },
      height: CURTAIN.height,
    });
    for (const y of [0.6, 3.6, 7]) {
      stage.addPointLight({
        position: [side * 6.3, y, 1.5],
        color: '#ffd8f0',
        intensity: 2.4 - y * 0.2,
        range: 6,
        castsShadows: false,
      });
    }
  }
}

function addPanelSeating(stage) {
  addSofa(stage, { position: [3.3, 0, 3.6], yaw: 8, seatCount: 1, color: LINEN });
  addSofa(stage, { position: [5.5, 0, 4.2], yaw: -38, seatCount: 1, color: LINEN });
  addRoundTable(stage, { position: [4.45, 0, 3.7], radius: 0.3, height: 0.5, baseColor: BRASS });
}

export function addStage(wall) {
  addStagePlatform(wall, {
    position: [0, 0, STAGE_DEPTH / 2],
    width: 18.6,
    depth: STAGE_DEPTH,
    height: STAGE_HEIGHT,
    cornerRadius: 0.1,
  });
  addStairs(wall, {
    position: [0, 0, STAGE_DEPTH],
    width: 3.2,
    height: STAGE_HEIGHT,
    stepCount: 3,
    treadDepth: 0.34,
    cellSize: 0.6,
    color: OAK,
  });

  const stage = wall.createChild({ position: [0, STAGE_HEIGHT, 0], layer: Layer.PROP });
  addCurtains(stage);
  addScreen(stage, { position: [0, 4.2, 0.8], width: 11, lightIntensity: 4 });
  stage.layout.addSign({ role: 'title', position: [0, 8.15, 0.8], width: 8, height: 0.8 });
  addLectern(stage, { position: [-4, 0, 5.3], yaw: 12 });
  addPanelSeating(stage);
  stage.layout.setStage({ position: [-2.4, 0, 5.4] });
  for (const x of [-3.6, 0, 4.2]) {
    stage.addPointLight({
      position: [x, 6.5, 8],
      direction: [0, -6.5, -3.6],
      coneAngle: 30,
      color: '#ffeed8',
      intensity: 62,
      range: 18,
    });
  }
  for (const side of SIDES) {
    addPottedPalm(stage, { position: [side * 7.2, 0, 5], scale: 1.5, potColor: BRASS });
    addPlanterBox(wall, {
      position: [side * 4.6, 0, STAGE_DEPTH + 0.3],
      width: 3.4,
      color: MIDNIGHT,
    });
  }
}
