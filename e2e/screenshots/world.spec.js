import {
  BODY_PRESETS,
  HAIR_COLORS,
  OUTFIT_COLORS,
  OUTFIT_IDS,
  SKIN_TONES,
} from '@rotunda/protocol/avatarOptions.js';
import { getSuccessBody, joinLocation } from '../../server/test/support/testSessions.js';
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

const SCENE_PATH = '/assets/scenes/central/scene.glb';
const VISITORS = [
  {
    displayName: 'Elena',
    right: -2.4,
    ahead: 5.5,
    text: 'Is the keynote here or in Enterprise Plaza?',
  },
  {
    displayName: 'Tom B',
    right: -1.1,
    ahead: 4,
    text: 'Enterprise. Take the blue portal by the pool, it starts at half past.',
  },
  { displayName: '佐藤 美咲', right: 2.6, ahead: 5, text: 'こんにちは、よろしくお願いします' },
  { displayName: 'مينا رشيد', right: 1.3, ahead: 4.6, text: 'مرحبا بالجميع' },
  { displayName: 'Anastasia Konstantinopoulou-Reid', right: 0.4, ahead: 9 },
];

/** Joins the visitors in front of a user who faces -Z. */
async function addVisitors(server, ownPose) {
  const visitors = [];
  for (const [index, { displayName, right, ahead, text }] of VISITORS.entries()) {
    const pickOption = (options, step = 1) => options[(index * step + 1) % options.length];
    const user = await server.createUser();
    const avatar = {
      displayName,
      bodyPreset: pickOption(BODY_PRESETS),
      skinTone: pickOption(SKIN_TONES, 3),
      hairColor: pickOption(HAIR_COLORS, 3),
      outfitId: pickOption(OUTFIT_IDS),
      outfitColor: pickOption(OUTFIT_COLORS),
    };
    getSuccessBody(await user.put('/me/avatar').send(avatar));
    const participant = await joinLocation(user);
    await participant.moveTo({ x: ownPose.x + right, z: ownPose.z - ahead, yaw: -right / 4 });
    visitors.push({ participant, text });
  }
  return visitors;
}

test('World view and its sheets', async ({ openApp, server }) => {
  test.slow();
  const page = await openApp(await server.createUser({ displayName: 'Ana K' }), STILL_CANVAS);
  await joinPlaza(page);
  await openChat(page);
  await captureWorld(page, 'world-chat-empty');
  await closeSheet(page);

  for (const { participant, text } of await addVisitors(server, await getOwnPose(page))) {
    if (text) await participant.request('chat:send', { text });
  }
  await page.evaluate(() => window.liveWorld.setSpeakingIndexes([2]));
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
