import { MAX_PARTICIPANTS } from '@rotunda/protocol/limits.js';
import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import { encodeMedia } from '../../server/test/support/sampleFiles.js';
import { createReadyContent } from '../../server/test/support/testContent.js';
import { joinEvent, scheduleEvent } from '../../server/test/support/testEvents.js';
import { sendEvent } from '../../server/test/support/testFacilitation.js';
import { streamContent } from '../../server/test/support/testPresenting.js';
import { getButton } from '../support/appActions.js';
import { joinScriptedGuests, openLiveEvent } from '../support/facilitationActions.js';
import { expect, test } from '../support/fixtures.js';
import { waitUntilPlaying } from '../support/presentingActions.js';
import { getPoseInFront, teleportTo } from '../support/worldActions.js';
import { STILL_CANVAS, drawFrame } from '../support/worldCanvas.js';
import { LANDSCAPE_VIEWPORTS, captureWorld } from './captureWorld.js';

const FILM_DURATION_SECONDS = 600;
const CROWD_REACTION_IDS = ['dance', 'clap', 'heart'];

async function createFilm(server, host) {
  const source = `gradients=size=160x90:rate=1:duration=${FILM_DURATION_SECONDS}:nb_colors=3:c0=0x4900ff:c1=0xff4fa3:c2=0xffc46b:seed=1`;
  const bytes = await encodeMedia('mp4', ['-f', 'lavfi', '-i', source, '-pix_fmt', 'yuv420p']);
  return createReadyContent(server, host, {
    type: 'video',
    title: 'Live tonight',
    scope: 'public',
    bytes,
    durationSec: FILM_DURATION_SECONDS,
  });
}

/** Runs in the page. It also advances the stopped clock past the cross-fade into each gesture. */
function showCrowdFromAbove() {
  const { cameraRig, clock } = window.liveWorld;
  cameraRig.setOrbit({ pitch: 0.2, distance: 7 });
  clock.timeSeconds += 0.5;
}

test('a concert with a stream and 100 participants', async ({ openApp, server }) => {
  test.slow();
  const { host, event } = await scheduleEvent(server, {
    title: 'Winter concert',
    kind: 'concert',
    locationId: PLAZA_LOCATION_IDS.creative,
    startOffsetMs: 0,
  });
  const performer = await joinEvent(host, event);
  const guests = await joinScriptedGuests(server, event, MAX_PARTICIPANTS - 2);
  const { stage } = performer.snapshot.layout;
  await performer.moveTo(stage);
  await sendEvent(performer, 'audience:gather');
  await streamContent(performer, await createFilm(server, host));

  const user = await server.createUser({ avatar: { bodyPreset: 'longWaves', outfitId: 'blazer' } });
  const page = await openLiveEvent(openApp, user, event, STILL_CANVAS);
  await getButton(page, 'OK').click();
  await teleportTo(page, getPoseInFront(stage, 18));
  await expect(page.getByText('100 people')).toBeVisible();
  await waitUntilPlaying(page);
  await drawFrame(page);

  // A stopped world clock holds the gestures and symbols for every picture.
  await page.evaluate(() => Object.assign(window.liveWorld.clock, { rate: 0 }));
  await Promise.all(
    guests.map((guest, index) =>
      sendEvent(guest, 'reaction:send', {
        reactionId: CROWD_REACTION_IDS[index % CROWD_REACTION_IDS.length],
      }),
    ),
  );
  await expect.poll(() => performer.getEvents('reaction').length).toBe(guests.length);
  await page.getByTestId('reaction-symbol').first().waitFor();
  await page.evaluate(showCrowdFromAbove);
  await captureWorld(page, 'concert');
  await captureWorld(page, 'concert', LANDSCAPE_VIEWPORTS);
});
