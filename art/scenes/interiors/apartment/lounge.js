import { addOttoman, addSofa } from '../../../furniture/chairs.js';
import {
  addBookStack,
  addFruitBowl,
  addMug,
  addSmallPlant,
  addVase,
} from '../../../furniture/decor.js';
import {
  BLUSH,
  BRASS,
  INDIGO,
  LINEN,
  MARBLE,
  MIDNIGHT,
  MUSTARD,
  TEAL,
  TERRACOTTA,
  WALNUT,
} from '../../../furniture/finishes.js';
import { addFloorLamp, addRingPendant } from '../../../furniture/lamps.js';
import { addPottedFig, addPottedPalm } from '../../../furniture/plants.js';
import { COFFEE_TABLE_HEIGHT, addLongTable, addRoundTable } from '../../../furniture/tables.js';
import { ACCENT_STYLE, Layer } from '../../builder/styles.js';
import { addArch, getArchPoints } from '../../kit/architecture.js';
import { addSolidBox } from '../../kit/blocks.js';
import { addNeonTube } from '../../kit/glow.js';
import { addScreen } from '../../kit/screen.js';
import { SIDES } from '../../math/points.js';
import { addCabinets } from '../cabinets.js';
import { addRug } from '../floors.js';
import { addFlutedPanel } from '../walls.js';
import { ROOM } from './dimensions.js';

const MEDIA_WALL = { width: 6.2, height: 4.35, cornerRadius: 0.45, cornerSegmentCount: 5 };
const SIDE_TABLE_HEIGHT = 0.52;

export function addMediaWall(wall) {
  const { width, height } = MEDIA_WALL;
  addSolidBox(wall, {
    position: [0, 0, 0.2],
    size: [width, height, 0.2],
    cellSize: Infinity,
    color: WALNUT,
  });
  addFlutedPanel(wall, { z: 0.36, width, height, fluteWidth: 0.16, color: '#a06a3e' });
  addArch(wall.createChild({ position: [0, 0, 0.38] }), {
    ...MEDIA_WALL,
    thickness: 0.2,
    depth: 0.56,
    ...ACCENT_STYLE,
  });
  const outline = getArchPoints({ ...MEDIA_WALL, width: width - 0.08, height: height - 0.04 });
  addNeonTube(wall, {
    points: outline.map(([x, y]) => [x, y, 0.46]),
    color: '#ffc078',
    radius: 0.025,
    halfWidth: 0.55,
  });
  addScreen(wall, {
    position: [0, 2.2, 0.6],
    width: 5.2,
    depth: 0.16,
    bezelWidth: 0.05,
    lightIntensity: 2,
  });
  wall.layout.addSign({ role: 'title', position: [0, 3.99, 0.48], width: 4, height: 0.34 });
  addCabinets(wall.createChild({ layer: Layer.PROP }), {
    position: [0, 0, 0.42],
    doorCount: 8,
    height: 0.48,
    depth: 0.45,
    color: LINEN,
  });
}

function addCoffeeTable(builder) {
  addLongTable(builder, {
    width: 2,
    depth: 1,
    height: COFFEE_TABLE_HEIGHT,
    cornerRadius: 0.46,
    color: MARBLE,
    legColor: WALNUT,
  });
  const top = builder.createChild({ position: [0, COFFEE_TABLE_HEIGHT, 0] });
  addBookStack(top, { position: [-0.55, 0, 0.05] });
  addFruitBowl(top, { position: [0.1, 0, -0.05] });
  addMug(top, { position: [0.6, 0, 0.2], color: TEAL });
  addMug(top, { position: [0.7, 0, -0.1], color: TERRACOTTA });
}

/** Adds the seating around the builder's origin, facing the media wall to the north. */
export function addLounge(builder) {
  addRug(builder, {
    width: 8.4,
    depth: 5.8,
    bands: [
      [0, '#e9dfd6'],
      [0.22, MIDNIGHT],
      [0.3, '#e9dfd6'],
      [0.42, '#aaa2d4'],
      [1.5, '#bfb6de'],
      [1.9, '#d6cde6'],
    ],
  });
  addSofa(builder, {
    position: [0, 0, 2.1],
    yaw: 180,
    seatCount: 4,
    color: LINEN,
    pillowColors: [TERRACOTTA, INDIGO],
    cellSize: 0.35,
  });
  for (const side of SIDES) {
    addSofa(builder, {
      position: [side * 3.15, 0, -0.1],
      yaw: -side * 108,
      seatCount: 3,
      color: TEAL,
      pillowColors: [MUSTARD, BLUSH],
      cellSize: 0.35,
    });
    addRoundTable(builder, {
      position: [side * 2.4, 0, 2.1],
      radius: 0.32,
      height: SIDE_TABLE_HEIGHT,
      color: WALNUT,
      baseColor: BRASS,
    });
    addOttoman(builder, {
      position: [side * 1.3, 0, -1.7],
      yaw: 180,
      color: side > 0 ? MUSTARD : TERRACOTTA,
    });
  }
  addSmallPlant(builder, { position: [2.4, SIDE_TABLE_HEIGHT, 2.1], scale: 1.3 });
  addVase(builder, { position: [-2.4, SIDE_TABLE_HEIGHT, 2.1], color: MUSTARD });
  addCoffeeTable(builder);
  builder.addPointLight({
    position: [0, 3.4, 5],
    color: '#ffe6c4',
    intensity: 4,
    castsShadows: false,
  });
  addFloorLamp(builder, { position: [-3.3, 0, 2.3] });
  addFloorLamp(builder, { position: [4.2, 0, -3.5] });
  addPottedFig(builder, { position: [-4.1, 0, -3.7], scale: 1.25 });
  addPottedPalm(builder, { position: [-6.3, 0, -3.3], scale: 1.4, potColor: TERRACOTTA });

  for (const [radius, y] of [
    [1.5, 4.35],
    [1.05, 4.15],
    [0.6, 3.95],
  ]) {
    addRingPendant(builder, {
      position: [0, y, 0.6],
      radius,
      thickness: 0.06,
      cordLength: ROOM.height + 0.4 - y,
      style: { color: BRASS },
    });
  }
  for (const side of SIDES) {
    builder.addPointLight({
      position: [side * 1.1, 3.6, 0.6],
      color: '#ffe6c4',
      intensity: 3.6,
      range: 9,
    });
  }
}
