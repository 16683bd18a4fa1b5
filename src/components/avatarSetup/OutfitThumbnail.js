import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { colors, radii } from '../../global/theme.js';
import { getAvatarColors } from '../avatars/avatarPalettes.js';
import { PaletteShapes } from '../avatars/PaletteShapes.js';
import { OUTFIT_SHAPES } from '../avatars/portraitOutfitShapes.js';

const NECK_OPENING_SHAPES = [{ path: 'M43 72H57V74C57 82 43 82 43 74Z', fill: 'skin' }];

/** A square picture of the outfit of `avatar`, without the wearer. */
export function OutfitThumbnail({ avatar, size }) {
  const outfitColors = { ...getAvatarColors(avatar), skin: colors.track };
  const { behindNeck, overNeck } = OUTFIT_SHAPES[avatar.outfitId];
  return (
    <View style={styles.tile}>
      <Svg width={size} height={size} viewBox="2 59 96 96">
        <PaletteShapes colors={outfitColors} shapes={behindNeck} />
        <PaletteShapes colors={outfitColors} shapes={NECK_OPENING_SHAPES} />
        <PaletteShapes colors={outfitColors} shapes={overNeck} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.control, backgroundColor: colors.track },
});
