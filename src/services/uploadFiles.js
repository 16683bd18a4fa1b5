import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

/** @typedef {{ uri: string, name: string, mimeType: string, sizeBytes: number }} PickedFile */

/** The system may empty the cache directory, so a draft's file is kept with the documents. */
function getUserDirectory(userId) {
  return new Directory(Paths.document, 'uploadDrafts', userId);
}

/** Drafts store no URI, because iOS moves the app's directories on an update. */
function getDraftFile(userId, draftId) {
  return new File(getUserDirectory(userId), draftId);
}

/** @returns {PickedFile | null} */
function getPickedFile({ assets }) {
  if (!assets) return null;
  const [{ uri, name, fileName, mimeType }] = assets;
  return {
    uri,
    name: name ?? fileName ?? '',
    mimeType: mimeType ?? '',
    sizeBytes: new File(uri).size,
  };
}

async function requestPhotoPermission() {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  return granted;
}

async function pickFromPhotoLibrary() {
  return getPickedFile(
    await launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      shouldDownloadFromNetwork: true,
    }),
  );
}

/** Offers every file, because Android reports no specific MIME type for a GLB. */
async function pickDocument() {
  return getPickedFile(await getDocumentAsync({ copyToCacheDirectory: true }));
}

/** Both pickers return a copy in the app's cache, so moving it leaves the user's own file alone. */
async function saveDraftFile(userId, draftId, pickedFile) {
  getUserDirectory(userId).create({ idempotent: true, intermediates: true });
  await new File(pickedFile.uri).move(getDraftFile(userId, draftId));
}

/** Returns a value for `FormData.append`, or null when the file no longer exists. */
async function getFormPart(userId, draftId) {
  const file = getDraftFile(userId, draftId);
  return file.exists ? { uri: file.uri, name: 'upload', type: 'application/octet-stream' } : null;
}

async function deleteDraftFile(userId, draftId) {
  const file = getDraftFile(userId, draftId);
  if (file.exists) file.delete();
}

async function deleteAllDraftFiles(userId) {
  const directory = getUserDirectory(userId);
  if (directory.exists) directory.delete();
}

export const uploadFiles = {
  requestPhotoPermission,
  openSettings: () => Linking.openSettings(),
  pickFromPhotoLibrary,
  pickDocument,
  saveDraftFile,
  getFormPart,
  deleteDraftFile,
  deleteAllDraftFiles,
};
