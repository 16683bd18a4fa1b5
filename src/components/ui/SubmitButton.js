import { Button } from './Button.js';
import { FieldError } from './FieldError.js';

const INVALID_FORM_MESSAGE = 'Check the fields marked in red.';

/**
 * The button that submits a `useForm` form, below the form's error. `summarizesErrors` also reports
 * invalid fields here, for a long form in which they can be scrolled out of view.
 */
export function SubmitButton({ form, label, summarizesErrors = false }) {
  const isSummaryShown = summarizesErrors && Object.values(form.errors).some(Boolean);
  return (
    <>
      <FieldError message={isSummaryShown ? INVALID_FORM_MESSAGE : form.submitError} />
      <Button label={label} loading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
