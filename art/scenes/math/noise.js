import { MathUtils } from 'three';
import { computeSmoothstep } from './scalars.js';

function hashCoordinates(x, y) {
  const scaledSine = Math.sin(x * 127.1 + y * 311.7) * 43758.5453;
  return scaledSine - Math.floor(scaledSine);
}

/** Returns 2D value noise between 0 and 1 on a unit lattice. */
export function sampleValueNoise(x, y) {
  const cellX = Math.floor(x);
  const cellY = Math.floor(y);
  const weightX = computeSmoothstep(0, 1, x - cellX);
  const sampleRow = (rowY) =>
    MathUtils.lerp(hashCoordinates(cellX, rowY), hashCoordinates(cellX + 1, rowY), weightX);
  return MathUtils.lerp(sampleRow(cellY), sampleRow(cellY + 1), computeSmoothstep(0, 1, y - cellY));
}

/** Returns the weighted sum of three octaves of value noise, between 0 and 1. */
export function sampleFractalNoise(x, y) {
  return (
    sampleValueNoise(x, y) * 0.55 +
    sampleValueNoise(x * 2.1 + 5, y * 2.1) * 0.3 +
    sampleValueNoise(x * 4.7, y * 4.7 + 9) * 0.15
  );
}
