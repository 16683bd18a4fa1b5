import { apiClient } from '../../data/apiClient.js';
import { queryClient } from '../../data/queryClient.js';
import { useApiQuery } from '../../data/useApiQuery.js';
import { usePagedQuery } from '../../data/usePagedQuery.js';

/** @typedef {import('../../data/apiTypes').components['schemas']['Card']} Card */

export const CONTACTS_RESOURCE = 'contacts';
const OWN_CARD_QUERY_KEY = ['ownCard'];

export function useOwnCardQuery() {
  return useApiQuery({ queryKey: OWN_CARD_QUERY_KEY, path: '/me/card', persist: true });
}

export async function saveOwnCard(fields) {
  const response = await apiClient.put('/me/card', fields);
  queryClient.setQueryData(OWN_CARD_QUERY_KEY, response.data);
}

/** Refetches on each use, because the server does not announce another user's edits. */
export function useCardQuery(userId) {
  return useApiQuery({
    queryKey: [CONTACTS_RESOURCE, 'card', userId],
    path: `/cards/${userId}`,
    staleTime: 0,
  });
}

export function useContactsQuery(search) {
  return usePagedQuery({
    queryKey: [CONTACTS_RESOURCE, 'list', { search }],
    path: '/contacts',
    params: { search },
  });
}

export function useContactRequestsQuery() {
  return usePagedQuery({ queryKey: [CONTACTS_RESOURCE, 'requests'], path: '/contact-requests' });
}

export function useContactCountsQuery() {
  return useApiQuery({
    queryKey: [CONTACTS_RESOURCE, 'counts'],
    path: '/contact-counts',
    persist: true,
  });
}

export async function agreeToExchange(userId) {
  await apiClient.put(`/contacts/${userId}`);
}

export async function endExchange(userId) {
  await apiClient.delete(`/contacts/${userId}`);
}
