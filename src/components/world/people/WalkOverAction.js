import { ListRow } from '../../ui/ListRow.js';
import { useWorld } from '../worldContext.js';

const CONVERSATION_DISTANCE = 1.6;

/** Walks to a participant, and turns the camera towards them. */
export function WalkOverAction({ participant, onClose }) {
  const { movement, poses, cameraRig } = useWorld();

  function walkToParticipant() {
    const destination = poses.getPose(participant.participantIndex);
    movement.walkTo(destination, { arrivalDistance: CONVERSATION_DISTANCE });
    cameraRig.turnTo(Math.atan2(destination.x - movement.pose.x, destination.z - movement.pose.z));
    onClose();
  }

  return <ListRow icon="walk" title="Walk over" chevron={false} onPress={walkToParticipant} />;
}
