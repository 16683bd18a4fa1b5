import { joinLocation, joinSession } from '../server/test/support/testSessions.js';
import { getButton } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import {
  SCREEN_READER,
  disableGl,
  getAnnouncements,
  getListRow,
  getListView,
  joinInListView,
  moveToTable,
  openListTab,
  shareSampleContent,
  startWorkshopSession,
} from './support/listViewActions.js';
import {
  createGuest,
  openProfileRow,
  pressMenuTile,
  startLiveSession,
} from './support/sessionActions.js';
import { closeSheet, joinPlaza, openChat, waitForWorld } from './support/worldActions.js';
import { TINY_CANVAS, drawFrame } from './support/worldCanvas.js';

test('opens with a screen reader, without a scene download or a GL context @core', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createUser(), { ...SCREEN_READER, canvas: true });
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await joinInListView(page);

  await expect(page.locator('canvas')).toHaveCount(0);
  expect(requestedUrls.filter((url) => url.includes('.glb'))).toEqual([]);
});

test('announces an arrival and a message', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), SCREEN_READER);
  await joinInListView(page);

  const guest = await joinLocation(await createGuest(server));
  await guest.request('chat:send', { text: 'Good morning' });

  await expect.poll(() => getAnnouncements(page)).toBe('Tom B joined\nTom B wrote: Good morning');
});

test('keeps an unsent message while switching to list view and back', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createUser());
  await joinPlaza(page);
  await (await openChat(page)).getByRole('textbox').fill('Unsent');
  await closeSheet(page);

  await pressMenuTile(page, 'List view');
  await getButton(page, '3D view').click();

  await waitForWorld(page);
  await expect((await openChat(page)).getByRole('textbox')).toHaveValue('Unsent');
});

test('applies the Profile preference after a restart', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser());
  const startUrl = page.url();
  await openProfileRow(page, 'Graphics');
  await page.getByRole('switch', { name: 'Open sessions in list view' }).click();

  await page.goto(startUrl);
  await getButton(page, 'Join Central Plaza').click();

  await expect(getListView(page)).toBeVisible();
});

test('walks over to a participant at a table, into its voice region', async ({
  openApp,
  server,
}) => {
  const { session } = await startWorkshopSession(server);
  const guest = await joinSession(await createGuest(server), session);
  await moveToTable(guest, 'table-9');
  const user = await server.createUser();
  const page = await openApp(user, SCREEN_READER);
  await joinInListView(page, session.title);

  await getListRow(page, 'Tom B, At Table 9').click();
  await getButton(page, 'Walk over').click();

  await expect(getListRow(page, 'Tom B, At your table')).toBeVisible();
  await expect(getButton(page, 'Stand up')).toBeVisible();
  await expect.poll(() => guest.findParticipant(user.id).tableRegionId).toBe('table-9');
});

test('shows the current slide and the placed content', async ({ openApp, server }) => {
  const { session, hostParticipant } = await startLiveSession(server);
  await shareSampleContent(hostParticipant);
  const page = await openApp(await server.createUser(), SCREEN_READER);

  await joinInListView(page, session.title);

  await expect(getListRow(page, 'On screen: Production plan. Slide 1 of 2')).toBeVisible();
  await openListTab(page, 'Content');
  await expect(getListRow(page, 'Concert poster')).toBeVisible();
});

test('travels through a portal', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), SCREEN_READER);
  await joinInListView(page);
  await openListTab(page, 'Places');

  await getListRow(page, 'Creative Plaza').click();
  await getButton(page, 'Go').click();

  await expect(page.getByLabel('Your position: Creative Plaza')).toBeVisible();
});

test('takes over when the GL context is lost @core', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), TINY_CANVAS);
  await joinPlaza(page);
  await drawFrame(page);

  await page.evaluate(() => window.canvasState.gl.forceContextLoss());

  await expect(getListView(page)).toBeVisible();
});

test('takes over with an explanation when GL cannot start', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), { canvas: true, beforeLoad: disableGl });
  // React logs the expected error, which would fail the test.
  page.removeAllListeners('console');

  await joinInListView(page);

  await expect(page.getByText("3D isn't working on this phone")).toBeVisible();
});
