import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { convertImage } from '../../src/conversion/convertImage.js';
import { createPng, createSolidImage, truncateFile } from '../support/sampleFiles.js';
import { convertBytes } from './convertBytes.js';

async function convertJpeg(image) {
  return convertBytes(convertImage, 'jpg', await image.jpeg().toBuffer());
}

/** Rewrites the size and the checksum in the IHDR chunk. */
function setPngSize(png, sideLength) {
  png.writeUInt32BE(sideLength, 16);
  png.writeUInt32BE(sideLength, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test('applies the EXIF orientation', async () => {
  const { width, height } = await convertJpeg(
    createSolidImage({ width: 40, height: 60 }).withMetadata({ orientation: 6 }),
  );

  assert.deepEqual([width, height], [60, 40]);
});

test('removes GPS tags', async () => {
  const { output } = await convertJpeg(
    createSolidImage().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } }),
  );

  assert.equal((await sharp(output).metadata()).exif, undefined);
});

test('converts CMYK to sRGB without inverting it', async () => {
  const { output } = await convertJpeg(createSolidImage({ color: 'red' }).toColourspace('cmyk'));

  const [red, green] = await sharp(output).raw().toBuffer();
  assert.equal((await sharp(output).metadata()).space, 'srgb');
  assert.ok(red > 200 && green < 80, `expected red, received red ${red} and green ${green}`);
});

test('scales the longest side down to 2048 pixels', async () => {
  const { width, height } = await convertJpeg(createSolidImage({ width: 4096, height: 200 }));

  assert.deepEqual([width, height], [2048, 100]);
});

test('encodes an opaque WebP image as JPEG', async () => {
  const { output } = await convertBytes(
    convertImage,
    'webp',
    await createSolidImage().webp().toBuffer(),
  );

  assert.equal((await sharp(output).metadata()).format, 'jpeg');
});

test('keeps transparency in a PNG', async () => {
  const { fileName, output } = await convertBytes(
    convertImage,
    'png',
    await createPng({ color: '#ff000080' }),
  );

  assert.equal(fileName, 'image.png');
  assert.equal((await sharp(output).stats()).isOpaque, false);
});

test('refuses a truncated image', async () => {
  const bytes = truncateFile(await createSolidImage({ width: 800, height: 800 }).jpeg().toBuffer());

  await assert.rejects(convertBytes(convertImage, 'jpg', bytes), /image is damaged or incomplete/);
});

test('refuses an image over the pixel limit from its header', async () => {
  const bytes = setPngSize(await createPng(), 20_000);

  await assert.rejects(
    convertBytes(convertImage, 'png', bytes),
    /20000 × 20000 pixels is too large/,
  );
});
