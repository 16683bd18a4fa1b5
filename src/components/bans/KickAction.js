import { canChangeRole } from '@rotunda/protocol/roles.js';
import { ListRow } from '../ui/ListRow.js';
import { useAction } from '../ui/useAction.js';
import { selectOwnRole, selectSession } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { BANS_RESOURCE, banUser } from './api.js';

export function KickAction({ participant }) {
  const session = useWorldSelector(selectSession);
  const ownRole = useWorldSelector(selectOwnRole);
  const { runAction, isPending } = useAction([BANS_RESOURCE]);
  const { userId, displayName, role } = participant;
  // A kick also resets the role to `participant`, and needs the same rights.
  if (!canChangeRole(ownRole, role, 'participant')) return null;

  function confirmKick() {
    runAction({
      question: {
        title: `Remove ${displayName}?`,
        message: "They can't come back until you allow it, under Removed in the menu.",
        confirmLabel: 'Remove',
        destructive: true,
      },
      sendRequest: () => banUser(session.id, userId),
      successMessage: `${displayName} was removed.`,
    });
  }

  return (
    <ListRow
      destructive
      icon="account-cancel-outline"
      title="Remove from session"
      disabled={isPending}
      onPress={confirmKick}
    />
  );
}
