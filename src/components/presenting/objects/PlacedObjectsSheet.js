import { getBudgetFraction, getSessionCost } from '@rotunda/protocol/placedObjects.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../global/theme.js';
import { CONTENT_TYPES } from '../../content/contentLabels.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { IconButton } from '../../ui/IconButton.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import { ProgressBar } from '../../ui/ProgressBar.js';
import { Sheet } from '../../ui/Sheet.js';
import { Text } from '../../ui/Text.js';
import { Thumbnail } from '../../ui/Thumbnail.js';
import { useWorldSelector } from '../../world/worldContext.js';
import { selectCanLoadContent, selectPlacedObjects } from '../selectors.js';
import { useObjectActions } from './useObjectActions.js';

function selectBudgetFraction({ layout, placedObjects }) {
  return layout ? getBudgetFraction(getSessionCost(layout, placedObjects)) : 0;
}

function BudgetMeter() {
  const fraction = useWorldSelector(selectBudgetFraction);
  return (
    <View style={styles.meter}>
      <Text variant="metadata">{Math.round(fraction * 100)}% of the room for content is used</Text>
      <ProgressBar label="Room for content" progress={fraction} />
    </View>
  );
}

export function ObjectRow({ object, onClose }) {
  const { item, title, icon, canTransform, canRemove, ...actions } = useObjectActions(object);

  function editObject() {
    onClose();
    actions.editObject();
  }

  const buttons = (
    <View style={styles.buttons}>
      {canTransform && (
        <IconButton icon="cursor-move" label={`Move ${title}`} onPress={editObject} />
      )}
      <IconButton icon="delete-outline" label={`Remove ${title}`} onPress={actions.removeObject} />
    </View>
  );
  return (
    <ListRow
      title={title}
      subtitle={item && `${CONTENT_TYPES[item.type].label} · ${item.ownerName}`}
      leading={<Thumbnail imageUrl={item?.thumbnailUrl} icon={icon} />}
      trailing={canRemove && buttons}
      onPress={item ? actions.openObject : undefined}
    />
  );
}

/** Lists the placed objects, so that each can be opened or removed without the 3D view. */
export function PlacedObjectsSheet({ visible, onClose }) {
  const objects = useWorldSelector(selectPlacedObjects);
  const canLoadContent = useWorldSelector(selectCanLoadContent);
  return (
    <Sheet visible={visible} title="Placed items" onClose={onClose}>
      {canLoadContent && <BudgetMeter />}
      {objects.length === 0 ? (
        <EmptyState
          icon="cube-outline"
          title="Nothing is placed here"
          message="Models and pictures that people load appear in this list."
        />
      ) : (
        <ListGroup>
          {objects.map((object) => (
            <ObjectRow key={object.id} object={object} onClose={onClose} />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.tiny },
  buttons: { flexDirection: 'row' },
});
