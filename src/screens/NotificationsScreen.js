import { useNotificationsQuery, useUnreadCount } from '../components/notifications/api.js';
import { NotificationRow } from '../components/notifications/NotificationRow.js';
import { useNotificationActions } from '../components/notifications/useNotificationActions.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { PagedList } from '../components/ui/PagedList.js';
import { StackScreen } from '../components/ui/StackScreen.js';
import { useCurrentTime } from '../components/ui/useCurrentTime.js';

export function NotificationsScreen() {
  const query = useNotificationsQuery();
  const hasUnread = useUnreadCount() > 0;
  const now = useCurrentTime();
  const { openNotification, markAllRead, isMarkingAll } = useNotificationActions();

  return (
    <StackScreen
      title="Notifications"
      scroll={false}
      action={
        hasUnread && (
          <Button
            pill
            variant="onBrandOutline"
            label="Mark all read"
            loading={isMarkingAll}
            onPress={markAllRead}
          />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <NotificationRow notification={item} now={now} onPress={() => openNotification(item)} />
        )}
        errorTitle="Your notifications didn't load"
        empty={
          <EmptyState
            icon="bell-outline"
            title="Nothing new"
            message="Invitations, reminders and finished recordings will appear here."
          />
        }
      />
    </StackScreen>
  );
}
