import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fastCheck from 'fast-check';
import { MINUTE_MS } from '#protocol/limits.js';
import { countPeakOverlap, mergeIntervals, sumDurations } from '../../src/attendance/intervals.js';
import { buildTimeline } from '../../src/attendance/service.js';

const MAX_MINUTE_COUNT = 150;
const TIMES_MS = Array.from({ length: 2 * MAX_MINUTE_COUNT + 1 }, (_, index) => index * MINUTE_MS);

const intervalLists = fastCheck.array(
  fastCheck
    .tuple(fastCheck.nat(MAX_MINUTE_COUNT), fastCheck.nat(MAX_MINUTE_COUNT))
    .map(([start, duration]) => ({
      startMs: start * MINUTE_MS,
      endMs: (start + duration) * MINUTE_MS,
    })),
);

function assertProperty(checkIntervals) {
  fastCheck.assert(fastCheck.property(intervalLists, checkIntervals), { seed: 1 });
}

test('merged intervals count each covered minute once', () => {
  assertProperty((intervals) => {
    const coveredTimes = TIMES_MS.filter((timeMs) =>
      intervals.some(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs),
    );

    assert.equal(sumDurations(mergeIntervals(intervals)), coveredTimes.length * MINUTE_MS);
  });
});

test('countPeakOverlap equals the largest count at any minute', () => {
  assertProperty((intervals) => {
    const counts = TIMES_MS.map(
      (timeMs) =>
        intervals.filter(({ startMs, endMs }) => startMs <= timeMs && timeMs <= endMs).length,
    );

    assert.equal(countPeakOverlap(intervals), Math.max(...counts));
  });
});

test('the highest step of the timeline is the peak', () => {
  assertProperty((intervals) => {
    const counts = buildTimeline(intervals).map(({ attendeeCount }) => attendeeCount);

    assert.equal(Math.max(0, ...counts), countPeakOverlap(intervals));
  });
});

test('the timeline has at most 100 steps', () => {
  assertProperty((intervals) => assert.ok(buildTimeline(intervals).length <= 100));
});
