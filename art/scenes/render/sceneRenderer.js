/**
 * @typedef {object} View
 * @property {number[]} position
 * @property {number[]} target
 * @property {number} fieldOfView Vertical, in degrees.
 * @property {number} width
 * @property {number} height
 * @property {boolean} [usesDepth16] Renders with 16 depth bits and no multisampling.
 */

import path from 'node:path';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../../../e2e/support/chromium.js';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

/** Requests to this origin are answered from disk, so no server listens. */
const VIEWER_ORIGIN = 'http://localhost';
const VIEWER_URL = `${VIEWER_ORIGIN}/art/scenes/render/browser/viewer.html`;

async function openViewer(browser) {
  const page = await browser.newPage();
  page.on('pageerror', (error) => console.error(error));
  page.on('console', (message) => message.type() === 'error' && console.error(message.text()));
  await page.route(`${VIEWER_ORIGIN}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: path.join(REPOSITORY_DIRECTORY, pathname) });
  });
  await page.goto(VIEWER_URL, { timeout: 0 });
  return page;
}

/**
 * Renders a compiled scene in headless Chromium, with the app's own materials.
 *
 * @param {{ glb: Uint8Array, layout: object, title: string, screenColors?: string[], showsLogos?: boolean }} scene
 * @param {View[]} views
 * @returns {Promise<Buffer[]>} One PNG for each view.
 */
export async function renderSceneViews({ glb, layout, title, screenColors, showsLogos }, views) {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await openViewer(browser);
    const glbUrl = `data:model/gltf-binary;base64,${Buffer.from(glb).toString('base64')}`;
    const images = await page.evaluate(
      (parameters) => globalThis.renderViews(...parameters),
      [{ glbUrl, layout, title, screenColors, showsLogos }, views],
    );
    return images.map((image) => Buffer.from(image, 'base64'));
  } finally {
    await browser.close();
  }
}
