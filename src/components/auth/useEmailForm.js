import { getEmailError, normalizeEmail } from '@rotunda/protocol/text.js';
import { useRef } from 'react';
import { useServices } from '../../global/services.js';
import { signInWithOrganisation } from '../sso/signInWithOrganisation.js';
import { useForm } from '../ui/useForm.js';
import { sendSignInCode } from './api.js';

/** One email field with two submit methods: 'code' and 'sso'. */
export function useEmailForm({ initialEmail, onCodeSent }) {
  const { authBrowser } = useServices();
  const method = useRef('code');

  async function requestCode(email) {
    try {
      await sendSignInCode(email);
      onCodeSent(email);
    } catch (error) {
      if (error.code !== 'sso_required') throw error;
      await signInWithOrganisation(authBrowser, email);
    }
  }

  const form = useForm({
    initialValues: { email: initialEmail },
    validate: ({ email }) => ({ email: getEmailError(email) }),
    onSubmit: (values) => {
      const email = normalizeEmail(values.email);
      return method.current === 'sso'
        ? signInWithOrganisation(authBrowser, email)
        : requestCode(email);
    },
  });

  function submitWithMethod(nextMethod) {
    if (!form.isSubmitting) method.current = nextMethod;
    return form.submitForm();
  }

  return { form, submitWithMethod, pendingMethod: form.isSubmitting ? method.current : null };
}
