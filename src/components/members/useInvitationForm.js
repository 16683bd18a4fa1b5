import { getEmailListError } from '@rotunda/protocol/emailList.js';
import { invalidateResources } from '../../data/queryClient.js';
import { formatCount } from '../../global/formatters.js';
import { ADMINISTRATION_RESOURCE } from '../administration/api.js';
import { useForm } from '../ui/useForm.js';
import { useToast } from '../ui/useToast.js';
import { inviteMembers } from './api.js';

function describeResult({ invitedCount, existingMemberCount }) {
  const sentences = [
    invitedCount > 0 && `${formatCount(invitedCount, 'invitation')} sent.`,
    existingMemberCount > 0 &&
      `${formatCount(existingMemberCount, 'person has', 'people have')} already joined.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function useInvitationForm(onSent) {
  const { showToast } = useToast();
  return useForm({
    initialValues: { emails: '', tier: 'free' },
    validate: ({ emails }) => ({ emails: getEmailListError(emails) }),
    onSubmit: async (values) => {
      showToast(describeResult(await inviteMembers(values)), { tone: 'success' });
      invalidateResources([ADMINISTRATION_RESOURCE]);
      onSent();
    },
  });
}
