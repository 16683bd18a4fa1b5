import { Text as NativeText } from 'react-native';
import { maxFontScales, typography } from '../../global/theme.js';

/** Text in one of the theme's `typography` variants. */
export function Text({ variant = 'body', color, align, style, ...textProps }) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales.text}
      style={[typography[variant], color && { color }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}
