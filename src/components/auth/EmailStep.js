import { getEmailError, normalizeEmail } from '@rotunda/protocol/text.js';
import { Button } from '../ui/Button.js';
import { TextField } from '../ui/TextField.js';
import { useForm } from '../ui/useForm.js';
import { sendSignInCode } from './api.js';

export function EmailStep({ initialEmail, onCodeSent }) {
  const form = useForm({
    initialValues: { email: initialEmail },
    validate: ({ email }) => ({ email: getEmailError(email) }),
    onSubmit: async (values) => {
      const email = normalizeEmail(values.email);
      await sendSignInCode(email);
      onCodeSent(email);
    },
  });

  return (
    <>
      <TextField
        {...form.getFieldProps('email')}
        error={form.errors.email ?? form.submitError}
        label="Email"
        icon="email-outline"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <Button label="Email me a code" loading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
