/** Above the 33 ms of a display that a power saving mode limits to 30 Hz. */
const MAX_FRAME_TIME_MS = 40;
const SAMPLE_WINDOW_MS = 4000;
const MIN_SAMPLE_COUNT = 10;

/**
 * Returns `addFrameTime(frameTimeMs)`. It calls `onSlow` after each window of samples whose median
 * exceeds `MAX_FRAME_TIME_MS`, so single long frames, as for compiling a shader, have no effect.
 */
export function createFrameTimeMonitor(onSlow) {
  let elapsedMs = 0;
  let sampleCount = 0;
  let slowSampleCount = 0;

  return function addFrameTime(frameTimeMs) {
    elapsedMs += frameTimeMs;
    sampleCount += 1;
    if (frameTimeMs > MAX_FRAME_TIME_MS) slowSampleCount += 1;
    if (elapsedMs < SAMPLE_WINDOW_MS || sampleCount < MIN_SAMPLE_COUNT) return;

    if (slowSampleCount > sampleCount / 2) onSlow();
    elapsedMs = 0;
    sampleCount = 0;
    slowSampleCount = 0;
  };
}
