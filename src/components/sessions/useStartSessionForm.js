import { useRef } from 'react';
import { useCurrentUser } from '../../data/currentUser.js';
import { useForm } from '../ui/useForm.js';
import { useUnsavedChangesGuard } from '../ui/useUnsavedChangesGuard.js';
import { useJoinSession } from '../world/useJoinSession.js';
import { createSession, getSessionJoinPath, updateSession } from './api.js';
import { DEFAULT_SETTINGS, getChangedSettings, validateSettings } from './sessionSettings.js';

/** Creates a session and enters it. `defaultLocation` applies until the user picks a location. */
export function useStartSessionForm(defaultLocation) {
  const { displayName } = useCurrentUser();
  const { joinSession } = useJoinSession();
  const createdSession = useRef(null);

  function validateValues(values) {
    const hasLocation = Boolean(values.location ?? defaultLocation);
    return { ...validateSettings(values), location: hasLocation ? null : 'Choose a place.' };
  }

  async function startSession({ location, ...values }) {
    const settings = {
      ...getChangedSettings(values),
      locationId: (location ?? defaultLocation).id,
    };
    // A submit that follows a failed join reuses the session that the first one created.
    createdSession.current = await (createdSession.current
      ? updateSession(createdSession.current.id, settings)
      : createSession(settings));
    await joinSession(getSessionJoinPath(createdSession.current.id), {}, { replace: true });
  }

  async function submitValues(values) {
    try {
      await startSession(values);
    } catch (error) {
      // The server closes a session that stays empty.
      if (error.code === 'not_found') createdSession.current = null;
      throw error;
    }
  }

  const form = useForm({
    initialValues: { ...DEFAULT_SETTINGS, title: `${displayName}'s session`, location: null },
    validate: validateValues,
    onSubmit: submitValues,
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  return form;
}
