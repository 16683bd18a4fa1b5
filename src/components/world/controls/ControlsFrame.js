import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../global/theme.js';

/** Lays controls out over a scene inside the safe area. Touches between them reach the scene. */
export function ControlsFrame({ top, bottomStart, bottomEnd, footer }) {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: Math.max(insets.top + spacing.tiny, spacing.medium),
    paddingBottom: insets.bottom + spacing.medium,
    paddingLeft: Math.max(insets.left, spacing.medium),
    paddingRight: Math.max(insets.right, spacing.medium),
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame, padding]}>
      <View style={styles.area}>
        <View style={styles.top}>{top}</View>
        <View style={styles.bottomStart}>{bottomStart}</View>
        <View style={styles.bottomEnd}>{bottomEnd}</View>
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.large, pointerEvents: 'box-none' },
  area: { flex: 1, pointerEvents: 'box-none' },
  top: { gap: spacing.small, pointerEvents: 'box-none' },
  bottomStart: {
    position: 'absolute',
    start: spacing.medium,
    bottom: 0,
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  bottomEnd: { position: 'absolute', end: spacing.tiny, bottom: 0, pointerEvents: 'box-none' },
});
