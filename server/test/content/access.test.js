import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getItemPrefix } from '../../src/content/storageKeys.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createDraft, createReadyContent } from '../support/testContent.js';

const server = await setUpTestServer();
const { database, hooks, storage } = server.context;
const { id: orgId } = await server.createOrganisation();
const owner = await server.createUser({ tier: 'plus', orgId });
const colleague = await server.createUser({ orgId });
const admin = await server.createUser({ tier: 'plus', orgId, isOrgAdmin: true });
const outsider = await server.createUser({
  tier: 'plus',
  orgId: (await server.createOrganisation()).id,
});
const visitor = await server.createUser();

function createItem(attributes) {
  return createReadyContent(server, owner, attributes);
}

async function listIds(user, query = {}) {
  const response = await user.get('/content').query(query).expect(200);
  return response.body.items.map((item) => item.id);
}

async function countStoredFiles(item) {
  const { objects } = await storage.listAll(getItemPrefix(item), { recursive: true });
  return Array.from(objects).length;
}

async function createItemInUse() {
  const usedItem = await createItem({ scope: 'org' });
  hooks.add('beforeContentRestriction', ({ item }) =>
    item.id === usedItem.id ? ['Design review'] : [],
  );
  return usedItem;
}

const VISIBILITY_CASES = [
  { scope: 'private', role: 'its owner', user: owner, isVisible: true },
  { scope: 'private', role: 'an organisation admin', user: admin, isVisible: false },
  { scope: 'org', role: 'a free member of the organisation', user: colleague, isVisible: true },
  { scope: 'org', role: 'a member of another organisation', user: outsider, isVisible: false },
  { scope: 'org', role: 'a user without an organisation', user: visitor, isVisible: false },
  { scope: 'public', role: 'a user without an organisation', user: visitor, isVisible: true },
];
for (const { scope, role, user, isVisible } of VISIBILITY_CASES) {
  test(`scope ${scope} is ${isVisible ? 'visible to' : 'hidden from'} ${role}`, async () => {
    const item = await createItem({ scope });

    await user.get(`/content/${item.id}`).expect(isVisible ? 200 : 404);
    assert.equal((await listIds(user)).includes(item.id), isVisible);
  });
}

test('hides a public draft from other users', async () => {
  const draft = await createDraft(owner, { scope: 'public' });

  await visitor.get(`/content/${draft.id}`).expect(404);
  assert.ok(!(await listIds(visitor)).includes(draft.id));
});

test('lets a hook grant access to a private item', async () => {
  const placedItem = await createItem();
  hooks.add('privateContentAccess', ({ item }) => item.id === placedItem.id);

  await visitor.get(`/content/${placedItem.id}`).expect(200);
});

test('ignores a hook that grants an outsider access to an org item', async () => {
  const placedItem = await createItem({ scope: 'org' });
  hooks.add('privateContentAccess', ({ item }) => item.id === placedItem.id);

  await outsider.get(`/content/${placedItem.id}`).expect(404);
});

test('filters by source', async () => {
  const orgItem = await createItem({ title: 'By source', scope: 'org' });
  await createItem({ title: 'By source', scope: 'public' });

  assert.deepEqual(await listIds(owner, { source: 'org', search: 'by source' }), [orgItem.id]);
});

test('filters by several types', async () => {
  const video = await createItem({ title: 'By type', type: 'video' });
  const model = await createItem({ title: 'By type', type: 'model' });
  await createItem({ title: 'By type', type: 'image' });

  assert.deepEqual(await listIds(owner, { type: 'video,model', search: 'by type' }), [
    model.id,
    video.id,
  ]);
});

test('continues a list from its cursor', async () => {
  const olderItem = await createItem({ scope: 'public' });
  await createItem({ scope: 'public' });

  const { body: firstPage } = await owner.get('/content').query({ limit: 1 });

  assert.deepEqual(await listIds(owner, { limit: 1, cursor: firstPage.nextCursor }), [
    olderItem.id,
  ]);
});

test('renames an item without changing its scope', async () => {
  const item = await createItem({ scope: 'org' });

  const response = await owner.patch(`/content/${item.id}`).send({ title: '  Floor   plan ' });

  assert.partialDeepStrictEqual(response.body, { title: 'Floor plan', scope: 'org', orgId });
});

test('returns 403 when a colleague renames an org item', async () => {
  const item = await createItem({ scope: 'org' });

  await colleague.patch(`/content/${item.id}`).send({ title: 'Mine now' }).expect(403);
});

test("returns 403 when an admin publishes a member's org item", async () => {
  const item = await createItem({ scope: 'org' });

  await admin.patch(`/content/${item.id}`).send({ scope: 'public' }).expect(403);
});

test('returns 403 when another user deletes a public item', async () => {
  const item = await createItem({ scope: 'public' });

  await outsider.delete(`/content/${item.id}`).expect(403);
});

test("lets an admin delete a member's org item", async () => {
  const item = await createItem({ scope: 'org' });

  await admin.delete(`/content/${item.id}`).expect(204);
});

test('deletes the files with the item', async () => {
  const item = await createItem();
  assert.notEqual(await countStoredFiles(item), 0);

  await owner.delete(`/content/${item.id}`).expect(204);

  assert.equal(await countStoredFiles(item), 0);
});

test('runs contentChanged after a deletion', async () => {
  const item = await createItem();
  const changes = [];
  hooks.add('contentChanged', (change) => changes.push(change));

  await owner.delete(`/content/${item.id}`);

  assert.deepEqual(changes, [{ contentId: item.id, isDeleted: true }]);
});

test('returns in_use with the names of the uses for a deletion', async () => {
  const item = await createItemInUse();

  const response = await owner.delete(`/content/${item.id}`);

  assert.partialDeepStrictEqual(response.body, {
    error: 'in_use',
    details: { usedIn: ['Design review'] },
  });
});

test('deletes an item in use after confirmation', async () => {
  const item = await createItemInUse();

  await owner.delete(`/content/${item.id}?confirmed=true`).expect(204);
});

test('returns 409 when narrowing an item in use', async () => {
  const item = await createItemInUse();

  await owner.patch(`/content/${item.id}?confirmed=false`).send({ scope: 'private' }).expect(409);
});

test('widens an item in use without confirmation', async () => {
  const item = await createItemInUse();

  await owner.patch(`/content/${item.id}`).send({ scope: 'public' }).expect(200);
});

test("passes only a leaving member's org items to the successor", async () => {
  const member = await server.createUser({ tier: 'plus', orgId });
  const orgItem = await createReadyContent(server, member, { scope: 'org' });
  const privateItem = await createReadyContent(server, member);

  await database.runTransaction((transaction) =>
    hooks.run('organisationAssetsTransferring', {
      transaction,
      userId: member.id,
      orgId,
      successorId: admin.id,
      onCommit: () => {},
    }),
  );

  assert.deepEqual(await listIds(admin, { source: 'mine' }), [orgItem.id]);
  assert.deepEqual(await listIds(member, { source: 'mine' }), [privateItem.id]);
});

test("erases a user's files", async () => {
  const user = await server.createUser({ tier: 'plus' });
  const item = await createReadyContent(server, user);

  await hooks.run('userErasing', { user });

  assert.equal(await countStoredFiles(item), 0);
});
