import { DEFAULT_AVATAR } from '@rotunda/protocol/avatarOptions.js';
import { DISPLAY_NAME_LENGTH } from '@rotunda/protocol/limits.js';
import { getLengthError, normalizeLine } from '@rotunda/protocol/text.js';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { apiClient } from '../../data/apiClient.js';
import { setCurrentUser, useCurrentUser } from '../../data/currentUser.js';
import { playHaptic } from '../ui/haptics.js';
import { useCloseScreen } from '../ui/useCloseScreen.js';
import { useForm } from '../ui/useForm.js';
import { useUnsavedChangesGuard } from '../ui/useUnsavedChangesGuard.js';

/** The preview's framing after a change to each field. */
const FRAMING_BY_FIELD = {
  bodyPreset: 'upperBody',
  skinTone: 'upperBody',
  hairColor: 'upperBody',
  outfitId: 'fullBody',
  outfitColor: 'fullBody',
};

/** Owns the display name and the avatar being edited, and saves them. */
export function useAvatarForm() {
  const user = useCurrentUser();
  const closeScreen = useCloseScreen();
  const nameInputRef = useRef(null);
  const [framing, setFraming] = useState('fullBody');
  const isEditing = user.avatar !== null;

  function validateValues({ displayName }) {
    const nameError = getLengthError(normalizeLine(displayName), DISPLAY_NAME_LENGTH, 'Your name');
    // The field may be scrolled out of view when the user saves.
    if (nameError) nameInputRef.current.focus();
    return { displayName: nameError };
  }

  async function saveAvatar({ displayName, avatar }) {
    const response = await apiClient.put('/me/avatar', {
      ...avatar,
      displayName: normalizeLine(displayName),
    });
    playHaptic('success');
    // On the first run, the navigator replaces this screen once the user has an avatar.
    setCurrentUser(response.data);
    if (isEditing) closeScreen();
  }

  const form = useForm({
    initialValues: { displayName: user.displayName ?? '', avatar: user.avatar ?? DEFAULT_AVATAR },
    validate: validateValues,
    onSubmit: saveAvatar,
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  function setAvatarField(fieldName, optionId) {
    Keyboard.dismiss();
    setFraming(FRAMING_BY_FIELD[fieldName]);
    form.setValue('avatar', { ...form.values.avatar, [fieldName]: optionId });
  }

  return { ...form, isEditing, framing, nameInputRef, setAvatarField };
}
