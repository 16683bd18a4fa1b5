import { addGroundRectangle } from '../kit/ground.js';
import { addCumulusCloud, addSkyDome } from '../kit/sky.js';

/** Within the camera's far plane: a triangle that crosses it gets a wrong depth and covers the walls. */
const LAWN_SIZE = 70;
const CLOUD_DIRECTIONS = [
  [-100, 12],
  [-62, 26],
  [-12, 22],
  [16, 33],
  [70, 14],
  [110, 28],
  [170, 20],
];

export const DAYLIGHT_SKY_STOPS = [
  [0, '#e9f4ff'],
  [0.1, '#c4e4ff'],
  [0.35, '#7fbcfb'],
  [1, '#3680ee'],
];

/** Adds the sky, clouds and a lawn outside each of `walls`. */
export function addDaylightView(builder, walls) {
  addSkyDome(builder, { nadirColor: '#f4f0f0' });
  for (const [bearing, elevation] of CLOUD_DIRECTIONS) {
    addCumulusCloud(builder, {
      bearing,
      elevation,
      width: 14,
      height: 5,
      litColor: '#ffffff',
      shadeColor: '#d0e0f6',
      alpha: 0.9,
      ellipseCount: 6,
    });
  }
  for (const wall of walls) {
    addGroundRectangle(wall, {
      z: -LAWN_SIZE / 2,
      width: LAWN_SIZE * 2,
      depth: LAWN_SIZE,
      color: '#8fbc5c',
    });
  }
}
