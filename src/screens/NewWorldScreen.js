import { BrandingFields } from '../components/editor/branding/BrandingFields.js';
import { TemplatePicker } from '../components/editor/library/TemplatePicker.js';
import { useNewWorldForm } from '../components/editor/library/useNewWorldForm.js';
import { StackScreen } from '../components/ui/StackScreen.js';
import { SubmitButton } from '../components/ui/SubmitButton.js';

export function NewWorldScreen() {
  const form = useNewWorldForm();
  const footer = <SubmitButton form={form} label="Start building" />;
  return (
    <StackScreen title="New world" subtitle="Nobody can visit until you publish" footer={footer}>
      <BrandingFields form={form}>
        <TemplatePicker
          value={form.values.templateId}
          onChange={(templateId) => form.setValue('templateId', templateId)}
        />
      </BrandingFields>
    </StackScreen>
  );
}
