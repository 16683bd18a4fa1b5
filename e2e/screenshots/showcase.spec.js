import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import { VISITORS, seedAccounts, signInAs } from '../../dev/demoData/accounts.js';
import { refreshEvents } from '../../dev/demoData/events.js';
import { seedLocations } from '../../dev/demoData/locations.js';
import { seedOrganisations } from '../../dev/demoData/organisations.js';
import {
  createSession,
  getSuccessBody,
  joinLocation,
  joinSession,
} from '../../server/test/support/testSessions.js';
import { getButton, openTab, signInByEmail } from '../support/appActions.js';
import { openEditor } from '../support/editorActions.js';
import { test } from '../support/fixtures.js';
import { getOwnPose, joinPlaza, openMenu, waitForWorld } from '../support/worldActions.js';
import { captureScreen } from './captureScreen.js';
import { captureWorld } from './captureWorld.js';
import { README_CANVAS, waitForModel, waitForObjects } from './sceneCanvas.js';

const README_VIEWPORTS = [{ width: 390, height: 844 }];

/** One entry for each of VISITORS, in metres from a user who faces -Z. */
const VISITOR_OFFSETS = [
  { right: 1, ahead: 2.6, yaw: -0.4 },
  { right: -0.9, ahead: 2.8, yaw: 0.4 },
  { right: -2, ahead: 3.4, yaw: 0.6 },
  { right: 0.7, ahead: 7.5, yaw: -0.2 },
  { right: 2, ahead: 3.6, yaw: -0.6 },
  { right: -0.5, ahead: 8, yaw: 0.5 },
];

async function signInDemoUsers(server) {
  await seedAccounts(server);
  await seedOrganisations(server);
  await refreshEvents(server);
  const visitors = await Promise.all(VISITORS.map(({ email }) => signInAs(server, email)));
  return { user: await signInAs(server, 'ana@kestrel.example'), visitors };
}

test('Sign-in and avatar setup', async ({ openApp, server }) => {
  const page = await openApp(null, README_CANVAS);
  await getButton(page, 'Email me a code').waitFor();
  await captureScreen(page, 'showcase-sign-in', README_VIEWPORTS);

  await signInByEmail(page, server, 'ana@kestrel.example');
  for (const name of ['Outfit: Blazer', 'Skin tone: Medium', 'Body: Long waves']) {
    await page.getByRole('radio', { name, exact: true }).dispatchEvent('click');
  }
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ana K');
  await waitForModel(page);
  await captureScreen(page, 'showcase-avatar', README_VIEWPORTS);
});

test('Events, Explore and the host menu with the demo data', async ({ openApp, server }) => {
  const { user, visitors } = await signInDemoUsers(server);
  const session = await createSession(user, {
    title: 'Q1 design review',
    locationId: PLAZA_LOCATION_IDS.enterprise,
  });
  await joinSession(await signInAs(server, 'tom@kestrel.example'), session);
  await joinSession(await signInAs(server, 'joy@harbour.example'), session);
  for (const visitor of visitors) await joinLocation(visitor);

  const page = await openApp(user, README_CANVAS);
  await openTab(page, 'Events');
  await page.getByText('Winter concert').waitFor();
  await captureScreen(page, 'showcase-events', README_VIEWPORTS);
  await openTab(page, 'Explore');
  await captureScreen(page, 'showcase-explore', README_VIEWPORTS);

  await getButton(page, 'Join Q1 design review').click();
  await waitForWorld(page, 'Enterprise Plaza');
  await openMenu(page);
  await captureWorld(page, 'showcase-host-menu', README_VIEWPORTS);
});

test('A plaza with the demo visitors', async ({ openApp, server }) => {
  const { user, visitors } = await signInDemoUsers(server);
  const page = await openApp(user, README_CANVAS);
  await joinPlaza(page);
  const { x, z } = await getOwnPose(page);
  const participants = [];
  for (const [index, { right, ahead, yaw }] of VISITOR_OFFSETS.entries()) {
    const participant = await joinLocation(visitors[index]);
    await participant.moveTo({ x: x + right, z: z - ahead, yaw });
    participants.push(participant);
  }
  await participants[0].request('chat:send', { text: 'The meetup starts here at 17:30. Coming?' });
  await captureWorld(page, 'showcase-plaza', README_VIEWPORTS);
});

test('The editor with a demo world', async ({ openApp, server }) => {
  await seedAccounts(server);
  await seedLocations(server);
  const user = await signInAs(server, 'ana@kestrel.example');
  const [draft] = getSuccessBody(await user.get('/location-drafts')).items;
  const page = await openEditor(openApp, user, draft, README_CANVAS);
  for (const objectName of ['sign', 'screen', 'textPlate']) await waitForObjects(page, objectName);
  await waitForObjects(page, 'prop', 4);
  await captureScreen(page, 'showcase-editor', README_VIEWPORTS);
});
