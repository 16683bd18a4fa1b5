import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { deleteLocationImages, getImageKey } from '../../src/locationImages/storage.js';
import { shareRecordingWithUsers } from '../../src/recordingShares/service.js';
import { findTones } from '../support/sampleAudio.js';
import { installSampleRecording } from '../support/sampleRecording.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createReadyContent, requestFile } from '../support/testContent.js';
import { createStaffedOrganisation, findEmailsTo } from '../support/testOrganisations.js';
import { placeContent } from '../support/testPresenting.js';
import {
  downloadRecording,
  getRecording,
  listPayloads,
  readStoredFiles,
  recordSession,
  replayPoses,
  startRecording,
} from '../support/testRecordings.js';
import { createSession, getSuccessBody, joinSession } from '../support/testSessions.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await setUpTestServer();

async function createRecording(hostAttributes) {
  const host = await server.createUser({ tier: 'plus', ...hostAttributes });
  const recording = await installSampleRecording(server, host);
  return { host, recording, path: `/recordings/${recording.id}` };
}

async function createOrganisationRecording() {
  const organisation = await createStaffedOrganisation(server);
  const fixture = await createRecording({ orgId: organisation.orgId });
  await fixture.host.patch(fixture.path).send({ scope: 'org' }).expect(200);
  return { ...organisation, ...fixture };
}

async function joinAsHost(userAttributes, settings) {
  const user = await server.createUser({ tier: 'plus', ...userAttributes });
  return joinSession(user, await createSession(user, settings));
}

async function addViewer({ host, path }, body) {
  const viewer = await server.createUser();
  await host
    .post(`${path}/shares`)
    .send({ emails: viewer.email, ...body })
    .expect(200);
  return viewer;
}

async function listItems(user, path) {
  return getSuccessBody(await user.get(path)).items;
}

async function isListed(user, recording, query = '') {
  return (await listItems(user, `/recordings${query}`)).some(({ id }) => id === recording.id);
}

async function revokeFirstShare({ host, path }) {
  const [share] = await listItems(host, `${path}/shares`);
  await host.delete(`${path}/shares/${share.id}`).expect(204);
}

describe('the version 1 fixture', async () => {
  const { host, recording } = await createRecording();
  const download = await downloadRecording(host, recording);
  const [, guest] = download.manifest.people;

  test('replays its positions', () => {
    assert.deepEqual(replayPoses(download)[guest.userId], { x: -2, y: 0, z: 21, yaw: Math.PI });
  });

  test('replays its chat', () => {
    assert.partialDeepStrictEqual(listPayloads(download, 'chat:message'), [
      { senderName: 'Ana K', text: 'Welcome, everyone.' },
      { senderName: 'Tom B', text: 'Glad to be here.' },
    ]);
  });

  test('has a track that decodes', async () => {
    const { body } = await requestFile(download.manifest.tracks[0].url).expect(200);

    assert.equal((await findTones(body))[0].frequencyHz, 400);
  });
});

describe('scope', () => {
  for (const suffix of ['', '/manifest', '/chunks/0', '/shares']) {
    test(`GET /recordings/:id${suffix} returns 404 for another user's private recording`, async () => {
      const { path } = await createRecording();

      await (await server.createUser()).get(path + suffix).expect(404);
    });
  }

  test('a private recording is listed only for its host', async () => {
    const { host, recording } = await createRecording();

    assert.equal(await isListed(host, recording), true);
    assert.equal(await isListed(await server.createUser(), recording), false);
  });

  test('a public recording is listed for a free user', async () => {
    const { host, recording, path } = await createRecording();

    await host.patch(path).send({ scope: 'public' }).expect(200);

    assert.equal(await isListed(await server.createUser(), recording, '?source=org,public'), true);
  });

  test('an org recording is listed for a member', async () => {
    const { member, recording } = await createOrganisationRecording();

    assert.equal(await isListed(member, recording), true);
  });

  test('an org recording is hidden from an outsider whom it is shared with', async () => {
    const fixture = await createOrganisationRecording();

    const outsider = await addViewer(fixture);

    await outsider.get(fixture.path).expect(404);
    assert.deepEqual(await listItems(outsider, '/notifications'), []);
  });

  test('returns 400 for the org scope without an organisation', async () => {
    const { host, path } = await createRecording();

    await host.patch(path).send({ scope: 'org' }).expect(400);
  });

  test('returns upgrade_required when a downgraded host widens the scope', async () => {
    const { host, path } = await createRecording({ tier: 'free' });

    const { body } = await host.patch(path).send({ scope: 'public' });

    assert.equal(body.error, 'upgrade_required');
  });

  test('returns 403 when an admin changes the scope', async () => {
    const { admin, path } = await createOrganisationRecording();

    await admin.patch(path).send({ scope: 'public' }).expect(403);
  });

  test("a removed member's org recording passes to the admin", async () => {
    const { admin, host, recording, path } = await createOrganisationRecording();

    await admin.delete(`/organisation/members/${host.id}`).expect(204);

    assert.equal((await getRecording(admin, recording)).hostId, admin.id);
    await host.get(path).expect(404);
  });
});

describe("an organisation's location", () => {
  async function recordAtOrganisationLocation() {
    const { orgId, admin } = await createStaffedOrganisation(server);
    const { locationId } = await server.context.database.queryOne(
      `WITH location AS (
         INSERT INTO locations (name, kind, scene_id, scope, owner_id, owner_org_id, published_version)
         VALUES ('Kestrel HQ', 'client', 'central', 'org', $1, $2, 1) RETURNING id)
       INSERT INTO location_versions (location_id, version, logo_file_name)
       SELECT id, 1, 'logo.png' FROM location
       RETURNING location_id`,
      [admin.id, orgId],
    );
    await server.context.storage.put(getImageKey(locationId, 'logo.png'), 'logo bytes');
    const participant = await joinAsHost({ orgId }, { locationId, visibility: 'org' });
    const recording = await recordSession(participant);
    await participant.leave();
    return { host: participant.user, locationId, recording, path: `/recordings/${recording.id}` };
  }

  test("a member's recording of it cannot be made public", async () => {
    const { host, path } = await recordAtOrganisationLocation();

    await host.patch(path).send({ scope: 'public' }).expect(403);
  });

  test("a member's recording of it is hidden from an outsider whom it is shared with", async () => {
    const fixture = await recordAtOrganisationLocation();

    await (await addViewer(fixture)).get(fixture.path).expect(404);
  });

  test("a recording keeps the logo after the location's files are deleted", async () => {
    const { host, locationId, recording } = await recordAtOrganisationLocation();

    await deleteLocationImages(server.context, locationId);

    const [{ location }] = (await downloadRecording(host, recording)).manifest.locations;
    assert.equal(String((await requestFile(location.logoUrl)).body), 'logo bytes');
  });

  test('a recording plays after the location and the session are deleted', async () => {
    const { host, locationId, recording } = await recordAtOrganisationLocation();

    await server.context.database.query('DELETE FROM locations WHERE id = $1', [locationId]);

    const [{ location, layout }] = (await downloadRecording(host, recording)).manifest.locations;
    assert.equal(location.name, 'Kestrel HQ');
    assert.ok(layout.spawnPoints.length > 0);
    await requestFile(location.sceneUrl).expect(200);
  });
});

describe('sharing', () => {
  test('a free user lists a recording that is shared with their address', async () => {
    const { host, recording, path } = await createRecording();
    const viewer = await server.createUser();

    await host.post(`${path}/shares`).send({ emails: `Tom <${viewer.email.toUpperCase()}>;` });

    assert.equal(await isListed(viewer, recording, '?source=received'), true);
  });

  test('a share applies to an account that is created later', async () => {
    const { host, path } = await createRecording();
    const email = `${randomUUID()}@example.com`;
    await host.post(`${path}/shares`).send({ emails: email });

    await (await server.createUser({ email })).get(`${path}/chunks/0`).expect(200);
  });

  test('the host cannot tell which addresses have an account', async () => {
    const { host, path } = await createRecording();
    const emails = [(await server.createUser()).email, 'nobody@example.com'];

    const { body } = await host.post(`${path}/shares`).send({ emails: emails.join() });

    const shares = await listItems(host, `${path}/shares`);
    assert.deepEqual(body, { addedCount: 2 });
    assert.deepEqual(
      shares.map(({ displayName }) => displayName),
      [null, null],
    );
  });

  test('a recipient gets an email with a link', async () => {
    const fixture = await createRecording();

    const viewer = await addViewer(fixture);

    const email = await waitUntil(() => findEmailsTo(server, viewer.email)[0]);
    assert.ok(email.text.includes(`${server.url}/recording/${fixture.recording.id}`));
  });

  test('shareRecordingWithUsers grants access without showing an address to the host', async () => {
    const { host, recording, path } = await createRecording();
    const viewer = await server.createUser({ displayName: 'Tom B' });

    await shareRecordingWithUsers(server.context, host, recording.id, [viewer.id, randomUUID()]);

    await viewer.get(path).expect(200);
    assert.partialDeepStrictEqual(await listItems(host, `${path}/shares`), [
      { email: null, displayName: 'Tom B' },
    ]);
  });

  test('revoking a share invalidates its track URLs', async () => {
    const fixture = await createRecording();
    const { manifest } = await downloadRecording(await addViewer(fixture), fixture.recording);

    await revokeFirstShare(fixture);

    await requestFile(manifest.tracks[0].url).expect(404);
  });

  test('returns 400 for an incomplete address', async () => {
    const { host, path } = await createRecording();

    await host.post(`${path}/shares`).send({ emails: 'tom@example' }).expect(400);
  });

  test('returns 403 when a viewer shares the recording', async () => {
    const fixture = await createRecording();
    const viewer = await addViewer(fixture);

    await viewer.post(`${fixture.path}/shares`).send({ emails: 'tom@example.com' }).expect(403);
  });
});

describe('notifications', () => {
  test('the host is notified when a recording is ready', async () => {
    const host = await joinAsHost();

    const { id } = await recordSession(host);

    assert.partialDeepStrictEqual(
      await waitUntil(async () => (await listItems(host.user, '/notifications'))[0]),
      { kind: 'recordingReady', path: `recording/${id}` },
    );
  });

  test("a recipient's notification has the current title", async () => {
    const fixture = await createRecording();
    const viewer = await addViewer(fixture);

    await fixture.host.patch(fixture.path).send({ title: 'Town hall' });

    assert.partialDeepStrictEqual(await listItems(viewer, '/notifications'), [
      { kind: 'recordingShared', title: 'Town hall' },
    ]);
  });

  test('revoking a share removes its notification', async () => {
    const fixture = await createRecording();
    const viewer = await addViewer(fixture);

    await revokeFirstShare(fixture);

    assert.deepEqual(await listItems(viewer, '/notifications'), []);
  });
});

describe('content in a recording', () => {
  async function recordItem(scope = 'private') {
    const { id: orgId } = await server.createOrganisation();
    const participant = await joinAsHost({ orgId });
    const item = await createReadyContent(server, participant.user, { scope });
    const { id } = await recordSession(participant, () => placeContent(participant, item));
    return { host: participant.user, item, path: `/recordings/${id}` };
  }

  test("sharing asks for a confirmation that lists the host's private items", async () => {
    const { host, item, path } = await recordItem();

    const { body } = await host.post(`${path}/shares`).send({ emails: 'tom@example.com' });

    assert.partialDeepStrictEqual(body, {
      error: 'confirmation_required',
      details: { privateItems: [{ id: item.id, title: 'Stage plan' }] },
    });
    assert.deepEqual(await listItems(host, `${path}/shares`), []);
  });

  test('widening the scope asks for the confirmation', async () => {
    const { host, path } = await recordItem();

    const { body } = await host.patch(path).send({ scope: 'public' });

    assert.equal(body.error, 'confirmation_required');
  });

  test('only a viewer can read a confirmed private item', async () => {
    const fixture = await recordItem();

    const viewer = await addViewer(fixture, { sharePrivateItems: true });

    await viewer.get(`/content/${fixture.item.id}`).expect(200);
    await (await server.createUser()).get(`/content/${fixture.item.id}`).expect(404);
  });

  test('a viewer cannot read a private item that the host withheld', async () => {
    const fixture = await recordItem();

    const viewer = await addViewer(fixture, { sharePrivateItems: false });

    await viewer.get(`/content/${fixture.item.id}`).expect(404);
  });

  test('an outsider cannot read an org item', async () => {
    const fixture = await recordItem('org');

    const viewer = await addViewer(fixture, { sharePrivateItems: true });

    await viewer.get(`/content/${fixture.item.id}`).expect(404);
  });

  test("the host cannot share another participant's private item", async () => {
    const host = await joinAsHost({}, { allowNonHostContent: true });
    const guest = await joinSession(await server.createUser({ tier: 'plus' }), host.session);
    const item = await createReadyContent(server, guest.user);
    const { id } = await recordSession(host, () => placeContent(guest, item));
    const fixture = { host: host.user, path: `/recordings/${id}` };

    const viewer = await addViewer(fixture, { sharePrivateItems: true });

    await viewer.get(`/content/${item.id}`).expect(404);
  });

  test('deleting an item names the recording that shows it', async () => {
    const { host, item } = await recordItem();

    const { body } = await host.delete(`/content/${item.id}`).expect(409);

    assert.ok(body.details.usedIn.includes('the recording “Design review”'));
  });
});

describe('managing', () => {
  test('renaming normalises the title', async () => {
    const { host, path } = await createRecording();

    const { body } = await host.patch(path).send({ title: '  Winter \n concert ' });

    assert.equal(body.title, 'Winter concert');
  });

  test('returns 400 for an empty title', async () => {
    const { host, path } = await createRecording();

    await host.patch(path).send({ title: ' ' }).expect(400);
  });

  test('deleting removes the files', async () => {
    const { host, recording, path } = await createRecording();

    await host.delete(path).expect(204);

    await assert.rejects(readStoredFiles(server, recording), { code: 'ENOENT' });
  });

  test('returns 403 when a viewer deletes the recording', async () => {
    const fixture = await createRecording();

    await (await addViewer(fixture)).delete(fixture.path).expect(403);
  });

  test('returns 409 for deleting a recording in progress', async () => {
    const host = await joinAsHost();
    const { id } = await startRecording(host);

    await host.user.delete(`/recordings/${id}`).expect(409);
  });

  test('returns 409 for retrying a ready recording', async () => {
    const { host, path } = await createRecording();

    await host.post(`${path}/retry`).expect(409);
  });

  test('returns 404 for a chunk index past the end', async () => {
    const { host, path } = await createRecording();

    await host.get(`${path}/chunks/99`).expect(404);
  });

  test('a client that does not accept gzip gets plain JSON', async () => {
    const { host, path } = await createRecording();

    const response = await host.get(`${path}/chunks/0`).set('Accept-Encoding', 'identity');

    assert.equal(response.headers['content-encoding'], undefined);
    assert.equal(response.body.startMs, 0);
  });

  test("a recording counts towards its host's storage", async () => {
    const host = await joinAsHost();

    const { sizeBytes } = await recordSession(host);

    assert.ok(sizeBytes > 0);
    assert.equal((await host.user.get('/me/storage')).body.usedBytes, sizeBytes);
  });
});
