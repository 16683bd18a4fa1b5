import { PASSWORD_LOCKOUT_MS, SECOND_MS } from '@rotunda/protocol/limits.js';
import { createTestClock } from '../server/test/support/testClock.js';
import { createPublishedLocation } from '../server/test/support/testLocations.js';
import { createSession, joinLocation, joinSession } from '../server/test/support/testSessions.js';
import { getButton } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import {
  createGuest,
  createHost,
  getDirectoryPortal,
  getSheet,
  joinListedSession,
  openProfileRow,
  startLiveSession,
  submitPassword,
} from './support/sessionActions.js';
import { closeSheet, joinPlaza, teleportTo, waitForWorld } from './support/worldActions.js';

const MAX_DELISTING_DELAY_MS = 5 * SECOND_MS;

test('acceptance 3: three wrong passwords disable Join for 60 s, then the right one enters', async ({
  openApp,
  server,
}) => {
  const hostPage = await openApp(await createHost(server));
  await getButton(hostPage, 'Start a session').first().click();
  await hostPage.getByRole('textbox', { name: 'Title' }).fill('Design review');
  await getButton(hostPage, 'Change location').click();
  await hostPage.getByRole('radio', { name: 'Enterprise Plaza' }).click();
  await hostPage.getByRole('tab', { name: 'Password' }).click();
  await hostPage.getByLabel('Session password').fill('teal42');
  await getButton(hostPage, 'Start session').click();
  await waitForWorld(hostPage, 'Enterprise Plaza');

  const page = await openApp(await createGuest(server), {
    beforeLoad: (newPage) => newPage.clock.install(),
  });
  await expect(page.getByRole('img', { name: 'Needs a password' })).toBeVisible();
  await getButton(page, 'Join Design review').click();
  await submitPassword(page, 'teal41');
  await expect(page.getByText("That password isn't right.")).toBeVisible();
  await submitPassword(page, 'teal43');
  await submitPassword(page, 'no');
  const countdownButton = page.getByRole('button', { name: /^Join in / });
  await expect(countdownButton).toHaveText(/1:00|0:5\d/);

  await closeSheet(page);
  await page.clock.fastForward(PASSWORD_LOCKOUT_MS / 2);
  await getButton(page, 'Join Design review').click();
  await expect(countdownButton).toBeDisabled();

  await server.advanceTime(PASSWORD_LOCKOUT_MS);
  await page.clock.fastForward(PASSWORD_LOCKOUT_MS / 2);
  await submitPassword(page, 'teal42');
  await waitForWorld(page, 'Enterprise Plaza');
  await expect(hostPage.getByText('2 people here')).toBeVisible();
});

test.describe('with a frozen clock', () => {
  test.use({ serverOptions: { clock: createTestClock({ isFrozen: true }) } });

  test('acceptance 4: a session is gone from Explore within 5 s after both users leave', async ({
    openApp,
    server,
  }) => {
    const { hostParticipant } = await startLiveSession(server);
    const guestPage = await openApp(await createGuest(server));
    await joinListedSession(guestPage);
    const observerPage = await openApp(await server.createUser());
    await expect(observerPage.getByText('Central Plaza · 2 of 100')).toBeVisible();

    await hostParticipant.leave();
    await getButton(guestPage, 'Leave').click();
    await server.advanceTime(MAX_DELISTING_DELAY_MS);

    await expect(observerPage.getByText('No live sessions', { exact: true })).toBeVisible();
  });
});

test('shows a free user the upgrade prompt without a server call @core', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createUser());
  await expect(page.getByText('No live sessions', { exact: true })).toBeVisible();
  // Explore can still be loading. No request gets a response, so the prompt cannot depend on one.
  const pendingMethods = [];
  await page.route(`${server.url}/**`, (route) => pendingMethods.push(route.request().method()));

  await getButton(page, 'Start a session').first().click();

  await expect(page.getByText('Hosting a session needs Plus or Enterprise.')).toBeVisible();
  expect(pendingMethods.filter((method) => method !== 'GET')).toEqual([]);
});

test('shows "Session full" until a participant leaves', async ({ openApp, server }) => {
  const { session } = await startLiveSession(server, { maxParticipants: 2 });
  const otherParticipant = await joinSession(await server.createUser(), session);
  const page = await openApp(await createGuest(server));

  await getButton(page, 'Join Design review').click();
  await expect(getSheet(page, 'Session full')).toBeVisible();

  await otherParticipant.leave();
  await getButton(page, 'Try again').click();
  await waitForWorld(page);
});

test('re-enters an empty persistent session from Your sessions, without its password', async ({
  openApp,
  server,
}) => {
  const host = await createHost(server);
  await createSession(host, { persistent: true, visibility: 'password', password: 'teal42' });
  const page = await openApp(host);
  await expect(page.getByText('No live sessions — start one')).toBeVisible();

  await openProfileRow(page, 'Your sessions');

  await joinListedSession(page);
});

test('loads the next page of live sessions', async ({ openApp, server }) => {
  for (let sessionIndex = 0; sessionIndex < 9; sessionIndex += 1) {
    await startLiveSession(server, { title: `Class ${sessionIndex}` });
  }
  const page = await openApp(await createGuest(server));

  await getButton(page, 'Show more sessions').click();

  await expect(page.getByRole('button', { name: /^Join Class/ })).toHaveCount(9);
});

test('searches sessions and locations, ignoring case and surrounding spaces', async ({
  openApp,
  server,
}) => {
  const { host } = await startLiveSession(server, { title: 'Kestrel stand-up' });
  await startLiveSession(server, { title: 'Sound check' });
  await createPublishedLocation(host, { name: 'Kestrel HQ' });
  const page = await openApp(await createGuest(server));

  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill(' kESTREL ');

  await expect(getButton(page, 'Join Kestrel stand-up')).toBeVisible();
  await expect(getButton(page, 'Join Kestrel HQ')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Join/ })).toHaveCount(2);
});

test('lists a client location with its participant count', async ({ openApp, server }) => {
  const owner = await createHost(server);
  const location = await createPublishedLocation(owner, { name: 'Kestrel HQ' });
  await joinLocation(owner, location.id);

  const page = await openApp(await createGuest(server));

  await expect(getButton(page, 'Join Kestrel HQ')).toBeVisible();
  await expect(page.getByText('1 person here')).toBeVisible();
});

test('the directory portal leads to the client locations that the user may see', async ({
  openApp,
  server,
}) => {
  const owner = await createHost(server, { orgId: (await server.createOrganisation()).id });
  await createPublishedLocation(owner, { name: 'Showroom' });
  await createPublishedLocation(owner, { name: 'Boardroom', scope: 'org' });
  const page = await openApp(await createGuest(server));
  await joinPlaza(page);

  await teleportTo(page, await getDirectoryPortal(page));

  const destinations = getSheet(page, 'Go to another world?').getByRole('button');
  await expect(destinations).toHaveText([/Showroom/]);
  await destinations.click();
  await waitForWorld(page, 'Showroom');
  await expect(page.getByRole('dialog')).toBeHidden();
});
