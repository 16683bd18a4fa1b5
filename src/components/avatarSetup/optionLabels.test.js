import {
  BODY_PRESETS,
  HAIR_COLORS,
  OUTFIT_COLORS,
  OUTFIT_IDS,
  SKIN_TONES,
} from '@rotunda/protocol/avatarOptions.js';
import {
  BODY_PRESET_LABELS,
  HAIR_COLOR_LABELS,
  OUTFIT_COLOR_LABELS,
  OUTFIT_LABELS,
  SCARF_COLOR_LABELS,
  SKIN_TONE_LABELS,
} from './optionLabels.js';

test.each([
  ['body preset', BODY_PRESET_LABELS, BODY_PRESETS],
  ['skin tone', SKIN_TONE_LABELS, SKIN_TONES],
  ['hair colour', HAIR_COLOR_LABELS, HAIR_COLORS],
  ['scarf colour', SCARF_COLOR_LABELS, HAIR_COLORS],
  ['outfit', OUTFIT_LABELS, OUTFIT_IDS],
  ...OUTFIT_IDS.map((outfitId) => [
    `${outfitId} colour`,
    OUTFIT_COLOR_LABELS[outfitId],
    OUTFIT_COLORS,
  ]),
])("the %s labels cover exactly the protocol's ids", (_description, labels, optionIds) => {
  expect(Object.keys(labels)).toEqual(optionIds);
});
