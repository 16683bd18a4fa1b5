import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../global/theme.js';
import { Icon } from '../../ui/Icon.js';
import { LimitedFontScale } from '../../ui/LimitedFontScale.js';
import { Text } from '../../ui/Text.js';

const CARD_WIDTH = 300;

/** Dims the scene behind a card. `children` go below the message. */
export function StatusCard({ icon, title, message, children }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={styles.spaceAbove} />
      <View style={styles.card}>
        <LimitedFontScale>
          <View style={styles.texts}>
            {icon && <Icon name={icon} size={sizes.iconTile} color={colors.white} />}
            <Text variant="heading" color={colors.white} align="center" numberOfLines={3}>
              {title}
            </Text>
            <Text variant="caption" color={colors.onWorldSecondary} align="center">
              {message}
            </Text>
          </View>
          {children}
        </LimitedFontScale>
      </View>
      <View style={styles.spaceBelow} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', backgroundColor: colors.backdrop },
  // Above the centre, the card clears the joystick and the playback controls.
  spaceAbove: { flex: 2 },
  spaceBelow: { flex: 3 },
  card: {
    gap: spacing.large,
    width: CARD_WIDTH,
    padding: spacing.extraLarge,
    borderRadius: radii.panel,
    backgroundColor: colors.heading,
  },
  texts: { alignItems: 'center', gap: spacing.tiny },
});
