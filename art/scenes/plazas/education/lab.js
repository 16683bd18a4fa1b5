import { EMISSIVE_STYLE, GLOW_STYLE, Layer } from '../../builder/styles.js';
import { addColumn } from '../../kit/architecture.js';
import { addSolidBox } from '../../kit/blocks.js';
import { createGrid } from '../../kit/geometry.js';
import { createGlossyStyle } from '../../kit/glossyStyle.js';
import { addGroundRectangle, addGroundRing } from '../../kit/ground.js';
import { addOutfitRegion } from '../../kit/outfitRegion.js';
import { BLUE, WHITE } from '../../kit/palette.js';
import { addBox, addLathe, addRod, addTube } from '../../kit/primitives.js';
import { addText } from '../../kit/text.js';
import { applyAlpha } from '../../math/colors.js';
import { getPolarPoint } from '../../math/points.js';
import { createRange, createSteps } from '../../math/scalars.js';
import { INK_BLUE, TEAL } from './palette.js';

const SIDE_LENGTH = 6.8;
const COLUMN_HEIGHT = 3.9;
const EAVES_HEIGHT = COLUMN_HEIGHT + 0.65;
const FLASK_COLORS = ['#ff6aa0', '#40e0c0', '#ffc828'];
const FLASK_PROFILE = [
  [0.14, 0],
  [0.04, 0.25],
  [0.04, 0.38],
];
const BEAM_PROFILE = [
  [3.1, COLUMN_HEIGHT],
  [3.9, COLUMN_HEIGHT],
  [3.9, EAVES_HEIGHT],
  [3.1, EAVES_HEIGHT],
  [3.1, COLUMN_HEIGHT],
];
const PEDESTAL_PROFILE = [
  [0.75, 0],
  [0.65, 0.3],
  [0, 0.3],
];

function getRoofPoint(bearing, fraction) {
  const angle = (fraction * Math.PI) / 2;
  return getPolarPoint(3.4 * Math.cos(angle), bearing, EAVES_HEIGHT + 2.1 * Math.sin(angle));
}

function addPavilion(builder) {
  for (const index of createRange(6)) {
    const position = getPolarPoint(3.6, index * 60 + 30);
    addColumn(builder, {
      position,
      height: COLUMN_HEIGHT,
      radius: 0.08,
      segmentCount: 6,
      shaftSegmentCount: 1,
    });
  }
  addLathe(builder, {
    profile: BEAM_PROFILE,
    segmentCount: 32,
    color: ({ normal }) => (Math.abs(normal.y) < 0.5 ? TEAL : WHITE),
  });
  addText(builder, {
    text: 'LAB ZONE',
    fontSize: 0.48,
    position: [0, COLUMN_HEIGHT + 0.16, 3.95],
    curveRadius: 3.95,
    letterSpacing: 0.15,
    color: '#ffffff',
  });

  const ribStyle = { radius: 0.04, sideCount: 3, color: WHITE };
  for (const index of createRange(12)) {
    addTube(builder, {
      getPoint: (fraction) => getRoofPoint(index * 30, fraction),
      segmentCount: 6,
      ...ribStyle,
    });
  }
  for (const heightFraction of [0.3, 0.6]) {
    addTube(builder, {
      getPoint: (fraction) => getRoofPoint(fraction * 360, heightFraction),
      segmentCount: 24,
      isClosed: true,
      ...ribStyle,
    });
  }
  const glazing = createGrid(24, 4, ({ columnFraction, rowFraction }) =>
    getRoofPoint(columnFraction * 360, rowFraction),
  );
  builder.addGeometry(glazing, {
    color: ({ position }) => applyAlpha('#d8fbff', 0.28 - position.x * 0.05),
    ...GLOW_STYLE,
  });
}

function addWorkbench(builder) {
  addSolidBox(builder, { size: [1.7, 0.95, 0.65], color: WHITE });
  addBox(builder, { position: [0, 0.95, 0], size: [1.8, 0.06, 0.75], color: INK_BLUE });
  FLASK_COLORS.forEach((tint, index) => {
    const style = createGlossyStyle(builder.environment, { tint, reflectivity: 0.1 });
    addLathe(builder, {
      profile: FLASK_PROFILE,
      position: [(index - 1) * 0.5, 1.01, 0],
      segmentCount: 8,
      ...style,
    });
  });
}

function getHelixPoint(startBearing, fraction) {
  return getPolarPoint(0.48, startBearing + fraction * 500, 0.35 + fraction * 3);
}

function addHelixModel(builder) {
  addLathe(builder, { profile: PEDESTAL_PROFILE, segmentCount: 14, color: WHITE });
  builder.layout.addObstacle({ shape: { type: 'circle', radius: 0.7 }, height: 1 });
  const helix = builder.createChild({ layer: Layer.ANIMATED, motion: { spin: 0.35 } });
  ['#ff5c9c', BLUE].forEach((tint, strandIndex) => {
    const style = createGlossyStyle(builder.environment, { tint, reflectivity: 0.2 });
    addTube(helix, {
      getPoint: (fraction) => getHelixPoint(strandIndex * 180, fraction),
      segmentCount: 28,
      radius: 0.06,
      sideCount: 4,
      ...style,
    });
  });
  for (const fraction of createSteps(0.04, 0.96, 14)) {
    addRod(helix, {
      start: getHelixPoint(0, fraction),
      end: getHelixPoint(180, fraction),
      radius: 0.025,
      color: WHITE,
      ...EMISSIVE_STYLE,
    });
  }
}

/** Adds the lab pavilion around the builder's origin, and the region that puts on lab coats. */
export function addLab(builder) {
  addGroundRectangle(builder, { width: SIDE_LENGTH, depth: SIDE_LENGTH, color: '#f2fbfa' });
  addGroundRing(builder, { outerRadius: 2.85, segmentCount: 48, color: '#a4e6de' });
  addOutfitRegion(builder, {
    id: 'lab',
    name: 'Lab zone',
    outfitOverrideId: 'labCoat',
    sideLength: SIDE_LENGTH,
  });

  const pavilion = builder.createChild({ yaw: -24, scale: 0.84 });
  addPavilion(pavilion);
  for (const bearing of [-75, 0, 75]) addWorkbench(pavilion.createPolarChild(2.6, bearing));
  addHelixModel(pavilion.createChild({ position: [0, 0, -1.1] }));
}
