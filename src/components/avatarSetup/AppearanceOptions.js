import { useWindowDimensions } from 'react-native';
import { radii, sizes } from '../../global/theme.js';
import { getAvatarColors, hasScarf } from '../avatars/avatarPalettes.js';
import { AvatarPortrait } from '../avatars/AvatarPortrait.js';
import { ColorSwatch } from './ColorSwatch.js';
import { OPTION_INSET, OptionGroup } from './OptionGroup.js';
import {
  BODY_PRESET_LABELS,
  HAIR_COLOR_LABELS,
  OUTFIT_COLOR_LABELS,
  OUTFIT_LABELS,
  SCARF_COLOR_LABELS,
  SKIN_TONE_LABELS,
} from './optionLabels.js';
import { OutfitThumbnail } from './OutfitThumbnail.js';

const THUMBNAILS_PER_ROW = 6;

function getThumbnailSize(windowWidth) {
  const rowWidth = windowWidth - 2 * (sizes.screenPadding - OPTION_INSET);
  return Math.min(
    sizes.thumbnail,
    Math.floor(rowWidth / THUMBNAILS_PER_ROW) - 2 * OPTION_INSET - 1,
  );
}

/** The pickers of each field of `avatar`. Each option shows the avatar with that option applied. */
export function AppearanceOptions({ avatar, onChange }) {
  const thumbnailSize = getThumbnailSize(useWindowDimensions().width);

  function getGroupProps(fieldName, renderAvatar) {
    return {
      value: avatar[fieldName],
      onChange: (optionId) => onChange(fieldName, optionId),
      renderOption: (optionId) => renderAvatar({ ...avatar, [fieldName]: optionId }),
    };
  }

  function getSwatchGroupProps(fieldName, colorName) {
    return getGroupProps(fieldName, (option) => (
      <ColorSwatch color={getAvatarColors(option)[colorName]} />
    ));
  }

  const renderPortrait = (option) => <AvatarPortrait avatar={option} size={thumbnailSize} />;
  const renderOutfit = (option) => <OutfitThumbnail avatar={option} size={thumbnailSize} />;

  return (
    <>
      <OptionGroup
        title="Body"
        labels={BODY_PRESET_LABELS}
        {...getGroupProps('bodyPreset', renderPortrait)}
      />
      <OptionGroup
        title="Skin tone"
        labels={SKIN_TONE_LABELS}
        {...getSwatchGroupProps('skinTone', 'skin')}
      />
      {hasScarf(avatar.bodyPreset) ? (
        <OptionGroup
          title="Scarf colour"
          labels={SCARF_COLOR_LABELS}
          {...getSwatchGroupProps('hairColor', 'scarf')}
        />
      ) : (
        <OptionGroup
          title="Hair colour"
          labels={HAIR_COLOR_LABELS}
          {...getSwatchGroupProps('hairColor', 'hair')}
        />
      )}
      <OptionGroup
        title="Outfit"
        labels={OUTFIT_LABELS}
        cornerRadius={radii.card}
        {...getGroupProps('outfitId', renderOutfit)}
      />
      <OptionGroup
        inline
        title="Outfit colour"
        labels={OUTFIT_COLOR_LABELS[avatar.outfitId]}
        {...getSwatchGroupProps('outfitColor', 'outerGarment')}
      />
    </>
  );
}
