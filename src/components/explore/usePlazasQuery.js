import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import { useApiQuery } from '../../data/useApiQuery.js';

// The server lists the plazas before any other location.
const PLAZA_PAGE = { limit: Object.keys(PLAZA_LOCATION_IDS).length };

/** The four plazas with their live participant counts, persisted for offline starts. */
export function usePlazasQuery() {
  return useApiQuery({
    queryKey: ['locations', 'plazas'],
    path: '/locations',
    params: PLAZA_PAGE,
    persist: true,
  });
}
