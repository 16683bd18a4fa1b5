import {
  addGroundDiamond,
  addGroundPolygon,
  addGroundRectangle,
  addGroundRing,
  addLawn,
} from '../../kit/ground.js';
import { applyAlpha, mixColors } from '../../math/colors.js';
import { SIDES, getPolarPoint } from '../../math/points.js';
import { createRange, createSteps } from '../../math/scalars.js';
import {
  CAUSEWAY_WIDTH,
  FOUNTAIN_RADIUS,
  PLAZA_RADIUS,
  POOL_INNER_RADIUS,
  POOL_OUTER_RADIUS,
  TERRACE,
} from './dimensions.js';
import { BRASS, DARK_STONE, INLAY_BLUE, LIGHT_STONE, PAVING_ALPHA } from './palette.js';

const SECTOR_COUNT = 96;
const JOINT_STYLE = { color: '#a8927e', alpha: 0.5 };
const INLAY_VIOLET = '#8a82b8';
const COMPASS_Z = 25.2;

function addRadialTiles(builder, { radii, sectorCount, getColor, alpha = PAVING_ALPHA }) {
  for (const ringIndex of createRange(radii.length - 1)) {
    for (const sectorIndex of createRange(sectorCount)) {
      addGroundRing(builder, {
        innerRadius: radii[ringIndex],
        outerRadius: radii[ringIndex + 1],
        startBearing: (sectorIndex * 360) / sectorCount,
        endBearing: ((sectorIndex + 1) * 360) / sectorCount,
        color: builder.random.darkenColor(getColor(sectorIndex, ringIndex), 0.07),
        alpha,
      });
    }
  }
}

function addCheckeredRings(builder, radii, alpha) {
  const getColor = (sectorIndex, ringIndex) =>
    (sectorIndex + ringIndex) % 2 === 1 && ringIndex < radii.length - 2 ? DARK_STONE : LIGHT_STONE;
  addRadialTiles(builder, { radii, sectorCount: 24, getColor, alpha });
}

function addWater(builder) {
  addGroundRing(builder, { outerRadius: FOUNTAIN_RADIUS, color: '#1470c0', alpha: 0.6 });
  addGroundRing(builder, {
    innerRadius: POOL_INNER_RADIUS,
    outerRadius: POOL_OUTER_RADIUS,
    color: ({ position }) => {
      const fraction =
        (position.length() - POOL_INNER_RADIUS) / (POOL_OUTER_RADIUS - POOL_INNER_RADIUS);
      return applyAlpha(mixColors('#1470c0', '#0a84c0', fraction), 0.52 + fraction * 0.14);
    },
  });
}

function getPromenadeColor(sectorIndex, ringIndex) {
  if (ringIndex === 0) return '#ffffff';
  if (ringIndex === 1 || ringIndex === 10) return DARK_STONE;
  return [1, 6].includes(sectorIndex % 8) ? '#e8dcd0' : LIGHT_STONE;
}

function addPromenade(builder) {
  const jointRadii = createSteps(20.2, 31.4, 8);
  const radii = [POOL_OUTER_RADIUS, 18.6, ...jointRadii, 33, PLAZA_RADIUS];
  addRadialTiles(builder, { radii, sectorCount: SECTOR_COUNT, getColor: getPromenadeColor });
  for (const radius of jointRadii) {
    addGroundRing(builder, {
      innerRadius: radius - 0.01,
      outerRadius: radius + 0.01,
      ...JOINT_STYLE,
    });
  }
  for (const sectorIndex of createRange(SECTOR_COUNT)) {
    const sector = builder.createChild({ yaw: (sectorIndex * 360) / SECTOR_COUNT });
    const z = (PLAZA_RADIUS + POOL_OUTER_RADIUS) / 2;
    addGroundRectangle(sector, {
      z,
      width: 0.016,
      depth: PLAZA_RADIUS - POOL_OUTER_RADIUS,
      ...JOINT_STYLE,
    });
    const diamondRadii = jointRadii.filter(
      (_radius, index) => index > 0 && (index + sectorIndex) % 2 === 1,
    );
    for (const radius of diamondRadii) {
      addGroundDiamond(sector, { z: radius, radius: 0.13, color: INLAY_VIOLET, alpha: 0.9 });
    }
  }
  for (const radius of [10.7, 18.6, 33]) {
    addGroundRing(builder, {
      innerRadius: radius,
      outerRadius: radius + 0.16,
      color: INLAY_BLUE,
      alpha: 0.95,
    });
  }
}

function addCauseway(builder) {
  createSteps(11.43, 16.91, 5).forEach((z, index) => {
    const color = builder.random.darkenColor('#f4ece2');
    addGroundRectangle(builder, { z, width: CAUSEWAY_WIDTH, depth: 1.37, color, alpha: 0.9 });
    addGroundRectangle(builder, {
      z: z + 0.67,
      width: CAUSEWAY_WIDTH,
      depth: 0.03,
      ...JOINT_STYLE,
    });
    addGroundDiamond(builder, {
      z,
      radius: 0.5,
      color: index % 2 === 1 ? BRASS : INLAY_VIOLET,
      alpha: 0.8,
    });
  });
  for (const side of SIDES) {
    addGroundRectangle(builder, {
      x: (side * CAUSEWAY_WIDTH) / 2,
      z: 14.15,
      width: 0.14,
      depth: 6.7,
      color: INLAY_BLUE,
    });
  }
  builder.layout.addSurface({
    shape: { type: 'box', z: 14.2, width: CAUSEWAY_WIDTH - 0.4, depth: 9 },
  });
}

function addCompass(builder) {
  const addRing = (innerRadius, outerRadius, color) =>
    addGroundRing(builder, { innerRadius, outerRadius, color, segmentCount: 48 });
  addRing(0, 2.7, '#fffaf2');
  addRing(2.55, 2.7, INLAY_BLUE);
  addRing(2.4, 2.44, BRASS);
  for (const pointIndex of createRange(16)) {
    const bearing = pointIndex * 22.5;
    const isMajor = pointIndex % 2 === 0;
    const colors = isMajor ? ['#6d68d8', INLAY_BLUE] : ['#e2c08c', BRASS];
    SIDES.forEach((side, sideIndex) => {
      const points = [
        getPolarPoint(0.62, bearing),
        getPolarPoint(0.9, bearing + side * 11.25),
        getPolarPoint(isMajor ? 2.3 : 1.6, bearing),
      ];
      addGroundPolygon(builder, { points, color: colors[sideIndex], alpha: 0.85 });
    });
  }
  addRing(0.34, 0.5, '#5a34f0');
}

/** The terrace lies on the lawn, so it is opaque and reflects nothing. */
function addTerraceFloor(builder) {
  addCheckeredRings(builder, [1.2, 2.2, 3.2, 4.2, 6.4], 1);
  addGroundRing(builder, { innerRadius: 6.4, outerRadius: TERRACE.radius, color: '#efe5d8' });
  addGroundRing(builder, { innerRadius: 4.2, outerRadius: 4.32, color: INLAY_BLUE });
  addGroundRing(builder, { outerRadius: 1.25, color: INLAY_BLUE, segmentCount: 32 });
  addGroundDiamond(builder, { radius: 0.9, color: BRASS });
}

export function addPaving(builder) {
  addLawn(builder, { innerRadius: PLAZA_RADIUS, darkColor: '#6f9c48', lightColor: '#a3bd5c' });
  addTerraceFloor(builder.createChild({ position: [0, 0, TERRACE.z] }));
  addWater(builder);
  addCheckeredRings(builder, [FOUNTAIN_RADIUS, 5, 7, 9, POOL_INNER_RADIUS]);
  addPromenade(builder);
  for (const quadrant of createRange(4)) addCauseway(builder.createChild({ yaw: quadrant * 90 }));
  addCompass(builder.createChild({ position: [0, 0, COMPASS_Z] }));
  for (const side of SIDES) {
    const x = (side * CAUSEWAY_WIDTH) / 2;
    addGroundRectangle(builder, {
      x,
      z: 21.12,
      width: 0.08,
      depth: 4.85,
      color: INLAY_BLUE,
      alpha: 0.9,
    });
  }

  builder.layout.addSurface({ shape: { type: 'circle', radius: POOL_INNER_RADIUS - 0.3 } });
  builder.layout.addSurface({
    shape: { type: 'arc', innerRadius: POOL_OUTER_RADIUS + 0.4, outerRadius: PLAZA_RADIUS },
  });
}
