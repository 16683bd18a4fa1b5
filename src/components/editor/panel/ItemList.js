import { getItemName } from '@rotunda/protocol/locationDrafts.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import { Section } from '../../ui/Section.js';
import { useEditor } from '../editorContext.js';
import { ItemPicture } from '../ItemPicture.js';
import { ITEM_KINDS } from '../itemText.js';

/** Lists placed items, so that one can be selected without finding it in the scene. */
export function ItemList({ items, onSelect }) {
  const { resources } = useEditor();
  if (items.length === 0) return null;
  return (
    <Section title="In this world">
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.id}
            leading={<ItemPicture item={item} />}
            title={getItemName(item, resources)}
            subtitle={ITEM_KINDS[item.kind].label}
            onPress={() => onSelect(item)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
