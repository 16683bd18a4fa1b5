import { MINUTE_MS } from '@rotunda/protocol/limits.js';
import { apiClient } from '../../data/apiClient.js';
import { useApiQuery } from '../../data/useApiQuery.js';
import { usePagedQuery } from '../../data/usePagedQuery.js';

/** @typedef {import('../../data/apiTypes').components['schemas']['AdministrationSummary']} AdministrationSummary */
/** @typedef {import('../../data/apiTypes').components['schemas']['Tier']} Tier */

/** The `resources:changed` name of everything that admins and operators manage. */
export const ADMINISTRATION_RESOURCE = 'administration';

function useAdministrationQuery(path, params) {
  return useApiQuery({ queryKey: [ADMINISTRATION_RESOURCE, path, params], path, params });
}

export function useAdministrationList(path, params, queryOptions) {
  return usePagedQuery({
    queryKey: [ADMINISTRATION_RESOURCE, path, params],
    path,
    params,
    ...queryOptions,
  });
}

/**
 * Queries the {@link AdministrationSummary}.
 *
 * @param {'admin' | 'operator'} role
 */
export function useSummaryQuery(role) {
  return useAdministrationQuery('/administration/summary', { role });
}

export function useSharedContentQuery() {
  const params = { source: 'org' };
  return usePagedQuery({ queryKey: ['content', 'organisation', params], path: '/content', params });
}

export function useOrganisationStorageQuery() {
  return useApiQuery({
    queryKey: ['content', 'organisationStorage'],
    path: '/organisation/storage',
    staleTime: 0,
  });
}

/** @param {Tier} tier */
export async function approveUpgradeRequest(requestId, tier) {
  await apiClient.post(`/upgrade-requests/${requestId}/approve`, { tier });
}

export async function declineUpgradeRequest(requestId) {
  await apiClient.post(`/upgrade-requests/${requestId}/decline`);
}

/** Erasing files can take longer than the default timeout. */
export async function completeDeletionRequest(requestId) {
  await apiClient.post(`/deletion-requests/${requestId}/complete`, undefined, {
    timeout: 2 * MINUTE_MS,
  });
}

export async function deleteSharedContent(contentId) {
  await apiClient.delete(`/content/${contentId}`, { params: { confirmed: true } });
}
