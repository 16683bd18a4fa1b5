import sharp from 'sharp';
import { requestFile } from '../server/test/support/testContent.js';
import {
  addItems,
  buildItem,
  createLocationDraft,
  createPublishedLocation,
} from '../server/test/support/testLocations.js';
import { createSession } from '../server/test/support/testSessions.js';
import { getButton, waitUntilPersisted } from './support/appActions.js';
import {
  addItem,
  dragSelectedItem,
  getSavedItems,
  getSelectedItemPoint,
  getSelectionLabel,
  openEditor,
  openWorlds,
  submitPublishForm,
} from './support/editorActions.js';
import { expect, test } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';
import { getSheet } from './support/sessionActions.js';
import { dragFingers } from './support/touchActions.js';
import { LOW_RESOLUTION_CANVAS } from './support/worldCanvas.js';

async function openNewDraft({ openApp, server }, attributes, appOptions) {
  const owner = await server.createUser({ tier: 'plus' });
  const draft = await createLocationDraft(owner, attributes);
  const page = await openEditor(openApp, owner, draft, appOptions);
  return { page, owner, draft, getProps: () => getSavedItems(page, owner, draft) };
}

test('arranges a prop by touch and with the panel', async ({ openApp, server }) => {
  const { page, getProps } = await openNewDraft({ openApp, server });
  await addItem(page, 'Objects', 'Partition');
  const [initialProp] = await getProps();

  await test.step('a tap selects it', async () => {
    const { x, y } = await getSelectedItemPoint(page);
    await getButton(page, 'Done').click();
    await page.mouse.click(x, y);
    await expect(getSelectionLabel(page)).toContainText('Partition');
  });

  await test.step('a drag moves it along the grid', async () => {
    await dragSelectedItem(page, -60, 0);
    await expect.poll(async () => (await getProps())[0].x).toBeLessThan(initialProp.x - 1);
    expect(Math.abs((await getProps())[0].x % 0.25)).toBe(0);
  });

  await test.step('one undo reverts the whole drag', async () => {
    await getButton(page, 'Undo').click();
    await expect.poll(getProps).toEqual([initialProp]);
  });

  await test.step('two fingers scale and rotate it', async () => {
    const start = await getSelectedItemPoint(page);
    const liftFingers = await dragFingers(page, [
      { start, offset: { x: 0, y: 0 } },
      { start: { ...start, x: start.x + 50 }, offset: { x: 80, y: 130 } },
    ]);
    await liftFingers();
    await expect.poll(async () => (await getProps())[0].scale).toBeGreaterThan(1.1);
    expect((await getProps())[0].yaw).toBeLessThan(0);
  });

  await test.step('Duplicate and Remove change the number of copies', async () => {
    await getButton(page, 'Duplicate').click();
    await expect.poll(getProps).toHaveLength(2);
    await getButton(page, 'Remove').click();
    await expect.poll(getProps).toHaveLength(1);
  });
});

test('the walk-through applies placed seats and outfit regions', async ({ openApp, server }) => {
  const items = [buildItem('outfitRegion', { z: 19.5 }), buildItem('prop', { z: 17 })];
  const { page } = await openNewDraft({ openApp, server }, { items });

  await getButton(page, 'Walk through').click();
  await expect(page.getByText('Lab · lab coat')).toBeVisible();

  // The chair is straight ahead of the spawn point.
  await page.mouse.click(195, 525);
  await expect(page.getByText('Seated')).toBeVisible();
});

test('keeps offline changes through a restart, and sends them on the next start with a connection', async ({
  openApp,
  server,
}) => {
  const { page, getProps } = await openNewDraft({ openApp, server });
  await waitUntilPersisted(page, 'spawnPoints');
  await goOffline(page);
  await addItem(page, 'Objects', 'Lectern');

  await page.reload();
  await expect(page.getByText('Changes are saved on this phone.')).toBeVisible();
  await goOnline(page);
  await page.reload();

  expect(await getProps()).toMatchObject([{ propId: 'lectern' }]);
});

test('lets the user choose the version after a stale save', async ({ openApp, server }) => {
  const { page, owner, draft, getProps } = await openNewDraft({ openApp, server });
  await goOffline(page);
  await addItem(page, 'Objects', 'Lectern');
  await page.getByText('Changes are saved on this phone.').waitFor();
  await addItems(owner, draft, [buildItem('prop', { propId: 'sofa' })]);

  await goOnline(page);
  await page.getByRole('button', { name: 'Use the other version' }).click();
  await page.getByText('Draft saved').waitFor();
  await addItem(page, 'Objects', 'Banner');

  await expect.poll(getProps).toMatchObject([{ propId: 'sofa' }, { propId: 'banner' }]);
});

test("draws 60 chairs as one mesh, and publishes the camera's view as the cover", async ({
  openApp,
  server,
}) => {
  const items = Array.from({ length: 60 }, (_value, index) =>
    buildItem('prop', { x: (index % 6) - 2.5, z: 16 - Math.floor(index / 6) }),
  );
  const { page, owner, draft } = await openNewDraft(
    { openApp, server },
    { items },
    LOW_RESOLUTION_CANVAS,
  );
  const getInstanceCounts = () =>
    page.evaluate(() =>
      window.canvasState?.scene.getObjectsByProperty('name', 'prop').map(({ count }) => count),
    );
  await expect.poll(getInstanceCounts).toEqual([60]);

  await submitPublishForm(page, 'Public');
  await page.getByText('Kestrel HQ is published').waitFor();

  const { coverUrl } = (await owner.get(`/locations/${draft.id}`)).body;
  const { entropy } = await sharp((await requestFile(coverUrl)).body).stats();
  expect(coverUrl).toContain(draft.id);
  expect(entropy, 'a blank image has an entropy of 0').toBeGreaterThan(4);
});

test('names the session that uses a world before deleting it', async ({ openApp, server }) => {
  const owner = await server.createUser({ tier: 'plus' });
  await createSession(owner, { locationId: (await createPublishedLocation(owner)).id });
  const page = await openApp(owner);
  await openWorlds(page);

  await getButton(page, 'More for Kestrel HQ').click();
  await getButton(page, 'Delete world').click();
  await getButton(page, 'Delete').click();

  await expect(getSheet(page, 'Still in use')).toContainText('Design review');
  await getButton(page, 'Delete anyway').click();
  await expect(page.getByText('Build a world of your own')).toBeVisible();
});
