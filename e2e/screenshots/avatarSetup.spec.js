import { getButton } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import { failRequests } from '../support/network.js';
import { captureScreen } from './captureScreen.js';
import { openAppWithPendingDownloads } from './loadStates.js';
import { LONG_NAME } from './sampleText.js';
import { SCENE_CANVAS, waitForModel } from './sceneCanvas.js';

const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('Avatar setup on the first run', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser({ avatar: null }), SCENE_CANVAS);
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ana K');
  await selectOption(page, 'Body: Long waves');
  await selectOption(page, 'Skin tone: Medium');
  await selectOption(page, 'Outfit: Blazer');
  await waitForModel(page);
  await captureScreen(page, 'avatarSetup');

  await selectOption(page, 'Outfit colour: Blue');
  await captureScreen(page, 'avatarSetup-outfit');
});

test('Avatar editing with a failed save', async ({ openApp, server }) => {
  const user = await server.createUser({
    displayName: LONG_NAME,
    avatar: { outfitId: 'knit', outfitColor: 'color2' },
  });
  const page = await openApp(user, { path: '/profile', ...SCENE_CANVAS });
  await failRequests(page, '/me/avatar');
  await getButton(page, 'Edit avatar').click();
  await selectOption(page, 'Body: Hijab');
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await waitForModel(page);
  await captureScreen(page, 'avatarSetup-saveError');
});

test('Avatar setup while the meshes load, and after they fail', async ({ openApp, server }) => {
  const user = await server.createUser({ avatar: null });
  const { page, abortDownloads } = await openAppWithPendingDownloads(openApp, user, /\.glb/);
  await expect(page.getByLabel('Loading the 3D preview')).toBeVisible();
  await captureScreen(page, 'avatarSetup-loading');

  abortDownloads();
  await getButton(page, 'Save and explore').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'avatarSetup-errors');
});
