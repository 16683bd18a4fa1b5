import { addLectern } from '../../../furniture/tables.js';
import { addHills } from '../../kit/horizon.js';
import { addLogoPylon } from '../../kit/logoPylon.js';
import { addPortalArc } from '../../kit/portal.js';
import { addCumulusCloud, addSkyDome } from '../../kit/sky.js';
import { createSteps } from '../../math/scalars.js';
import { addSpawnArea } from '../spawnArea.js';
import { addAmphitheater } from './amphitheater.js';
import { addColleges } from './colleges.js';
import { AMPHITHEATER_POSITION, FORECOURT } from './dimensions.js';
import { addDisplayWalls } from './displayWalls.js';
import { addGardens } from './gardens.js';
import { addLab } from './lab.js';
import { addLibrary } from './library.js';
import { SANDSTONE, TEAL } from './palette.js';
import { addPaths } from './paths.js';

const LIBRARY_POSITION = [0, 0, -25];
const PORTAL_BEARINGS = { creative: 110, directory: 171, central: 189, enterprise: 250 };

const GUIDE = {
  name: 'Noor',
  avatar: {
    bodyPreset: 'hijab',
    skinTone: 'tone4',
    hairColor: 'hair1',
    outfitId: 'knit',
    outfitColor: 'color1',
  },
};

const CLOUDS = [
  { bearing: -13, elevation: 20, width: 9, height: 3.2 },
  { bearing: 15, elevation: 15, width: 8, height: 2.6 },
  { bearing: 42, elevation: 17, width: 11, height: 3.4 },
  { bearing: -34, elevation: 11, width: 10, height: 2.6 },
  ...createSteps(75, 285, 6).map((bearing, index) => ({
    bearing,
    elevation: 14 + (index % 3) * 5,
    width: 10,
    height: 3,
  })),
];

function addBackdrop(builder) {
  addSkyDome(builder);
  for (const cloud of CLOUDS) {
    addCumulusCloud(builder, {
      ...cloud,
      litColor: '#ffffff',
      shadeColor: '#cfe2f8',
      alpha: 0.96,
      ellipseCount: 12,
    });
  }
  addHills(builder, {
    radius: 520,
    height: 110,
    color: '#5a86b8',
    hazeWeight: 0.42,
    frequency: 3.6,
    segmentCount: 110,
  });
  addHills(builder, {
    radius: 230,
    height: 30,
    color: '#62a052',
    hazeWeight: 0.18,
    segmentCount: 90,
  });
}

function addContent(builder) {
  addBackdrop(builder.createChild({ seed: 1 }));
  addPaths(builder.createChild({ seed: 2 }));
  addAmphitheater(builder.createChild({ position: AMPHITHEATER_POSITION, seed: 3 }));
  addDisplayWalls(builder.createChild({ position: [-3.3, 0, 1.4] }));
  addLectern(builder, { position: [2.4, 0, -3.4], yaw: 180 });
  addLibrary(builder.createChild({ position: LIBRARY_POSITION, seed: 4 }));
  addLab(builder.createChild({ position: [6.6, 0, 6.2] }));
  addColleges(builder.createChild({ seed: 5 }));
  addGardens(builder.createChild({ seed: 6 }));
  addPortalArc(builder, { radius: 33, bearings: PORTAL_BEARINGS, frameColor: SANDSTONE });
  addLogoPylon(builder, { position: [-9.6, 0, 14], yaw: 30 });
  addSpawnArea(builder, {
    position: [0, 0, FORECOURT.z],
    landmarkPosition: LIBRARY_POSITION,
    guide: GUIDE,
  });
}

/** @type {import('../../compileScene.js').SceneDefinition} */
export const sceneDefinition = {
  id: 'education',
  title: 'Education Plaza',
  bounds: { x: -36, y: -1, z: -28, w: 72, h: 20, d: 64 },
  environment: {
    sunDirection: [-0.5, 0.72, 0.5],
    sunColor: [1.3, 1.13, 0.85],
    ambientColor: [0.37, 0.41, 0.56],
    skyLightWeight: 0.06,
    groundAlbedo: [0.78, 0.68, 0.55],
    floorColor: '#c6c8a0',
    skyStops: [
      [0, '#e2f4fa'],
      [0.1, '#b4e2fa'],
      [0.3, '#5fb6f5'],
      [0.6, '#2b88e6'],
      [1, '#1f68d0'],
    ],
    horizonGlow: { color: '#f4fbff', exponent: 6 },
    hazeColor: '#9cc8f0',
    accentColor: TEAL,
    fog: { color: '#d5ecf0', near: 55, far: 420 },
  },
  coverCamera: { position: [-1.6, 4.6, 24.5], target: [0.8, 5.6, -12], fieldOfView: 47 },
  screenColors: ['#02304a', '#04808c', '#22c8a0', '#e8ffa0'],
  addContent,
};
