import { useRoute } from '@react-navigation/native';
import { EmailListField } from '../components/emailList/EmailListField.js';
import { useRecording } from '../components/recordings/api.js';
import { ShareList } from '../components/recordings/library/ShareList.js';
import { useShareForm } from '../components/recordings/library/useShareForm.js';
import { Banner } from '../components/ui/Banner.js';
import { Button } from '../components/ui/Button.js';
import { FieldError } from '../components/ui/FieldError.js';
import { StackScreen } from '../components/ui/StackScreen.js';
import { useUnsavedChangesGuard } from '../components/ui/useUnsavedChangesGuard.js';
import { useTierGate } from '../components/upgrade/useTierGate.js';

export function ShareRecordingScreen() {
  const { recordingId } = useRoute().params;
  const recording = useRecording(recordingId).data;
  const form = useShareForm(recordingId);
  const { runIfPaid, upgradeSheet } = useTierGate('Sharing a recording');
  useUnsavedChangesGuard(form.values.emails.trim() !== '');

  const footer = (
    <>
      <FieldError message={form.submitError} />
      <Button
        label="Share"
        loading={form.isSubmitting}
        onPress={() => runIfPaid(form.submitForm)}
      />
    </>
  );
  return (
    <StackScreen title="Share with people" subtitle={recording?.title} footer={footer}>
      {recording?.isLimitedToOrganisation && (
        <Banner
          icon="domain"
          message="Only members of your organisation can watch this, whoever you add."
        />
      )}
      <EmailListField {...form.getFieldProps('emails')} />
      <ShareList recordingId={recordingId} />
      {upgradeSheet}
    </StackScreen>
  );
}
