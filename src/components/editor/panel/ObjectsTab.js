import { Grid } from '../../ui/Grid.js';
import { Section } from '../../ui/Section.js';
import { useItemActions } from '../draft/useItemActions.js';
import { useEditor } from '../editorContext.js';
import { ITEM_KINDS } from '../itemText.js';
import { ItemTextSheet } from '../sheets/ItemTextSheet.js';
import { useSheetState } from '../sheets/useSheetState.js';
import { PALETTE_COLUMN_COUNT, PaletteTile } from './PaletteTile.js';
import { PanelBody } from './PanelBody.js';

const CATEGORY_TITLES = {
  presenting: 'Screens and signs',
  seating: 'Seating',
  tables: 'Tables',
  structures: 'Booths and walls',
  plants: 'Plants',
  lighting: 'Lamps',
};
const NEW_SIGN = { kind: 'text', text: '', scale: 1, elevation: 1.5 };

export function ObjectsTab() {
  const { propsById } = useEditor().resources;
  const { placeItem } = useItemActions();
  const signSheet = useSheetState();

  function renderTiles(category) {
    const propTiles = [...propsById.values()]
      .filter((prop) => prop.category === category)
      .map(({ id, name, thumbnailUrl }) => (
        <PaletteTile
          key={id}
          label={name}
          imageUrl={thumbnailUrl}
          onPress={() => placeItem({ kind: 'prop', propId: id, scale: 1 })}
        />
      ));
    if (category !== 'presenting') return propTiles;
    return [<PaletteTile key="text" {...ITEM_KINDS.text} onPress={signSheet.open} />, ...propTiles];
  }

  return (
    <PanelBody>
      {Object.entries(CATEGORY_TITLES).map(([category, title]) => (
        <Section key={category} title={title}>
          <Grid columnCount={PALETTE_COLUMN_COUNT}>{renderTiles(category)}</Grid>
        </Section>
      ))}
      <ItemTextSheet
        key={signSheet.key}
        item={NEW_SIGN}
        submitLabel="Add sign"
        onSubmit={(values) => placeItem({ ...NEW_SIGN, ...values })}
        {...signSheet.props}
      />
    </PanelBody>
  );
}
