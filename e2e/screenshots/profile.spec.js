import { getButton, openTab } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import { closeSheet } from '../support/worldActions.js';
import { captureScreen } from './captureScreen.js';
import { LONG_NAME } from './sampleText.js';

test('Profile with a long name', async ({ openApp, server }) => {
  const organisation = await server.createOrganisation({ name: 'Kestrel Labs' });
  const user = await server.createUser({
    displayName: LONG_NAME,
    email: 'anastasia.konstantinopoulou-reid@kestrel.example',
    tier: 'enterprise',
    orgId: organisation.id,
  });
  const page = await openApp(user, { preferences: { graphics: 'automatic' } });
  await openTab(page, 'Profile');
  await expect(getButton(page, 'Edit avatar')).toBeVisible();
  await captureScreen(page, 'profile');

  await page.getByRole('button', { name: 'Graphics' }).click();
  await captureScreen(page, 'profile-graphics');
  await closeSheet(page);

  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'profile-signOut');
});
