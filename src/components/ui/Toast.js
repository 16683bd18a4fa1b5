import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durationsMs, radii, shadows, sizes, spacing } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { useAnnouncement } from './useAnnouncement.js';

const TONES = {
  info: { icon: 'information', color: colors.action },
  success: { icon: 'check-circle', color: colors.success },
  error: { icon: 'alert-circle', color: colors.error },
};

/** The message of `useToast`. It shows at the top, where the keyboard and sheets do not cover it. */
export function Toast({ message, tone }) {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <View style={[styles.container, { top: insets.top + spacing.tiny }]}>
      <Animated.View
        role="status"
        entering={FadeInUp.duration(durationsMs.slide)}
        style={styles.toast}
      >
        <Icon name={TONES[tone].icon} color={TONES[tone].color} />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.medium,
    right: spacing.medium,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.row,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  message: { flexShrink: 1 },
});
