import { clampZoom, MAX_ZOOM_SCALE, scaleZoom } from './zoomTransform.js';

const FRAME = { width: 400, height: 800, aspectRatio: 2 };
const INITIAL_ZOOM = { scale: 1, x: 0, y: 0 };
const FOCUS = { x: 300, y: 400 };

test('keeps the focused point still while zooming', () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, FOCUS, FRAME)).toEqual({ scale: 2, x: -100, y: 0 });
});

test('stops at the maximum scale', () => {
  expect(scaleZoom(INITIAL_ZOOM, 100, FOCUS, FRAME).scale).toBe(MAX_ZOOM_SCALE);
});

test('centres the image when it is zoomed out fully', () => {
  expect(scaleZoom({ scale: 3, x: 250, y: 0 }, 0, FOCUS, FRAME)).toEqual(INITIAL_ZOOM);
});

test("stops panning at the image's edge", () => {
  expect(clampZoom({ scale: 2, x: 900, y: 900 }, FRAME)).toEqual({ scale: 2, x: 200, y: 0 });
});
