import { expect } from '@playwright/test';
import { getButton } from './appActions.js';
import { enableApartments, getSheet, openProfileRow, pressMenuTile } from './sessionActions.js';
import { getContentCard } from './uploadActions.js';
import { getSceneView } from './worldActions.js';

export const EXTERNAL_VIDEO_URL = 'https://video.rotunda.test/keynote.mp4';

export async function openApartment(page, server) {
  await enableApartments(server);
  await openProfileRow(page, 'Apartment');
  await getButton(page, 'Open your apartment').click();
  await expect(getSceneView(page)).toHaveAttribute('aria-busy', 'false');
}

export async function chooseStreamSource(page, sourceName) {
  await pressMenuTile(page, 'Stream');
  await getSheet(page, 'Show on a screen').getByRole('button', { name: sourceName }).click();
}

/** Picks a private or org item in the open picker, and confirms who will see it. */
export async function pickAndConfirm(page, title) {
  await getContentCard(page, title).click();
  await getButton(page, 'Show it here').click();
}

export function getStreamBanner(page) {
  return page.getByRole('toolbar', { name: 'On screen' });
}

export function getVideoState(page) {
  return page.locator('video').evaluate(({ currentTime, paused }) => ({ currentTime, paused }));
}

export async function waitUntilPlaying(page) {
  await expect.poll(() => getVideoState(page)).toMatchObject({ paused: false });
}

/** Counts the scene's meshes named `name`. */
export function countMeshes(page, name) {
  return page.evaluate(
    (meshName) => window.canvasState?.scene.getObjectsByProperty('name', meshName).length,
    name,
  );
}

/**
 * Stands in for the site of `EXTERNAL_VIDEO_URL`, with the file of a video `item`. The returned
 * object counts its requests, and `isAvailable: false` makes them fail.
 */
export async function mockVideoSite(page, item) {
  const site = { requestCount: 0, isAvailable: true };
  await page.context().route(EXTERNAL_VIDEO_URL, async (route) => {
    site.requestCount += 1;
    if (!site.isAvailable) return route.fulfill({ status: 503 });
    return route.fulfill({ response: await route.fetch({ url: item.fileUrl }) });
  });
  return site;
}
