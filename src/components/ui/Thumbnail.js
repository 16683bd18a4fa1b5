import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, durationsMs, radii, sizes } from '../../global/theme.js';
import { Icon } from './Icon.js';

/** A square image. It shows `icon` while the image loads, and when there is none. */
export function Thumbnail({ imageUrl, icon = 'image-outline', size = sizes.thumbnail, style }) {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }, style]}>
      <Icon name={icon} size={sizes.iconLarge} color={colors.actionText} />
      {Boolean(imageUrl) && (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          transition={durationsMs.quick}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.actionTint,
  },
});
