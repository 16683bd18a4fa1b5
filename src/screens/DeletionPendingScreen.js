import { DELETION_DEADLINE_DAYS } from '@rotunda/protocol/organisations.js';
import { AccountStatusFrame } from '../components/accountStatus/AccountStatusFrame.js';
import {
  cancelDeletionRequest,
  useOwnDeletionRequestQuery,
} from '../components/accountStatus/api.js';
import { Button } from '../components/ui/Button.js';
import { useAction } from '../components/ui/useAction.js';
import { retryConnection } from '../data/liveUpdates.js';
import { formatDay } from '../global/formatters.js';

/** The server refuses the socket of an account that is pending deletion, so it is opened again. */
async function restoreAccount() {
  await cancelDeletionRequest();
  await retryConnection();
}

export function DeletionPendingScreen() {
  const { data: request } = useOwnDeletionRequestQuery();
  const { runAction, isPending } = useAction(['me']);
  const deadline = request
    ? `by ${formatDay(request.dueAt)}`
    : `within ${DELETION_DEADLINE_DAYS} days of your request`;

  return (
    <AccountStatusFrame
      icon="delete-clock-outline"
      tone="warning"
      title="Data deletion requested"
      message={`This account will be erased ${deadline}. To keep using Rotunda, cancel the request.`}
      actions={
        <Button
          label="Cancel the request"
          loading={isPending}
          onPress={() => runAction({ sendRequest: restoreAccount })}
        />
      }
    />
  );
}
