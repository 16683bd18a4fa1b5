import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, durationsMs, radii, shadows } from '../../global/theme.js';
import { playHaptic } from './haptics.js';
import { ListRow } from './ListRow.js';

const TRACK_WIDTH = 44;
const TRACK_PADDING = 2;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** A ListRow that toggles `value` when any part of it is pressed. */
export function SwitchRow({ title, subtitle, value, onChange, ...rowProps }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.quick }) },
    ],
  }));

  function toggleValue() {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      onPress={toggleValue}
      chevron={false}
      accessory={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.action },
  thumb: {
    ...shadows.card,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
