import { test as baseTest, expect } from '@playwright/test';
import { createTemplateDatabase } from '../../server/test/support/testDatabase.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { STORAGE_KEYS } from '../../src/data/storageKeys.js';
import { closeSocketsWhenOffline } from './network.js';
import { startPreviewServer } from './previewServer.js';

/** React logs an error that an error boundary caught, and does not throw it. */
const LOGGED_ERROR_PATTERN = /^\w*Error: /;

/** Automatic graphics would step down under software GL. */
const DEFAULT_PREFERENCES = { graphics: 'high', hasSeenControlsGuide: true };

function createLocalStorage(user, preferences) {
  const value = JSON.stringify({ ...DEFAULT_PREFERENCES, ...preferences });
  const tokenEntries = user ? [{ name: STORAGE_KEYS.accessToken, value: user.token }] : [];
  return [{ name: STORAGE_KEYS.preferences, value }, ...tokenEntries];
}

function collectErrors(page, errors) {
  page.on('pageerror', (error) => errors.push(error.stack || error.message));
  page.on('console', (message) => {
    if (LOGGED_ERROR_PATTERN.test(message.text())) errors.push(message.text());
  });
}

export const test = baseTest.extend({
  /** The argument of `startTestServer`. Set it with `test.use`. */
  serverOptions: [{}, { option: true }],

  /** Query parameters for the preview's stand-ins, on every page. Set them with `test.use`. */
  previewQuery: [{}, { option: true }],

  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const previewServer = await startPreviewServer();
      await provide(previewServer.url);
      previewServer.stop();
    },
    { scope: 'worker' },
  ],

  templateName: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const database = await createTemplateDatabase();
      await provide(database.name);
      await database.drop();
    },
    { scope: 'worker' },
  ],

  /** The real server, with a database of its own for each test. */
  server: async ({ serverOptions, templateName }, provide) => {
    const server = await startTestServer({ ...serverOptions, templateName });
    await provide(server);
    await server.stop();
  },

  /**
   * `openApp(user, options)` opens a fresh install, signed in as `user` unless that is null.
   * `path` is a deep link, `canvas: true` draws the 3D scene, and `query` adds query parameters.
   * `preferences` are those stored on the phone.
   * `beforeLoad(page)` runs before the app's first request. Other options go to
   * `browser.newContext`. An uncaught error in the page fails the test.
   */
  openApp: async ({ browser, previewUrl, previewQuery, server }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(
      async (
        user,
        { path = '/', canvas = false, query, preferences, beforeLoad, ...contextOptions } = {},
      ) => {
        const localStorage = createLocalStorage(user, preferences);
        const context = await browser.newContext({
          permissions: ['microphone'],
          reducedMotion: 'reduce',
          storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
          ...contextOptions,
        });
        contexts.push(context);
        await context.addInitScript(closeSocketsWhenOffline);

        const url = new URL(path, previewUrl);
        const parameters = {
          apiUrl: server.url,
          canvas: canvas ? 'webgl' : 'none',
          voice: 'none',
          ...previewQuery,
          ...query,
        };
        for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);

        const page = await context.newPage();
        collectErrors(page, pageErrors);
        await beforeLoad?.(page);
        await page.goto(url.href);
        return page;
      },
    );

    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
