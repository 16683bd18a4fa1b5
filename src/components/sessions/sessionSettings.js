import { SESSION_PASSWORD_LENGTH, TITLE_LENGTH } from '@rotunda/protocol/limits.js';
import { getLengthError, normalizeLine } from '@rotunda/protocol/text.js';

/** The values of the form for a new session, except its location. */
export const DEFAULT_SETTINGS = {
  title: '',
  visibility: 'public',
  password: '',
  maxParticipants: 20,
  persistent: false,
  allowNonHostLocation: false,
  allowNonHostContent: false,
};

/** An apartment is always private and never moves. An event defines its own title and audience. */
const FIXED_SETTINGS_BY_KIND = {
  hosted: [],
  apartment: ['visibility', 'persistent', 'allowNonHostLocation'],
  event: ['title', 'visibility', 'maxParticipants', 'persistent'],
};

export function isSettingEditable(sessionKind, settingName) {
  return !FIXED_SETTINGS_BY_KIND[sessionKind].includes(settingName);
}

/** Returns the form's values for a Session. `password` is blank, as the server never sends it. */
export function getFormValues(session) {
  return Object.fromEntries(
    Object.entries(DEFAULT_SETTINGS).map(([name, value]) => [name, session[name] ?? value]),
  );
}

/** With `hasSavedPassword`, a blank password is valid and keeps the saved one. */
export function validateSettings({ title, visibility, password }, { hasSavedPassword } = {}) {
  const isPasswordChecked = visibility === 'password' && (password !== '' || !hasSavedPassword);
  return {
    title: getLengthError(normalizeLine(title), TITLE_LENGTH, 'The title'),
    password: isPasswordChecked
      ? getLengthError(password, SESSION_PASSWORD_LENGTH, 'The password')
      : null,
  };
}

/** Returns the request body: the `values` that differ from `savedValues`. */
export function getChangedSettings({ password, ...values }, savedValues = {}) {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => value !== savedValues[name],
  );
  return {
    ...Object.fromEntries(changedEntries),
    ...(values.visibility === 'password' && password !== '' && { password }),
  };
}
