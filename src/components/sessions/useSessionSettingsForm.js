import { useState } from 'react';
import { useCloseScreen } from '../ui/useCloseScreen.js';
import { useForm } from '../ui/useForm.js';
import { useToast } from '../ui/useToast.js';
import { useUnsavedChangesGuard } from '../ui/useUnsavedChangesGuard.js';
import { selectConnection } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { updateSession } from './api.js';
import { getChangedSettings, getFormValues, validateSettings } from './sessionSettings.js';

/** Saves the changed settings of `session`, then closes the screen. */
export function useSessionSettingsForm(session) {
  const closeScreen = useCloseScreen();
  const { showToast } = useToast();
  const [initialValues] = useState(() => getFormValues(session));
  const isSessionClosed = useWorldSelector(selectConnection).status === 'closed';
  const hasSavedPassword = session.visibility === 'password';

  async function saveSettings(values) {
    const changes = getChangedSettings(values, initialValues);
    if (Object.keys(changes).length > 0) await updateSession(session.id, changes);
    showToast('Settings saved', { tone: 'success' });
    closeScreen();
  }

  const form = useForm({
    initialValues,
    validate: (values) => validateSettings(values, { hasSavedPassword }),
    onSubmit: saveSettings,
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges && !isSessionClosed);
  return form;
}
