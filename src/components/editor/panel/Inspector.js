import { isRegionItem } from '@rotunda/protocol/locationDrafts.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../global/theme.js';
import { Button } from '../../ui/Button.js';
import { IconButton } from '../../ui/IconButton.js';
import { LimitedFontScale } from '../../ui/LimitedFontScale.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { useIsTextLarge } from '../../ui/useIsTextLarge.js';
import { useItemActions } from '../draft/useItemActions.js';
import { useEditor } from '../editorContext.js';
import { DestinationRow } from './DestinationRow.js';
import { CharacterRow, OutfitRow, TextRow } from './DetailRows.js';
import { PanelBody } from './PanelBody.js';
import {
  ElevationRow,
  PositionRow,
  RegionLengthRow,
  RegionSizeRow,
  RotationRow,
  ScaleRow,
} from './TransformRows.js';

function InspectorFooter({ item, onDone }) {
  const { removeSelectedItem } = useEditor();
  const { duplicateItem } = useItemActions();
  const hasIcons = !useIsTextLarge();
  if (item.kind === 'spawn') return <Button variant="outline" label="Done" onPress={onDone} />;
  return (
    <View style={styles.footer}>
      <Button
        variant="outline"
        icon={hasIcons ? 'content-copy' : undefined}
        label="Duplicate"
        onPress={() => duplicateItem(item)}
        style={styles.button}
      />
      <Button
        variant="dangerOutline"
        icon={hasIcons ? 'trash-can-outline' : undefined}
        label="Remove"
        onPress={() => removeSelectedItem()}
        style={styles.button}
      />
      <IconButton variant="primary" icon="check" label="Done" onPress={onDone} />
    </View>
  );
}

/** The settings of the selected item. */
export function Inspector({ item, steps, onDone }) {
  const { updateSelectedItem } = useEditor();
  const rowProps = { item, steps, onChange: updateSelectedItem };
  const isRegion = isRegionItem(item);
  return (
    <PanelBody
      footer={
        <LimitedFontScale>
          <InspectorFooter item={item} onDone={onDone} />
        </LimitedFontScale>
      }
    >
      <ListGroup>
        {item.kind === 'character' && <CharacterRow {...rowProps} />}
        {item.kind === 'portal' && <DestinationRow {...rowProps} />}
        {item.kind === 'outfitRegion' && <OutfitRow {...rowProps} />}
        {isRegion && <RegionSizeRow {...rowProps} />}
        {(isRegion || item.kind === 'text') && <TextRow {...rowProps} />}
        {isRegion ? <RegionLengthRow {...rowProps} /> : <RotationRow {...rowProps} />}
        {'scale' in item && <ScaleRow {...rowProps} />}
        {'elevation' in item && <ElevationRow {...rowProps} />}
        <PositionRow {...rowProps} />
      </ListGroup>
    </PanelBody>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  button: { flex: 1 },
});
