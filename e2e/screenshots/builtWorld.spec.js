import { seedAccounts, signInAs } from '../../dev/demoData/accounts.js';
import { seedLocations } from '../../dev/demoData/locations.js';
import { createTurbineGlb } from '../../dev/demoData/turbineModel.js';
import { createReadyContent, uploadContent } from '../../server/test/support/testContent.js';
import { placeContent, streamContent } from '../../server/test/support/testPresenting.js';
import {
  createSession,
  getSuccessBody,
  joinSession,
} from '../../server/test/support/testSessions.js';
import { getButton } from '../support/appActions.js';
import { test } from '../support/fixtures.js';
import {
  getPoseInFront,
  getWorldState,
  teleportTo,
  waitForWorld,
} from '../support/worldActions.js';
import { ALL_VIEWPORTS, captureScreen } from './captureScreen.js';
import { captureWorld } from './captureWorld.js';
import { SCENE_CANVAS, waitForObjects } from './sceneCanvas.js';

const LOCATION_NAME = 'Kestrel Expo';
const MODEL_POSITION = { x: 0.8, z: 12 };

/** Connects a host and a guest in a published world, with a placed model. */
async function startExpoSession(server) {
  await seedAccounts(server);
  await seedLocations(server);
  const user = await signInAs(server, 'ana@kestrel.example');
  const { items } = getSuccessBody(await user.get('/locations'));
  const locationId = items.find(({ name }) => name === LOCATION_NAME).id;
  const session = await createSession(user, { locationId });
  const host = await joinSession(user, session);
  const guest = await joinSession(await signInAs(server, 'joy@harbour.example'), session);
  await guest.moveTo({ x: 0.8, z: 15 });
  const model = await uploadContent(user, await createTurbineGlb(), {
    title: 'Wind turbine',
    type: 'model',
    scope: 'public',
  });
  await placeContent(host, model, MODEL_POSITION);
  return host;
}

test('A built world in a live session', async ({ openApp, server }) => {
  const host = await startExpoSession(server);
  const page = await openApp(await signInAs(server, 'sam@visitor.example'), SCENE_CANVAS);
  await getButton(page, 'Start a session').click();
  await getButton(page, 'Keep exploring').waitFor();
  await captureScreen(page, 'upgrade-sheet');
  await getButton(page, 'Keep exploring').click();

  await getButton(page, 'Join Design review').click();
  await waitForWorld(page, LOCATION_NAME);
  await waitForObjects(page, 'prop', 4);
  await captureWorld(page, 'built-world', ALL_VIEWPORTS);

  const logoSign = (await getWorldState(page)).layout.signs.find(({ role }) => role === 'logo');
  await teleportTo(page, getPoseInFront(logoSign, 9));
  await captureWorld(page, 'built-world-logo');

  await streamContent(host, await createReadyContent(server, host.user, { scope: 'public' }));
  await getButton(page, 'Open full screen').click();
  await getButton(page, 'Report this item').waitFor();
  await captureScreen(page, 'built-world-viewer');
  await getButton(page, 'Report this item').click();
  await captureScreen(page, 'built-world-viewer-report');
});
