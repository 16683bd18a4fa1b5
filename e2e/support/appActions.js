import { SIGN_IN_CODE_LENGTH } from '@rotunda/protocol/limits.js';
import { STORAGE_KEYS } from '../../src/data/storageKeys.js';

const CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`);

/** Locates the button named exactly `name` in a page or locator. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export async function openTab(page, name) {
  await page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name }).click();
}

/** Submits the email step of sign-in. */
export async function submitEmail(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Email me a code').click();
}

export async function submitCode(page, code) {
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
  await getButton(page, 'Sign in').click();
}

export function getLatestSignInCode(server) {
  return server.sentEmails.at(-1).text.match(CODE_PATTERN)[0];
}

/** Signs in through the sign-in screen, with the code that `server` emails. */
export async function signInByEmail(page, server, email) {
  await submitEmail(page, email);
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  await submitCode(page, getLatestSignInCode(server));
}

/** Waits until the persisted query cache contains `text`. The app throttles those writes. */
export async function waitUntilPersisted(page, text) {
  await page.waitForFunction(
    ([key, expectedText]) => localStorage.getItem(key)?.includes(expectedText),
    [STORAGE_KEYS.queryCache, text],
  );
}
