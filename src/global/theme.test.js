import { brandColorPresets, colors, tones, typography } from './theme.js';

/** WCAG 2.2 level AA: success criteria 1.4.3 and 1.4.11. */
const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Returns channels from 0 to 1. A translucent colour is composited on white, the brightest scene. */
function parseColor(color) {
  const [red, green, blue, alpha = 1] = color.startsWith('#')
    ? color.match(/\w\w/g).map((digits) => Number.parseInt(digits, 16))
    : color.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map((channel) => (channel / 255) * alpha + 1 - alpha);
}

function getLuminance(color) {
  return parseColor(color)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
    .reduce((total, channel, index) => total + channel * LUMINANCE_WEIGHTS[index], 0);
}

function getContrast(foreground, background) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrast matches the published ratio of #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each(['surface', 'sunken', 'track', 'actionTint'])('on %s', (backgroundName) => {
  test.each(Object.keys(typography))('%s text meets WCAG AA', (variant) => {
    const contrast = getContrast(typography[variant].color, colors[backgroundName]);
    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(Object.keys(tones))('the %s tone meets WCAG AA', (toneName) => {
  const { foreground, background } = tones[toneName];
  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each([
  ['action', 'surface'],
  ['action', 'sunken'],
  ['error', 'surface'],
  ['success', 'surface'],
  ['warning', 'surface'],
  ['white', 'action'],
  ['white', 'success'],
  ['white', 'worldControl'],
  ['onBrand', 'brand'],
  ['onBrandSecondary', 'brand'],
  ['onWorldSecondary', 'worldControl'],
  ['onWorldSecondary', 'worldLabel'],
  ['onWorldError', 'worldControl'],
])('%s text on %s meets WCAG AA', (foregroundName, backgroundName) => {
  const contrast = getContrast(colors[foregroundName], colors[backgroundName]);
  expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(Object.keys(brandColorPresets))('white text on the preset %s meets WCAG AA', (color) => {
  expect(getContrast(colors.white, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test('a muted icon on a surface meets WCAG AA', () => {
  expect(getContrast(colors.muted, colors.surface)).toBeGreaterThanOrEqual(MIN_ICON_CONTRAST);
});
