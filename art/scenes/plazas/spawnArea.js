import { getYawTowards } from '../math/points.js';

/** `[x, z]` offsets from the centre of the spawn area, in the order that they fill. */
const SPAWN_OFFSETS = [
  [0, 0],
  [-1.4, -0.5],
  [1.4, -0.5],
  [-0.7, -1.7],
  [0.7, -1.7],
  [-2.8, 0],
  [2.8, 0],
  [-2.1, -1.6],
  [2.1, -1.6],
  [-3.6, -1.1],
  [3.6, -1.1],
  [-1.9, 0.9],
  [1.9, 0.9],
  [-4.2, 0.4],
  [4.2, 0.4],
];

/** To the side of the landmark, and within the 36 degrees that a portrait screen shows. */
const GUIDE_OFFSET = [-2.2, 0, -7.5];

/** Adds the spawn points around `position`, facing `landmarkPosition`, and the guide ahead of them. */
export function addSpawnArea(builder, { position, landmarkPosition, guide }) {
  for (const [offsetX, offsetZ] of SPAWN_OFFSETS) {
    const spawnPosition = [position[0] + offsetX, position[1], position[2] + offsetZ];
    builder.layout.addSpawnPoint({
      position: spawnPosition,
      yaw: getYawTowards(spawnPosition, landmarkPosition),
    });
  }
  const guidePosition = position.map((coordinate, axis) => coordinate + GUIDE_OFFSET[axis]);
  builder.layout.addCharacter({
    id: 'guide',
    ...guide,
    position: guidePosition,
    yaw: getYawTowards(guidePosition, position),
  });
}
