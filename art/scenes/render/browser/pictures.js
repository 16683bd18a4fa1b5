/** Canvases for the signs and screens that the app fills at run time. */

const TITLE_HEIGHT = 128;
const TITLE_FONT = '104px Poppins';
const TITLE_LETTER_SPACING = 18;
const LOGO_SIZE = 256;
const SCREEN_WIDTH = 960;
const SCREEN_HEIGHT = 540;

function createContext(width, height) {
  return new OffscreenCanvas(width, height).getContext('2d');
}

function createGradient(context, line, colors) {
  const gradient = context.createLinearGradient(...line);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

export async function drawTitle(title, color) {
  await document.fonts.load(TITLE_FONT);
  const text = title.toUpperCase();
  const textStyle = {
    font: TITLE_FONT,
    letterSpacing: `${TITLE_LETTER_SPACING}px`,
    fillStyle: color,
    // Disables font hinting, whose default differs between Chromium and its headless shell.
    textRendering: 'geometricPrecision',
  };
  const { width, actualBoundingBoxAscent } = Object.assign(
    createContext(1, 1),
    textStyle,
  ).measureText(text);
  const context = Object.assign(
    createContext(Math.ceil(width) + TITLE_LETTER_SPACING, TITLE_HEIGHT),
    textStyle,
  );
  context.fillText(text, TITLE_LETTER_SPACING, (TITLE_HEIGHT + actualBoundingBoxAscent) / 2);
  return context.canvas;
}

/** Draws a ring in place of an organisation's logo. */
export function drawLogo(color) {
  const context = createContext(LOGO_SIZE, LOGO_SIZE);
  Object.assign(context, { strokeStyle: color, lineWidth: LOGO_SIZE / 8 });
  context.arc(LOGO_SIZE / 2, LOGO_SIZE / 2, LOGO_SIZE / 3, 0, 2 * Math.PI);
  context.stroke();
  return context.canvas;
}

function drawWave(context, waveIndex, colors) {
  context.beginPath();
  context.moveTo(0, SCREEN_HEIGHT);
  for (let x = 0; x <= SCREEN_WIDTH; x += 8) {
    const heightFraction =
      0.36 - waveIndex * 0.085 + 0.075 * Math.sin((x / SCREEN_WIDTH) * 6 + waveIndex * 1.9);
    context.lineTo(x, SCREEN_HEIGHT * (1 - heightFraction));
  }
  context.lineTo(SCREEN_WIDTH, SCREEN_HEIGHT);
  context.fillStyle = createGradient(context, [0, 0, SCREEN_WIDTH, 0], colors);
  context.fill();
}

/** Draws an abstract sunrise over waves in four colours, from dark to light. */
export function drawScreenPicture([darkest, dark, light, lightest]) {
  const context = createContext(SCREEN_WIDTH, SCREEN_HEIGHT);
  context.fillStyle = createGradient(
    context,
    [0, 0, SCREEN_WIDTH / 3, SCREEN_HEIGHT],
    [darkest, dark, light],
  );
  context.fillRect(0, 0, SCREEN_WIDTH, SCREEN_HEIGHT);

  context.fillStyle = createGradient(context, [0, 100, 0, 380], ['#ffffff', lightest, lightest]);
  for (const [radius, alpha] of [
    [290, 0.07],
    [205, 0.12],
    [130, 1],
  ]) {
    context.globalAlpha = alpha;
    context.beginPath();
    context.arc(SCREEN_WIDTH * 0.6, SCREEN_HEIGHT * 0.5, radius, 0, 2 * Math.PI);
    context.fill();
  }

  const waveColors = [
    [light, lightest],
    [dark, light],
    [darkest, dark, light],
    [darkest, dark],
  ];
  waveColors.forEach((colors, waveIndex) => drawWave(context, waveIndex, colors));
  return context.canvas;
}
