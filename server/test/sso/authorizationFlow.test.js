import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '#protocol/limits.js';
import { searchStoredData } from '../erasure/searchStoredData.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createApiClient } from '../support/testUsers.js';
import {
  authorize,
  createCodeVerifier,
  obtainDeepLink,
  requestStart,
  requestVerification,
} from './ssoFlow.js';
import { claimDomain, createEmail, createSsoOrganisation } from './ssoOrganisations.js';

const server = await setUpTestServer();
const kestrel = await createSsoOrganisation(server);
after(() => kestrel.provider.stop());

test('puts a code that is not an access token in the deep link', async () => {
  const { deepLink, credentials } = await obtainDeepLink(server, createEmail());

  const response = await createApiClient(server.url, credentials.code).get('/me');

  assert.equal(deepLink, `rotunda://sso?code=${credentials.code}`);
  assert.equal(response.status, 401);
});

test('refuses a replayed deep link code', async () => {
  const { credentials } = await obtainDeepLink(server, createEmail());
  await requestVerification(server, credentials).expect(200);

  const response = await requestVerification(server, credentials);

  assert.equal(response.body.error, 'invalid_code');
});

test('refuses a deep link code from an app that did not start the sign-in', async () => {
  const { credentials } = await obtainDeepLink(server, createEmail());

  const response = await requestVerification(server, {
    ...credentials,
    codeVerifier: createCodeVerifier(),
  });

  assert.equal(response.body.error, 'invalid_code');
});

test('refuses a deep link code after two minutes', async () => {
  const { credentials } = await obtainDeepLink(server, createEmail());
  server.clock.advance(2 * MINUTE_MS);

  const response = await requestVerification(server, credentials);

  assert.equal(response.body.error, 'invalid_code');
});

test('reports a cancellation at the provider in the deep link', async () => {
  const { deepLink } = await obtainDeepLink(server, createEmail(), { isDenied: 'on' });

  assert.equal(deepLink, 'rotunda://sso?error=access_denied');
});

test('returns 400 for a callback with a wrong state', async () => {
  const { callbackPath } = await authorize(server, createEmail());

  const response = await server.anonymous.get(callbackPath.replace('state=', 'state=wrong'));

  assert.equal(response.status, 400);
  assert.match(response.text, /no longer works/);
});

test('returns 400 for a replayed callback', async () => {
  const { callbackPath } = await authorize(server, createEmail());
  await server.anonymous.get(callbackPath).expect(302);

  const response = await server.anonymous.get(callbackPath);

  assert.equal(response.status, 400);
});

test("refuses a provider's code with the state of another sign-in", async () => {
  const first = await authorize(server, createEmail());
  const second = await authorize(server, createEmail());
  const [secondState] = second.callbackPath.match(/state=[^&]+/);

  const response = await server.anonymous.get(
    first.callbackPath.replace(/state=[^&]+/, secondState),
  );

  assert.equal(response.headers.location, 'rotunda://sso?error=provider_failed');
});

test('refuses a callback after ten minutes', async () => {
  const { callbackPath } = await authorize(server, createEmail());
  server.clock.advance(10 * MINUTE_MS);

  const response = await server.anonymous.get(callbackPath);

  assert.equal(response.headers.location, 'rotunda://sso?error=expired');
});

test("refuses an address outside the organisation's domains", async () => {
  const { deepLink } = await obtainDeepLink(server, createEmail(), { email: 'ana@example.com' });

  assert.equal(deepLink, 'rotunda://sso?error=wrong_domain');
});

test("refuses an address in another organisation's domain", async () => {
  await claimDomain(server, kestrel.provider, 'alder.example');

  const { deepLink } = await obtainDeepLink(server, createEmail(), { email: 'ana@alder.example' });

  assert.equal(deepLink, 'rotunda://sso?error=wrong_domain');
});

test('refuses an unverified address', async () => {
  const { deepLink } = await obtainDeepLink(server, createEmail(), { isVerified: undefined });

  assert.equal(deepLink, 'rotunda://sso?error=email_unverified');
});

test('returns 404 when the domain has no provider', async () => {
  const response = await requestStart(server, 'ana@example.com');

  assert.equal(response.status, 404);
});

test('returns 400 for a redirectUrl that is not listed', async () => {
  const response = await requestStart(server, createEmail(), { redirectUrl: 'otherapp://sso' });

  assert.equal(response.status, 400);
});

test('returns 503 when the provider is unreachable', async () => {
  const { provider } = await createSsoOrganisation(server, 'stopped.example');
  await provider.stop();

  const response = await requestStart(server, 'ana@stopped.example');

  assert.equal(response.status, 503);
});

test('stores no readable copy of the client secret', async () => {
  const clientSecret = 'secret-of-harbour';

  await claimDomain(server, kestrel.provider, 'harbour.example', { clientSecret });

  assert.deepEqual(await searchStoredData(server.context, [clientSecret]), []);
});

test('returns 503 when another SIGNING_SECRET encrypted the client secret', async (testContext) => {
  testContext.mock.property(server.context.config, 'signingSecret', 'another-signing-secret');

  const response = await requestStart(server, createEmail());

  assert.equal(response.status, 503);
});
