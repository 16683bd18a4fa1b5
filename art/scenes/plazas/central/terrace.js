import { addColumn } from '../../kit/architecture.js';
import { addBush } from '../../kit/foliage.js';
import { FOLIAGE_PALETTES, TIMBER, WHITE } from '../../kit/palette.js';
import { addCurvedHedge } from '../../kit/planters.js';
import { addPortal } from '../../kit/portal.js';
import { addBox, addLathe } from '../../kit/primitives.js';
import { addCurvedBench } from '../../kit/seating.js';
import { addTreeLine } from '../../kit/trees.js';
import { getPolarPoint } from '../../math/points.js';
import { createSteps } from '../../math/scalars.js';
import { TERRACE } from './dimensions.js';
import { addWisteria } from './wisteria.js';

const PERGOLA_RADIUS = 8.3;
const PERGOLA_HEIGHT = 3.7;
const PERGOLA_SWEEPS = [
  { startBearing: 82, endBearing: 156 },
  { startBearing: 204, endBearing: 278 },
];

function addPergola(builder, { startBearing, endBearing }) {
  const getBearings = (count, inset) =>
    createSteps(startBearing + inset, endBearing - inset, count);
  for (const bearing of getBearings(4, 3)) {
    const position = getPolarPoint(PERGOLA_RADIUS, bearing);
    addColumn(builder, {
      position,
      height: PERGOLA_HEIGHT,
      radius: 0.13,
      segmentCount: 7,
      shaftSegmentCount: 1,
    });
  }
  const beamProfile = [
    [PERGOLA_RADIUS - 0.36, PERGOLA_HEIGHT],
    [PERGOLA_RADIUS + 0.36, PERGOLA_HEIGHT],
    [PERGOLA_RADIUS + 0.36, PERGOLA_HEIGHT + 0.32],
    [PERGOLA_RADIUS - 0.36, PERGOLA_HEIGHT + 0.32],
    [PERGOLA_RADIUS - 0.36, PERGOLA_HEIGHT],
  ];
  addLathe(builder, {
    profile: beamProfile,
    segmentCount: 10,
    startBearing,
    endBearing,
    color: WHITE,
  });
  for (const bearing of getBearings(17, 1)) {
    const rafter = builder.createPolarChild(PERGOLA_RADIUS, bearing);
    addBox(rafter, {
      position: [0, PERGOLA_HEIGHT + 0.32, 0.4],
      size: [0.08, 0.18, 2.4],
      cellSize: Infinity,
      color: TIMBER,
    });
  }
  for (const bearing of getBearings(9, 4)) {
    const position = getPolarPoint(PERGOLA_RADIUS - 1, bearing, PERGOLA_HEIGHT + 0.5);
    addWisteria(builder.createChild({ position, yaw: -bearing, scale: 0.62 }), {
      maxStrandLength: 2.2,
    });
  }
  addCurvedBench(builder, {
    radius: 7.3,
    startBearing: startBearing + 8,
    endBearing: endBearing - 8,
  });
}

/** Adds the terrace around the builder's origin: two pergolas beside the directory portal. */
export function addTerrace(builder) {
  for (const sweep of PERGOLA_SWEEPS) addPergola(builder, sweep);
  addPortal(builder.createPolarChild(PERGOLA_RADIUS, 180, { scale: 0.85 }), {
    destination: 'directory',
  });
  addCurvedHedge(builder, { radius: TERRACE.radius - 0.1, startBearing: 57, endBearing: 303 });
  for (const bearing of createSteps(60, 300, 30)) {
    const position = getPolarPoint(TERRACE.radius + 0.25, bearing, 0.95);
    addBush(builder, { position, radius: 0.72, leafCount: 30, flowerColor: '#ffe9f2' });
  }
  addTreeLine(builder, {
    treeCount: 11,
    minRadius: 18,
    maxRadius: 21,
    startBearing: 98,
    endBearing: 262,
    palettes: [FOLIAGE_PALETTES.green, FOLIAGE_PALETTES.deep],
    leafCount: 110,
  });
  builder.layout.addSurface({ shape: { type: 'circle', radius: TERRACE.radius } });
}
