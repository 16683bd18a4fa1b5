import { getButton, submitCode, submitEmail } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import { failRequests, goOffline, goOnline } from '../support/network.js';
import { captureScreen } from './captureScreen.js';

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await captureScreen(page, 'signIn');

  await goOffline(page);
  await submitEmail(page, 'ana@example.com');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'signIn-offline');

  await goOnline(page);
  await submitEmail(page, 'ana@example.com');
  await submitCode(page, '1234 5678');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'signIn-wrongCode');

  await getButton(page, 'Resend code').click();
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'signIn-resent');
});

test('account that fails to load', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), {
    beforeLoad: (newPage) => failRequests(newPage, '/me'),
  });
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'signIn-accountError');
});
