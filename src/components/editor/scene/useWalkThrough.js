import { findActiveRegion } from '@rotunda/protocol/layout.js';
import { SERVER_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { INTERACTION_DISTANCE } from '@rotunda/protocol/walkableArea.js';
import { useState } from 'react';
import { useToast } from '../../ui/useToast.js';
import { getPlanarDistance } from '../../world/simulation/collisions.js';
import { selectLayout, selectOwnParticipant, selectOwnSeat } from '../../world/state/selectors.js';
import { useWorld, useWorldFrame, useWorldTap } from '../../world/worldContext.js';
import { describeRegion } from '../itemText.js';

const MAX_SEATED_DISTANCE = 0.05;

function describePosition(state, pose) {
  const { portals, regions } = selectLayout(state);
  const portal = portals.find((candidate) => getPlanarDistance(candidate, pose) < candidate.radius);
  if (portal) return `Portal to ${portal.label}`;
  const region = findActiveRegion(regions, pose);
  if (region) return describeRegion(region);
  return selectOwnSeat(state) ? 'Seated' : null;
}

/** Applies seats and outfit regions locally, as the server does in a session. Returns a status text or null. */
export function useWalkThrough() {
  const { store, movement, applyEvent } = useWorld();
  const { showToast } = useToast();
  const [statusText, setStatusText] = useState(null);

  function updateParticipant(changes) {
    const participant = { ...selectOwnParticipant(store.getState()), ...changes };
    applyEvent(SERVER_EVENTS.participants, { updated: [participant], removedIndexes: [] });
  }

  useWorldTap('floor', ({ point }) => movement.walkTowards(point));
  useWorldTap('character', ({ character }) =>
    showToast(`${character.name} answers questions once you publish.`),
  );
  useWorldTap('seat', ({ seat }) => {
    const onArrive = () => updateParticipant({ seatId: seat.id });
    const isReachable = movement.walkTo(seat, { arrivalDistance: INTERACTION_DISTANCE, onArrive });
    if (!isReachable) showToast("Visitors can't reach that seat from here.");
  });

  useWorldFrame(() => {
    const state = store.getState();
    const participant = selectOwnParticipant(state);
    if (!participant) return;
    const seat = selectOwnSeat(state);
    if (seat && getPlanarDistance(seat, movement.pose) > MAX_SEATED_DISTANCE) {
      updateParticipant({ seatId: null });
    }
    const region = findActiveRegion(selectLayout(state).regions, movement.pose, 'outfit');
    const outfitOverrideId = region?.outfitOverrideId ?? null;
    if (outfitOverrideId !== participant.outfitOverrideId) updateParticipant({ outfitOverrideId });
    setStatusText(describePosition(state, movement.pose));
  });

  return statusText;
}
