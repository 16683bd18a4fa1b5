import { ListRow } from '../ui/ListRow.js';
import { selectOwnParticipant } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { selectIsBlocked } from './blockState.js';
import { useBlockActions } from './useBlockActions.js';

export function BlockParticipantAction({ participant, onClose }) {
  const isBlocked = useWorldSelector((state) => selectIsBlocked(state, participant.userId));
  const { confirmBlock, confirmUnblock, isPending } = useBlockActions(participant, onClose);
  return (
    <ListRow
      destructive={!isBlocked}
      icon={isBlocked ? 'account-check-outline' : 'cancel'}
      title={`${isBlocked ? 'Unblock' : 'Block'} ${participant.displayName}`}
      chevron={false}
      disabled={isPending}
      onPress={isBlocked ? confirmUnblock : confirmBlock}
    />
  );
}

export function BlockSenderAction({ message, onClose }) {
  const ownUserId = useWorldSelector(selectOwnParticipant)?.userId;
  if (message.senderId === ownUserId) return null;
  const sender = { userId: message.senderId, displayName: message.senderName };
  return <BlockParticipantAction participant={sender} onClose={onClose} />;
}
