import { getEmailListError } from '@rotunda/protocol/emailList.js';
import { invalidateResources } from '../../../data/queryClient.js';
import { formatCount } from '../../../global/formatters.js';
import { useCloseScreen } from '../../ui/useCloseScreen.js';
import { useForm } from '../../ui/useForm.js';
import { useToast } from '../../ui/useToast.js';
import { useUnsavedChangesGuard } from '../../ui/useUnsavedChangesGuard.js';
import { EVENTS_RESOURCE, inviteGuests } from '../api.js';

function describeResult({ invitedCount, alreadyInvitedCount }) {
  const sentences = [
    invitedCount > 0 && `${formatCount(invitedCount, 'invitation')} sent.`,
    alreadyInvitedCount > 0 &&
      `${formatCount(alreadyInvitedCount, 'person was', 'people were')} already invited.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function useGuestInvitationForm(eventId) {
  const closeScreen = useCloseScreen();
  const { showToast } = useToast();

  async function sendInvitations({ emails }) {
    showToast(describeResult(await inviteGuests(eventId, emails)), { tone: 'success' });
    invalidateResources([EVENTS_RESOURCE]);
    closeScreen();
  }

  const form = useForm({
    initialValues: { emails: '' },
    validate: ({ emails }) => ({ emails: getEmailListError(emails) }),
    onSubmit: sendInvitations,
    fieldByErrorCode: { invalid_request: 'emails' },
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  return form;
}
