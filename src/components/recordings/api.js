import { apiClient, fetchJson } from '../../data/apiClient.js';
import { invalidateResources, queryClient } from '../../data/queryClient.js';
import { useApiQuery } from '../../data/useApiQuery.js';
import { usePagedQuery } from '../../data/usePagedQuery.js';
import { URL_RENEWAL_INTERVAL_MS } from '../content/api.js';

/** @typedef {import('../../data/apiTypes').components['schemas']['Recording']} Recording */

export const RECORDINGS_RESOURCE = 'recordings';

function getRecordingQueryKey(recordingId) {
  return [RECORDINGS_RESOURCE, 'item', recordingId];
}

/** @param {('mine' | 'received' | 'org' | 'public')[]} sources */
export function useRecordingList(sources) {
  const params = { source: sources.join(',') };
  return usePagedQuery({
    queryKey: [RECORDINGS_RESOURCE, 'list', params],
    path: '/recordings',
    params,
  });
}

export function useRecording(recordingId) {
  return useApiQuery({
    queryKey: getRecordingQueryKey(recordingId),
    path: `/recordings/${recordingId}`,
  });
}

/** Renews the signed track URLs before they expire. */
export function useManifest(recordingId) {
  return useApiQuery({
    queryKey: [RECORDINGS_RESOURCE, 'manifest', recordingId],
    path: `/recordings/${recordingId}/manifest`,
    subscribed: true,
    refetchInterval: URL_RENEWAL_INTERVAL_MS,
    gcTime: 0,
  });
}

/** Chunks bypass the query cache, which would keep every one that was played. */
export function fetchChunk(recordingId, chunkIndex) {
  return fetchJson(`/recordings/${recordingId}/chunks/${chunkIndex}`);
}

export function useShareList(recordingId) {
  return usePagedQuery({
    queryKey: [RECORDINGS_RESOURCE, 'shares', recordingId],
    path: `/recordings/${recordingId}/shares`,
  });
}

export async function updateRecording(recordingId, changes) {
  const response = await apiClient.patch(`/recordings/${recordingId}`, changes);
  queryClient.setQueryData(getRecordingQueryKey(recordingId), response.data);
  invalidateResources([RECORDINGS_RESOURCE]);
  return response.data;
}

export async function shareRecording(recordingId, body) {
  const response = await apiClient.post(`/recordings/${recordingId}/shares`, body);
  invalidateResources([RECORDINGS_RESOURCE]);
  return response.data;
}

export function revokeShare(recordingId, shareId) {
  return apiClient.delete(`/recordings/${recordingId}/shares/${shareId}`);
}

export function retryRecording(recordingId) {
  return apiClient.post(`/recordings/${recordingId}/retry`);
}

export function deleteRecording(recordingId) {
  return apiClient.delete(`/recordings/${recordingId}`);
}
