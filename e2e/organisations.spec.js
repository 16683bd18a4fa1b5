import { createStaffedOrganisation } from '../server/test/support/testOrganisations.js';
import { getButton, signInByEmail } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';

function getRow(page, name) {
  return page.getByRole('button', { name });
}

test('an admin invites pasted addresses, and the invitee accepts in Profile @core', async ({
  openApp,
  server,
}) => {
  const { admin } = await createStaffedOrganisation(server, { name: 'Kestrel Labs' });
  const invitee = await server.createUser({ email: 'cy@example.com', displayName: 'Cy L' });
  const inviteePage = await openApp(invitee, { path: '/profile' });
  const adminPage = await openApp(admin, { path: '/profile' });

  await getRow(adminPage, 'Manage Kestrel Labs').click();
  await getRow(adminPage, 'Invite people').click();
  await adminPage
    .getByRole('textbox', { name: 'Email addresses' })
    .fill('"L, Cy" <Cy@example.com>; di@example.com');
  await adminPage.getByRole('radio', { name: 'Plus' }).click();
  await getButton(adminPage, 'Send invitations').click();
  await getButton(inviteePage, 'Accept').click();
  await getButton(inviteePage.getByRole('dialog'), 'Join').click();

  await expect(inviteePage.getByText('PLUS', { exact: true })).toBeVisible();
  await expect(adminPage.getByText('3 members · 1 invited')).toBeVisible();
});

test("an approved upgrade and a removal reach the member's open app", async ({
  openApp,
  server,
}) => {
  const { admin, member } = await createStaffedOrganisation(server, {
    name: 'Kestrel Labs',
    memberTier: 'free',
  });
  await member.post('/upgrade-requests');
  const memberPage = await openApp(member, { path: '/profile' });
  const adminPage = await openApp(admin, { path: '/profile' });

  await getRow(adminPage, 'Manage Kestrel Labs').click();
  await getRow(adminPage, 'Upgrade requests').click();
  await getButton(adminPage, 'Approve Ben Ode').click();
  await getButton(adminPage, 'Give Plus').click();
  await expect(memberPage.getByText('PLUS', { exact: true })).toBeVisible();

  await getButton(adminPage, 'Back').click();
  await getRow(adminPage, 'Members').click();
  await getRow(adminPage, 'Ben Ode').click();
  await getButton(adminPage, 'Remove from organisation').click();
  await getButton(adminPage, 'Remove').click();
  await expect(memberPage.getByText('FREE', { exact: true })).toBeVisible();
});

test('a deletion request signs the user out, and signing in again lets them cancel it @core', async ({
  openApp,
  server,
}) => {
  const user = await server.createUser();
  const page = await openApp(user, { path: '/profile' });

  await getRow(page, 'Request data deletion').click();
  await getButton(page, 'Request deletion').click();
  await expect(page.getByText('Your data will be deleted within 30 days.')).toBeVisible();

  await signInByEmail(page, server, user.email);
  await getButton(page, 'Cancel the request').click();
  await expect(page.getByRole('tablist', { name: 'Main' })).toBeVisible();
});

test('an operator completes the deletion request of a user without an organisation', async ({
  openApp,
  server,
}) => {
  const operator = await server.createUser({ isOperator: true });
  await (await server.createUser({ displayName: 'Sam P' })).post('/deletion-requests');
  const page = await openApp(operator, { path: '/profile' });

  await getRow(page, 'Manage Rotunda').click();
  await getRow(page, 'Deletion requests').click();
  await expect(page.getByText('30 days left')).toBeVisible();
  await getButton(page, 'Delete data of Sam P').click();
  await getButton(page, 'Delete for good').click();

  await expect(page.getByText('No deletion requests')).toBeVisible();
  expect((await operator.get('/deletion-requests')).body.items).toMatchObject([
    { state: 'done', user: null },
  ]);
});
