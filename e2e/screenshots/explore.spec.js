import { readFile } from 'node:fs/promises';
import { createPublishedLocation } from '../../server/test/support/testLocations.js';
import { createStaffedOrganisation } from '../../server/test/support/testOrganisations.js';
import { joinLocation } from '../../server/test/support/testSessions.js';
import { getButton } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import { goOffline } from '../support/network.js';
import { captureScreen, captureWithText } from './captureScreen.js';
import { openInterruptedApp } from './loadStates.js';

const COVER_URL = new URL('../../server/assets/scenes/creative/cover.jpg', import.meta.url);

test('Explore, online and offline', async ({ openApp, server }) => {
  await joinLocation(await server.createUser());
  await joinLocation(await server.createUser());
  const page = await openApp(await server.createUser());
  await expect(getButton(page, 'Join Central Plaza')).toBeVisible();
  await captureScreen(page, 'explore');

  await goOffline(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'explore-offline');
});

test('Explore while loading, and after a server error', async ({ openApp, server }) => {
  const { page, interruption } = await openInterruptedApp(
    openApp,
    await server.createUser(),
    '/locations',
  );
  await expect(page.getByRole('heading', { name: 'Plazas' })).toBeVisible();
  await captureScreen(page, 'explore-loading');

  interruption.releaseRequests();
  await captureWithText(page, "The plazas didn't load", 'explore-error');
});

test("Explore with the cover of an organisation's own world", async ({ openApp, server }) => {
  const { admin, member } = await createStaffedOrganisation(server, { name: 'مختبرات الصقر' });
  const cover = await readFile(COVER_URL);
  await createPublishedLocation(admin, {
    name: '東京オフィスの新製品発表会場',
    scope: 'org',
    cover,
  });
  const page = await openApp(member);
  const coverImage = page.locator('img[src*="/files/"]');
  await coverImage.evaluate((image) => image.scrollIntoView({ block: 'center' }));
  await expect.poll(() => coverImage.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await captureScreen(page, 'explore-organisation-world');
});
