import { getButton, submitCode, submitEmail } from '../support/appActions.js';
import { expect, test } from '../support/fixtures.js';
import { goOffline, goOnline } from '../support/network.js';
import { captureScreen } from './captureScreen.js';
import { openInterruptedApp } from './loadStates.js';

test.use({
  serverOptions: ({ previewUrl }, provide) =>
    provide({ settings: { SSO_REDIRECT_URLS: `${previewUrl}/sso` } }),
});

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await captureScreen(page, 'signIn');

  await goOffline(page);
  await submitEmail(page, 'ana@example.com');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'signIn-offline');

  await goOnline(page);
  const refusal = page.waitForResponse('**/auth/sso/start');
  await getButton(page, 'Continue with your organisation').click();
  await refusal;
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'signIn-noOrganisation');

  await submitEmail(page, 'ana@example.com');
  await submitCode(page, '1234 5678');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'signIn-wrongCode');

  await getButton(page, 'Resend code').click();
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'signIn-resent');
});

test('account that fails to load', async ({ openApp, server }) => {
  const { page, interruption } = await openInterruptedApp(
    openApp,
    await server.createUser(),
    '/me',
  );
  await page.getByLabel('Loading').waitFor();
  await captureScreen(page, 'signIn-accountLoading');

  interruption.releaseRequests();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'signIn-accountError');
});
