import { getDocumentAsync } from 'expo-document-picker';

const STORE_NAME = 'uploadDrafts';
const photoPermission = new URLSearchParams(window.location.search).get('photos');

function waitForResult(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function runStoreRequest(createRequest) {
  const openRequest = indexedDB.open(STORE_NAME);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForResult(openRequest);
  const store = database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
  return waitForResult(createRequest(store)).finally(() => database.close());
}

async function pickFile(type) {
  const { assets } = await getDocumentAsync({ type, base64: false });
  if (!assets) return null;
  const [{ uri, file }] = assets;
  return { uri, file, name: file.name, mimeType: file.type, sizeBytes: file.size };
}

/**
 * The stand-in for `src/services/uploadFiles.js`. It keeps draft files in IndexedDB. The page's
 * query parameter `photos=denied` refuses the photo permission.
 */
export const previewUploadFiles = {
  requestPhotoPermission: async () => photoPermission !== 'denied',
  openSettings: () => {},
  pickFromPhotoLibrary: () => pickFile(['image/*', 'video/*']),
  pickDocument: () => pickFile('*/*'),
  saveDraftFile: (userId, draftId, { file }) =>
    runStoreRequest((store) => store.put(file, [userId, draftId])),
  getFormPart: (userId, draftId) => runStoreRequest((store) => store.get([userId, draftId])),
  deleteDraftFile: (userId, draftId) => runStoreRequest((store) => store.delete([userId, draftId])),
  // An array sorts after every string, so this range covers all of the user's keys.
  deleteAllDraftFiles: (userId) =>
    runStoreRequest((store) => store.delete(IDBKeyRange.bound([userId], [userId, []]))),
};
