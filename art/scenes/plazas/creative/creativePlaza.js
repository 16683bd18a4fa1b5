import { Layer } from '../../builder/styles.js';
import { addLogoPylon } from '../../kit/logoPylon.js';
import { NAVY } from '../../kit/palette.js';
import { addPortalArc } from '../../kit/portal.js';
import { addSpawnArea } from '../spawnArea.js';
import { addBackdrop } from './backdrop.js';
import { addBackstage } from './backstage.js';
import { addConcertStage } from './concertStage.js';
import { addDanceFloor } from './danceFloor.js';
import { addObservationWheel } from './observationWheel.js';
import { METAL_COLOR, PINK } from './palette.js';
import { addPromenade } from './promenade.js';
import { addKnotSculpture, addSphereSculpture } from './sculptures.js';

const STAGE_POSITION = [0, 0, -15];
const PORTAL_BEARINGS = { education: 146, directory: 172, central: 188, enterprise: 214 };

const GUIDE = {
  name: 'Kai',
  avatar: {
    bodyPreset: 'curls',
    skinTone: 'tone5',
    hairColor: 'hair1',
    outfitId: 'hoodie',
    outfitColor: 'color1',
  },
};

function addContent(builder) {
  addBackdrop(builder.createChild({ seed: 1 }));
  addDanceFloor(builder.createChild({ seed: 2 }));
  addConcertStage(builder.createChild({ position: STAGE_POSITION, seed: 3 }));
  addKnotSculpture(builder.createChild({ position: [-8, 0, -4], yaw: 20 }));
  addSphereSculpture(builder.createChild({ position: [8, 0, -4], yaw: -15 }));
  addBackstage(builder.createChild({ position: [19.5, 0, -14], layer: Layer.PROP }));
  addPromenade(builder.createChild({ seed: 4 }));
  addObservationWheel(builder.createPolarChild(76, 180));
  addPortalArc(builder, { radius: 31.5, bearings: PORTAL_BEARINGS, frameColor: METAL_COLOR });
  addLogoPylon(builder, { position: [-8.6, 0, 12], yaw: 50 });
  builder.addPointLight({ position: [-7, 2.4, 13.4], color: '#ffffff', intensity: 4.5, range: 5 });
  addSpawnArea(builder, { position: [0, 0, 19], landmarkPosition: STAGE_POSITION, guide: GUIDE });
}

/** @type {import('../../compileScene.js').SceneDefinition} */
export const sceneDefinition = {
  id: 'creative',
  title: 'Creative Plaza',
  bounds: { x: -35, y: -1, z: -35, w: 70, h: 20, d: 70 },
  environment: {
    sunDirection: [-0.6, 0.2, -0.77],
    sunColor: [0.42, 0.16, 0.16],
    ambientColor: [0.15, 0.12, 0.34],
    skyLightWeight: 0.2,
    groundAlbedo: [0.3, 0.24, 0.45],
    floorColor: '#2c1a66',
    skyStops: [
      [0, '#f2709a'],
      [0.08, '#b8489f'],
      [0.2, '#5d28a8'],
      [0.38, '#24157a'],
      [0.6, '#0a0f4c'],
      [1, NAVY],
    ],
    horizonGlow: { color: '#ffa864', exponent: 4, falloff: 11 },
    hazeColor: '#7a38b0',
    reflectedLayers: [Layer.BACKDROP, Layer.LANDMARK, Layer.ANIMATED, Layer.GLOW],
    accentColor: '#b45cff',
    avatarTint: [0.95, 0.8, 1],
    avatarRimColor: [2.2, 0.6, 1.8],
    fog: { color: '#6a3096', near: 45, far: 300 },
  },
  coverCamera: { position: [3, 2.6, 15.5], target: [-0.2, 6.2, -14], fieldOfView: 52 },
  screenColors: ['#1a0648', '#7a10d8', PINK, '#ffc860'],
  addContent,
};
