import { apiClient } from '../../data/apiClient.js';
import { useApiQuery } from '../../data/useApiQuery.js';

/** @typedef {import('../../data/apiTypes').components['schemas']['OrganisationInvitation']} OrganisationInvitation */

/** The resources to refetch after the user joins or leaves an organisation. */
export const MEMBERSHIP_RESOURCES = ['me', 'organisationInvitations'];

/** Queries each open {@link OrganisationInvitation} to the user. */
export function useReceivedInvitationsQuery() {
  return useApiQuery({ queryKey: ['organisationInvitations'], path: '/me/invitations' });
}

export async function acceptInvitation(invitationId) {
  await apiClient.post(`/me/invitations/${invitationId}/accept`);
}

export async function declineInvitation(invitationId) {
  await apiClient.delete(`/me/invitations/${invitationId}`);
}

export async function leaveOrganisation() {
  await apiClient.delete('/me/organisation');
}
