import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { requestFile } from '../support/testContent.js';
import { placeContent } from '../support/testPresenting.js';
import {
  createSession,
  joinSession,
  requestJoin,
  startHostedSession,
} from '../support/testSessions.js';
import {
  createItem,
  getLateJoinerObjects,
  removeObject,
  startSessionWithObject,
} from './objectScenarios.js';

const server = await setUpTestServer();

const getItem = ({ user }, item) => user.get(`/content/${item.id}`);

describe('private items', () => {
  test("requires the owner's confirmation", async () => {
    const { host } = await startHostedSession(server);
    const item = await createItem(server, host, { scope: 'private' });

    assert.equal(
      (await placeContent(host, item, { confirmed: false })).error,
      'confirmation_required',
    );
  });

  test('lets a participant fetch the file while it is placed', async () => {
    const { nonHost, item } = await startSessionWithObject(server, { scope: 'private' });

    const { body } = await getItem(nonHost, item);

    await requestFile(body.fileUrl).expect(200);
  });

  test('refuses the signed URL after the object is removed', async () => {
    const { host, nonHost, item, object } = await startSessionWithObject(server, {
      scope: 'private',
    });
    const { body } = await getItem(nonHost, item);

    await removeObject(host, object);

    await requestFile(body.fileUrl).expect(404);
  });

  test('refuses a participant who has left', async () => {
    const { nonHost, item } = await startSessionWithObject(server, { scope: 'private' });

    await nonHost.leave();

    await getItem(nonHost, item).expect(404);
  });

  test('refuses a user who has a reservation and never connected', async () => {
    const { session, item } = await startSessionWithObject(server, { scope: 'private' });
    const user = await server.createUser();

    await requestJoin(user, session).expect(200);

    await getItem({ user }, item).expect(404);
  });

  test('refuses a placement by anyone but the owner', async () => {
    const { nonHost, item } = await startSessionWithObject(server, {
      scope: 'private',
      allowNonHostContent: true,
    });

    assert.equal((await placeContent(nonHost, item)).error, 'forbidden');
  });
});

describe('org items', () => {
  async function placeOrgItem() {
    const { id: orgId } = await server.createOrganisation();
    const user = await server.createUser({ tier: 'plus', orgId });
    const session = await createSession(user, { allowNonHostContent: true });
    const host = await joinSession(user, session);
    const item = await createItem(server, host, { scope: 'org', title: 'Unreleased turbine' });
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
    const { session, host, item } = await startSessionWithObject(server);

    const { body } = await host.user.delete(`/content/${item.id}`).expect(409);

    assert.deepEqual(body.details.usedIn, [session.title]);
  });

  test("omits the title of another user's private session", async () => {
    const owner = await server.createUser({ tier: 'plus' });
    const user = await server.createUser({ tier: 'plus' });
    const host = await joinSession(user, await createSession(user, { visibility: 'private' }));
    const item = await createItem(server, { user: owner });
    await placeContent(host, item);

    const { body } = await owner.delete(`/content/${item.id}`).expect(409);

    assert.deepEqual(body.details.usedIn, ["someone else's session"]);
  });

  test('removes the object when the item is deleted', async () => {
    const { session, host, item } = await startSessionWithObject(server);

    await host.user.delete(`/content/${item.id}`).query({ confirmed: true });

    assert.deepEqual(await getLateJoinerObjects(server, session), []);
  });

  test('removes the object when a public item becomes private', async () => {
    const { session, host, item } = await startSessionWithObject(server);

    await host.user
      .patch(`/content/${item.id}`)
      .query({ confirmed: true })
      .send({ scope: 'private' });

    assert.deepEqual(await getLateJoinerObjects(server, session), []);
  });

  test('keeps a confirmed private object when the item is renamed', async () => {
    const { session, host, item, object } = await startSessionWithObject(server, {
      scope: 'private',
    });

    await host.user.patch(`/content/${item.id}`).send({ title: 'Renamed' }).expect(200);

    assert.deepEqual(await getLateJoinerObjects(server, session), [object]);
  });
});
