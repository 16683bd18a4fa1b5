/** @typedef {{ now: () => Date }} Clock */

/** @type {Clock} */
export const systemClock = { now: () => new Date() };

/** Returns the time `offsetMs` after now. A negative `offsetMs` gives a time in the past. */
export function getTimeAfter(clock, offsetMs) {
  return new Date(clock.now().getTime() + offsetMs);
}

/** Returns the whole seconds until `deadline`, at least 1. */
export function getSecondsUntil(clock, deadline) {
  return Math.max(1, Math.ceil((deadline - clock.now()) / 1000));
}
