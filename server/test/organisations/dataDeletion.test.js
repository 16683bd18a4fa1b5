import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { DAY_MS } from '#protocol/limits.js';
import { issueAccessToken } from '../../src/auth/accessTokens.js';
import { ERASURE_TIMEOUT_MS } from '../../src/deletionRequests/erasure.js';
import { ApiError } from '../../src/platform/errors.js';
import { findUser } from '../../src/users/queries.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createStaffedOrganisation, findEmailsTo } from '../support/testOrganisations.js';
import { createSession, joinLocation, joinSession } from '../support/testSessions.js';
import { createApiClient } from '../support/testUsers.js';

const server = await setUpTestServer();
const eraseFeatureData = mock.fn();
server.context.hooks.add('userErasing', eraseFeatureData);

async function signInAgain(user) {
  return createApiClient(server.url, await issueAccessToken(server.context, user.id));
}

async function requestDeletion(user) {
  return (await user.post('/deletion-requests').expect(201)).body;
}

function completeRequest(manager, request) {
  return manager.post(`/deletion-requests/${request.id}/complete`);
}

async function hasAccount(user) {
  return (await findUser(server.context.database, user.id)) !== null;
}

async function startFailingErasure() {
  const { admin, member } = await createStaffedOrganisation(server);
  eraseFeatureData.mock.mockImplementationOnce(() => {
    throw new ApiError('unavailable', 'The storage is unavailable.');
  });
  await completeRequest(admin, await requestDeletion(member)).expect(503);
  return member;
}

test('creates a pending request that is due in 30 days', async () => {
  const user = await server.createUser();

  const request = await requestDeletion(user);

  assert.partialDeepStrictEqual(request, { userId: user.id, state: 'pending' });
  assert.equal(new Date(request.dueAt) - new Date(request.requestedAt), 30 * DAY_MS);
});

test("revokes the user's other access tokens", async () => {
  const user = await server.createUser();
  const otherClient = await signInAgain(user);

  await requestDeletion(user);

  assert.equal((await otherClient.get('/me')).status, 401);
});

test('removes the user from their live session', async () => {
  const participant = await joinLocation(await server.createUser());

  await requestDeletion(participant.user);

  assert.equal((await participant.waitForEvent('session:closed')).reason, 'signedOut');
});

test('returns deletion_pending for other operations after a new sign-in', async () => {
  const user = await server.createUser();
  await requestDeletion(user);

  const response = await (await signInAgain(user)).get('/locations');

  assert.equal(response.body.error, 'deletion_pending');
});

test('restores the account when the user cancels', async () => {
  const user = await server.createUser();
  await requestDeletion(user);
  const client = await signInAgain(user);

  await client.delete('/me/deletion-request').expect(204);

  assert.equal((await client.get('/locations')).status, 200);
});

test('returns 404 when an admin completes a cancelled request', async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  const request = await requestDeletion(member);
  await (await signInAgain(member)).delete('/me/deletion-request');

  assert.equal((await completeRequest(admin, request)).status, 404);
});

test("lists a member's request for their admin", async () => {
  const { admin, member } = await createStaffedOrganisation(server);

  const request = await requestDeletion(member);

  assert.deepEqual((await admin.get('/deletion-requests?state=pending')).body.items, [request]);
});

test('returns 403 when a member lists the requests', async () => {
  const { member } = await createStaffedOrganisation(server);

  assert.equal((await member.get('/deletion-requests')).status, 403);
});

test("returns 404 when another organisation's admin completes a request", async () => {
  const { member } = await createStaffedOrganisation(server);
  const { admin } = await createStaffedOrganisation(server);

  assert.equal((await completeRequest(admin, await requestDeletion(member))).status, 404);
});

test('passes the request of a removed member to the operators', async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  const operator = await server.createUser({ isOperator: true });
  const request = await requestDeletion(member);
  await completeRequest(operator, request).expect(404);

  await admin.delete(`/organisation/members/${member.id}`);

  assert.equal((await completeRequest(operator, request)).status, 200);
});

test('deletes the account on completion', async () => {
  const { admin, member } = await createStaffedOrganisation(server);

  const response = await completeRequest(admin, await requestDeletion(member));

  assert.partialDeepStrictEqual(response.body, { state: 'done', user: null });
  assert.equal(await hasAccount(member), false);
});

test('passes org sessions to the longest-serving admin', async () => {
  const { admin, member, orgId } = await createStaffedOrganisation(server);
  const newerAdmin = await server.createUser({ orgId, isOrgAdmin: true });
  const session = await createSession(member, { visibility: 'org' });

  await completeRequest(newerAdmin, await requestDeletion(member));

  assert.equal((await admin.get(`/sessions/${session.id}`)).body.hostId, admin.id);
});

test("closes the user's other sessions", async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  const participant = await joinSession(admin, await createSession(member));

  await completeRequest(admin, await requestDeletion(member));

  assert.equal((await participant.waitForEvent('session:closed')).reason, 'ended');
});

test('keeps the name, address and id of a deleted user out of the audit log', async () => {
  const { admin, member, orgId } = await createStaffedOrganisation(server);
  await admin.patch(`/organisation/members/${member.id}`).send({ tier: 'free' });

  await completeRequest(admin, await requestDeletion(member));

  const rows = await server.context.database.query(
    'SELECT * FROM audit_entries WHERE org_id = $1',
    [orgId],
  );
  const logText = JSON.stringify([rows, (await admin.get('/audit-log').expect(200)).body]);
  assert.equal(rows.length, 3);
  assert.deepEqual(
    [member.id, member.email, member.displayName].filter((value) => logText.includes(value)),
    [],
  );
});

test("deletes the invitations to the user's address", async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  const { admin: inviter } = await createStaffedOrganisation(server);
  await inviter
    .post('/organisation/invitations')
    .send({ emails: member.email, tier: 'free' })
    .expect(201);

  await completeRequest(admin, await requestDeletion(member));

  assert.deepEqual((await inviter.get('/organisation/invitations')).body.items, []);
});

test('retries an erasure that failed', async () => {
  const member = await startFailingErasure();

  await server.advanceTime(ERASURE_TIMEOUT_MS);

  assert.equal(await hasAccount(member), false);
});

test('returns 409 when the user cancels after the erasure has started', async () => {
  const client = await signInAgain(await startFailingErasure());

  assert.equal((await client.delete('/me/deletion-request')).status, 409);
});

test('completes a pending request on day 30 and not before', async () => {
  const user = await server.createUser();
  await requestDeletion(user);

  await server.advanceTime(29 * DAY_MS);
  assert.equal(await hasAccount(user), true);

  await server.advanceTime(DAY_MS);
  assert.equal(await hasAccount(user), false);
});

test("tells the operators when it deletes an organisation's last admin", async () => {
  const { admin, organisation } = await createStaffedOrganisation(server);
  const operator = await server.createUser({ isOperator: true });
  await requestDeletion(admin);

  await server.advanceTime(30 * DAY_MS);

  assert.equal(
    findEmailsTo(server, operator.email)[0].subject,
    `${organisation.name} has no admin`,
  );
});

test("passes the last admin's org sessions to the longest-serving member", async () => {
  const { admin, member } = await createStaffedOrganisation(server);
  const session = await createSession(admin, { visibility: 'org', persistent: true });
  await requestDeletion(admin);

  await server.advanceTime(30 * DAY_MS);

  const response = await (await signInAgain(member)).get(`/sessions/${session.id}`);
  assert.equal(response.body.hostId, member.id);
});
