import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales, opacities, radii, sizes, spacing } from '../../global/theme.js';
import { playHaptic } from './haptics.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useIsTextLarge } from './useIsTextLarge.js';

/** @param {{ label: string, options: { value: unknown, label: string, disabled?: boolean }[] }} props */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const isTextLarge = useIsTextLarge();

  function selectOption(option) {
    playHaptic('selection');
    onChange(option.value);
  }

  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, isTextLarge && styles.wrappingTrack, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            disabled={option.disabled}
            onPress={() => selectOption(option)}
            style={[styles.target, option.disabled && styles.disabled]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? colors.white : colors.secondary}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxFontScales.control}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.track },
  wrappingTrack: { flexWrap: 'wrap', borderRadius: sizes.touchTarget / 2 },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.tiny },
  segment: {
    minHeight: sizes.pill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  selected: { backgroundColor: colors.action },
  disabled: { opacity: opacities.disabled },
});
