import { getVoiceVolume } from '@rotunda/protocol/voice.js';
import { selectOwnParticipant, selectParticipantsByIndex } from '../world/state/selectors.js';

/** Rounding avoids a native call for each small movement. */
const VOLUME_STEP_COUNT = 100;

/** Returns the volume of the participant `source` at the viewer's position. */
export function getSourceVolume({ poses, movement: { pose: ownPose } }, source, listener) {
  const { x, y, z } = poses.getPose(source.participantIndex);
  const distance = Math.hypot(x - ownPose.x, y - ownPose.y, z - ownPose.z);
  return (
    Math.round(getVoiceVolume(source, listener, distance) * VOLUME_STEP_COUNT) / VOLUME_STEP_COUNT
  );
}

/** Returns the volume of each downstream track, given the participant index that each carries. */
export function getTrackVolumes(world, participantIndexes) {
  const state = world.store.getState();
  const listener = selectOwnParticipant(state);

  return participantIndexes.map((participantIndex) => {
    const source = selectParticipantsByIndex(state).get(participantIndex);
    return source && listener ? getSourceVolume(world, source, listener) : 0;
  });
}
