import { getWorldState } from '../support/worldActions.js';
import { captureScreen } from './captureScreen.js';
import { waitForObjects } from './sceneCanvas.js';

/** Like `captureScreen`, once every sign and screen of the live session's scene has its picture. */
export async function captureWorld(page, name, viewports) {
  const { signs, screens } = (await getWorldState(page)).layout;
  await waitForObjects(page, 'sign', signs.length);
  await waitForObjects(page, 'screen', screens.length);
  await captureScreen(page, name, viewports);
}
