import { getApiUrl } from '../../data/apiClient.js';
import { useApiQuery } from '../../data/useApiQuery.js';

/** @typedef {import('../../data/apiTypes').paths['/flags']['get']['responses'][200]['content']['application/json']} Flags */

export const APARTMENT_JOIN_PATH = '/me/apartment/join';

export function getApartmentCoverUrl() {
  return `${getApiUrl()}/assets/scenes/apartment/cover.jpg`;
}

/** Queries the server's {@link Flags}. */
export function useFlagsQuery() {
  return useApiQuery({ queryKey: ['flags'], path: '/flags', persist: true });
}
