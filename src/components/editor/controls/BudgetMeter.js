import { getBudgetFraction } from '@rotunda/protocol/placedObjects.js';
import { StyleSheet } from 'react-native';
import { colors, maxFontScales, radii, sizes, spacing } from '../../../global/theme.js';
import { ProgressBar } from '../../ui/ProgressBar.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';

/** Shows the larger of the triangle and draw call fractions of the budget. */
export function BudgetMeter({ cost, onPress }) {
  const fraction = getBudgetFraction(cost);
  const label = fraction > 1 ? 'Over budget' : `Budget ${Math.ceil(fraction * 100)}%`;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.meter, fraction > 1 && styles.exceeded]}
    >
      <Text variant="count" color={colors.white} maxFontSizeMultiplier={maxFontScales.control}>
        {label}
      </Text>
      <ProgressBar
        label="Budget"
        progress={Math.min(fraction, 1)}
        color={colors.white}
        trackColor={colors.onBrandBorder}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  meter: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.tiny,
    marginEnd: 'auto',
    paddingHorizontal: spacing.large,
    borderRadius: radii.pill,
    backgroundColor: colors.worldControl,
  },
  exceeded: { backgroundColor: colors.error },
});
