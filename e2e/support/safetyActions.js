import { sendChat } from '../../server/test/support/testSafety.js';
import { joinLocation } from '../../server/test/support/testSessions.js';
import { getButton } from './appActions.js';
import { createGuest } from './sessionActions.js';
import { joinPlaza } from './worldActions.js';

export const REPORTED_TEXT = 'Nobody wants you here';

/** Opens Central Plaza, where Tom B has sent `REPORTED_TEXT`. */
export async function openPlazaWithMessage({ openApp, server }) {
  const sender = await joinLocation(await createGuest(server));
  await sendChat(sender, REPORTED_TEXT);
  const page = await openApp(await server.createUser());
  await joinPlaza(page);
  return { page, sender };
}

export async function submitReport(page, reason) {
  await page.getByRole('radio', { name: reason }).click();
  await getButton(page, 'Send report').click();
  await page.getByText('Report sent. Thank you.').waitFor();
}

/** Opens the app as `manager`, and then the row `rowName` of Manage. */
export async function openManageScreen(openApp, manager, rowName, appOptions) {
  const page = await openApp(manager, { path: '/profile', ...appOptions });
  await page.getByRole('button', { name: 'Manage' }).click();
  await page.getByRole('button', { name: rowName }).click();
  return page;
}
