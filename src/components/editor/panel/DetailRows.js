import { ListRow } from '../../ui/ListRow.js';
import { ItemPicture } from '../ItemPicture.js';
import { ITEM_KINDS, REGION_OUTFIT_LABELS } from '../itemText.js';
import { CharacterSheet } from '../sheets/CharacterSheet.js';
import { ItemTextSheet } from '../sheets/ItemTextSheet.js';
import { OutfitSheet } from '../sheets/OutfitSheet.js';
import { useSheetState } from '../sheets/useSheetState.js';

// Each row opens a sheet, and calls `onChange` with the changed fields of `item`.

function FormSheetRow({ FormSheet, item, onChange, ...rowProps }) {
  const sheet = useSheetState();
  return (
    <>
      <ListRow {...rowProps} onPress={sheet.open} />
      <FormSheet
        key={sheet.key}
        item={item}
        submitLabel="Save"
        onSubmit={onChange}
        {...sheet.props}
      />
    </>
  );
}

export function TextRow({ item, onChange }) {
  return (
    <FormSheetRow
      FormSheet={ItemTextSheet}
      item={item}
      onChange={onChange}
      icon="format-text"
      title={item.kind === 'text' ? 'Text' : 'Name'}
      subtitle={item.text ?? item.name}
    />
  );
}

export function CharacterRow({ item, onChange }) {
  return (
    <FormSheetRow
      FormSheet={CharacterSheet}
      item={item}
      onChange={onChange}
      leading={<ItemPicture item={item} />}
      title={item.name}
      subtitle="Name, persona, notes and look"
    />
  );
}

export function OutfitRow({ item, onChange }) {
  const sheet = useSheetState();
  return (
    <>
      <ListRow
        icon={ITEM_KINDS.outfitRegion.icon}
        title="Outfit in this zone"
        subtitle={REGION_OUTFIT_LABELS[item.outfitOverrideId]}
        onPress={sheet.open}
      />
      <OutfitSheet
        value={item.outfitOverrideId}
        onChange={(outfitOverrideId) => onChange({ outfitOverrideId })}
        {...sheet.props}
      />
    </>
  );
}
