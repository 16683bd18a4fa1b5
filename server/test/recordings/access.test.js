import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { deleteLocationImages } from '../../src/locationImages/storage.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createReadyContent, requestFile } from '../support/testContent.js';
import { createPublishedLocation } from '../support/testLocations.js';
import { createStaffedOrganisation } from '../support/testOrganisations.js';
import {
  downloadRecording,
  getRecording,
  readStoredFiles,
  recordSession,
  startRecording,
} from '../support/testRecordings.js';
import {
  addViewer,
  createRecording,
  isListed,
  joinAsHost,
  listItems,
} from './recordingScenarios.js';

const server = await setUpTestServer();

async function createOrganisationRecording() {
  const organisation = await createStaffedOrganisation(server);
  const fixture = await createRecording(server, { orgId: organisation.orgId });
  await fixture.host.patch(fixture.path).send({ scope: 'org' }).expect(200);
  return { ...organisation, ...fixture };
}

describe('scope', () => {
  for (const suffix of ['', '/manifest', '/chunks/0', '/shares']) {
    test(`GET /recordings/:id${suffix} returns 404 for another user's private recording`, async () => {
      const { path } = await createRecording(server);

      await (await server.createUser()).get(path + suffix).expect(404);
    });
  }

  test('a private recording is listed only for its host', async () => {
    const { host, recording } = await createRecording(server);

    assert.equal(await isListed(host, recording), true);
    assert.equal(await isListed(await server.createUser(), recording), false);
  });

  test('a public recording is listed for a free user', async () => {
    const { host, recording, path } = await createRecording(server);

    await host.patch(path).send({ scope: 'public' }).expect(200);

    assert.equal(await isListed(await server.createUser(), recording, '?source=org,public'), true);
  });

  test('an org recording is listed for a member', async () => {
    const { member, recording } = await createOrganisationRecording();

    assert.equal(await isListed(member, recording), true);
  });

  test('an org recording is hidden from an outsider whom it is shared with', async () => {
    const fixture = await createOrganisationRecording();

    const outsider = await addViewer(server, fixture);

    await outsider.get(fixture.path).expect(404);
    assert.deepEqual(await listItems(outsider, '/notifications'), []);
  });

  test('returns 400 for the org scope without an organisation', async () => {
    const { host, path } = await createRecording(server);

    await host.patch(path).send({ scope: 'org' }).expect(400);
  });

  test('returns upgrade_required when a downgraded host widens the scope', async () => {
    const { host, path } = await createRecording(server, { tier: 'free' });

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
    const logo = await createReadyContent(server, admin, { scope: 'org' });
    const { id: locationId } = await createPublishedLocation(admin, {
      scope: 'org',
      logoContentId: logo.id,
    });
    const participant = await joinAsHost(server, { orgId }, { locationId, visibility: 'org' });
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

    await (await addViewer(server, fixture)).get(fixture.path).expect(404);
  });

  test("a recording keeps the logo after the location's files are deleted", async () => {
    const { host, locationId, recording } = await recordAtOrganisationLocation();

    await deleteLocationImages(server.context, locationId);

    const [{ location }] = (await downloadRecording(host, recording)).manifest.locations;
    await requestFile(location.logoUrl).expect(200).expect('Content-Type', 'image/png');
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

describe('managing', () => {
  test('renaming normalises the title', async () => {
    const { host, path } = await createRecording(server);

    const { body } = await host.patch(path).send({ title: '  Winter \n concert ' });

    assert.equal(body.title, 'Winter concert');
  });

  test('returns 400 for an empty title', async () => {
    const { host, path } = await createRecording(server);

    await host.patch(path).send({ title: ' ' }).expect(400);
  });

  test('deleting removes the files', async () => {
    const { host, recording, path } = await createRecording(server);

    await host.delete(path).expect(204);

    assert.deepEqual(await readStoredFiles(server, recording), {});
  });

  test('returns 403 when a viewer deletes the recording', async () => {
    const fixture = await createRecording(server);

    await (await addViewer(server, fixture)).delete(fixture.path).expect(403);
  });

  test('returns 409 for deleting a recording in progress', async () => {
    const host = await joinAsHost(server);
    const { id } = await startRecording(host);

    await host.user.delete(`/recordings/${id}`).expect(409);
  });

  test('returns 409 for retrying a ready recording', async () => {
    const { host, path } = await createRecording(server);

    await host.post(`${path}/retry`).expect(409);
  });

  test('returns 404 for a chunk index past the end', async () => {
    const { host, path } = await createRecording(server);

    await host.get(`${path}/chunks/99`).expect(404);
  });

  test('a client that does not accept gzip gets plain JSON', async () => {
    const { host, path } = await createRecording(server);

    const response = await host.get(`${path}/chunks/0`).set('Accept-Encoding', 'identity');

    assert.equal(response.headers['content-encoding'], undefined);
    assert.equal(response.body.startMs, 0);
  });

  test("a recording counts towards its host's storage", async () => {
    const host = await joinAsHost(server);

    const { sizeBytes } = await recordSession(host);

    assert.ok(sizeBytes > 0);
    assert.equal((await host.user.get('/me/storage')).body.usedBytes, sizeBytes);
  });
});
