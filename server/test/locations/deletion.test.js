import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findSession } from '../../src/sessions/queries.js';
import { createSolidImage } from '../support/sampleFiles.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  createPublishedLocation,
  getLocationDraft,
  requestPublish,
} from '../support/testLocations.js';
import { createStaffedOrganisation, findEmailsTo } from '../support/testOrganisations.js';
import { createSession, joinLocation, joinSession } from '../support/testSessions.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await setUpTestServer();
const cover = await createSolidImage().jpeg().toBuffer();

/** A public location with a session that an outsider hosts. */
async function createLocationInUse(settings) {
  const { admin, member: owner } = await createStaffedOrganisation(server);
  const host = await server.createUser({ tier: 'plus' });
  const location = await createPublishedLocation(owner, { cover });
  const session = await createSession(host, { locationId: location.id, ...settings });
  return { admin, owner, host, location, session };
}

function requestDeletion(user, { id }, query) {
  return user.delete(`/locations/${id}`).query(query);
}

async function countStoredFiles({ id }) {
  const { objects } = await server.context.storage.listAll(`locations/${id}`);
  return [...objects].length;
}

describe('deleting a location', () => {
  test('removes the location', async () => {
    const owner = await server.createUser({ tier: 'plus' });
    const location = await createPublishedLocation(owner);

    await requestDeletion(owner, location).expect(204);

    await owner.get(`/locations/${location.id}`).expect(404);
  });

  test('removes its files', async () => {
    const owner = await server.createUser({ tier: 'plus' });
    const location = await createPublishedLocation(owner, { cover });
    assert.notEqual(await countStoredFiles(location), 0);

    await requestDeletion(owner, location).expect(204);

    assert.equal(await countStoredFiles(location), 0);
  });

  test('returns 403 to a user who can see it but does not manage it', async () => {
    const { host, location } = await createLocationInUse();

    await requestDeletion(host, location, { confirmed: true }).expect(403);
  });

  test('returns in_use with the titles of its sessions', async () => {
    const { owner, location } = await createLocationInUse();

    const { body } = await requestDeletion(owner, location);

    assert.deepEqual([body.error, body.details.usedIn], ['in_use', ['Design review']]);
  });

  test("omits the title of another user's private session", async () => {
    const { owner, location } = await createLocationInUse({ visibility: 'private' });

    const { body } = await requestDeletion(owner, location);

    assert.deepEqual(body.details.usedIn, ["someone else's session"]);
  });

  test('closes its sessions after confirmation', async () => {
    const { admin, host, location, session } = await createLocationInUse();
    const participant = await joinSession(host, session);

    await requestDeletion(admin, location, { confirmed: true }).expect(204);

    assert.equal((await participant.waitForEvent('session:closed')).reason, 'ended');
  });

  test('emails the hosts of the closed sessions', async () => {
    const { admin, host, location } = await createLocationInUse();

    await requestDeletion(admin, location, { confirmed: true }).expect(204);

    const email = await waitUntil(() => findEmailsTo(server, host.email)[0]);
    assert.equal(email.subject, 'Your session “Design review” has ended');
  });
});

describe('narrowing the scope', () => {
  const confirmedChange = { scope: 'org', confirmed: true };

  test("returns in_use for an outsider's session", async () => {
    const { owner, location } = await createLocationInUse();

    assert.equal((await requestPublish(owner, location, { scope: 'org' })).body.error, 'in_use');
  });

  test("closes an outsider's session and keeps the owner's", async () => {
    const { owner, host, location, session } = await createLocationInUse();
    const ownSession = await createSession(owner, { locationId: location.id });

    await requestPublish(owner, location, confirmedChange).expect(200);

    await host.get(`/sessions/${session.id}`).expect(404);
    await owner.get(`/sessions/${ownSession.id}`).expect(200);
  });

  test('closes the hostless session', async () => {
    const { owner, location } = await createLocationInUse();
    const visitor = await joinLocation(await server.createUser(), location.id);

    await requestPublish(owner, location, confirmedChange).expect(200);

    assert.equal((await visitor.waitForEvent('session:closed')).reason, 'ended');
  });
});

describe('leaving the organisation', () => {
  async function leaveAfterPublishing(scope) {
    const { admin, member } = await createStaffedOrganisation(server);
    const location = await createPublishedLocation(member, { scope });
    await member.delete('/me/organisation');
    return { admin, member, location };
  }

  test('transfers an org location to the admin', async () => {
    const { admin, member, location } = await leaveAfterPublishing('org');

    assert.equal((await getLocationDraft(admin, location)).ownerId, admin.id);
    await member.get(`/locations/${location.id}`).expect(404);
  });

  test('leaves a private location with its owner', async () => {
    const { admin, member, location } = await leaveAfterPublishing('private');

    assert.equal((await getLocationDraft(member, location)).ownerOrgId, null);
    await admin.get(`/locations/${location.id}`).expect(404);
  });
});

describe('data deletion', () => {
  async function eraseOwner() {
    const { admin, owner, ...fixture } = await createLocationInUse();
    const { body: deletionRequest } = await owner.post('/deletion-requests');
    await admin.post(`/deletion-requests/${deletionRequest.id}/complete`).expect(200);
    return fixture;
  }

  test("erases the files of the user's locations", async () => {
    const { location } = await eraseOwner();

    assert.equal(await countStoredFiles(location), 0);
  });

  test("keeps another user's closed session, without the location's name", async () => {
    const { session } = await eraseOwner();

    const { state, location } = await findSession(server.context.database, session.id);

    assert.deepEqual([state, location.name], ['closed', 'Deleted world']);
  });
});
