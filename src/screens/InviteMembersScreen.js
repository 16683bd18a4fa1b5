import { getAvailableTiers } from '@rotunda/protocol/organisations.js';
import { TierPicker } from '../components/administration/TierPicker.js';
import { EmailListField } from '../components/emailList/EmailListField.js';
import { useInvitationForm } from '../components/members/useInvitationForm.js';
import { StackScreen } from '../components/ui/StackScreen.js';
import { SubmitButton } from '../components/ui/SubmitButton.js';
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
      footer={<SubmitButton form={form} label="Send invitations" />}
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
