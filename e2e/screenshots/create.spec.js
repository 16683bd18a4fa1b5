import { DEMO_CONTENT } from '../../dev/demoData/content.js';
import { createPng } from '../../server/test/support/sampleFiles.js';
import { createGltf } from '../../server/test/support/sampleModels.js';
import { uploadContent } from '../../server/test/support/testContent.js';
import { getButton, openTab } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import { getContentCard, pickFile, uploadFile } from '../support/uploadActions.js';
import { captureConfirmation, captureScreen } from './captureScreen.js';
import { SCENE_CANVAS, waitForModel } from './sceneCanvas.js';

const LONG_TITLE = 'Seating plan for the winter concert in the Creative Plaza, final version';

async function createImageFile() {
  return {
    name: 'Stage_plan.png',
    mimeType: 'image/png',
    buffer: await createPng({ width: 800, height: 800 }),
  };
}

test('Create with a library, and each kind of item', async ({ openApp, server }) => {
  const { id: orgId } = await server.createOrganisation({ name: 'Kestrel Labs' });
  const owner = await server.createUser({ tier: 'enterprise', orgId });
  const otherOwner = await server.createUser({ tier: 'plus', displayName: 'Joy O' });
  for (const { email, createFile, ...attributes } of DEMO_CONTENT) {
    await uploadContent(
      email.startsWith('ana') ? owner : otherOwner,
      await createFile(),
      attributes,
    );
  }
  const page = await openApp(owner, SCENE_CANVAS);
  await openTab(page, 'Create');
  await expect(getContentCard(page, 'Wind turbine')).toBeVisible();
  await captureScreen(page, 'create');

  await getContentCard(page, 'Wind turbine').click();
  await waitForModel(page);
  await captureScreen(page, 'content-model');
  await getButton(page, 'Back').click();

  await getContentCard(page, 'Welcome film').click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState > 1);
  await captureScreen(page, 'content-video');
  await getButton(page, 'Rename').click();
  await captureScreen(page, 'content-edit');
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await captureConfirmation(page, 'Delete “Welcome film”?', 'delete-content');
  await getButton(page, 'Back').click();

  await getContentCard(page, 'Onboarding deck').click();
  await getButton(page, 'Next slide').click();
  await captureScreen(page, 'content-slides');
  await getButton(page, 'Open full screen').click();
  await page.getByRole('img', { name: 'slide 2 of 3' }).dblclick();
  await captureScreen(page, 'content-slides-zoomed');
  await getButton(page, 'Close full screen').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Browse shared').click();
  await page.getByRole('tab', { name: 'Public' }).click();
  await expect(getContentCard(page, 'Concert poster')).toBeVisible();
  await captureScreen(page, 'content-browse');
});

test('Create while uploading', async ({ openApp, server }) => {
  const owner = await server.createUser({ tier: 'plus' });
  const page = await openApp(owner, { query: { photos: 'denied' } });
  await openTab(page, 'Create');
  await expect(page.getByText('Your library is empty')).toBeVisible();
  await captureScreen(page, 'create-empty');

  await page.route('**/uploads/*', () => {});
  await getButton(page, 'Upload').click();
  await page.getByRole('button', { name: 'Photo library' }).click();
  await captureScreen(page, 'create-photos-denied');
  await pickFile(page, await createImageFile());
  await expect(getButton(page, 'Start upload')).toBeVisible();
  await captureScreen(page, 'create-details');

  await getButton(page, 'Start upload').click();
  await getButton(page, 'Cancel uploading Stage plan').click();
  await uploadFile(page, await createImageFile(), { title: LONG_TITLE });
  await uploadContent(owner, await createGltf({ bufferUri: 'turbine.bin' }), {
    title: 'Turbine model',
  });
  await expect(page.getByText('single GLB file')).toBeVisible();
  await captureScreen(page, 'create-uploads');
  await getButton(page, 'Remove Turbine model').click();
  await captureConfirmation(page, 'Remove “Turbine model”?', 'remove-upload');
});
