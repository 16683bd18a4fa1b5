import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsScreenFocused } from '../global/useIsScreenFocused.js';
import { fetchJson } from './apiClient.js';

function mergePages({ pages }) {
  return { ...pages.at(-1), items: pages.flatMap((page) => page.items) };
}

/**
 * Queries a `{ items, nextCursor }` list, with the options of `useApiQuery`. `data.items` holds the
 * items of every loaded page.
 */
export function usePagedQuery({ path, params, persist = false, ...queryOptions }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      fetchJson(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    meta: { persist },
    subscribed: useIsScreenFocused(),
    ...queryOptions,
  });
}
