import { getButton } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import { RUNNING_CANVAS } from './support/worldCanvas.js';

function listDrawnMeshes(page) {
  return page.evaluate(() => {
    const names = [];
    window.canvasState?.scene.traverseVisible((object) => object.isMesh && names.push(object.name));
    return names;
  });
}

function getAvatarYaw(page) {
  return page.evaluate(() =>
    window.canvasState.scene.getObjectByName('shadows').geometry.attributes.instancePose.getW(0),
  );
}

test('the preview draws the selected body and outfit', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser({ avatar: null }), RUNNING_CANVAS);

  await page.getByRole('radio', { name: 'Body: Curls' }).click();
  await page.getByRole('radio', { name: 'Outfit: Hoodie' }).click();

  await expect.poll(() => listDrawnMeshes(page)).toEqual(['curls-lod0', 'hoodie-lod0', 'shadows']);
});

test('dragging the preview turns the avatar', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser({ avatar: null }), RUNNING_CANVAS);
  await expect.poll(() => listDrawnMeshes(page)).toContain('shadows');
  const initialYaw = await getAvatarYaw(page);
  const bounds = await page.getByRole('img', { name: '3D preview of your avatar' }).boundingBox();

  await page.mouse.move(100, bounds.y + 50);
  await page.mouse.down();
  await page.mouse.move(300, bounds.y + 50, { steps: 8 });
  await page.mouse.up();

  await expect.poll(() => getAvatarYaw(page)).toBeGreaterThan(initialYaw + Math.PI / 2);
});

test('an avatar edited from Profile is saved on the server', async ({ openApp, server }) => {
  const user = await server.createUser();
  const page = await openApp(user, { path: '/profile' });

  await getButton(page, 'Edit avatar').click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Samira H');
  await page.getByRole('radio', { name: 'Body: Hijab' }).click();
  await page.getByRole('radio', { name: 'Scarf colour: Teal' }).click();
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('Samira H', { exact: true })).toBeVisible();
  expect((await user.get('/me')).body).toMatchObject({
    displayName: 'Samira H',
    avatar: { bodyPreset: 'hijab', hairColor: 'hair2' },
  });
});
