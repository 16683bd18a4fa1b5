import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales } from '../../global/theme.js';
import { Text } from './Text.js';

const TEXT_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: maxFontScales.control };

/** A screen's title and subtitle on the violet header. */
export function HeaderTitle({ title, titleLineCount = 2, subtitle, variant = 'title' }) {
  return (
    <View style={styles.texts}>
      <Text
        role="heading"
        variant={variant}
        color={colors.onBrand}
        {...TEXT_PROPS}
        numberOfLines={titleLineCount}
      >
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="caption" color={colors.onBrandSecondary} {...TEXT_PROPS}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexShrink: 1 },
});
