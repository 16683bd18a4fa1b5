import { getApiUrl } from '../../data/apiClient.js';
import { useApiQuery } from '../../data/useApiQuery.js';

export const APARTMENT_JOIN_PATH = '/me/apartment/join';

export function getApartmentCoverUrl() {
  return `${getApiUrl()}/assets/scenes/apartment/cover.jpg`;
}

export function useFlagsQuery() {
  return useApiQuery({ queryKey: ['flags'], path: '/flags', persist: true });
}
