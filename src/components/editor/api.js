import { apiClient, fetchJson } from '../../data/apiClient.js';
import { invalidateResources } from '../../data/queryClient.js';
import { useApiQuery } from '../../data/useApiQuery.js';
import { usePagedQuery } from '../../data/usePagedQuery.js';

/** @typedef {import('../../data/apiTypes').components['schemas']['LocationDraft']} LocationDraft */

function invalidateLocations() {
  return invalidateResources(['locations', 'locationDrafts']);
}

export function useTemplatesQuery() {
  return useApiQuery({ queryKey: ['locationTemplates'], path: '/location-templates' });
}

/** @param {string | undefined} templateId Undefined makes no request. */
export function useTemplateQuery(templateId) {
  return useApiQuery({
    queryKey: ['locationTemplates', templateId],
    path: `/location-templates/${templateId}`,
    enabled: Boolean(templateId),
    persist: true,
  });
}

export function useDraftsQuery() {
  return usePagedQuery({ queryKey: ['locationDrafts'], path: '/location-drafts', persist: true });
}

/** @returns {Promise<LocationDraft>} */
export async function createLocation(attributes) {
  const response = await apiClient.post('/locations', attributes);
  invalidateLocations();
  return response.data;
}

/** @returns {Promise<LocationDraft>} */
export function fetchDraft(locationId) {
  return fetchJson(`/locations/${locationId}/draft`);
}

/** Resolves to the new revision. */
export async function sendDocument(locationId, { revision, document }) {
  const response = await apiClient.put(`/locations/${locationId}/draft`, { revision, document });
  return response.data.revision;
}

export async function sendCover(locationId, formPart) {
  const form = new FormData();
  form.append('file', formPart);
  await apiClient.put(`/locations/${locationId}/draft/cover`, form);
}

export async function publishLocation(locationId, options) {
  await apiClient.post(`/locations/${locationId}/publish`, options);
  invalidateLocations();
}

export async function deleteLocation(locationId, { confirmed } = {}) {
  await apiClient.delete(`/locations/${locationId}`, { params: { confirmed } });
  invalidateLocations();
}
