import { Layer } from '../../builder/styles.js';
import { addRoomLayout, addSpawnRows, getRoomBounds } from '../room.js';
import { FOYER_HEIGHT, ROOM } from './dimensions.js';
import { addFoyer } from './foyer.js';
import { addRakedSeating } from './rakedSeating.js';
import { addStage } from './stage.js';
import { addVault } from './vault.js';

function addContent(builder) {
  const walls = addRoomLayout(builder, ROOM);
  addVault(builder);
  addStage(walls.north);
  addRakedSeating(builder.createChild({ layer: Layer.PROP, seed: 3 }));
  addFoyer(builder, walls);
  addSpawnRows(builder, { position: [0, FOYER_HEIGHT, 8] });
}

/** @type {import('../../compileScene.js').SceneDefinition} */
export const sceneDefinition = {
  id: 'auditorium',
  title: 'Auditorium',
  bounds: getRoomBounds(ROOM),
  ceilingHeight: 6.5,
  coverCamera: { position: [3.4, 4.3, 8], target: [-0.4, 4.1, -14], fieldOfView: 52 },
  environment: {
    isIndoor: true,
    ambientColor: [0.58, 0.49, 0.54],
    groundAlbedo: [0.4, 0.36, 0.46],
    floorColor: '#4a4480',
    lightmap: { x: 0, z: -9, size: 23 },
    accentColor: '#6247ea',
    avatarTint: [1, 0.95, 0.94],
    avatarRimColor: [1.4, 1.15, 1],
    fog: { color: '#2a1c48', near: 40, far: 300 },
  },
  addContent,
};
