import { SECOND_MS } from '@rotunda/protocol/limits.js';
import { apiClient } from '../../data/apiClient.js';
import { useApiQuery } from '../../data/useApiQuery.js';
import { usePagedQuery } from '../../data/usePagedQuery.js';

/** @typedef {import('../../data/apiTypes').components['schemas']['EventReport']} EventReport */

/** Minutes grow during a live event without a `resources:changed` event. */
const REFETCH_INTERVAL_MS = 30 * SECOND_MS;

export function useEventReportQuery(eventId) {
  return useApiQuery({
    queryKey: ['eventReport', eventId],
    path: `/events/${eventId}/report`,
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Resolves to bytes, because decoding the text would drop the byte order mark that Excel needs. */
export async function fetchAttendanceCsv(eventId) {
  const response = await apiClient.get(`/events/${eventId}/attendance.csv`, {
    responseType: 'arraybuffer',
  });
  return new Uint8Array(response.data);
}

export function useEventRecordingsQuery(eventId) {
  return usePagedQuery({
    queryKey: ['recordings', 'event', eventId],
    path: `/events/${eventId}/recordings`,
  });
}

export async function shareWithAttendees(eventId, recordingId, options) {
  const response = await apiClient.post(
    `/events/${eventId}/recordings/${recordingId}/shares`,
    options,
  );
  return response.data;
}
