import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones } from '../../global/theme.js';
import { Icon } from './Icon.js';

const ICON_SCALE = sizes.icon / sizes.iconTile;

/** An icon on a tinted square. `tone` is a key of the theme's `tones`. */
export function IconTile({ icon, tone = 'action', size = sizes.iconTile, style }) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: background }, style]}>
      <Icon name={icon} color={foreground} size={Math.round(size * ICON_SCALE)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
