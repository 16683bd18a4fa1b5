import { apiClient } from '../../data/apiClient.js';

/** @returns {Promise<import('../../data/apiTypes').components['schemas']['OrganisationMember']>} */
export async function updateMember(userId, changes) {
  const response = await apiClient.patch(`/organisation/members/${userId}`, changes);
  return response.data;
}

export async function removeMember(userId) {
  await apiClient.delete(`/organisation/members/${userId}`);
}

/** @returns {Promise<{ invitedCount: number, existingMemberCount: number }>} */
export async function inviteMembers({ emails, tier }) {
  const response = await apiClient.post('/organisation/invitations', { emails, tier });
  return response.data;
}

export async function withdrawInvitation(invitationId) {
  await apiClient.delete(`/organisation/invitations/${invitationId}`);
}
