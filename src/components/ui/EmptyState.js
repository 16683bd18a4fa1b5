import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../global/theme.js';
import { Button } from './Button.js';
import { IconTile } from './IconTile.js';
import { Text } from './Text.js';

/** Explains why there is nothing to show, and offers the next step. */
export function EmptyState({
  icon,
  tone = 'action',
  title,
  message,
  actionLabel,
  actionLoading,
  onAction,
  style,
}) {
  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size={sizes.thumbnail} style={styles.icon} />
      <Text variant="bodyStrong" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="caption" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {onAction && (
        <Button
          pill
          variant="tint"
          label={actionLabel}
          loading={actionLoading}
          onPress={() => onAction()}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.tiny,
    paddingVertical: spacing.extraLarge,
    paddingHorizontal: spacing.large,
  },
  icon: { marginBottom: spacing.small, borderRadius: radii.panel },
  message: { maxWidth: '100%' },
  action: { marginTop: spacing.small },
});
