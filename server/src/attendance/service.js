import { getEntryTime } from '#protocol/events.js';
import { MINUTE_MS } from '#protocol/limits.js';
import { getPublicProfile } from '../users/publicProfile.js';
import { clipIntervals, countPeakOverlap, mergeIntervals, sumDurations } from './intervals.js';
import { findAttendees } from './queries.js';

const ERASED_PROFILE = { displayName: 'Deleted account', avatar: null };
const MAX_TIMELINE_STEP_COUNT = 100;

/** A session that is empty for less than this, as during a restart, is still running. */
const MAX_OVERRUN_GAP_MS = MINUTE_MS;

/**
 * Attendance counts from when guests can enter until `endsAt`, or until an overrunning session
 * empties. That omits a host's rehearsal and later visits.
 */
function getCountedPeriod(event, intervals) {
  const endsAtMs = event.endsAt.getTime();
  const overrun = mergeIntervals(intervals, MAX_OVERRUN_GAP_MS).find(
    ({ startMs, endMs }) => startMs < endsAtMs && endsAtMs < endMs,
  );
  return { startMs: getEntryTime(event).getTime(), endMs: overrun?.endMs ?? endsAtMs };
}

/** Returns one entry for each person who attended, by name. `intervals` are disjoint and in order. */
export async function listAttendees({ database }, event) {
  const rows = await findAttendees(database, event.id);
  const period = getCountedPeriod(
    event,
    rows.flatMap(({ intervals }) => intervals),
  );
  return rows
    .map((row) => {
      const intervals = mergeIntervals(clipIntervals(row.intervals, period));
      return {
        ...row,
        ...(row.userId ? getPublicProfile(row) : ERASED_PROFILE),
        isHost: row.userId === event.hostId,
        intervals,
        minuteCount: Math.round(sumDurations(intervals) / MINUTE_MS),
      };
    })
    .filter(({ intervals }) => intervals.length > 0)
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}

/** Divides the attended time into equal steps of whole minutes, and returns the peak of each. */
export function buildTimeline(intervals) {
  const occupiedPeriods = mergeIntervals(intervals);
  if (occupiedPeriods.length === 0) return [];
  const firstMs = Math.floor(occupiedPeriods[0].startMs / MINUTE_MS) * MINUTE_MS;
  const spanMs = occupiedPeriods.at(-1).endMs + 1 - firstMs;
  const stepMs = Math.ceil(spanMs / MAX_TIMELINE_STEP_COUNT / MINUTE_MS) * MINUTE_MS;
  return Array.from({ length: Math.ceil(spanMs / stepMs) }, (_, stepIndex) => {
    const startMs = firstMs + stepIndex * stepMs;
    const stepIntervals = clipIntervals(intervals, { startMs, endMs: startMs + stepMs - 1 });
    return {
      startsAt: new Date(startMs),
      endsAt: new Date(startMs + stepMs),
      attendeeCount: countPeakOverlap(stepIntervals),
    };
  });
}
