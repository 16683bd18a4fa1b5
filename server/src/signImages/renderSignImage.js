import { createRequire } from 'node:module';
import escapeHtml from 'escape-html';
import sharp from 'sharp';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf',
);
const LONG_EDGE_PIXELS = 1024;
const WHITE = '#FFFFFF';
const NAVY = '#010D37';

function getImageSize(aspectRatio) {
  return {
    width: Math.round(LONG_EDGE_PIXELS * Math.min(aspectRatio, 1)),
    height: Math.round(LONG_EDGE_PIXELS / Math.max(aspectRatio, 1)),
  };
}

/**
 * Returns a composite layer with `text` as large as fits `box`, whose values are fractions of the
 * image size.
 */
async function renderTextLayer(size, { text, color, box }) {
  const width = Math.round(size.width * box.width);
  const height = Math.round(size.height * box.height);
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="${color}">${escapeHtml(text)}</span>`,
      font: 'Poppins SemiBold',
      fontfile: FONT_PATH,
      align: 'centre',
      rgba: true,
      width,
      height,
    },
  })
    .resize({ width, height, fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    input: data,
    left: Math.round((size.width - info.width) / 2),
    top: Math.round(size.height * box.centerY - info.height / 2),
  };
}

/** Each style returns the SVG content of its background, and its text layers. */
const SIGN_STYLES = {
  title: ({ text, color }) => ({
    background: '',
    textLayers: [
      { text: text.toUpperCase(), color, box: { width: 0.96, height: 0.72, centerY: 0.5 } },
    ],
  }),

  label: ({ text, color }, { width, height }) => ({
    background: `<rect width="100%" height="100%" rx="${Math.min(width, height) / 6}" fill="${color}"/>`,
    textLayers: [{ text, color: WHITE, box: { width: 0.86, height: 0.56, centerY: 0.5 } }],
  }),

  screen: ({ text, caption, color }) => ({
    background: `
      <linearGradient id="sky" x2="0.7" y2="1">
        <stop stop-color="${NAVY}"/><stop offset="1" stop-color="${color}"/>
      </linearGradient>
      <rect width="100%" height="100%" fill="url(#sky)"/>
      <svg viewBox="0 0 100 100" preserveAspectRatio="none" fill="${WHITE}" fill-opacity="0.14">
        <path d="M0 76 Q22 62 48 77 T100 72 V100 H0Z"/>
        <path d="M0 88 Q30 96 56 83 T100 84 V100 H0Z"/>
        <path d="M0 93 Q20 80 46 92 T100 91 V100 H0Z"/>
      </svg>`,
    textLayers: [
      { text, color: WHITE, box: { width: 0.76, height: 0.22, centerY: 0.36 } },
      { text: caption, color: '#DBE0FF', box: { width: 0.6, height: 0.06, centerY: 0.57 } },
    ],
  }),
};

/** sharp rejects text that draws no pixel, such as spaces or a blank Braille cell. */
function omitBlankLayer(error) {
  if (error.message.includes('no text to render')) return null;
  throw error;
}

/**
 * Renders text as a PNG texture, because expo-gl has no canvas to draw text on.
 *
 * @param {{ style: keyof typeof SIGN_STYLES, text: string, caption: string, color: string, aspectRatio: number }} sign
 */
export async function renderSignImage(sign) {
  const size = getImageSize(sign.aspectRatio);
  const { background, textLayers } = SIGN_STYLES[sign.style](sign, size);
  const layers = await Promise.all(
    textLayers.map((textLayer) => renderTextLayer(size, textLayer).catch(omitBlankLayer)),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}">${background}</svg>`;
  return sharp(Buffer.from(svg)).composite(layers.filter(Boolean)).png().toBuffer();
}
