/** `height` is that of the eaves. */
export const ROOM = Object.freeze({ width: 23, depth: 30, height: 6 });
const RIDGE_HEIGHT = 9.8;
export const BAY_WIDTH = 5;

export function getRoofHeight(x) {
  return RIDGE_HEIGHT - ((RIDGE_HEIGHT - ROOM.height) * Math.abs(x)) / (ROOM.width / 2);
}
