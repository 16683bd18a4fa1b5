import { getCardErrors, normalizeCard } from '#protocol/cards.js';
import { ApiError } from '../platform/errors.js';
import { assertNoInputError } from '../platform/validation.js';
import { getPublicProfile } from '../users/publicProfile.js';
import { findCard, findCardFields, upsertCardFields } from './queries.js';

function getContactState({ hasViewerConsent, hasOwnerConsent }) {
  if (hasViewerConsent) return hasOwnerConsent ? 'connected' : 'sent';
  return hasOwnerConsent ? 'received' : 'none';
}

/** Converts a row to the API's Card object. Only this function reveals contact details. */
export function formatCard(row) {
  const contactState = getContactState(row);
  const details = { email: row.email, phone: row.phone ?? '', website: row.website ?? '' };
  return {
    userId: row.userId,
    ...getPublicProfile(row),
    jobTitle: row.jobTitle ?? '',
    organisationName: row.orgName ?? row.company ?? '',
    isOrganisationVerified: row.orgName !== null,
    contactState,
    details: contactState === 'connected' ? details : null,
  };
}

/** A card is visible in a shared session, to a contact, and to both sides of a request. */
export async function getVisibleCard({ database }, viewer, userId) {
  const row = await findCard(database, viewer.id, userId);
  if (!row || (!row.isInSameSession && getContactState(row) === 'none')) {
    throw new ApiError('not_found', "That person isn't in a session with you.");
  }
  return formatCard(row);
}

export async function getCardFields({ database }, user) {
  return (await findCardFields(database, user.id)) ?? normalizeCard({});
}

export async function saveCardFields({ changes, database }, user, fields) {
  assertNoInputError(Object.values(getCardErrors(fields)).find(Boolean));
  const savedFields = await upsertCardFields(database, user.id, normalizeCard(fields));
  changes.notifyUsers([user.id], ['ownCard']);
  return savedFields;
}
