import {
  BODY_PRESETS,
  DEFAULT_AVATAR,
  HAIR_COLORS,
  OUTFIT_COLORS,
  OUTFIT_IDS,
  OVERRIDE_OUTFIT_IDS,
  SKIN_TONES,
} from '@rotunda/protocol/avatarOptions.js';
import { COLOR_NAMES, getAvatarColors } from './avatarPalettes.js';

const getColors = (overrides) => getAvatarColors({ ...DEFAULT_AVATAR, ...overrides });

test.each([
  ['bodyPreset', BODY_PRESETS],
  ['skinTone', SKIN_TONES],
  ['hairColor', HAIR_COLORS],
  ['outfitId', [...OUTFIT_IDS, ...OVERRIDE_OUTFIT_IDS]],
])('every %s has a colour for every colour name', (fieldName, optionIds) => {
  for (const optionId of optionIds) {
    const colors = getColors({ [fieldName]: optionId });
    for (const colorName of COLOR_NAMES) expect(colors[colorName]).toMatch(/^#[0-9a-f]{6}$/);
  }
});

test.each(OUTFIT_IDS)('the colourways of %s differ in their outer garment', (outfitId) => {
  const garmentColors = OUTFIT_COLORS.map(
    (outfitColor) => getColors({ outfitId, outfitColor }).outerGarment,
  );

  expect(new Set(garmentColors).size).toBe(OUTFIT_COLORS.length);
});

test('the hijab preset covers the forearms and lower legs with cloth', () => {
  const colors = getColors({ bodyPreset: 'hijab', outfitId: 'dress' });

  expect(colors).toMatchObject({ forearm: colors.outerGarment, lowerLeg: colors.trousers });
});
