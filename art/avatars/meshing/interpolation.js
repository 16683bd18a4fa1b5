import { clampValue } from '../../scenes/math/scalars.js';

export { clampValue, computeSmoothstep } from '../../scenes/math/scalars.js';

export function mixValues(start, end, fraction) {
  return start + (end - start) * fraction;
}

/** Returns a Gaussian that is 1 at `center` and 1/e at a distance of `width`. */
export function computeGaussian(value, center, width) {
  return Math.exp(-(((value - center) / width) ** 2));
}

const PROFILE_INTERVAL_COUNT = 400;
const PROFILE_BLUR_PASS_COUNT = 3;

function interpolateControlPoints(controlPoints, input) {
  const startIndex = controlPoints
    .slice(0, -1)
    .findLastIndex(([pointInput]) => pointInput <= input);
  const [startInput, startOutput] = controlPoints[startIndex];
  const [endInput, endOutput] = controlPoints[startIndex + 1];
  return mixValues(startOutput, endOutput, (input - startInput) / (endInput - startInput));
}

function applyBoxFilter(samples, radius) {
  return samples.map((_sample, sampleIndex) => {
    let sum = 0;
    for (let offset = -radius; offset <= radius; offset++) {
      sum += samples[clampValue(sampleIndex + offset, 0, samples.length - 1)];
    }
    return sum / (2 * radius + 1);
  });
}

/**
 * Returns a smoothed piecewise linear function, constant outside its control points.
 *
 * @param {[number, number][]} controlPoints Input and output pairs, by ascending input.
 * @param {number} blurRadius Box filter radius, in 400ths of the input range.
 */
export function createProfile(controlPoints, blurRadius = 10) {
  const [firstInput] = controlPoints[0];
  const [lastInput] = controlPoints.at(-1);
  let samples = Float64Array.from({ length: PROFILE_INTERVAL_COUNT + 1 }, (_sample, sampleIndex) =>
    interpolateControlPoints(
      controlPoints,
      mixValues(firstInput, lastInput, sampleIndex / PROFILE_INTERVAL_COUNT),
    ),
  );
  for (let passIndex = 0; passIndex < PROFILE_BLUR_PASS_COUNT; passIndex++) {
    samples = applyBoxFilter(samples, blurRadius);
  }

  return (input) => {
    const position =
      clampValue((input - firstInput) / (lastInput - firstInput)) * PROFILE_INTERVAL_COUNT;
    const sampleIndex = Math.min(Math.floor(position), PROFILE_INTERVAL_COUNT - 1);
    return mixValues(samples[sampleIndex], samples[sampleIndex + 1], position - sampleIndex);
  };
}
