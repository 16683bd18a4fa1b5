import { useNotificationsQuery, useUnreadCount } from '../components/notifications/api.js';
import { NotificationRow } from '../components/notifications/NotificationRow.js';
import { useNotificationActions } from '../components/notifications/useNotificationActions.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { IconButton } from '../components/ui/IconButton.js';
import { PagedList } from '../components/ui/PagedList.js';
import { StackScreen } from '../components/ui/StackScreen.js';
import { useCurrentTime } from '../components/ui/useCurrentTime.js';
import { useIsTextLarge } from '../components/ui/useIsTextLarge.js';

/** With large text, a labelled button would leave the title too little room. */
function MarkAllReadButton(buttonProps) {
  return useIsTextLarge() ? (
    <IconButton variant="onBrand" icon="check-all" label="Mark all read" {...buttonProps} />
  ) : (
    <Button pill variant="onBrandOutline" label="Mark all read" {...buttonProps} />
  );
}

export function NotificationsScreen() {
  const query = useNotificationsQuery();
  const hasUnread = useUnreadCount() > 0;
  const now = useCurrentTime();
  const { openNotification, markAllRead, isMarkingAll } = useNotificationActions();

  return (
    <StackScreen
      title="Notifications"
      scroll={false}
      action={hasUnread && <MarkAllReadButton loading={isMarkingAll} onPress={markAllRead} />}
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
