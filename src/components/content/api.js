import { MIN_FILE_URL_LIFETIME_MS } from '@rotunda/protocol/content.js';
import { apiClient } from '../../data/apiClient.js';
import { invalidateResources, queryClient } from '../../data/queryClient.js';
import { useApiQuery } from '../../data/useApiQuery.js';
import { usePagedQuery } from '../../data/usePagedQuery.js';
import { hasUsableData } from '../ui/QueryState.js';

/** @typedef {import('../../data/apiTypes').components['schemas']['ContentItem']} ContentItem */

/** Leaves several attempts before a URL expires. */
export const URL_RENEWAL_INTERVAL_MS = MIN_FILE_URL_LIFETIME_MS / 8;

export function getItemQueryKey(contentId) {
  return ['content', 'item', contentId];
}

export function invalidateContent() {
  return invalidateResources(['content']);
}

/**
 * Queries one ContentItem, and renews its signed URLs before they expire, even under another
 * screen. A URL changes at most once in two hours.
 *
 * @param {string | null} contentId Null makes no request.
 * @returns {{ item: ContentItem | null, query: object }} `item` is null unless it is ready and the
 *   user may read it. Without access, `query.error.code` is 'not_found'.
 */
export function useContentItem(contentId) {
  const query = useApiQuery({
    queryKey: getItemQueryKey(contentId),
    path: `/content/${contentId}`,
    enabled: Boolean(contentId),
    subscribed: true,
    refetchInterval: URL_RENEWAL_INTERVAL_MS,
    // A cached item must not outlive its URLs.
    gcTime: URL_RENEWAL_INTERVAL_MS,
  });
  const isReady = hasUsableData(query) && query.data.state === 'ready';
  return { item: isReady ? query.data : null, query };
}

/** @param {{ source: 'mine' | 'org' | 'public', types?: string[], states?: string[], search?: string }} filter */
export function useContentList({ source, types, states = ['ready'], search }) {
  const params = {
    source,
    type: types?.join(','),
    state: states.join(','),
    search: search?.trim() || undefined,
  };
  return usePagedQuery({ queryKey: ['content', 'list', params], path: '/content', params });
}

export function useStorageUsage() {
  return useApiQuery({ queryKey: ['content', 'storage'], path: '/me/storage' });
}

export async function updateContent(contentId, changes, { confirmed } = {}) {
  const response = await apiClient.patch(`/content/${contentId}`, changes, {
    params: { confirmed },
  });
  queryClient.setQueryData(getItemQueryKey(contentId), response.data);
  invalidateContent();
}

export async function deleteContent(contentId, { confirmed } = {}) {
  await apiClient.delete(`/content/${contentId}`, { params: { confirmed } });
  invalidateContent();
}
