/** @typedef {string | number[]} Color An sRGB hex string, or linear `[r, g, b]` with optional alpha. */

import { Color } from 'three';
import { clampValue } from './scalars.js';

export const RGB_CHANNELS = Object.freeze([0, 1, 2]);

export function toLinearColor(color) {
  return Array.isArray(color) ? color : new Color(color).toArray();
}

/** Converts one channel from linear to sRGB. */
export function encodeSrgb(value) {
  return value <= 0.0031308 ? value * 12.92 : 1.055 * value ** (1 / 2.4) - 0.055;
}

/** Converts one channel from sRGB to linear. */
export function decodeSrgb(value) {
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Interpolates in linear RGB. `weight` is clamped between 0 and 1. */
export function mixColors(startColor, endColor, weight) {
  const start = toLinearColor(startColor);
  const end = toLinearColor(endColor);
  const fraction = clampValue(weight);
  return RGB_CHANNELS.map((channel) => start[channel] + (end[channel] - start[channel]) * fraction);
}

/** Multiplies `color` by a number or by per-channel factors, and discards alpha. */
export function multiplyColor(color, factor) {
  const linearColor = toLinearColor(color);
  return RGB_CHANNELS.map(
    (channel) => linearColor[channel] * (Array.isArray(factor) ? factor[channel] : factor),
  );
}

/** Sums two linear colours. */
export function sumColors(first, second) {
  return RGB_CHANNELS.map((channel) => first[channel] + second[channel]);
}

export function applyAlpha(color, alpha) {
  return [...toLinearColor(color).slice(0, 3), alpha];
}

/** Samples ascending `[position, color]` stops, interpolating in gamma-2 space. */
export function sampleGradient(stops, position) {
  const endIndex = stops.findIndex(
    ([stopPosition], index) =>
      index > 0 && (position <= stopPosition || index === stops.length - 1),
  );
  const [startPosition, startColor] = stops[endIndex - 1];
  const [endPosition, endColor] = stops[endIndex];
  return mixColors(
    toLinearColor(startColor).map(Math.sqrt),
    toLinearColor(endColor).map(Math.sqrt),
    (position - startPosition) / (endPosition - startPosition),
  ).map((value) => value * value);
}
