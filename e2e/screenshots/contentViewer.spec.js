import { DEMO_CONTENT } from '../../dev/demoData/content.js';
import { uploadContent } from '../../server/test/support/testContent.js';
import { getButton } from '../support/appActions.js';
import { test } from '../support/fixtures.js';
import { ALL_VIEWPORTS, captureScreen, captureWithText } from './captureScreen.js';
import { openAppWithPendingDownloads } from './loadStates.js';

/** Rows of [content type, title of its download error]. */
const DOWNLOAD_ERRORS = [
  ['image', "The picture didn't load"],
  ['slides', "The picture didn't load"],
  ['model', "The model didn't load"],
  ['video', "The video didn't load"],
];

async function uploadDemoItem(owner, contentType) {
  const { title, createFile } = DEMO_CONTENT.find(({ type }) => type === contentType);
  return uploadContent(owner, await createFile(), { title, type: contentType });
}

for (const [type, errorTitle] of DOWNLOAD_ERRORS) {
  test(`An item of type ${type} while its file loads, and after it fails`, async ({
    openApp,
    server,
  }) => {
    const owner = await server.createUser({ tier: 'plus' });
    const item = await uploadDemoItem(owner, type);
    const { page, abortDownloads } = await openAppWithPendingDownloads(
      openApp,
      owner,
      '**/files/**',
      { path: `/content/${item.id}` },
    );
    await captureWithText(page, 'Rename', `viewer-${type}-loading`);

    abortDownloads();
    await captureWithText(page, errorTitle, `viewer-${type}-error`);
    if (type === 'video') return;
    await getButton(page, 'Open full screen').click();
    await captureWithText(page, errorTitle, `viewer-${type}-full-screen-error`, ALL_VIEWPORTS);
  });
}

test('The full-screen viewer after its item is deleted', async ({ openApp, server }) => {
  const owner = await server.createUser({ tier: 'plus' });
  const item = await uploadDemoItem(owner, 'image');
  const page = await openApp(owner, { path: `/content/${item.id}` });
  await getButton(page, 'Open full screen').click();
  await captureScreen(page, 'viewer-image-full-screen', ALL_VIEWPORTS);

  await owner.delete(`/content/${item.id}`);
  await captureWithText(page, "This item isn't available", 'viewer-unavailable', ALL_VIEWPORTS);
});
