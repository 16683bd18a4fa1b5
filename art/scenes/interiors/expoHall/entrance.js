import { addPainting, addWavePattern } from '../../../furniture/artwork.js';
import { DUSK_COLORS, INDIGO, TEAL, TERRACOTTA } from '../../../furniture/finishes.js';
import { addPottedFig } from '../../../furniture/plants.js';
import { addRoundTableSet } from '../../../furniture/tables.js';
import { ACCENT_STYLE, Layer } from '../../builder/styles.js';
import { addArch } from '../../kit/architecture.js';
import { NAVY } from '../../kit/palette.js';
import { SIDES } from '../../math/points.js';
import { addRug } from '../floors.js';
import { addCoffeeBar, addSofaGroup } from '../lounges.js';
import { addDoors, addSconce } from '../wallFixtures.js';
import { INLAY_COLOR } from './floor.js';

export function addEntrance(wall) {
  for (const side of SIDES) addDoors(wall, { position: [side * 1.6, 0, 0], width: 2.4 });
  addArch(wall.createChild({ position: [0, 0, 0.3] }), {
    width: 7,
    height: 4.4,
    cornerRadius: 0.8,
    thickness: 0.4,
    depth: 0.6,
    ...ACCENT_STYLE,
  });
  wall.layout.addSign({
    role: 'logo',
    position: [0, 3.65, 0.15],
    width: 3.6,
    height: 1.1,
    textColor: NAVY,
  });
  addSconce(wall, { position: [0, 2, 0.1], height: 0.9, intensity: 1.6 });
  addRug(wall, {
    position: [0, 0, 2],
    width: 7,
    depth: 2.6,
    bands: [
      [0, INLAY_COLOR],
      [0.16, '#ffffff'],
      [0.22, '#8f8cf0'],
    ],
  });
  addCoffeeBar(wall, { x: -9, color: TEAL });
  addSofaGroup(wall, { x: 9, color: INDIGO });
  const furniture = wall.createChild({ layer: Layer.PROP });
  for (const side of SIDES) {
    addPottedFig(furniture, { position: [side * 4.9, 0, 0.9], scale: 1.5, potColor: TERRACOTTA });
  }
  addPainting(furniture, {
    position: [9.6, 2.8, 0.1],
    width: 7,
    height: 2.4,
    addPattern: addWavePattern,
    colors: DUSK_COLORS,
  });
  for (const position of [
    [-11, 0, 5.8],
    [-7, 0, 5.6],
  ]) {
    addRoundTableSet(furniture, {
      position,
      radius: 0.55,
      chairBearings: [20, 140, 260],
      chairColor: TERRACOTTA,
    });
  }
}
