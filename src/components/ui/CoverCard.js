import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, durationsMs, gradients, opacities, radii, spacing } from '../../global/theme.js';
import { LimitedFontScale } from './LimitedFontScale.js';
import { Text } from './Text.js';

export const COVER_CARD_HEIGHT = 128;
const LARGE_COVER_CARD_HEIGHT = 176;
const FADE_HEIGHT = 36;

/**
 * An image with `badge` at its top and `title`, `subtitle` and `action` (a pill Button) along its
 * bottom. `onPress` makes the rest of the card a button. `greyed` removes the image's colour.
 */
export function CoverCard({
  imageUrl,
  title,
  subtitle,
  badge,
  action,
  large = false,
  greyed = false,
  onPress,
  accessibilityLabel = title,
  style,
}) {
  const padding = large ? spacing.medium : spacing.small;
  return (
    <View style={[styles.card, large && styles.largeCard, style]}>
      <Image
        aria-hidden
        source={imageUrl}
        transition={durationsMs.quick}
        style={[StyleSheet.absoluteFill, greyed && styles.fadedImage]}
      />
      {greyed && <View style={[StyleSheet.absoluteFill, styles.desaturation]} />}
      {onPress && (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
        />
      )}
      <View style={[styles.badge, { padding }]}>{badge}</View>
      <View style={[styles.footer, { padding }]}>
        <LinearGradient colors={gradients.coverFade} style={styles.fade} />
        <LinearGradient
          colors={gradients.coverShade}
          style={[StyleSheet.absoluteFill, styles.shade]}
        />
        <View style={styles.texts}>
          <LimitedFontScale>
            <Text variant={large ? 'heading' : 'cardTitle'} color={colors.white} numberOfLines={2}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="metadata" color={colors.white} numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </LimitedFontScale>
        </View>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: COVER_CARD_HEIGHT,
    justifyContent: 'space-between',
    overflow: 'hidden',
    isolation: 'isolate',
    borderRadius: radii.card,
    backgroundColor: colors.brandTint,
  },
  largeCard: { minHeight: LARGE_COVER_CARD_HEIGHT },
  fadedImage: { opacity: opacities.disabled },
  // iOS has no grayscale filter, but both platforms have this blend mode.
  desaturation: { backgroundColor: colors.muted, mixBlendMode: 'saturation' },
  pressed: { backgroundColor: colors.onBrandBorder },
  badge: { pointerEvents: 'none' },
  footer: { flexDirection: 'row', alignItems: 'center', paddingTop: 0, pointerEvents: 'box-none' },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -FADE_HEIGHT,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
  shade: { pointerEvents: 'none' },
  texts: { flex: 1, paddingLeft: spacing.tiny, pointerEvents: 'none' },
});
