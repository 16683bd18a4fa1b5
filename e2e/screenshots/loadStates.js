import { expect } from '@playwright/test';
import { getButton } from '../support/appActions.js';
import { failRequests, goOffline, goOnline, holdRequests } from '../support/network.js';
import { captureScreen } from './captureScreen.js';

const OFFLINE_TEXT = "try again as soon as you're back online";

function getSkeletons(page) {
  return page.getByRole('progressbar', { name: 'Loading' });
}

function getRetryButton(page) {
  return getButton(page, 'Try again').last();
}

/** Holds the requests to `path`, then fails them. Returns the functions that end each phase. */
export async function interruptRequests(page, path) {
  const stopFailing = await failRequests(page, path);
  return { stopFailing, releaseRequests: await holdRequests(page, path) };
}

/** Opens the app with `interruptRequests` on `path`. Returns the page and that interruption. */
export async function openInterruptedApp(openApp, user, path, appOptions) {
  let interruption;
  const page = await openApp(user, {
    ...appOptions,
    async beforeLoad(newPage) {
      interruption = await interruptRequests(newPage, path);
    },
  });
  return { page, interruption };
}

/** Opens the app with each download of `urlPattern` pending, until `abortDownloads()` fails them. */
export async function openAppWithPendingDownloads(openApp, user, urlPattern, appOptions) {
  const { promise: failure, resolve: abortDownloads } = Promise.withResolvers();
  async function abortOnFailure(route) {
    await failure;
    await route.abort();
  }
  const page = await openApp(user, {
    ...appOptions,
    beforeLoad: (newPage) => newPage.route(urlPattern, abortOnFailure),
  });
  return { page, abortDownloads };
}

async function captureLoadingAndError(page, name, { releaseRequests, stopFailing }) {
  await getSkeletons(page).first().waitFor();
  await captureScreen(page, `states-${name}-loading`);

  releaseRequests();
  await getRetryButton(page).waitFor();
  await captureScreen(page, `states-${name}-error`);
  stopFailing();
}

async function captureLoaded(page, name) {
  await expect(getSkeletons(page)).toHaveCount(0);
  await captureScreen(page, `states-${name}-reconnected`);
}

/** Captures a screen loading, failed, offline and loaded. `interruption` is `interruptRequests`'s. */
export async function captureLoadStates(page, name, interruption) {
  const offlineText = page.getByText(OFFLINE_TEXT).filter({ visible: true }).last();
  await captureLoadingAndError(page, name, interruption);

  await goOffline(page);
  await getRetryButton(page).click();
  await offlineText.waitFor();
  await captureScreen(page, `states-${name}-offline`);

  await goOnline(page);
  await expect(offlineText).toBeHidden();
  await captureLoaded(page, name);
}

/** A sheet of World view has no offline state, because the reconnect card covers it. */
export async function captureWorldSheetStates(page, name, interruption) {
  await captureLoadingAndError(page, name, interruption);
  await getRetryButton(page).click();
  await expect(getRetryButton(page)).toBeHidden();
  await captureLoaded(page, name);
}
