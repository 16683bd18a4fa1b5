import path from 'node:path';
import { expect } from '@playwright/test';
import { maxFontScales } from '../../src/global/theme.js';
import { getButton } from '../support/appActions.js';
import { getSheet } from '../support/sessionActions.js';
import { expectAccessibleControls } from './accessibility.js';
import { drawScene } from './sceneCanvas.js';
import { expectLegibleText } from './textLayout.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const SMALL_VIEWPORT = { width: 360, height: 640 };
const PHONE_VIEWPORTS = [{ width: 390, height: 844 }, SMALL_VIEWPORT];
export const ALL_VIEWPORTS = [...PHONE_VIEWPORTS, { width: 844, height: 390 }];
const KEYBOARD_HEIGHT = 270;
/** A loading state leaves its images pending, so the wait for them has a timeout. */
const DRAW_OPTIONS = { frameCount: 4, imageTimeoutMs: 3000 };

/** Runs in the page: waits for its images, and for the layout that follows a resize. */
async function waitUntilDrawn({ frameCount, imageTimeoutMs }) {
  const decodings = [...document.images].map((image) =>
    Object.assign(image, { loading: 'eager' }).decode(),
  );
  const timeout = new Promise((resolve) => setTimeout(resolve, imageTimeoutMs));
  await Promise.race([Promise.allSettled(decodings), timeout]);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
  }
}

async function saveScreenshot(page, screenName) {
  await page.evaluate(waitUntilDrawn, DRAW_OPTIONS);
  await drawScene(page);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${screenName}.png`),
    animations: 'disabled',
  });
  await expectAccessibleControls(page, screenName);
  await expectLegibleText(page, screenName);
}

async function captureLargeText(page, name) {
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.evaluate((scale) => window.setFontScale(scale), maxFontScales.text);
  await saveScreenshot(page, `large-text/${name}`);
  await page.evaluate(() => window.setFontScale(1));
}

/** Focuses the screen's last text field, if it has one, in the space that a keyboard leaves. */
async function captureOpenKeyboard(page, name) {
  const fields = page.getByRole('textbox').or(page.getByRole('searchbox'));
  const lastField = fields.and(page.locator(':read-write')).last();
  if ((await lastField.count()) === 0) return;

  await page.setViewportSize(SMALL_VIEWPORT);
  await lastField.focus();
  await page.setViewportSize({
    ...SMALL_VIEWPORT,
    height: SMALL_VIEWPORT.height - KEYBOARD_HEIGHT,
  });
  await page.evaluate(waitUntilDrawn, DRAW_OPTIONS);
  await page.evaluate(() => window.setKeyboardVisible(true));
  await expect.soft(lastField, `the focused field in ${name}`).toBeInViewport({ ratio: 0.99 });
  await saveScreenshot(page, `keyboard/${name}`);
  await page.evaluate(() => window.setKeyboardVisible(false));
  await lastField.blur();
}

/**
 * Saves `screenshots/<variant>/<name>.png`, and checks its controls and texts. The variants are
 * `<width>x<height>` for each viewport, then `large-text` and `keyboard` on the small phone.
 */
export async function captureScreen(page, name, viewports = PHONE_VIEWPORTS) {
  const originalViewport = page.viewportSize();
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await saveScreenshot(page, `${viewport.width}x${viewport.height}/${name}`);
  }
  await captureLargeText(page, name);
  await captureOpenKeyboard(page, name);
  await page.setViewportSize(originalViewport);
}

/** Like `captureScreen`, once `text` is visible. */
export async function captureWithText(page, text, name, viewports) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name, viewports);
}

/** Captures the confirmation that is open, then presses its `answerLabel` button. */
export async function captureConfirmation(page, title, name, answerLabel = 'Cancel') {
  const sheet = getSheet(page, title);
  await sheet.waitFor();
  await captureScreen(page, `confirm-${name}`);
  await getButton(sheet, answerLabel).click();
}
