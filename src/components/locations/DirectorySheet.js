import { selectTitle } from '../world/state/selectors.js';
import { useWorldSelector } from '../world/worldContext.js';
import { LocationPickerSheet } from './LocationPickerSheet.js';
import { useJoinLocation } from './useJoinLocation.js';

/** The destinations of the directory portal. Choosing one moves only this user. */
export function DirectorySheet({ visible, onClose }) {
  const title = useWorldSelector(selectTitle);
  const { joinLocation, joiningLocationId } = useJoinLocation(onClose);
  return (
    <LocationPickerSheet
      visible={visible}
      title="Go to another world?"
      subtitle={`You'll leave ${title}. Everyone else stays here.`}
      kind="client"
      pendingId={joiningLocationId}
      onSelect={joinLocation}
      onClose={onClose}
    />
  );
}
