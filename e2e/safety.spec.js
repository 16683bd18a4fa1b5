import { createReadyContent } from '../server/test/support/testContent.js';
import { createStaffedOrganisation } from '../server/test/support/testOrganisations.js';
import { blockUser } from '../server/test/support/testSafety.js';
import { getButton } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import {
  REPORTED_TEXT,
  openManageScreen,
  openPlazaWithMessage,
  submitReport,
} from './support/safetyActions.js';
import {
  createGuest,
  createHost,
  openProfileRow,
  pressMenuTile,
  submitQuestion,
} from './support/sessionActions.js';
import { closeSheet, joinPlaza, openChat, openPeople } from './support/worldActions.js';

async function listOperatorReports(server) {
  const operator = await server.createUser({ isOperator: true });
  return (await operator.get('/reports')).body.items;
}

test('the community rules open before sign-in', async ({ openApp }) => {
  const page = await openApp(null);

  await page.getByRole('link', { name: 'community rules' }).click();

  await expect(page.getByText('Treat people as colleagues')).toBeVisible();
});

test('blocking a sender hides their messages and marks them under People @core', async ({
  openApp,
  server,
}) => {
  const { page } = await openPlazaWithMessage({ openApp, server });
  const chat = await openChat(page);

  await chat.getByText(REPORTED_TEXT).click();
  await getButton(page, 'Block Tom B').click();
  await getButton(page, 'Block').click();

  await expect(chat.getByText('No messages yet')).toBeVisible();
  await closeSheet(page);
  await expect(getButton(await openPeople(page), 'Tom B, Blocked')).toBeVisible();
});

test('Profile lists a blocked person and unblocks them', async ({ openApp, server }) => {
  const user = await server.createUser();
  await blockUser(user, await createGuest(server));
  const page = await openApp(user);

  await openProfileRow(page, 'Blocked people');
  await getButton(page, 'Unblock Tom B').click();
  await getButton(page, 'Unblock').click();

  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
});

test('a reported message leaves the chat when an operator removes it @core', async ({
  openApp,
  server,
}) => {
  const operator = await server.createUser({ isOperator: true });
  const operatorPage = await openManageScreen(openApp, operator, 'Reports');
  const { page } = await openPlazaWithMessage({ openApp, server });
  const chat = await openChat(page);

  await chat.getByText(REPORTED_TEXT).click();
  await getButton(page, 'Report this message').click();
  await submitReport(page, 'Harassment or threats');
  await getButton(operatorPage, 'Remove').click();
  await getButton(operatorPage, 'Remove message').click();

  await expect(chat.getByText('No messages yet')).toBeVisible();
  await expect(operatorPage.getByText('No reports')).toBeVisible();
});

test('reports an AI reply', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser());
  await joinPlaza(page);
  await pressMenuTile(page, 'Ask Aria');
  await submitQuestion(page, 'Where is the lab?');

  await pressMenuTile(page, 'Ask Aria');
  await getButton(page, 'Report this reply').click();
  await submitReport(page, 'Something else');

  expect(await listOperatorReports(server)).toMatchObject([
    { kind: 'aiReply', evidenceQuestion: 'Where is the lab?' },
  ]);
});

test('reports a content item with a note', async ({ openApp, server }) => {
  const item = await createReadyContent(server, await createHost(server), { scope: 'public' });
  const page = await openApp(await createGuest(server), { path: `/content/${item.id}` });

  await getButton(page, 'Report this item').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('It links to a fake shop');
  await submitReport(page, 'Spam or a scam');

  expect(await listOperatorReports(server)).toMatchObject([
    { targetId: item.id, reason: 'spam', note: 'It links to a fake shop' },
  ]);
});

test("a suspension locks the member's open app until an admin lifts it", async ({
  openApp,
  server,
}) => {
  const { admin, member } = await createStaffedOrganisation(server);
  const memberPage = await openApp(member);
  const adminPage = await openManageScreen(openApp, admin, 'Members');

  await adminPage.getByRole('button', { name: member.displayName }).click();
  await getButton(adminPage, 'Suspend').click();
  await getButton(adminPage, 'Suspend account').click();
  await expect(memberPage.getByText('Your account is suspended')).toBeVisible();

  await getButton(adminPage, 'Lift suspension').click();
  await getButton(adminPage, 'Let them back in').click();
  await expect(getButton(memberPage, 'Join Central Plaza')).toBeVisible();
});
