import { EmailListField } from '../components/emailList/EmailListField.js';
import { InviteLinkSection } from '../components/events/guests/InviteLinkSection.js';
import { useGuestInvitationForm } from '../components/events/guests/useGuestInvitationForm.js';
import { Button } from '../components/ui/Button.js';
import { FieldError } from '../components/ui/FieldError.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function InviteGuestsScreen({ route }) {
  const { event } = route.params;
  const form = useGuestInvitationForm(event.id);
  return (
    <StackScreen
      title="Invite guests"
      subtitle={event.title}
      footer={
        <>
          <FieldError message={form.submitError} />
          <Button label="Send invitations" loading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <InviteLinkSection event={event} />
      <EmailListField {...form.getFieldProps('emails')} />
    </StackScreen>
  );
}
