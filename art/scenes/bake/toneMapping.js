import { RGB_CHANNELS } from '../math/colors.js';

const SHOULDER_START = 0.65;
const SHOULDER_RANGE = 1 - SHOULDER_START;
const PER_CHANNEL_WEIGHT = 0.6;

function applyShoulder(value) {
  if (value < SHOULDER_START) return value;
  return SHOULDER_START + SHOULDER_RANGE * Math.tanh((value - SHOULDER_START) / SHOULDER_RANGE);
}

/** Compresses linear RGB to at most 1, blending a per-channel curve with its hue-preserving form. */
export function applyToneMapping(color) {
  const peak = Math.max(color[0], color[1], color[2], Number.EPSILON);
  const peakScale = applyShoulder(peak) / peak;
  return RGB_CHANNELS.map(
    (channel) =>
      PER_CHANNEL_WEIGHT * applyShoulder(color[channel]) +
      (1 - PER_CHANNEL_WEIGHT) * color[channel] * peakScale,
  );
}
