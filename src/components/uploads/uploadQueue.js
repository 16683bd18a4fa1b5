import { randomUUID } from 'expo-crypto';
import { ApiError, getErrorMessage, UNREACHABLE } from '../../data/apiError.js';
import { loadDraft, saveDraft } from '../../data/drafts.js';
import { createObservableValue } from '../../data/observableValue.js';
import { deleteContent, invalidateContent } from '../content/api.js';
import { createContentDraft, sendFile } from './api.js';
import { guessContentType } from './pickedFiles.js';

const DRAFT_NAME = 'uploads';
const INVALID_FILE_CODES = ['invalid_request', 'file_too_large'];
const MISSING_FILE_ERROR = {
  code: 'invalid_request',
  message: 'The file is no longer on this phone.',
};

/**
 * An upload that the server has not accepted yet.
 *
 * @typedef {object} UploadDraft
 * @property {string} id
 * @property {string} title
 * @property {string} type
 * @property {string} scope
 * @property {number} sizeBytes
 * @property {number} sentBytes
 * @property {'uploading' | 'cancelled' | 'interrupted' | 'disconnected' | 'refused' | 'invalidFile'} status
 *   Only 'invalidFile' cannot be retried.
 * @property {string} [failureReason] With 'refused' and 'invalidFile'.
 * @property {{ id: string, storageKey: string }} [item] The server's draft, once it exists.
 */

function describeFailure(error) {
  if (error.code === UNREACHABLE) return { status: 'disconnected' };
  const status = INVALID_FILE_CODES.includes(error.code) ? 'invalidFile' : 'refused';
  return { status, failureReason: getErrorMessage(error) };
}

/** Runs one user's uploads outside any screen, and keeps each as a draft until it is accepted. */
export function createUploadQueue(userId, uploadFiles) {
  const drafts = createObservableValue([]);
  const abortControllers = new Map();
  const restoration = restoreDrafts();

  async function restoreDrafts() {
    const savedDrafts = (await loadDraft(userId, DRAFT_NAME)) ?? [];
    drafts.setValue(
      savedDrafts.map((draft) =>
        draft.status === 'uploading' ? { ...draft, status: 'interrupted' } : draft,
      ),
    );
  }

  function saveDrafts() {
    return saveDraft(userId, DRAFT_NAME, drafts.getValue());
  }

  function findDraft(draftId) {
    return drafts.getValue().find((draft) => draft.id === draftId);
  }

  function updateDraft(draftId, changes) {
    drafts.setValue(
      drafts.getValue().map((draft) => (draft.id === draftId ? { ...draft, ...changes } : draft)),
    );
  }

  async function removeDraft(draftId) {
    drafts.setValue(drafts.getValue().filter((draft) => draft.id !== draftId));
    await uploadFiles.deleteDraftFile(userId, draftId);
    await saveDrafts();
  }

  async function transferDraft(draft, signal) {
    const formPart = await uploadFiles.getFormPart(userId, draft.id);
    if (!formPart) throw new ApiError(MISSING_FILE_ERROR);
    const { id, storageKey } = draft.item ?? (await createContentDraft(draft));
    if (signal.aborted) return;
    updateDraft(draft.id, { item: { id, storageKey } });
    await saveDrafts();

    const onProgress = (sentBytes) =>
      updateDraft(draft.id, { sentBytes: Math.min(sentBytes, draft.sizeBytes) });
    try {
      await sendFile(storageKey, formPart, { signal, onProgress });
    } catch (error) {
      const hasServerDraftExpired = error.code === 'not_found' && Boolean(draft.item);
      const wasAcceptedEarlier = error.code === 'conflict';
      if (hasServerDraftExpired) await transferDraft({ ...draft, item: null }, signal);
      else if (!wasAcceptedEarlier) throw error;
    }
  }

  async function startUpload(draftId) {
    if (abortControllers.has(draftId)) return;
    abortControllers.set(draftId, new AbortController());
    const { signal } = abortControllers.get(draftId);
    updateDraft(draftId, { status: 'uploading', sentBytes: 0, failureReason: undefined });

    const failure = await transferDraft(findDraft(draftId), signal).catch(describeFailure);
    if (signal.aborted) return;
    abortControllers.delete(draftId);
    if (failure) {
      updateDraft(draftId, failure);
      await saveDrafts();
    } else {
      await invalidateContent();
      await removeDraft(draftId);
    }
  }

  /** Resolves once the draft is saved. Its upload continues in the background. */
  async function addDraft(pickedFile, { title, scope }) {
    await restoration;
    const id = randomUUID();
    await uploadFiles.saveDraftFile(userId, id, pickedFile);
    const draft = {
      id,
      title,
      scope,
      type: guessContentType(pickedFile),
      sizeBytes: pickedFile.sizeBytes,
      sentBytes: 0,
      status: 'uploading',
    };
    drafts.setValue([draft, ...drafts.getValue()]);
    await saveDrafts();
    startUpload(id);
  }

  async function cancelUpload(draftId) {
    abortControllers.get(draftId)?.abort();
    abortControllers.delete(draftId);
    updateDraft(draftId, { status: 'cancelled' });
    await saveDrafts();
  }

  async function discardDraft(draftId) {
    const item = findDraft(draftId)?.item;
    await removeDraft(draftId);
    try {
      if (item) await deleteContent(item.id);
    } catch {
      // Discarding must work offline. The server removes a draft that stays empty.
    }
  }

  return {
    getDrafts: drafts.getValue,
    subscribe: drafts.subscribe,
    addDraft,
    startUpload,
    cancelUpload,
    discardDraft,
    abortUploads: () => abortControllers.forEach((abortController) => abortController.abort()),
  };
}
