import { LocationPickerSheet } from '../../locations/LocationPickerSheet.js';
import { ActionSheet } from '../../ui/ActionSheet.js';
import { ListRow } from '../../ui/ListRow.js';
import { ITEM_KINDS } from '../itemText.js';
import { useSheetState } from '../sheets/useSheetState.js';

export const DIRECTORY_DESTINATION = { name: 'More worlds', targetLocationId: null };

export function DestinationRow({ item, onChange }) {
  const kindSheet = useSheetState();
  const pickerSheet = useSheetState();
  const actions = [
    {
      icon: 'map-marker-outline',
      label: 'One place',
      subtitle: 'A plaza or a published world',
      onPress: pickerSheet.open,
    },
    {
      icon: 'view-list-outline',
      label: DIRECTORY_DESTINATION.name,
      subtitle: 'Each visitor chooses from the worlds they can enter',
      onPress: () => onChange(DIRECTORY_DESTINATION),
    },
  ];

  function selectLocation({ id, name }) {
    pickerSheet.close();
    onChange({ name, targetLocationId: id });
  }

  return (
    <>
      <ListRow
        icon={ITEM_KINDS.portal.icon}
        title="Leads to"
        subtitle={item.name}
        onPress={kindSheet.open}
      />
      <ActionSheet title="Where does this portal lead?" actions={actions} {...kindSheet.props} />
      <LocationPickerSheet
        selectedId={item.targetLocationId}
        onSelect={selectLocation}
        {...pickerSheet.props}
      />
    </>
  );
}
