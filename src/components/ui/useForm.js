import { useRef, useState } from 'react';
import { getErrorMessage } from '../../data/apiError.js';
import { playHaptic } from './haptics.js';

/**
 * Owns a form's values, per-field errors and double-submit guard.
 *
 * @param {object} options
 * @param {Record<string, unknown>} options.initialValues
 * @param {(values: object) => Record<string, string | null>} [options.validate] A message for each invalid field.
 * @param {(values: object) => Promise<unknown>} options.onSubmit What it throws becomes `submitError`.
 * @param {Record<string, string>} [options.fieldByErrorCode] Shows those errors at a field instead.
 */
export function useForm({ initialValues, validate, onSubmit, fieldByErrorCode = {} }) {
  const [values, setValues] = useState(initialValues);
  const [savedValues, setSavedValues] = useState(initialValues);
  const [errors, setErrors] = useState({});
  const [submitError, setSubmitError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // State changes only on the next render, too late for a second press in the same frame.
  const isSubmitPending = useRef(false);

  function setValue(name, value) {
    setValues((currentValues) => ({ ...currentValues, [name]: value }));
    setErrors((currentErrors) => ({ ...currentErrors, [name]: null }));
    setSubmitError(null);
  }

  /** Returns the props that connect a TextField to the value `name`. */
  function getFieldProps(name) {
    return {
      value: values[name],
      error: errors[name],
      onChangeText: (text) => setValue(name, text),
    };
  }

  /** Returns the props that connect any other control to the value `name`. */
  function getControlProps(name) {
    return { value: values[name], onChange: (value) => setValue(name, value) };
  }

  function resetForm(nextValues = initialValues) {
    setValues(nextValues);
    setSavedValues({ ...nextValues });
    setErrors({});
    setSubmitError(null);
  }

  function showSubmitError(error) {
    const fieldName = fieldByErrorCode[error.code];
    if (fieldName) setErrors({ [fieldName]: getErrorMessage(error) });
    else setSubmitError(getErrorMessage(error));
    playHaptic('error');
  }

  async function submitForm() {
    if (isSubmitPending.current) return;
    const validationErrors = validate?.(values) ?? {};
    setErrors(validationErrors);
    setSubmitError(null);
    if (Object.values(validationErrors).some(Boolean)) {
      playHaptic('error');
      return;
    }

    isSubmitPending.current = true;
    setIsSubmitting(true);
    try {
      await onSubmit(values);
      // A `resetForm` call inside `onSubmit` has already replaced the saved values.
      setSavedValues((currentValues) => (currentValues === savedValues ? values : currentValues));
    } catch (error) {
      showSubmitError(error);
    } finally {
      isSubmitPending.current = false;
      setIsSubmitting(false);
    }
  }

  const isDirty = JSON.stringify(values) !== JSON.stringify(savedValues);
  return {
    values,
    errors,
    submitError,
    isSubmitting,
    isDirty,
    /** False during a submit, so that `onSubmit` can navigate away without a question. */
    hasUnsavedChanges: isDirty && !isSubmitting,
    setValue,
    getFieldProps,
    getControlProps,
    resetForm,
    submitForm,
  };
}
