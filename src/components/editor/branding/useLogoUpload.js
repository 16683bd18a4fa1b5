import { useState } from 'react';
import { getErrorMessage } from '../../../data/apiError.js';
import { useCurrentUser } from '../../../data/currentUser.js';
import { useServices } from '../../../global/services.js';
import { createContentDraft, sendFile } from '../../uploads/api.js';

/** Adds a picked image to the user's library, and calls `onUploaded(contentId)` while it converts. */
export function useLogoUpload(onUploaded) {
  const { uploadFiles } = useServices();
  const userId = useCurrentUser().id;
  const [isUploading, setIsUploading] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function uploadImage(pickedFile) {
    const { id, storageKey } = await createContentDraft({
      title: 'Logo',
      type: 'image',
      scope: 'private',
    });
    await uploadFiles.saveDraftFile(userId, id, pickedFile);
    try {
      await sendFile(storageKey, await uploadFiles.getFormPart(userId, id), {
        onProgress: () => {},
      });
      onUploaded(id);
    } finally {
      await uploadFiles.deleteDraftFile(userId, id);
    }
  }

  async function uploadFrom(openPicker) {
    setErrorMessage(null);
    setIsUploading(true);
    try {
      const pickedFile = await openPicker();
      if (pickedFile?.mimeType.startsWith('image/')) await uploadImage(pickedFile);
      else if (pickedFile) setErrorMessage('A logo must be an image, such as a PNG or JPEG.');
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsUploading(false);
    }
  }

  async function uploadFromPhotos() {
    if (await uploadFiles.requestPhotoPermission()) {
      await uploadFrom(uploadFiles.pickFromPhotoLibrary);
    } else setErrorMessage('Photo access is off. Allow it in Settings, or choose from Files.');
  }

  return {
    isUploading,
    errorMessage,
    uploadFromPhotos,
    uploadFromFiles: () => uploadFrom(uploadFiles.pickDocument),
  };
}
