import { StyleSheet, View } from 'react-native';
import { maxFontScales, shadows, sizes, spacing, tones } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { useAnnouncement } from './useAnnouncement.js';

/** A pill that reports an ongoing condition. `floating` is for use over other content. */
export function Banner({
  message,
  icon,
  tone = 'warning',
  actionLabel,
  onAction,
  floating = false,
  style,
}) {
  const { foreground, background } = tones[tone];
  const textProps = {
    color: foreground,
    ...(floating && { maxFontSizeMultiplier: maxFontScales.control }),
  };
  useAnnouncement(message);
  return (
    <View
      role="alert"
      style={[styles.banner, floating && shadows.floating, { backgroundColor: background }, style]}
    >
      {icon && <Icon name={icon} size={sizes.iconSmall} color={foreground} />}
      <Text variant="caption" {...textProps} style={styles.message}>
        {message}
      </Text>
      {onAction && (
        <Touchable onPress={() => onAction()} style={styles.action}>
          <Text variant="label" {...textProps} style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.medium,
    borderRadius: sizes.touchTarget / 2,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.small },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
