import { joinLocation } from '../server/test/support/testSessions.js';
import { getButton, waitUntilPersisted } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';

const OFFLINE_MESSAGE = "You're offline. Showing saved places.";

test("updates a plaza's count when someone joins it", async ({ openApp, server }) => {
  const page = await openApp(await server.createUser());
  await expect(page.getByLabel('Central Plaza, 0 people here')).toBeVisible();

  await joinLocation(await server.createUser());

  await expect(page.getByLabel('Central Plaza, 1 person here')).toBeVisible();
});

test('shows the banner and greyed cached plazas after an offline cold start @core', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createUser());
  await waitUntilPersisted(page, 'Central Plaza');

  await goOffline(page);
  await page.reload();

  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await expect(page.getByLabel(/Plaza, unavailable offline$/)).toHaveCount(4);
  await expect(getButton(page, 'Join Central Plaza')).toBeHidden();
});

test('loads the changes that it missed when the network returns', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser());
  await expect(getButton(page, 'Join Central Plaza')).toBeVisible();
  await goOffline(page);
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await joinLocation(await server.createUser());

  await goOnline(page);

  await expect(page.getByLabel('Central Plaza, 1 person here')).toBeVisible();
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeHidden();
});
