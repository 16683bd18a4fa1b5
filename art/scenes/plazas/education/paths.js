import { addGroundRectangle, addGroundRing, addLawn } from '../../kit/ground.js';
import { mixColors } from '../../math/colors.js';
import { SIDES } from '../../math/points.js';
import { createRange, createSteps } from '../../math/scalars.js';
import { AMPHITHEATER_POSITION, CAMPUS_RADIUS, FORECOURT } from './dimensions.js';
import { TEAL, TERRACOTTA } from './palette.js';

const MORTAR_COLOR = '#c4ae90';
const JOINT_WIDTH = 0.02;
const PAVER_WIDTH = 0.84;
const EDGING_WIDTH = 0.38;

function getPaverColor(random) {
  return random.darkenColor(mixColors('#f3e7d0', '#ebd6b6', random.getNumber()), 0.05);
}

/** Adds a path in running bond with terracotta edges, from the builder's origin along +Z. */
function addStraightPath(builder, { columnCount, length, paverDepth }) {
  const { random } = builder;
  const halfWidth = (columnCount * PAVER_WIDTH) / 2;
  const depth = paverDepth - JOINT_WIDTH;
  addGroundRectangle(builder, {
    z: length / 2,
    width: 2 * (halfWidth + EDGING_WIDTH),
    depth: length,
    color: MORTAR_COLOR,
  });
  for (const row of createRange(Math.round(length / paverDepth))) {
    const z = (row + 0.5) * paverDepth;
    for (const column of createRange(columnCount + (row % 2))) {
      const startX = (column - (row % 2) / 2) * PAVER_WIDTH - halfWidth;
      const minX = Math.max(-halfWidth, startX);
      const maxX = Math.min(halfWidth, startX + PAVER_WIDTH);
      addGroundRectangle(builder, {
        x: (minX + maxX) / 2,
        z,
        width: maxX - minX - JOINT_WIDTH,
        depth,
        color: getPaverColor(random),
      });
    }
    for (const side of SIDES) {
      const x = side * (halfWidth + EDGING_WIDTH / 2);
      addGroundRectangle(builder, {
        x,
        z,
        width: EDGING_WIDTH - JOINT_WIDTH,
        depth,
        color: random.darkenColor(TERRACOTTA, 0.24),
      });
    }
  }
}

/** Adds rings of pavers between consecutive `radii`. `isTerracotta` selects the coloured ones. */
function addPaverRings(
  builder,
  { radii, sectorCount, startBearing = 0, endBearing = 360, isTerracotta },
) {
  const sectorDegrees = (endBearing - startBearing) / sectorCount;
  const bounds = { innerRadius: radii[0], outerRadius: radii.at(-1), startBearing, endBearing };
  addGroundRing(builder, { ...bounds, segmentCount: sectorCount, color: MORTAR_COLOR });
  for (const ringIndex of createRange(radii.length - 1)) {
    const jointDegrees = 0.6 / radii[ringIndex + 1];
    for (const sectorIndex of createRange(sectorCount)) {
      addGroundRing(builder, {
        innerRadius: radii[ringIndex] + JOINT_WIDTH,
        outerRadius: radii[ringIndex + 1],
        startBearing: startBearing + sectorIndex * sectorDegrees + jointDegrees,
        endBearing: startBearing + (sectorIndex + 1) * sectorDegrees - jointDegrees,
        segmentCount: 1,
        color: isTerracotta(ringIndex, sectorIndex)
          ? builder.random.darkenColor(TERRACOTTA, 0.16)
          : getPaverColor(builder.random),
      });
    }
  }
}

function addAtomInlay(builder) {
  addGroundRing(builder, { outerRadius: 1.5, segmentCount: 40, color: TERRACOTTA });
  addGroundRing(builder, { outerRadius: 1.38, segmentCount: 40, color: '#f8f0e0' });
  for (const yaw of [0, 60, 120]) {
    const orbit = builder.createChild({ yaw, scale: [1, 1, 0.38] });
    addGroundRing(orbit, {
      innerRadius: 1.06,
      outerRadius: 1.18,
      segmentCount: 32,
      color: '#1f8f8a',
    });
  }
  addGroundRing(builder, { outerRadius: 0.15, segmentCount: 16, color: TERRACOTTA });
}

export function addPaths(builder) {
  addLawn(builder, { innerRadius: 6, darkColor: '#6aa843', lightColor: '#8fc052', ringCount: 6 });
  addGroundRing(builder, { outerRadius: 6.2, segmentCount: 24, color: '#7db44a' });
  for (const x of createSteps(-35, 33, 18)) {
    addGroundRectangle(builder, { x, width: 2, depth: 72, color: '#b4dc6c', alpha: 0.25 });
  }

  addStraightPath(builder.createChild({ position: [-29, 0, 10.8], yaw: 90 }), {
    columnCount: 2,
    length: 58,
    paverDepth: 1,
  });
  addStraightPath(builder.createChild({ position: [0, 0, 3] }), {
    columnCount: 5,
    length: 27,
    paverDepth: 0.56,
  });
  addPaverRings(builder, {
    radii: [29.2, 29.6, 31.2, 32.8, 34.6],
    sectorCount: 72,
    startBearing: 100,
    endBearing: 260,
    isTerracotta: (ringIndex) => ringIndex === 0,
  });

  const forecourt = builder.createChild({ position: [0, 0, FORECOURT.z] });
  addPaverRings(forecourt, {
    radii: [...createSteps(0.8, 5, 6), FORECOURT.radius],
    sectorCount: 36,
    isTerracotta: (ringIndex) => ringIndex === 5,
  });
  addAtomInlay(forecourt.createChild({ scale: 0.6 }));
  addAtomInlay(builder.createChild({ position: [0, 0, 10.8], scale: 1.25 }));

  const orchestra = builder.createChild({ position: AMPHITHEATER_POSITION });
  addPaverRings(orchestra, {
    radii: createSteps(1, 8.2, 7),
    sectorCount: 48,
    isTerracotta: (ringIndex, sectorIndex) =>
      ringIndex === 5 || (ringIndex === 1 && sectorIndex % 2 === 1),
  });
  addGroundRing(orchestra, { outerRadius: 1.02, segmentCount: 24, color: TEAL });
  builder.layout.addSurface({ shape: { type: 'circle', radius: CAMPUS_RADIUS } });
}
