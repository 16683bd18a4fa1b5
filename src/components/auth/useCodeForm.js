import { SECOND_MS, SIGN_IN_CODE_LENGTH } from '@rotunda/protocol/limits.js';
import { normalizeSignInCode } from '@rotunda/protocol/text.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { signIn } from '../../data/currentUser.js';
import { useCountdown } from '../ui/useCountdown.js';
import { useForm } from '../ui/useForm.js';
import { useToast } from '../ui/useToast.js';
import { sendSignInCode, verifySignInCode } from './api.js';

const CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);
const RESEND_INTERVAL_MS = 30 * SECOND_MS;

function getCodeError(code) {
  return CODE_PATTERN.test(normalizeSignInCode(code))
    ? null
    : `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`;
}

/** Verifies the code that was sent to `email`, and sends a new one on request. */
export function useCodeForm(email) {
  const { showToast, showError } = useToast();
  const [nextResendTimeMs, setNextResendTimeMs] = useState(null);
  const secondsUntilResend = useCountdown(nextResendTimeMs);

  const form = useForm({
    initialValues: { code: '' },
    validate: ({ code }) => ({ code: getCodeError(code) }),
    onSubmit: async ({ code }) => signIn(await verifySignInCode(email, normalizeSignInCode(code))),
  });

  const resendMutation = useMutation({
    mutationFn: () => sendSignInCode(email),
    onSuccess: () => {
      form.resetForm();
      setNextResendTimeMs(Date.now() + RESEND_INTERVAL_MS);
      showToast('We sent you a new code.', { tone: 'success' });
    },
    onError: showError,
  });

  return {
    form,
    secondsUntilResend,
    isResending: resendMutation.isPending,
    resendCode: () => resendMutation.mutate(),
  };
}
