import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchJson } from '../../../data/apiClient.js';
import { URL_RENEWAL_INTERVAL_MS, getItemQueryKey } from '../../content/api.js';
import { hasUsableData } from '../../ui/QueryState.js';

function listReadyItems(queries) {
  return queries
    .filter((query) => hasUsableData(query) && query.data.state === 'ready')
    .map(({ data }) => data);
}

/** Returns a Map of those of `contentIds` that are ready and that the user may read. */
export function useContentById(contentIds) {
  const items = useQueries({
    queries: contentIds.map((contentId) => ({
      queryKey: getItemQueryKey(contentId),
      queryFn: ({ signal }) => fetchJson(`/content/${contentId}`, { signal }),
      gcTime: URL_RENEWAL_INTERVAL_MS,
    })),
    combine: listReadyItems,
  });
  return useMemo(() => new Map(items.map((item) => [item.id, item])), [items]);
}
