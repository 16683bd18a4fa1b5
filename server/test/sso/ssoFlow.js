import { hash, randomBytes } from 'node:crypto';
import supertest from 'supertest';
import { getSuccessBody } from '../support/testSessions.js';

export function createCodeVerifier() {
  return randomBytes(32).toString('base64url');
}

export function requestStart(server, email, { codeVerifier = createCodeVerifier(), ...body } = {}) {
  const codeChallenge = hash('sha256', codeVerifier, 'base64url');
  return server.anonymous.post('/auth/sso/start').send({ email, codeChallenge, ...body });
}

/** Submits the provider's login page as a browser does, and returns the path of its redirect. */
async function submitLogin(authorizationUrl, form) {
  const { origin } = new URL(authorizationUrl);
  const browser = supertest.agent(origin);
  function getPath(location) {
    const { pathname, search } = new URL(location, origin);
    return pathname + search;
  }

  const authorization = await browser.get(getPath(authorizationUrl));
  const login = await browser.post(getPath(authorization.headers.location)).type('form').send(form);
  const resumption = await browser.get(getPath(login.headers.location));
  return getPath(resumption.headers.location);
}

/** Runs a sign-in up to the provider's redirect. `form` overrides fields of the login page. */
export async function authorize(server, email, form = {}) {
  const codeVerifier = createCodeVerifier();
  const { authorizationUrl } = getSuccessBody(await requestStart(server, email, { codeVerifier }));
  const callbackPath = await submitLogin(authorizationUrl, { email, isVerified: 'on', ...form });
  return { codeVerifier, callbackPath };
}

/** Runs a sign-in up to the deep link. `credentials` is the body for `POST /auth/sso/verify`. */
export async function obtainDeepLink(server, email, form) {
  const { codeVerifier, callbackPath } = await authorize(server, email, form);
  const deepLink = (await server.anonymous.get(callbackPath)).headers.location;
  return {
    deepLink,
    credentials: { code: new URL(deepLink).searchParams.get('code'), codeVerifier },
  };
}

export function requestVerification(server, credentials) {
  return server.anonymous.post('/auth/sso/verify').send(credentials);
}

export async function signInWithSso(server, email, form) {
  const { credentials } = await obtainDeepLink(server, email, form);
  return getSuccessBody(await requestVerification(server, credentials));
}
