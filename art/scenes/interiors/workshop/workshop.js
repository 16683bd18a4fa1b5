import { Layer } from '../../builder/styles.js';
import { FOLIAGE_PALETTES } from '../../kit/palette.js';
import { addDistantTree } from '../../kit/trees.js';
import { SIDES } from '../../math/points.js';
import { createSteps } from '../../math/scalars.js';
import { DAYLIGHT_SKY_STOPS, addDaylightView } from '../daylightView.js';
import { addParquet } from '../floors.js';
import { addRoomLayout, addSpawnRows, getRoomBounds } from '../room.js';
import { ROOM } from './dimensions.js';
import { addBreakArea, addPresentationWall, addSideFurniture } from './furnishings.js';
import { addGable, addRoof, addWindowWall } from './shell.js';
import { addTables } from './tables.js';

function addGardenTrees(builder) {
  const { random } = builder;
  const { green, lime, pink } = FOLIAGE_PALETTES;
  for (const side of SIDES) {
    for (const z of createSteps(-27, 27, 9)) {
      const position = [side * random.getNumber(21, 25), 0, z];
      addDistantTree(builder, {
        position,
        radius: random.getNumber(2.4, 3.4),
        palette: random.pickItem([green, green, lime, pink]),
        leafCount: 110,
      });
    }
  }
}

function addContent(builder) {
  const { north, east, south, west } = addRoomLayout(builder, ROOM);
  addDaylightView(builder, [east, west]);
  addGardenTrees(builder);
  addParquet(builder, {
    ...ROOM,
    columnCount: 20,
    boardWidth: 0.34,
    colors: ['#e2bf92', '#f8dfb8'],
    alpha: 0.92,
  });
  addRoof(builder);
  for (const wall of [east, west]) {
    addWindowWall(wall);
    addSideFurniture(wall.createChild({ layer: Layer.PROP }));
  }
  addGable(north);
  addGable(south);
  addPresentationWall(north);
  addBreakArea(south);
  addTables(builder.createChild({ layer: Layer.PROP, seed: 3 }));
  addSpawnRows(builder, { position: [0, 0, 8.6] });
}

/** @type {import('../../compileScene.js').SceneDefinition} */
export const sceneDefinition = {
  id: 'workshop',
  title: 'Workshop',
  bounds: getRoomBounds(ROOM),
  ceilingHeight: 5.6,
  coverCamera: { position: [5.4, 3, 4.6], target: [-0.8, 2.7, -12], fieldOfView: 52 },
  screenColors: ['#06304a', '#0b8f96', '#4cc4bc', '#ffe2a0'],
  environment: {
    isIndoor: true,
    sunDirection: [-0.8, 0.5, 0.33],
    sunColor: [1.25, 1, 0.6],
    ambientColor: [0.63, 0.64, 0.74],
    groundAlbedo: [0.98, 0.96, 0.92],
    skyStops: DAYLIGHT_SKY_STOPS,
    lightmap: { x: 0, z: 0, size: 31 },
    reflectedLayers: [Layer.LANDMARK],
    accentColor: '#5b45e8',
  },
  addContent,
};
