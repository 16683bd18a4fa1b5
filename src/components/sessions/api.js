import { keepPreviousData } from '@tanstack/react-query';
import { apiClient } from '../../data/apiClient.js';
import { useApiQuery } from '../../data/useApiQuery.js';
import { usePagedQuery } from '../../data/usePagedQuery.js';

/** @typedef {import('../../data/apiTypes').components['schemas']['Session']} Session */

export const SESSIONS_RESOURCE = 'sessions';

export function getSessionJoinPath(sessionId) {
  return `/sessions/${sessionId}/join`;
}

/** @param {{ search?: string, limit?: number }} params */
export function useLiveSessionsQuery(params) {
  return usePagedQuery({
    queryKey: [SESSIONS_RESOURCE, 'live', params],
    path: '/sessions',
    params,
    placeholderData: keepPreviousData,
  });
}

export function useUserSessionsQuery() {
  return usePagedQuery({
    queryKey: [SESSIONS_RESOURCE, 'user'],
    path: '/me/sessions',
    staleTime: 0,
  });
}

/** The result is not cached between visits, because a form takes its initial values from it. */
export function useSessionQuery(sessionId) {
  return useApiQuery({
    queryKey: [SESSIONS_RESOURCE, 'detail', sessionId],
    path: `/sessions/${sessionId}`,
    gcTime: 0,
  });
}

/** @returns {Promise<Session>} */
export async function createSession(settings) {
  const response = await apiClient.post('/sessions', settings);
  return response.data;
}

/** @returns {Promise<Session>} */
export async function updateSession(sessionId, changes) {
  const response = await apiClient.patch(`/sessions/${sessionId}`, changes);
  return response.data;
}

export async function endSession(sessionId) {
  await apiClient.delete(`/sessions/${sessionId}`);
}
