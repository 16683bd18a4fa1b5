import { Layer } from '../../builder/styles.js';
import { addParquet } from '../floors.js';
import { addRoomLayout, addSpawnRows, getRoomBounds } from '../room.js';
import { addCityView, addTerrace } from './cityView.js';
import { ROOM } from './dimensions.js';
import { addDiningArea, addKitchen } from './kitchen.js';
import { addLounge, addMediaWall } from './lounge.js';
import { addCeiling, addEntranceWall, addGalleryWall, addWindowWall } from './shell.js';

function addContent(builder) {
  const { north, east, south, west } = addRoomLayout(builder, ROOM);
  addParquet(builder, {
    ...ROOM,
    columnCount: 18,
    boardWidth: 0.24,
    colors: ['#c39668', '#e2bd90'],
    alpha: 0.9,
  });
  addCeiling(builder);
  for (const [wall, length] of [
    [north, ROOM.width],
    [west, ROOM.depth],
  ]) {
    addWindowWall(wall, length);
    addTerrace(wall, length);
  }
  addMediaWall(north);
  addGalleryWall(east);
  addKitchen(east.createChild({ position: [3.6, 0, 0] }));
  addEntranceWall(south);
  addLounge(builder.createChild({ position: [0, 0, -4.4], layer: Layer.PROP, seed: 3 }));
  addDiningArea(
    builder.createChild({ position: [-4.7, 0, 2.8], yaw: 90, layer: Layer.PROP, seed: 4 }),
  );
  addCityView(builder.createChild({ seed: 5 }));
  addSpawnRows(builder, { position: [0, 0, 3.2], columnCount: 3 });
  builder.layout.setStage({ position: [2.6, 0, -6.4], yaw: -42 });
}

/** @type {import('../../compileScene.js').SceneDefinition} */
export const sceneDefinition = {
  id: 'apartment',
  title: 'Apartment',
  bounds: getRoomBounds(ROOM),
  ceilingHeight: 4.6,
  coverCamera: { position: [4.3, 2.1, 1.6], target: [-1.4, 1.75, -7.5], fieldOfView: 56 },
  environment: {
    isIndoor: true,
    sunDirection: [-0.88, 0.27, -0.39],
    sunColor: [0.95, 0.46, 0.24],
    ambientColor: [0.4, 0.35, 0.46],
    groundAlbedo: [0.62, 0.56, 0.6],
    floorColor: '#b98f70',
    skyStops: [
      [0, '#ffb184'],
      [0.06, '#f08c9c'],
      [0.16, '#a068c4'],
      [0.34, '#4d42ac'],
      [0.6, '#262a80'],
      [1, '#131a58'],
    ],
    horizonGlow: { color: '#ffc98a', exponent: 6, falloff: 7 },
    hazeColor: '#8a62b8',
    lightmap: { x: -1.6, z: -1.6, size: 22 },
    reflectedLayers: [Layer.LANDMARK],
    accentColor: '#5546c8',
    avatarTint: [1, 0.93, 0.92],
    avatarRimColor: [1.4, 1.05, 1],
    fog: { color: '#a878b4', near: 60, far: 400 },
  },
  addContent,
};
