import { RingGeometry } from 'three';
import { DECAL_STYLE, Layer } from '../../builder/styles.js';
import { getCirclePoints } from '../../kit/geometry.js';
import { addGlowStrip } from '../../kit/glow.js';
import { addGroundRectangle, addGroundRing } from '../../kit/ground.js';
import { addLathe, addRod } from '../../kit/primitives.js';
import { mixColors } from '../../math/colors.js';
import { createRange } from '../../math/scalars.js';
import { CYAN, PINK, PURPLE } from './palette.js';

const PLAZA_RADIUS = 34;
const CENTER_Z = 13;
const RING_COUNT = 22;
const RING_WIDTH = 2.3;
const SECTOR_COUNT = 40;
const SECTOR_DEGREES = 360 / SECTOR_COUNT;

const FLOOR_LIGHTS = [
  { position: [-2.2, 2.2, 17.5], color: PINK, intensity: 9 },
  { position: [2.8, 2.2, 15], color: CYAN, intensity: 8 },
  { position: [0, 3, 3], color: PURPLE, intensity: 16, range: 10 },
  { position: [1.5, 2.5, 22], color: PURPLE, intensity: 7, range: 7 },
];

function addTiles(builder) {
  const outerRadius = RING_COUNT * RING_WIDTH;
  for (const sectorIndex of createRange(SECTOR_COUNT)) {
    for (const ringIndex of createRange(RING_COUNT)) {
      addGroundRing(builder, {
        innerRadius: ringIndex * RING_WIDTH,
        outerRadius: (ringIndex + 1) * RING_WIDTH,
        startBearing: sectorIndex * SECTOR_DEGREES,
        endBearing: (sectorIndex + 1) * SECTOR_DEGREES,
        segmentCount: 1,
        color: builder.random.darkenColor(
          (sectorIndex + ringIndex) % 2 === 1 ? '#7c72a8' : '#665c98',
          0.1,
        ),
        alpha: 0.64,
      });
    }
  }
  for (const sectorIndex of createRange(SECTOR_COUNT)) {
    const joint = builder.createPolarChild(
      (outerRadius + RING_WIDTH) / 2,
      sectorIndex * SECTOR_DEGREES,
    );
    addGroundRectangle(joint, {
      width: 0.024,
      depth: outerRadius - RING_WIDTH,
      color: '#120a38',
      alpha: 0.5,
    });
  }
  addGroundRing(builder, {
    innerRadius: outerRadius,
    outerRadius: 420,
    segmentCount: SECTOR_COUNT,
    color: '#3c3470',
  });
  addGroundRing(builder, {
    outerRadius: RING_WIDTH,
    segmentCount: SECTOR_COUNT,
    color: '#30286a',
    alpha: 0.45,
  });
}

function addNeonRing(builder, radius, color) {
  const plane = builder.createChild({ position: [0, 0.015, 0], pitch: -90 });
  const core = new RingGeometry(radius - 0.03, radius + 0.03, 2 * SECTOR_COUNT);
  plane.addGeometry(core, { color: mixColors(color, '#ffffff', 0.35), ...DECAL_STYLE });
  addGlowStrip(plane, {
    points: getCirclePoints(radius, SECTOR_COUNT),
    halfWidth: 0.3,
    color,
    alpha: 0.22,
  });
}

function addParapet(builder) {
  const outerRadius = PLAZA_RADIUS + 0.5;
  const height = 1.1;
  const profile = [
    [outerRadius, height],
    [PLAZA_RADIUS, height],
    [PLAZA_RADIUS, 0],
  ];
  addLathe(builder, { profile, segmentCount: 60, color: '#5a4ca0' });
  addRod(builder, {
    start: [0, 0.9, 0],
    end: [0, 1, 0],
    radius: PLAZA_RADIUS - 0.04,
    sideCount: 60,
    color: '#ffffff',
    ...DECAL_STYLE,
    layer: Layer.ACCENT,
  });
  builder.layout.addObstacle({
    shape: { type: 'arc', innerRadius: PLAZA_RADIUS, outerRadius },
    height,
  });
}

export function addDanceFloor(builder) {
  const center = builder.createChild({ position: [0, 0, CENTER_Z] });
  addTiles(center);
  addNeonRing(center, RING_WIDTH, CYAN);
  addNeonRing(center, 2 * RING_WIDTH, PINK);
  addNeonRing(center, 4 * RING_WIDTH, PURPLE);
  for (const light of FLOOR_LIGHTS) builder.addPointLight(light);
  addParapet(builder);
  builder.layout.addSurface({ shape: { type: 'circle', radius: PLAZA_RADIUS } });
}
