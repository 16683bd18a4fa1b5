import { askCharacter } from '../../server/test/support/testCharacters.js';
import { createReadyContent } from '../../server/test/support/testContent.js';
import { createStaffedOrganisation } from '../../server/test/support/testOrganisations.js';
import { blockUser, sendChat, sendReport } from '../../server/test/support/testSafety.js';
import { joinLocation } from '../../server/test/support/testSessions.js';
import { getButton, openTab } from '../support/appActions.js';
import { test } from '../support/fixtures.js';
import { REPORTED_TEXT, openManageScreen, openPlazaWithMessage } from '../support/safetyActions.js';
import { openProfileRow, pressMenuTile, submitQuestion } from '../support/sessionActions.js';
import { closeSheet, openPeople } from '../support/worldActions.js';
import { captureWithText } from './captureScreen.js';
import { LONG_NAME } from './sampleText.js';

const LONG_NAME_USER = {
  displayName: LONG_NAME,
  email: 'anastasia.konstantinopoulou-reid@example.com',
  tier: 'plus',
  avatar: { bodyPreset: 'bob', skinTone: 'tone1' },
};
const SHORT_NAME_USER = {
  displayName: 'Tom B',
  email: 'tom@example.com',
  avatar: { bodyPreset: 'beard', skinTone: 'tone2' },
};

test('Community rules', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('link', { name: 'community rules' }).click();
  await captureWithText(page, 'No hate', 'safety-rules');
});

test('Blocking and reporting in World view', async ({ openApp, server }) => {
  const { page } = await openPlazaWithMessage({ openApp, server });
  await pressMenuTile(page, 'Ask Aria');
  await submitQuestion(page, 'Where is the lab?');
  await pressMenuTile(page, 'Ask Aria');
  await captureWithText(page, 'Report', 'safety-reply');
  await closeSheet(page);

  await (await openPeople(page)).getByRole('button', { name: 'Tom B' }).click();
  await captureWithText(page, 'Block Tom B', 'safety-participant');
  await getButton(page, 'Block Tom B').click();
  await captureWithText(page, "They won't be told", 'safety-block-confirm');
  await getButton(page, 'Block').click();
  await openPeople(page);
  await captureWithText(page, 'Blocked', 'safety-people');
  await getButton(page, 'Tom B, Blocked').click();
  await getButton(page, 'Report Tom B').click();
  await getButton(page, 'Send report').click();
  await captureWithText(page, 'Choose a reason.', 'safety-report');
});

test('The report queue and suspensions', async ({ openApp, server }) => {
  const reporter = await joinLocation(await server.createUser());
  const sender = await joinLocation(await server.createUser(SHORT_NAME_USER));
  const message = await sendChat(sender, REPORTED_TEXT);
  const item = await createReadyContent(server, await server.createUser(LONG_NAME_USER), {
    scope: 'public',
  });
  await askCharacter(reporter, 'Where is the lab?');
  const [{ promptId }] = reporter.getEvents('ai:reply');
  await sendReport(reporter.user, 'message', message.id, { note: 'He keeps following me around.' });
  await sendReport(reporter.user, 'content', item.id, { reason: 'spam' });
  await sendReport(reporter.user, 'aiReply', promptId, { reason: 'other' });

  const page = await openManageScreen(
    openApp,
    await server.createUser({ isOperator: true }),
    'Reports',
  );
  await captureWithText(page, REPORTED_TEXT, 'safety-queue');
  await getButton(page, 'Suspend').first().click();
  await captureWithText(page, 'removed for good', 'safety-queue-suspend');
  await getButton(page, 'Suspend account').click();
  await page.getByText(REPORTED_TEXT).waitFor({ state: 'hidden' });
  await captureWithText(page, 'Plaza guide', 'safety-queue-reply');
  await getButton(page, 'Back').click();
  await captureWithText(page, '2 waiting', 'safety-manage');
  await page.getByRole('button', { name: 'Suspended people' }).click();
  await captureWithText(page, 'tom@example.com', 'safety-suspensions');
});

test('A member, a content item and blocked people', async ({ openApp, server }) => {
  const { admin, member } = await createStaffedOrganisation(server, { name: 'Kestrel Labs' });
  await blockUser(admin, await server.createUser(LONG_NAME_USER));
  const page = await openManageScreen(openApp, admin, 'Members');
  await page.getByRole('button', { name: member.displayName }).click();
  await captureWithText(page, 'Suspend', 'safety-member');

  const item = await createReadyContent(server, member, { scope: 'public' });
  const itemPage = await openApp(admin, { path: `/content/${item.id}` });
  await captureWithText(itemPage, item.title, 'safety-content');
  await getButton(itemPage, 'Back').click();
  await openTab(itemPage, 'Profile');
  await itemPage.getByText('Community rules').scrollIntoViewIfNeeded();
  await captureWithText(itemPage, 'Blocked people', 'safety-profile');
  await openProfileRow(itemPage, 'Blocked people');
  await captureWithText(itemPage, LONG_NAME, 'safety-blocked');
});
