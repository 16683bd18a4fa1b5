import { filterItems } from '@rotunda/protocol/locationDrafts.js';
import { Grid } from '../../ui/Grid.js';
import { Text } from '../../ui/Text.js';
import { useItemActions } from '../draft/useItemActions.js';
import { useEditor } from '../editorContext.js';
import { ITEM_KINDS } from '../itemText.js';
import { DIRECTORY_DESTINATION } from './DestinationRow.js';
import { ItemList } from './ItemList.js';
import { PALETTE_COLUMN_COUNT, PaletteTile } from './PaletteTile.js';
import { PanelBody } from './PanelBody.js';

const REGION_SIZE = { width: 4, depth: 4 };
const NEW_OUTFIT_REGION = {
  kind: 'outfitRegion',
  name: 'Outfit zone',
  outfitOverrideId: 'labCoat',
  ...REGION_SIZE,
};

export function RegionsTab({ kinds }) {
  const { document } = useEditor();
  const { placeItem, focusItem } = useItemActions();

  function placeTableRegion() {
    const name = `Table ${filterItems(document, 'tableRegion').length + 1}`;
    placeItem({ kind: 'tableRegion', name, ...REGION_SIZE });
  }

  return (
    <PanelBody>
      <Grid columnCount={PALETTE_COLUMN_COUNT}>
        <PaletteTile {...ITEM_KINDS.outfitRegion} onPress={() => placeItem(NEW_OUTFIT_REGION)} />
        <PaletteTile {...ITEM_KINDS.tableRegion} onPress={placeTableRegion} />
        <PaletteTile
          {...ITEM_KINDS.portal}
          onPress={() => placeItem({ kind: 'portal', ...DIRECTORY_DESTINATION })}
        />
        <PaletteTile
          icon={ITEM_KINDS.spawn.icon}
          label="Arrival point"
          accessibilityLabel="Move the arrival point"
          onPress={() => focusItem(filterItems(document, 'spawn')[0])}
        />
      </Grid>
      <Text variant="caption">
        An outfit zone dresses everyone inside it. In a table zone, voices stay within the group.
      </Text>
      <ItemList
        items={document.items.filter(({ kind }) => kinds.includes(kind))}
        onSelect={focusItem}
      />
    </PanelBody>
  );
}
