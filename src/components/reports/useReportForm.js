import { REPORT_NOTE_LENGTH } from '@rotunda/protocol/safety.js';
import { getLengthError } from '@rotunda/protocol/text.js';
import { useConfirmDiscard } from '../ui/useConfirmDiscard.js';
import { useForm } from '../ui/useForm.js';
import { useToast } from '../ui/useToast.js';
import { createReport } from './api.js';

export function useReportForm({ kind, targetId }, onClose) {
  const { showToast } = useToast();
  const form = useForm({
    initialValues: { reason: null, note: '' },
    validate: ({ reason, note }) => ({
      reason: reason === null ? 'Choose a reason.' : null,
      note: getLengthError(note, REPORT_NOTE_LENGTH, 'The note'),
    }),
    onSubmit: async (values) => {
      await createReport({ kind, targetId, ...values });
      closeForm();
      showToast('Report sent. Thank you.', { tone: 'success' });
    },
  });

  function closeForm() {
    form.resetForm();
    onClose();
  }

  const hasNote = form.values.note.trim() !== '';
  return { form, confirmClose: useConfirmDiscard(hasNote, closeForm) };
}
