import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { upsertMember } from '../../server/src/sessions/queries.js';
import { encodeMedia } from '../../server/test/support/sampleFiles.js';
import { createSlideDeck } from '../../server/test/support/samplePdfs.js';
import { createReadyContent, uploadContent } from '../../server/test/support/testContent.js';
import {
  placeContent,
  streamContent,
  streamUrl,
} from '../../server/test/support/testPresenting.js';
import { joinSession } from '../../server/test/support/testSessions.js';
import { getButton } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import {
  EXTERNAL_VIDEO_URL,
  chooseStreamSource,
  countMeshes,
  getStreamBanner,
  mockVideoSite,
  openApartment,
  pickAndConfirm,
  waitUntilPlaying,
} from '../support/presentingActions.js';
import { createHost, createInvite, pressMenuTile } from '../support/sessionActions.js';
import { getContentCard } from '../support/uploadActions.js';
import { closeSheet, getWorldState, teleportTo } from '../support/worldActions.js';
import { ALL_VIEWPORTS, captureConfirmation, captureScreen } from './captureScreen.js';
import { captureWorld } from './captureWorld.js';
import { SCENE_CANVAS } from './sceneCanvas.js';

const PICTURE_PATH = path.resolve(
  import.meta.dirname,
  '../../server/assets/scenes/creative/cover.jpg',
);
const FILM_TITLE = 'Winter concert at the Creative Plaza, the full second night';

async function uploadLibrary(host) {
  const jpeg = await readFile(PICTURE_PATH);
  const film = await encodeMedia(
    'mp4',
    [
      ['-loop', '1', '-framerate', '1', '-i', PICTURE_PATH],
      ['-t', '300', '-vf', 'scale=640:360', '-pix_fmt', 'yuv420p'],
    ].flat(),
  );
  const deck = await createSlideDeck(
    ['The stage', 'The lights'].map((heading) => ({ heading, jpeg })),
  );
  await uploadContent(host, jpeg, { title: 'Concert poster' });
  await uploadContent(host, deck, { type: 'slides', title: 'Production plan' });
  return uploadContent(host, film, { type: 'video', title: FILM_TITLE });
}

/** Joins a co-host from an organisation that the host is not in. */
async function joinCoHost(server, host, session) {
  const orgId = (await server.createOrganisation()).id;
  const user = await createHost(server, { displayName: 'Tom B', orgId });
  const { token } = await createInvite(host, session);
  await upsertMember(server.context.database, {
    sessionId: session.id,
    userId: user.id,
    role: 'coHost',
  });
  return joinSession(user, session, { inviteToken: token });
}

test('presenting', async ({ openApp, server }) => {
  test.slow();
  const host = await createHost(server);
  const film = await uploadLibrary(host);
  const page = await openApp(host, SCENE_CANVAS);
  await openApartment(page, server);
  const coHost = await joinCoHost(server, host, (await getWorldState(page)).session);
  const orgItem = await createReadyContent(server, coHost.user, { scope: 'org' });
  await teleportTo(page, { x: 2.5, z: -4.5, yaw: -2.6 });

  await chooseStreamSource(page, 'Everyone watches in sync');
  await getContentCard(page, FILM_TITLE).click();
  await captureScreen(page, 'presenting-private-confirmation');
  await getButton(page, 'Show it here').click();
  await waitUntilPlaying(page);
  await captureWorld(page, 'presenting-video');
  await getButton(page, 'Open full screen').click();
  await waitUntilPlaying(page);
  await captureScreen(page, 'presenting-video-full-screen', ALL_VIEWPORTS);
  await getButton(page, 'Close full screen').click();

  await pressMenuTile(page, 'Stream');
  await captureScreen(page, 'presenting-stream-sheet');
  await page.getByRole('button', { name: 'Link or live stream' }).click();
  await page.getByRole('textbox', { name: 'Video link' }).fill('video.rotunda.test/watch?v=1');
  await getButton(page, 'Start streaming').click();
  await captureScreen(page, 'presenting-link-error');
  await closeSheet(page);
  await getButton(page, 'Discard').click();

  await chooseStreamSource(page, 'Slides or an image');
  await pickAndConfirm(page, 'Production plan');
  await expect.poll(() => countMeshes(page, 'screen')).toBe(3);
  await captureWorld(page, 'presenting-slides');
  await getButton(page, 'Open full screen').click();
  await captureScreen(page, 'presenting-slides-full-screen');
  await getButton(page, 'Stop showing').click();
  await captureConfirmation(page, 'Stop showing this?', 'stop-stream');

  await streamContent(coHost, orgItem);
  await placeContent(coHost, orgItem, { x: -0.6, y: 0.2, z: -6.6, yaw: 0.5 });
  await expect(getStreamBanner(page)).toContainText('Not shared with you');
  await pressMenuTile(page, 'Load content');
  await getContentCard(page, 'Concert poster').waitFor();
  await captureScreen(page, 'presenting-load-content');
  await pickAndConfirm(page, 'Concert poster');
  await expect.poll(() => countMeshes(page, 'picture')).toBe(1);
  await captureWorld(page, 'presenting-arrange', ALL_VIEWPORTS);
  await getButton(page, 'Done').click();
  await pressMenuTile(page, 'Placed items');
  await captureScreen(page, 'presenting-placed-items');
  await getButton(page, 'Remove Concert poster').click();
  await captureConfirmation(page, 'Remove it from the session?', 'remove-object');
  await closeSheet(page);

  (await mockVideoSite(page, film)).isAvailable = false;
  await streamUrl(coHost, EXTERNAL_VIDEO_URL);
  await page.getByRole('button', { name: 'Tap to play' }).click();
  await captureScreen(page, 'presenting-untrusted-host');
  await getButton(page, 'Play video').click();
  await getButton(page, 'Try now').waitFor();
  await captureScreen(page, 'presenting-stream-failed');
});
