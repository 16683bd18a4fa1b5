import { BODY_PRESETS, OUTFIT_IDS, SKIN_TONES } from '@rotunda/protocol/avatarOptions.js';
import { MINUTE_MS } from '@rotunda/protocol/limits.js';
import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import { MAX_RECORDING_MS, RECORDING_WARNING_MS } from '@rotunda/protocol/recordings.js';
import { createTurbineGlb } from '../../dev/demoData/turbineModel.js';
import { FAILURE_REASONS } from '../../server/src/recordings/failureReasons.js';
import { markFailed } from '../../server/src/recordings/queries.js';
import { installSampleRecording } from '../../server/test/support/sampleRecording.js';
import { createReadyContent, uploadContent } from '../../server/test/support/testContent.js';
import { placeContent } from '../../server/test/support/testPresenting.js';
import {
  advanceRecording,
  recordSession,
  startRecording,
} from '../../server/test/support/testRecordings.js';
import { joinSession } from '../../server/test/support/testSessions.js';
import { getButton } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import { goOffline } from '../support/network.js';
import { countMeshes } from '../support/presentingActions.js';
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
import {
  closeSheet,
  getPoseInFront,
  openChat,
  openMenu,
  openPeople,
} from '../support/worldActions.js';
import {
  ALL_VIEWPORTS,
  captureConfirmation,
  captureScreen,
  captureWithText,
} from './captureScreen.js';
import { captureLoadStates, interruptRequests } from './loadStates.js';
import { SCENE_CANVAS, waitForObjects } from './sceneCanvas.js';

const LONG_TITLE = 'Quarterly all-hands with the engineering, design and customer teams';
const AUDIENCE_NAMES = ['Tom B', 'Mina R', 'Elena', 'Mei', 'Kofi A', 'Sara L'];

test('recordings: lists and sharing', async ({ openApp, server }) => {
  const { host, hostParticipant } = await startLiveSession(server);
  const viewer = await createGuest(server);
  const page = await openApp(host);
  await openRecordings(page);
  await captureWithText(page, 'No recordings yet', 'recordings-empty');

  const failedRecording = await installSampleRecording(server, host, { title: LONG_TITLE });
  await markFailed(server.context.database, failedRecording.id, FAILURE_REASONS.storageFull);
  const item = await createReadyContent(server, host);
  const { id: recordingId } = await recordSession(hostParticipant, async (recording) => {
    await placeContent(hostParticipant, item);
    await advanceRecording(server, recording, 18 * MINUTE_MS);
  });
  await startRecording(hostParticipant);
  await captureWithText(page, 'Started at', 'recordings-list');

  await page.getByText(LONG_TITLE).click();
  await captureWithText(page, 'ran out of storage', 'recordings-failed');
  await getButton(page, 'Back').click();
  await page.getByText('Ready', { exact: true }).click();
  await captureWithText(page, 'Share with people', 'recordings-ready');
  await page.getByRole('button', { name: 'Rename' }).click();
  await captureWithText(page, 'Edit details', 'recordings-edit');
  await closeSheet(page);
  const interruption = await interruptRequests(page, `/recordings/${recordingId}/shares`);
  await page.getByRole('button', { name: 'Share with people' }).click();
  await captureLoadStates(page, 'recording-shares', interruption);
  await page.getByRole('textbox').fill(`mina@example.com, ${viewer.email}`);
  await getButton(page, 'Share').click();
  await captureWithText(page, 'Show to viewers', 'recordings-private-items');
  await getButton(page, 'Share recording').click();
  await getButton(page, 'Stop sharing with mina@example.com').waitFor();
  await captureScreen(page, 'recordings-share');

  const viewerPage = await openApp(viewer);
  await openProfileRow(viewerPage, 'Shared with you');
  await captureWithText(viewerPage, 'Hosted by', 'recordings-shared-with-you');
});

test('recordings: in a session', async ({ openApp, server }) => {
  const { page } = await openHostedSession({ openApp, server });
  await pressMenuTile(page, 'Record');
  await captureWithText(page, 'Record this session?', 'recordings-live-confirm');
  await getButton(page, 'Start recording').click();
  await openMenu(page);
  await captureWithText(page, 'Stop recording', 'recordings-live-menu');
  await getButton(page, 'Stop recording').click();
  await captureConfirmation(page, 'Stop recording?', 'stop-recording', 'Keep recording');

  const guestPage = await openApp(await createGuest(server));
  await joinListedSession(guestPage);
  await captureWithText(guestPage, 'is being recorded', 'recordings-live-notice');
  await guestPage.close();

  await server.advanceTime(RECORDING_WARNING_MS);
  await captureWithText(page, 'Recording stops in', 'recordings-live-warning');
  await server.advanceTime(MAX_RECORDING_MS - RECORDING_WARNING_MS);
  await captureWithText(page, 'minutes saved', 'recordings-live-limit');
});

test('recordings: playback states', async ({ openApp, server }) => {
  const { page, recording } = await openSampleRecording({ openApp, server });
  const manifestPath = `/recordings/${recording.id}/manifest`;
  const { releaseRequests, stopFailing } = await interruptRequests(page, manifestPath);
  await getButton(page, 'Play').click();
  await captureWithText(page, 'Opening the recording', 'recordings-playback-loading');
  releaseRequests();
  await captureWithText(page, "This recording didn't load", 'recordings-playback-error');
  stopFailing();
  await getButton(page, 'Try again').click();
  await getButton(page, 'Pause').click();
  await seekToFraction(page, 0.1);
  await openPeople(page);
  await captureWithText(page, 'Speaking', 'recordings-playback-people');
  await closeSheet(page);
  await openChat(page);
  await captureWithText(page, 'Welcome, everyone.', 'recordings-playback-chat');
  await closeSheet(page);
  await goOffline(page);
  await seekToFraction(page, 0.9);
  await captureWithText(page, 'playback is waiting', 'recordings-playback-offline');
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
  const model = await uploadContent(host, await createTurbineGlb(), { type: 'model' });
  const { x, z } = getPoseInFront(hostParticipant.getPose(), 5);
  await placeContent(hostParticipant, model, { x, z });
  const { id } = await recordSession(hostParticipant, (recording) =>
    advanceRecording(server, recording, 48 * MINUTE_MS),
  );
  const page = await openApp(host, { path: `/recording/${id}`, ...SCENE_CANVAS });
  await openPausedPlayback(page, 'Creative Plaza');
  await seekToFraction(page, 0.38);
  await waitForObjects(page, 'screen');
  await waitForObjects(page, 'contentObject');
  await expect.poll(() => countMeshes(page, 'placeholder')).toBe(0);
  await captureScreen(page, 'recordings-playback', ALL_VIEWPORTS);
});
