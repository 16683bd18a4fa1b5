import { formatDayAndTime } from '../../global/formatters.js';
import { sizes } from '../../global/theme.js';
import { AvatarPortrait } from '../avatars/AvatarPortrait.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { ListRow } from '../ui/ListRow.js';
import { ListSkeleton } from '../ui/ListSkeleton.js';
import { PagedList } from '../ui/PagedList.js';
import { Sheet } from '../ui/Sheet.js';
import { useAction } from '../ui/useAction.js';
import { BANS_RESOURCE, unbanUser, useBansQuery } from './api.js';

export function BanListSheet({ sessionId, ...sheetProps }) {
  return (
    <Sheet
      title="Removed people"
      subtitle="They can't join until you allow them back."
      scroll={false}
      {...sheetProps}
    >
      <BanList sessionId={sessionId} />
    </Sheet>
  );
}

function BanList({ sessionId }) {
  const query = useBansQuery(sessionId);
  const { runAction, pendingKey } = useAction([BANS_RESOURCE]);

  function liftBan({ userId, displayName }) {
    runAction({
      key: userId,
      sendRequest: () => unbanUser(sessionId, userId),
      successMessage: `${displayName} can join again.`,
    });
  }

  function renderBan({ item: ban }) {
    return (
      <ListRow
        leading={<AvatarPortrait avatar={ban.avatar} size={sizes.portrait} />}
        title={ban.displayName}
        subtitle={formatDayAndTime(ban.createdAt)}
        trailing={
          <Button
            pill
            variant="tint"
            label="Allow back"
            accessibilityLabel={`Allow back ${ban.displayName}`}
            loading={pendingKey === ban.userId}
            onPress={() => liftBan(ban)}
          />
        }
      />
    );
  }

  return (
    <PagedList
      query={query}
      renderItem={renderBan}
      keyExtractor={(ban) => ban.userId}
      skeleton={<ListSkeleton leadingSize={sizes.portrait} />}
      empty={
        <EmptyState
          icon="account-check-outline"
          title="Nobody is removed"
          message="To remove someone, tap their name in the list of people."
        />
      }
    />
  );
}
