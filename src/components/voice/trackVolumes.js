import { getVoiceVolume } from '@rotunda/protocol/voice.js';
import { selectOwnParticipant, selectParticipantsByIndex } from '../world/state/selectors.js';

/** Rounding avoids a native call for each small movement. */
const VOLUME_STEP_COUNT = 100;

/** Returns the volume of each downstream track, given the participant index that each carries. */
export function getTrackVolumes({ store, poses, movement }, participantIndexes) {
  const state = store.getState();
  const listener = selectOwnParticipant(state);
  const { pose: ownPose } = movement;

  return participantIndexes.map((participantIndex) => {
    const source = selectParticipantsByIndex(state).get(participantIndex);
    if (!source || !listener) return 0;
    const { x, y, z } = poses.getPose(participantIndex);
    const distance = Math.hypot(x - ownPose.x, y - ownPose.y, z - ownPose.z);
    return (
      Math.round(getVoiceVolume(source, listener, distance) * VOLUME_STEP_COUNT) / VOLUME_STEP_COUNT
    );
  });
}
