import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DEFAULT_AVATAR } from '#protocol/avatarOptions.js';
import * as fastCheck from 'fast-check';
import { getCardErrors, normalizeCard } from '#protocol/cards.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { eraseAccount, exchangeContacts } from '../support/testFacilitation.js';
import { getSuccessBody, joinLocation } from '../support/testSessions.js';

const CARD_FIELDS = {
  jobTitle: 'Learning lead',
  company: 'Alder College',
  phone: '+44 20 7946 0123',
  website: 'https://example.com/tom',
};

const server = await setUpTestServer();

const getCard = async (viewer, owner) => getSuccessBody(await viewer.get(`/cards/${owner.id}`));
const listItems = async (user, path) => getSuccessBody(await user.get(path)).items;

/** Connects two users to a plaza. The owner has filled in their card. */
async function createPair(ownerAttributes) {
  const viewer = await server.createUser();
  const owner = await server.createUser({ displayName: 'Tom B', ...ownerAttributes });
  getSuccessBody(await owner.put('/me/card').send(CARD_FIELDS));
  await joinLocation(viewer);
  return { viewer, owner, ownerParticipant: await joinLocation(owner) };
}

describe('cards', () => {
  test('someone in the session sees the job title and organisation, and no details', async () => {
    const { viewer, owner } = await createPair();

    assert.deepEqual(await getCard(viewer, owner), {
      userId: owner.id,
      displayName: 'Tom B',
      avatar: DEFAULT_AVATAR,
      jobTitle: 'Learning lead',
      organisationName: 'Alder College',
      isOrganisationVerified: false,
      contactState: 'none',
      details: null,
    });
  });

  test("a member's card shows their real organisation", async () => {
    const organisation = await server.createOrganisation();
    const { viewer, owner } = await createPair({ orgId: organisation.id });

    assert.partialDeepStrictEqual(await getCard(viewer, owner), {
      organisationName: organisation.name,
      isOrganisationVerified: true,
    });
  });

  test('returns 404 outside a shared session', async () => {
    const { viewer, owner, ownerParticipant } = await createPair();
    await ownerParticipant.leave();

    assert.equal((await viewer.get(`/cards/${owner.id}`)).status, 404);
  });

  test('stores pasted fields as clean ones', async () => {
    const user = await server.createUser();
    const fields = {
      jobTitle: ' Learning\nlead',
      company: 'Alder  College ',
      phone: '\u202a+44\u00a020 7946 0123\u202c',
      website: 'example.com/tom',
    };

    assert.deepEqual(getSuccessBody(await user.put('/me/card').send(fields)), CARD_FIELDS);
  });

  for (const fields of [
    { jobTitle: 'a'.repeat(61) },
    { phone: 'call me' },
    { website: 'rotunda://invite/1' },
    { website: 'my site' },
  ]) {
    test(`returns 400 for ${JSON.stringify(fields)}`, async () => {
      const user = await server.createUser();

      assert.equal((await user.put('/me/card').send(fields)).status, 400);
    });
  }

  test('every accepted website is empty or uses HTTP', () => {
    const websites = fastCheck.oneof(fastCheck.string(), fastCheck.webUrl(), fastCheck.domain());
    const property = fastCheck.property(
      websites,
      (website) =>
        Boolean(getCardErrors({ website }).website) ||
        /^(https?:\/\/|$)/.test(normalizeCard({ website }).website),
    );
    fastCheck.assert(property, { seed: 1 });
  });
});

describe('contact exchange', () => {
  test('a request reveals no details to either user', async () => {
    const { viewer, owner } = await createPair();

    await viewer.put(`/contacts/${owner.id}`);

    assert.partialDeepStrictEqual(await listItems(viewer, '/contact-requests'), [
      { userId: owner.id, contactState: 'sent', details: null },
    ]);
    assert.partialDeepStrictEqual(await listItems(owner, '/contact-requests'), [
      { userId: viewer.id, contactState: 'received', details: null },
    ]);
  });

  test('a request can be accepted after the session', async () => {
    const { viewer, owner, ownerParticipant } = await createPair();
    await viewer.put(`/contacts/${owner.id}`);
    await ownerParticipant.leave();

    await owner.put(`/contacts/${viewer.id}`);

    const [{ details }] = await listItems(viewer, '/contacts');
    assert.deepEqual(details, {
      email: owner.email,
      phone: CARD_FIELDS.phone,
      website: CARD_FIELDS.website,
    });
  });

  test('two simultaneous requests make one contact', async () => {
    const { viewer, owner } = await createPair();

    await Promise.all([viewer.put(`/contacts/${owner.id}`), owner.put(`/contacts/${viewer.id}`)]);

    assert.deepEqual(getSuccessBody(await viewer.get('/contact-counts')), {
      contactCount: 1,
      receivedRequestCount: 0,
    });
  });

  test('removing a contact removes it for the other user too', async () => {
    const { viewer, owner } = await createPair();
    await exchangeContacts(viewer, owner);

    await owner.delete(`/contacts/${viewer.id}`);

    assert.partialDeepStrictEqual(await getCard(viewer, owner), {
      contactState: 'none',
      details: null,
    });
  });

  test('search matches the job title in any case', async () => {
    const { viewer, owner } = await createPair();
    await exchangeContacts(viewer, owner);

    assert.equal((await listItems(viewer, '/contacts?search=LEARNING')).length, 1);
    assert.equal((await listItems(viewer, '/contacts?search=engineer')).length, 0);
  });

  test('returns 404 for a request outside a shared session', async () => {
    const [sender, recipient] = [await server.createUser(), await server.createUser()];

    assert.equal((await sender.put(`/contacts/${recipient.id}`)).status, 404);
  });

  test('returns 400 for a request to oneself', async () => {
    const { viewer } = await createPair();

    assert.equal((await viewer.put(`/contacts/${viewer.id.toUpperCase()}`)).status, 400);
  });

  test('returns 429 for a third request to one person in a day', async () => {
    const { viewer, owner } = await createPair();
    for (let requestIndex = 0; requestIndex < 2; requestIndex += 1) {
      getSuccessBody(await viewer.put(`/contacts/${owner.id}`));
      await owner.delete(`/contacts/${viewer.id}`);
    }

    assert.equal((await viewer.put(`/contacts/${owner.id}`)).status, 429);
  });
});

describe('a block', () => {
  test('removes the contact, also after it is lifted', async () => {
    const { viewer, owner } = await createPair();
    await exchangeContacts(viewer, owner);

    getSuccessBody(await owner.put(`/me/blocks/${viewer.id}`));
    getSuccessBody(await owner.delete(`/me/blocks/${viewer.id}`));

    assert.deepEqual(await listItems(viewer, '/contacts'), []);
  });

  test('withholds a request, which looks sent to its author', async () => {
    const { viewer, owner } = await createPair();
    getSuccessBody(await owner.put(`/me/blocks/${viewer.id}`));

    const { contactState } = getSuccessBody(await viewer.put(`/contacts/${owner.id}`));

    assert.equal(contactState, 'sent');
    assert.deepEqual(await listItems(owner, '/contact-requests'), []);
    assert.equal((await getCard(owner, viewer)).contactState, 'none');
  });
});

test('data deletion erases the card and both consents', async () => {
  const { viewer, owner } = await createPair();
  await exchangeContacts(viewer, owner);

  await eraseAccount(server, owner);

  const rows = await server.context.database.query(
    `SELECT user_id FROM cards WHERE user_id = $1
     UNION SELECT user_id FROM contact_consents WHERE $1 IN (user_id, recipient_id)`,
    [owner.id],
  );
  assert.deepEqual(rows, []);
});
