import { useRef } from 'react';
import { Button } from '../../ui/Button.js';
import { getPlanarDistance } from '../simulation/collisions.js';
import { selectOwnSeat } from '../state/selectors.js';
import { useWorld, useWorldFrame, useWorldSelector } from '../worldContext.js';
import { useSeatActions } from './useSeatActions.js';

const STEP_FORWARD_DISTANCE = 0.6;

/** Larger than the rounding of a seat's position in a snapshot. */
const SEAT_TOLERANCE = 0.02;

/** Shows while the user sits, and releases the seat when their avatar leaves it by any means. */
export function StandButton({ variant = 'world' }) {
  const seat = useWorldSelector(selectOwnSeat);
  return seat && <SeatedStandButton key={seat.id} seat={seat} variant={variant} />;
}

function SeatedStandButton({ seat, variant }) {
  const { movement } = useWorld();
  const { requestSeat } = useSeatActions();
  const wasOnSeat = useRef(true);

  useWorldFrame(() => {
    const isOnSeat = getPlanarDistance(movement.pose, seat) < SEAT_TOLERANCE;
    if (wasOnSeat.current && !isOnSeat) requestSeat(null);
    wasOnSeat.current = isOnSeat;
  });

  function stepForward() {
    movement.walkTo({
      x: seat.x + Math.sin(seat.yaw) * STEP_FORWARD_DISTANCE,
      z: seat.z + Math.cos(seat.yaw) * STEP_FORWARD_DISTANCE,
    });
  }

  return (
    <Button pill variant={variant} icon="human-handsdown" label="Stand up" onPress={stepForward} />
  );
}
