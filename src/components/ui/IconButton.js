import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, maxFontScales, opacities, radii, sizes, spacing } from '../../global/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const MAX_BADGE_COUNT = 99;
const VARIANTS = {
  plain: { foreground: colors.secondary, background: colors.transparent },
  primary: { foreground: colors.white, background: colors.action },
  tint: { foreground: colors.actionText, background: colors.actionTint },
  light: { foreground: colors.heading, background: colors.white },
  onBrand: { foreground: colors.onBrand, background: colors.transparent, badge: colors.error },
  world: { foreground: colors.white, background: colors.worldControl },
};

/**
 * A round button that shows only an icon. Screen readers announce `label`.
 *
 * @param {{ icon: string, label: string, variant?: keyof typeof VARIANTS, badgeCount?: number }} props
 */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = variant === 'world' ? sizes.worldControl : sizes.touchTarget,
  iconSize = sizes.iconLarge,
  color,
  badgeCount = 0,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { foreground, background, badge = colors.action } = VARIANTS[variant];
  // A translucent button is lost on a busy scene, so only its icon dims.
  const isOverScene = variant === 'world';
  const iconColor = disabled && isOverScene ? colors.onWorldDisabled : (color ?? foreground);
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      aria-valuetext={badgeCount > 0 ? `${badgeCount} new` : undefined}
      disabled={disabled || loading}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: background },
        disabled && !isOverScene && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={foreground} />
      ) : (
        <Icon name={icon} size={iconSize} color={iconColor} />
      )}
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: badge }]}>
          <Text variant="count" color={colors.white} maxFontSizeMultiplier={maxFontScales.control}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  disabled: { opacity: opacities.disabled },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: sizes.icon,
    minHeight: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.pill,
  },
});
