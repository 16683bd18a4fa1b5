import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales, sizes, spacing } from '../../../global/theme.js';
import { Icon } from '../../ui/Icon.js';
import { Text } from '../../ui/Text.js';
import { useDebouncedValue } from '../../ui/useDebouncedValue.js';
import { useLatestActivity } from './ActivityProvider.js';
import { LEFT_TO_RIGHT_MARK } from './summarizeActivities.js';

const MAX_LINE_COUNT = 2;
const DISPLAY_DURATION_MS = 10_000;

/** Shows what has just happened, as speech bubbles and gestures do in 3D. */
export function ActivityBar() {
  const summaries = useLatestActivity();
  const expiredSummaries = useDebouncedValue(summaries, DISPLAY_DURATION_MS);
  if (summaries.length === 0 || summaries === expiredSummaries) return null;
  return (
    <View accessible style={styles.bar}>
      {summaries.slice(0, MAX_LINE_COUNT).map(({ icon, text }) => (
        <View key={text} style={styles.line}>
          <Icon name={icon} size={sizes.iconSmall} color={colors.actionText} />
          <Text
            variant="caption"
            color={colors.heading}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.control}
            style={styles.text}
          >
            {LEFT_TO_RIGHT_MARK + text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.tiny,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.small,
    backgroundColor: colors.actionTint,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  text: { flex: 1 },
});
