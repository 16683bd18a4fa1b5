import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../global/theme.js';

const BAR_HEIGHT = 6;

/** @param {{ progress: number, label: string }} props `progress` is between 0 and 1. */
export function ProgressBar({
  progress,
  label,
  color = colors.action,
  trackColor = colors.border,
  style,
}) {
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: trackColor }, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, alignSelf: 'stretch', overflow: 'hidden', borderRadius: radii.pill },
  fill: { height: BAR_HEIGHT, borderRadius: radii.pill },
});
