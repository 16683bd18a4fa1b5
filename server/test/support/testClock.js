/** A clock that a test can move forward. It also runs in real time, unless `isFrozen` is set. */
export function createTestClock({ isFrozen = false } = {}) {
  const startTimeMs = Date.now();
  let offsetMs = 0;
  return {
    now: () => new Date((isFrozen ? startTimeMs : Date.now()) + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}
