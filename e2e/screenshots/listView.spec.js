import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import { createReadyContent } from '../../server/test/support/testContent.js';
import { streamContent } from '../../server/test/support/testPresenting.js';
import { startRecording } from '../../server/test/support/testRecordings.js';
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
import { waitUntilPlaying } from '../support/presentingActions.js';
import { createGuest, startLiveSession } from '../support/sessionActions.js';
import { closeSheet, getOwnPose, joinPlaza, openMenu } from '../support/worldActions.js';
import { ALL_VIEWPORTS, captureScreen, captureWithText } from './captureScreen.js';
import { captureWorld } from './captureWorld.js';
import { createFilm } from './sampleFilm.js';
import { SCENE_CANVAS } from './sceneCanvas.js';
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
  await captureScreen(page, 'list-view-slides', ALL_VIEWPORTS);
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

test('list view with a recording and a video', async ({ openApp, server }) => {
  const { host, session, hostParticipant } = await startLiveSession(server, {
    locationId: PLAZA_LOCATION_IDS.education,
  });
  await streamContent(hostParticipant, await createFilm(server, host));
  await startRecording(hostParticipant);
  const page = await openApp(await createGuest(server), SCREEN_READER);
  await joinInListView(page, session.title);
  await waitUntilPlaying(page);
  await captureScreen(page, 'list-view-recording-video', ALL_VIEWPORTS);

  const { id: screenObjectId } = hostParticipant.snapshot.layout.screens.at(-1);
  const image = await createReadyContent(server, host, {
    title: '避難経路の地図',
    scope: 'public',
  });
  await streamContent(hostParticipant, image, { screenObjectId });
  await getButton(page, 'All 2 screens').click();
  await captureWithText(page, 'On the screens', 'list-view-screens');
  await closeSheet(page);

  await getListRow(page, host.displayName).click();
  await getButton(page, `Report ${host.displayName}`).click();
  await captureWithText(page, 'Send report', 'list-view-report');
});

test('first visit with low graphics', async ({ openApp, server }) => {
  const preferences = { graphics: 'low', hasSeenControlsGuide: false };
  const page = await openApp(await server.createUser(), { ...SCENE_CANVAS, preferences });
  await joinPlaza(page);
  await captureWorld(page, 'world-first-visit');
});
