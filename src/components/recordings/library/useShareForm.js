import { getEmailListError } from '@rotunda/protocol/emailList.js';
import { formatPeople } from '../../../global/formatters.js';
import { useForm } from '../../ui/useForm.js';
import { useToast } from '../../ui/useToast.js';
import { shareRecording } from '../api.js';
import { usePrivateItemConfirmation } from './usePrivateItemConfirmation.js';

function describeResult({ addedCount }) {
  return addedCount === 0
    ? 'They already have this recording.'
    : `Shared with ${formatPeople(addedCount)}.`;
}

export function useShareForm(recordingId) {
  const sendSharingRequest = usePrivateItemConfirmation();
  const { showToast } = useToast();
  const form = useForm({
    initialValues: { emails: '' },
    validate: ({ emails }) => ({ emails: getEmailListError(emails) }),
    onSubmit: async ({ emails }) => {
      const result = await sendSharingRequest((choice) =>
        shareRecording(recordingId, { emails, ...choice }),
      );
      if (!result) return;
      showToast(describeResult(result), { tone: 'success' });
      form.resetForm();
    },
  });
  return form;
}
