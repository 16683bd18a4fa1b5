import { createVideo } from '../server/test/support/sampleFiles.js';
import { createReadyContent, uploadContent } from '../server/test/support/testContent.js';
import {
  placeContent,
  setPage,
  streamContent,
  streamUrl,
} from '../server/test/support/testPresenting.js';
import { joinSession } from '../server/test/support/testSessions.js';
import { getButton } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import {
  EXTERNAL_VIDEO_URL,
  chooseStreamSource,
  countMeshes,
  getStreamBanner,
  getVideoState,
  mockVideoSite,
  openApartment,
  pickAndConfirm,
  waitUntilPlaying,
} from './support/presentingActions.js';
import {
  createGuest,
  createHost,
  createInvite,
  joinListedSession,
  openHostedSession,
  pressMenuTile,
  startLiveSession,
} from './support/sessionActions.js';
import { dragFingers } from './support/touchActions.js';
import {
  getPoseInFront,
  getWorldState,
  openMenu,
  tapWorldPoint,
  teleportTo,
} from './support/worldActions.js';
import { TINY_CANVAS } from './support/worldCanvas.js';

const FILM_OPTIONS = { durationSec: 240, size: '64x36', outputArguments: ['-an'] };

async function getDriftSec(...pages) {
  const [first, second] = await Promise.all(pages.map(getVideoState));
  return Math.abs(first.currentTime - second.currentTime);
}

async function performGesture(page, fingers) {
  const liftFingers = await dragFingers(page, fingers);
  await liftFingers();
}

test('two people watch an uploaded film together in an apartment @core', async ({
  openApp,
  server,
}) => {
  const host = await createHost(server);
  await uploadContent(host, await createVideo(FILM_OPTIONS), { type: 'video', title: 'Film' });
  const hostPage = await openApp(host);
  await openApartment(hostPage, server);
  await chooseStreamSource(hostPage, 'Everyone watches in sync');
  await pickAndConfirm(hostPage, 'Film');
  await getButton(hostPage, 'Open full screen').click();
  await hostPage.getByRole('slider', { name: 'Playback position' }).tap();

  const { token } = await createInvite(host, (await getWorldState(hostPage)).session);
  const guestPage = await openApp(await createGuest(server), { path: `/invite/${token}` });
  await getButton(guestPage, 'Join session').click();

  await test.step('the late joiner starts at the position that the host chose', async () => {
    await waitUntilPlaying(guestPage);
    expect((await getVideoState(guestPage)).currentTime).toBeGreaterThan(115);
    await expect.poll(() => getDriftSec(hostPage, guestPage)).toBeLessThan(1);
  });

  await test.step('the player corrects a drift of 3 s', async () => {
    await guestPage.locator('video').evaluate((video) => {
      video.currentTime -= 3;
    });
    await expect.poll(() => getDriftSec(hostPage, guestPage)).toBeLessThan(1);
  });

  await test.step("the host's pause reaches the guest", async () => {
    await getButton(hostPage, 'Pause for everyone').click();
    await expect.poll(() => getVideoState(guestPage)).toMatchObject({ paused: true });
    await expect(getStreamBanner(guestPage)).toContainText('Paused at');
  });
});

test('the host arranges a placed item by touch, and a late joiner sees it', async ({
  openApp,
  server,
}) => {
  const { page, host, session, guestParticipant } = await openHostedSession({ openApp, server });
  await createReadyContent(server, host, { title: 'Stage plan' });
  const getObject = () => guestParticipant.getEvents('objects:changed').at(-1).updated[0];
  await pressMenuTile(page, 'Load content');
  await pickAndConfirm(page, 'Stage plan');
  await expect(page.getByRole('toolbar', { name: 'Arrange Stage plan' })).toBeVisible();
  const initialObject = (await guestParticipant.waitForEvent('objects:changed')).updated[0];

  await test.step('a drag moves it', async () => {
    await performGesture(page, [{ start: { x: 150, y: 400 }, offset: { x: 120, y: 0 } }]);
    await expect.poll(() => getObject().x).toBeGreaterThan(initialObject.x + 0.8);
  });

  await test.step('a pinch scales it', async () => {
    await performGesture(page, [
      { start: { x: 160, y: 400 }, offset: { x: -90, y: 0 } },
      { start: { x: 230, y: 400 }, offset: { x: 90, y: 0 } },
    ]);
    await expect.poll(() => getObject().scale).toBeGreaterThan(1.5);
  });

  await test.step('a clockwise twist turns it clockwise', async () => {
    await performGesture(page, [
      { start: { x: 120, y: 400 }, offset: { x: 0, y: -70 } },
      { start: { x: 270, y: 400 }, offset: { x: 0, y: 70 } },
    ]);
    await expect.poll(() => Math.sin(initialObject.yaw - getObject().yaw)).toBeGreaterThan(0.4);
  });

  const lateJoinerPage = await openApp(await server.createUser(), TINY_CANVAS);
  await joinListedSession(lateJoinerPage);

  await test.step("the late joiner's scene draws it", async () => {
    await expect.poll(() => countMeshes(lateJoinerPage, 'picture')).toBe(1);
  });

  await test.step('"Load content" follows allowNonHostContent', async () => {
    const menu = await openMenu(lateJoinerPage);
    await expect(getButton(menu, 'Placed items')).toBeVisible();
    await expect(getButton(menu, 'Load content')).toBeHidden();
    await host.patch(`/sessions/${session.id}`).send({ allowNonHostContent: true });
    await expect(getButton(menu, 'Load content')).toBeVisible();
  });

  await test.step('removing it takes it out of that scene', async () => {
    await getButton(page, 'Remove').click();
    await getButton(page.getByRole('dialog'), 'Remove').click();
    await expect.poll(() => countMeshes(lateJoinerPage, 'contentObject')).toBe(0);
  });

  await test.step("an outsider gets a placeholder for an organisation's item", async () => {
    const colleague = await createHost(server, { orgId: host.orgId });
    const item = await createReadyContent(server, colleague, { scope: 'org' });
    await placeContent(await joinSession(colleague, session), item);
    await getButton(lateJoinerPage, 'Placed items').click();
    await expect(lateJoinerPage.getByText('Not shared with you')).toBeVisible();
    await expect.poll(() => countMeshes(lateJoinerPage, 'placeholder')).toBe(1);
  });
});

test('only the presenter turns slides @core', async ({ openApp, server }) => {
  const { page, host, guestParticipant } = await openHostedSession(
    { openApp, server },
    { allowNonHostContent: true },
  );
  const item = await createReadyContent(server, host, {
    type: 'slides',
    title: 'Agenda',
    scope: 'public',
  });
  await createReadyContent(server, host, { type: 'slides', title: 'Roadmap' });

  await test.step("a viewer taps the screen and follows the presenter's page", async () => {
    await streamContent(guestParticipant, item);
    await expect(getStreamBanner(page)).toContainText('Slide 1 of 3');
    const [screen] = guestParticipant.snapshot.layout.screens;
    await teleportTo(page, getPoseInFront(screen, 8));
    await tapWorldPoint(page, screen);
    await setPage(guestParticipant, 1);
    await expect(page.getByRole('img', { name: 'Agenda. Slide 2 of 3' })).toBeVisible();
    await expect(getButton(page, 'Next slide')).toBeHidden();
    await getButton(page, 'Close full screen').click();
  });

  await test.step('a presenter turns the page for the session', async () => {
    await chooseStreamSource(page, 'Slides or an image');
    await pickAndConfirm(page, 'Roadmap');
    await getButton(page, 'Next slide').click();
    await expect
      .poll(() => guestParticipant.getEvents('stream:state').at(-1))
      .toMatchObject({ presenterId: host.id, pageIndex: 1 });
  });
});

test('a video from another site plays after the viewer agrees', async ({ openApp, server }) => {
  const { host, hostParticipant } = await startLiveSession(server);
  const bytes = await createVideo(FILM_OPTIONS);
  const page = await openApp(await createGuest(server));
  const site = await mockVideoSite(
    page,
    await createReadyContent(server, host, { type: 'video', bytes }),
  );
  await streamUrl(hostParticipant, EXTERNAL_VIDEO_URL);
  await joinListedSession(page);

  await test.step('the site gets no request before that', async () => {
    await getButton(page, 'Open full screen').click();
    await expect(page.getByText('Your phone will connect to video.rotunda.test')).toBeVisible();
    expect(site.requestCount).toBe(0);
  });

  await test.step('a failure shows a message', async () => {
    site.isAvailable = false;
    await getButton(page, 'Play video').click();
    await expect(page.getByText("This didn't load", { exact: true })).toBeVisible();
  });

  await test.step('the player retries without a press', async () => {
    site.isAvailable = true;
    await expect(page.getByRole('progressbar', { name: 'Playback position' })).toBeVisible();
    await waitUntilPlaying(page);
  });
});
