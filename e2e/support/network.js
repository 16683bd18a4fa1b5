import { HTTP_STATUS_BY_ERROR_CODE } from '@rotunda/protocol/errorCodes.js';

const SERVER_FAILURE = {
  error: 'internal_error',
  message: 'Something went wrong on our side. Try again.',
};

/** What a phone reads from its own disk: the app, its fonts and cached images. */
const LOCAL_RESOURCE_TYPES = ['document', 'script', 'font', 'image'];

/** Runs in the page. Chromium's offline mode leaves open WebSockets open, and a phone does not. */
export function closeSocketsWhenOffline() {
  window.WebSocket = class extends WebSocket {
    constructor(...socketArguments) {
      super(...socketArguments);
      window.addEventListener(
        'offline',
        () => {
          this.close();
          this.dispatchEvent(new CloseEvent('close'));
        },
        { once: true },
      );
    }
  };
}

async function serveLocalResource(route) {
  if (LOCAL_RESOURCE_TYPES.includes(route.request().resourceType())) {
    await route.fulfill({ response: await route.fetch() });
  } else {
    await route.abort('internetdisconnected');
  }
}

/** Cuts the page off from the server. `page.reload()` is then a cold start without a network. */
export async function goOffline(page) {
  await page.context().route('**', serveLocalResource);
  await page.context().setOffline(true);
}

export async function goOnline(page) {
  await page.context().unrouteAll({ behavior: 'wait' });
  await page.context().setOffline(false);
}

/** Intercepts API calls to `path`, and returns the function that stops it. */
async function interceptRequests(page, path, handleRoute) {
  let isActive = true;
  await page.route(
    (url) => url.pathname === path,
    (route) =>
      isActive && route.request().resourceType() === 'xhr' ? handleRoute(route) : route.fallback(),
  );
  return () => {
    isActive = false;
  };
}

/** Leaves API calls to `path` pending, and returns the function that releases them. */
export async function holdRequests(page, path) {
  const { promise, resolve } = Promise.withResolvers();
  await interceptRequests(page, path, async (route) => {
    await promise;
    await route.fallback();
  });
  return resolve;
}

/** Answers API calls to `path` with the error `body`, and returns the function that stops it. */
export function failRequests(page, path, body = SERVER_FAILURE) {
  return interceptRequests(page, path, (route) =>
    route.fulfill({ status: HTTP_STATUS_BY_ERROR_CODE[body.error], json: body }),
  );
}
