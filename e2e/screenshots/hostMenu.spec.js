import { AI_REPLY_TIMEOUT_MS } from '@rotunda/protocol/characters.js';
import { createScriptedReplyProvider } from '../../dev/scriptedReplyProvider.js';
import { createPublishedLocation } from '../../server/test/support/testLocations.js';
import { getButton } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import {
  getDirectoryPortal,
  openHostedSession,
  pressMenuTile,
  submitQuestion,
  tapCharacter,
} from '../support/sessionActions.js';
import { closeSheet, joinPlaza, openMenu, teleportTo } from '../support/worldActions.js';
import { ALL_VIEWPORTS, captureConfirmation, captureWithText } from './captureScreen.js';
import { captureWorld } from './captureWorld.js';
import { SCENE_CANVAS } from './sceneCanvas.js';

test.use({ serverOptions: { replyProvider: createScriptedReplyProvider({}) } });

/** Captures World view once it shows `text`. */
async function captureState(page, name, text, viewports) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureWorld(page, name, viewports);
}

test('The host menu and its sheets', async ({ openApp, server }) => {
  const { page, host } = await openHostedSession({ openApp, server });
  const menu = await openMenu(page);
  await captureWithText(page, 'Host controls', 'host-menu');
  await menu.getByRole('button', { name: 'Tom B' }).click();
  await captureWithText(page, 'Remove from session', 'host-participant');
  await getButton(page, 'Remove from session').click();
  await captureConfirmation(page, /^Remove Tom B/, 'remove-participant', 'Remove');
  await pressMenuTile(page, 'Removed people');
  await captureWithText(page, 'Allow back', 'host-bans');
  await closeSheet(page);

  await pressMenuTile(page, 'Location');
  await captureWithText(page, 'Public plaza', 'host-location', ALL_VIEWPORTS);
  await closeSheet(page);

  await createPublishedLocation(host, { name: 'Partner expo' });
  await teleportTo(page, await getDirectoryPortal(page));
  await captureWithText(page, 'Partner expo', 'host-directory-portal');
});

test('An AI character', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), {
    ...SCENE_CANVAS,
    async beforeLoad(newPage) {
      await SCENE_CANVAS.beforeLoad(newPage);
      await newPage.clock.install();
    },
  });
  await joinPlaza(page, 'Education Plaza');
  await tapCharacter(page);
  await captureState(page, 'character-prompt', 'Which sessions are live?');
  await getButton(page, 'Where is Lab zone?').click();
  await captureState(page, 'character-reply', 'Lab zone is');
  await pressMenuTile(page, 'Ask Noor');
  await captureState(page, 'character-exchange', 'Which sessions are live?', ALL_VIEWPORTS);
  await submitQuestion(page, 'wait');
  await captureState(page, 'character-thinking', 'Thinking…');
  await page.clock.fastForward(AI_REPLY_TIMEOUT_MS);
  await captureState(page, 'character-timeout', 'try again');
});
