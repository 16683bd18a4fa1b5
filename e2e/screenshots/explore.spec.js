import { joinLocation } from '../../server/test/support/testSessions.js';
import { getButton } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import { failRequests, goOffline, holdRequests } from '../support/network.js';
import { captureScreen } from './captureScreen.js';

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

test('Explore while loading', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), {
    beforeLoad: (newPage) => holdRequests(newPage, '/locations'),
  });
  await expect(page.getByRole('heading', { name: 'Plazas' })).toBeVisible();
  await captureScreen(page, 'explore-loading');
});

test('Explore after a server error', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), {
    beforeLoad: (newPage) => failRequests(newPage, '/locations'),
  });
  await expect(page.getByText("The plazas didn't load")).toBeVisible();
  await captureScreen(page, 'explore-error');
});
