import { installSampleRecording } from '../../server/test/support/sampleRecording.js';
import { getButton, openTab } from './appActions.js';
import { createHost } from './sessionActions.js';
import { waitForWorld } from './worldActions.js';

/** Runs in the page: keeps every audio element, because expo-audio adds none to the document. */
function collectAudioElements() {
  window.audioElements = [];
  window.Audio = class extends Audio {
    constructor(url) {
      super(url);
      window.audioElements.push(this);
    }
  };
}

/** Returns the `{ volume, currentTime }` of each audio element that is playing. */
export function listPlayingAudio(page) {
  return page.evaluate(() =>
    window.audioElements
      .filter(({ paused, currentTime }) => !paused && currentTime > 0)
      .map(({ volume, currentTime }) => ({ volume, currentTime })),
  );
}

export async function openRecordings(page) {
  await openTab(page, 'Create');
  await page.getByText('Recordings', { exact: true }).click();
}

export function getSeekBar(page) {
  return page.getByRole('slider', { name: 'Playback position' });
}

export async function seekToFraction(page, fraction) {
  const { width, height } = await getSeekBar(page).boundingBox();
  await getSeekBar(page).click({ position: { x: width * fraction, y: height / 2 } });
}

/** Opens the page of the 40-second sample recording as its host. */
export async function openSampleRecording({ openApp, server }, appOptions) {
  const host = await createHost(server);
  const recording = await installSampleRecording(server, host);
  const page = await openApp(host, {
    path: `/recording/${recording.id}`,
    beforeLoad: (newPage) => newPage.addInitScript(collectAudioElements),
    ...appOptions,
  });
  return { page, host, recording };
}

/** Opens playback from a recording's page, and leaves it paused in its first second. */
export async function openPausedPlayback(page, locationName) {
  await getButton(page, 'Play').click();
  await getButton(page, 'Pause').click();
  await waitForWorld(page, locationName);
  await seekToFraction(page, 0.01);
}
