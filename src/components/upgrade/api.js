import { apiClient } from '../../data/apiClient.js';

/** @typedef {import('../../data/apiTypes').components['schemas']['UpgradeRequest']} UpgradeRequest */

/** Sends an {@link UpgradeRequest} to the user's admins, or to the operators. */
export async function requestUpgrade() {
  await apiClient.post('/upgrade-requests');
}
