import { apiClient } from '../../data/apiClient.js';

/** @typedef {import('../../data/apiTypes').components['schemas']['ContentItem']} ContentItem */

const NO_TIMEOUT = 0;

/** @returns {Promise<ContentItem>} */
export async function createContentDraft({ title, type, scope }) {
  const response = await apiClient.post('/content', { title, type, scope });
  return response.data;
}

export async function sendFile(storageKey, formPart, { signal, onProgress }) {
  const form = new FormData();
  form.append('file', formPart);
  await apiClient.put(`/uploads/${storageKey}`, form, {
    signal,
    timeout: NO_TIMEOUT,
    onUploadProgress: ({ loaded }) => onProgress(loaded),
  });
}
