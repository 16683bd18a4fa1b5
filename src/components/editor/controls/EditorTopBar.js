import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../global/theme.js';
import { Badge } from '../../ui/Badge.js';
import { Button } from '../../ui/Button.js';
import { IconButton } from '../../ui/IconButton.js';
import { useEditor } from '../editorContext.js';

const STATUS_BADGES = {
  saved: { label: 'Draft saved', tone: 'world' },
  saving: { label: 'Saving…', tone: 'world' },
  offline: { label: 'Offline', tone: 'warning' },
  conflict: { label: 'Not saved', tone: 'error' },
  refused: { label: 'Not saved', tone: 'error' },
};

export function EditorTopBar({ onPublish }) {
  const navigation = useNavigation();
  const { canUndo, canRedo, undoChange, redoChange, saveState } = useEditor();
  const buttonProps = { variant: 'world', size: sizes.touchTarget };
  return (
    <View style={styles.bar}>
      <IconButton {...buttonProps} icon="close" label="Close editor" onPress={navigation.goBack} />
      <IconButton
        {...buttonProps}
        icon="undo"
        label="Undo"
        disabled={!canUndo}
        onPress={() => undoChange()}
      />
      <IconButton
        {...buttonProps}
        icon="redo"
        label="Redo"
        disabled={!canRedo}
        onPress={() => redoChange()}
      />
      <Badge pill {...STATUS_BADGES[saveState.status]} style={styles.status} />
      <Button pill label="Publish" onPress={onPublish} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, pointerEvents: 'box-none' },
  status: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'none' },
});
