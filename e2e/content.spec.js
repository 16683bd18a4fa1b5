import { createFileUrl } from '../server/src/files/fileUrls.js';
import { hashToken } from '../server/src/platform/crypto.js';
import { createPng, createVideo } from '../server/test/support/sampleFiles.js';
import { createReadyContent, requestFile } from '../server/test/support/testContent.js';
import { getButton, openTab } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';
import { getContentCard, uploadFile } from './support/uploadActions.js';

async function browseOrganisationContent(page) {
  await openTab(page, 'Create');
  await getButton(page, 'Browse shared').click();
}

test('acceptance 2: a free user sees the upgrade card and cannot upload', async ({
  openApp,
  server,
}) => {
  const visitor = await server.createUser();
  const page = await openApp(visitor);
  const requestedPaths = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));

  await openTab(page, 'Create');

  await expect(page.getByRole('heading', { name: 'Host and build with Plus' })).toBeVisible();
  await expect(getButton(page, 'Upload')).toHaveCount(0);
  expect(
    requestedPaths.filter((path) => /^\/(content|me\/storage|upgrade-requests)/.test(path)),
  ).toEqual([]);
  await visitor.post('/content').send({ title: 'Logo', type: 'image' }).expect(403);
});

test('acceptance 11: a video with scope org is hidden from another organisation', async ({
  openApp,
  server,
}) => {
  const { id: orgId } = await server.createOrganisation();
  const colleague = await server.createUser({ orgId });
  const outsider = await server.createUser({
    tier: 'plus',
    orgId: (await server.createOrganisation()).id,
  });
  const ownerPage = await openApp(await server.createUser({ tier: 'plus', orgId }));
  const video = {
    name: 'IMG_0042.MOV',
    mimeType: 'video/quicktime',
    buffer: await createVideo({ format: 'mov' }),
  };

  await openTab(ownerPage, 'Create');
  await uploadFile(ownerPage, video, {
    title: 'Safety briefing',
    scopeLabel: 'Organisation',
    sourceName: 'Photo library',
  });
  await getContentCard(ownerPage, 'Safety briefing').waitFor();

  const [item] = (await colleague.get('/content')).body.items;
  expect(item).toMatchObject({ title: 'Safety briefing', type: 'video', scope: 'org' });
  const outsiderPage = await openApp(outsider);
  await browseOrganisationContent(outsiderPage);
  await expect(outsiderPage.getByText('No content yet')).toBeVisible();
  await outsider.get('/content').expect({ items: [], nextCursor: null });
  await outsider.get(`/content/${item.id}`).expect(404);
  for (const url of [item.fileUrl, item.thumbnailUrl]) {
    await requestFile(url).auth(colleague.token, { type: 'bearer' }).expect(200);
    await requestFile(url).auth(outsider.token, { type: 'bearer' }).expect(404);
  }
  for (const fileName of ['video.mp4', 'thumbnail.jpg']) {
    const outsiderUrl = createFileUrl(server.context, hashToken(outsider.token), {
      kind: 'content',
      resourceId: item.id,
      fileName,
    });
    await requestFile(outsiderUrl).expect(404);
  }
});

test('a failed upload survives a restart as a draft and can be retried @core', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createUser({ tier: 'plus' }));
  await openTab(page, 'Create');
  await goOffline(page);
  await uploadFile(
    page,
    { name: 'plan.png', mimeType: 'image/png', buffer: await createPng() },
    { title: 'Stage plan' },
  );
  await expect(page.getByText('Draft · connection was lost')).toBeVisible();

  await goOnline(page);
  await page.reload();
  await openTab(page, 'Create');
  await getButton(page, 'Retry Stage plan').click();

  await getContentCard(page, 'Stage plan').waitFor();
  await expect(page.getByRole('heading', { name: 'Uploads' })).toBeHidden();
});

test('the library shows a new title and scope', async ({ openApp, server }) => {
  const owner = await server.createUser({ tier: 'plus' });
  await createReadyContent(server, owner, { title: 'Stage plan' });
  const page = await openApp(owner);
  await openTab(page, 'Create');
  await getContentCard(page, 'Stage plan').click();

  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Floor plan');
  await page.getByRole('radio', { name: 'Public' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await expect(getContentCard(page, 'Floor plan')).toHaveAccessibleName(/Public$/);
});

test('deleting an item that is in use asks a second time', async ({ openApp, server }) => {
  server.context.hooks.add('beforeContentRestriction', () => ['Design review']);
  const owner = await server.createUser({ tier: 'plus' });
  await createReadyContent(server, owner, { title: 'Stage plan' });
  const page = await openApp(owner);
  await openTab(page, 'Create');
  await getContentCard(page, 'Stage plan').click();

  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('in use in Design review')).toBeVisible();
  await getButton(page, 'Delete anyway').click();

  await expect(page.getByText('Your library is empty')).toBeVisible();
});
