import { apiClient } from '../../data/apiClient.js';

export async function suspendMember(userId) {
  await apiClient.put(`/suspensions/${userId}`);
}

export async function liftSuspension(userId) {
  await apiClient.delete(`/suspensions/${userId}`);
}
