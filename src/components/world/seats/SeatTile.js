import { MenuTile } from '../menu/MenuTile.js';
import { getPlanarDistance } from '../simulation/collisions.js';
import { selectFreeSeats, selectOwnSeatId } from '../state/selectors.js';
import { useWorld, useWorldSelector } from '../worldContext.js';
import { useSeatActions } from './useSeatActions.js';

/** Walks to the nearest free seat. */
export function SeatTile() {
  const { pose } = useWorld().movement;
  const freeSeats = useWorldSelector(selectFreeSeats);
  const isSeated = useWorldSelector(selectOwnSeatId) !== null;
  const { walkToSeat } = useSeatActions();
  if (isSeated || freeSeats.length === 0) return null;

  function findNearestSeat() {
    return freeSeats.reduce((nearestSeat, seat) =>
      getPlanarDistance(pose, seat) < getPlanarDistance(pose, nearestSeat) ? seat : nearestSeat,
    );
  }

  return (
    <MenuTile
      icon="seat-outline"
      label="Take a seat"
      onPress={() => walkToSeat(findNearestSeat())}
    />
  );
}
