import { useQuery } from '@tanstack/react-query';
import { useIsScreenFocused } from '../global/useIsScreenFocused.js';
import { fetchJson } from './apiClient.js';

/**
 * Queries `GET path`. It does not refetch while another screen covers this one.
 *
 * @param {object} options Any other option goes to `useQuery`.
 * @param {unknown[]} options.queryKey Starts with a `resources:changed` name, and includes `params`.
 * @param {string} options.path
 * @param {object} [options.params]
 * @param {boolean} [options.persist] Keeps the result for an offline cold start.
 */
export function useApiQuery({ path, params, persist = false, ...queryOptions }) {
  return useQuery({
    queryFn: ({ signal }) => fetchJson(path, { params, signal }),
    meta: { persist },
    subscribed: useIsScreenFocused(),
    ...queryOptions,
  });
}
