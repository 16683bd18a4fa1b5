import { AI_REPLY_TIMEOUT_MS } from '@rotunda/protocol/characters.js';
import { createScriptedReplyProvider } from '../dev/scriptedReplyProvider.js';
import { getButton } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import {
  pressMenuTile,
  startLiveSession,
  submitQuestion,
  tapCharacter,
} from './support/sessionActions.js';
import { joinPlaza } from './support/worldActions.js';

test.use({ serverOptions: { replyProvider: createScriptedReplyProvider({}) } });

/** A speech bubble whose character is out of view stays in the DOM with an opacity of 0. */
async function expectBubble(page, text) {
  const bubble = page.getByText(text, { exact: true });
  await expect(bubble).toBeInViewport();
  await expect
    .poll(() => bubble.evaluate((element) => element.checkVisibility({ opacityProperty: true })))
    .toBe(true);
}

test('acceptance 8: the reply "#HELLO THERE FRIEND" shows as "Hello there friend"', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createUser());
  await joinPlaza(page);

  await tapCharacter(page);
  await submitQuestion(page, 'shout');

  await expectBubble(page, 'Hello there friend');
});

test('answers a suggested question from the menu with the live sessions', async ({
  openApp,
  server,
}) => {
  await startLiveSession(server);
  const page = await openApp(await server.createUser());
  await joinPlaza(page);

  await pressMenuTile(page, 'Ask Aria');
  await getButton(page, 'Which sessions are live?').click();

  await expectBubble(page, 'Live now: Design review in Central Plaza. You can join from Explore.');
});

test('offers the question again after the reply timeout', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), {
    beforeLoad: (newPage) => newPage.clock.install(),
  });
  const reply = Promise.withResolvers();
  server.context.replyProvider = { createReply: () => reply.promise };
  await joinPlaza(page);
  await pressMenuTile(page, 'Ask Aria');
  await submitQuestion(page, 'Where is the lab?');
  await expect(page.getByText('Thinking…')).toBeVisible();

  await page.clock.fastForward(AI_REPLY_TIMEOUT_MS);
  reply.resolve('A late reply.');

  await expectBubble(page, 'The character is thinking — try again');
  await getButton(page, 'Ask again').click();
  await expect(page.getByRole('textbox', { name: 'Question' })).toHaveValue('Where is the lab?');
});
