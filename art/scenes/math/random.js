import { Vector3 } from 'three';
import { multiplyColor } from './colors.js';

/** Creates a Mulberry32 generator. Equal seeds give equal sequences, so builds are deterministic. */
export function createRandom(seed) {
  let state = seed;

  /** Returns a uniform value from `minimum` up to, but excluding, `maximum`. */
  function getNumber(minimum = 0, maximum = 1) {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), 1 | state);
    hash = (hash + Math.imul(hash ^ (hash >>> 7), 61 | hash)) ^ hash;
    return minimum + (((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32) * (maximum - minimum);
  }

  function pickItem(items) {
    return items[Math.floor(getNumber(0, items.length))];
  }

  /** Returns a unit vector that is uniformly distributed over the sphere. */
  function getDirection() {
    const y = getNumber(-1, 1);
    return new Vector3().setFromCylindricalCoords(
      Math.sqrt(1 - y * y),
      getNumber(0, 2 * Math.PI),
      y,
    );
  }

  /** Darkens `color` by a random fraction of at most `maxFraction`. */
  function darkenColor(color, maxFraction = 0.08) {
    return multiplyColor(color, 1 - getNumber(0, maxFraction));
  }

  return { getNumber, pickItem, getDirection, darkenColor };
}
