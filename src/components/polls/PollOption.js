import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { formatCount } from '../../global/formatters.js';
import { colors, durationsMs, radii, sizes, spacing } from '../../global/theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** @param {{ result: { voteCount: number, totalVoteCount: number } | null }} props */
export function PollOption({ label, result, isSelected, onPress }) {
  const percentage = result?.voteCount
    ? Math.round((100 * result.voteCount) / result.totalVoteCount)
    : 0;
  const barStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%`, { duration: durationsMs.slide }),
  }));
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={
        result ? `${label}, ${formatCount(result.voteCount, 'vote')}, ${percentage}%` : label
      }
      {...(onPress && { role: 'radio', 'aria-checked': isSelected, onPress })}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Animated.View style={[styles.bar, barStyle]} />
      <View style={styles.content}>
        {isSelected && <Icon name="check-circle" color={colors.action} />}
        {!isSelected && onPress && <Icon name="circle-outline" color={colors.muted} />}
        <Text style={styles.label}>{label}</Text>
        {result && <Text variant="count">{percentage}%</Text>}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  option: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  selectedOption: { borderColor: colors.action },
  bar: { position: 'absolute', top: 0, bottom: 0, start: 0, backgroundColor: colors.brandTint },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
  },
  label: { flex: 1 },
});
