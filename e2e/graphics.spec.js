import { streamUrl } from '../server/test/support/testPresenting.js';
import { buildParticipant } from '../src/testing/worldFixtures.js';
import { getButton, openTab } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import { EXTERNAL_VIDEO_URL } from './support/presentingActions.js';
import { joinListedSession, openProfileRow, startLiveSession } from './support/sessionActions.js';
import { closeSheet, joinPlaza } from './support/worldActions.js';
import { RUNNING_CANVAS, TINY_CANVAS, drawFrame } from './support/worldCanvas.js';

/** Runs in the page: returns the number of frames drawn while the world advances by one second. */
async function countFramesInOneSecond() {
  const { clock } = window.liveWorld;
  const { render } = window.canvasState.gl.info;
  const firstFrameIndex = render.frame;
  const endTimeSeconds = clock.timeSeconds + 1;
  while (clock.timeSeconds < endTimeSeconds) await new Promise(requestAnimationFrame);
  return render.frame - firstFrameIndex;
}

/** Runs in the page. Each drawn avatar has one shadow. */
function readFrameContent() {
  const { scene } = window.canvasState;
  return {
    avatarCount: scene.getObjectByName('shadows').geometry.instanceCount,
    hasReflection: scene.getObjectByName('landmarkReflection').visible,
  };
}

/** Runs in the page. React Native for Web derives AppState from the page's visibility. */
function setVisibilityState(value) {
  Object.defineProperty(document, 'visibilityState', { value, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

test('low graphics draws 30 of 50 avatars and no reflection', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), TINY_CANVAS);
  await openProfileRow(page, 'Graphics');
  await page.getByRole('radio', { name: /^Low/ }).click();
  await closeSheet(page);
  await openTab(page, 'Explore');
  await joinPlaza(page);

  const updated = Array.from({ length: 50 }, (_value, index) => buildParticipant(index));
  await page.evaluate((payload) => window.liveWorld.applyEvent('participants', payload), {
    updated,
    removedIndexes: [],
  });

  await drawFrame(page);
  expect(await page.evaluate(readFrameContent)).toEqual({ avatarCount: 30, hasReflection: false });
});

test('draws only while the world is visible', async ({ openApp, server }) => {
  const { hostParticipant } = await startLiveSession(server);
  await streamUrl(hostParticipant, EXTERNAL_VIDEO_URL);
  const page = await openApp(await server.createUser(), RUNNING_CANVAS);
  await joinListedSession(page);
  await drawFrame(page);

  await getButton(page, 'Open full screen').click();
  expect(await page.evaluate(countFramesInOneSecond), 'behind a full-screen view').toBe(0);

  await getButton(page, 'Close full screen').click();
  expect(await page.evaluate(countFramesInOneSecond), 'visible').toBeGreaterThan(0);

  await page.evaluate(setVisibilityState, 'hidden');
  expect(await page.evaluate(countFramesInOneSecond), 'in the background').toBe(0);
});
