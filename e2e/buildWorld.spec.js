import { createPng } from '../server/test/support/sampleFiles.js';
import { createGlb } from '../server/test/support/sampleModels.js';
import { createReadyContent } from '../server/test/support/testContent.js';
import { requestInvitations, scheduleEvent } from '../server/test/support/testEvents.js';
import { createSession, joinSession } from '../server/test/support/testSessions.js';
import { createStaffedOrganisation } from '../server/test/support/testOrganisations.js';
import { getButton, openTab } from './support/appActions.js';
import {
  addItem,
  openCharacterForm,
  openPanelTab,
  openWorlds,
  submitPublishForm,
} from './support/editorActions.js';
import { expect, test } from './support/fixtures.js';
import {
  getDirectoryPortal,
  getSheet,
  pressMenuTile,
  submitQuestion,
  tapCharacter,
} from './support/sessionActions.js';
import { getContentCard, uploadFile } from './support/uploadActions.js';
import {
  closeSheet,
  getPoseInFront,
  getWorldState,
  joinPlaza,
  lookAt,
  teleportTo,
  waitForWorld,
  walkTo,
} from './support/worldActions.js';

const WORLD_NAME = 'Kestrel HQ';

async function createBrandedWorld(page) {
  await openWorlds(page);
  await getButton(page, 'New world').click();
  await page.getByRole('textbox', { name: 'World name' }).fill(WORLD_NAME);
  await page.getByRole('radio', { name: 'Expo hall' }).click();
  await page.getByRole('textbox', { name: 'Hex colour' }).fill(' 0a7c66');
  await page.getByRole('button', { name: 'Add a logo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Photo library').click();
  await (
    await fileChooser
  ).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: await createPng() });
  await page.getByRole('button', { name: 'Change logo' }).waitFor();
  await getButton(page, 'Start building').click();
  await waitForWorld(page, WORLD_NAME);
}

async function placeItems(page) {
  await openPanelTab(page, 'My content');
  const modelFile = {
    name: 'turbine.glb',
    mimeType: 'model/gltf-binary',
    buffer: await createGlb(),
  };
  await uploadFile(page, modelFile, { title: 'Turbine' });
  await addItem(page, 'My content', 'Turbine');
  await addItem(page, 'Objects', 'Screen');
  await addItem(page, 'Zones', 'Outfit zone');
  await page.getByRole('button', { name: 'Outfit in this zone' }).click();
  await page.getByRole('radio', { name: 'Safety vest' }).click();
  await openCharacterForm(page, { name: 'Ada', notes: 'Lunch is served at noon.' });
  await getButton(page, 'Add character').click();
}

async function openDirectoryFromPlaza(page) {
  await joinPlaza(page);
  const portal = await getDirectoryPortal(page);
  await teleportTo(page, getPoseInFront(portal, portal.radius + 1));
  await walkTo(page, portal);
  return getSheet(page, 'Go to another world?');
}

async function getOwnOutfitOverride(page) {
  const { participants, participantIndex } = await getWorldState(page);
  return participants.find((entry) => entry.participantIndex === participantIndex).outfitOverrideId;
}

test('a branded location is built, used by a colleague and opened to an invited outsider @core', async ({
  openApp,
  server,
}) => {
  const { member: owner, orgId } = await createStaffedOrganisation(server);
  const colleague = await server.createUser({ displayName: 'Tom B', tier: 'plus', orgId });
  const outsider = await server.createUser({ displayName: 'Sam P' });

  await test.step('the owner builds it and publishes it with org scope', async () => {
    const ownerPage = await openApp(owner);
    await createBrandedWorld(ownerPage);
    await placeItems(ownerPage);
    await submitPublishForm(ownerPage, 'Organisation');
    await expect(getSheet(ownerPage, 'Share the content too?')).toContainText(
      '“Logo” and “Turbine”',
    );
    await getButton(ownerPage, 'Share and publish').click();
    await expect(ownerPage.getByText('Published', { exact: true })).toBeVisible();
    await ownerPage.close();
  });

  const page = await openApp(colleague);
  const { location, layout } = await test.step('a colleague reaches it from a plaza', async () => {
    const directory = await openDirectoryFromPlaza(page);
    await directory.getByRole('button', { name: WORLD_NAME }).click();
    await waitForWorld(page, WORLD_NAME);
    return getWorldState(page);
  });
  expect(location).toMatchObject({ brandColor: '#0A7C66', logoUrl: expect.any(String) });

  await test.step('the colleague opens the model', async () => {
    const model = layout.objects.find(({ kind }) => kind === 'content');
    await teleportTo(page, getPoseInFront(model, 2));
    const { x, y } = await lookAt(page, { ...model, y: model.y + 0.3 });
    await page.mouse.click(x, y);
    await expect(page.getByLabel('3D preview of Turbine')).toBeVisible();
    await getButton(page, 'Close full screen').click();
  });

  await test.step('the colleague asks the character', async () => {
    await teleportTo(page, getPoseInFront(layout.characters[0], 1));
    await tapCharacter(page);
    await submitQuestion(page, 'When is lunch?');
    await expect(page.getByText('Lunch is served at noon.')).toBeVisible();
  });

  await test.step('the colleague walks into the outfit region', async () => {
    const { x, z, w: width, d: depth } = layout.regions[0].bounds;
    await teleportTo(page, layout.spawnPoints[0]);
    await expect.poll(() => getOwnOutfitOverride(page)).toBeNull();
    await walkTo(page, { x: x + width / 2, z: z + depth / 2 });
    await expect.poll(() => getOwnOutfitOverride(page)).toBe('safetyVest');
  });

  await test.step('the colleague hosts a session and presents on the placed screen', async () => {
    const session = await createSession(colleague, { locationId: location.id, visibility: 'org' });
    await joinSession(owner, session);
    await createReadyContent(server, colleague, { title: 'Agenda', scope: 'public' });
    await pressMenuTile(page, 'Leave');
    await getButton(page, `Join ${session.title}`).click();
    await waitForWorld(page, WORLD_NAME);
    await pressMenuTile(page, 'Stream');
    await page.getByRole('radio', { name: 'Screen 2' }).click();
    await page.getByRole('button', { name: 'Slides or an image' }).click();
    await getContentCard(page, 'Agenda').click();
    await expect(page.getByRole('toolbar', { name: 'On screen' })).toContainText('Agenda');
    expect((await getWorldState(page)).streams).toMatchObject([
      { screenObjectId: layout.screens[1].id },
    ]);
    await page.close();
  });

  const outsiderPage = await openApp(outsider);
  await test.step('an outsider cannot see it', async () => {
    await expect(await openDirectoryFromPlaza(outsiderPage)).toContainText(
      'No worlds to visit yet',
    );
    await outsider.post(`/locations/${location.id}/join`).expect(404);
    await closeSheet(outsiderPage);
    await pressMenuTile(outsiderPage, 'Leave');
  });

  await test.step('the outsider enters after an invitation to a private event there', async () => {
    const { event } = await scheduleEvent(server, {
      host: owner,
      locationId: location.id,
      visibility: 'private',
      startOffsetMs: 0,
    });
    await outsider.post(`/events/${event.id}/join`).expect(404);
    await requestInvitations(owner, event, outsider.email);
    await openTab(outsiderPage, 'Events');
    await getButton(outsiderPage, `Join ${event.title}`).click();
    await getButton(outsiderPage, 'Join event').click();
    await waitForWorld(outsiderPage, WORLD_NAME);
  });
});
