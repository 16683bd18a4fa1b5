import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import { createPublishedLocation } from '../../server/test/support/testLocations.js';
import { createSession, joinSession } from '../../server/test/support/testSessions.js';
import { getButton } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import {
  createGuest,
  createHost,
  createInvite,
  enableApartments,
  openProfileRow,
  shareInvite,
  startLiveSession,
  submitInviteText,
  submitPassword,
} from '../support/sessionActions.js';
import { closeSheet } from '../support/worldActions.js';
import { captureWithText } from './captureScreen.js';

const LONG_TITLE = 'Lab safety, module 2: handling and storing solvents for new starters';
const PASSWORD_SETTINGS = {
  title: 'Q1 design review',
  locationId: PLAZA_LOCATION_IDS.enterprise,
  visibility: 'password',
  password: 'teal42',
  maxParticipants: 20,
};

test('Explore with sessions, their refusals and search', async ({ openApp, server }) => {
  const organisation = await server.createOrganisation({ name: 'Kestrel Labs' });
  const owner = await createHost(server, { orgId: organisation.id });
  await createPublishedLocation(owner, {
    name: 'Kestrel lab and workshop',
    templateId: 'workshop',
  });
  await createPublishedLocation(owner, { name: 'Partner expo' });
  const { session } = await startLiveSession(server, {
    title: LONG_TITLE,
    locationId: PLAZA_LOCATION_IDS.education,
    maxParticipants: 2,
  });
  await joinSession(await server.createUser(), session);
  await startLiveSession(server, PASSWORD_SETTINGS);
  const page = await openApp(await createGuest(server));
  await captureWithText(page, 'Q1 design review', 'sessions-explore');
  await getButton(page, 'Join Partner expo').scrollIntoViewIfNeeded();
  await captureWithText(page, 'Partner expo', 'sessions-explore-worlds');

  await getButton(page, `Join ${LONG_TITLE}`).click();
  await captureWithText(page, 'Session full', 'sessions-full');
  await closeSheet(page);

  await getButton(page, 'Join Q1 design review').click();
  await submitPassword(page, 'teal41');
  await captureWithText(page, "That password isn't right.", 'sessions-password-wrong');
  await submitPassword(page, 'teal43');
  await submitPassword(page, 'teal44');
  await captureWithText(page, 'Join in', 'sessions-password-lockout');
  await closeSheet(page);

  await getButton(page, 'Search').click();
  await captureWithText(page, 'Find somewhere to go', 'sessions-search-blank');
  await page.getByRole('searchbox').fill('lab');
  await expect(getButton(page, 'Join Kestrel lab and workshop')).toBeVisible();
  await captureWithText(page, 'Places', 'sessions-search');
  await page.getByRole('searchbox').fill('yoga');
  await captureWithText(page, 'Nothing matches', 'sessions-search-empty');
});

test('Start a session', async ({ openApp, server }) => {
  const organisation = await server.createOrganisation();
  const page = await openApp(await createHost(server, { orgId: organisation.id }));
  await getButton(page, 'Start a session').first().click();
  await captureWithText(page, 'Who can join', 'sessions-start');
  await page.getByRole('tab', { name: 'Password' }).click();
  await getButton(page, 'Start session').click();
  await captureWithText(page, 'The password needs', 'sessions-start-invalid');
});

test('Your sessions, their invite links and settings', async ({ openApp, server }) => {
  const host = await createHost(server, { orgId: (await server.createOrganisation()).id });
  await createSession(host, { title: LONG_TITLE, visibility: 'private', persistent: true });
  await createSession(host, { ...PASSWORD_SETTINGS, persistent: true, allowNonHostContent: true });
  const page = await openApp(host);
  await openProfileRow(page, 'Your sessions');
  await captureWithText(page, 'Hosted by you', 'sessions-yours');
  await getButton(page, 'Manage Q1 design review').click();
  await captureWithText(page, 'Invite people', 'sessions-yours-actions');
  await getButton(page, 'Invite people').click();
  await shareInvite(page);
  await captureWithText(page, 'Expires', 'sessions-invite-links');
  await closeSheet(page);
  await getButton(page, 'Manage Q1 design review').click();
  await getButton(page, 'Settings').click();
  await captureWithText(page, 'Who can join', 'sessions-settings');
});

test('Receiving an invite', async ({ openApp, server }) => {
  const { host, session } = await startLiveSession(server, PASSWORD_SETTINGS);
  const { token, url } = await createInvite(host, session);
  const page = await openApp(await createGuest(server), { path: `/invite/${token}` });
  await captureWithText(page, 'Join session', 'sessions-invite');
  await host.delete(`/sessions/${session.id}`);
  await captureWithText(page, "This invite doesn't work", 'sessions-invite-unusable');
  await getButton(page, 'Go back').click();
  await submitInviteText(page, url.slice(0, -5));
  await captureWithText(page, 'That link is cut off', 'sessions-invite-paste');
});

test('The apartment', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser());
  await openProfileRow(page, 'Apartment');
  await captureWithText(page, 'A private place of your own', 'sessions-apartment-coming-soon');
  await enableApartments(server);
  await captureWithText(page, 'Open your apartment', 'sessions-apartment');
  await getButton(page, 'Open your apartment').click();
  await captureWithText(page, 'Request an upgrade', 'sessions-apartment-upgrade');
});
