import { apiClient } from '../../data/apiClient.js';
import { useApiQuery } from '../../data/useApiQuery.js';
import { usePagedQuery } from '../../data/usePagedQuery.js';

/** @typedef {import('../../data/apiTypes').components['schemas']['Notification']} Notification */

export const NOTIFICATIONS_RESOURCE = 'notifications';

/**
 * Queries a paged list of {@link Notification}.
 * Refetches on each use, because the server does not announce rows deleted with their subject.
 */
export function useNotificationsQuery() {
  return usePagedQuery({
    queryKey: [NOTIFICATIONS_RESOURCE, 'list'],
    path: '/notifications',
    staleTime: 0,
  });
}

export function useUnreadCount() {
  const { data } = useApiQuery({
    queryKey: [NOTIFICATIONS_RESOURCE, 'unreadCount'],
    path: '/notifications/unread-count',
    staleTime: 0,
  });
  return data?.unreadCount ?? 0;
}

/** Without `ids`, marks all of them. */
export async function markNotificationsRead(ids) {
  await apiClient.post('/notifications/read', { ids });
}
