import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../global/theme.js';
import { Icon } from '../../ui/Icon.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';

export const PALETTE_COLUMN_COUNT = 4;
const PICTURE_HEIGHT = 64;

/** A button that adds an item. It shows `imageUrl`, or else `icon`, above its label. */
export function PaletteTile({
  label,
  accessibilityLabel = `Add ${label}`,
  icon,
  imageUrl,
  contentFit = 'contain',
  onPress,
}) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.tile}>
      <View style={styles.picture}>
        {imageUrl ? (
          <Image source={imageUrl} contentFit={contentFit} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name={icon} size={sizes.iconLarge} color={colors.actionText} />
        )}
      </View>
      <Text variant="small" color={colors.heading} align="center" numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.tiny },
  picture: {
    height: PICTURE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.actionTint,
  },
});
