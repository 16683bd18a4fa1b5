import { FULL_TURN } from '@rotunda/protocol/shapes.js';
import { createWalkableArea } from '@rotunda/protocol/walkableArea.js';
import { Vector3 } from 'three';
import { PIVOT_HEIGHT, createCameraRig } from '../../src/components/world/simulation/cameraRig.js';
import { createRange } from '../scenes/math/scalars.js';

const VIEW_COUNT = 1200;
const YAW_COUNT = 7;
const ORBITS = [
  { pitch: 0.07, distance: 5 },
  { pitch: 0.4, distance: 9 },
  { pitch: 1, distance: 12 },
];

/** Returns views of the app's camera, from `standingPoints`, as `{ pivot, position }`. */
export function sampleCameraViews({ layout, occupancyGrid, standingPoints }) {
  const cameraRig = createCameraRig();
  cameraRig.setEnvironment({ layout, walkableArea: createWalkableArea(layout), hasAvatar: true });
  cameraRig.setOccupancyGrid(occupancyGrid);

  return createRange(VIEW_COUNT).map((viewIndex) => {
    const pose = standingPoints[Math.floor((viewIndex * standingPoints.length) / VIEW_COUNT)];
    const orbit = {
      ...ORBITS[viewIndex % ORBITS.length],
      yaw: (viewIndex * FULL_TURN) / YAW_COUNT,
    };
    cameraRig.setOrbit(orbit);
    cameraRig.update(pose, Infinity);
    const pivot = new Vector3(pose.x, pose.y + PIVOT_HEIGHT, pose.z);
    return { pivot, position: cameraRig.camera.position.clone() };
  });
}
