import { DEFAULT_AVATAR } from '#protocol/avatarOptions.js';

function getAppearance({ bodyPreset, skinTone, hairColor, outfitId, outfitColor }) {
  return { bodyPreset, skinTone, hairColor, outfitId, outfitColor };
}

/** The part of a user that other participants see. */
export function getPublicProfile(user) {
  return {
    displayName: user.displayName || 'Guest',
    avatar: getAppearance(user.avatar ?? DEFAULT_AVATAR),
  };
}
