import { MAX_PARTICIPANTS } from '@rotunda/protocol/limits.js';
import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import { joinEvent, scheduleEvent } from '../../server/test/support/testEvents.js';
import { sendEvent } from '../../server/test/support/testFacilitation.js';
import { streamContent } from '../../server/test/support/testPresenting.js';
import { joinScriptedGuests, openLiveEvent } from '../support/facilitationActions.js';
import { expect, test } from '../support/fixtures.js';
import { waitUntilPlaying } from '../support/presentingActions.js';
import { getPoseInFront, teleportTo } from '../support/worldActions.js';
import { ALL_VIEWPORTS } from './captureScreen.js';
import { captureWorld } from './captureWorld.js';
import { createFilm } from './sampleFilm.js';
import { README_CANVAS } from './sceneCanvas.js';

const FIRST_NAMES = ['Mina', 'Omar', 'Joy', 'Elena', 'Kofi', 'Mei', 'Ravi', 'Sara', 'Leo', 'Yuki'];
const GUEST_NAMES = [...'ABDFKLNORS'].flatMap((initial) =>
  FIRST_NAMES.map((name) => `${name} ${initial}`),
);
const CROWD_REACTION_IDS = ['dance', 'clap', 'heart'];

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
  const guests = await joinScriptedGuests(server, event, MAX_PARTICIPANTS - 2, GUEST_NAMES);
  const { stage } = performer.snapshot.layout;
  await performer.moveTo(stage);
  await sendEvent(performer, 'audience:gather');
  await streamContent(performer, await createFilm(server, host));

  const user = await server.createUser({ avatar: { bodyPreset: 'longWaves', outfitId: 'blazer' } });
  const page = await openLiveEvent(openApp, user, event, README_CANVAS);
  await teleportTo(page, getPoseInFront(stage, 18));
  await expect(page.getByText('100 people')).toBeVisible();
  await waitUntilPlaying(page);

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
  await captureWorld(page, 'concert', ALL_VIEWPORTS);
});
