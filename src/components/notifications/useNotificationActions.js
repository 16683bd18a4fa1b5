import { useLinkTo } from '@react-navigation/native';
import { useAction } from '../ui/useAction.js';
import { NOTIFICATIONS_RESOURCE, markNotificationsRead } from './api.js';

export function useNotificationActions() {
  const linkTo = useLinkTo();
  const { runAction, pendingKey } = useAction([NOTIFICATIONS_RESOURCE]);

  function openNotification({ id, isRead, path }) {
    if (!isRead) runAction({ key: id, sendRequest: () => markNotificationsRead([id]) });
    linkTo(`/${path}`);
  }

  function markAllRead() {
    runAction({ key: 'all', sendRequest: () => markNotificationsRead() });
  }

  return { openNotification, markAllRead, isMarkingAll: pendingKey === 'all' };
}
