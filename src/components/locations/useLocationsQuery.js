import { keepPreviousData } from '@tanstack/react-query';
import { usePagedQuery } from '../../data/usePagedQuery.js';

/**
 * The published locations that the user may see, plazas first.
 *
 * @param {{ search?: string, kind?: 'plaza' | 'client', limit?: number }} [params]
 */
export function useLocationsQuery(params = {}, queryOptions = {}) {
  return usePagedQuery({
    queryKey: ['locations', 'list', params],
    path: '/locations',
    params,
    placeholderData: keepPreviousData,
    ...queryOptions,
  });
}
