import { getButton } from './appActions.js';

/** Picks `file` in the open upload sheet. `file` is Playwright's `{ name, mimeType, buffer }`. */
export async function pickFile(page, file, sourceName = 'Files') {
  const fileChooser = page.waitForEvent('filechooser');
  await page
    .getByRole('dialog', { name: 'Upload content' })
    .getByRole('button', { name: sourceName })
    .click();
  await (await fileChooser).setFiles(file);
}

/** Starts an upload from the Create tab. */
export async function uploadFile(page, file, { title, scopeLabel = 'Private', sourceName }) {
  await getButton(page, 'Upload').click();
  await pickFile(page, file, sourceName);
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('radio', { name: new RegExp(`^${scopeLabel}`) }).click();
  await getButton(page, 'Start upload').click();
}

export function getContentCard(page, title) {
  return page.getByRole('button', { name: `${title}, ` });
}
