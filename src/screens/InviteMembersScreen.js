import { getAvailableTiers } from '@rotunda/protocol/organisations.js';
import { TierPicker } from '../components/administration/TierPicker.js';
import { EmailListField } from '../components/emailList/EmailListField.js';
import { useInvitationForm } from '../components/members/useInvitationForm.js';
import { Button } from '../components/ui/Button.js';
import { FieldError } from '../components/ui/FieldError.js';
import { StackScreen } from '../components/ui/StackScreen.js';
import { useCloseScreen } from '../components/ui/useCloseScreen.js';
import { useUnsavedChangesGuard } from '../components/ui/useUnsavedChangesGuard.js';
import { useCurrentUser } from '../data/currentUser.js';

export function InviteMembersScreen() {
  const closeScreen = useCloseScreen();
  const { organisation } = useCurrentUser();
  const form = useInvitationForm(closeScreen);
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  return (
    <StackScreen
      title="Invite people"
      subtitle="They join when they accept"
      footer={
        <>
          <FieldError message={form.submitError} />
          <Button label="Send invitations" loading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <EmailListField {...form.getFieldProps('emails')} />
      <TierPicker
        tiers={getAvailableTiers(organisation)}
        value={form.values.tier}
        onChange={(tier) => form.setValue('tier', tier)}
      />
    </StackScreen>
  );
}
