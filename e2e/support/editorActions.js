import { expect } from '@playwright/test';
import { getLocationDraft } from '../../server/test/support/testLocations.js';
import { getButton, openTab } from './appActions.js';
import { waitForWorld } from './worldActions.js';

export async function openWorlds(page) {
  await openTab(page, 'Create');
  await page.getByRole('tab', { name: 'Worlds' }).click();
}

function getEditorPath(location) {
  return `/worlds/${location.id}/edit`;
}

export async function openEditor(openApp, user, location, appOptions) {
  const page = await openApp(user, { path: getEditorPath(location), ...appOptions });
  await waitForWorld(page, location.name);
  return page;
}

export function openPanelTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function addItem(page, tabName, itemName) {
  await openPanelTab(page, tabName);
  await getButton(page, `Add ${itemName}`).click();
}

export async function openCharacterForm(page, { name, notes }) {
  await openPanelTab(page, 'Characters');
  await page.getByRole('button', { name: 'Add an AI character' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
}

export function getSelectionLabel(page) {
  return page.getByTestId('selection-label');
}

/** Returns a viewport point near the top of the selected item, once its label has been positioned. */
export async function getSelectedItemPoint(page) {
  const label = getSelectionLabel(page);
  await expect
    .poll(() => label.evaluate((element) => element.checkVisibility({ opacityProperty: true })))
    .toBe(true);
  const { x, y, width, height } = await label.boundingBox();
  return { x: x + width / 2, y: y + 2 * height };
}

export async function dragSelectedItem(page, offsetX, offsetY) {
  const { x, y } = await getSelectedItemPoint(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y + offsetY, { steps: 5 });
  await page.mouse.up();
}

/** Waits for the autosave, and returns the server's items of `kind`. */
export async function getSavedItems(page, user, location, kind = 'prop') {
  await page.getByText('Draft saved').waitFor();
  const { document } = await getLocationDraft(user, location);
  return document.items.filter((item) => item.kind === kind);
}

export async function submitPublishForm(page, scopeLabel) {
  await getButton(page, 'Publish').click();
  await page.getByRole('radio', { name: new RegExp(`^${scopeLabel}`) }).click();
  await getButton(page, 'Publish world').click();
}
