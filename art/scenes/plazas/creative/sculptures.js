import { TorusKnotGeometry, Vector3 } from 'three';
import { DECAL_STYLE, Layer, Shading } from '../../builder/styles.js';
import { getCirclePoints, weldVertices } from '../../kit/geometry.js';
import { addNeonTube } from '../../kit/glow.js';
import { addLathe, addRod, addSphere } from '../../kit/primitives.js';
import { mixColors, sampleGradient } from '../../math/colors.js';
import { AMBER, CYAN, PINK } from './palette.js';

const PLINTH_RADIUS = 1.4;
const PLINTH_PROFILE = [
  [PLINTH_RADIUS, 0],
  [PLINTH_RADIUS, 0.55],
  [0, 0.55],
];
const CHROME_STOPS = [
  [0, '#ff5ab8'],
  [0.35, '#2a1070'],
  [0.6, '#6a38f0'],
  [1, '#c8b8ff'],
];
const SPHERES = [
  { position: [0, 1.45, 0], radius: 0.8, detail: 5 },
  { position: [0.25, 2.85, 0], radius: 0.56, detail: 3 },
  { position: [-0.05, 3.78, 0], radius: 0.34, detail: 2 },
];

function getChromeColor({ normal }) {
  const bodyColor = sampleGradient(CHROME_STOPS, normal.y * 0.5 + 0.5);
  const rimColor = mixColors(bodyColor, normal.x > 0 ? CYAN : '#ff9a70', Math.abs(normal.x) ** 3);
  return mixColors(
    rimColor,
    '#ffffff',
    Math.max(0, normal.dot(new Vector3(-0.3, 0.55, 0.78))) ** 18,
  );
}

const CHROME_STYLE = { color: getChromeColor, shading: Shading.PRELIT, layer: Layer.ANIMATED };

function addPlinth(builder, color) {
  addLathe(builder, { profile: PLINTH_PROFILE, segmentCount: 18, color: '#8a80c0' });
  const bandColor = mixColors(color, '#ffffff', 0.4);
  addRod(builder, {
    start: [0, 0.44, 0],
    end: [0, 0.52, 0],
    radius: PLINTH_RADIUS + 0.02,
    sideCount: 18,
    color: bandColor,
    ...DECAL_STYLE,
  });
  builder.addPointLight({ position: [0, 1.4, 2], color, intensity: 5, range: 7 });
  builder.layout.addObstacle({ shape: { type: 'circle', radius: PLINTH_RADIUS }, height: 4.2 });
}

export function addKnotSculpture(builder) {
  addPlinth(builder, PINK);
  const knot = weldVertices(new TorusKnotGeometry(1.05, 0.29, 110, 10)).translate(0, 2.5, 0);
  builder.addGeometry(knot, { ...CHROME_STYLE, motion: { spin: 0.15 } });
}

export function addSphereSculpture(builder) {
  addPlinth(builder, CYAN);
  SPHERES.forEach((sphere, index) =>
    addSphere(builder, { ...sphere, ...CHROME_STYLE, motion: { lift: 0.07, phase: index * 0.6 } }),
  );
  const ring = builder.createChild({ position: [0, 2.7, 0] });
  addNeonTube(ring, {
    points: getCirclePoints(1.6, 28),
    color: AMBER,
    radius: 0.04,
    halfWidth: 0.45,
  });
}
