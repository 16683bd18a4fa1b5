import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { convertSlides } from '../../src/conversion/convertSlides.js';
import { truncateFile } from '../support/sampleFiles.js';
import { createPasswordProtectedPdf, createPdf } from '../support/samplePdfs.js';
import { convertBytes } from './convertBytes.js';

function convertPdf(bytes) {
  return convertBytes(convertSlides, 'pdf', bytes);
}

test('draws text in a font that the PDF does not embed', async () => {
  const { output } = await convertPdf(await createPdf({ pageCount: 1 }));

  const [{ min, mean }] = (await sharp(output).stats()).channels;
  assert.ok(
    min < 20 && mean > 240,
    `expected black on white, received min ${min} and mean ${mean}`,
  );
});

test('gives every slide the size of the first page', async () => {
  const getPageSize = (pageIndex) => (pageIndex === 0 ? [960, 540] : [9000, 14_000]);

  const { pageCount, outputDirectory } = await convertPdf(
    await createPdf({ pageCount: 2, getPageSize }),
  );

  const { width, height } = await sharp(path.join(outputDirectory, 'page-2.jpg')).metadata();
  assert.deepEqual({ pageCount, width, height }, { pageCount: 2, width: 1920, height: 1080 });
});

test('refuses a PDF over the page limit', async () => {
  await assert.rejects(convertPdf(await createPdf({ pageCount: 201 })), /has 201 pages/);
});

test('refuses a truncated PDF', async () => {
  await assert.rejects(convertPdf(truncateFile(await createPdf())), /PDF is damaged or incomplete/);
});

test('refuses a password-protected PDF', async () => {
  await assert.rejects(convertPdf(await createPasswordProtectedPdf()), /protected by a password/);
});
