import { EmailListField } from '../components/emailList/EmailListField.js';
import { InviteLinkSection } from '../components/events/guests/InviteLinkSection.js';
import { useGuestInvitationForm } from '../components/events/guests/useGuestInvitationForm.js';
import { StackScreen } from '../components/ui/StackScreen.js';
import { SubmitButton } from '../components/ui/SubmitButton.js';

export function InviteGuestsScreen({ route }) {
  const { event } = route.params;
  const form = useGuestInvitationForm(event.id);
  return (
    <StackScreen
      title="Invite guests"
      subtitle={event.title}
      footer={<SubmitButton form={form} label="Send invitations" />}
    >
      <InviteLinkSection event={event} />
      <EmailListField {...form.getFieldProps('emails')} />
    </StackScreen>
  );
}
