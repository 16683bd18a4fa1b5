import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, PASSWORD_LOCKOUT_MS } from '#protocol/limits.js';
import { INVITE_RATE_LIMIT } from '../../src/invites/service.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import {
  createSession,
  disconnectParticipant,
  isSessionListed,
  joinSession,
  requestJoin,
} from '../support/testSessions.js';

const server = await setUpTestServer();
const organisation = await server.createOrganisation();
const host = await server.createUser({ tier: 'plus', orgId: organisation.id });

async function createInvite(session) {
  return (await host.post(`/sessions/${session.id}/invites`).send({})).body;
}

async function setUpSession(settings) {
  return { session: await createSession(host, settings), user: await server.createUser() };
}

describe('password sessions', () => {
  const SETTINGS = { visibility: 'password', password: 'teal42' };

  function sendWrongPasswords(user, session, attemptCount) {
    return Promise.all(
      Array.from({ length: attemptCount }, () => requestJoin(user, session, { password: 'wrong' })),
    );
  }

  test('accepts the password with a trailing space', async () => {
    const { session, user } = await setUpSession(SETTINGS);

    assert.equal((await requestJoin(user, session, { password: 'teal42 ' })).status, 200);
  });

  test('lets the host join without the password', async () => {
    const { session } = await setUpSession(SETTINGS);

    assert.equal((await requestJoin(host, session)).status, 200);
  });

  test('checks only three of 20 concurrent wrong passwords', async () => {
    const { session, user } = await setUpSession(SETTINGS);

    const responses = await sendWrongPasswords(user, session, 20);

    const responsesByError = Object.groupBy(responses, ({ body }) => body.error);
    assert.equal(responsesByError.wrong_password.length, 3);
    assert.equal(responsesByError.rate_limited.length, 17);
  });

  test('refuses the right password during the lockout', async () => {
    const { session, user } = await setUpSession(SETTINGS);
    await sendWrongPasswords(user, session, 3);

    assert.equal((await requestJoin(user, session, { password: 'teal42' })).status, 429);
  });

  test('accepts the right password after the lockout', async () => {
    const { session, user } = await setUpSession(SETTINGS);
    await sendWrongPasswords(user, session, 3);

    server.clock.advance(PASSWORD_LOCKOUT_MS);

    assert.equal((await requestJoin(user, session, { password: 'teal42' })).status, 200);
  });

  test('requires the password despite an invite', async () => {
    const { session, user } = await setUpSession(SETTINGS);
    const invite = await createInvite(session);

    const response = await requestJoin(user, session, { inviteToken: invite.token });

    assert.equal(response.body.error, 'wrong_password');
  });

  test('requires no password to resume a dropped connection', async () => {
    const { session, user } = await setUpSession(SETTINGS);
    await disconnectParticipant(server, await joinSession(user, session, { password: 'teal42' }));

    assert.equal((await requestJoin(user, session)).status, 200);
  });

  test('requires the password again after leaving a persistent session', async () => {
    const { session, user } = await setUpSession({ ...SETTINGS, persistent: true });
    await (await joinSession(user, session, { password: 'teal42' })).leave();

    assert.equal((await requestJoin(user, session)).body.error, 'wrong_password');
  });
});

describe('private sessions', () => {
  const SETTINGS = { visibility: 'private', persistent: true };

  test('returns 404 without an invite', async () => {
    const { session, user } = await setUpSession(SETTINGS);

    assert.equal((await requestJoin(user, session)).status, 404);
  });

  test('is not listed for a user without an invite', async () => {
    const { session, user } = await setUpSession(SETTINGS);
    await joinSession(host, session);

    assert.equal(await isSessionListed(user, session), false);
  });

  test('lets an invited user return without the token', async () => {
    const { session, user } = await setUpSession(SETTINGS);
    const invite = await createInvite(session);
    await (await joinSession(user, session, { inviteToken: invite.token })).leave();

    assert.equal((await requestJoin(user, session)).status, 200);
  });

  test('accepts an invite with an upper-case session id', async () => {
    const { session, user } = await setUpSession(SETTINGS);
    const invite = await createInvite(session);

    await requestJoin(user, { id: session.id.toUpperCase() }, { inviteToken: invite.token }).expect(
      200,
    );
  });

  test("refuses another session's invite", async () => {
    const { session, user } = await setUpSession(SETTINGS);
    const invite = await createInvite(await createSession(host));

    assert.equal((await requestJoin(user, session, { inviteToken: invite.token })).status, 404);
  });

  test('returns 429 for an invite past the rate limit', async (testContext) => {
    const session = await createSession(host, SETTINGS);
    await createInvite(session);
    testContext.mock.property(INVITE_RATE_LIMIT, 'limit', 1);

    await host.post(`/sessions/${session.id}/invites`).send({}).expect(429);
  });

  test('refuses a revoked invite', async () => {
    const { session, user } = await setUpSession(SETTINGS);
    const invite = await createInvite(session);

    await host.delete(`/sessions/${session.id}/invites/${invite.id}`);

    assert.equal((await requestJoin(user, session, { inviteToken: invite.token })).status, 404);
  });

  test('refuses an invite after seven days', async () => {
    const { session, user } = await setUpSession(SETTINGS);
    const invite = await createInvite(session);

    server.clock.advance(7 * DAY_MS);

    assert.equal((await requestJoin(user, session, { inviteToken: invite.token })).status, 404);
  });

  test('serves a page with the deep link at the invite URL', async () => {
    const invite = await createInvite(await createSession(host, SETTINGS));

    const page = await (await fetch(invite.url)).text();

    assert.ok(page.includes(`href="rotunda://invite/${invite.token}"`));
  });

  test('serves that page when a messaging app has appended tracking parameters', async () => {
    const invite = await createInvite(await createSession(host, SETTINGS));

    assert.equal((await fetch(`${invite.url}?utm_source=chat`)).status, 200);
  });
});

describe('org sessions', () => {
  const SETTINGS = { visibility: 'org' };

  test('is listed for a member and not for an outsider', async () => {
    const { session, user: outsider } = await setUpSession(SETTINGS);
    const member = await server.createUser({ orgId: organisation.id });
    await joinSession(host, session);

    assert.equal(await isSessionListed(member, session), true);
    assert.equal(await isSessionListed(outsider, session), false);
  });

  test('refuses an outsider who has an invite', async () => {
    const { session, user } = await setUpSession(SETTINGS);
    const invite = await createInvite(session);

    assert.equal((await requestJoin(user, session, { inviteToken: invite.token })).status, 404);
  });

  test('removes an outsider when the visibility changes to org', async () => {
    const { session, user } = await setUpSession();
    const outsider = await joinSession(user, session);

    await host.patch(`/sessions/${session.id}`).send(SETTINGS);

    assert.equal((await outsider.waitForEvent('session:closed')).reason, 'accessRevoked');
  });
});

describe('bans', () => {
  async function setUpKickedUser() {
    const { session, user } = await setUpSession();
    const participant = await joinSession(user, session);
    await host.post(`/sessions/${session.id}/bans`).send({ userId: user.id }).expect(204);
    return { session, user, participant };
  }

  test('tells the kicked participant why they were removed', async () => {
    const { participant } = await setUpKickedUser();

    assert.equal((await participant.waitForEvent('session:closed')).reason, 'kicked');
  });

  test('refuses the REST join of a kicked user', async () => {
    const { session, user } = await setUpKickedUser();

    assert.equal((await requestJoin(user, session)).body.error, 'forbidden');
  });

  test('refuses session:join on the socket of a kicked user', async () => {
    const { session, participant } = await setUpKickedUser();

    assert.equal(
      (await participant.request('session:join', { sessionId: session.id })).error,
      'forbidden',
    );
  });

  test('admits the user after the ban is lifted', async () => {
    const { session, user } = await setUpKickedUser();

    await host.delete(`/sessions/${session.id}/bans/${user.id}`);

    assert.equal((await requestJoin(user, session)).status, 200);
  });

  test('refuses a kick by a non-host', async () => {
    const { session, user } = await setUpSession();
    const target = await server.createUser();

    const response = await user.post(`/sessions/${session.id}/bans`).send({ userId: target.id });

    assert.equal(response.status, 403);
  });
});
