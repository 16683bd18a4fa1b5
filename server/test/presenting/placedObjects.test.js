import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { PLAZA_LOCATION_IDS } from '#protocol/plazas.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createDraft } from '../support/testContent.js';
import { OBJECT_TRANSFORM, placeContent } from '../support/testPresenting.js';
import { joinLocation, startHostedSession } from '../support/testSessions.js';
import {
  createItem,
  getLateJoinerObjects,
  removeObject,
  startSessionWithObject,
} from './objectScenarios.js';

const server = await setUpTestServer();

const transformObject = (participant, { id }, changes) =>
  participant.request('object:transform', { objectId: id, ...OBJECT_TRANSFORM, ...changes });

describe('placing', () => {
  test('broadcasts a placed object', async () => {
    const { nonHost, object } = await startSessionWithObject(server);

    assert.deepEqual(await nonHost.waitForEvent('objects:changed'), {
      updated: [object],
      removedIds: [],
    });
  });

  test('gives a late joiner the latest transform', async () => {
    const { session, host, object } = await startSessionWithObject(server);

    await transformObject(host, object, { x: 4, scale: 2 });

    assert.deepEqual(await getLateJoinerObjects(server, session), [{ ...object, x: 4, scale: 2 }]);
  });

  test('broadcasts a removal', async () => {
    const { host, object } = await startSessionWithObject(server);

    await removeObject(host, object);

    assert.deepEqual(host.getEvents('objects:changed').at(-1).removedIds, [object.id]);
  });

  test('removes the objects when the location changes', async () => {
    const { session, host, nonHost } = await startSessionWithObject(server);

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
      const { host, object } = await startSessionWithObject(server);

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
    const { nonHost, item } = await startSessionWithObject(server);

    assert.equal((await placeContent(nonHost, item)).error, 'forbidden');
  });

  test('lets a free non-host place a public item when allowNonHostContent is true', async () => {
    const { nonHost, item } = await startSessionWithObject(server, { allowNonHostContent: true });

    assert.equal((await placeContent(nonHost, item)).placedById, nonHost.user.id);
  });

  test('refuses content in a hostless session', async () => {
    const participant = await joinLocation(await server.createUser({ tier: 'plus' }));

    assert.equal(
      (await placeContent(participant, await createItem(server, participant))).error,
      'forbidden',
    );
  });

  test("refuses a non-host's transform of another participant's object", async () => {
    const { nonHost, object } = await startSessionWithObject(server, { allowNonHostContent: true });

    assert.equal((await transformObject(nonHost, object)).error, 'forbidden');
  });

  test("refuses a non-host's removal of another participant's object", async () => {
    const { nonHost, object } = await startSessionWithObject(server, { allowNonHostContent: true });

    assert.equal((await removeObject(nonHost, object)).error, 'forbidden');
  });

  test("lets the host remove a non-host's object", async () => {
    const { session, host, nonHost, item, object } = await startSessionWithObject(server, {
      allowNonHostContent: true,
    });

    await removeObject(host, await placeContent(nonHost, item));

    assert.deepEqual(await getLateJoinerObjects(server, session), [object]);
  });

  test('refuses a transform after allowNonHostContent becomes false', async () => {
    const { session, host, nonHost, item } = await startSessionWithObject(server, {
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
      const item = await createItem(server, host, cost);

      const results = await Promise.all([1, 2, 3].map(() => placeContent(host, item)));

      assert.deepEqual(results.map(({ error }) => error).filter(Boolean), ['budget_exceeded']);
    });
  }

  test("counts the cost of the location's own objects", async () => {
    const { session, host } = await startHostedSession(server);
    const liveSession = server.context.liveSessions.get(session.id);
    const objectCost = { triangleCount: 0, drawCallCount: 30 };
    liveSession.layout = { ...liveSession.layout, objectCost };

    assert.equal(
      (await placeContent(host, await createItem(server, host))).error,
      'budget_exceeded',
    );
  });
});
