import { apiClient } from '../../data/apiClient.js';
import { usePagedQuery } from '../../data/usePagedQuery.js';

/** @typedef {import('../../data/apiTypes').paths['/sessions/{sessionId}/bans']['get']['responses'][200]['content']['application/json']} BanPage */

export const BANS_RESOURCE = 'bans';

/**
 * Queries each {@link BanPage} of a session.
 * Refetches on each use, because the server does not announce another host's changes.
 */
export function useBansQuery(sessionId) {
  return usePagedQuery({
    queryKey: [BANS_RESOURCE, sessionId],
    path: `/sessions/${sessionId}/bans`,
    staleTime: 0,
  });
}

export async function banUser(sessionId, userId) {
  await apiClient.post(`/sessions/${sessionId}/bans`, { userId });
}

export async function unbanUser(sessionId, userId) {
  await apiClient.delete(`/sessions/${sessionId}/bans/${userId}`);
}
