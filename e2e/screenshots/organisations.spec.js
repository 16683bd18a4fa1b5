import { readFile } from 'node:fs/promises';
import { uploadContent } from '../../server/test/support/testContent.js';
import { suspendUser } from '../../server/test/support/testOrganisations.js';
import { getButton, signInByEmail } from '../support/appActions.js';
import { test } from '../support/fixtures.js';
import { closeSheet } from '../support/worldActions.js';
import { captureWithText } from './captureScreen.js';
import { LONG_NAME } from './sampleText.js';

const COVER_URL = new URL('../../server/assets/scenes/central/cover.jpg', import.meta.url);
const MEMBERS = [
  ['Ana K', 'ana', 'enterprise', 'longWaves', 'tone2'],
  [LONG_NAME, 'anastasia.konstantinopoulou-reid', 'free', 'bob', 'tone1'],
  ['Kofi A', 'kofi', 'free', 'curls', 'tone8'],
  ['Mina R', 'mina', 'plus', 'hijab', 'tone4'],
  ['Ravi S', 'ravi', 'plus', 'beard', 'tone6'],
];

async function createMembers(server) {
  const { id: orgId } = await server.createOrganisation({ name: 'Kestrel Labs' });
  return Promise.all(
    MEMBERS.map(([displayName, mailbox, tier, bodyPreset, skinTone], index) =>
      server.createUser({
        displayName,
        email: `${mailbox}@kestrel.example`,
        tier,
        orgId,
        isOrgAdmin: index === 0,
        avatar: { bodyPreset, skinTone },
      }),
    ),
  );
}

function pressRow(page, name) {
  return page.getByRole('button', { name }).click();
}

test('Manage with members and requests', async ({ openApp, server }) => {
  const [admin, anastasia, kofi, mina, ravi] = await createMembers(server);
  await anastasia.post('/upgrade-requests');
  await kofi.post('/upgrade-requests');
  await ravi.post('/deletion-requests');
  await admin.patch(`/organisation/members/${anastasia.id}`).send({ isOrgAdmin: true });
  await admin
    .post('/organisation/invitations')
    .send({ emails: 'cy@example.com di.fernandez-whitaker@research.example.org', tier: 'plus' });
  await uploadContent(mina, await readFile(COVER_URL), { title: 'Venue photo', scope: 'org' });
  const page = await openApp(admin, { path: '/profile' });
  await captureWithText(page, '3 requests', 'manage-profile');
  await pressRow(page, 'Manage Kestrel Labs');
  await captureWithText(page, '2 waiting', 'manage');

  await pressRow(page, 'Deletion requests');
  await captureWithText(page, '30 days left', 'manage-deletions');
  await getButton(page, 'Back').click();
  await pressRow(page, 'Audit log');
  await captureWithText(page, 'invited 2 people', 'manage-auditLog');
  await getButton(page, 'Back').click();

  await pressRow(page, 'Content and storage');
  await captureWithText(page, 'Venue photo', 'manage-content');
  await page.getByRole('tab', { name: 'Storage' }).click();
  await captureWithText(page, 'Using the most', 'manage-storage');
  await getButton(page, 'Back').click();

  await pressRow(page, 'Upgrade requests');
  await captureWithText(page, 'Kofi A', 'manage-upgrades');
  await getButton(page, 'Approve Kofi A').click();
  await captureWithText(page, 'Give Plus', 'manage-upgrades-approve');
  await closeSheet(page);
  await getButton(page, 'Back').click();

  await pressRow(page, 'Invite people');
  await page
    .getByRole('textbox', { name: 'Email addresses' })
    .fill('"Lee, Cy" <cy@example.com>; di@example\nCY@example.com, eve@example.org');
  await captureWithText(page, '2 addresses found', 'manage-invite');
  await getButton(page, 'Back').click();
  await captureWithText(page, 'Discard', 'manage-invite-discard');
  await getButton(page, 'Discard').click();

  await pressRow(page, 'Members');
  await captureWithText(page, 'Mina R', 'manage-members');
  await page.getByRole('tab', { name: 'Invited' }).click();
  await captureWithText(page, 'cy@example.com', 'manage-invited');
  await pressRow(page, 'di.fernandez');
  await captureWithText(page, 'Send again', 'manage-invitation');
  await closeSheet(page);
  await page.getByRole('tab', { name: 'Joined' }).click();
  await pressRow(page, 'Anastasia');
  await captureWithText(page, 'Remove from organisation', 'manage-member');
  await getButton(page, 'Remove from organisation').click();
  await captureWithText(page, 'They go back', 'manage-member-remove');
});

test('An invitation, a deletion request and a suspension', async ({ openApp, server }) => {
  const [admin] = await createMembers(server);
  const user = await server.createUser({ displayName: 'Sam P', email: 'sam@example.com' });
  await admin.post('/organisation/invitations').send({ emails: user.email, tier: 'plus' });
  const page = await openApp(user, { path: '/profile' });
  await captureWithText(page, 'has invited you', 'account-invitation');
  await pressRow(page, 'Request data deletion');
  await captureWithText(page, 'Request deletion', 'account-deletion-confirm');

  await suspendUser(server, user);
  await captureWithText(page, 'Your account is suspended', 'account-suspended');
  await getButton(page, 'Request data deletion').click();
  await getButton(page, 'Request deletion').click();
  await captureWithText(page, 'Your data will be deleted', 'account-deletion-requested');
  await signInByEmail(page, server, user.email);
  await captureWithText(page, 'will be erased by', 'account-deletion-pending');
});
