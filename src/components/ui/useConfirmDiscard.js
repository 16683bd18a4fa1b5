import { useConfirm } from './useConfirm.js';

const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: "What you changed here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Returns a function that calls `onDiscard`, after asking when `hasUnsavedChanges` is true. */
export function useConfirmDiscard(hasUnsavedChanges, onDiscard) {
  const confirm = useConfirm();
  return async (...discardArguments) => {
    if (!hasUnsavedChanges || (await confirm(DISCARD_QUESTION))) onDiscard(...discardArguments);
  };
}
