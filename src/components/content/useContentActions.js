import { useState } from 'react';
import { useConfirm } from '../ui/useConfirm.js';
import { useToast } from '../ui/useToast.js';
import { deleteContent, updateContent } from './api.js';
import { useContentForm } from './useContentForm.js';

/** Edits and deletes `item`. Both ask again when the server reports that the item is in use. */
export function useContentActions(item, onDeleted) {
  const confirm = useConfirm();
  const { showToast, showError } = useToast();
  const [isEditing, setIsEditing] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  /** Resolves to false when the user keeps an item that is in use. */
  async function sendRestriction(sendRequest, confirmLabel) {
    try {
      await sendRequest();
    } catch (error) {
      if (error.code !== 'in_use') throw error;
      const message = `${error.message} People there may no longer see it.`;
      if (!(await confirm({ title: 'Still in use', message, confirmLabel, destructive: true })))
        return false;
      await sendRequest({ confirmed: true });
    }
    return true;
  }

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
