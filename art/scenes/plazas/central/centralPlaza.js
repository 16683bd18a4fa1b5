import { Layer } from '../../builder/styles.js';
import { addHills, addSkyline } from '../../kit/horizon.js';
import { addLogoPylon } from '../../kit/logoPylon.js';
import { addPortalArc } from '../../kit/portal.js';
import { addSkyDome, addStratusClouds } from '../../kit/sky.js';
import { ORIGIN } from '../../math/points.js';
import { addSpawnArea } from '../spawnArea.js';
import { TERRACE } from './dimensions.js';
import { addGardens } from './gardens.js';
import { addPaving } from './paving.js';
import { addPool } from './pool.js';
import { addRotunda } from './rotunda.js';
import { addStage } from './stage.js';
import { addTerrace } from './terrace.js';

/** From the spawn points, these bearings show each portal between two of the rotunda's columns. */
const PORTAL_BEARINGS = { enterprise: -23.6, education: 0, creative: 23.6 };

const GUIDE = {
  name: 'Aria',
  avatar: {
    bodyPreset: 'bob',
    skinTone: 'tone4',
    hairColor: 'hair1',
    outfitId: 'blazer',
    outfitColor: 'color1',
  },
};

function addBackdrop(builder) {
  addSkyDome(builder, { nadirColor: '#ffd2a0' });
  addStratusClouds(builder, {
    cloudCount: 11,
    minElevation: 11,
    maxElevation: 28,
    litColor: '#fbe3e0',
    shadeColor: '#ffcdb0',
    alpha: 0.6,
  });
  addHills(builder, {
    radius: 520,
    height: 70,
    color: '#6a6cd0',
    hazeWeight: 0.42,
    frequency: 5.5,
    segmentCount: 150,
  });
  addHills(builder, {
    radius: 260,
    height: 24,
    color: '#55806e',
    hazeWeight: 0.3,
    segmentCount: 80,
  });
  const skyline = {
    minRadius: 270,
    maxRadius: 340,
    minHeight: 30,
    maxHeight: 76,
    color: '#9a9ad8',
    hazeWeight: 0.35,
  };
  addSkyline(builder, { buildingCount: 18, startBearing: 18, endBearing: 62, ...skyline });
  addSkyline(builder, { buildingCount: 9, startBearing: 258, endBearing: 284, ...skyline });
}

function addContent(builder) {
  addBackdrop(builder.createChild({ seed: 11 }));
  addPaving(builder.createChild({ seed: 2 }));
  addPool(builder.createChild({ seed: 3 }));
  addRotunda(builder.createChild({ seed: 4 }));
  addStage(builder.createPolarChild(29.8, 67));
  addGardens(builder.createChild({ seed: 5 }));
  addTerrace(builder.createChild({ position: [0, 0, TERRACE.z], layer: Layer.PROP, seed: 6 }));

  addPortalArc(builder, { radius: 29, bearings: PORTAL_BEARINGS });
  addLogoPylon(builder, { position: [-7.6, 0, 22.4], yaw: 35 });
  addSpawnArea(builder, { position: [0, 0, 30.5], landmarkPosition: ORIGIN, guide: GUIDE });
}

/** @type {import('../../compileScene.js').SceneDefinition} */
export const sceneDefinition = {
  id: 'central',
  title: 'Central Plaza',
  bounds: { x: -36, y: -1, z: -36, w: 72, h: 20, d: 86 },
  environment: {
    sunDirection: [-0.8, 0.37, 0.47],
    sunColor: [1.78, 1.24, 0.47],
    ambientColor: [0.34, 0.37, 0.6],
    skyLightWeight: 0.1,
    groundAlbedo: [0.6, 0.55, 0.6],
    floorColor: '#dcc3b0',
    skyStops: [
      [0, '#ffdcb8'],
      [0.09, '#f9cdbb'],
      [0.22, '#c3bce6'],
      [0.4, '#7d98e8'],
      [0.62, '#5072dc'],
      [1, '#3a55c0'],
    ],
    horizonGlow: { color: '#ffdc9e', direction: [-0.85, 0.15, -0.45], falloff: 4.5 },
    hazeColor: '#b4a8e6',
    lightmap: { x: 0, z: 6, size: 94 },
    reflectedLayers: [Layer.BACKDROP, Layer.LANDMARK, Layer.ANIMATED],
    accentColor: '#5a34f0',
    avatarTint: [1.05, 0.99, 0.96],
    avatarRimColor: [1.5, 1.2, 0.9],
    fog: { color: '#f6d5bf', near: 45, far: 330 },
  },
  coverCamera: { position: [0, 3.6, 35], target: [4.2, 6.5, 0], fieldOfView: 40 },
  extraImages: [
    {
      filePath: 'assets/images/signInHero.jpg',
      width: 1170,
      height: 1170,
      camera: { position: [0, 2.8, 36], target: [0, 6.2, 0], fieldOfView: 48 },
    },
  ],
  addContent,
};
