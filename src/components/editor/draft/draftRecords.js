import { isTemporaryError } from '../../../data/apiError.js';
import { loadDraft, removeDraft, saveDraft } from '../../../data/drafts.js';
import { fetchDraft } from '../api.js';

/**
 * This phone's copy of a draft.
 *
 * @typedef {object} DraftRecord
 * @property {string} locationId
 * @property {string} templateId
 * @property {string} scope
 * @property {number} revision The server revision that `document` derives from.
 * @property {import('@rotunda/protocol/locationDrafts.js').DraftDocument} document
 * @property {boolean} isDirty True when `document` has changes that the server has not confirmed.
 * @property {object | null} sentDocument The document of a request that has had no response.
 */

function getRecordName(locationId) {
  return `location.${locationId}`;
}

export function writeRecord(userId, record) {
  return saveDraft(userId, getRecordName(record.locationId), record);
}

/** @returns {Promise<DraftRecord | null>} */
export function readRecord(userId, locationId) {
  return loadDraft(userId, getRecordName(locationId));
}

export function removeRecord(userId, locationId) {
  return removeDraft(userId, getRecordName(locationId));
}

/** Resolves to the server's draft, unless this phone has unsent changes or is offline. */
export async function openRecord(userId, locationId) {
  const localRecord = await readRecord(userId, locationId);
  try {
    const { templateId, scope, revision, document } = await fetchDraft(locationId);
    if (localRecord?.isDirty) return { ...localRecord, scope };
    const record = {
      locationId,
      templateId,
      scope,
      revision,
      document,
      isDirty: false,
      sentDocument: null,
    };
    await writeRecord(userId, record);
    return record;
  } catch (error) {
    if (localRecord && isTemporaryError(error)) return localRecord;
    if (error.code === 'not_found') await removeRecord(userId, locationId);
    throw error;
  }
}
