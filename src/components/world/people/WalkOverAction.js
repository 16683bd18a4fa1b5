import { ListRow } from '../../ui/ListRow.js';
import { useWalkActions } from '../useWalkActions.js';

export function WalkOverAction({ participant, onClose }) {
  const { walkToParticipant } = useWalkActions();

  function handlePress() {
    walkToParticipant(participant);
    onClose();
  }

  return <ListRow icon="walk" title="Walk over" chevron={false} onPress={handlePress} />;
}
