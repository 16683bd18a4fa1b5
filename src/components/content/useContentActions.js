import { useState } from 'react';
import { useConfirm } from '../ui/useConfirm.js';
import { useInUseConfirmation } from '../ui/useInUseConfirmation.js';
import { useToast } from '../ui/useToast.js';
import { deleteContent, updateContent } from './api.js';
import { useContentForm } from './useContentForm.js';

/** Edits and deletes `item`. Both ask again when the server reports that the item is in use. */
export function useContentActions(item, onDeleted) {
  const confirm = useConfirm();
  const { showToast, showError } = useToast();
  const [isEditing, setIsEditing] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const sendRestriction = useInUseConfirmation('People there may no longer see it.');

  const form = useContentForm(async (changes) => {
    const isSaved = await sendRestriction(
      (options) => updateContent(item.id, changes, options),
      'Change anyway',
    );
    if (isSaved) setIsEditing(false);
  });

  function startEditing() {
    form.resetForm({ title: item.title, scope: item.scope });
    setIsEditing(true);
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete “${item.title}”?`,
      message: "It will be removed for everyone. This can't be undone.",
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    try {
      if (await sendRestriction((options) => deleteContent(item.id, options), 'Delete anyway')) {
        onDeleted();
        showToast(`Deleted “${item.title}”`);
      }
    } catch (error) {
      showError(error);
    } finally {
      setIsDeleting(false);
    }
  }

  return {
    form,
    isEditing,
    startEditing,
    stopEditing: () => setIsEditing(false),
    isDeleting,
    confirmDeletion,
  };
}
