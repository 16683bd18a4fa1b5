import { createFileUrl } from '../files/fileUrls.js';

export const LOCATION_FILE_KIND = 'location';

function getUnsignedUrl({ config }, locationId, fileName) {
  return `${config.publicUrl}/locations/${locationId}/images/${fileName}`;
}

/** The same for every viewer, so a snapshot can carry it. The request needs the bearer header. */
export function getLogoUrl(context, { id, logoFileName }) {
  return logoFileName ? getUnsignedUrl(context, id, logoFileName) : null;
}

/** Without a cover of its own or a `tokenHash` to sign for, a location shows its scene's cover. */
export function getSignedCoverUrl(context, { id, sceneId, coverFileName }, tokenHash) {
  if (!coverFileName || !tokenHash) return context.scenes.get(sceneId).coverUrl;
  const file = { kind: LOCATION_FILE_KIND, resourceId: id, fileName: coverFileName };
  return createFileUrl(context, tokenHash, file);
}

/** @param {string} [tokenHash] The viewer's. Omit it for a payload that several users receive. */
export function getCoverUrl(context, location, tokenHash) {
  return location.scope === 'public' && location.coverFileName
    ? getUnsignedUrl(context, location.id, location.coverFileName)
    : getSignedCoverUrl(context, location, tokenHash);
}
