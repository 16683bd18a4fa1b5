import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '#protocol/limits.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createStaffedOrganisation, findEmailsTo } from '../support/testOrganisations.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await setUpTestServer();

function sendInvitations(admin, emails, tier = 'plus') {
  return admin.post('/organisation/invitations').send({ emails, tier });
}

async function createInvitation(inviteeAttributes) {
  const { admin, organisation } = await createStaffedOrganisation(server);
  const invitee = await server.createUser(inviteeAttributes);
  await sendInvitations(admin, invitee.email).expect(201);
  const [invitation] = (await invitee.get('/me/invitations')).body.items;
  return {
    admin,
    organisation,
    invitee,
    invitation,
    acceptPath: `/me/invitations/${invitation.id}/accept`,
  };
}

async function createUpgradeRequest(options) {
  const staff = await createStaffedOrganisation(server, { memberTier: 'free', ...options });
  const { body: request } = await staff.member.post('/upgrade-requests').expect(201);
  return { ...staff, request, requestPath: `/upgrade-requests/${request.id}` };
}

describe('invitations', () => {
  test('invites each pasted address once and skips members', async () => {
    const { admin, member } = await createStaffedOrganisation(server);
    const text = `"Lee, Cy" <Cy@example.com>; cy@example.com\ndi@example.com\t${member.email}`;

    const response = await sendInvitations(admin, text);

    const { items } = (await admin.get('/organisation/invitations')).body;
    assert.deepEqual(response.body, { invitedCount: 2, existingMemberCount: 1 });
    assert.deepEqual(
      items.map(({ email }) => email),
      ['cy@example.com', 'di@example.com'],
    );
  });

  test('emails the invitee', async () => {
    const { invitee, organisation } = await createInvitation();

    const email = await waitUntil(() => findEmailsTo(server, invitee.email)[0]);

    assert.equal(email.subject, `Join ${organisation.name} on Rotunda`);
  });

  test('returns 400 that names an incomplete address', async () => {
    const { admin } = await createStaffedOrganisation(server);

    const response = await sendInvitations(admin, 'cy@example.com, di@example').expect(400);

    assert.match(response.body.message, /"di@example"/);
  });

  test('returns 400 for a tier above the plan', async () => {
    const { admin } = await createStaffedOrganisation(server, { plan: 'plus' });

    assert.equal((await sendInvitations(admin, 'cy@example.com', 'enterprise')).status, 400);
  });

  test('returns 403 when a member invites', async () => {
    const { member } = await createStaffedOrganisation(server);

    assert.equal((await sendInvitations(member, 'cy@example.com')).status, 403);
  });

  test('does not add the invitee before they accept', async () => {
    const { invitee } = await createInvitation();

    assert.equal((await invitee.get('/me')).body.orgId, null);
  });

  test("makes the invitee a member on the invitation's tier when they accept", async () => {
    const { invitee, organisation, acceptPath } = await createInvitation();

    await invitee.post(acceptPath).expect(204);

    assert.partialDeepStrictEqual((await invitee.get('/me')).body, {
      orgId: organisation.id,
      tier: 'plus',
    });
  });

  test("returns 404 when a user accepts someone else's invitation", async () => {
    const { acceptPath } = await createInvitation();
    const otherUser = await server.createUser();

    assert.equal((await otherUser.post(acceptPath)).status, 404);
  });

  test('returns 409 when a member of another organisation accepts', async () => {
    const { id: orgId } = await server.createOrganisation();
    const { invitee, acceptPath } = await createInvitation({ orgId });

    assert.equal((await invitee.post(acceptPath)).status, 409);
  });

  test('returns 404 for a withdrawn invitation', async () => {
    const { admin, invitee, invitation, acceptPath } = await createInvitation();

    await admin.delete(`/organisation/invitations/${invitation.id}`).expect(204);

    assert.equal((await invitee.post(acceptPath)).status, 404);
  });

  test('returns 404 for an invitation after 30 days', async () => {
    const { invitee, acceptPath } = await createInvitation();
    server.clock.advance(29 * DAY_MS);
    await invitee.get('/me');
    server.clock.advance(DAY_MS);

    assert.equal((await invitee.post(acceptPath)).status, 404);
  });

  test("removes a declined invitation from the admin's list", async () => {
    const { admin, invitee, invitation } = await createInvitation();

    await invitee.delete(`/me/invitations/${invitation.id}`).expect(204);

    assert.deepEqual((await admin.get('/organisation/invitations')).body.items, []);
  });
});

describe('upgrade requests', () => {
  test("lists a member's request for their admin", async () => {
    const { admin, request } = await createUpgradeRequest();

    assert.deepEqual((await admin.get('/upgrade-requests')).body.items, [request]);
  });

  test('lists only the requests of users without an organisation for an operator', async () => {
    await createUpgradeRequest();
    const operator = await server.createUser({ isOperator: true });
    const user = await server.createUser();

    const { body: request } = await user.post('/upgrade-requests');

    assert.deepEqual((await operator.get('/upgrade-requests')).body.items, [request]);
  });

  test('emails the admin once for a repeated request', async () => {
    const { admin, member } = await createUpgradeRequest();

    await member.post('/upgrade-requests').expect(201);

    assert.equal(findEmailsTo(server, admin.email).length, 1);
  });

  test('counts the request in the summary', async () => {
    const { admin } = await createUpgradeRequest();

    const { body } = await admin.get('/administration/summary');

    assert.partialDeepStrictEqual(body, {
      memberCount: 2,
      upgradeRequestCount: 1,
      deletionRequestCount: 0,
    });
  });

  test('grants the tier and closes the request on approval', async () => {
    const { admin, member, requestPath } = await createUpgradeRequest();

    await admin.post(`${requestPath}/approve`).send({ tier: 'plus' }).expect(204);

    assert.equal((await member.get('/me')).body.tier, 'plus');
    assert.deepEqual((await admin.get('/upgrade-requests')).body.items, []);
  });

  test('tells the user when the request is declined', async () => {
    const { admin, member, requestPath } = await createUpgradeRequest();

    await admin.post(`${requestPath}/decline`).expect(204);

    assert.match(findEmailsTo(server, member.email)[0].subject, /wasn't approved/);
  });

  test('returns 400 for an approval above the plan', async () => {
    const { admin, requestPath } = await createUpgradeRequest({ plan: 'plus' });

    const response = await admin.post(`${requestPath}/approve`).send({ tier: 'enterprise' });

    assert.equal(response.status, 400);
  });

  test('returns 404 when the requester approves their own request', async () => {
    const { member, requestPath } = await createUpgradeRequest();

    const response = await member.post(`${requestPath}/approve`).send({ tier: 'plus' });

    assert.equal(response.status, 404);
  });

  test('returns 409 for a user on the highest available tier', async () => {
    const { member } = await createStaffedOrganisation(server, { plan: 'plus' });

    assert.equal((await member.post('/upgrade-requests')).status, 409);
  });
});
