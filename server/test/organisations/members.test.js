import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STORAGE_QUOTA_BYTES } from '#protocol/content.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createPublishedLocation } from '../support/testLocations.js';
import { createStaffedOrganisation } from '../support/testOrganisations.js';
import { createSession, joinSession } from '../support/testSessions.js';

const server = await setUpTestServer();

function getMemberPath(user) {
  return `/organisation/members/${user.id}`;
}

function getNames(response) {
  return response.body.items.map(({ displayName }) => displayName);
}

function insertContentItem(owner, { scope, sizeBytes }) {
  return server.context.database.query(
    `INSERT INTO content_items (owner_id, org_id, title, type, scope, state, size_bytes)
     VALUES ($1, $2, 'Stage plan', 'image', $3, 'ready', $4)`,
    [owner.id, owner.orgId, scope, sizeBytes],
  );
}

test('pages the members by name', async () => {
  const { admin, orgId } = await createStaffedOrganisation(server);
  await server.createUser({ displayName: 'aaron', orgId });

  const firstPage = await admin.get('/organisation/members?limit=2');
  const secondPage = await admin.get(`/organisation/members?cursor=${firstPage.body.nextCursor}`);

  assert.deepEqual([getNames(firstPage), getNames(secondPage)], [['aaron', 'Ana K'], ['Ben Ode']]);
});

test('searches members by name and address', async () => {
  const { admin, orgId } = await createStaffedOrganisation(server);
  await server.createUser({ displayName: 'Cy', email: 'cy.ode@example.com', orgId });

  const response = await admin.get('/organisation/members').query({ search: ' ODE ' });

  assert.deepEqual(getNames(response), ['Ben Ode', 'Cy']);
});

test('returns 403 when a member lists the members', async () => {
  const { member } = await createStaffedOrganisation(server);

  assert.equal((await member.get('/organisation/members')).status, 403);
});

test('returns 403 when a member changes their own role', async () => {
  const { member } = await createStaffedOrganisation(server);

  const response = await member.patch(getMemberPath(member)).send({ isOrgAdmin: true });

  assert.equal(response.status, 403);
});

test("returns 404 when an admin removes another organisation's member", async () => {
  const { admin } = await createStaffedOrganisation(server);
  const { member } = await createStaffedOrganisation(server);

  assert.equal((await admin.delete(getMemberPath(member))).status, 404);
});

test('sets the tier of a member', async () => {
  const { admin, member } = await createStaffedOrganisation(server);

  await admin.patch(getMemberPath(member)).send({ tier: 'enterprise' }).expect(200);

  assert.equal((await member.get('/me')).body.tier, 'enterprise');
});

test('returns 400 for a tier above the plan', async () => {
  const { admin, member } = await createStaffedOrganisation(server, { plan: 'plus' });

  const response = await admin.patch(getMemberPath(member)).send({ tier: 'enterprise' });

  assert.equal(response.status, 400);
});

test('applies a tier change to an open socket before responding', async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  const { socket } = await member.connect();

  await admin.patch(getMemberPath(member)).send({ tier: 'free' });

  assert.equal(server.context.io.sockets.sockets.get(socket.id).data.user.tier, 'free');
});

test('lets a live session continue after its host is downgraded', async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  const host = await joinSession(member, await createSession(member, { visibility: 'org' }));

  await admin.patch(getMemberPath(member)).send({ tier: 'free' });

  const acknowledgement = await host.request('chat:send', { text: 'Still here' });
  assert.equal(acknowledgement.text, 'Still here');
});

test('returns 409 when the last admin is demoted', async () => {
  const { admin } = await createStaffedOrganisation(server);

  const response = await admin.patch(getMemberPath(admin)).send({ isOrgAdmin: false });

  assert.equal(response.status, 409);
});

test('returns 409 when the last admin is removed', async () => {
  const { admin } = await createStaffedOrganisation(server);

  assert.equal((await admin.delete(getMemberPath(admin))).status, 409);
});

test('returns 409 when the last admin leaves', async () => {
  const { admin } = await createStaffedOrganisation(server);

  assert.equal((await admin.delete('/me/organisation')).status, 409);
});

test('keeps one admin when two admins remove each other concurrently', async () => {
  const { admin, orgId } = await createStaffedOrganisation(server);
  const otherAdmin = await server.createUser({ orgId, isOrgAdmin: true });

  const responses = await Promise.all([
    admin.delete(getMemberPath(otherAdmin)),
    otherAdmin.delete(getMemberPath(admin)),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 403]);
});

test('returns a removed member to the free tier without an organisation', async () => {
  const { admin, member } = await createStaffedOrganisation(server);

  await admin.delete(getMemberPath(member)).expect(204);

  assert.partialDeepStrictEqual((await member.get('/me')).body, { orgId: null, tier: 'free' });
});

test('removes a removed member from a live org session', async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  const participant = await joinSession(member, await createSession(admin, { visibility: 'org' }));

  await admin.delete(getMemberPath(member));

  assert.equal((await participant.waitForEvent('session:closed')).reason, 'accessRevoked');
});

test("passes a removed member's live org session to the admin who removed them", async () => {
  const { admin, member, orgId } = await createStaffedOrganisation(server);
  const newerAdmin = await server.createUser({ orgId, isOrgAdmin: true });
  const participant = await joinSession(admin, await createSession(member, { visibility: 'org' }));

  await newerAdmin.delete(getMemberPath(member));

  assert.equal((await participant.waitForEvent('session:settings')).hostId, newerAdmin.id);
});

test("passes a leaving member's org session to the longest-serving admin", async () => {
  const { admin, member, orgId } = await createStaffedOrganisation(server);
  await server.createUser({ orgId, isOrgAdmin: true });
  const session = await createSession(member, { visibility: 'org' });

  await member.delete('/me/organisation').expect(204);

  assert.equal((await admin.get(`/sessions/${session.id}`)).body.hostId, admin.id);
});

test('revokes the invites of a transferred session', async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  const session = await createSession(member, { visibility: 'org' });
  const { body: invite } = await member.post(`/sessions/${session.id}/invites`).expect(201);

  await admin.delete(getMemberPath(member));

  assert.equal((await admin.get(`/invites/${invite.token}`)).status, 404);
});

test('leaves a removed member their private session', async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  const session = await createSession(member, { visibility: 'private' });

  await admin.delete(getMemberPath(member));

  assert.equal((await member.get(`/sessions/${session.id}`)).body.hostId, member.id);
});

test("closes a removed member's private session at an org location", async () => {
  const { admin, orgId } = await createStaffedOrganisation(server);
  const host = await server.createUser({ orgId, tier: 'plus', isOrgAdmin: true });
  const { id: locationId } = await createPublishedLocation(admin, { scope: 'org' });
  const session = await createSession(host, { visibility: 'private', locationId });

  await admin.delete(getMemberPath(host));

  assert.equal((await host.post(`/sessions/${session.id}/join`)).status, 404);
});

test('records who changed a member in the audit log, newest first', async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  await admin.patch(getMemberPath(member)).send({ tier: 'free', isOrgAdmin: true });
  await admin.delete(getMemberPath(member));

  const { body } = await admin.get('/audit-log');

  const people = { actor: { id: admin.id }, subject: { id: member.id } };
  assert.partialDeepStrictEqual(body.items, [
    { action: 'memberRemoved', ...people },
    { action: 'adminGranted', ...people },
    { action: 'tierChanged', details: { tier: 'free' }, ...people },
  ]);
});

test("keeps other organisations' entries out of the audit log", async () => {
  const other = await createStaffedOrganisation(server);
  await other.member.delete('/me/organisation');
  const { admin } = await createStaffedOrganisation(server);

  assert.deepEqual((await admin.get('/audit-log')).body.items, []);
});

test("returns 403 when an admin reads the operators' audit log", async () => {
  const { admin } = await createStaffedOrganisation(server);

  assert.equal((await admin.get('/audit-log?role=operator')).status, 403);
});

test("sums the storage of the organisation's members only", async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  await insertContentItem(admin, { scope: 'org', sizeBytes: 100 });
  await insertContentItem(member, { scope: 'private', sizeBytes: 250 });
  await insertContentItem(await server.createUser(), { scope: 'public', sizeBytes: 999 });

  const { body } = await admin.get('/organisation/storage');

  assert.partialDeepStrictEqual(body, {
    usedBytes: 350,
    sharedBytes: 100,
    quotaBytes: STORAGE_QUOTA_BYTES.enterprise + STORAGE_QUOTA_BYTES.plus,
    largestOwners: [
      { user: { id: member.id }, usedBytes: 250 },
      { user: { id: admin.id }, usedBytes: 100 },
    ],
  });
});

test("returns 403 when a member reads the organisation's storage", async () => {
  const { member } = await createStaffedOrganisation(server);

  assert.equal((await member.get('/organisation/storage')).status, 403);
});
