import path from 'node:path';
import sharp from 'sharp';
import { ConversionError } from './conversionError.js';
import { THUMBNAIL_FILE_NAME } from './fileNames.js';

const MAX_MEGAPIXELS = 120;
const THUMBNAIL_SIZE = 640;
const THUMBNAIL_BACKGROUND = '#eceeff';
export const JPEG_QUALITY = 86;

/** Reads only the header, so an image is refused before any pixel is decoded. */
export async function readImageMetadata(input) {
  const metadata = await sharp(input, { limitInputPixels: false }).metadata();
  const { width, height } = metadata;
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ConversionError(
      `An image of ${width} × ${height} pixels is too large. The limit is ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
  return metadata;
}

export function resizeWithin(image, maxSize) {
  return image.resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true });
}

/**
 * Encodes an image in a format that expo-gl decodes: PNG when it has transparency or `isLossless`
 * is set, otherwise JPEG. The result is 8-bit sRGB without metadata.
 *
 * @param {import('sharp').Sharp} image
 */
export async function encodeForPhone(image, { maxSize, isLossless = false }) {
  const { data, info } = await resizeWithin(image, maxSize)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const pixels = sharp(data, { raw: { width, height, channels } });
  const isPng = isLossless || (channels === 4 && !(await pixels.stats()).isOpaque);
  const bytes = await (isPng ? pixels.png() : pixels.jpeg({ quality: JPEG_QUALITY })).toBuffer();
  return { bytes, isPng, width, height };
}

/** @param {import('sharp').Sharp} image */
export function writeThumbnail(image, outputDirectory) {
  return resizeWithin(image, THUMBNAIL_SIZE)
    .flatten({ background: THUMBNAIL_BACKGROUND })
    .jpeg()
    .toFile(path.join(outputDirectory, THUMBNAIL_FILE_NAME));
}
