import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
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

describe('a HEIC photo', async () => {
  // Written by libheif's heif-enc with what an iPhone adds: a rotation, GPS tags and a Display P3
  // profile. It stores 96 × 64 pixels whose sRGB value is `EXPECTED_COLOR`.
  const heic = await readFile(new URL('fixtures/photo.heic', import.meta.url));
  const EXPECTED_COLOR = [32, 192, 64];
  const COLOR_TOLERANCE = 12;

  test('becomes an upright JPEG', async () => {
    const { output } = await convertBytes(convertImage, 'heic', heic);

    assert.partialDeepStrictEqual(await sharp(output).metadata(), {
      format: 'jpeg',
      width: 64,
      height: 96,
    });
  });

  test('is converted from Display P3 to sRGB', async () => {
    const { output } = await convertBytes(convertImage, 'heic', heic);

    const color = (await sharp(output, { ignoreIcc: true }).raw().toBuffer()).subarray(0, 3);
    assert.ok(
      color.every((value, index) => Math.abs(value - EXPECTED_COLOR[index]) <= COLOR_TOLERANCE),
      `expected ${EXPECTED_COLOR}, received ${color.join()}`,
    );
  });

  test('loses its GPS tags', async () => {
    const { output } = await convertBytes(convertImage, 'heic', heic);

    assert.notEqual((await sharp(heic).metadata()).exif, undefined);
    assert.equal((await sharp(output).metadata()).exif, undefined);
  });

  test('is refused when its image data is truncated', async () => {
    const truncatedHeic = heic.subarray(0, heic.indexOf('mdat') + 16);

    await assert.rejects(
      convertBytes(convertImage, 'heic', truncatedHeic),
      /image is damaged or incomplete/,
    );
  });
});
