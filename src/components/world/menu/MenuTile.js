import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../global/theme.js';
import { ActionTile } from '../../ui/ActionTile.js';
import { Button } from '../../ui/Button.js';
import { useIsTextLarge } from '../../ui/useIsTextLarge.js';
import { useWorldSheet } from '../WorldSheetProvider.js';

/** True draws each MenuTile below it as a pill. */
export const CompactMenuContext = createContext(false);

/** One action of the menu. Pressing it closes the menu first. */
export function MenuTile({ onPress, tone, ...tileProps }) {
  const { closeSheet } = useWorldSheet();
  const isCompact = useContext(CompactMenuContext);
  const isTextLarge = useIsTextLarge();

  function handlePress() {
    closeSheet();
    onPress();
  }

  if (isCompact) {
    const variant = tone === 'error' ? 'dangerOutline' : 'tint';
    return (
      <Button pill variant={variant} onPress={handlePress} style={styles.pill} {...tileProps} />
    );
  }
  return (
    <View style={[styles.cell, isTextLarge && styles.wideCell]}>
      <ActionTile tone={tone} onPress={handlePress} {...tileProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, width: '33.33%', padding: spacing.tiny },
  wideCell: { width: '50%' },
  pill: { flexGrow: 1, marginHorizontal: spacing.tiny },
});
