import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales } from '../../global/theme.js';
import { Text } from './Text.js';

const MAX_LINE_COUNT = 2;

/** A screen's title and subtitle on the violet header. */
export function HeaderTitle({
  title,
  titleLineCount = MAX_LINE_COUNT,
  subtitle,
  variant = 'title',
}) {
  return (
    <View style={styles.texts}>
      <Text
        role="heading"
        variant={variant}
        color={colors.onBrand}
        maxFontSizeMultiplier={maxFontScales.control}
        numberOfLines={titleLineCount}
      >
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text
          variant="caption"
          color={colors.onBrandSecondary}
          maxFontSizeMultiplier={maxFontScales.control}
          numberOfLines={MAX_LINE_COUNT}
        >
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexShrink: 1 },
});
