import { DEFAULT_SETTINGS, getChangedSettings, validateSettings } from './sessionSettings.js';

const PASSWORD_VALUES = { ...DEFAULT_SETTINGS, title: 'Review', visibility: 'password' };

test('validateSettings refuses a title of only whitespace', () => {
  expect(validateSettings({ ...DEFAULT_SETTINGS, title: ' \n' }).title).toBe(
    "The title can't be empty.",
  );
});

test('validateSettings requires a password when none is saved', () => {
  expect(validateSettings(PASSWORD_VALUES).password).toBe(
    'The password needs at least 4 characters.',
  );
});

test('validateSettings accepts a blank password when one is saved', () => {
  expect(validateSettings(PASSWORD_VALUES, { hasSavedPassword: true }).password).toBeNull();
});

test('validateSettings refuses a short replacement for a saved password', () => {
  const values = { ...PASSWORD_VALUES, password: 'abc' };

  expect(validateSettings(values, { hasSavedPassword: true }).password).toMatch(/at least 4/);
});

test('getChangedSettings returns only the values that differ from savedValues', () => {
  const values = { ...PASSWORD_VALUES, maxParticipants: 5 };

  expect(getChangedSettings(values, PASSWORD_VALUES)).toEqual({ maxParticipants: 5 });
});

test('getChangedSettings omits a password that was typed before choosing another visibility', () => {
  const values = { ...PASSWORD_VALUES, password: 'teal42', visibility: 'private' };

  expect(getChangedSettings(values, PASSWORD_VALUES)).toEqual({ visibility: 'private' });
});
