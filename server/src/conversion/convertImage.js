import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { runDecoder } from './conversionError.js';
import { encodeForPhone, readImageMetadata, resizeWithin, writeThumbnail } from './images.js';

const MAX_IMAGE_SIZE = 2048;
const JPEG_MARKER_BYTES = 2;

/** Labels a JPEG with a profile. sharp can convert pixels to a profile, but cannot assign one. */
function assignIccProfile(jpeg, profile) {
  // The APP2 marker, two length bytes, the identifier, and "chunk 1 of 1".
  const segment = Buffer.concat([
    Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1'),
    profile,
  ]);
  segment.writeUInt16BE(segment.length - JPEG_MARKER_BYTES, JPEG_MARKER_BYTES);
  return Buffer.concat([
    jpeg.subarray(0, JPEG_MARKER_BYTES),
    segment,
    jpeg.subarray(JPEG_MARKER_BYTES),
  ]);
}

/** sharp reads a HEIC header but has no HEVC decoder. iPhone photos have a Display P3 profile. */
async function convertHeicToJpeg(inputPath, iccProfile) {
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer: await readFile(inputPath) });
  const jpeg = await resizeWithin(
    sharp(data, { raw: { width, height, channels: 4 } }),
    MAX_IMAGE_SIZE,
  )
    .flatten({ background: 'white' })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();
  return iccProfile ? assignIccProfile(jpeg, iccProfile) : jpeg;
}

/** @param {import('./runConverter.js').ConversionTask} task */
export async function convertImage({ format, inputPath, outputDirectory }) {
  const { bytes, isPng, width, height } = await runDecoder('image', async () => {
    const { icc } = await readImageMetadata(inputPath);
    const input = format === 'heic' ? await convertHeicToJpeg(inputPath, icc) : inputPath;
    return encodeForPhone(sharp(input, { autoOrient: true, failOn: 'error' }), {
      maxSize: MAX_IMAGE_SIZE,
    });
  });
  const fileName = isPng ? 'image.png' : 'image.jpg';
  await writeFile(path.join(outputDirectory, fileName), bytes);
  await writeThumbnail(sharp(bytes), outputDirectory);
  return { fileName, width, height };
}
