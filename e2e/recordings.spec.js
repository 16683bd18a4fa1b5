import { MINUTE_MS } from '@rotunda/protocol/limits.js';
import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import { MAX_RECORDING_MS, RECORDING_WARNING_MS } from '@rotunda/protocol/recordings.js';
import { createVideo } from '../server/test/support/sampleFiles.js';
import { createReadyContent } from '../server/test/support/testContent.js';
import { setPage, streamContent } from '../server/test/support/testPresenting.js';
import {
  advanceRecording,
  recordSession,
  startRecording,
} from '../server/test/support/testRecordings.js';
import { getButton } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import { disableGl } from './support/listViewActions.js';
import { getStreamBanner, getVideoState, waitUntilPlaying } from './support/presentingActions.js';
import {
  getSeekBar,
  listPlayingAudio,
  openPausedPlayback,
  openRecordings,
  openSampleRecording,
  seekToFraction,
} from './support/recordingActions.js';
import {
  createGuest,
  getSheet,
  joinListedSession,
  openHostedSession,
  openProfileRow,
  pressMenuTile,
  startLiveSession,
} from './support/sessionActions.js';
import { getNameTag, openChat, waitForWorld } from './support/worldActions.js';

const getRecordingBadge = (page) => page.getByRole('img', { name: 'Recording in progress' });

async function startRecordingFromMenu(page) {
  await pressMenuTile(page, 'Record');
  await getButton(page, 'Start recording').click();
  await expect(getRecordingBadge(page)).toBeVisible();
}

/** Records 60 s: private slides, which turn to page 2 at 20 s, then Creative Plaza from 40 s. */
async function recordPresentation(server) {
  const { host, session, hostParticipant } = await startLiveSession(server);
  const slides = await createReadyContent(server, host, { type: 'slides', title: 'Roadmap' });
  await streamContent(hostParticipant, slides);
  const recording = await recordSession(hostParticipant, async (activeRecording) => {
    await advanceRecording(server, activeRecording, MINUTE_MS / 3);
    await setPage(hostParticipant, 1);
    await advanceRecording(server, activeRecording, MINUTE_MS / 3);
    await host.patch(`/sessions/${session.id}`).send({ locationId: PLAZA_LOCATION_IDS.creative });
    await advanceRecording(server, activeRecording, MINUTE_MS / 3);
  });
  return { host, recording, path: `/recording/${recording.id}` };
}

test('acceptance 10: a 2-minute recording becomes ready and plays back in read-only mode', async ({
  openApp,
  server,
}) => {
  const { page, guestParticipant } = await openHostedSession({ openApp, server });
  await startRecordingFromMenu(page);
  await guestParticipant.moveTo({ x: 0, z: 23 });
  await guestParticipant.request('chat:send', { text: 'Hello from the past' });
  await server.advanceTime(2 * MINUTE_MS);
  await pressMenuTile(page, 'Stop recording');
  await getButton(page, 'Stop and save').click();
  await expect(getRecordingBadge(page)).toBeHidden();
  await getButton(page, 'Leave').click();
  await openRecordings(page);
  await expect(page.getByText('Ready', { exact: true })).toBeVisible();
  const sentEventNames = [];
  for (const socket of server.context.io.sockets.sockets.values()) {
    socket.onAny((eventName) => sentEventNames.push(eventName));
  }

  await getButton(page, 'Play Design review').click();

  await expect(page.getByText('Recording · view only')).toBeVisible();
  await expect(getSeekBar(page)).toHaveAttribute('aria-valuetext', /^0:(0[2-9]|[1-5]\d) of 2:/);
  await expect(getNameTag(page, 'Tom B')).toBeVisible();
  const chat = await openChat(page);
  await expect(chat.getByText('Hello from the past')).toBeVisible();
  await expect(chat.getByRole('textbox')).toHaveCount(0);
  expect(sentEventNames).toEqual([]);
});

test('a joiner sees the badge and the notice', async ({ openApp, server }) => {
  await startRecording((await startLiveSession(server)).hostParticipant);
  const page = await openApp(await createGuest(server));

  await joinListedSession(page);

  await expect(getRecordingBadge(page)).toBeVisible();
  await expect(page.getByText('This session is being recorded')).toBeVisible();
});

test('the host is warned at 55 minutes and starts the next part at 60', async ({
  openApp,
  server,
}) => {
  const { page } = await openHostedSession({ openApp, server });
  await startRecordingFromMenu(page);

  await server.advanceTime(RECORDING_WARNING_MS);
  await expect(page.getByText('Recording stops in')).toBeVisible();
  await server.advanceTime(MAX_RECORDING_MS - RECORDING_WARNING_MS);
  await expect(getRecordingBadge(page)).toBeHidden();
  await getButton(page, 'Record the next part').click();

  await expect(getRecordingBadge(page)).toBeVisible();
});

test('a voice plays during its speaking interval, and its player is released afterwards @core', async ({
  openApp,
  server,
}) => {
  const { page } = await openSampleRecording({ openApp, server });
  await openPausedPlayback(page);

  await getButton(page, 'Play').click();

  await expect.poll(() => listPlayingAudio(page), { intervals: [100] }).toHaveLength(1);
  await getButton(page, 'Forward 10 seconds').click();
  await page.waitForFunction(() => window.audioElements.every(({ src }) => src === ''));
});

test('scrubbing replays page turns and a location change', async ({ openApp, server }) => {
  const { host, path } = await recordPresentation(server);
  const page = await openApp(host, { path });
  const banner = getStreamBanner(page);
  await openPausedPlayback(page);
  await expect(banner).toContainText('1 of 3');

  await seekToFraction(page, 0.5);
  await expect(banner).toContainText('2 of 3');
  await seekToFraction(page, 0.9);

  await waitForWorld(page, 'Creative Plaza');
  await expect(banner).toBeHidden();
});

test("a video follows the recording's position", async ({ openApp, server }) => {
  const { host, hostParticipant } = await startLiveSession(server);
  const bytes = await createVideo({ durationSec: 60, size: '32x18' });
  const video = await createReadyContent(server, host, { type: 'video', bytes });
  const { id } = await recordSession(hostParticipant, async (recording) => {
    await streamContent(hostParticipant, video);
    await advanceRecording(server, recording, MINUTE_MS);
  });
  const page = await openApp(host, { path: `/recording/${id}` });
  await openPausedPlayback(page);

  await seekToFraction(page, 0.5);
  await getButton(page, 'Open full screen').click();

  await expect
    .poll(() => getVideoState(page))
    .toEqual({ paused: true, currentTime: expect.closeTo(30, -1) });
  await getButton(page, 'Play').click();
  await waitUntilPlaying(page);
});

test('a free user watches a shared recording, with a placeholder for a withheld item', async ({
  openApp,
  server,
}) => {
  const { host, path } = await recordPresentation(server);
  const viewer = await createGuest(server);
  const viewerPage = await openApp(viewer);
  await openProfileRow(viewerPage, 'Shared with you');
  await expect(viewerPage.getByText('Nothing shared yet')).toBeVisible();
  const page = await openApp(host, { path });

  await page.getByRole('button', { name: 'Share with people' }).click();
  await page.getByRole('textbox', { name: 'Email addresses' }).fill(viewer.email);
  await getButton(page, 'Share').click();
  const confirmation = getSheet(page, 'Share your private items too?');
  await expect(confirmation).toContainText('Roadmap');
  await confirmation.getByRole('switch').click();
  await getButton(confirmation, 'Share recording').click();

  await getButton(viewerPage, 'Play Design review').click();
  await expect(getStreamBanner(viewerPage)).toContainText('Not shared with you');
});

test('the host renames a recording and makes it public', async ({ openApp, server }) => {
  const { page } = await openSampleRecording({ openApp, server });

  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Town hall');
  await page.getByRole('radio', { name: 'Public' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Town hall' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Who can see it' })).toContainText('Public');
});

test('the host deletes a recording', async ({ openApp, server }) => {
  const { page } = await openSampleRecording({ openApp, server });

  await page.getByRole('button', { name: 'Delete' }).click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await openRecordings(page);
  await expect(page.getByText('No recordings yet')).toBeVisible();
});

test('plays without name tags or a joystick when GL cannot start', async ({ openApp, server }) => {
  const { page } = await openSampleRecording(
    { openApp, server },
    { canvas: true, beforeLoad: disableGl },
  );
  // React logs the expected error, which would fail the test.
  page.removeAllListeners('console');

  await getButton(page, 'Play').click();

  await expect(page.getByText("3D isn't working")).toBeVisible();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(page.getByTestId('name-tag')).toHaveCount(0);
  await expect(page.getByLabel('Joystick')).toHaveCount(0);
});
