/** Returns a participant's avatar as everyone sees it, in the outfit of their current region. */
export function getAppearance({ avatar, outfitOverrideId }) {
  return outfitOverrideId ? { ...avatar, outfitId: outfitOverrideId } : avatar;
}
