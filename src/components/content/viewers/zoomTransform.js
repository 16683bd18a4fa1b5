export const MAX_ZOOM_SCALE = 5;

/** @typedef {{ scale: number, x: number, y: number }} Zoom `x` and `y` offset the image's centre. */
/** @typedef {{ width: number, height: number, aspectRatio: number }} Frame The view's size and the image's shape. */

function clampOffset(offset, imageLength, frameLength) {
  'worklet';
  const limit = (imageLength - frameLength) / 2;
  return limit > 0 ? Math.min(limit, Math.max(-limit, offset)) : 0;
}

/** Keeps the image's edges from entering the frame, and centres a side that fits in it. */
export function clampZoom({ scale, x, y }, frame) {
  'worklet';
  const imageWidth = scale * Math.min(frame.width, frame.height * frame.aspectRatio);
  return {
    scale,
    x: clampOffset(x, imageWidth, frame.width),
    y: clampOffset(y, imageWidth / frame.aspectRatio, frame.height),
  };
}

/** Multiplies the scale by `factor`, keeping the image still under `point` in frame coordinates. */
export function scaleZoom(zoom, factor, point, frame) {
  'worklet';
  const scale = Math.min(MAX_ZOOM_SCALE, Math.max(1, zoom.scale * factor));
  const ratio = scale / zoom.scale;
  const focusX = point.x - frame.width / 2;
  const focusY = point.y - frame.height / 2;
  return clampZoom(
    { scale, x: focusX + (zoom.x - focusX) * ratio, y: focusY + (zoom.y - focusY) * ratio },
    frame,
  );
}
