import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import { createPublishedLocation } from '../../server/test/support/testLocations.js';
import { createSession, joinSession } from '../../server/test/support/testSessions.js';
import { getButton, openTab } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import { failRequests, goOffline, holdRequests } from '../support/network.js';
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
import { captureScreen } from './captureScreen.js';

const LONG_TITLE = 'Lab safety, module 2: handling and storing solvents for new starters';
const PASSWORD_SETTINGS = {
  title: 'Q1 design review',
  locationId: PLAZA_LOCATION_IDS.enterprise,
  visibility: 'password',
  password: 'teal42',
  maxParticipants: 20,
};

/** Captures the screen once it shows `text`. */
async function captureState(page, name, text) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `sessions-${name}`);
}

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
  await captureState(page, 'explore', 'Q1 design review');
  await getButton(page, 'Join Partner expo').scrollIntoViewIfNeeded();
  await captureState(page, 'explore-worlds', 'Partner expo');

  await getButton(page, `Join ${LONG_TITLE}`).click();
  await captureState(page, 'full', 'Session full');
  await closeSheet(page);

  await getButton(page, 'Join Q1 design review').click();
  await submitPassword(page, 'teal41');
  await captureState(page, 'password-wrong', "That password isn't right.");
  await submitPassword(page, 'teal43');
  await submitPassword(page, 'teal44');
  await captureState(page, 'password-lockout', 'Join in');
  await closeSheet(page);

  await getButton(page, 'Search').click();
  await captureState(page, 'search-blank', 'Find somewhere to go');
  await page.getByRole('searchbox').fill('lab');
  await expect(getButton(page, 'Join Kestrel lab and workshop')).toBeVisible();
  await captureState(page, 'search', 'Places');
  await page.getByRole('searchbox').fill('yoga');
  await captureState(page, 'search-empty', 'No places match');
});

test('Start a session', async ({ openApp, server }) => {
  const organisation = await server.createOrganisation();
  const page = await openApp(await createHost(server, { orgId: organisation.id }));
  await captureState(page, 'explore-empty', 'No live sessions — start one');
  await getButton(page, 'Start a session').click();
  await captureState(page, 'start', 'Who can join');
  await getButton(page, 'Change location').click();
  await captureState(page, 'location-picker', 'Public plaza');
  await closeSheet(page);
  await page.getByRole('tab', { name: 'Password' }).click();
  await getButton(page, 'Start session').click();
  await captureState(page, 'start-invalid', 'The password needs');
});

test('Your sessions, their invite links and settings', async ({ openApp, server }) => {
  const host = await createHost(server, { orgId: (await server.createOrganisation()).id });
  await createSession(host, { title: LONG_TITLE, visibility: 'private', persistent: true });
  await createSession(host, { ...PASSWORD_SETTINGS, persistent: true, allowNonHostContent: true });
  const page = await openApp(host);
  await openProfileRow(page, 'Your sessions');
  await captureState(page, 'yours', 'Hosted by you');
  await getButton(page, 'Manage Q1 design review').click();
  await captureState(page, 'yours-actions', 'Invite people');
  await getButton(page, 'Invite people').click();
  await captureState(page, 'invite-links-empty', 'None yet');
  await shareInvite(page);
  await captureState(page, 'invite-links', 'Expires');
  await closeSheet(page);
  await getButton(page, 'Manage Q1 design review').click();
  await getButton(page, 'Settings').click();
  await captureState(page, 'settings', 'Who can join');
});

test('Your sessions without rows', async ({ openApp, server }) => {
  const page = await openApp(await createHost(server));
  const stopFailing = await failRequests(page, '/me/sessions');
  const releaseRequests = await holdRequests(page, '/me/sessions');
  await openProfileRow(page, 'Your sessions');
  await captureState(page, 'yours-loading', 'Your sessions');
  releaseRequests();
  await captureState(page, 'yours-error', "Your sessions didn't load");
  stopFailing();
  await getButton(page, 'Try again').click();
  await captureState(page, 'yours-empty', 'No sessions yet');
});

test('Receiving an invite', async ({ openApp, server }) => {
  const { host, session } = await startLiveSession(server, PASSWORD_SETTINGS);
  const { token, url } = await createInvite(host, session);
  const page = await openApp(await createGuest(server), { path: `/invite/${token}` });
  await captureState(page, 'invite', 'Join session');
  await host.delete(`/sessions/${session.id}`);
  await captureState(page, 'invite-unusable', "This invite doesn't work");
  await getButton(page, 'Go back').click();
  await submitInviteText(page, url.slice(0, -5));
  await captureState(page, 'invite-paste', 'That link is cut off');
  await closeSheet(page);
  await goOffline(page);
  await captureState(page, 'explore-offline', 'Live sessions need a connection');
});

test('The apartment', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser());
  await openTab(page, 'Profile');
  await captureState(page, 'profile', 'Coming soon');
  await openProfileRow(page, 'Apartment');
  await captureState(page, 'apartment-coming-soon', 'A private place of your own');
  await enableApartments(server);
  await captureState(page, 'apartment', 'Open your apartment');
  await getButton(page, 'Open your apartment').click();
  await captureState(page, 'apartment-upgrade', 'Request an upgrade');
});
