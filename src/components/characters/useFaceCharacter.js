import { useEffect } from 'react';
import { selectOwnSeatId } from '../world/state/selectors.js';
import { useWorld } from '../world/worldContext.js';

/**
 * Turns the camera towards `character`, which keeps its speech bubble in view. A standing avatar
 * turns too, because the directions in a reply are relative to the avatar's yaw.
 */
export function useFaceCharacter({ x, z }) {
  const { cameraRig, movement, store } = useWorld();
  useEffect(() => {
    const yaw = Math.atan2(x - movement.pose.x, z - movement.pose.z);
    cameraRig.turnTo(yaw);
    if (selectOwnSeatId(store.getState()) === null) movement.setPose({ ...movement.pose, yaw });
  }, [cameraRig, movement, store, x, z]);
}
