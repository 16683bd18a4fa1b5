import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../global/theme.js';
import { ActionTile } from '../../ui/ActionTile.js';
import { useWorldSheet } from '../WorldSheetProvider.js';

/** An ActionTile in the menu's three-column grid. Pressing it closes the menu first. */
export function MenuTile({ onPress, ...tileProps }) {
  const { closeSheet } = useWorldSheet();

  function handlePress() {
    closeSheet();
    onPress();
  }

  return (
    <View style={styles.cell}>
      <ActionTile onPress={handlePress} {...tileProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.33%', padding: spacing.tiny },
});
