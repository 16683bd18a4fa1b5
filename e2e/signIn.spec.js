import {
  getButton,
  getLatestSignInCode,
  openTab,
  signInByEmail,
  submitCode,
  submitEmail,
  waitUntilPersisted,
} from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import { goOffline, goOnline } from './support/network.js';

const PLAZA_NAMES = ['Central Plaza', 'Enterprise Plaza', 'Education Plaza', 'Creative Plaza'];

test('acceptance 1: the first sign-in and avatar setup lead to the four plazas', async ({
  openApp,
  server,
}) => {
  const page = await openApp(null);

  await signInByEmail(page, server, ' Ana@Example.com ');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ana K');
  await getButton(page, 'Save and explore').click();

  await expect(page.getByRole('heading', { name: /^Good \w+, Ana$/ })).toBeVisible();
  for (const name of PLAZA_NAMES) await expect(getButton(page, `Join ${name}`)).toBeVisible();
});

test('shows an inline error for a wrong code, then accepts a resent code', async ({
  openApp,
  server,
}) => {
  const user = await server.createUser();
  const page = await openApp(null);
  await submitEmail(page, user.email);

  await submitCode(page, '00000000');
  await expect(page.getByRole('alert')).toContainText("That code isn't right");

  await getButton(page, 'Resend code').click();
  await expect(page.getByText('We sent you a new code.')).toBeVisible();
  await submitCode(page, getLatestSignInCode(server));
  await expect(getButton(page, 'Join Central Plaza')).toBeVisible();
});

test('shows an inline error while the server is unreachable, then retries', async ({ openApp }) => {
  const page = await openApp(null);
  await goOffline(page);

  await submitEmail(page, 'ana@example.com');
  await expect(page.getByRole('alert')).toContainText("We can't reach Rotunda");

  await goOnline(page);
  await getButton(page, 'Email me a code').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
});

test('opens a deep link after a restart and a sign-in', async ({ openApp, server }) => {
  const user = await server.createUser();
  const page = await openApp(null, { path: '/profile' });
  await expect(getButton(page, 'Email me a code')).toBeVisible();

  await page.goto(page.url().replace('/profile', '/'));
  await signInByEmail(page, server, user.email);

  await expect(getButton(page, 'Edit avatar')).toBeVisible();
});

test('a confirmed sign-out revokes the token and leaves no user data stored', async ({
  openApp,
  server,
}) => {
  const user = await server.createUser();
  const page = await openApp(user, { reducedMotion: 'no-preference' });
  await waitUntilPersisted(page, user.email);

  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(getButton(page, 'Email me a code')).toBeVisible();
  expect((await user.get('/me')).status).toBe(401);
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toContain(user.token);
  expect(storedText).not.toContain(user.email);
});

test('signs out when the token is revoked elsewhere', async ({ openApp, server }) => {
  const user = await server.createUser();
  const page = await openApp(user);
  await expect(getButton(page, 'Join Central Plaza')).toBeVisible();

  await user.post('/auth/sign-out');

  await expect(getButton(page, 'Email me a code')).toBeVisible();
});
