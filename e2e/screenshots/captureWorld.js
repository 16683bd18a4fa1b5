import { drawFrame } from '../support/worldCanvas.js';
import { captureScreen } from './captureScreen.js';

export const LANDSCAPE_VIEWPORTS = [{ width: 844, height: 390 }];

/** Like `captureScreen`, with a current frame of the live session's scene. */
export async function captureWorld(page, name, viewports) {
  await drawFrame(page);
  await captureScreen(page, name, viewports);
}
