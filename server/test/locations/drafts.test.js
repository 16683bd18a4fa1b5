import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_CHARACTER_COUNT, MAX_ITEM_COUNT } from '#protocol/locationDrafts.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createReadyContent, requestFile } from '../support/testContent.js';
import {
  buildItem,
  createLocationDraft,
  createPublishedLocation,
  getLocationDraft,
  requestPublish,
  requestSave,
} from '../support/testLocations.js';
import { createStaffedOrganisation } from '../support/testOrganisations.js';

const server = await setUpTestServer();
const { admin, member: owner, orgId } = await createStaffedOrganisation(server);
const outsider = await server.createUser({ tier: 'plus' });

function buildItems(length, kind, overrides) {
  return Array.from({ length }, () => buildItem(kind, overrides));
}

async function publishNewDraft(attributes) {
  return requestPublish(owner, await createLocationDraft(owner, attributes));
}

async function listIds(user, path) {
  const { body } = await user.get(path).query({ limit: 100 }).expect(200);
  return body.items.map(({ id }) => id);
}

describe('creating', () => {
  const body = { name: 'Studio', templateId: 'workshop' };

  test('publishes each of the seven templates unchanged, with its cover', async () => {
    const templates = (await owner.get('/location-templates')).body.items;

    assert.equal(templates.length, 7);
    for (const { id, coverUrl } of templates) {
      assert.equal((await createPublishedLocation(owner, { templateId: id })).coverUrl, coverUrl);
    }
  });

  test('serves the model of a prop', async () => {
    const [prop] = (await owner.get('/props')).body.items;

    const response = await requestFile(prop.modelUrl);

    assert.equal(response.body.toString('ascii', 0, 4), 'glTF');
  });

  test('returns upgrade_required to a free user', async () => {
    const freeUser = await server.createUser();

    assert.equal((await freeUser.post('/locations').send(body)).body.error, 'upgrade_required');
  });

  test('returns 400 for the apartment as a template', async () => {
    await owner
      .post('/locations')
      .send({ ...body, templateId: 'apartment' })
      .expect(400);
  });

  test('returns 400 for org scope without an organisation', async () => {
    await outsider
      .post('/locations')
      .send({ ...body, scope: 'org' })
      .expect(400);
  });

  test('omits an unpublished location from GET /locations', async () => {
    const draft = await createLocationDraft(owner);

    assert.ok(!(await listIds(owner, '/locations')).includes(draft.id));
  });
});

describe('saving', () => {
  test('returns stale_version for an old revision and keeps the stored document', async () => {
    const draft = await createLocationDraft(owner);
    await requestSave(owner, draft, { name: 'First' }).expect(200);

    const response = await requestSave(owner, draft, { name: 'Second' });

    assert.equal(response.body.error, 'stale_version');
    assert.equal((await getLocationDraft(owner, draft)).name, 'First');
  });

  test("lists a member's private draft for an admin", async () => {
    const draft = await createLocationDraft(owner, { scope: 'private' });

    assert.ok((await listIds(admin, '/location-drafts')).includes(draft.id));
  });

  test("lets an admin save a member's private draft", async () => {
    const draft = await createLocationDraft(owner, { scope: 'private' });

    await requestSave(admin, draft, { name: 'Renamed' }).expect(200);
  });

  test('returns 404 to a colleague who is not an admin', async () => {
    const colleague = await server.createUser({ tier: 'plus', orgId });
    const location = await createPublishedLocation(owner, { scope: 'org' });

    await colleague.get(`/locations/${location.id}/draft`).expect(404);
  });

  const malformedItems = {
    'no spawn item': [],
    'a duplicate id': [buildItem('spawn'), ...buildItems(2, 'prop', { id: 'same' })],
    'an unknown field': [buildItem('spawn', { y: 3 })],
    'a null avatar': [buildItem('spawn'), buildItem('character', { avatar: null })],
    'a NUL character': [buildItem('spawn'), buildItem('text', { text: 'a\0b' })],
    'too many items': [buildItem('spawn'), ...buildItems(MAX_ITEM_COUNT, 'prop')],
  };
  for (const [description, items] of Object.entries(malformedItems)) {
    test(`returns 400 for a document with ${description}`, async () => {
      await requestSave(owner, await createLocationDraft(owner), { items }).expect(400);
    });
  }
});

describe('publishing', () => {
  const spawnPosition = { x: 0, z: 19.5 };
  const invalidDrafts = [
    ['a blocked spawn point', [buildItem('prop', spawnPosition)], /blocking the arrival point/],
    ['a portal on the spawn point', [buildItem('portal', spawnPosition)], /inside a portal/],
    ['an item outside the floor', [buildItem('prop', { x: 1e300 })], /“Chair” is off the floor/],
    ['a scale out of range', [buildItem('prop', { scale: 0 })], /too small/],
    ['an unknown propId', [buildItem('prop', { propId: 'throne' })], /Remove it first/],
    ['a blank sign', [buildItem('text', { text: ' \n' })], /can't be empty/],
    ['notes over the limit', [buildItem('character', { notes: 'a'.repeat(4001) })], /at most 4000/],
    ['too many characters', buildItems(MAX_CHARACTER_COUNT + 1, 'character'), /at most 8/],
  ];
  for (const [description, items, expectedMessage] of invalidDrafts) {
    test(`refuses ${description}`, async () => {
      const response = await publishNewDraft({ items });

      assert.equal(response.status, 400);
      assert.match(response.body.message, expectedMessage);
    });
  }

  test('returns stale_version when revision is not the stored one', async () => {
    const draft = await createLocationDraft(owner, { items: [buildItem('prop')] });

    const response = await requestPublish(owner, draft, { revision: 1 });

    assert.equal(response.body.error, 'stale_version');
  });

  test('names the heaviest items when the triangle budget is exceeded', async () => {
    const items = [buildItem('prop'), ...buildItems(48, 'prop', { propId: 'sofa' })];

    const { body } = await publishNewDraft({ items });

    assert.equal(body.error, 'budget_exceeded');
    assert.match(body.message, /Sofa × 48 and Chair\.$/);
  });

  test("counts a model's draw calls for each copy", async () => {
    const model = await createReadyContent(server, owner, {
      type: 'model',
      scope: 'public',
      drawCallCount: 8,
    });

    const { body } = await publishNewDraft({
      items: buildItems(4, 'content', { contentId: model.id }),
    });

    assert.equal(body.details.drawCallCount, 32);
  });

  test('lists the content and logo that have a narrower scope', async () => {
    const logo = await createReadyContent(server, owner, { title: 'Logo', scope: 'private' });
    const plan = await createReadyContent(server, admin, { title: 'Plan', scope: 'org' });

    const { body } = await publishNewDraft({
      logoContentId: logo.id,
      items: [buildItem('content', { contentId: plan.id })],
    });

    assert.deepEqual(body.details.narrowerItems, [
      { id: logo.id, title: 'Logo', scope: 'private', canChangeScope: true },
      { id: plan.id, title: 'Plan', scope: 'org', canChangeScope: false },
    ]);
  });

  test("refuses another user's private content without revealing its title", async () => {
    const { id: contentId } = await createReadyContent(server, outsider, { title: 'Merger plan' });

    const response = await publishNewDraft({
      scope: 'private',
      items: [buildItem('content', { contentId })],
    });

    assert.equal(response.status, 400);
    assert.doesNotMatch(response.text, /Merger/);
  });

  test('refuses a logo that is not an image', async () => {
    const model = await createReadyContent(server, owner, { type: 'model', scope: 'public' });

    assert.match((await publishNewDraft({ logoContentId: model.id })).body.message, /The logo/);
  });

  test('refuses a portal to a location that the user cannot see', async () => {
    const target = await createPublishedLocation(outsider, { scope: 'private' });
    const items = [buildItem('portal', { targetLocationId: target.id })];

    assert.match(
      (await publishNewDraft({ scope: 'private', items })).body.message,
      /no longer available/,
    );
  });

  test('refuses a portal to a location with a narrower scope', async () => {
    const target = await createPublishedLocation(owner, { scope: 'org' });
    const items = [buildItem('portal', { targetLocationId: target.id })];

    assert.match((await publishNewDraft({ items })).body.message, /visitors can't enter/);
  });

  test('lists an org location for members only', async () => {
    const location = await createPublishedLocation(admin, { scope: 'org' });

    assert.ok((await listIds(owner, '/locations')).includes(location.id));
    assert.ok(!(await listIds(outsider, '/locations')).includes(location.id));
  });
});
