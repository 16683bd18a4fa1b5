import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { PLAZA_LOCATION_IDS } from '#protocol/plazas.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createDraft, createReadyContent, requestFile } from '../support/testContent.js';
import { OBJECT_TRANSFORM, placeContent } from '../support/testPresenting.js';
import {
  createSession,
  joinLocation,
  joinSession,
  requestJoin,
  startHostedSession,
} from '../support/testSessions.js';
import { createOrganisation } from '../support/testUsers.js';

const server = await setUpTestServer();

const createItem = ({ user }, attributes) =>
  createReadyContent(server, user, { type: 'model', scope: 'public', ...attributes });
const getItem = ({ user }, item) => user.get(`/content/${item.id}`);
const removeObject = (participant, { id }) =>
  participant.request('object:remove', { objectId: id });
const transformObject = (participant, { id }, changes) =>
  participant.request('object:transform', { objectId: id, ...OBJECT_TRANSFORM, ...changes });

async function startSessionWithObject({ scope = 'public', ...settings } = {}) {
  const { host, ...fixture } = await startHostedSession(server, settings);
  const item = await createItem(host, { scope });
  return { ...fixture, host, item, object: await placeContent(host, item) };
}

async function getLatecomerObjects(session) {
  return (await joinSession(await server.createUser(), session)).snapshot.placedObjects;
}

describe('placing', () => {
  test('broadcasts a placed object', async () => {
    const { nonHost, object } = await startSessionWithObject();

    assert.deepEqual(await nonHost.waitForEvent('objects:changed'), {
      updated: [object],
      removedIds: [],
    });
  });

  test('gives a latecomer the latest transform', async () => {
    const { session, host, object } = await startSessionWithObject();

    await transformObject(host, object, { x: 4, scale: 2 });

    assert.deepEqual(await getLatecomerObjects(session), [{ ...object, x: 4, scale: 2 }]);
  });

  test('broadcasts a removal', async () => {
    const { host, object } = await startSessionWithObject();

    await removeObject(host, object);

    assert.deepEqual(host.getEvents('objects:changed').at(-1).removedIds, [object.id]);
  });

  test('removes the objects when the location changes', async () => {
    const { session, host, nonHost } = await startSessionWithObject();

    await host.user
      .patch(`/sessions/${session.id}`)
      .send({ locationId: PLAZA_LOCATION_IDS.creative });

    assert.deepEqual((await nonHost.waitForEvent('session:snapshot')).placedObjects, []);
  });

  for (const [description, changes] of [
    ['a position outside the layout bounds', { x: 1000 }],
    ['a scale above the maximum', { scale: 5.1 }],
    ['a coordinate that is not a number', { y: null }],
  ]) {
    test(`refuses ${description}`, async () => {
      const { host, object } = await startSessionWithObject();

      assert.equal((await transformObject(host, object, changes)).error, 'invalid_request');
    });
  }

  test('refuses an item that is not ready', async () => {
    const { host } = await startHostedSession(server);

    assert.equal((await placeContent(host, await createDraft(host.user))).error, 'conflict');
  });
});

describe('permissions', () => {
  test('refuses a non-host when allowNonHostContent is false', async () => {
    const { nonHost, item } = await startSessionWithObject();

    assert.equal((await placeContent(nonHost, item)).error, 'forbidden');
  });

  test('lets a free non-host place a public item when allowNonHostContent is true', async () => {
    const { nonHost, item } = await startSessionWithObject({ allowNonHostContent: true });

    assert.equal((await placeContent(nonHost, item)).placedById, nonHost.user.id);
  });

  test('refuses content in a hostless session', async () => {
    const participant = await joinLocation(await server.createUser({ tier: 'plus' }));

    assert.equal(
      (await placeContent(participant, await createItem(participant))).error,
      'forbidden',
    );
  });

  test("refuses a non-host's transform of another participant's object", async () => {
    const { nonHost, object } = await startSessionWithObject({ allowNonHostContent: true });

    assert.equal((await transformObject(nonHost, object)).error, 'forbidden');
  });

  test("refuses a non-host's removal of another participant's object", async () => {
    const { nonHost, object } = await startSessionWithObject({ allowNonHostContent: true });

    assert.equal((await removeObject(nonHost, object)).error, 'forbidden');
  });

  test("lets the host remove a non-host's object", async () => {
    const { session, host, nonHost, item, object } = await startSessionWithObject({
      allowNonHostContent: true,
    });

    await removeObject(host, await placeContent(nonHost, item));

    assert.deepEqual(await getLatecomerObjects(session), [object]);
  });

  test('refuses a transform after allowNonHostContent becomes false', async () => {
    const { session, host, nonHost, item } = await startSessionWithObject({
      allowNonHostContent: true,
    });
    const object = await placeContent(nonHost, item);

    await host.user.patch(`/sessions/${session.id}`).send({ allowNonHostContent: false });

    assert.equal((await transformObject(nonHost, object)).error, 'forbidden');
  });
});

describe('budget', () => {
  for (const cost of [{ triangleCount: 50_000 }, { drawCallCount: 15 }]) {
    test(`accepts two of three concurrent objects with ${JSON.stringify(cost)}`, async () => {
      const { host } = await startHostedSession(server);
      const item = await createItem(host, cost);

      const results = await Promise.all([1, 2, 3].map(() => placeContent(host, item)));

      assert.deepEqual(
        results.map(({ error }) => error),
        [undefined, undefined, 'budget_exceeded'],
      );
    });
  }

  test("counts the cost of the location's own objects", async () => {
    const { session, host } = await startHostedSession(server);
    const liveSession = server.context.liveSessions.get(session.id);
    const objectCost = { triangleCount: 0, drawCallCount: 30 };
    liveSession.layout = { ...liveSession.layout, objectCost };

    assert.equal((await placeContent(host, await createItem(host))).error, 'budget_exceeded');
  });
});

describe('private items', () => {
  test("requires the owner's confirmation", async () => {
    const { host } = await startHostedSession(server);
    const item = await createItem(host, { scope: 'private' });

    assert.equal(
      (await placeContent(host, item, { confirmed: false })).error,
      'confirmation_required',
    );
  });

  test('lets a participant fetch the file while it is placed', async () => {
    const { nonHost, item } = await startSessionWithObject({ scope: 'private' });

    const { body } = await getItem(nonHost, item);

    await requestFile(body.fileUrl).expect(200);
  });

  test('refuses the signed URL after the object is removed', async () => {
    const { host, nonHost, item, object } = await startSessionWithObject({ scope: 'private' });
    const { body } = await getItem(nonHost, item);

    await removeObject(host, object);

    await requestFile(body.fileUrl).expect(404);
  });

  test('refuses a participant who has left', async () => {
    const { nonHost, item } = await startSessionWithObject({ scope: 'private' });

    await nonHost.leave();

    await getItem(nonHost, item).expect(404);
  });

  test('refuses a user who has a reservation and never connected', async () => {
    const { session, item } = await startSessionWithObject({ scope: 'private' });
    const user = await server.createUser();

    await requestJoin(user, session).expect(200);

    await getItem({ user }, item).expect(404);
  });

  test('refuses a placement by anyone but the owner', async () => {
    const { nonHost, item } = await startSessionWithObject({
      scope: 'private',
      allowNonHostContent: true,
    });

    assert.equal((await placeContent(nonHost, item)).error, 'forbidden');
  });
});

describe('org items', () => {
  async function placeOrgItem() {
    const { id: orgId } = await createOrganisation(server);
    const user = await server.createUser({ tier: 'plus', orgId });
    const session = await createSession(user, { allowNonHostContent: true });
    const host = await joinSession(user, session);
    const item = await createItem(host, { scope: 'org', title: 'Unreleased turbine' });
    await placeContent(host, item);
    return { item, outsider: await joinSession(await server.createUser(), session) };
  }

  test('refuses the item to an outsider in the session', async () => {
    const { item, outsider } = await placeOrgItem();

    await getItem(outsider, item).expect(404);
  });

  test("gives an outsider the object without the item's title", async () => {
    const { item, outsider } = await placeOrgItem();

    assert.equal(outsider.snapshot.placedObjects[0].contentId, item.id);
    assert.ok(!JSON.stringify(outsider.snapshot).includes(item.title));
  });

  test("refuses an outsider's placement of the item", async () => {
    const { item, outsider } = await placeOrgItem();

    assert.equal((await placeContent(outsider, item)).error, 'not_found');
  });
});

describe('changes to a placed item', () => {
  test('names the session before the item is deleted', async () => {
    const { session, host, item } = await startSessionWithObject();

    const { body } = await host.user.delete(`/content/${item.id}`).expect(409);

    assert.deepEqual(body.details.usedIn, [session.title]);
  });

  test("omits the title of another user's private session", async () => {
    const owner = await server.createUser({ tier: 'plus' });
    const user = await server.createUser({ tier: 'plus' });
    const host = await joinSession(user, await createSession(user, { visibility: 'private' }));
    const item = await createItem({ user: owner });
    await placeContent(host, item);

    const { body } = await owner.delete(`/content/${item.id}`).expect(409);

    assert.deepEqual(body.details.usedIn, ["someone else's session"]);
  });

  test('removes the object when the item is deleted', async () => {
    const { session, host, item } = await startSessionWithObject();

    await host.user.delete(`/content/${item.id}`).query({ confirmed: true });

    assert.deepEqual(await getLatecomerObjects(session), []);
  });

  test('removes the object when a public item becomes private', async () => {
    const { session, host, item } = await startSessionWithObject();

    await host.user
      .patch(`/content/${item.id}`)
      .query({ confirmed: true })
      .send({ scope: 'private' });

    assert.deepEqual(await getLatecomerObjects(session), []);
  });

  test('keeps a confirmed private object when the item is renamed', async () => {
    const { session, host, item, object } = await startSessionWithObject({ scope: 'private' });

    await host.user.patch(`/content/${item.id}`).send({ title: 'Renamed' }).expect(200);

    assert.deepEqual(await getLatecomerObjects(session), [object]);
  });
});
