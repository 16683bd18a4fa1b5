import { joinLocation } from '../../server/test/support/testSessions.js';
import { getButton } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import { goOffline } from '../support/network.js';
import {
  closeSheet,
  getOwnPose,
  getPoseInFront,
  getWorldState,
  joinPlaza,
  openChat,
  openMenu,
  openPeople,
  teleportTo,
} from '../support/worldActions.js';
import { ALL_VIEWPORTS, captureScreen, captureWithText } from './captureScreen.js';
import { captureWorld } from './captureWorld.js';
import { interruptRequests } from './loadStates.js';
import { SCENE_CANVAS } from './sceneCanvas.js';
import { addVisitors } from './visitors.js';

const SCENE_PATH = '/assets/scenes/central/scene.glb';

test('World view and its sheets', async ({ openApp, server }) => {
  test.slow();
  const page = await openApp(await server.createUser({ displayName: 'Ana K' }), SCENE_CANVAS);
  await joinPlaza(page);
  await openChat(page);
  await captureWorld(page, 'world-chat-empty');
  await closeSheet(page);

  for (const { participant, text } of await addVisitors(
    server,
    await getOwnPose(page),
    joinLocation,
  )) {
    if (text) await participant.request('chat:send', { text });
  }
  await page.evaluate(() =>
    window.liveWorld.applyEvent('voice:speaking', { speakingIndexes: [2] }),
  );
  await captureWorld(page, 'world', ALL_VIEWPORTS);

  await openChat(page);
  await captureWorld(page, 'world-chat', ALL_VIEWPORTS);
  await page.getByRole('button', { name: 'مرحبا بالجميع' }).click();
  await captureWorld(page, 'world-message');
  await closeSheet(page);
  await closeSheet(page);

  await openMenu(page);
  await captureWorld(page, 'world-menu');
  await closeSheet(page);

  const people = await openPeople(page);
  await captureWorld(page, 'world-people');
  await people.getByRole('button', { name: /^Anastasia/ }).click();
  await captureWorld(page, 'world-participant');
});

test('World view seated, at a portal and reconnecting', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), SCENE_CANVAS);
  await joinPlaza(page);
  const { seats, portals } = (await getWorldState(page)).layout;
  const portal = portals.find(({ targetLocationId }) => targetLocationId !== null);
  await teleportTo(page, getPoseInFront(portal, portal.radius / 2));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureWorld(page, 'world-portal');
  await getButton(page, 'Stay here').click();

  await teleportTo(page, seats.at(-1));
  await getButton(await openMenu(page), 'Take a seat').click();
  await expect(getButton(page, 'Stand up')).toBeVisible();
  await captureWorld(page, 'world-seated');

  await goOffline(page);
  await expect(page.getByText('Connection lost')).toBeVisible();
  await captureWorld(page, 'world-reconnecting');
});

test('World view while its scene loads, and after it fails', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser());
  const { releaseRequests } = await interruptRequests(page, SCENE_PATH);
  await getButton(page, 'Join Central Plaza').click();
  await expect(page.getByRole('progressbar', { name: 'Loading Central Plaza' })).toBeVisible();
  await captureScreen(page, 'world-loading');

  releaseRequests();
  await captureWithText(page, 'Try again', 'world-error');
});
