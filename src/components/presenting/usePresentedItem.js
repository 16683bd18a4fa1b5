import { useAutomaticRetry } from '../../data/useAutomaticRetry.js';
import { useContentItem } from '../content/api.js';

/**
 * Loads the item of a placed object or a stream with the viewer's own access, and retries a failed
 * request. `isRestricted` is true when the viewer may not read the item.
 *
 * @param {string | null} contentId
 */
export function usePresentedItem(contentId) {
  const { item, query } = useContentItem(contentId);
  const isRestricted = query.error?.code === 'not_found';
  const hasFailed = query.isError && !isRestricted && item === null;
  useAutomaticRetry(hasFailed, query.refetch);
  return { item, isRestricted, hasFailed, refetch: query.refetch };
}
