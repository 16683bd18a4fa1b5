import { act, renderHook } from '@testing-library/react-native';
import { ApiError } from '../../data/apiError.js';
import { useForm } from './useForm.js';

async function renderForm(options) {
  const { result } = await renderHook(() =>
    useForm({ initialValues: { title: '' }, onSubmit: jest.fn(), ...options }),
  );
  return result;
}

test('does not submit invalid values', async () => {
  const onSubmit = jest.fn();
  const form = await renderForm({ validate: () => ({ title: 'Enter a title.' }), onSubmit });

  await act(() => form.current.submitForm());

  expect(onSubmit).not.toHaveBeenCalled();
  expect(form.current.errors.title).toBe('Enter a title.');
});

test('submits once for two presses in the same frame', async () => {
  const onSubmit = jest.fn();
  const form = await renderForm({ onSubmit });

  await act(() => Promise.all([form.current.submitForm(), form.current.submitForm()]));

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('shows a server error at the field that fieldByErrorCode names', async () => {
  const error = new ApiError({ code: 'conflict', message: 'That title is taken.' });
  const form = await renderForm({
    onSubmit: jest.fn().mockRejectedValue(error),
    fieldByErrorCode: { conflict: 'title' },
  });

  await act(() => form.current.submitForm());

  expect(form.current.errors.title).toBe('That title is taken.');
});

test('keeps the changes unsaved after a failed submit', async () => {
  const form = await renderForm({ onSubmit: jest.fn().mockRejectedValue(new Error('failed')) });
  await act(() => form.current.setValue('title', 'Review'));

  await act(() => form.current.submitForm());

  expect(form.current).toMatchObject({ values: { title: 'Review' }, hasUnsavedChanges: true });
});

test('has no unsaved changes after a successful submit', async () => {
  const form = await renderForm();
  await act(() => form.current.setValue('title', 'Review'));

  await act(() => form.current.submitForm());

  expect(form.current.hasUnsavedChanges).toBe(false);
});
