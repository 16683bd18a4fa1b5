import { apiClient, fetchJson } from '../../data/apiClient.js';
import { queryClient } from '../../data/queryClient.js';
import { useApiQuery } from '../../data/useApiQuery.js';
import { usePagedQuery } from '../../data/usePagedQuery.js';
import { SESSIONS_RESOURCE } from '../sessions/api.js';

/** @typedef {import('../../data/apiTypes').paths['/sessions/{sessionId}/invites']['post']['responses'][201]['content']['application/json']} CreatedInvite */

export const INVITES_RESOURCE = 'invites';

function getInviteQueryOptions(token) {
  return {
    queryKey: [SESSIONS_RESOURCE, 'invite', token],
    path: `/invites/${encodeURIComponent(token)}`,
  };
}

/** Resolves `token` to `{ session }`. A null `token` sends no request. */
export function useInviteQuery(token) {
  return useApiQuery({ ...getInviteQueryOptions(token), enabled: token !== null });
}

/** Loads the result of `useInviteQuery`, or rejects with the server's refusal. */
export async function preloadInvite(token) {
  const { queryKey, path } = getInviteQueryOptions(token);
  queryClient.setQueryData(queryKey, await fetchJson(path));
}

/** Refetches on each use, because the server does not announce another host's changes. */
export function useSessionInvitesQuery(sessionId) {
  return usePagedQuery({
    queryKey: [INVITES_RESOURCE, sessionId],
    path: `/sessions/${sessionId}/invites`,
    staleTime: 0,
  });
}

/** @returns {Promise<CreatedInvite>} */
export async function createInvite(sessionId) {
  const response = await apiClient.post(`/sessions/${sessionId}/invites`, {});
  return response.data;
}

export async function revokeInvite(sessionId, inviteId) {
  await apiClient.delete(`/sessions/${sessionId}/invites/${inviteId}`);
}
