import { BrandingFields } from '../components/editor/branding/BrandingFields.js';
import { TemplatePicker } from '../components/editor/library/TemplatePicker.js';
import { useNewWorldForm } from '../components/editor/library/useNewWorldForm.js';
import { Button } from '../components/ui/Button.js';
import { FieldError } from '../components/ui/FieldError.js';
import { StackScreen } from '../components/ui/StackScreen.js';

export function NewWorldScreen() {
  const form = useNewWorldForm();
  const footer = (
    <>
      <FieldError message={form.submitError} />
      <Button label="Start building" loading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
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
