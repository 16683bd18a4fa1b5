import { createFrameTimeMonitor } from './frameTimeMonitor.js';

function repeatFrames(frameCount, frameTimeMs) {
  return new Array(frameCount).fill(frameTimeMs);
}

function isReportedSlow(frameTimesMs) {
  const onSlow = jest.fn();
  frameTimesMs.forEach(createFrameTimeMonitor(onSlow));
  return onSlow.mock.calls.length > 0;
}

test('reports four seconds at 20 frames a second', () => {
  expect(isReportedSlow(repeatFrames(80, 50))).toBe(true);
});

test('reports a slowdown that follows a minute of fast frames', () => {
  expect(isReportedSlow([...repeatFrames(3600, 16), ...repeatFrames(160, 50)])).toBe(true);
});

test('accepts a display that is limited to 30 Hz', () => {
  expect(isReportedSlow(repeatFrames(600, 33.4))).toBe(false);
});

test('ignores a single frame that is longer than the window', () => {
  expect(isReportedSlow([5000, ...repeatFrames(600, 16)])).toBe(false);
});
