import { MenuTile } from '../menu/MenuTile.js';
import { selectFreeSeats, selectOwnSeatId } from '../state/selectors.js';
import { useWorldSelector } from '../worldContext.js';
import { useSeatActions } from './useSeatActions.js';

export function SeatTile() {
  const freeSeats = useWorldSelector(selectFreeSeats);
  const isSeated = useWorldSelector(selectOwnSeatId) !== null;
  const { walkToNearestSeat } = useSeatActions();
  if (isSeated || freeSeats.length === 0) return null;
  return (
    <MenuTile
      icon="seat-outline"
      label="Take a seat"
      onPress={() => walkToNearestSeat(freeSeats)}
    />
  );
}
