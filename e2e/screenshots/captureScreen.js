import path from 'node:path';
import { expectAccessibleControls } from './accessibility.js';
import { drawScene } from './sceneCanvas.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const PHONE_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
export const ALL_VIEWPORTS = [...PHONE_VIEWPORTS, { width: 844, height: 390 }];
const LAYOUT_FRAME_COUNT = 4;

/** Runs in the page: waits for its images, and for the layout that follows a resize. */
async function waitUntilDrawn(frameCount) {
  await Promise.allSettled(
    [...document.images].map((image) => Object.assign(image, { loading: 'eager' }).decode()),
  );
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
  }
}

/** Saves `screenshots/<width>x<height>/<name>.png` for each viewport, and checks its controls. */
export async function captureScreen(page, name, viewports = PHONE_VIEWPORTS) {
  const originalViewport = page.viewportSize();
  for (const viewport of viewports) {
    const screenName = `${viewport.width}x${viewport.height}/${name}`;
    await page.setViewportSize(viewport);
    await page.evaluate(waitUntilDrawn, LAYOUT_FRAME_COUNT);
    await drawScene(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${screenName}.png`),
      animations: 'disabled',
    });
    await expectAccessibleControls(page, screenName);
  }
  await page.setViewportSize(originalViewport);
}

/** Like `captureScreen`, once `text` is visible. */
export async function captureWithText(page, text, name, viewports) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name, viewports);
}
