import { LocationPickerSheet } from '../locations/LocationPickerSheet.js';
import { useAction } from '../ui/useAction.js';
import { selectSession } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { SESSIONS_RESOURCE, updateSession } from './api.js';

/** Moves the live session, with all its participants, to the chosen location. */
export function ChangeLocationSheet({ visible, onClose }) {
  const session = useWorldSelector(selectSession);
  const { runAction, pendingKey } = useAction([SESSIONS_RESOURCE]);

  async function moveSession(locationId) {
    await updateSession(session.id, { locationId });
    onClose();
  }

  function confirmMove(location) {
    runAction({
      key: location.id,
      question: {
        title: `Move everyone to ${location.name}?`,
        message: 'Anything placed or playing here is cleared.',
        confirmLabel: 'Move everyone',
      },
      sendRequest: () => moveSession(location.id),
    });
  }

  return (
    <LocationPickerSheet
      visible={visible}
      title="Change location"
      subtitle="Everyone moves together"
      selectedId={session.locationId}
      pendingId={pendingKey}
      onSelect={(location) =>
        location.id === session.locationId ? onClose() : confirmMove(location)
      }
      onClose={onClose}
    />
  );
}
