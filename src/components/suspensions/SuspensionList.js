import { formatDay, getAccountName } from '../../global/formatters.js';
import { sizes } from '../../global/theme.js';
import { AccountRow } from '../administration/AccountRow.js';
import { useAdministrationList } from '../administration/api.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { ListSkeleton } from '../ui/ListSkeleton.js';
import { PagedList } from '../ui/PagedList.js';
import { Text } from '../ui/Text.js';
import { useSuspensionActions } from './useSuspensionActions.js';

export function SuspensionList({ role }) {
  return (
    <PagedList
      query={useAdministrationList('/suspensions', { role })}
      renderItem={({ item }) => <SuspensionRow suspension={item} />}
      keyExtractor={({ userId }) => userId}
      skeleton={<ListSkeleton leadingSize={sizes.portrait} />}
      errorTitle="The list didn't load"
      empty={
        <EmptyState
          icon="account-check-outline"
          tone="success"
          title="Nobody is suspended"
          message="People you suspend appear here, so that you can let them back in."
        />
      }
    />
  );
}

function SuspensionRow({ suspension: { user, createdAt } }) {
  const { confirmLift, isPending } = useSuspensionActions(user);
  const liftButton = (
    <Button
      pill
      variant="tint"
      label="Lift"
      accessibilityLabel={`Lift the suspension of ${getAccountName(user)}`}
      loading={isPending}
      onPress={confirmLift}
    />
  );
  return (
    <AccountRow account={user} trailing={liftButton}>
      <Text variant="metadata">Since {formatDay(createdAt)}</Text>
    </AccountRow>
  );
}
