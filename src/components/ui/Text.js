import { useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { isolateRightToLeftRuns } from '../../global/textDirection.js';
import { maxFontScales, typography } from '../../global/theme.js';
import { MaxFontScaleContext } from './LimitedFontScale.js';

const HEADING_VARIANTS = new Set(['display', 'title', 'heading']);

/**
 * Text in one of the theme's `typography` variants. English text reads from left to right, also
 * after an Arabic name. `isUserText` is for a message, which keeps the direction of its language.
 */
export function Text({
  variant = 'body',
  color,
  align = 'left',
  isUserText = false,
  style,
  children,
  ...textProps
}) {
  const variantFontScale = HEADING_VARIANTS.has(variant)
    ? maxFontScales.heading
    : maxFontScales.text;
  const maxFontScale = Math.min(variantFontScale, useContext(MaxFontScaleContext));
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[typography[variant], color && { color }, { textAlign: align }, style]}
      {...textProps}
    >
      {typeof children === 'string' && !isUserText ? isolateRightToLeftRuns(children) : children}
    </NativeText>
  );
}
