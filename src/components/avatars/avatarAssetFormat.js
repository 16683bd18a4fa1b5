/** The format of `assets/avatars/`, which `art/avatars/` writes and the crowd renderer reads. */
import { BODY_PRESETS, OUTFIT_IDS, OVERRIDE_OUTFIT_IDS } from '@rotunda/protocol/avatarOptions.js';

/** An avatar is two parts: the head of its body preset, and an outfit. */
export const PART_NAMES = [...BODY_PRESETS, ...OUTFIT_IDS, ...OVERRIDE_OUTFIT_IDS];
export const ANIMATION_ASSET_NAME = 'animation';
export const LODS = [0, 1, 2];

/** The glTF semantic of each vertex attribute of the shader. */
export const VERTEX_SEMANTICS = {
  position: 'POSITION',
  normal: 'NORMAL',
  bonesAndColor: '_BONES_AND_COLOR',
  weightsAndOcclusion: '_WEIGHTS_AND_OCCLUSION',
  primaryMorphAndBlush: '_PRIMARY_MORPH_AND_BLUSH',
  secondaryMorph: '_SECONDARY_MORPH',
};

// The length in metres that a normalised attribute value of 1 stands for.
export const POSITION_RANGE = 2;
export const PRIMARY_MORPH_RANGE = 0.028;
export const SECONDARY_MORPH_RANGE = 0.07;

/** Outfit vertices above this height belong to the hard hat. */
export const HARD_HAT_MIN_Y = 1.45;

export const FRAMES_PER_CLIP = 32;
export const TEXELS_PER_BONE = 3;

/** The ground speed, in metres a second, at which the feet of the walk clip do not slide. */
export const WALK_CLIP_SPEED = 2.75;
