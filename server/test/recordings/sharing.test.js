import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { shareRecordingWithUsers } from '../../src/recordingShares/service.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createReadyContent, requestFile } from '../support/testContent.js';
import { findEmailsTo } from '../support/testOrganisations.js';
import { placeContent } from '../support/testPresenting.js';
import { downloadRecording, recordSession } from '../support/testRecordings.js';
import { joinSession } from '../support/testSessions.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  addViewer,
  createRecording,
  isListed,
  joinAsHost,
  listItems,
} from './recordingScenarios.js';

const server = await setUpTestServer();

async function revokeFirstShare({ host, path }) {
  const [share] = await listItems(host, `${path}/shares`);
  await host.delete(`${path}/shares/${share.id}`).expect(204);
}

describe('sharing', () => {
  test('a free user lists a recording that is shared with their address', async () => {
    const { host, recording, path } = await createRecording(server);
    const viewer = await server.createUser();

    await host.post(`${path}/shares`).send({ emails: `Tom <${viewer.email.toUpperCase()}>;` });

    assert.equal(await isListed(viewer, recording, '?source=received'), true);
  });

  test('a share applies to an account that is created later', async () => {
    const { host, path } = await createRecording(server);
    const email = `${randomUUID()}@example.com`;
    await host.post(`${path}/shares`).send({ emails: email });

    await (await server.createUser({ email })).get(`${path}/chunks/0`).expect(200);
  });

  test('the host cannot tell which addresses have an account', async () => {
    const { host, path } = await createRecording(server);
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
    const fixture = await createRecording(server);

    const viewer = await addViewer(server, fixture);

    const email = await waitUntil(() => findEmailsTo(server, viewer.email)[0]);
    assert.ok(email.text.includes(`${server.url}/recording/${fixture.recording.id}`));
  });

  test('shareRecordingWithUsers grants access without showing an address to the host', async () => {
    const { host, recording, path } = await createRecording(server);
    const viewer = await server.createUser({ displayName: 'Tom B' });

    await shareRecordingWithUsers(server.context, host, recording.id, [viewer.id, randomUUID()]);

    await viewer.get(path).expect(200);
    assert.partialDeepStrictEqual(await listItems(host, `${path}/shares`), [
      { email: null, displayName: 'Tom B' },
    ]);
  });

  test('revoking a share invalidates its track URLs', async () => {
    const fixture = await createRecording(server);
    const { manifest } = await downloadRecording(
      await addViewer(server, fixture),
      fixture.recording,
    );

    await revokeFirstShare(fixture);

    await requestFile(manifest.tracks[0].url).expect(404);
  });

  test('returns 400 for an incomplete address', async () => {
    const { host, path } = await createRecording(server);

    await host.post(`${path}/shares`).send({ emails: 'tom@example' }).expect(400);
  });

  test('returns 403 when a viewer shares the recording', async () => {
    const fixture = await createRecording(server);
    const viewer = await addViewer(server, fixture);

    await viewer.post(`${fixture.path}/shares`).send({ emails: 'tom@example.com' }).expect(403);
  });
});

describe('notifications', () => {
  test('the host is notified when a recording is ready', async () => {
    const host = await joinAsHost(server);

    const { id } = await recordSession(host);

    assert.partialDeepStrictEqual(
      await waitUntil(async () => (await listItems(host.user, '/notifications'))[0]),
      { kind: 'recordingReady', path: `recording/${id}` },
    );
  });

  test("a recipient's notification has the current title", async () => {
    const fixture = await createRecording(server);
    const viewer = await addViewer(server, fixture);

    await fixture.host.patch(fixture.path).send({ title: 'Town hall' });

    assert.partialDeepStrictEqual(await listItems(viewer, '/notifications'), [
      { kind: 'recordingShared', title: 'Town hall' },
    ]);
  });

  test('revoking a share removes its notification', async () => {
    const fixture = await createRecording(server);
    const viewer = await addViewer(server, fixture);

    await revokeFirstShare(fixture);

    assert.deepEqual(await listItems(viewer, '/notifications'), []);
  });
});

describe('content in a recording', () => {
  async function recordItem(scope = 'private') {
    const { id: orgId } = await server.createOrganisation();
    const participant = await joinAsHost(server, { orgId });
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

    const viewer = await addViewer(server, fixture, { sharePrivateItems: true });

    await viewer.get(`/content/${fixture.item.id}`).expect(200);
    await (await server.createUser()).get(`/content/${fixture.item.id}`).expect(404);
  });

  test('a viewer cannot read a private item that the host withheld', async () => {
    const fixture = await recordItem();

    const viewer = await addViewer(server, fixture, { sharePrivateItems: false });

    await viewer.get(`/content/${fixture.item.id}`).expect(404);
  });

  test('an outsider cannot read an org item', async () => {
    const fixture = await recordItem('org');

    const viewer = await addViewer(server, fixture, { sharePrivateItems: true });

    await viewer.get(`/content/${fixture.item.id}`).expect(404);
  });

  test("the host cannot share another participant's private item", async () => {
    const host = await joinAsHost(server, {}, { allowNonHostContent: true });
    const guest = await joinSession(await server.createUser({ tier: 'plus' }), host.session);
    const item = await createReadyContent(server, guest.user);
    const { id } = await recordSession(host, () => placeContent(guest, item));
    const fixture = { host: host.user, path: `/recordings/${id}` };

    const viewer = await addViewer(server, fixture, { sharePrivateItems: true });

    await viewer.get(`/content/${item.id}`).expect(404);
  });

  test('deleting an item names the recording that shows it', async () => {
    const { host, item } = await recordItem();

    const { body } = await host.delete(`/content/${item.id}`).expect(409);

    assert.ok(body.details.usedIn.includes('the recording “Design review”'));
  });
});
