import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../global/theme.js';

/** A bordered surface. `padded={false}` lets an image or rows reach its edges. */
export function Card({ padded = true, style, ...viewProps }) {
  return <View style={[styles.card, padded && styles.padded, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.medium, padding: spacing.large },
});
