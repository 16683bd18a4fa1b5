export const BODY_PRESETS = ['sidePart', 'bob', 'curls', 'hijab', 'longWaves', 'beard'];
export const SKIN_TONES = ['tone1', 'tone2', 'tone3', 'tone4', 'tone5', 'tone6', 'tone7', 'tone8'];
export const HAIR_COLORS = ['hair1', 'hair2', 'hair3', 'hair4', 'hair5', 'hair6', 'hair7', 'hair8'];
export const OUTFIT_IDS = ['suit', 'blazer', 'knit', 'shirt', 'dress', 'hoodie'];
export const OUTFIT_COLORS = ['color1', 'color2', 'color3'];

/** Outfits that only a region applies. An avatar cannot be saved with one. */
export const OVERRIDE_OUTFIT_IDS = ['labCoat', 'safetyVest'];

export const DEFAULT_AVATAR = {
  bodyPreset: 'sidePart',
  skinTone: 'tone3',
  hairColor: 'hair1',
  outfitId: 'suit',
  outfitColor: 'color1',
};
