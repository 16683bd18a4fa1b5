import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createBrandMarkSvg } from './brandMark.js';

/** Android masks an adaptive icon to as little as the central 61% of its width. */
const ADAPTIVE_MARK_SCALE = 0.48;

const BRAND_IMAGES = [
  { fileName: 'icon.png', size: 1024, markScale: 0.7, hasBackground: true },
  { fileName: 'adaptiveIcon.png', size: 1024, markScale: ADAPTIVE_MARK_SCALE },
  {
    fileName: 'monochromeIcon.png',
    size: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    isMonochrome: true,
  },
  { fileName: 'notificationIcon.png', size: 96, markScale: 0.92, isMonochrome: true },
  { fileName: 'splashIcon.png', size: 1024, markScale: 0.66 },
];

/** Writes the app icons and the splash image to `outputDirectory`. */
export async function buildBrandImages(outputDirectory) {
  await mkdir(outputDirectory, { recursive: true });
  for (const { fileName, size, ...markOptions } of BRAND_IMAGES) {
    const image = sharp(Buffer.from(createBrandMarkSvg(markOptions))).resize(size, size);
    // The App Store rejects an icon that has an alpha channel.
    if (markOptions.hasBackground) image.removeAlpha();
    await image.png({ compressionLevel: 9 }).toFile(path.join(outputDirectory, fileName));
  }
}
