import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { updateFlag } from '../../src/flags/queries.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { joinByPath, joinSession, requestJoin } from '../support/testSessions.js';

const JOIN_PATH = '/me/apartment/join';

const server = await setUpTestServer();

const setApartmentFlag = (enabled) => updateFlag(server.context.database, 'apartment', enabled);
const openApartment = async () => joinByPath(await server.createUser({ tier: 'plus' }), JOIN_PATH);

async function createInviteToken(owner) {
  return (await owner.user.post(`/sessions/${owner.session.id}/invites`)).body.token;
}

beforeEach(() => setApartmentFlag(true));

test('refuses a plus user while the flag is off', async () => {
  await setApartmentFlag(false);
  const user = await server.createUser({ tier: 'plus' });

  assert.equal((await user.post(JOIN_PATH)).body.error, 'forbidden');
});

test('refuses an invited guest after the flag is turned off', async () => {
  const owner = await openApartment();
  const inviteToken = await createInviteToken(owner);

  await setApartmentFlag(false);

  assert.equal(
    (await requestJoin(await server.createUser(), owner.session, { inviteToken })).status,
    403,
  );
});

test('refuses a free user', async () => {
  assert.equal((await (await server.createUser()).post(JOIN_PATH)).body.error, 'upgrade_required');
});

test('returns one session to concurrent first joins', async () => {
  const user = await server.createUser({ tier: 'plus' });

  const [first, second] = await Promise.all([user.post(JOIN_PATH), user.post(JOIN_PATH)]);

  assert.equal(first.body.session.id, second.body.session.id);
});

test('gives each user their own apartment', async () => {
  const [first, second] = await Promise.all([openApartment(), openApartment()]);

  assert.notEqual(first.session.locationId, second.session.locationId);
});

test('admits a free user with an invite', async () => {
  const owner = await openApartment();

  const guest = await joinSession(await server.createUser(), owner.session, {
    inviteToken: await createInviteToken(owner),
  });

  assert.equal(guest.snapshot.location.kind, 'apartment');
});

test('returns 404 to a user without an invite', async () => {
  const owner = await openApartment();

  assert.equal((await requestJoin(await server.createUser(), owner.session)).status, 404);
});

test('refuses to make the session public', async () => {
  const owner = await openApartment();

  const response = await owner.user
    .patch(`/sessions/${owner.session.id}`)
    .send({ visibility: 'public' });

  assert.equal(response.status, 403);
});
