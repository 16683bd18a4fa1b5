import { useApiQuery } from '../../data/useApiQuery.js';

const PLAZA_FILTER = { kind: 'plaza' };

/** The four plazas with their live participant counts, persisted for offline starts. */
export function usePlazasQuery() {
  return useApiQuery({
    queryKey: ['locations', 'plazas'],
    path: '/locations',
    params: PLAZA_FILTER,
    persist: true,
  });
}
