import { SESSION_PASSWORD_LENGTH } from '@rotunda/protocol/limits.js';
import { getLengthError } from '@rotunda/protocol/text.js';
import { formatDuration } from '../../global/formatters.js';
import { Button } from '../ui/Button.js';
import { FieldError } from '../ui/FieldError.js';
import { playHaptic } from '../ui/haptics.js';
import { Sheet } from '../ui/Sheet.js';
import { TextField } from '../ui/TextField.js';
import { useForm } from '../ui/useForm.js';
import { SessionSummary } from './SessionSummary.js';
import { usePasswordLockout } from './usePasswordLockout.js';

const LOCKOUT_MESSAGE = 'That password was wrong three times. Try again in a minute.';

/** A password below the minimum length goes to the server too, and counts as a wrong attempt. */
const ATTEMPT_LENGTH = { ...SESSION_PASSWORD_LENGTH, min: 1 };

/** `onJoin(password)` rejects with the server's refusal. */
export function PasswordSheet({ session, onJoin, ...sheetProps }) {
  return (
    <Sheet accessibilityLabel="Enter the password" {...sheetProps}>
      <PasswordForm session={session} onJoin={onJoin} />
    </Sheet>
  );
}

function PasswordForm({ session, onJoin }) {
  const { remainingSeconds, startLockout } = usePasswordLockout(session.id);
  const isLockedOut = remainingSeconds > 0;

  async function submitPassword({ password }) {
    try {
      await onJoin(password);
    } catch (error) {
      if (!error.retryAfterSeconds) throw error;
      startLockout(error.retryAfterSeconds);
      playHaptic('error');
    }
  }

  const form = useForm({
    initialValues: { password: '' },
    validate: ({ password }) => ({
      password: getLengthError(password, ATTEMPT_LENGTH, 'The password'),
    }),
    onSubmit: submitPassword,
    fieldByErrorCode: { wrong_password: 'password' },
  });

  return (
    <>
      <SessionSummary session={session} />
      <TextField
        password
        label="Session password"
        icon="lock-outline"
        autoFocus={!isLockedOut}
        autoComplete="off"
        enterKeyHint="go"
        submitBehavior="submit"
        onSubmitEditing={isLockedOut ? undefined : form.submitForm}
        {...form.getFieldProps('password')}
        error={isLockedOut ? LOCKOUT_MESSAGE : form.errors.password}
      />
      <FieldError message={form.submitError} />
      {isLockedOut ? (
        <Button
          disabled
          icon="timer-outline"
          label={`Join in ${formatDuration(remainingSeconds)}`}
        />
      ) : (
        <Button label="Join" loading={form.isSubmitting} onPress={form.submitForm} />
      )}
    </>
  );
}
