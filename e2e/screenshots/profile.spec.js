import { getButton, openTab } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import { captureScreen } from './captureScreen.js';

test('Profile with a long name', async ({ openApp, server }) => {
  const organisation = await server.createOrganisation({ name: 'Kestrel Labs' });
  const user = await server.createUser({
    displayName: 'Anastasia Konstantinopoulou-Reid',
    email: 'anastasia.konstantinopoulou-reid@kestrel.example',
    tier: 'enterprise',
    orgId: organisation.id,
  });
  const page = await openApp(user);
  await openTab(page, 'Profile');
  await expect(getButton(page, 'Edit avatar')).toBeVisible();
  await captureScreen(page, 'profile');

  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'profile-signOut');
});
