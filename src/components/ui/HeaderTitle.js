import { StyleSheet, View } from 'react-native';
import { colors } from '../../global/theme.js';
import { Text } from './Text.js';

/** A screen's title and subtitle on the violet header. */
export function HeaderTitle({ title, subtitle, variant = 'title' }) {
  return (
    <View style={styles.texts}>
      <Text role="heading" variant={variant} color={colors.onBrand} numberOfLines={2}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="caption" color={colors.onBrandSecondary} numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexShrink: 1 },
});
