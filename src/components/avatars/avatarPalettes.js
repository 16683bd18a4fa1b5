/** The sRGB colours of avatars, shared by the portrait, the 3D renderer and the mesh generator. */

const SKIN_COLOR_NAMES = ['skin', 'lip', 'blush'];
const HAIR_COLOR_NAMES = ['hair', 'brow', 'iris'];
const OUTFIT_COLOR_NAMES = [
  'outerGarment',
  'trim',
  'innerGarment',
  'accent',
  'trousers',
  'shoe',
  'sole',
];

const FIXED_PALETTE = {
  white: '#ffffff',
  black: '#1c1519',
  mouth: '#5a1f28',
  tongue: '#e0717a',
  gold: '#efc15a',
  silver: '#e4e9ef',
};

/** Columns of the palette texture. The meshes store indices into this list. */
export const COLOR_NAMES = [
  ...SKIN_COLOR_NAMES,
  ...HAIR_COLOR_NAMES,
  'scarf',
  'underscarf',
  ...OUTFIT_COLOR_NAMES,
  ...Object.keys(FIXED_PALETTE),
  'forearm',
  'lowerLeg',
];
export const PALETTE_INDEX = Object.fromEntries(COLOR_NAMES.map((name, index) => [name, index]));

/** Pairs the space-separated `colorList` with `colorNames`, in order. */
function parsePalette(colorNames, colorList) {
  return Object.fromEntries(colorList.split(' ').map((color, index) => [colorNames[index], color]));
}

const parseSkinPalette = (colorList) => parsePalette(SKIN_COLOR_NAMES, colorList);
const parseHairPalette = (colorList) => parsePalette(HAIR_COLOR_NAMES, colorList);
const parseOutfitPalette = (colorList) => parsePalette(OUTFIT_COLOR_NAMES, colorList);

const SKIN_PALETTES = {
  tone1: parseSkinPalette('#fbd8bd #dc8680 #f9ad9c'),
  tone2: parseSkinPalette('#f3c7a5 #d6807a #f2a290'),
  tone3: parseSkinPalette('#e8b48a #c8726a #e8937c'),
  tone4: parseSkinPalette('#d69c6e #b5635a #d98066'),
  tone5: parseSkinPalette('#bd8155 #9b5046 #c06a4e'),
  tone6: parseSkinPalette('#a06842 #80403a #a6563e'),
  tone7: parseSkinPalette('#825135 #63302d #8a4432'),
  tone8: parseSkinPalette('#68432f #542b29 #74392b'),
};

const HAIR_PALETTES = {
  hair1: parseHairPalette('#54351f #3a2416 #6b4423'),
  hair2: parseHairPalette('#322a33 #1f1b22 #5a3720'),
  hair3: parseHairPalette('#33251f #181110 #5b3519'),
  hair4: parseHairPalette('#8f6a42 #573b23 #4f7d92'),
  hair5: parseHairPalette('#a8532a #73381d #4f8055'),
  hair6: parseHairPalette('#b9bbc2 #77767c #62452c'),
  hair7: parseHairPalette('#d9b06a #94703c #4f7fa8'),
  hair8: parseHairPalette('#6e2637 #41171f #5a3720'),
};

/** With the hijab preset, `hairColor` selects the scarf, and the brows are always dark. */
const SCARF_PALETTES = {
  hair1: { scarf: '#c9747c', underscarf: '#f6e7dc' },
  hair2: { scarf: '#3f8f94', underscarf: '#e9f0ee' },
  hair3: { scarf: '#7d6fb0', underscarf: '#efe9f6' },
  hair4: { scarf: '#34343f', underscarf: '#d9d5dc' },
  hair5: { scarf: '#b9623f', underscarf: '#f6e7dc' },
  hair6: { scarf: '#e6dccd', underscarf: '#a58f78' },
  hair7: { scarf: '#d6a548', underscarf: '#f8efdc' },
  hair8: { scarf: '#3b5390', underscarf: '#e6ebf6' },
};

/** Override outfits have one colourway. */
const OUTFIT_PALETTES = {
  suit: {
    color1: parseOutfitPalette('#27396a #30457d #f7f8fb #c8484e #24345f #6a3d24 #33221a'),
    color2: parseOutfitPalette('#383b45 #454955 #dbe8f8 #e0a63c #33363f #2b2629 #1b181a'),
    color3: parseOutfitPalette('#7d8799 #8c96a8 #f7f8fb #2fa39b #737d8f #6a3d24 #33221a'),
  },
  blazer: {
    color1: parseOutfitPalette('#ad3a5c #c04b6d #fbf7f0 #4a1c28 #333a4c #f4f1ea #d8d0c2'),
    color2: parseOutfitPalette('#3f68b8 #4f79c8 #fbf3ec #22386a #30303a #2b2629 #1b181a'),
    color3: parseOutfitPalette('#8494aa #93a3b9 #22283a #3a4356 #2a3042 #f4f1ea #d8d0c2'),
  },
  knit: {
    color1: parseOutfitPalette('#2f7f69 #286e5b #f7f8fb #ffffff #c9b594 #6a3d24 #e9e0d0'),
    color2: parseOutfitPalette('#dca63e #c89232 #f7f8fb #ffffff #39425a #6a3d24 #e9e0d0'),
    color3: parseOutfitPalette('#b9593c #a44c32 #f7f8fb #ffffff #3c3f49 #3a2a22 #e9e0d0'),
  },
  shirt: {
    color1: parseOutfitPalette('#a6c9f0 #bcd8f6 #bcd8f6 #4b49c4 #3b4358 #6a3d24 #33221a'),
    color2: parseOutfitPalette('#f5f3ee #ffffff #ffffff #17897f #7c6c55 #4a2e20 #2a1d17'),
    color3: parseOutfitPalette('#cbbff0 #dad1f6 #dad1f6 #34406b #343b52 #4a2e20 #2a1d17'),
  },
  dress: {
    color1: parseOutfitPalette('#177f8a #116771 #ffffff #e9d6b4 #33303c #2b2629 #1b181a'),
    color2: parseOutfitPalette('#d9594c #b8443b #ffffff #3a2a2c #3a3038 #3a2a2c #241a1c'),
    color3: parseOutfitPalette('#62479c #503884 #ffffff #2b2433 #33303c #2b2629 #1b181a'),
  },
  hoodie: {
    color1: parseOutfitPalette('#7470cc #8683dc #ffffff #ffffff #34466a #fafafa #d9dce4'),
    color2: parseOutfitPalette('#9aa1ad #adb3be #ffffff #ffffff #30343f #fafafa #d9dce4'),
    color3: parseOutfitPalette('#93b39c #81a28b #ffffff #ffffff #34466a #fafafa #d9dce4'),
  },
  labCoat: {
    color1: parseOutfitPalette('#f3f6fa #ffffff #45a7b0 #2f6fd0 #3a4a66 #30333c #e3e5ea'),
  },
  safetyVest: {
    color1: parseOutfitPalette('#ff7d1f #ffd02e #3a4f78 #ffd02e #343a48 #a8733c #33281f'),
  },
};

const PORTRAIT_BACKGROUND_COLOR = '#ebe6ff';

/** Returns whether `bodyPreset` covers the hair with a scarf, and the arms and legs with cloth. */
export function hasScarf(bodyPreset) {
  return bodyPreset === 'hijab';
}

/** Returns the colours of an avatar by colour name. */
export function getAvatarColors({ bodyPreset, skinTone, hairColor, outfitId, outfitColor }) {
  const skinPalette = SKIN_PALETTES[skinTone];
  const outfitPalette = OUTFIT_PALETTES[outfitId][outfitColor] ?? OUTFIT_PALETTES[outfitId].color1;
  const presetPalette = hasScarf(bodyPreset)
    ? {
        ...HAIR_PALETTES.hair3,
        forearm: outfitPalette.outerGarment,
        lowerLeg: outfitPalette.trousers,
      }
    : { ...HAIR_PALETTES[hairColor], forearm: skinPalette.skin, lowerLeg: skinPalette.skin };
  return {
    ...skinPalette,
    ...SCARF_PALETTES[hairColor],
    ...outfitPalette,
    ...presetPalette,
    ...FIXED_PALETTE,
    portraitBackground: PORTRAIT_BACKGROUND_COLOR,
  };
}
