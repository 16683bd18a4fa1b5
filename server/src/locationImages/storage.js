import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { findContentItem } from '../content/queries.js';
import { getFileKey } from '../content/storageKeys.js';
import { JPEG_QUALITY, resizeWithin } from '../conversion/images.js';
import { ApiError } from '../platform/errors.js';
import { clearRestrictedLogos } from './queries.js';

const COVER_SIZE = { width: 960, height: 600 };
/** Above the resolution of any phone or tablet screen. */
const MAX_COVER_PIXEL_COUNT = 16_000_000;
const MAX_LOGO_SIZE = 512;

function getLocationPrefix(locationId) {
  return `locations/${locationId}`;
}

export function getImageKey(locationId, fileName) {
  return `${getLocationPrefix(locationId)}/${fileName}`;
}

async function encodeCover(jpegBytes) {
  try {
    return await sharp(jpegBytes, { limitInputPixels: MAX_COVER_PIXEL_COUNT, autoOrient: true })
      .resize(COVER_SIZE)
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch {
    throw new ApiError('invalid_request', 'That cover is damaged or too large. Take it again.');
  }
}

/** Stores the centre of a JPEG as a cover, and returns its file name. */
export async function storeCover({ storage }, locationId, jpegBytes) {
  const fileName = `cover-${randomUUID()}.jpg`;
  await storage.put(getImageKey(locationId, fileName), await encodeCover(jpegBytes));
  return fileName;
}

function getLogoFileName(contentId) {
  return `logo-${contentId}.png`;
}

/** Finds the content item that `storeLogo` copied to `logoFileName`. */
export function findLogoItem(database, logoFileName) {
  return findContentItem(database, logoFileName.slice('logo-'.length, -'.png'.length));
}

/** Stores a copy of an image content item as a logo, and returns its file name. */
export async function storeLogo({ storage }, locationId, item) {
  const fileName = getLogoFileName(item.id);
  const logoKey = getImageKey(locationId, fileName);
  if (!(await storage.exists(logoKey))) {
    const image = sharp(await storage.getBytes(getFileKey(item, item.fileName)));
    await storage.put(logoKey, await resizeWithin(image, MAX_LOGO_SIZE).png().toBuffer());
  }
  return fileName;
}

/** Deletes the copies of a content item that its deletion or narrower scope no longer allows. */
export async function deleteRestrictedLogos({ database, storage }, contentId) {
  const fileName = getLogoFileName(contentId);
  for (const { locationId } of await clearRestrictedLogos(database, contentId, fileName)) {
    await storage.delete(getImageKey(locationId, fileName));
  }
}

export function deleteLocationImages({ storage }, locationId) {
  return storage.deleteAll(getLocationPrefix(locationId));
}
