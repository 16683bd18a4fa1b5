import { getButton, signInByEmail } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import {
  createGuest,
  createHost,
  createInvite,
  enableApartments,
  openProfileRow,
  pressMenuTile,
  shareInvite,
  startLiveSession,
  submitInviteText,
  submitPassword,
} from './support/sessionActions.js';
import { getSceneView, waitForWorld } from './support/worldActions.js';

test('acceptance 12: the apartment is "Coming soon" until the flag is on, then admits an invited user', async ({
  openApp,
  server,
}) => {
  const hostPage = await openApp(await createHost(server));
  await openProfileRow(hostPage, 'Apartment');
  await expect(
    hostPage.getByRole('heading', { name: 'A private place of your own' }),
  ).toBeVisible();
  await expect(hostPage.getByText('Coming soon').last()).toBeVisible();
  await expect(getButton(hostPage, 'Open your apartment')).toBeHidden();

  await enableApartments(server);
  await getButton(hostPage, 'Open your apartment').click();
  await pressMenuTile(hostPage, 'Invite');
  const message = await shareInvite(hostPage);

  const guestPage = await openApp(await createGuest(server));
  await submitInviteText(guestPage, message);
  await getButton(guestPage, 'Join session').click();
  await expect(getSceneView(guestPage)).toHaveAttribute('aria-busy', 'false');
  await expect(guestPage.getByRole('heading', { name: "Ana K's apartment" })).toBeVisible();
  await expect(guestPage.getByText('2 people here')).toBeVisible();
});

test('offers a free user an upgrade in place of the apartment', async ({ openApp, server }) => {
  await enableApartments(server);
  const page = await openApp(await server.createUser());
  await openProfileRow(page, 'Apartment');

  await getButton(page, 'Open your apartment').click();

  await expect(getButton(page, 'Request an upgrade')).toBeVisible();
});

test('an invite link survives a cold start and sign-in @core', async ({ openApp, server }) => {
  const { host, session } = await startLiveSession(server, { visibility: 'private' });
  const { token } = await createInvite(host, session);
  const guest = await createGuest(server);
  const page = await openApp(null, { path: `/invite/${token}` });
  await expect(getButton(page, 'Email me a code')).toBeVisible();

  await page.goto(page.url().replace(`/invite/${token}`, '/'));
  await signInByEmail(page, server, guest.email);
  await getButton(page, 'Join session').click();

  await waitForWorld(page);
});

test('an invite to a password session still asks for the password', async ({ openApp, server }) => {
  const settings = { visibility: 'password', password: 'teal42' };
  const { host, session } = await startLiveSession(server, settings);
  const { token } = await createInvite(host, session);
  const page = await openApp(await createGuest(server), { path: `/invite/${token}` });

  await getButton(page, 'Join session').click();
  await submitPassword(page, 'teal42');

  await waitForWorld(page);
});

test('a copied link is refused after the host revokes it', async ({ openApp, server }) => {
  const { host } = await startLiveSession(server, { visibility: 'private' });
  const hostPage = await openApp(host, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openProfileRow(hostPage, 'Your sessions');
  await getButton(hostPage, 'Manage Design review').click();
  await getButton(hostPage, 'Invite people').click();
  await getButton(hostPage, 'Copy link').click();
  await expect(hostPage.getByText('Link copied')).toBeVisible();
  const link = await hostPage.evaluate(() => navigator.clipboard.readText());

  await hostPage.getByRole('button', { name: /^Revoke the link/ }).click();
  await getButton(hostPage, 'Revoke link').click();
  await expect(hostPage.getByText('Link revoked')).toBeVisible();

  const guestPage = await openApp(await createGuest(server));
  await submitInviteText(guestPage, link);
  await expect(guestPage.getByText('This invite has expired or was withdrawn.')).toBeVisible();
});
