import { PDFDocument, PDFHexString, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';

/** Returns a PDF whose pages show their own number. */
export async function createPdf({ pageCount = 3, getPageSize = () => [960, 540] } = {}) {
  const pdf = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf
      .addPage(getPageSize(pageIndex))
      .drawText(`Slide ${pageIndex + 1}`, { x: 80, y: 240, size: 96 });
  }
  return Buffer.from(await pdf.save());
}

/** Returns a 16:9 PDF with one page for each `{ heading, jpeg }`. */
export async function createSlideDeck(slides) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const { heading, jpeg } of slides) {
    const picture = await sharp(jpeg).resize(1760, 760).jpeg().toBuffer();
    const page = pdf.addPage([960, 540]);
    page.drawText(heading, { x: 40, y: 460, size: 44, font });
    page.drawImage(await pdf.embedJpg(Uint8Array.from(picture)), {
      x: 40,
      y: 40,
      width: 880,
      height: 380,
    });
  }
  return Buffer.from(await pdf.save());
}

/** Returns a PDF with an encryption dictionary that the empty password does not match. */
export async function createPasswordProtectedPdf() {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  const hash = PDFHexString.of('ab'.repeat(32));
  Object.assign(pdf.context.trailerInfo, {
    ID: pdf.context.obj([hash, hash]),
    Encrypt: pdf.context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: hash, U: hash }),
  });
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}
