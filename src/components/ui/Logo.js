import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, maxFontScales, sizes, spacing } from '../../global/theme.js';
import { Text } from './Text.js';

/** The Rotunda mark: a figure in a portal, with the name beside them when `withName` is set. */
export function Logo({ size = sizes.iconLarge, color = colors.onBrand, withName = false }) {
  return (
    <View accessible role="img" aria-label="Rotunda" style={styles.logo}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={46} fill="none" stroke={color} strokeWidth={8} />
        <Path d="M-27 37V0a27 27 0 0 1 54 0V37" fill="none" stroke={color} strokeWidth={8} />
        <Circle r={10.5} fill={color} />
        <Path d="M-14.5 44V30a14.5 14.5 0 0 1 29 0V44Z" fill={color} />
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
