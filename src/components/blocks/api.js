import { apiClient } from '../../data/apiClient.js';
import { usePagedQuery } from '../../data/usePagedQuery.js';

/** @typedef {import('../../data/apiTypes').components['schemas']['BlockedUser']} BlockedUser */

export const BLOCKS_RESOURCE = 'blocks';

/** Queries a paged list of {@link BlockedUser}. */
export function useBlockedUsersQuery() {
  return usePagedQuery({ queryKey: [BLOCKS_RESOURCE], path: '/me/blocks' });
}

export async function blockUser(userId) {
  await apiClient.put(`/me/blocks/${userId}`);
}

export async function unblockUser(userId) {
  await apiClient.delete(`/me/blocks/${userId}`);
}
