import { formatDay } from '../../global/formatters.js';
import { sizes } from '../../global/theme.js';
import { AvatarPortrait } from '../avatars/AvatarPortrait.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { ListRow } from '../ui/ListRow.js';
import { ListSkeleton } from '../ui/ListSkeleton.js';
import { PagedList } from '../ui/PagedList.js';
import { useBlockedUsersQuery } from './api.js';
import { useBlockActions } from './useBlockActions.js';

export function BlockedUserList() {
  return (
    <PagedList
      query={useBlockedUsersQuery()}
      renderItem={({ item }) => <BlockedUserRow blockedUser={item} />}
      keyExtractor={({ userId }) => userId}
      skeleton={<ListSkeleton leadingSize={sizes.portrait} />}
      errorTitle="The list didn't load"
      empty={
        <EmptyState
          icon="shield-check-outline"
          title="You haven't blocked anyone"
          message="To block someone, tap their name or one of their messages in a session."
        />
      }
    />
  );
}

function BlockedUserRow({ blockedUser }) {
  const { confirmUnblock, isPending } = useBlockActions(blockedUser);
  return (
    <ListRow
      leading={<AvatarPortrait avatar={blockedUser.avatar} size={sizes.portrait} />}
      title={blockedUser.displayName}
      subtitle={`Since ${formatDay(blockedUser.createdAt)}`}
      trailing={
        <Button
          pill
          variant="tint"
          label="Unblock"
          accessibilityLabel={`Unblock ${blockedUser.displayName}`}
          loading={isPending}
          onPress={confirmUnblock}
        />
      }
    />
  );
}
