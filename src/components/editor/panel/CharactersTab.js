import { filterItems } from '@rotunda/protocol/locationDrafts.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import { useItemActions } from '../draft/useItemActions.js';
import { useEditor } from '../editorContext.js';
import { CharacterSheet } from '../sheets/CharacterSheet.js';
import { useSheetState } from '../sheets/useSheetState.js';
import { ItemList } from './ItemList.js';
import { PanelBody } from './PanelBody.js';

const NEW_CHARACTER = {
  kind: 'character',
  name: '',
  persona: 'A friendly guide who welcomes visitors and keeps answers short.',
  notes: '',
  avatar: {
    bodyPreset: 'bob',
    skinTone: 'tone4',
    hairColor: 'hair2',
    outfitId: 'blazer',
    outfitColor: 'color2',
  },
};

export function CharactersTab() {
  const { document } = useEditor();
  const { placeItem, focusItem } = useItemActions();
  const sheet = useSheetState();
  return (
    <PanelBody>
      <ListGroup>
        <ListRow
          icon="account-plus-outline"
          title="Add an AI character"
          subtitle="It answers visitors' questions from your notes"
          onPress={sheet.open}
        />
      </ListGroup>
      <ItemList items={filterItems(document, 'character')} onSelect={focusItem} />
      <CharacterSheet
        key={sheet.key}
        item={NEW_CHARACTER}
        submitLabel="Add character"
        onSubmit={(values) => placeItem({ ...NEW_CHARACTER, ...values })}
        {...sheet.props}
      />
    </PanelBody>
  );
}
