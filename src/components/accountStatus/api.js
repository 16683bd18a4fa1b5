import { apiClient } from '../../data/apiClient.js';
import { useApiQuery } from '../../data/useApiQuery.js';

/** @typedef {import('../../data/apiTypes').components['schemas']['DeletionRequest']} DeletionRequest */

/** Queries the user's pending {@link DeletionRequest}. */
export function useOwnDeletionRequestQuery() {
  return useApiQuery({ queryKey: ['deletionRequest'], path: '/me/deletion-request' });
}

export async function requestDeletion() {
  await apiClient.post('/deletion-requests');
}

export async function cancelDeletionRequest() {
  await apiClient.delete('/me/deletion-request');
}
