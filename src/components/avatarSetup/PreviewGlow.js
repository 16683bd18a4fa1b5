import { StyleSheet } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { colors } from '../../global/theme.js';

/** A radial gradient that separates the avatar from the violet header. */
export function PreviewGlow() {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="previewGlow" cx="50%" cy="58%" r="58%">
          <Stop offset="0" stopColor={colors.onBrand} stopOpacity={0.55} />
          <Stop offset="0.6" stopColor={colors.onBrand} stopOpacity={0.2} />
          <Stop offset="1" stopColor={colors.onBrand} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#previewGlow)" />
    </Svg>
  );
}
