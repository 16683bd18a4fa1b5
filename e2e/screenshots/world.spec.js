import { joinLocation } from '../../server/test/support/testSessions.js';
import { getButton } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import { failRequests, goOffline, holdRequests } from '../support/network.js';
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
import { STILL_CANVAS } from '../support/worldCanvas.js';
import { captureScreen } from './captureScreen.js';
import { LANDSCAPE_VIEWPORTS, captureWorld } from './captureWorld.js';
import { addVisitors } from './visitors.js';

const SCENE_PATH = '/assets/scenes/central/scene.glb';

test('World view and its sheets', async ({ openApp, server }) => {
  test.slow();
  const page = await openApp(await server.createUser({ displayName: 'Ana K' }), STILL_CANVAS);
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
  await captureWorld(page, 'world');
  await captureWorld(page, 'world', LANDSCAPE_VIEWPORTS);

  await openChat(page);
  await captureWorld(page, 'world-chat');
  await captureWorld(page, 'world-chat', LANDSCAPE_VIEWPORTS);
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
  const page = await openApp(await server.createUser(), STILL_CANVAS);
  await joinPlaza(page);
  const { seats, portals } = (await getWorldState(page)).layout;
  await teleportTo(page, getPoseInFront(portals[0], portals[0].radius / 2));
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

test('World view while its scene loads', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser());
  await holdRequests(page, SCENE_PATH);
  await getButton(page, 'Join Central Plaza').click();
  await expect(page.getByRole('progressbar', { name: 'Loading Central Plaza' })).toBeVisible();
  await captureScreen(page, 'world-loading');
});

test('World view after its scene failed to load', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser());
  await failRequests(page, SCENE_PATH);
  await getButton(page, 'Join Central Plaza').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'world-error');
});
