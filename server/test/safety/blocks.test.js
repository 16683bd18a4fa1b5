import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { upsertBlock } from '../../src/blocks/queries.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { downloadRecording, recordSession } from '../support/testRecordings.js';
import { blockUser, getChatTexts, sendChat } from '../support/testSafety.js';
import {
  getSuccessBody,
  joinLocation,
  joinSession,
  startHostedSession,
} from '../support/testSessions.js';
import { connectVoicePeer } from '../support/testVoicePeer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await setUpTestServer();

async function startSession() {
  const { session, host, nonHost } = await startHostedSession(server);
  const blocker = await joinSession(await server.createUser(), session);
  return { session, host, blocker, blocked: nonHost };
}

async function startSessionWithBlock() {
  const participants = await startSession();
  await blockUser(participants.blocker.user, participants.blocked.user);
  return participants;
}

/** A later message from `host` shows that the earlier one is not merely delayed. */
async function isChatDelivered({ sender, receiver, host }) {
  await sendChat(sender, 'Hello');
  await sendChat(host, 'Control');
  await receiver.waitForEvent('chat:message', ({ text }) => text === 'Control');
  return getChatTexts(receiver).includes('Hello');
}

function hasVoiceTrack(listener, talker) {
  const tracks = listener.getEvents('voice:tracks').at(-1);
  return Boolean(tracks?.participantIndexes.includes(talker.snapshot.participantIndex));
}

describe('a block', () => {
  test('stops chat from the blocked user', async () => {
    const { host, blocker, blocked } = await startSessionWithBlock();

    assert.equal(await isChatDelivered({ sender: blocked, receiver: blocker, host }), false);
  });

  test('stops chat to the blocked user', async () => {
    const { host, blocker, blocked } = await startSessionWithBlock();

    assert.equal(await isChatDelivered({ sender: blocker, receiver: blocked, host }), false);
  });

  test('does not affect other participants', async () => {
    const { host, blocked } = await startSessionWithBlock();

    assert.equal(await isChatDelivered({ sender: blocked, receiver: host, host }), true);
  });

  test('removes the voice tracks in both directions', async (testContext) => {
    const { blocker, blocked } = await startSession();
    for (const participant of [blocker, blocked]) {
      testContext.after(() => participant.socket.disconnect());
      await participant.moveTo({ x: 0, z: 0 });
      await connectVoicePeer(participant);
      await participant.request('mute', { muted: false });
    }
    await waitUntil(() => hasVoiceTrack(blocker, blocked) && hasVoiceTrack(blocked, blocker));

    await blockUser(blocker.user, blocked.user);
    await Promise.all([sendChat(blocker, 'Flush'), sendChat(blocked, 'Flush')]);

    assert.equal(hasVoiceTrack(blocker, blocked), false);
    assert.equal(hasVoiceTrack(blocked, blocker), false);
  });

  test("omits each user's earlier messages from the other's history", async () => {
    const { session, blocker, blocked } = await startSession();
    await sendChat(blocker, 'From the blocker');
    await sendChat(blocked, 'From the blocked user');
    await blockUser(blocker.user, blocked.user);

    for (const { user } of [blocker, blocked]) {
      const { snapshot } = await joinSession(user, session);
      assert.deepEqual(
        snapshot.messages.map(({ senderId }) => senderId),
        [user.id],
      );
    }
  });

  test('applies in a later session', async () => {
    const { blocker, blocked } = await startSessionWithBlock();
    const { session, host } = await startHostedSession(server);

    const sender = await joinSession(blocked.user, session);
    const receiver = await joinSession(blocker.user, session);

    assert.equal(await isChatDelivered({ sender, receiver, host }), false);
  });

  test('applies after a sweep when its cluster message was lost', async () => {
    const { host, blocker, blocked } = await startSession();
    await upsertBlock(server.context.database, {
      userId: blocker.user.id,
      blockedUserId: blocked.user.id,
      now: server.clock.now(),
    });

    await server.advanceTime(0);

    assert.equal(await isChatDelivered({ sender: blocked, receiver: blocker, host }), false);
  });

  test("is sent to the blocker's session", async () => {
    const { blocker, blocked } = await startSessionWithBlock();

    const payload = await blocker.waitForEvent('blocks:changed');

    assert.deepEqual(payload, { blockedUserIds: [blocked.user.id] });
  });

  test('is not revealed to the blocked user', async () => {
    const { session, blocked } = await startSessionWithBlock();

    const { snapshot } = await joinSession(blocked.user, session);

    assert.deepEqual(blocked.getEvents('blocks:changed'), []);
    assert.deepEqual(snapshot.blockedUserIds, []);
    assert.deepEqual(getSuccessBody(await blocked.user.get('/me/blocks')).items, []);
  });

  test("marks the blocked user in a recording's manifest", async () => {
    const { host, nonHost } = await startHostedSession(server);
    const recording = await recordSession(host);
    await blockUser(host.user, nonHost.user);

    const { manifest } = await downloadRecording(host.user, recording);

    const { personIndex } = manifest.people.find(({ userId }) => userId === nonHost.user.id);
    assert.deepEqual(manifest.blockedPersonIndexes, [personIndex]);
  });

  test('ends when the blocker removes it', async () => {
    const { host, blocker, blocked } = await startSessionWithBlock();

    await blocker.user.delete(`/me/blocks/${blocked.user.id}`).expect(204);

    assert.equal(await isChatDelivered({ sender: blocked, receiver: blocker, host }), true);
  });

  test('cannot be removed by the blocked user', async () => {
    const { host, blocker, blocked } = await startSessionWithBlock();

    await blocked.user.delete(`/me/blocks/${blocker.user.id}`).expect(204);

    assert.equal(await isChatDelivered({ sender: blocked, receiver: blocker, host }), false);
  });
});

describe('/me/blocks', () => {
  test('lists a user once after a repeated block', async () => {
    const { blocker, blocked } = await startSessionWithBlock();
    await blockUser(blocker.user, blocked.user);

    const { items } = getSuccessBody(await blocker.user.get('/me/blocks'));

    assert.deepEqual(
      items.map(({ displayName }) => displayName),
      ['Tom B'],
    );
  });

  test("returns 400 for the caller's own id", async () => {
    const user = await server.createUser();

    await user.put(`/me/blocks/${user.id.toUpperCase()}`).expect(400);
  });

  test('returns 404 for an unknown user', async () => {
    const user = await server.createUser();

    await user.put(`/me/blocks/${crypto.randomUUID()}`).expect(404);
  });
});

describe('the word filter', () => {
  test('masks chat in a hostless session', async () => {
    const participant = await joinLocation(await server.createUser());

    await sendChat(participant, 'What the fuck');

    assert.deepEqual(getChatTexts(participant), ['What the ****']);
  });

  test('does not change chat in a hosted session', async () => {
    const { nonHost } = await startHostedSession(server);

    await sendChat(nonHost, 'What the fuck');

    assert.deepEqual(getChatTexts(nonHost), ['What the fuck']);
  });
});
