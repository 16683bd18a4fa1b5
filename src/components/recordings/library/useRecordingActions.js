import { useState } from 'react';
import { useContentForm } from '../../content/useContentForm.js';
import { useAction } from '../../ui/useAction.js';
import { RECORDINGS_RESOURCE, deleteRecording, updateRecording } from '../api.js';
import { usePrivateItemConfirmation } from './usePrivateItemConfirmation.js';

/** Edits the title and scope of `recording`, and deletes it. */
export function useRecordingActions(recording, onDeleted) {
  const sendSharingRequest = usePrivateItemConfirmation();
  const { runAction, isPending: isDeleting } = useAction([RECORDINGS_RESOURCE]);
  const [isEditing, setIsEditing] = useState(false);

  const form = useContentForm(async (changes) => {
    const savedRecording = await sendSharingRequest((choice) =>
      updateRecording(recording.id, { ...changes, ...choice }),
    );
    if (savedRecording) setIsEditing(false);
  });

  function startEditing() {
    form.resetForm({ title: recording.title, scope: recording.scope });
    setIsEditing(true);
  }

  function confirmDeletion() {
    runAction({
      question: {
        title: `Delete “${recording.title}”?`,
        message: "Nobody will be able to watch it. This can't be undone.",
        confirmLabel: 'Delete',
        destructive: true,
      },
      sendRequest: async () => {
        await deleteRecording(recording.id);
        onDeleted();
      },
      successMessage: `Deleted “${recording.title}”`,
    });
  }

  const stopEditing = () => setIsEditing(false);
  return { form, isEditing, startEditing, stopEditing, isDeleting, confirmDeletion };
}
