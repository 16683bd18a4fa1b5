import { DECAL_STYLE, EMISSIVE_STYLE, Layer } from '../../builder/styles.js';
import { addArch, addArchWall } from '../../kit/architecture.js';
import { addPlatform } from '../../kit/blocks.js';
import { addBush } from '../../kit/foliage.js';
import { BLUE, NAVY, VIOLET, WHITE } from '../../kit/palette.js';
import { addLathe, addRectangle, addRod, addRoundedRectangle } from '../../kit/primitives.js';
import { addText } from '../../kit/text.js';
import { mixColors } from '../../math/colors.js';
import { createRange } from '../../math/scalars.js';

const FLOOR_HEIGHT = 0.12;
const OPENING = { width: 4.4, height: 3.1, cornerRadius: 0.8, cornerSegmentCount: 4 };
const POSTERS = [
  { position: [0, 0, -1.56], yaw: 180, width: 3.8 },
  { position: [-2.5, 0, -0.2], yaw: -90, width: 2.1 },
  { position: [2.5, 0, -0.2], yaw: 90, width: 2.1 },
];

const BOOTHS = [
  { position: [-9.2, 0, 1], yaw: 46, label: 'Cloud', color: BLUE },
  { position: [9.2, 0, 1], yaw: -46, label: 'Finance', color: '#00a3a0' },
  { position: [-11.4, 0, 8.6], yaw: 62, label: 'Health', color: '#f0568c' },
  { position: [11.4, 0, 8.6], yaw: -62, label: 'Ventures', color: VIOLET },
  { position: [-13, 0, 16.4], yaw: 76, label: 'Energy', color: '#f08a1c' },
  { position: [13, 0, 16.4], yaw: -76, label: 'Mobility', color: '#1690f0' },
];

function addChart(booth, color) {
  addRoundedRectangle(booth, {
    position: [0, 1.9, -1.22],
    width: 2.5,
    height: 1.4,
    cornerRadius: 0.08,
    color: ({ position }) => mixColors(NAVY, color, position.x / 3 + 0.6),
    ...EMISSIVE_STYLE,
  });
  for (const index of createRange(5)) {
    const height = 0.25 + index * 0.14 + booth.random.getNumber(0, 0.12);
    addRectangle(booth, {
      position: [index * 0.4 - 0.8, 1.38 + height / 2, -1.2],
      width: 0.22,
      height,
      color: mixColors(color, '#ffffff', 0.4 + index * 0.15),
      ...DECAL_STYLE,
    });
  }
}

function addPoster(wall, { label, color, width }) {
  addRoundedRectangle(wall, {
    position: [0, 1.45, 0],
    width,
    height: 1.9,
    cornerRadius: 0.2,
    color: ({ position }) => mixColors(NAVY, color, 0.3 + position.y / 3.5),
    ...EMISSIVE_STYLE,
  });
  addText(wall, {
    text: label,
    fontSize: width * 0.16,
    position: [0, 1.4, 0.03],
    color: '#ffffff',
  });
}

function addCounter(booth, color) {
  const counter = booth.createChild({ position: [1.1, FLOOR_HEIGHT, 0.9] });
  const ellipse = counter.createChild({ scale: [1.6, 1, 0.8] });
  const topProfile = [
    [0.5, 0.92],
    [0.5, 1],
    [0, 1],
  ];
  addRod(ellipse, { end: [0, 0.92, 0], radius: 0.36, endRadius: 0.46, sideCount: 12, color });
  addLathe(ellipse, { profile: topProfile, segmentCount: 12, color: WHITE });
  counter.layout.addObstacle({ shape: { type: 'box', width: 1.5, depth: 0.7 }, height: 1 });
}

function addPottedBush(booth) {
  const pot = booth.createChild({ position: [-1.6, FLOOR_HEIGHT, 0.9] });
  addRod(pot, { end: [0, 0.55, 0], radius: 0.18, endRadius: 0.27, sideCount: 7, color: WHITE });
  addBush(pot, { position: [0, 0.6, 0], radius: 0.4, leafCount: 24 });
  pot.layout.addObstacle({ shape: { type: 'circle', radius: 0.27 }, height: 1 });
}

function addBooth(builder, { position, yaw, label, color }) {
  const booth = builder.createChild({ position, yaw, layer: Layer.PROP });
  addPlatform(booth, { size: [4.7, FLOOR_HEIGHT, 3.2], color: '#dcb98e' });
  addArch(booth.createChild({ position: [0, 0, -0.2], layer: Layer.LANDMARK }), {
    ...OPENING,
    thickness: 0.2,
    depth: 2.5,
    color: WHITE,
    innerStyle: { color: mixColors(color, '#ffffff', 0.12) },
  });
  addArchWall(booth.createChild({ position: [0, FLOOR_HEIGHT, -1.39] }), {
    ...OPENING,
    color: WHITE,
  });
  addChart(booth, color);
  for (const { width, ...frame } of POSTERS) {
    addPoster(booth.createChild(frame), { label, color, width });
  }
  addCounter(booth, color);
  addPottedBush(booth);
  addRoundedRectangle(booth, {
    position: [0, 3.55, 1.18],
    width: 3,
    height: 0.74,
    cornerRadius: 0.37,
    color,
    ...EMISSIVE_STYLE,
  });
  addText(booth, { text: label, fontSize: 0.42, position: [0, 3.4, 1.21], color: '#ffffff' });
  booth.addPointLight({ position: [0, 2.2, 0.7], color: '#fff2dd', intensity: 4, range: 5 });
}

export function addBooths(builder) {
  for (const booth of BOOTHS) addBooth(builder, booth);
}
