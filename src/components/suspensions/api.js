import { apiClient } from '../../data/apiClient.js';

/** @typedef {import('../../data/apiTypes').components['schemas']['Id']} Id */

/** @param {Id} userId */
export async function suspendMember(userId) {
  await apiClient.put(`/suspensions/${userId}`);
}

/** @param {Id} userId */
export async function liftSuspension(userId) {
  await apiClient.delete(`/suspensions/${userId}`);
}
