import { randomUUID } from 'node:crypto';
import { scheduleEvent } from '../../server/test/support/testEvents.js';
import { createStaffedOrganisation } from '../../server/test/support/testOrganisations.js';
import { getButton, openTab } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import { failRequests, goOffline, goOnline, holdRequests } from '../support/network.js';
import { captureScreen } from './captureScreen.js';

const MANAGE_LABEL = 'Manage Kestrel Labs';
const UNKNOWN_ID = randomUUID();
const OFFLINE_TEXT = "as soon as you're back online";

/** Rows of [screenshot name, API path, tab, ...labels of the controls that open the screen]. */
const LIST_SCREENS = [
  ['notifications', '/notifications', 'Explore', 'Notifications'],
  ['past-events', '/events', 'Events', 'Hosting', 'Past events'],
  ['guests', '/events/:eventId/guests', 'Events', 'Product meetup', 'Guest list'],
  ['shared-content', '/content', 'Create', 'Browse shared'],
  ['worlds', '/location-drafts', 'Create', 'Worlds'],
  ['recordings', '/recordings', 'Create', 'Recordings'],
  ['contacts', '/contacts', 'Profile', 'Contacts'],
  ['sessions', '/me/sessions', 'Profile', 'Your sessions'],
  ['shared-recordings', '/recordings', 'Profile', 'Shared with you'],
  ['blocks', '/me/blocks', 'Profile', 'Blocked people'],
  ['members', '/organisation/members', 'Profile', MANAGE_LABEL, 'Members'],
  ['reports', '/reports', 'Profile', MANAGE_LABEL, 'Reports'],
  ['upgrade-requests', '/upgrade-requests', 'Profile', MANAGE_LABEL, 'Upgrade requests'],
  ['deletion-requests', '/deletion-requests', 'Profile', MANAGE_LABEL, 'Deletion requests'],
  ['organisation-content', '/content', 'Profile', MANAGE_LABEL, 'Content and storage'],
  ['suspensions', '/suspensions', 'Profile', MANAGE_LABEL, 'Suspended people'],
  ['audit-log', '/audit-log', 'Profile', MANAGE_LABEL, 'Audit log'],
];

/** Rows of [screenshot name, API path, deep link]. No record has UNKNOWN_ID. */
const LINKED_SCREENS = [
  ['content-item', `/content/${UNKNOWN_ID}`, `/content/${UNKNOWN_ID}`],
  ['event', `/events/${UNKNOWN_ID}`, `/event/${UNKNOWN_ID}`],
  ['event-report', `/events/${UNKNOWN_ID}/report`, `/event/${UNKNOWN_ID}/report`],
  ['recording', `/recordings/${UNKNOWN_ID}`, `/recording/${UNKNOWN_ID}`],
];

function getControl(page, name) {
  return page.getByRole('button', { name }).or(page.getByRole('tab', { name })).first();
}

function getSkeletons(page) {
  return page.getByRole('progressbar', { name: 'Loading' });
}

/** Holds the requests to `path`, then fails them. Returns the functions that end each phase. */
async function interruptRequests(page, path) {
  const stopFailing = await failRequests(page, path);
  return { stopFailing, releaseRequests: await holdRequests(page, path) };
}

async function captureLoadStates(page, name, { releaseRequests, stopFailing }) {
  const offlineText = page.getByText(OFFLINE_TEXT).filter({ visible: true }).last();
  await getSkeletons(page).first().waitFor();
  await captureScreen(page, `states-${name}-loading`);

  releaseRequests();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, `states-${name}-error`);

  stopFailing();
  await goOffline(page);
  await getButton(page, 'Try again').click();
  await offlineText.waitFor();
  await captureScreen(page, `states-${name}-offline`);

  await goOnline(page);
  await expect(offlineText).toBeHidden();
  await expect(getSkeletons(page)).toHaveCount(0);
  await captureScreen(page, `states-${name}-reconnected`);
}

async function returnToTabs(page) {
  const backButton = getButton(page, 'Back');
  await expect(async () => {
    if (await backButton.isVisible()) await backButton.click();
    expect(await page.getByRole('tablist', { name: 'Main' }).isVisible()).toBe(true);
  }).toPass();
}

test('Each list while loading, failed, offline and reconnected', async ({ openApp, server }) => {
  test.slow();
  const { admin } = await createStaffedOrganisation(server, { name: 'Kestrel Labs' });
  const { event } = await scheduleEvent(server, { host: admin });
  const page = await openApp(admin);

  for (const [name, path, tabName, ...labels] of LIST_SCREENS) {
    await test.step(name, async () => {
      await openTab(page, tabName);
      for (const label of labels.slice(0, -1)) await getControl(page, label).click();
      const lastControl = getControl(page, labels.at(-1));
      await lastControl.waitFor();
      const interruption = await interruptRequests(page, path.replace(':eventId', event.id));
      await lastControl.click();
      await captureLoadStates(page, name, interruption);
      await returnToTabs(page);
    });
  }
});

test('Each linked screen while loading, failed, offline and not found', async ({
  openApp,
  server,
}) => {
  const user = await server.createUser();
  for (const [name, path, deepLink] of LINKED_SCREENS) {
    await test.step(name, async () => {
      let interruption;
      const page = await openApp(user, {
        path: deepLink,
        async beforeLoad(newPage) {
          interruption = await interruptRequests(newPage, path);
        },
      });
      await getButton(page, 'Back').waitFor();
      await captureLoadStates(page, name, interruption);
      await page.close();
    });
  }
});
