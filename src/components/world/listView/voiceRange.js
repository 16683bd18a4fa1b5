import { FULL_VOLUME_DISTANCE, getVoiceVolume } from '@rotunda/protocol/voice.js';
import { getPlanarDistance } from '../simulation/collisions.js';
import { selectOwnParticipant } from '../state/selectors.js';

/** Returns each other participant with their distance from the user, who is `ownParticipant`. */
function listOtherParticipants({ store, poses, movement }) {
  const state = store.getState();
  const ownParticipant = selectOwnParticipant(state);
  if (ownParticipant === null) return [];
  return state.participants
    .filter((participant) => participant !== ownParticipant)
    .map((participant) => ({
      participant,
      ownParticipant,
      distance: getPlanarDistance(movement.pose, poses.getPose(participant.participantIndex)),
    }));
}

/** Returns the number of participants who are in range of the user's voice. */
export function countListeners(world) {
  return listOtherParticipants(world).filter(
    ({ participant, ownParticipant, distance }) =>
      getVoiceVolume(ownParticipant, participant, distance) > 0,
  ).length;
}

function describeVoiceRange({ participant, ownParticipant, distance }, regions) {
  const isAudible = getVoiceVolume(participant, ownParticipant, distance) > 0;
  const table = regions.find(({ id }) => id === participant.tableRegionId);
  if (table) return isAudible ? 'At your table' : `At ${table.name}`;
  if (!isAudible) return 'Out of earshot';
  return distance <= FULL_VOLUME_DISTANCE ? 'Next to you' : 'In earshot';
}

/** Returns, by participant index, a short text on whether the user can hear that participant. */
export function describeVoiceRanges(world) {
  const { regions } = world.store.getState().layout;
  return Object.fromEntries(
    listOtherParticipants(world).map((entry) => [
      entry.participant.participantIndex,
      describeVoiceRange(entry, regions),
    ]),
  );
}
