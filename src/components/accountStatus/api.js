import { apiClient } from '../../data/apiClient.js';
import { useApiQuery } from '../../data/useApiQuery.js';

export function useOwnDeletionRequestQuery() {
  return useApiQuery({ queryKey: ['deletionRequest'], path: '/me/deletion-request' });
}

export async function requestDeletion() {
  await apiClient.post('/deletion-requests');
}

export async function cancelDeletionRequest() {
  await apiClient.delete('/me/deletion-request');
}
