import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmDiscard } from './useConfirmDiscard.js';

/** Asks before the user leaves the screen, by any route, while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const confirmRemoval = useConfirmDiscard(hasUnsavedChanges, (event) =>
    navigation.dispatch(event.data.action),
  );
  usePreventRemove(hasUnsavedChanges, confirmRemoval);
}
