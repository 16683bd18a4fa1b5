import { Layer } from '../../builder/styles.js';
import { DAYLIGHT_SKY_STOPS, addDaylightView } from '../daylightView.js';
import { addRoomLayout, addSpawnRows, getRoomBounds } from '../room.js';
import { addBooths } from './booths.js';
import { addConcourse, addCornerBays } from './concourse.js';
import { ROOM } from './dimensions.js';
import { addEntrance } from './entrance.js';
import { addFloor } from './floor.js';
import { addKeynoteArea } from './keynoteArea.js';
import { addEndWall, addSideWall, addVault } from './shell.js';

function addContent(builder) {
  const { north, east, south, west } = addRoomLayout(builder, ROOM);
  addDaylightView(builder, []);
  addFloor(builder);
  addVault(builder);
  for (const wall of [east, west]) addSideWall(wall);
  for (const wall of [north, south]) addEndWall(wall);
  addCornerBays(east, 1);
  addCornerBays(west, -1);
  addKeynoteArea(north);
  addEntrance(south);
  addBooths(builder.createChild({ seed: 3 }));
  addConcourse(builder.createChild({ layer: Layer.PROP, seed: 4 }));
  addSpawnRows(builder, { position: [0, 0, 19.5] });
}

/** @type {import('../../compileScene.js').SceneDefinition} */
export const sceneDefinition = {
  id: 'expoHall',
  title: 'Expo Hall',
  bounds: getRoomBounds(ROOM),
  ceilingHeight: ROOM.height,
  coverCamera: { position: [1.6, 3.2, 22], target: [-0.6, 4.3, -10], fieldOfView: 50 },
  environment: {
    isIndoor: true,
    sunDirection: [0.42, 0.76, 0.5],
    sunColor: [0.78, 0.66, 0.42],
    ambientColor: [0.54, 0.57, 0.72],
    occlusionDistance: 4,
    groundAlbedo: [0.82, 0.8, 0.8],
    skyStops: DAYLIGHT_SKY_STOPS,
    lightmap: { x: 0, z: 0, size: 53 },
    reflectedLayers: [Layer.LANDMARK, Layer.ACCENT],
    accentColor: '#5a35f5',
    fog: { color: '#dcecff', near: 35, far: 300 },
  },
  addContent,
};
