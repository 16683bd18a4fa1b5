import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import {
  createSession,
  getSuccessBody,
  joinLocation,
} from '../server/test/support/testSessions.js';
import { getButton } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import { failRequests } from './support/network.js';
import { getOwnPose, joinPlaza, teleportTo, waitForWorld, walkTo } from './support/worldActions.js';
import { TINY_CANVAS, countDrawnAvatarParts, drawFrame } from './support/worldCanvas.js';

const CENTRAL_SCENE_PATH = '/assets/scenes/central/scene.glb';
const LOCATION_CHANGE_COUNT = 30;

test('acceptance 7: the outfit changes inside a region and returns outside it', async ({
  openApp,
  server,
}) => {
  const user = await server.createUser();
  const page = await openApp(user, TINY_CANVAS);
  await joinPlaza(page, 'Education Plaza');
  const observer = await joinLocation(await server.createUser(), PLAZA_LOCATION_IDS.education);
  const { bounds } = observer.snapshot.layout.regions.find(
    ({ outfitOverrideId }) => outfitOverrideId === 'labCoat',
  );
  const { outfitId } = observer.findParticipant(user.id).avatar;
  const labCenter = { x: bounds.x + bounds.w / 2, z: bounds.z + bounds.d / 2 };
  await teleportTo(page, { x: labCenter.x, z: bounds.z + bounds.d + 2, yaw: Math.PI });
  const outsidePose = await getOwnPose(page);

  await walkTo(page, labCenter);

  await expect.poll(() => countDrawnAvatarParts(page)).toHaveProperty('labCoat', 1);
  await expect.poll(() => observer.findParticipant(user.id).outfitOverrideId).toBe('labCoat');

  await walkTo(page, outsidePose);

  await expect.poll(() => countDrawnAvatarParts(page)).not.toHaveProperty('labCoat');
  await expect.poll(() => countDrawnAvatarParts(page)).toHaveProperty(outfitId);
  await expect.poll(() => observer.findParticipant(user.id).outfitOverrideId).toBeNull();
});

test('loads the scene after a failed download is retried', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser());
  const stopFailing = await failRequests(page, CENTRAL_SCENE_PATH);
  await getButton(page, 'Join Central Plaza').click();
  await expect(page.getByText("Central Plaza didn't load")).toBeVisible();

  stopFailing();
  await getButton(page, 'Try again').click();

  await waitForWorld(page);
});

test('requests a scene only on the first visit', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser());
  const requestedPaths = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));

  await joinPlaza(page);
  await getButton(page, 'Leave').click();
  await joinPlaza(page);

  expect(requestedPaths.filter((path) => path === CENTRAL_SCENE_PATH)).toHaveLength(1);
});

test('30 location changes leave the geometry and texture counts unchanged @core', async ({
  openApp,
  server,
}) => {
  test.slow();
  const host = await server.createUser({ tier: 'plus' });
  const session = await createSession(host);
  const page = await openApp(host, TINY_CANVAS);
  // Sends the plaza card's join request to the hosted session, whose location can change.
  await page.route('**/locations/*/join', (route) =>
    route.continue({ url: `${server.url}/sessions/${session.id}/join` }),
  );
  await joinPlaza(page);
  const initialCounts = await drawFrame(page);

  for (let changeIndex = 0; changeIndex < LOCATION_CHANGE_COUNT; changeIndex += 1) {
    const locationId =
      changeIndex % 2 === 0 ? PLAZA_LOCATION_IDS.creative : PLAZA_LOCATION_IDS.central;
    const { location } = getSuccessBody(
      await host.patch(`/sessions/${session.id}`).send({ locationId }),
    );
    await waitForWorld(page, location.name);
    await drawFrame(page);
  }

  expect(initialCounts.textures).toBeGreaterThan(0);
  expect(await drawFrame(page)).toEqual(initialCounts);
});
