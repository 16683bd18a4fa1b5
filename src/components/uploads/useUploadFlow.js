import { FILE_TOO_LARGE_MESSAGE, MAX_UPLOAD_BYTES } from '@rotunda/protocol/content.js';
import { useState } from 'react';
import { useServices } from '../../global/services.js';
import { useStorageUsage } from '../content/api.js';
import { formatSize } from '../content/contentLabels.js';
import { useContentForm } from '../content/useContentForm.js';
import { suggestTitle } from './pickedFiles.js';
import { useUploadQueue } from './useUploadQueue.js';

const CLOSED_STEP = { name: 'closed' };
const UNREADABLE_FILE_MESSAGE = "Rotunda couldn't open that file. Try another one.";

function getSizeError({ sizeBytes }, usage) {
  if (sizeBytes > MAX_UPLOAD_BYTES) return FILE_TOO_LARGE_MESSAGE;
  const freeBytes = usage ? Math.max(0, usage.quotaBytes - usage.usedBytes) : Infinity;
  if (sizeBytes <= freeBytes) return null;
  return `That file is ${formatSize(sizeBytes)}, and you have ${formatSize(freeBytes)} of storage left. Delete something first.`;
}

/** The steps of a new upload: 'source' picks a file, then 'details' takes its title and scope. */
export function useUploadFlow() {
  const { uploadFiles } = useServices();
  const queue = useUploadQueue();
  const usage = useStorageUsage().data;
  const [step, setStep] = useState(CLOSED_STEP);
  const [replacedUpload, setReplacedUpload] = useState(null);

  const form = useContentForm(async (details) => {
    await queue.addDraft(step.pickedFile, details);
    setStep(CLOSED_STEP);
    replacedUpload?.remove();
  });

  /** @param {{ title: string, scope: string, remove: () => void }} [failedUpload] The upload to replace. */
  function openFlow(failedUpload = null) {
    setReplacedUpload(failedUpload);
    setStep({ name: 'source' });
  }

  function acceptFile(pickedFile) {
    const error = getSizeError(pickedFile, usage);
    form.resetForm({
      title: replacedUpload?.title ?? suggestTitle(pickedFile),
      scope: replacedUpload?.scope ?? 'private',
    });
    setStep(error ? { name: 'source', error } : { name: 'details', pickedFile });
  }

  async function pickFile(openPicker) {
    setStep({ name: 'source', isPicking: true });
    try {
      const pickedFile = await openPicker();
      if (pickedFile) acceptFile(pickedFile);
      else setStep({ name: 'source' });
    } catch {
      setStep({ name: 'source', error: UNREADABLE_FILE_MESSAGE });
    }
  }

  async function pickFromPhotoLibrary() {
    if (await uploadFiles.requestPhotoPermission()) {
      await pickFile(uploadFiles.pickFromPhotoLibrary);
    } else setStep({ name: 'source', isPhotoAccessDenied: true });
  }

  return {
    step,
    form,
    openFlow,
    closeFlow: () => setStep(CLOSED_STEP),
    openSettings: () => uploadFiles.openSettings(),
    pickFromPhotoLibrary,
    pickDocument: () => pickFile(uploadFiles.pickDocument),
  };
}
