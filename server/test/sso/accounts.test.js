import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { DAY_MS } from '#protocol/limits.js';
import { configureSso } from '../../src/admin/configureSso.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { requestInvitations, scheduleEvent } from '../support/testEvents.js';
import { createApiClient } from '../support/testUsers.js';
import { obtainDeepLink, requestVerification, signInWithSso } from './ssoFlow.js';
import { claimDomain, createEmail, createSsoOrganisation } from './ssoOrganisations.js';

const server = await setUpTestServer();
const kestrel = await createSsoOrganisation(server);
after(() => kestrel.provider.stop());

describe('single sign-on', () => {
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
    const admin = await server.createUser({ orgId: kestrel.id, isOrgAdmin: true });
    await admin.post('/organisation/invitations').send({ emails: email, tier: 'plus' });

    const { user } = await signInWithSso(server, email);

    assert.equal(user.tier, 'plus');
  });

  test('does not restore the membership of a removed member', async () => {
    const { user: member } = await signInWithSso(server, createEmail());
    const admin = await server.createUser({ orgId: kestrel.id, isOrgAdmin: true });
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
});

describe('the domain policy', () => {
  test('refuses to send an email code to a single sign-on domain', async () => {
    const response = await server.anonymous.post('/auth/code').send({ email: createEmail() });

    assert.equal(response.body.error, 'sso_required');
  });

  test('refuses an email code that was sent before the domain got a provider', async () => {
    const email = 'ana@harbour.example';
    await server.anonymous.post('/auth/code').send({ email });
    const [code] = server.sentEmails.findLast(({ to }) => to === email).subject.match(/\d{8}/);
    await claimDomain(server, kestrel.provider, 'harbour.example');

    const response = await server.anonymous.post('/auth/verify').send({ email, code });

    assert.equal(response.body.error, 'sso_required');
  });

  test('allows email codes again after single sign-on is disabled', async () => {
    const { name } = await claimDomain(server, kestrel.provider, 'former.example');
    await configureSso(server.context, { organisation: name, disable: true });

    const response = await server.anonymous
      .post('/auth/code')
      .send({ email: 'ana@former.example' });

    assert.equal(response.status, 204);
  });

  test('refuses to give a domain to a second organisation', async () => {
    await assert.rejects(
      claimDomain(server, kestrel.provider, 'kestrel.example'),
      /belongs to another organisation/,
    );
  });

  test('expires the access token after seven days', async () => {
    const { token } = await signInWithSso(server, createEmail());
    server.clock.advance(7 * DAY_MS);

    const response = await createApiClient(server.url, token).get('/me');

    assert.equal(response.status, 401);
  });

  test('expires an earlier access token seven days after its domain gets a provider', async () => {
    const user = await server.createUser({ email: 'ana@earlier.example' });
    await claimDomain(server, kestrel.provider, 'earlier.example');
    server.clock.advance(7 * DAY_MS);

    const response = await user.get('/me');

    assert.equal(response.status, 401);
  });
});
