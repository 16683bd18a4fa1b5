import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, maxFontScales, opacities, radii, sizes, spacing } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { foreground: colors.white, background: colors.action },
  outline: { foreground: colors.action, background: colors.surface, border: colors.borderStrong },
  danger: { foreground: colors.white, background: colors.error },
  dangerOutline: {
    foreground: colors.error,
    background: colors.surface,
    border: colors.borderStrong,
  },
  tint: { foreground: colors.actionText, background: colors.actionTint },
  success: { foreground: colors.success, background: colors.successTint },
  text: { foreground: colors.action, background: colors.transparent },
  onBrand: { foreground: colors.action, background: colors.white },
  onBrandOutline: {
    foreground: colors.onBrand,
    background: colors.onBrandFill,
    border: colors.onBrandBorder,
  },
  world: { foreground: colors.white, background: colors.worldControl },
};
const DISABLED_PRIMARY = { foreground: colors.secondary, background: colors.border };

/**
 * A full-width button, or with `pill` a compact rounded one. `loading` also blocks presses.
 *
 * @param {{ label: string, variant?: keyof typeof VARIANTS, pill?: boolean, icon?: string }} props
 */
export function Button({
  label,
  variant = 'primary',
  pill = false,
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
  ...touchableProps
}) {
  const isGreyed = disabled && variant === 'primary';
  const {
    foreground,
    background,
    border = colors.transparent,
  } = isGreyed ? DISABLED_PRIMARY : VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.target, disabled && !isGreyed && styles.disabled, style]}
      {...touchableProps}
    >
      <View
        style={[
          pill ? styles.pill : styles.block,
          { backgroundColor: background, borderColor: border },
        ]}
      >
        <View style={[styles.content, loading && styles.hidden]}>
          {icon && (
            <Icon name={icon} color={foreground} size={pill ? sizes.iconSmall : sizes.icon} />
          )}
          <Text
            variant={pill ? 'label' : 'bodyStrong'}
            color={foreground}
            {...(pill && { maxFontSizeMultiplier: maxFontScales.control })}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {loading && (
          <ActivityIndicator aria-hidden color={foreground} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  block: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  pill: {
    minHeight: sizes.pill,
    justifyContent: 'center',
    paddingHorizontal: spacing.medium,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  hidden: { opacity: 0 },
  disabled: { opacity: opacities.disabled },
});
