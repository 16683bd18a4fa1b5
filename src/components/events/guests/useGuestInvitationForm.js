import { useNavigation } from '@react-navigation/native';
import { getEmailListError } from '@rotunda/protocol/emailList.js';
import { invalidateResources } from '../../../data/queryClient.js';
import { formatCount } from '../../../global/formatters.js';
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
  const navigation = useNavigation();
  const { showToast } = useToast();

  async function sendInvitations({ emails }) {
    showToast(describeResult(await inviteGuests(eventId, emails)), { tone: 'success' });
    invalidateResources([EVENTS_RESOURCE]);
    navigation.goBack();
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
