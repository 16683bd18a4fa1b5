import { CLIENT_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { INTERACTION_DISTANCE } from '@rotunda/protocol/walkableArea.js';
import { requestEvent } from '../../../data/socketClient.js';
import { useToast } from '../../ui/useToast.js';
import { getPlanarDistance } from '../simulation/collisions.js';
import { useWorld } from '../worldContext.js';

export function useSeatActions() {
  const { movement } = useWorld();
  const { showToast, showError } = useToast();

  /** Asks the server for the seat `seatId`, or to release the current one when it is null. */
  async function requestSeat(seatId) {
    try {
      await requestEvent(CLIENT_EVENTS.seatSet, { seatId });
    } catch (error) {
      showError(error);
    }
  }

  function walkToSeat(seat) {
    const isReachable = movement.walkTo(seat, {
      arrivalDistance: INTERACTION_DISTANCE,
      onArrive: () => requestSeat(seat.id),
    });
    if (!isReachable) showToast("There's no clear way to that seat from here.");
  }

  function walkToNearestSeat(seats) {
    const getDistance = (seat) => getPlanarDistance(movement.pose, seat);
    walkToSeat(
      seats.reduce((nearestSeat, seat) =>
        getDistance(seat) < getDistance(nearestSeat) ? seat : nearestSeat,
      ),
    );
  }

  return { requestSeat, walkToSeat, walkToNearestSeat };
}
