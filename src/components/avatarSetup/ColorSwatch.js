import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../global/theme.js';
import { OPTION_INSET } from './OptionGroup.js';

const SWATCH_SIZE = sizes.touchTarget - 2 * OPTION_INSET;

export function ColorSwatch({ color }) {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: radii.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.borderStrong,
  },
});
