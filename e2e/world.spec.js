import { CHAT_RATE_LIMIT } from '@rotunda/protocol/limits.js';
import { joinLocation } from '../server/test/support/testSessions.js';
import { getPlanarDistance } from '../src/components/world/simulation/collisions.js';
import { getButton } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';
import {
  getDisplayedPose,
  getNameTag,
  getOwnPose,
  getPoseInFront,
  joinPlaza,
  lookAt,
  openChat,
  walkTo,
} from './support/worldActions.js';

async function sendMessage(chat, text) {
  await chat.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(chat, 'Send').click();
}

async function expectWalkToBeSeen(walkerPage, walker, observerPage) {
  const destination = getPoseInFront(await getOwnPose(walkerPage), 3);
  await walkTo(walkerPage, destination);
  await expect
    .poll(async () =>
      getPlanarDistance(await getDisplayedPose(observerPage, walker.id), destination),
    )
    .toBeLessThan(1);
  await lookAt(observerPage, destination);
  await expect(getNameTag(observerPage, walker.displayName)).toHaveCSS('opacity', '1');
}

test('two users meet in Central Plaza, see each other move and exchange messages @core', async ({
  openApp,
  server,
}) => {
  const ana = await server.createUser({ displayName: 'Ana K' });
  const tom = await server.createUser({ displayName: 'Tom B' });
  const anaPage = await openApp(ana);
  const tomPage = await openApp(tom);
  await joinPlaza(anaPage);
  await joinPlaza(tomPage);
  await expect(anaPage.getByText('2 people here')).toBeVisible();

  await expectWalkToBeSeen(anaPage, ana, tomPage);
  await expectWalkToBeSeen(tomPage, tom, anaPage);

  const anaChat = await openChat(anaPage);
  await sendMessage(anaChat, 'Hello Tom');
  await expect(getButton(tomPage, 'Chat')).toContainText('1');
  const tomChat = await openChat(tomPage);
  await expect(tomChat.getByText('Hello Tom')).toBeVisible();
  await sendMessage(tomChat, 'Hello Ana');
  await expect(anaChat.getByText('Hello Ana')).toBeVisible();
});

test('keeps a message that the rate limit refuses', async ({ openApp, server }) => {
  const user = await server.createUser();
  const page = await openApp(user);
  await joinPlaza(page);
  const chat = await openChat(page);
  const field = chat.getByRole('textbox', { name: 'Message' });
  for (let index = 0; index < CHAT_RATE_LIMIT.messageCount; index += 1) {
    await sendMessage(chat, `Message ${index}`);
    await expect(field).toHaveValue('');
  }

  await sendMessage(chat, 'One too many');

  await expect(chat.getByText(/too quickly/)).toBeVisible();
  await expect(field).toHaveValue('One too many');
});

test('leaving returns to Explore and removes the avatar for others', async ({
  openApp,
  server,
}) => {
  const observer = await joinLocation(await server.createUser());
  const page = await openApp(await server.createUser());
  await joinPlaza(page);

  await getButton(page, 'Leave').click();

  await expect(getButton(page, 'Join Central Plaza')).toBeVisible();
  await expect.poll(() => observer.getParticipants()).toHaveLength(1);
});

test('explains that another device took over the session', async ({ openApp, server }) => {
  const user = await server.createUser();
  const page = await openApp(user);
  await joinPlaza(page);

  await joinLocation(user);

  await expect(page.getByText('You joined this session on a different device.')).toBeVisible();
  await expect(getButton(page, 'Join Central Plaza')).toBeVisible();
});

test('a reconnect leaves no duplicate avatar @core', async ({ openApp, server }) => {
  const ana = await server.createUser({ displayName: 'Ana K' });
  const anaPage = await openApp(ana);
  const tomPage = await openApp(await server.createUser({ displayName: 'Tom B' }));
  await joinPlaza(anaPage);
  await joinPlaza(tomPage);

  await goOffline(anaPage);
  await expect(anaPage.getByText(/Reconnecting in \d s/)).toBeVisible();
  await goOnline(anaPage);
  await expect(anaPage.getByText('Connection lost')).toBeHidden();

  await expectWalkToBeSeen(anaPage, ana, tomPage);
  await expect(getNameTag(tomPage, 'Ana K')).toHaveCount(1);
  await expect(getNameTag(anaPage, 'Ana K')).toHaveCount(0);
  await expect(anaPage.getByText('2 people here')).toBeVisible();
});

test('exits to Explore after three failed reconnect attempts @core', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createUser(), {
    beforeLoad: (newPage) => newPage.clock.install(),
  });
  await joinPlaza(page);

  await goOffline(page);
  await expect(page.getByText('Connection lost')).toBeVisible();
  await expect(async () => {
    await page.clock.fastForward(2000);
    await expect(page.getByText(/We couldn't reconnect you/)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });

  await expect(page.getByRole('heading', { name: 'Plazas' })).toBeVisible();
});
