import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { opacities, sizes, spacing } from '../../global/theme.js';
import { playHaptic } from './haptics.js';
import { IconTile } from './IconTile.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const REPEAT_INTERVAL_MS = 70;

/** Minus and plus buttons around a number, named "Decrease `label`" and "Increase `label`". */
export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  formatValue = String,
  showValue = true,
}) {
  function changeValue(difference) {
    playHaptic('selection');
    onChange(Math.min(max, Math.max(min, value + difference)));
  }

  const valueText = formatValue(value);
  return (
    <View style={styles.stepper}>
      <StepButton
        icon="minus"
        label={`Decrease ${label}`}
        valueText={valueText}
        disabled={value <= min}
        onStep={() => changeValue(-step)}
      />
      {showValue && (
        <Text variant="number" align="center" style={styles.value}>
          {valueText}
        </Text>
      )}
      <StepButton
        icon="plus"
        label={`Increase ${label}`}
        valueText={valueText}
        disabled={value >= max}
        onStep={() => changeValue(step)}
      />
    </View>
  );
}

/** Calls `onStep` on a press, and repeatedly during a long press. */
function StepButton({ icon, label, valueText, disabled, onStep }) {
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (!isRepeating || disabled) return undefined;
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRepeating, disabled]);

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      disabled={disabled}
      onPress={onStep}
      onLongPress={() => setIsRepeating(true)}
      onPressOut={() => setIsRepeating(false)}
      style={[styles.button, disabled && styles.disabled]}
    >
      <IconTile icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.tiny },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { minWidth: spacing.huge },
  disabled: { opacity: opacities.disabled },
});
