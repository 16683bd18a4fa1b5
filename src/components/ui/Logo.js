import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, maxFontScales, sizes, spacing } from '../../global/theme.js';
import { Text } from './Text.js';

/** The Rotunda mark: two concentric rings, with the name beside them when `withName` is set. */
export function Logo({ size = sizes.icon, color = colors.onBrand, withName = false }) {
  return (
    <View accessible role="img" aria-label="Rotunda" style={styles.logo}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        fill="none"
        stroke={color}
        strokeWidth={2.4}
      >
        <Circle cx={12} cy={12} r={10.5} />
        <Circle cx={12} cy={12} r={5.6} />
      </Svg>
      {withName && (
        <Text
          variant="cardTitle"
          color={color}
          maxFontSizeMultiplier={maxFontScales.control}
          style={styles.name}
        >
          ROTUNDA
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  name: { letterSpacing: 0.8 },
});
