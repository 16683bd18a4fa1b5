import { createWalkableArea } from '#protocol/walkableArea.js';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const SPIRAL_SPACING = 0.75;

const walkableAreasByLayout = new WeakMap();

function getWalkableArea(layout) {
  if (!walkableAreasByLayout.has(layout)) {
    walkableAreasByLayout.set(layout, createWalkableArea(layout));
  }
  return walkableAreasByLayout.get(layout);
}

/** Returns point `spiralIndex` of a spiral around `center`, or `center` where that is not walkable. */
export function getPoseAround(layout, center, spiralIndex) {
  const distance = SPIRAL_SPACING * Math.sqrt(spiralIndex);
  const x = center.x + distance * Math.sin(spiralIndex * GOLDEN_ANGLE);
  const z = center.z + distance * Math.cos(spiralIndex * GOLDEN_ANGLE);
  const y = getWalkableArea(layout).findStepHeight(center.y, x, z);
  return y === null ? center : { x, y, z, yaw: center.yaw };
}

/** Uses each spawn point once, then spreads further participants around them. */
export function getSpawnPose(layout, participantIndex) {
  const { spawnPoints } = layout;
  const spawnPoint = spawnPoints[participantIndex % spawnPoints.length];
  return getPoseAround(layout, spawnPoint, Math.floor(participantIndex / spawnPoints.length));
}
