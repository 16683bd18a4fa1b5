import { getLocationNameError } from '@rotunda/protocol/draftProblems.js';
import { parseHexColor } from '@rotunda/protocol/locationDrafts.js';
import { normalizeLine } from '@rotunda/protocol/text.js';

export function getBrandingValues({ name = '', brandColor, logoContentId = null } = {}) {
  return { name, colorText: brandColor ?? '', logoContentId };
}

export function validateBranding({ name, colorText }) {
  const isColorValid = colorText.trim() === '' || parseHexColor(colorText) !== null;
  return {
    name: getLocationNameError(name),
    colorText: isColorValid ? null : 'Enter a hex colour, like #0A7C66.',
  };
}

/** Converts valid form values to the fields of a DraftDocument. */
export function parseBranding({ name, colorText, logoContentId }) {
  return { name: normalizeLine(name), brandColor: parseHexColor(colorText), logoContentId };
}
