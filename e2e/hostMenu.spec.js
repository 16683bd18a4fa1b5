import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import { requestJoin } from '../server/test/support/testSessions.js';
import { getButton } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import {
  createGuest,
  joinListedSession,
  openHostedSession,
  pressMenuTile,
  startLiveSession,
} from './support/sessionActions.js';
import { openMenu, openPeople, waitForWorld } from './support/worldActions.js';

test('acceptance 5: a non-host has no location option, and a forced call is forbidden', async ({
  openApp,
  server,
}) => {
  const { session } = await startLiveSession(server, { allowNonHostLocation: false });
  const nonHost = await createGuest(server);
  const page = await openApp(nonHost);
  await joinListedSession(page);

  const menu = await openMenu(page);
  const response = await nonHost
    .patch(`/sessions/${session.id}`)
    .send({ locationId: PLAZA_LOCATION_IDS.creative });

  await expect(getButton(menu, 'Leave')).toBeVisible();
  await expect(getButton(menu, 'Location')).toHaveCount(0);
  expect([response.status, response.body.error]).toEqual([403, 'forbidden']);
});

test('acceptance 6: with the setting on, a non-host moves all participants', async ({
  openApp,
  server,
}) => {
  const { page: hostPage, guestParticipant } = await openHostedSession({ openApp, server });
  const nonHostPage = await openApp(await server.createUser({ displayName: 'Mina R' }));
  await joinListedSession(nonHostPage);

  await pressMenuTile(hostPage, 'Settings');
  await hostPage.getByRole('switch', { name: 'Non-hosts may change location' }).click();
  await getButton(hostPage, 'Save changes').click();
  await pressMenuTile(nonHostPage, 'Location');
  await nonHostPage.getByRole('radio', { name: 'Creative Plaza' }).click();
  await getButton(nonHostPage, 'Move everyone').click();

  await waitForWorld(nonHostPage, 'Creative Plaza');
  await waitForWorld(hostPage, 'Creative Plaza');
  await expect(hostPage.getByText('3 people here')).toBeVisible();
  await expect.poll(() => guestParticipant.snapshot.location.name).toBe('Creative Plaza');
});

test('a kicked user is refused until the host lifts the ban', async ({ openApp, server }) => {
  const { page, session, guestParticipant } = await openHostedSession({ openApp, server });

  await (await openPeople(page)).getByRole('button', { name: 'Tom B' }).click();
  await getButton(page, 'Remove from session').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByText('1 person here')).toBeVisible();
  expect((await requestJoin(guestParticipant.user, session)).status).toBe(403);

  await pressMenuTile(page, 'Removed people');
  await getButton(page, 'Allow back Tom B').click();
  await expect(page.getByText('Nobody is removed')).toBeVisible();
  expect((await requestJoin(guestParticipant.user, session)).status).toBe(200);
});

test('ending a session closes it for every participant', async ({ openApp, server }) => {
  const { page, guestParticipant } = await openHostedSession({ openApp, server });

  await pressMenuTile(page, 'End session');
  await getButton(page, 'End for everyone').click();

  await expect(page.getByText('No live sessions — start one')).toBeVisible();
  expect(await guestParticipant.waitForEvent('session:closed')).toMatchObject({ reason: 'ended' });
});
