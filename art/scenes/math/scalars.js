export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Radians. Its multiples spread any number of samples evenly around a circle. */
export const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export function clampValue(value, minimum = 0, maximum = 1) {
  return Math.max(minimum, Math.min(maximum, value));
}

/** Returns the cubic Hermite step from 0 at `lowerEdge` to 1 at `upperEdge`. */
export function computeSmoothstep(lowerEdge, upperEdge, value) {
  const fraction = clampValue((value - lowerEdge) / (upperEdge - lowerEdge));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns `[0, 1, ..., count - 1]`. */
export function createRange(count) {
  return Array.from({ length: count }, (_element, index) => index);
}

/** Returns `count` evenly spaced values from `start` to `end` inclusive, or their midpoint for 1. */
export function createSteps(start, end, count) {
  if (count === 1) return [(start + end) / 2];
  return createRange(count).map((index) => start + ((end - start) * index) / (count - 1));
}
