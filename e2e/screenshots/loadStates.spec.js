import { randomUUID } from 'node:crypto';
import { scheduleEvent } from '../../server/test/support/testEvents.js';
import { createStaffedOrganisation } from '../../server/test/support/testOrganisations.js';
import { getButton, openTab } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import {
  createInvite,
  openHostedSession,
  openProfileRow,
  pressMenuTile,
  startLiveSession,
} from '../support/sessionActions.js';
import { closeSheet, openPeople } from '../support/worldActions.js';
import { captureWithText } from './captureScreen.js';
import {
  captureLoadStates,
  captureWorldSheetStates,
  interruptRequests,
  openInterruptedApp,
} from './loadStates.js';

const MANAGE_LABEL = 'Manage Kestrel Labs';
const UNKNOWN_ID = randomUUID();

/** Rows of [screenshot name, API path, tab, ...labels of the controls that open the screen]. */
const LIST_SCREENS = [
  ['notifications', '/notifications', 'Explore', 'Notifications'],
  ['events', '/events', 'Explore', 'Events'],
  ['library', '/content', 'Explore', 'Create'],
  ['past-events', '/events', 'Events', 'Hosting', 'Past events'],
  ['guests', '/events/:eventId/guests', 'Events', 'Product meetup', 'Guest list'],
  ['duplicate-event', '/events/:eventId/next-occurrence', 'Events', 'Product meetup', 'Duplicate'],
  ['invite-guests', '/events/:eventId/invite-link', 'Events', 'Product meetup', 'Invite guests'],
  ['shared-content', '/content', 'Create', 'Browse shared'],
  ['worlds', '/location-drafts', 'Create', 'Worlds'],
  ['new-world', '/location-templates', 'Create', 'Worlds', 'New world'],
  ['recordings', '/recordings', 'Create', 'Recordings'],
  ['contacts', '/contacts', 'Profile', 'Contacts'],
  ['contact-requests', '/contact-requests', 'Profile', 'Contacts', 'Requests'],
  ['sessions', '/me/sessions', 'Profile', 'Your sessions'],
  ['shared-recordings', '/recordings', 'Profile', 'Shared with you'],
  ['blocks', '/me/blocks', 'Profile', 'Blocked people'],
  ['members', '/organisation/members', 'Profile', MANAGE_LABEL, 'Members'],
  ['invitations', '/organisation/invitations', 'Profile', MANAGE_LABEL, 'Members', 'Invited'],
  ['reports', '/reports', 'Profile', MANAGE_LABEL, 'Reports'],
  ['upgrade-requests', '/upgrade-requests', 'Profile', MANAGE_LABEL, 'Upgrade requests'],
  ['deletion-requests', '/deletion-requests', 'Profile', MANAGE_LABEL, 'Deletion requests'],
  ['organisation-content', '/content', 'Profile', MANAGE_LABEL, 'Content and storage'],
  ['storage', '/organisation/storage', 'Profile', MANAGE_LABEL, 'Content and storage', 'Storage'],
  ['suspensions', '/suspensions', 'Profile', MANAGE_LABEL, 'Suspended people'],
  ['audit-log', '/audit-log', 'Profile', MANAGE_LABEL, 'Audit log'],
];

/**
 * Rows of [screenshot name, API path, deep link, ...labels of the controls that open the screen].
 * No record has UNKNOWN_ID.
 */
const LINKED_SCREENS = [
  ['content-item', `/content/${UNKNOWN_ID}`, `/content/${UNKNOWN_ID}`],
  ['event', `/events/${UNKNOWN_ID}`, `/event/${UNKNOWN_ID}`],
  ['event-report', `/events/${UNKNOWN_ID}/report`, `/event/${UNKNOWN_ID}/report`],
  ['recording', `/recordings/${UNKNOWN_ID}`, `/recording/${UNKNOWN_ID}`],
  ['editor', `/locations/${UNKNOWN_ID}/draft`, `/worlds/${UNKNOWN_ID}/edit`],
  ['own-card', '/me/card', '/profile', 'My card'],
  ['apartment', '/flags', '/profile', 'Apartment'],
  ['manage', '/administration/summary', '/profile', MANAGE_LABEL],
];

function getControl(page, name) {
  return page.getByRole('button', { name }).or(page.getByRole('tab', { name })).first();
}

async function pressControls(page, labels) {
  for (const label of labels) await getControl(page, label).click();
}

async function returnToTabs(page) {
  const backButton = getButton(page, 'Back');
  await expect(async () => {
    if (await backButton.isVisible()) await backButton.click();
    expect(await page.getByRole('tablist', { name: 'Main' }).isVisible()).toBe(true);
  }).toPass();
}

const LIST_SCREENS_BY_TAB = Map.groupBy(LIST_SCREENS, ([, , tabName]) => tabName);

for (const [tabName, screens] of LIST_SCREENS_BY_TAB) {
  test(`Each list under ${tabName} while loading, failed, offline and reconnected`, async ({
    openApp,
    server,
  }) => {
    test.slow();
    const { admin } = await createStaffedOrganisation(server, { name: 'Kestrel Labs' });
    const { event } = await scheduleEvent(server, { host: admin });
    const page = await openApp(admin);

    for (const [name, path, , ...labels] of screens) {
      await test.step(name, async () => {
        await openTab(page, tabName);
        await pressControls(page, labels.slice(0, -1));
        const lastControl = getControl(page, labels.at(-1));
        await lastControl.waitFor();
        const interruption = await interruptRequests(page, path.replace(':eventId', event.id));
        await lastControl.click();
        await captureLoadStates(page, name, interruption);
        await returnToTabs(page);
      });
    }
  });
}

test('Each linked screen while loading, failed, offline and reconnected', async ({
  openApp,
  server,
}) => {
  test.slow();
  const { admin } = await createStaffedOrganisation(server, { name: 'Kestrel Labs' });
  for (const [name, path, deepLink, ...labels] of LINKED_SCREENS) {
    await test.step(name, async () => {
      const { page, interruption } = await openInterruptedApp(openApp, admin, path, {
        path: deepLink,
      });
      await pressControls(page, labels);
      await getButton(page, 'Back').waitFor();
      await captureLoadStates(page, name, interruption);
      await page.close();
    });
  }
});

test('Each session screen while loading, failed, offline and reconnected', async ({
  openApp,
  server,
}) => {
  const { host, session } = await startLiveSession(server);
  const { token } = await createInvite(host, session);
  const { page, interruption } = await openInterruptedApp(openApp, host, `/invites/${token}`, {
    path: `/invite/${token}`,
  });
  await getButton(page, 'Back').waitFor();
  await captureLoadStates(page, 'invite', interruption);

  async function captureStatesAfter(name, path, openScreen) {
    const nextInterruption = await interruptRequests(page, path);
    await openScreen();
    await captureLoadStates(page, name, nextInterruption);
  }

  await pressControls(page, ['Back', 'Search']);
  await captureStatesAfter('search', '/locations', () => page.getByRole('searchbox').fill('plaza'));

  await pressControls(page, ['Back', 'Start a session']);
  await getButton(page, 'Change location').waitFor();
  await captureStatesAfter('location-picker', '/locations', () =>
    getButton(page, 'Change location').click(),
  );
  await closeSheet(page);

  await pressControls(page, ['Back']);
  await openProfileRow(page, 'Your sessions');
  await captureStatesAfter('invite-links', `/sessions/${session.id}/invites`, () =>
    pressControls(page, [`Manage ${session.title}`, 'Invite people']),
  );
  await closeSheet(page);
  await captureStatesAfter('session-settings', `/sessions/${session.id}`, () =>
    pressControls(page, [`Manage ${session.title}`, 'Settings']),
  );
});

test('A screen that throws while it renders', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser());
  page.removeAllListeners('console');
  await page.route(
    (url) => url.pathname === '/notifications',
    (route) => route.fulfill({ json: { items: [null], nextCursor: null } }),
  );
  await getButton(page, 'Notifications').click();
  await captureWithText(page, 'Start again', 'error-boundary');
});

test('Each sheet of World view while loading, failed and empty', async ({ openApp, server }) => {
  const { page, session, guestParticipant } = await openHostedSession({ openApp, server });
  for (const [name, path, tileLabel] of [
    ['content-picker', '/content', 'Load content'],
    ['bans', `/sessions/${session.id}/bans`, 'Removed people'],
  ]) {
    const interruption = await interruptRequests(page, path);
    await pressMenuTile(page, tileLabel);
    await captureWorldSheetStates(page, name, interruption);
    await closeSheet(page);
  }

  const { releaseRequests } = await interruptRequests(page, `/cards/${guestParticipant.user.id}`);
  await (await openPeople(page)).getByRole('button', { name: 'Tom B' }).click();
  await captureWithText(page, 'Contact details', 'states-participant-loading');
  releaseRequests();
  await captureWithText(page, "Their card didn't load", 'states-participant-error');
});
