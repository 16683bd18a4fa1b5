import { StyleSheet, View } from 'react-native';
import { maxFontScales, radii, sizes, spacing, tones } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** A short status label. `tone` is a key of the theme's `tones`. */
export function Badge({ label, tone = 'brand', icon, pill = false, style }) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.badge, pill && styles.pill, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={sizes.iconSmall} color={foreground} />}
        <Text
          variant="count"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.control}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The outer row keeps the badge at its own width in a column, without overriding `alignItems`.
  row: { flexDirection: 'row' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.badge,
  },
  pill: { borderRadius: radii.pill },
});
