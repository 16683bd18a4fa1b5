import { CommunityRulesLink } from '../communityRules/CommunityRulesLink.js';
import { OrganisationSignInButton } from '../sso/OrganisationSignInButton.js';
import { Button } from '../ui/Button.js';
import { TextField } from '../ui/TextField.js';
import { useEmailForm } from './useEmailForm.js';

export function EmailStep({ initialEmail, onCodeSent }) {
  const { form, submitWithMethod, pendingMethod } = useEmailForm({ initialEmail, onCodeSent });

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
        onSubmitEditing={() => submitWithMethod('code')}
      />
      <Button
        label="Email me a code"
        loading={pendingMethod === 'code'}
        onPress={() => submitWithMethod('code')}
      />
      <OrganisationSignInButton
        loading={pendingMethod === 'sso'}
        onPress={() => submitWithMethod('sso')}
      />
      <CommunityRulesLink />
    </>
  );
}
