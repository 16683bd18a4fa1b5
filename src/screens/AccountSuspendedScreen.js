import { SECOND_MS } from '@rotunda/protocol/limits.js';
import { AccountStatusFrame } from '../components/accountStatus/AccountStatusFrame.js';
import { useDeletionRequest } from '../components/accountStatus/useDeletionRequest.js';
import { Button } from '../components/ui/Button.js';
import { useCurrentUser, useCurrentUserQuery } from '../data/currentUser.js';

/** A suspended account has no socket that could announce the end of the suspension. */
const POLL_INTERVAL_MS = 5 * SECOND_MS;

export function AccountSuspendedScreen() {
  useCurrentUserQuery({ refetchInterval: POLL_INTERVAL_MS });
  const { organisation } = useCurrentUser();
  const { confirmDeletionRequest, isRequesting } = useDeletionRequest();
  const contact = organisation ? `an admin of ${organisation.name}` : 'the Rotunda team';

  return (
    <AccountStatusFrame
      icon="account-lock-outline"
      tone="error"
      title="Your account is suspended"
      message={`You can't join sessions or events for now. If you think this is a mistake, contact ${contact}.`}
      actions={
        <Button
          variant="dangerOutline"
          label="Request data deletion"
          loading={isRequesting}
          onPress={confirmDeletionRequest}
        />
      }
    />
  );
}
