import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../global/theme.js';
import { Icon } from '../../ui/Icon.js';
import { Text } from '../../ui/Text.js';

const CARD_WIDTH = 300;

/** Dims the scene behind a centred card. `children` go below the message. */
export function StatusCard({ icon, title, message, children }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={styles.card}>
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.backdrop },
  card: {
    gap: spacing.large,
    width: CARD_WIDTH,
    padding: spacing.extraLarge,
    borderRadius: radii.panel,
    backgroundColor: colors.heading,
  },
  texts: { alignItems: 'center', gap: spacing.tiny },
});
