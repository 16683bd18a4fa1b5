/** @typedef {{ startMs: number, endMs: number }} Interval Both ends are included. */

/**
 * Returns disjoint intervals in order. Those that overlap, or are at most `maxGapMs` apart, become one.
 *
 * @param {Interval[]} intervals
 */
export function mergeIntervals(intervals, maxGapMs = 0) {
  const merged = [];
  for (const interval of intervals.toSorted((first, second) => first.startMs - second.startMs)) {
    const previous = merged.at(-1);
    if (previous && interval.startMs <= previous.endMs + maxGapMs) {
      previous.endMs = Math.max(previous.endMs, interval.endMs);
    } else {
      merged.push({ ...interval });
    }
  }
  return merged;
}

/** Returns the parts of `intervals` that are inside `period`. */
export function clipIntervals(intervals, period) {
  return intervals
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, period.startMs),
      endMs: Math.min(endMs, period.endMs),
    }))
    .filter(({ startMs, endMs }) => startMs <= endMs);
}

export function sumDurations(intervals) {
  return intervals.reduce((sum, { startMs, endMs }) => sum + (endMs - startMs), 0);
}

/** Returns the largest number of intervals that contain one instant. */
export function countPeakOverlap(intervals) {
  const changes = intervals
    .flatMap(({ startMs, endMs }) => [
      { timeMs: startMs, delta: 1 },
      { timeMs: endMs, delta: -1 },
    ])
    .sort((first, second) => first.timeMs - second.timeMs || second.delta - first.delta);
  let currentCount = 0;
  let peakCount = 0;
  for (const { delta } of changes) {
    currentCount += delta;
    peakCount = Math.max(peakCount, currentCount);
  }
  return peakCount;
}
