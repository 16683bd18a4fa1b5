import { SIGN_IN_CODE_LENGTH } from '@rotunda/protocol/limits.js';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../global/formatters.js';
import { fonts, spacing } from '../../global/theme.js';
import { Button } from '../ui/Button.js';
import { Text } from '../ui/Text.js';
import { TextField } from '../ui/TextField.js';
import { useBackButton } from '../ui/useBackButton.js';
import { useCodeForm } from './useCodeForm.js';

export function CodeStep({ email, onChangeEmail }) {
  const { form, secondsUntilResend, isResending, resendCode } = useCodeForm(email);
  useBackButton(true, onChangeEmail);

  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          Check your email
        </Text>
        <Text variant="caption">
          Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to <Text variant="label">{email}</Text>
        </Text>
      </View>
      <TextField
        {...form.getFieldProps('code')}
        error={form.errors.code ?? form.submitError}
        label="Sign-in code"
        icon="shield-key-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        inputStyle={styles.code}
      />
      <Button label="Sign in" loading={form.isSubmitting} onPress={form.submitForm} />
      <View style={styles.links}>
        <Button pill variant="text" label="Change email" onPress={onChangeEmail} />
        <Button
          pill
          variant="text"
          label={
            secondsUntilResend > 0
              ? `Resend in ${formatDuration(secondsUntilResend)}`
              : 'Resend code'
          }
          disabled={secondsUntilResend > 0}
          loading={isResending}
          onPress={resendCode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.metadataSemibold, letterSpacing: spacing.tiny },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.medium,
  },
});
