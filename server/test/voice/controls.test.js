import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { disconnectParticipant, joinSession, startHostedSession } from '../support/testSessions.js';

const server = await setUpTestServer();

async function startSession() {
  const hostedSession = await startHostedSession(server);
  const otherNonHost = await joinSession(await server.createUser(), hostedSession.session);
  return { ...hostedSession, otherNonHost };
}

function getState({ session, user }) {
  return server.context.liveSessions.get(session.id).participants.get(user.id).state;
}

const requestUnmute = (client) => client.request('mute', { muted: false });
const setRole = (actor, { user }, role) => actor.request('role:set', { userId: user.id, role });
const setLock = (actor, areMicrophonesLocked) =>
  actor.request('voice:setLock', { areMicrophonesLocked });

describe('muting', () => {
  test('mutes a participant who resumes', async () => {
    const { session, nonHost } = await startSession();
    await requestUnmute(nonHost);

    await disconnectParticipant(server, nonHost);
    const resumed = await joinSession(nonHost.user, session);

    assert.equal(getState(resumed).muted, true);
  });

  test('tells a participant that the host muted them', async () => {
    const { host, nonHost } = await startSession();
    await requestUnmute(nonHost);

    await host.request('voice:muteParticipant', { userId: nonHost.user.id });

    assert.deepEqual(await nonHost.waitForEvent('voice:muted'), { reason: 'host' });
  });

  test('mutes everyone but the sender on voice:muteAll', async () => {
    const { host, nonHost, otherNonHost } = await startSession();
    await Promise.all([host, nonHost, otherNonHost].map(requestUnmute));

    await host.request('voice:muteAll');

    assert.deepEqual(
      host.getParticipants().map(({ muted }) => muted),
      [false, true, true],
    );
  });

  test('ignores the userId of an unmute, even from the host', async () => {
    const { host, nonHost } = await startSession();

    await host.request('mute', { muted: false, userId: nonHost.user.id });

    assert.equal(getState(nonHost).muted, true);
  });

  for (const eventName of ['voice:muteParticipant', 'voice:muteAll', 'voice:setLock']) {
    test(`refuses ${eventName} from a speaker`, async () => {
      const { host, nonHost, otherNonHost } = await startSession();
      await setRole(host, nonHost, 'speaker');

      const result = await nonHost.request(eventName, {
        userId: otherNonHost.user.id,
        areMicrophonesLocked: true,
      });

      assert.equal(result.error, 'forbidden');
    });
  }
});

describe('microphone lock', () => {
  test('mutes everyone but hosts and speakers', async () => {
    const { host, nonHost, otherNonHost } = await startSession();
    await setRole(host, nonHost, 'speaker');
    await Promise.all([host, nonHost, otherNonHost].map(requestUnmute));

    await setLock(host, true);

    assert.deepEqual(
      host.getParticipants().map(({ muted }) => muted),
      [false, false, true],
    );
  });

  test('refuses an unmute', async () => {
    const { host, nonHost } = await startSession();

    await setLock(host, true);

    assert.equal((await requestUnmute(nonHost)).error, 'forbidden');
  });

  test('mutes a speaker who loses the role', async () => {
    const { host, nonHost } = await startSession();
    await setLock(host, true);
    await setRole(host, nonHost, 'speaker');
    await requestUnmute(nonHost);

    await setRole(host, nonHost, 'participant');

    assert.deepEqual(await nonHost.waitForEvent('voice:muted'), { reason: 'lock' });
  });

  test('allows an unmute after it is lifted', async () => {
    const { host, nonHost } = await startSession();
    await setLock(host, true);

    await setLock(host, false);

    assert.deepEqual(await requestUnmute(nonHost), {});
  });

  test('is in the snapshot after a server restart', async () => {
    const { session, host, nonHost } = await startSession();
    await setLock(host, true);

    await server.restart();
    const { snapshot } = await joinSession(nonHost.user, session);

    assert.equal(snapshot.areMicrophonesLocked, true);
  });
});

describe('roles', () => {
  test('keeps a role after the participant leaves and joins again', async () => {
    const { session, host, nonHost } = await startSession();
    await setRole(host, nonHost, 'coHost');

    await nonHost.leave();
    const rejoined = await joinSession(nonHost.user, session);

    assert.equal(getState(rejoined).role, 'coHost');
  });

  test('mutes a participant who becomes a speaker', async () => {
    const { host, nonHost } = await startSession();
    await requestUnmute(nonHost);

    await setRole(host, nonHost, 'speaker');

    assert.partialDeepStrictEqual(getState(nonHost), { role: 'speaker', muted: true });
  });

  test('lets a co-host grant the speaker role', async () => {
    const { host, nonHost, otherNonHost } = await startSession();
    await setRole(host, nonHost, 'coHost');

    await setRole(nonHost, otherNonHost, 'speaker');

    assert.equal(nonHost.findParticipant(otherNonHost.user.id).role, 'speaker');
  });

  test('refuses a co-host who grants the coHost role', async () => {
    const { host, nonHost, otherNonHost } = await startSession();
    await setRole(host, nonHost, 'coHost');

    assert.equal((await setRole(nonHost, otherNonHost, 'coHost')).error, 'forbidden');
  });

  test('refuses a co-host who changes the role of another co-host', async () => {
    const { host, nonHost, otherNonHost } = await startSession();
    await setRole(host, nonHost, 'coHost');
    await setRole(host, otherNonHost, 'coHost');

    assert.equal((await setRole(nonHost, otherNonHost, 'speaker')).error, 'forbidden');
  });

  test('refuses a change to the role of the host', async () => {
    const { host } = await startSession();

    assert.equal((await setRole(host, host, 'participant')).error, 'forbidden');
  });

  test('refuses a participant who grants themselves a role', async () => {
    const { nonHost } = await startSession();

    assert.equal((await setRole(nonHost, nonHost, 'speaker')).error, 'forbidden');
  });

  test('refuses to grant the host role', async () => {
    const { host, nonHost } = await startSession();

    assert.equal((await setRole(host, nonHost, 'host')).error, 'invalid_request');
  });

  test('answers not_found for a user who is not in the session', async () => {
    const { host } = await startSession();

    assert.equal(
      (await setRole(host, { user: { id: randomUUID() } }, 'speaker')).error,
      'not_found',
    );
  });

  test('accepts an upper-case userId', async () => {
    const { host, nonHost } = await startSession();

    await host.request('role:set', { userId: nonHost.user.id.toUpperCase(), role: 'speaker' });

    assert.equal(getState(nonHost).role, 'speaker');
  });
});
