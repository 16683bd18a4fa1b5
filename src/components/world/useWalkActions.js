import { findActiveRegion } from '@rotunda/protocol/layout.js';
import { AVATAR_RADIUS, INTERACTION_DISTANCE } from '@rotunda/protocol/walkableArea.js';
import { useToast } from '../ui/useToast.js';
import { useSeatActions } from './seats/useSeatActions.js';
import { selectFreeSeats } from './state/selectors.js';
import { useWorld } from './worldContext.js';

const CONVERSATION_DISTANCE = 1.6;

/** Returns functions that walk the user's avatar to a destination, or say that there is no path. */
export function useWalkActions() {
  const { store, movement, poses, cameraRig } = useWorld();
  const { walkToNearestSeat } = useSeatActions();
  const { showToast } = useToast();

  function walkToPoint({ x, z }, arrivalDistance = INTERACTION_DISTANCE) {
    const isReachable = movement.walkTo({ x, z }, { arrivalDistance });
    cameraRig.turnTo(Math.atan2(x - movement.pose.x, z - movement.pose.z));
    if (!isReachable) showToast("The way is blocked, so you'll stop as near as you can.");
  }

  /** At a table, it takes a free seat when there is one. */
  function walkToRegion(region) {
    const isInside = (pose) => findActiveRegion([region], pose) === region;
    if (isInside(movement.pose)) return;
    const seats = region.kind === 'table' ? selectFreeSeats(store.getState()).filter(isInside) : [];
    if (seats.length > 0) {
      walkToNearestSeat(seats);
      return;
    }
    const { x, z, w: width, d: depth } = region.bounds;
    walkToPoint({ x: x + width / 2, z: z + depth / 2 }, Math.min(width, depth) / 2 - AVATAR_RADIUS);
  }

  /** Only those inside a table's region hear a participant who is at that table. */
  function walkToParticipant({ participantIndex, tableRegionId }) {
    const table = store.getState().layout.regions.find(({ id }) => id === tableRegionId);
    if (table) walkToRegion(table);
    else walkToPoint(poses.getPose(participantIndex), CONVERSATION_DISTANCE);
  }

  return { walkToPoint, walkToRegion, walkToParticipant };
}
