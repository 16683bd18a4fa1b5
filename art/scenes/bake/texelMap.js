/**
 * A square float image. Coordinates `x` and `y` are fractions of its side.
 *
 * @typedef {{ size: number, channelCount: number, texels: Float32Array }} TexelMap
 */

import { MathUtils } from 'three';
import { clampValue } from '../math/scalars.js';

/**
 * @param {(texel: { x: number, y: number, column: number, row: number }) => number[]} getTexel
 * @returns {TexelMap}
 */
export function createTexelMap(size, channelCount, getTexel) {
  const texels = new Float32Array(size * size * channelCount);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const values = getTexel({ x: (column + 0.5) / size, y: (row + 0.5) / size, column, row });
      texels.set(values, (row * size + column) * channelCount);
    }
  }
  return { size, channelCount, texels };
}

function blurAlongStride(source, stride) {
  const target = source.slice();
  for (let index = stride; index < source.length - stride; index++) {
    target[index] = (source[index - stride] + 2 * source[index] + source[index + stride]) / 4;
  }
  return target;
}

/** Returns `map` filtered with a 3 by 3 binomial kernel. */
export function blurTexelMap(map) {
  const blurredRows = blurAlongStride(map.texels, map.channelCount);
  return { ...map, texels: blurAlongStride(blurredRows, map.size * map.channelCount) };
}

/** Samples one channel with bilinear filtering, clamped to the edge. */
export function sampleTexelMap({ size, channelCount, texels }, x, y, channel = 0) {
  const texelX = clampValue(x * size - 0.5, 0, size - 1.001);
  const texelY = clampValue(y * size - 0.5, 0, size - 1.001);
  const column = Math.floor(texelX);
  const row = Math.floor(texelY);
  const offset = (row * size + column) * channelCount + channel;
  const nextRowOffset = offset + size * channelCount;
  return MathUtils.lerp(
    MathUtils.lerp(texels[offset], texels[offset + channelCount], texelX - column),
    MathUtils.lerp(texels[nextRowOffset], texels[nextRowOffset + channelCount], texelX - column),
    texelY - row,
  );
}
