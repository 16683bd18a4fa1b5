import { PlaneGeometry } from 'three';

export const DEFAULT_SIGN_TEXT_COLOR = '#ffffff';

const CURVE_SEGMENT_COUNT = 16;

/** Wraps a plane around a vertical cylinder whose axis is `radius` behind it. */
export function bendPlane(geometry, radius) {
  const positions = geometry.attributes.position;
  for (let index = 0; index < positions.count; index++) {
    const angle = positions.getX(index) / radius;
    positions.setX(index, radius * Math.sin(angle));
    positions.setZ(index, radius * (Math.cos(angle) - 1));
  }
}

/**
 * Creates the world-space geometry of the largest image that fits on `sign` without distortion.
 *
 * @param {import('@rotunda/protocol/layout.js').Layout['signs'][number]} sign
 * @param {number} aspectRatio The image's width divided by its height.
 */
export function createSignGeometry(sign, aspectRatio) {
  const width = Math.min(sign.width, sign.height * aspectRatio);
  const segmentCount = sign.curveRadius ? CURVE_SEGMENT_COUNT : 1;
  const geometry = new PlaneGeometry(width, width / aspectRatio, segmentCount);
  if (sign.curveRadius) bendPlane(geometry, sign.curveRadius);
  return geometry.rotateY(sign.yaw).translate(sign.x, sign.y, sign.z);
}
