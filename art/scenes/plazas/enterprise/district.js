import { Layer } from '../../builder/styles.js';
import { addHills, addSkyline } from '../../kit/horizon.js';
import { FOLIAGE_PALETTES } from '../../kit/palette.js';
import { addSkyDome, addStratusClouds } from '../../kit/sky.js';
import { addTreeLine } from '../../kit/trees.js';
import { addGlassTower } from './glassTower.js';

const LOW_DETAIL = { cornerSegmentCount: 1, cornerRatio: 0.12, floorHeight: 3.4, paneWidth: 3.5 };
const MEDIUM_DETAIL = { cornerSegmentCount: 2, floorHeight: 3, paneWidth: 2.4 };
const HALL = { cornerRatio: 0.48, floorHeight: 3.6, paneWidth: 2.4, taper: -0.08 };

const REFLECTED_TOWERS = [
  {
    x: -3,
    z: -92,
    width: 20,
    depth: 20,
    height: 66,
    tint: '#2f6fe0',
    twistDegrees: 80,
    taper: 0.35,
    roofSlope: 0.35,
  },
  {
    x: -23,
    z: -72,
    width: 15,
    depth: 15,
    height: 42,
    tint: '#2a8cc8',
    yaw: 20,
    taper: 0.15,
    roofSlope: 0.5,
    cornerRatio: 0.22,
    cornerSegmentCount: 2,
  },
  {
    x: 20,
    z: -76,
    width: 16,
    depth: 14,
    height: 50,
    tint: '#3558d8',
    yaw: -10,
    taper: 0.3,
    roofSlope: -0.6,
    cornerRatio: 0.48,
  },
];

const OTHER_BUILDINGS = [
  {
    x: 44,
    z: -60,
    width: 17,
    depth: 17,
    height: 36,
    tint: '#2f9ac0',
    twistDegrees: -40,
    ...MEDIUM_DETAIL,
  },
  {
    x: -50,
    z: -62,
    width: 16,
    depth: 15,
    height: 38,
    tint: '#3a66cc',
    yaw: 30,
    roofSlope: -0.4,
    ...MEDIUM_DETAIL,
  },
  {
    x: 66,
    z: -92,
    width: 18,
    depth: 18,
    height: 58,
    tint: '#4a82dc',
    yaw: 25,
    roofSlope: 0.4,
    ...LOW_DETAIL,
  },
  {
    x: 84,
    z: -12,
    width: 18,
    depth: 18,
    height: 44,
    tint: '#3a66cc',
    yaw: 40,
    roofSlope: 0.3,
    ...LOW_DETAIL,
  },
  {
    x: -74,
    z: -10,
    width: 18,
    depth: 18,
    height: 44,
    tint: '#2f8ad0',
    yaw: 25,
    roofSlope: -0.3,
    ...LOW_DETAIL,
  },
  {
    x: -44,
    z: 72,
    width: 18,
    depth: 18,
    height: 42,
    tint: '#3a66cc',
    roofSlope: 0.4,
    ...LOW_DETAIL,
  },
  {
    x: 16,
    z: 92,
    width: 20,
    depth: 18,
    height: 58,
    tint: '#2f8ad0',
    yaw: 35,
    roofSlope: -0.4,
    ...LOW_DETAIL,
  },
  { x: 0, z: 50, width: 46, depth: 14, height: 11, tint: '#2f8ad0', ...HALL },
  { x: -50, z: 21, width: 14, depth: 32, height: 14, tint: '#2f9ac0', ...HALL },
  { x: 56, z: 21, width: 14, depth: 32, height: 11, tint: '#3f7ae0', ...HALL },
];

/** Adds everything outside the plaza: the sky, the towers and the trees between them. */
export function addDistrict(builder) {
  addSkyDome(builder);
  addStratusClouds(builder, {
    cloudCount: 8,
    minElevation: 14,
    maxElevation: 32,
    litColor: '#ffffff',
    shadeColor: '#eef6ff',
    alpha: 0.5,
  });
  addHills(builder, {
    radius: 150,
    height: 13,
    color: '#5c9a70',
    hazeWeight: 0.3,
    frequency: 6,
    segmentCount: 60,
  });
  addSkyline(builder, {
    buildingCount: 48,
    minRadius: 170,
    maxRadius: 260,
    minHeight: 22,
    maxHeight: 80,
    color: '#7f9fd6',
    hazeWeight: 0.36,
  });

  for (const tower of REFLECTED_TOWERS) addGlassTower(builder, tower);
  for (const building of OTHER_BUILDINGS) {
    addGlassTower(builder.createChild({ layer: Layer.PROP }), building);
  }

  const trees = {
    minRadius: 56,
    maxRadius: 58,
    leafCount: 100,
    palettes: [FOLIAGE_PALETTES.green, FOLIAGE_PALETTES.lime],
  };
  addTreeLine(builder, { treeCount: 22, startBearing: -90, endBearing: 90, ...trees });
  addTreeLine(builder, { treeCount: 3, startBearing: 130, endBearing: 150, ...trees });
  addTreeLine(builder, { treeCount: 3, startBearing: 210, endBearing: 228, ...trees });
}
