import { GRAPHITE } from '../../../furniture/finishes.js';
import { BULB_STYLE } from '../../../furniture/lamps.js';
import { GLOW_STYLE, Layer } from '../../builder/styles.js';
import { addGlowSprite } from '../../kit/glow.js';
import { addGroundRectangle } from '../../kit/ground.js';
import { addHills, addSkyline } from '../../kit/horizon.js';
import { WARM_LIGHT } from '../../kit/palette.js';
import { addLongPlanter } from '../../kit/planters.js';
import { addLathe, addRectangle, addRod, addSphere, addTube } from '../../kit/primitives.js';
import { addSkyDome, addStratusCloud } from '../../kit/sky.js';
import { mixColors } from '../../math/colors.js';
import { SIDES } from '../../math/points.js';
import { createRange, createSteps } from '../../math/scalars.js';

const TERRACE_DEPTH = 3;
const DECK_BOARD_WIDTH = 0.2;
const RAILING_HEIGHT = 1.05;
const POLE_HEIGHT = 3.5;
const STREET_Y = -48;
const CITY_RADIUS = 560;
const WINDOW_COLORS = ['#ffd98a', '#ffe9c0', '#ffb870', '#bfe0ff'];

function addStringLights(railing, startX, endX) {
  const getPoint = (fraction) => [
    startX + (endX - startX) * fraction,
    POLE_HEIGHT - 0.55 * Math.sin(fraction * Math.PI),
    0,
  ];
  addTube(railing, { getPoint, radius: 0.012, segmentCount: 6, sideCount: 3, color: GRAPHITE });
  for (const fraction of createSteps(0.1, 0.9, 6)) {
    const position = getPoint(fraction);
    addSphere(railing, { position, radius: 0.055, detail: 0, ...BULB_STYLE });
    addGlowSprite(railing, {
      position,
      radius: 0.32,
      color: WARM_LIGHT,
      alpha: 0.8,
      planeCount: 1,
      segmentCount: 6,
    });
  }
}

/** Adds a deck outside a glass wall of `length`. It is scenery, and not walkable. */
export function addTerrace(wall, length) {
  const width = length + 2 * TERRACE_DEPTH;
  for (const index of createRange(TERRACE_DEPTH / DECK_BOARD_WIDTH)) {
    addGroundRectangle(wall, {
      z: -(index + 0.5) * DECK_BOARD_WIDTH,
      width,
      depth: DECK_BOARD_WIDTH,
      color: wall.random.darkenColor('#9c7c78', 0.3),
    });
  }
  const railing = wall.createChild({ position: [0, 0, -TERRACE_DEPTH], layer: Layer.PROP });
  addRod(railing, {
    start: [-width / 2, RAILING_HEIGHT, 0],
    end: [width / 2, RAILING_HEIGHT, 0],
    radius: 0.035,
    color: GRAPHITE,
  });
  addRectangle(railing, {
    position: [0, RAILING_HEIGHT / 2, 0],
    width,
    height: RAILING_HEIGHT,
    color: '#c8c0ff',
    alpha: 0.14,
    ...GLOW_STYLE,
  });
  const poleOffsets = createSteps(-width / 2, width / 2, 5);
  poleOffsets.forEach((x, index) => {
    addRod(railing, { start: [x, 0, 0], end: [x, POLE_HEIGHT, 0], radius: 0.035, color: GRAPHITE });
    if (index > 0) addStringLights(railing, poleOffsets[index - 1], x);
  });
  for (const side of SIDES) {
    addLongPlanter(railing, {
      position: [side * (length / 2 - 1), 0, 0.5],
      yaw: 90,
      width: 0.7,
      length: 3,
      flowerColor: '#ffc4dc',
      leafCount: 28,
    });
  }
}

export function addCityView(builder) {
  addSkyDome(builder, { nadirColor: '#4a3c84' });
  for (const [bearing, elevation] of [
    [-115, 9],
    [-78, 14],
    [-42, 8],
    [-18, 15],
    [24, 10],
    [0, 34],
  ]) {
    addStratusCloud(builder, {
      bearing,
      elevation,
      width: 22,
      height: 2,
      litColor: '#c78ad0',
      shadeColor: '#ffb49a',
      alpha: 0.65,
      ellipseCount: 4,
    });
  }
  const city = builder.createChild({ position: [0, STREET_Y, 0] });
  addLathe(city.createChild({ layer: Layer.BACKDROP, sortDistance: CITY_RADIUS + 1 }), {
    profile: [
      [CITY_RADIUS, 0],
      [0, 0],
    ],
    color: ({ position }) => mixColors('#241f5c', '#b878ac', position.length() / CITY_RADIUS),
  });
  addHills(city, {
    radius: CITY_RADIUS,
    height: 95,
    color: '#5c4ca8',
    hazeWeight: 0.6,
    segmentCount: 72,
  });
  const district = { startBearing: -175, endBearing: 80, windowColors: WINDOW_COLORS };
  addSkyline(city, {
    ...district,
    buildingCount: 60,
    minRadius: 260,
    maxRadius: 380,
    minHeight: 36,
    maxHeight: 95,
    color: '#4a48a0',
    hazeWeight: 0.2,
  });
  addSkyline(city, {
    ...district,
    buildingCount: 48,
    minRadius: 165,
    maxRadius: 250,
    minHeight: 34,
    maxHeight: 88,
    color: '#383c8c',
    hazeWeight: -0.08,
  });
}
