import { BODY_PRESETS, OUTFIT_IDS, SKIN_TONES } from '@rotunda/protocol/avatarOptions.js';
import { MINUTE_MS } from '@rotunda/protocol/limits.js';
import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import { MAX_RECORDING_MS, RECORDING_WARNING_MS } from '@rotunda/protocol/recordings.js';
import { FAILURE_REASONS } from '../../server/src/recordings/failureReasons.js';
import { markFailed } from '../../server/src/recordings/queries.js';
import { installSampleRecording } from '../../server/test/support/sampleRecording.js';
import { createReadyContent } from '../../server/test/support/testContent.js';
import { placeContent } from '../../server/test/support/testPresenting.js';
import {
  advanceRecording,
  recordSession,
  startRecording,
} from '../../server/test/support/testRecordings.js';
import { joinSession } from '../../server/test/support/testSessions.js';
import { getButton } from '../support/appActions.js';
import { test } from '../support/fixtures.js';
import { failRequests, goOffline, holdRequests } from '../support/network.js';
import {
  openPausedPlayback,
  openRecordings,
  openSampleRecording,
  seekToFraction,
} from '../support/recordingActions.js';
import {
  createGuest,
  joinListedSession,
  openHostedSession,
  openProfileRow,
  pressMenuTile,
  startLiveSession,
} from '../support/sessionActions.js';
import { closeSheet, openChat, openMenu, openPeople } from '../support/worldActions.js';
import { STILL_CANVAS } from '../support/worldCanvas.js';
import { captureScreen } from './captureScreen.js';
import { LANDSCAPE_VIEWPORTS } from './captureWorld.js';

const LONG_TITLE = 'Quarterly all-hands with the engineering, design and customer teams';
const AUDIENCE_NAMES = ['Tom B', 'Mina R', 'Elena', 'Mei', 'Kofi A', 'Sara L'];

async function captureAfterText(page, text, name) {
  await page.getByText(text).first().waitFor();
  await captureScreen(page, `recordings-${name}`);
}

test('recordings: lists and sharing', async ({ openApp, server }) => {
  const { host, hostParticipant } = await startLiveSession(server);
  const viewer = await createGuest(server);
  const page = await openApp(host);
  await openRecordings(page);
  await captureAfterText(page, 'No recordings yet', 'empty');

  const failedRecording = await installSampleRecording(server, host, { title: LONG_TITLE });
  await markFailed(server.context.database, failedRecording.id, FAILURE_REASONS.storageFull);
  const item = await createReadyContent(server, host);
  await recordSession(hostParticipant, async (recording) => {
    await placeContent(hostParticipant, item);
    await advanceRecording(server, recording, 18 * MINUTE_MS);
  });
  await startRecording(hostParticipant);
  await captureAfterText(page, 'Started at', 'list');

  await page.getByText(LONG_TITLE).click();
  await captureAfterText(page, 'ran out of storage', 'failed');
  await getButton(page, 'Back').click();
  await page.getByText('Ready', { exact: true }).click();
  await captureAfterText(page, 'Share with people', 'ready');
  await page.getByRole('button', { name: 'Rename' }).click();
  await captureAfterText(page, 'Edit details', 'edit');
  await closeSheet(page);
  await page.getByRole('button', { name: 'Share with people' }).click();
  await page.getByRole('textbox').fill(`mina@example.com, ${viewer.email}`);
  await getButton(page, 'Share').click();
  await captureAfterText(page, 'Show to viewers', 'private-items');
  await getButton(page, 'Share recording').click();
  await getButton(page, 'Stop sharing with mina@example.com').waitFor();
  await captureScreen(page, 'recordings-share');

  const viewerPage = await openApp(viewer);
  await openProfileRow(viewerPage, 'Shared with you');
  await captureAfterText(viewerPage, 'Hosted by', 'shared-with-you');
});

test('recordings: in a session', async ({ openApp, server }) => {
  const { page } = await openHostedSession({ openApp, server });
  await pressMenuTile(page, 'Record');
  await captureAfterText(page, 'Record this session?', 'live-confirm');
  await getButton(page, 'Start recording').click();
  await openMenu(page);
  await captureAfterText(page, 'Stop recording', 'live-menu');
  await closeSheet(page);

  const guestPage = await openApp(await createGuest(server));
  await joinListedSession(guestPage);
  await captureAfterText(guestPage, 'is being recorded', 'live-notice');
  await guestPage.close();

  await server.advanceTime(RECORDING_WARNING_MS);
  await captureAfterText(page, 'Recording stops in', 'live-warning');
  await server.advanceTime(MAX_RECORDING_MS - RECORDING_WARNING_MS);
  await captureAfterText(page, 'minutes saved', 'live-limit');
});

test('recordings: playback states', async ({ openApp, server }) => {
  const { page, recording } = await openSampleRecording({ openApp, server });
  const manifestPath = `/recordings/${recording.id}/manifest`;
  const stopFailing = await failRequests(page, manifestPath);
  const releaseRequests = await holdRequests(page, manifestPath);
  await getButton(page, 'Play').click();
  await captureAfterText(page, 'Opening the recording', 'playback-loading');
  releaseRequests();
  await captureAfterText(page, "This recording didn't load", 'playback-error');
  stopFailing();
  await getButton(page, 'Try again').click();
  await getButton(page, 'Pause').click();
  await seekToFraction(page, 0.1);
  await openPeople(page);
  await captureAfterText(page, 'Speaking', 'playback-people');
  await closeSheet(page);
  await openChat(page);
  await captureAfterText(page, 'Welcome, everyone.', 'playback-chat');
  await closeSheet(page);
  await goOffline(page);
  await seekToFraction(page, 0.9);
  await captureAfterText(page, 'playback is waiting', 'playback-offline');
});

test('recordings: playback scene', async ({ openApp, server }) => {
  const settings = { title: 'Winter concert', locationId: PLAZA_LOCATION_IDS.creative };
  const { host, session, hostParticipant } = await startLiveSession(server, settings);
  for (const [index, displayName] of AUDIENCE_NAMES.entries()) {
    const avatar = {
      bodyPreset: BODY_PRESETS[index],
      skinTone: SKIN_TONES[index],
      outfitId: OUTFIT_IDS.at(-index),
    };
    await joinSession(await server.createUser({ displayName, avatar }), session);
  }
  const { id } = await recordSession(hostParticipant, (recording) =>
    advanceRecording(server, recording, 48 * MINUTE_MS),
  );
  const page = await openApp(host, { path: `/recording/${id}`, ...STILL_CANVAS });
  await openPausedPlayback(page, 'Creative Plaza');
  await seekToFraction(page, 0.38);
  await page.waitForFunction(() => window.canvasState.scene.getObjectByName('screen'));
  await page.evaluate(() => window.canvasState.invalidate());
  await captureScreen(page, 'recordings-playback');
  await captureScreen(page, 'recordings-playback', LANDSCAPE_VIEWPORTS);
});
