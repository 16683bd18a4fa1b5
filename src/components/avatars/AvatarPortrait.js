import { DEFAULT_AVATAR } from '@rotunda/protocol/avatarOptions.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { getAvatarColors } from './avatarPalettes.js';
import { PaletteShapes } from './PaletteShapes.js';
import { FACE_SHAPES, FEATURE_SHAPES, NECK_SHAPES, PRESET_SHAPES } from './portraitHeadShapes.js';
import { OUTFIT_SHAPES } from './portraitOutfitShapes.js';

const BACKGROUND_PATH = 'M0 0H100V100H0Z';
const BACKGROUND_SHAPES = [
  { path: BACKGROUND_PATH, fill: 'portraitBackground' },
  { path: BACKGROUND_PATH, fill: 'outerGarment', opacity: 0.1 },
];

/**
 * A round, flat portrait of `avatar`, `size` points wide. A null `avatar` draws the default one.
 * It is decorative: the caller supplies the accessible name.
 */
export const AvatarPortrait = memo(function AvatarPortrait({ avatar, size }) {
  const appearance = { ...DEFAULT_AVATAR, ...avatar };
  const colors = getAvatarColors(appearance);
  const presetShapes = PRESET_SHAPES[appearance.bodyPreset];
  const outfitShapes = OUTFIT_SHAPES[appearance.outfitId];

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius: size / 2 }]}>
      <Svg width={size} height={size} viewBox="3 2 94 94">
        <PaletteShapes colors={colors} shapes={BACKGROUND_SHAPES} />
        <PaletteShapes colors={colors} shapes={presetShapes.behindOutfit} />
        <PaletteShapes colors={colors} shapes={outfitShapes.behindNeck} />
        <PaletteShapes colors={colors} shapes={NECK_SHAPES} />
        <PaletteShapes colors={colors} shapes={outfitShapes.overNeck} />
        <PaletteShapes colors={colors} shapes={presetShapes.behindFace} />
        <PaletteShapes colors={colors} shapes={FACE_SHAPES} />
        <PaletteShapes colors={colors} shapes={presetShapes.overFace} />
        <PaletteShapes colors={colors} shapes={FEATURE_SHAPES} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
