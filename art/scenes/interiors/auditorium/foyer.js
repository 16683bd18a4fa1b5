import { addPainting, addTilePattern, addWavePattern } from '../../../furniture/artwork.js';
import { BRASS, DUSK_COLORS, LINEN, MIDNIGHT, MUSTARD, TEAL } from '../../../furniture/finishes.js';
import { addGlobeLight, addRingPendant } from '../../../furniture/lamps.js';
import { addPottedFig } from '../../../furniture/plants.js';
import { TABLE_HEIGHT, addCounter, addRoundTableSet } from '../../../furniture/tables.js';
import { WARM_LIGHT } from '../../kit/palette.js';
import { SIDES } from '../../math/points.js';
import { addCoffeeBar, addSofaGroup } from '../lounges.js';
import { addDoors, addPlantWall, addSconce } from '../wallFixtures.js';
import { addFlutedPanel } from '../walls.js';
import { FOYER_HEIGHT, PANEL_COLOR, ROOM } from './dimensions.js';

const FOYER_Z = 10;
const WALL_HEIGHT = ROOM.height - FOYER_HEIGHT;

function addBackWall(wall) {
  addFlutedPanel(wall, {
    z: -0.06,
    width: ROOM.width,
    height: WALL_HEIGHT,
    fluteWidth: 0.4,
    rowCount: 9,
    color: PANEL_COLOR,
  });
  addDoors(wall, { width: 2.6, frameColor: BRASS });
  wall.layout.addSign({ role: 'logo', position: [0, 3.9, 0.14], width: 3.2, height: 1.4 });
  addPainting(wall, {
    position: [0, 6.8, 0.08],
    width: 15,
    height: 3.4,
    addPattern: addWavePattern,
    colors: DUSK_COLORS,
    frameColor: BRASS,
  });
  addCoffeeBar(wall, { x: -6.6, color: MIDNIGHT });
  addPlantWall(wall, { position: [6.6, 2.1, 0.04], width: 5, height: 3.2 });
  addCounter(wall, { position: [6.6, 0, 2], width: 3.2 });
  for (const side of SIDES) {
    addSconce(wall, { position: [side * 2, 2, 0.04], height: 0.9 });
    addPottedFig(wall, { position: [side * 3, 0, 0.8], scale: 1.3, potColor: BRASS });
  }
  for (const x of [-6.6, 0, 6.6]) {
    wall.addPointLight({ position: [x, 4, 3], color: WARM_LIGHT, intensity: 8, range: 10 });
  }
}

function addSideLounge(wall, x, color) {
  addSofaGroup(wall, { x, color });
  addPainting(wall, {
    position: [x, 2.5, 0.04],
    width: 4,
    height: 2,
    rowCount: 2,
    addPattern: addTilePattern,
    frameColor: BRASS,
  });
  wall.addPointLight({ position: [x, 3.6, 2.6], color: WARM_LIGHT, intensity: 9 });
  for (const side of SIDES) {
    const table = wall.createChild({ position: [x * 0.9 + side * 1.8, 0, 5.5] });
    addRoundTableSet(table, { radius: 0.5, chairBearings: [0, 120, 240], chairColor: MUSTARD });
    addGlobeLight(table, { position: [0, TABLE_HEIGHT + 0.1, 0], radius: 0.11 });
    table.addPointLight({
      position: [0, 4, 0],
      direction: [0, -1, 0],
      coneAngle: 34,
      color: WARM_LIGHT,
      intensity: 13,
    });
  }
}

export function addFoyer(builder, { east, south, west }) {
  const floorLevel = { position: [0, FOYER_HEIGHT, 0] };
  addBackWall(south.createChild(floorLevel));
  addSideLounge(east.createChild(floorLevel), FOYER_Z, TEAL);
  addSideLounge(west.createChild(floorLevel), -FOYER_Z, LINEN);

  const foyer = builder.createChild(floorLevel);
  for (const [radius, y] of [
    [3, 9],
    [2.1, 8.4],
    [1.2, 7.8],
  ]) {
    addRingPendant(foyer, {
      position: [0, y, FOYER_Z],
      radius,
      thickness: 0.12,
      cordLength: WALL_HEIGHT - y,
      style: { color: BRASS },
    });
  }
  foyer.addPointLight({
    position: [0, 5, FOYER_Z - 2],
    color: WARM_LIGHT,
    intensity: 18,
    range: 12,
  });
}
