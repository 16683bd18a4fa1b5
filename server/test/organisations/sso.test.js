import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '#protocol/limits.js';
import { configureSso } from '../../src/admin/configureSso.js';
import { startIdentityProvider } from '../support/identityProvider.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { requestInvitations, scheduleEvent } from '../support/testEvents.js';
import { createApiClient } from '../support/testUsers.js';
import {
  authorize,
  createCodeVerifier,
  obtainDeepLink,
  requestStart,
  requestVerification,
  signInWithSso,
} from './ssoFlow.js';

const server = await setUpTestServer();

async function createSsoOrganisation(domain) {
  const organisation = await server.createOrganisation();
  const provider = await startIdentityProvider(server.context, {
    organisationName: organisation.name,
    domains: [domain],
  });
  return { ...organisation, provider };
}

const kestrel = await createSsoOrganisation('kestrel.example');
const admin = await server.createUser({ orgId: kestrel.id, isOrgAdmin: true });
after(() => kestrel.provider.stop());

function createEmail() {
  return `${randomUUID()}@kestrel.example`;
}

/** Gives `domain` to a new organisation that shares Kestrel's issuer, and returns its name. */
async function claimDomain(domain) {
  const { name } = await server.createOrganisation();
  const { issuer } = kestrel.provider;
  await configureSso(server.context, {
    organisation: name,
    issuer,
    clientId: 'other',
    domains: [domain],
    allowHttp: true,
  });
  return name;
}

test('makes a member on the free tier at the first sign-in', async () => {
  const email = createEmail();

  const { token } = await signInWithSso(server, email);

  const { body: user } = await createApiClient(server.url, token).get('/me');
  assert.partialDeepStrictEqual(user, {
    email,
    orgId: kestrel.id,
    tier: 'free',
    isOrgAdmin: false,
  });
});

test('binds authId to the issuer and subject', async () => {
  const { user } = await signInWithSso(server, createEmail(), { subject: 'employee-7' });

  assert.equal(user.authId, `oidc|${kestrel.provider.issuer}|employee-7`);
});

test('ignores case and spaces in the address', async () => {
  const { user } = await signInWithSso(server, ' Ana.K@Kestrel.Example ');

  assert.equal(user.email, 'ana.k@kestrel.example');
});

test('keeps the account, tier and role of an existing member', async () => {
  const membership = { orgId: kestrel.id, tier: 'enterprise', isOrgAdmin: true };
  const member = await server.createUser({ email: createEmail(), ...membership });

  const { user } = await signInWithSso(server, member.email);

  assert.partialDeepStrictEqual(user, { id: member.id, ...membership });
});

test('applies the tier of a pending invitation at the first sign-in', async () => {
  const email = createEmail();
  await admin.post('/organisation/invitations').send({ emails: email, tier: 'plus' });

  const { user } = await signInWithSso(server, email);

  assert.equal(user.tier, 'plus');
});

test('does not restore the membership of a removed member', async () => {
  const { user: member } = await signInWithSso(server, createEmail());
  await admin.delete(`/organisation/members/${member.id}`);

  const { user } = await signInWithSso(server, member.email);

  assert.equal(user.orgId, null);
});

test('follows a subject to its new address', async () => {
  const { user: original } = await signInWithSso(server, createEmail(), { subject: 'renamed' });
  const email = createEmail();

  const { user } = await signInWithSso(server, email, { subject: 'renamed' });

  assert.partialDeepStrictEqual(user, { id: original.id, email });
});

test("moves an event invitation to a subject's new address", async () => {
  const { user } = await signInWithSso(server, createEmail(), { subject: 'invited' });
  const { host, event } = await scheduleEvent(server, { visibility: 'private' });
  await requestInvitations(host, event, user.email).expect(201);

  const { token } = await signInWithSso(server, createEmail(), { subject: 'invited' });

  await createApiClient(server.url, token).get(`/events/${event.id}`).expect(200);
});

test('returns 409 for a second subject with the address of a bound account', async () => {
  const { user } = await signInWithSso(server, createEmail());
  const { credentials } = await obtainDeepLink(server, user.email, { subject: 'newcomer' });

  const response = await requestVerification(server, credentials);

  assert.equal(response.status, 409);
});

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
  await claimDomain('alder.example');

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
  const { provider } = await createSsoOrganisation('stopped.example');
  await provider.stop();

  const response = await requestStart(server, 'ana@stopped.example');

  assert.equal(response.status, 503);
});

test('refuses to send an email code to a single sign-on domain', async () => {
  const response = await server.anonymous.post('/auth/code').send({ email: createEmail() });

  assert.equal(response.body.error, 'sso_required');
});

test('refuses an email code that was sent before the domain got a provider', async () => {
  const email = 'ana@harbour.example';
  await server.anonymous.post('/auth/code').send({ email });
  const [code] = server.sentEmails.findLast(({ to }) => to === email).subject.match(/\d{8}/);
  await claimDomain('harbour.example');

  const response = await server.anonymous.post('/auth/verify').send({ email, code });

  assert.equal(response.body.error, 'sso_required');
});

test('allows email codes again after single sign-on is disabled', async () => {
  const name = await claimDomain('former.example');
  await configureSso(server.context, { organisation: name, disable: true });

  const response = await server.anonymous.post('/auth/code').send({ email: 'ana@former.example' });

  assert.equal(response.status, 204);
});

test('refuses to give a domain to a second organisation', async () => {
  await assert.rejects(claimDomain('kestrel.example'), /belongs to another organisation/);
});

test('expires the access token after seven days', async () => {
  const { token } = await signInWithSso(server, createEmail());
  server.clock.advance(7 * DAY_MS);

  const response = await createApiClient(server.url, token).get('/me');

  assert.equal(response.status, 401);
});

test('expires an earlier access token seven days after its domain gets a provider', async () => {
  const user = await server.createUser({ email: 'ana@earlier.example' });
  await claimDomain('earlier.example');
  server.clock.advance(7 * DAY_MS);

  const response = await user.get('/me');

  assert.equal(response.status, 401);
});
