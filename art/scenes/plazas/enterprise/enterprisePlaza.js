import { Layer } from '../../builder/styles.js';
import { addLogoPylon } from '../../kit/logoPylon.js';
import { NAVY } from '../../kit/palette.js';
import { addPortalArc } from '../../kit/portal.js';
import { addSpawnArea } from '../spawnArea.js';
import { addBooths } from './booths.js';
import { addDistrict } from './district.js';
import { addKeynoteStage } from './keynoteStage.js';
import { addLandscaping } from './landscaping.js';
import { addPaving } from './paving.js';

const STAGE_POSITION = [0, 0, -16];
const PORTAL_BEARINGS = { creative: 160.5, directory: 173.5, central: 186.5, education: 199.5 };
const COVER_CAMERA = { position: [-1, 2.9, 27], target: [0.6, 9.6, -16], fieldOfView: 49 };

const GUIDE = {
  name: 'Marcus',
  avatar: {
    bodyPreset: 'sidePart',
    skinTone: 'tone6',
    hairColor: 'hair1',
    outfitId: 'suit',
    outfitColor: 'color1',
  },
};

function addContent(builder) {
  addDistrict(builder.createChild({ seed: 1 }));
  addPaving(builder.createChild({ seed: 2 }));
  addKeynoteStage(builder.createChild({ position: STAGE_POSITION }));
  addBooths(builder.createChild({ seed: 3 }));
  addLandscaping(builder.createChild({ seed: 4 }));
  addPortalArc(builder, { radius: 34, bearings: PORTAL_BEARINGS });
  addLogoPylon(builder, { position: [-7.8, 0, 20.6], yaw: 55 });
  addSpawnArea(builder, { position: [0, 0, 23], landmarkPosition: STAGE_POSITION, guide: GUIDE });
}

/** @type {import('../../compileScene.js').SceneDefinition} */
export const sceneDefinition = {
  id: 'enterprise',
  title: 'Enterprise Plaza',
  bounds: { x: -37, y: -1, z: -37, w: 74, h: 20, d: 74 },
  environment: {
    sunDirection: [0.76, 0.48, 0.42],
    sunColor: [1.3, 1.18, 0.92],
    ambientColor: [0.3, 0.39, 0.58],
    groundAlbedo: [0.55, 0.6, 0.68],
    floorColor: '#a9bbd6',
    skyStops: [
      [0, '#e9f4ff'],
      [0.1, '#c4e4ff'],
      [0.3, '#74b8fb'],
      [0.6, '#3680ee'],
      [1, '#245cd0'],
    ],
    horizonGlow: { color: '#f4fcff', direction: [0.9, 0.2, -0.3], exponent: 4 },
    hazeColor: '#9cc6fa',
    reflectedLayers: [Layer.BACKDROP, Layer.LANDMARK],
    accentColor: '#3d55ff',
    fog: { color: '#cfe6fe', near: 70, far: 460 },
  },
  coverCamera: COVER_CAMERA,
  screenColors: [NAVY, '#2420e0', '#3f8cff', '#8ff4ff'],
  extraImages: [
    { filePath: 'assets/images/upgradeCover.jpg', width: 1080, height: 675, camera: COVER_CAMERA },
  ],
  addContent,
};
