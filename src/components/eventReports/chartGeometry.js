const TICK_STEPS = [1, 2, 5, 10, 20, 25, 50];
const MAX_TICK_INTERVAL_COUNT = 4;

/** Returns round counts from 0 up to at least `peakCount`. */
export function listCountTicks(peakCount) {
  const step =
    TICK_STEPS.find((candidate) => candidate * MAX_TICK_INTERVAL_COUNT >= peakCount) ??
    TICK_STEPS.at(-1);
  const intervalCount = Math.max(1, Math.ceil(peakCount / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

/**
 * Returns the SVG paths of a timeline's line and of the area below it. The line passes through the
 * middle of each step, and is level from there to both edges.
 *
 * @param {number[]} counts
 * @param {{ width: number, height: number, maxCount: number }} plot
 */
export function buildChartPaths(counts, { width, height, maxCount }) {
  const formatPoint = (x, count) =>
    `${x.toFixed(1)},${(height * (1 - count / maxCount)).toFixed(1)}`;
  const points = [
    formatPoint(0, counts[0]),
    ...counts.map((count, index) => formatPoint(((index + 0.5) * width) / counts.length, count)),
    formatPoint(width, counts.at(-1)),
  ];
  const linePath = `M${points.join(' L')}`;
  return { linePath, areaPath: `${linePath} V${height} H0 Z` };
}
