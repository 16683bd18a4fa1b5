import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales, radii, sizes, spacing } from '../../global/theme.js';
import { Text } from '../ui/Text.js';

const TEXT_PROPS = { color: colors.brand, maxFontSizeMultiplier: maxFontScales.control };

export function DateTile({ date }) {
  return (
    <View style={styles.tile}>
      <Text variant="small" {...TEXT_PROPS} style={styles.month}>
        {format(date, 'MMM')}
      </Text>
      <Text variant="heading" {...TEXT_PROPS}>
        {format(date, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.thumbnail,
    minHeight: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.brandTint,
  },
  month: { marginTop: spacing.tiny, marginBottom: -spacing.tiny, textTransform: 'uppercase' },
});
