import { Dimensions, StyleSheet, Text, TextInput, useWindowDimensions } from 'react-native';

function getScaledTextStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }, fontScale) {
  if (fontScale === 1 || !allowFontScaling) return null;
  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

function applyFontScale(component) {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    const scaledStyle = getScaledTextStyle(props, useWindowDimensions().fontScale);
    return render(scaledStyle ? { ...props, style: [props.style, scaledStyle] } : props, ref);
  };
}

/**
 * react-native-web ignores the system's text size. `window.setFontScale(scale)` applies one as a
 * phone does, up to each text's `maxFontSizeMultiplier`.
 */
export function emulateFontScale() {
  let fontScale = 1;
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });
  [Text, TextInput].forEach(applyFontScale);
  window.setFontScale = (nextFontScale) => {
    fontScale = nextFontScale;
    window.visualViewport.dispatchEvent(new Event('resize'));
  };
}
