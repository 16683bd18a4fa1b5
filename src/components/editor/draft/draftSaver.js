import { SECOND_MS } from '@rotunda/protocol/limits.js';
import { hashKey } from '@tanstack/react-query';
import { isTemporaryError } from '../../../data/apiError.js';
import { createObservableValue } from '../../../data/observableValue.js';
import { invalidateResources } from '../../../data/queryClient.js';
import { fetchDraft, sendDocument } from '../api.js';
import { writeRecord } from './draftRecords.js';

export const SAVE_DELAY_MS = SECOND_MS;

/** `hashKey` sorts object keys, which the server does not keep in order. */
function isSameDocument(first, second) {
  return hashKey([first]) === hashKey([second]);
}

function getFailureStatus(error) {
  if (error.code === 'stale_version') return 'conflict';
  return isTemporaryError(error) ? 'offline' : 'refused';
}

/**
 * Writes each change to the phone at once, and to the server after a pause, one request at a time.
 * The `status` of its state is 'saved', 'saving', 'offline', 'conflict' or 'refused'.
 *
 * @param {import('./draftRecords.js').DraftRecord} initialRecord
 */
export function createDraftSaver(userId, initialRecord) {
  const { locationId } = initialRecord;
  const state = createObservableValue({ status: initialRecord.isDirty ? 'saving' : 'saved' });
  let record = initialRecord;
  let saveTimer = null;
  let pendingSave = null;

  function updateRecord(changes) {
    record = { ...record, ...changes };
    // The server still gets the change when the phone's storage is full.
    writeRecord(userId, record).catch((error) => state.setValue({ status: 'refused', error }));
  }

  /** A stale revision is no conflict when an earlier attempt was stored and its response was lost. */
  async function storeDocument(document) {
    try {
      return await sendDocument(locationId, { revision: record.revision, document });
    } catch (error) {
      if (error.code !== 'stale_version') throw error;
      const serverDraft = await fetchDraft(locationId);
      if (!isSameDocument(serverDraft.document, document)) throw error;
      return serverDraft.revision;
    }
  }

  async function sendChanges() {
    try {
      while (record.isDirty) {
        const sentDocument = record.sentDocument ?? record.document;
        updateRecord({ sentDocument });
        const revision = await storeDocument(sentDocument);
        updateRecord({
          revision,
          sentDocument: null,
          isDirty: !isSameDocument(sentDocument, record.document),
        });
        invalidateResources(['locationDrafts']);
      }
      state.setValue({ status: 'saved' });
      return record.revision;
    } catch (error) {
      if (!isTemporaryError(error)) updateRecord({ sentDocument: null });
      state.setValue({ status: getFailureStatus(error), error });
      throw error;
    }
  }

  /** Resolves to the revision that has every change, or rejects with the server's refusal. */
  function flushChanges() {
    clearTimeout(saveTimer);
    pendingSave ??= sendChanges().finally(() => {
      pendingSave = null;
    });
    return pendingSave;
  }

  /** Like `flushChanges`, but a failure shows only in the state. */
  async function attemptSave() {
    await Promise.allSettled([flushChanges()]);
  }

  function setDocument(document) {
    if (isSameDocument(document, record.document)) return;
    updateRecord({ document, isDirty: true });
    if (state.getValue().status === 'conflict') return;
    if (state.getValue().status === 'saved') state.setValue({ status: 'saving' });
    clearTimeout(saveTimer);
    saveTimer = setTimeout(attemptSave, SAVE_DELAY_MS);
  }

  async function keepLocalDocument() {
    const { revision } = await fetchDraft(locationId);
    updateRecord({ revision });
    await flushChanges();
  }

  /** Resolves to the server's document, which replaces the local one. */
  async function keepServerDocument() {
    const { revision, document } = await fetchDraft(locationId);
    updateRecord({ revision, document, isDirty: false });
    state.setValue({ status: 'saved' });
    return document;
  }

  return {
    getState: state.getValue,
    subscribe: state.subscribe,
    setDocument,
    flushChanges,
    attemptSave,
    keepLocalDocument,
    keepServerDocument,
  };
}
