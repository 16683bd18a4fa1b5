import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import { ConversionError, runDecoder } from './conversionError.js';
import { getPageFileName } from './fileNames.js';
import { JPEG_QUALITY, writeThumbnail } from './images.js';

const MAX_PAGE_COUNT = 200;
const SLIDE_SIZE = 1920;

function getPdfjsDirectory(name) {
  return fileURLToPath(new URL(`${name}/`, import.meta.resolve('pdfjs-dist/package.json')));
}

async function openPdf(inputPath) {
  try {
    return await getDocument({
      data: new Uint8Array(await readFile(inputPath)),
      standardFontDataUrl: getPdfjsDirectory('standard_fonts'),
      cMapUrl: getPdfjsDirectory('cmaps'),
      wasmUrl: getPdfjsDirectory('wasm'),
    }).promise;
  } catch (error) {
    if (error.name !== 'PasswordException') throw error;
    throw new ConversionError('This PDF is protected by a password. Export a copy without one.');
  }
}

/** Returns the largest viewport of `page` that fits in `width` × `height` pixels. */
function fitViewport(page, { width, height }) {
  const pageSize = page.getViewport({ scale: 1 });
  return page.getViewport({ scale: Math.min(width / pageSize.width, height / pageSize.height) });
}

function getPixelSize(viewport) {
  return {
    width: Math.max(1, Math.round(viewport.width)),
    height: Math.max(1, Math.round(viewport.height)),
  };
}

async function renderPage(pdf, pageIndex, slideSize) {
  const page = await pdf.getPage(pageIndex + 1);
  const viewport = fitViewport(page, slideSize);
  const { width, height } = getPixelSize(viewport);
  const target = pdf.canvasFactory.create(width, height);
  await page.render({ canvas: target.canvas, viewport }).promise;
  const { data } = target.context.getImageData(0, 0, width, height);
  pdf.canvasFactory.destroy(target);
  page.cleanup();
  return sharp(data, { raw: { width, height, channels: 4 } })
    .resize({ ...slideSize, fit: 'contain', background: 'white' })
    .jpeg({ quality: JPEG_QUALITY, chromaSubsampling: '4:4:4' });
}

/**
 * Every slide has the size of the first page. A page of another shape is centred on white.
 *
 * @param {import('./runConverter.js').ConversionTask} task
 */
export function convertSlides({ inputPath, outputDirectory }) {
  return runDecoder('PDF', async () => {
    const pdf = await openPdf(inputPath);
    const pageCount = pdf.numPages;
    if (pageCount > MAX_PAGE_COUNT) {
      throw new ConversionError(
        `This PDF has ${pageCount} pages, and the limit is ${MAX_PAGE_COUNT}. Split it into parts.`,
      );
    }
    const slideSize = getPixelSize(
      fitViewport(await pdf.getPage(1), { width: SLIDE_SIZE, height: SLIDE_SIZE }),
    );
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      const slide = await renderPage(pdf, pageIndex, slideSize);
      await slide.toFile(path.join(outputDirectory, getPageFileName(pageIndex)));
    }
    const fileName = getPageFileName(0);
    await writeThumbnail(sharp(path.join(outputDirectory, fileName)), outputDirectory);
    return { fileName, pageCount, ...slideSize };
  });
}
