import { DECAL_STYLE, EMISSIVE_STYLE, Layer } from '../../builder/styles.js';
import { addColumn } from '../../kit/architecture.js';
import { createGlossyStyle } from '../../kit/glossyStyle.js';
import { addGlowSprite } from '../../kit/glow.js';
import { WHITE } from '../../kit/palette.js';
import { addLathe, addRectangle, addRod, addSphere, addTube } from '../../kit/primitives.js';
import { sampleGradient } from '../../math/colors.js';
import { SIDES, getPolarPoint } from '../../math/points.js';
import { createRange } from '../../math/scalars.js';
import { SIGN_TEXT_COLOR } from './palette.js';
import { addWisteria } from './wisteria.js';

const COLUMN_HEIGHT = 9;
const FASCIA_RADIUS = 10.4;
const ORB_RADIUS = 1.15;
const ORB_COLOR_STOPS = [
  [-ORB_RADIUS, '#d060ff'],
  [-0.1, '#5a14ff'],
  [ORB_RADIUS, '#5a86ff'],
];
const ORB_RINGS = [
  { pitch: 68, roll: 0, radius: 1.8, spin: 0.22 },
  { pitch: -24, roll: 22, radius: 2.25, spin: -0.16 },
  { pitch: 14, roll: -28, radius: 2.7, spin: 0.11 },
];

/** Heights are above the top of the columns. */
const ROOF_PROFILE = [
  [8.3, 0],
  [9.9, 0],
  [FASCIA_RADIUS, 0.18],
  [FASCIA_RADIUS, 0.85],
  [FASCIA_RADIUS, 1.15],
  [FASCIA_RADIUS, 1.35],
  [10.75, 1.45],
  [10.75, 1.62],
  [6.7, 1.66],
  [6.7, 0.25],
  [7, 0.12],
];

function addColumns(builder, brassStyle) {
  for (const index of createRange(12)) {
    const column = builder.createPolarChild(9.1, index * 30 + 15);
    addColumn(column, { height: COLUMN_HEIGHT, radius: 0.235 });
    addRod(column, {
      start: [0, 0.16, 0],
      end: [0, 0.6, 0],
      radius: 0.275,
      sideCount: 10,
      ...brassStyle,
      ...DECAL_STYLE,
    });
  }
}

function addBand(builder, { radius, y, height, ...style }) {
  addRod(builder, { start: [0, y, 0], end: [0, y + height, 0], radius, sideCount: 64, ...style });
}

function addRoof(roof, brassStyle) {
  addLathe(roof, { profile: ROOF_PROFILE, segmentCount: 64, color: WHITE });
  const soffitProfile = [
    [7, 0.14],
    [8.3, 0.14],
  ];
  addLathe(roof, { profile: soffitProfile, segmentCount: 64, color: '#b97a45' });
  for (const index of createRange(96)) {
    const slat = roof
      .createPolarChild(7.65, index * 3.75)
      .createChild({ yaw: 90, layer: Layer.PROP });
    addRectangle(slat, {
      position: [0, 0.05, 0],
      width: 1.3,
      height: 0.18,
      color: '#f0b070',
      ...EMISSIVE_STYLE,
    });
  }
  addBand(roof, { radius: 8.3, y: -0.03, height: 0.17, color: '#fff2d0', ...DECAL_STYLE });
  addBand(roof, { radius: 6.66, y: 0.3, height: 0.12, color: '#fff2d0', ...DECAL_STYLE });
  addBand(roof, {
    radius: FASCIA_RADIUS + 0.03,
    y: 0.2,
    height: 0.08,
    ...brassStyle,
    ...DECAL_STYLE,
  });
  for (const index of createRange(24)) {
    roof.addPointLight({
      position: getPolarPoint(7.9, index * 15, -0.9),
      color: '#ffa850',
      intensity: 0.5,
      range: 4,
    });
  }

  const curveRadius = FASCIA_RADIUS + 0.08;
  roof.layout.addSign({
    role: 'title',
    position: [0, 0.82, curveRadius],
    width: 11,
    height: 1,
    curveRadius,
    textColor: SIGN_TEXT_COLOR,
  });
}

function addDome(roof) {
  for (const ribIndex of createRange(16)) {
    for (const twistSign of SIDES) {
      const getPoint = (fraction) =>
        getPolarPoint(
          7.6 * Math.cos(fraction * 1.3),
          ribIndex * 22.5 + twistSign * fraction * 56.25,
          1.6 + 5.6 * Math.sin(fraction * 1.3),
        );
      addTube(roof, { getPoint, segmentCount: 9, radius: 0.085, sideCount: 3, color: WHITE });
    }
  }
  const oculusProfile = [
    [1.8, 6.9],
    [2.3, 6.9],
    [2.4, 7.2],
    [1.8, 7.2],
    [1.8, 6.9],
  ];
  addLathe(roof, { profile: oculusProfile, segmentCount: 20, color: WHITE });
}

/** Plants the east and west edges of the roof, and leaves the title clear. */
function addRoofPlants(roof) {
  for (const index of createRange(44)) {
    const bearing = (index * 360) / 44;
    const degreesFromSide = Math.abs((bearing % 180) - 90);
    if (degreesFromSide > 58) continue;
    const cluster = roof.createChild({
      position: getPolarPoint(10.1, bearing, 1.65),
      yaw: 180 - bearing,
    });
    addWisteria(cluster, { maxStrandLength: 2.3 * (1 - degreesFromSide / 90) });
  }
}

function addOrb(builder, brassStyle) {
  const lift = 0.18;
  const orb = builder.createChild({ position: [0, 7, 0], layer: Layer.ANIMATED, motion: { lift } });
  const getTint = ({ position }) => sampleGradient(ORB_COLOR_STOPS, position.y);
  addSphere(orb, {
    radius: ORB_RADIUS,
    detail: 4,
    ...createGlossyStyle(builder.environment, { tint: getTint, reflectivity: 0.15 }),
  });
  addGlowSprite(orb, { radius: 2.9, color: '#a884ff', alpha: 0.7, motion: { lift, fade: 0.25 } });
  for (const { pitch, roll, radius, spin } of ORB_RINGS) {
    addTube(orb.createChild({ pitch, roll, motion: { lift, spin } }), {
      getPoint: (fraction) => getPolarPoint(radius, fraction * 360),
      segmentCount: 36,
      radius: 0.055,
      sideCount: 3,
      isClosed: true,
      ...brassStyle,
    });
  }
  builder.addPointLight({ position: [0, 3, 0], color: '#7a4cff', intensity: 7, range: 9 });
}

export function addRotunda(builder) {
  const brassStyle = createGlossyStyle(builder.environment, {
    tint: '#f0b860',
    reflectivity: 0.45,
  });
  const roof = builder.createChild({ position: [0, COLUMN_HEIGHT, 0] });
  addColumns(builder, brassStyle);
  addRoof(roof, brassStyle);
  addDome(roof.createChild({ layer: Layer.PROP }));
  addRoofPlants(roof);
  addOrb(builder, brassStyle);
}
