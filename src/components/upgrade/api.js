import { apiClient } from '../../data/apiClient.js';

export async function requestUpgrade() {
  await apiClient.post('/upgrade-requests');
}
