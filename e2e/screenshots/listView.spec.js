import { joinLocation, joinSession } from '../../server/test/support/testSessions.js';
import { getButton } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import {
  SCREEN_READER,
  disableGl,
  getListRow,
  getListView,
  joinInListView,
  moveToTable,
  openListTab,
  shareSampleContent,
  startWorkshopSession,
} from '../support/listViewActions.js';
import { goOffline } from '../support/network.js';
import { openProfileRow } from '../support/sessionActions.js';
import { closeSheet, getOwnPose, joinPlaza, openMenu } from '../support/worldActions.js';
import { STILL_CANVAS } from '../support/worldCanvas.js';
import { captureScreen } from './captureScreen.js';
import { LANDSCAPE_VIEWPORTS, captureWorld } from './captureWorld.js';
import { addVisitors } from './visitors.js';

test('list view of a plaza', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), { canvas: true, beforeLoad: disableGl });
  page.removeAllListeners('console');
  await joinInListView(page);
  await captureScreen(page, 'list-view-graphics-failure');
  await getButton(page.getByRole('alert').filter({ hasText: '3D' }), 'OK').click();

  const [{ participant, text }] = await addVisitors(server, await getOwnPose(page), joinLocation);
  await participant.request('chat:send', { text });
  await expect(getListView(page).getByText(text)).toBeVisible();
  await page.evaluate(() =>
    window.liveWorld.applyEvent('voice:speaking', { speakingIndexes: [2] }),
  );
  await captureScreen(page, 'list-view-people');
  await getButton(page, 'Reactions').click();
  await openListTab(page, 'Content');
  await captureScreen(page, 'list-view-content-empty');
  await getButton(page, 'Wave').click();
  await openListTab(page, 'Places');
  await captureScreen(page, 'list-view-places');

  await goOffline(page);
  await expect(page.getByText('Connection lost')).toBeVisible();
  await captureScreen(page, 'list-view-offline');
});

test('list view of a workshop', async ({ openApp, server }) => {
  const title = 'Quarterly planning workshop for all product teams';
  const { session, hostParticipant } = await startWorkshopSession(server, { title });
  const host = hostParticipant.user;
  await shareSampleContent(hostParticipant);
  const visitors = await addVisitors(server, hostParticipant.getPose(), (user) =>
    joinSession(user, session),
  );
  for (const { participant } of visitors.slice(2)) await moveToTable(participant, 'table-2');

  await hostParticipant.request('poll:start', {
    question: 'Which venue?',
    options: ['Indoors', 'Outdoors'],
  });

  const page = await openApp(host, SCREEN_READER);
  await joinInListView(page, title);
  await expect(getListRow(page, 'On screen')).toBeVisible();
  await captureScreen(page, 'list-view-slides');
  await captureScreen(page, 'list-view-slides', LANDSCAPE_VIEWPORTS);
  await openMenu(page);
  await captureScreen(page, 'list-view-host-menu');
  await closeSheet(page);
  await openListTab(page, 'Content');
  await captureScreen(page, 'list-view-content');
  const [{ participant }] = visitors;
  await participant.request('question:ask', { text: 'Will the slides be shared?' });
  await participant.request('hand:set', { isRaised: true });
  await expect(getListView(page).getByText('Elena raised a hand')).toBeVisible();
  await openListTab(page, 'Places');
  await getListRow(page, 'Table 2').click();
  await expect(getButton(page, 'Stand up')).toBeVisible();
  await expect(page.getByLabel('Your position: Table 2')).toBeVisible();
  await captureScreen(page, 'list-view-tables');
});

test('graphics settings', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), { preferences: { graphics: 'automatic' } });
  await openProfileRow(page, 'Graphics');
  await captureScreen(page, 'profile-graphics');
});

test('first visit with low graphics', async ({ openApp, server }) => {
  const preferences = { graphics: 'low', hasSeenControlsGuide: false };
  const page = await openApp(await server.createUser(), { ...STILL_CANVAS, preferences });
  await joinPlaza(page);
  await captureWorld(page, 'world-first-visit');
});
