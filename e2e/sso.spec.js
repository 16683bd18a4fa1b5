import { startIdentityProvider } from '../server/test/support/identityProvider.js';
import { getButton, openTab, submitEmail } from './support/appActions.js';
import { test as baseTest, expect } from './support/fixtures.js';

const EMAIL = 'lee@alder.example';

const test = baseTest.extend({
  serverOptions: ({ previewUrl }, provide) =>
    provide({ settings: { SSO_REDIRECT_URLS: `${previewUrl}/sso` } }),

  /** The sign-in screen, on a server where Alder College has an identity provider. */
  signInPage: async ({ openApp, server }, provide) => {
    const { name } = await server.createOrganisation({ name: 'Alder College' });
    await server.createUser({ email: EMAIL });
    const provider = await startIdentityProvider(server.context, {
      organisationName: name,
      domains: ['alder.example'],
    });
    await provide(await openApp(null));
    await provider.stop();
  },
});

function getProviderFrame(page) {
  return page.getByTitle('Organisation sign-in').contentFrame();
}

async function startSso(page, email = EMAIL) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Continue with your organisation').click();
}

test('signs in through the identity provider and joins the organisation @core', async ({
  signInPage: page,
}) => {
  await startSso(page);
  await getButton(getProviderFrame(page), 'Allow').click();

  await openTab(page, 'Profile');
  await expect(page.getByRole('button', { name: 'Leave Alder College' })).toBeVisible();
});

test('opens the provider for an email code request, and shows its refusal inline', async ({
  signInPage: page,
}) => {
  await submitEmail(page, EMAIL);
  await getButton(getProviderFrame(page), 'Deny').click();

  await expect(page.getByRole('alert')).toContainText('Sign-in was cancelled');
});
