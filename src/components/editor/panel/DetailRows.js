import { ListRow } from '../../ui/ListRow.js';
import { ItemPicture } from '../ItemPicture.js';
import { ITEM_KINDS, REGION_OUTFIT_LABELS } from '../itemText.js';
import { CharacterSheet } from '../sheets/CharacterSheet.js';
import { ItemTextSheet } from '../sheets/ItemTextSheet.js';
import { OutfitSheet } from '../sheets/OutfitSheet.js';
import { useSheetState } from '../sheets/useSheetState.js';

// Each row opens a sheet, and calls `onChange` with the changed fields of `item`.

export function TextRow({ item, onChange }) {
  const sheet = useSheetState();
  return (
    <>
      <ListRow
        icon="format-text"
        title={item.kind === 'text' ? 'Text' : 'Name'}
        subtitle={item.text ?? item.name}
        onPress={sheet.open}
      />
      <ItemTextSheet
        key={sheet.key}
        item={item}
        submitLabel="Save"
        onSubmit={onChange}
        {...sheet.props}
      />
    </>
  );
}

export function CharacterRow({ item, onChange }) {
  const sheet = useSheetState();
  return (
    <>
      <ListRow
        leading={<ItemPicture item={item} />}
        title={item.name}
        subtitle="Name, persona, notes and look"
        onPress={sheet.open}
      />
      <CharacterSheet
        key={sheet.key}
        item={item}
        submitLabel="Save"
        onSubmit={onChange}
        {...sheet.props}
      />
    </>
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
