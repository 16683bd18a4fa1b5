import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHAT_RATE_LIMIT, DAY_MS } from '#protocol/limits.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTestClock } from '../support/testClock.js';
import { joinLocation, joinSession, startHostedSession } from '../support/testSessions.js';

const server = await setUpTestServer({ clock: createTestClock({ isFrozen: true }) });

const sendMessage = (participant, text = 'Hello') => participant.request('chat:send', { text });

async function sendMessages(participant, messageCount) {
  for (let index = 0; index < messageCount; index += 1) await sendMessage(participant);
}

test('delivers a trimmed message with the name of its sender', async () => {
  const { host, nonHost } = await startHostedSession(server);

  await sendMessage(nonHost, '  Hello  ');

  assert.partialDeepStrictEqual(await host.waitForEvent('chat:message'), {
    senderName: 'Tom B',
    text: 'Hello',
  });
});

test('delivers nothing to another session', async () => {
  const { host: sender } = await startHostedSession(server);
  const { host: outsider } = await startHostedSession(server);

  await sendMessage(sender, 'First session');
  await sendMessage(outsider, 'Second session');

  assert.deepEqual(
    outsider.getEvents('chat:message').map(({ text }) => text),
    ['Second session'],
  );
});

test('accepts 500 code points', async () => {
  const { host } = await startHostedSession(server);
  const text = '😀'.repeat(500);

  assert.equal((await sendMessage(host, text)).text, text);
});

const INVALID_TEXTS = {
  'only whitespace': ' \n ',
  '501 characters': 'a'.repeat(501),
  'a NUL character': 'a\0b',
  'a number': 7,
};
for (const [description, text] of Object.entries(INVALID_TEXTS)) {
  test(`refuses ${description}`, async () => {
    const { host } = await startHostedSession(server);

    assert.equal((await sendMessage(host, text)).error, 'invalid_request');
  });
}

test('refuses a message from a socket outside a session', async () => {
  const connection = await (await server.createUser()).connect();

  assert.equal((await sendMessage(connection)).error, 'forbidden');
});

test('refuses a sixth message in 10 seconds, even after a reconnect', async () => {
  const { session, host } = await startHostedSession(server);
  await sendMessages(host, 5);

  const result = await sendMessage(await joinSession(host.user, session));

  assert.equal(result.error, 'rate_limited');
});

test('frees only the messages that have left the sliding window', async () => {
  const { host } = await startHostedSession(server);
  await sendMessages(host, 1);
  server.clock.advance(6000);
  await sendMessages(host, 4);
  server.clock.advance(6000);

  const results = [await sendMessage(host), await sendMessage(host)];

  assert.deepEqual(
    results.map(({ error }) => error),
    [undefined, 'rate_limited'],
  );
});

test('gives a joiner the last 50 messages in order', async () => {
  const { session, host } = await startHostedSession(server);
  const texts = Array.from({ length: 52 }, (_, index) => `Message ${index}`);
  for (const text of texts) {
    await sendMessage(host, text);
    server.clock.advance(CHAT_RATE_LIMIT.windowMs);
  }

  const { snapshot } = await joinSession(await server.createUser(), session);

  assert.deepEqual(
    snapshot.messages.map(({ text }) => text),
    texts.slice(-50),
  );
});

test('gives a joiner no message from before the visibility changed', async () => {
  const { session, host } = await startHostedSession(server);
  await host.user.patch(`/sessions/${session.id}`).send({ visibility: 'private' });
  await sendMessage(host, 'Confidential');
  server.clock.advance(1);
  await host.user.patch(`/sessions/${session.id}`).send({ visibility: 'public' });

  const { snapshot } = await joinSession(await server.createUser(), session);

  assert.deepEqual(snapshot.messages, []);
});

test('deletes the messages of a hostless session after 24 hours', async () => {
  const message = await sendMessage(await joinLocation(await server.createUser()));

  await server.advanceTime(DAY_MS);

  assert.deepEqual(
    await server.context.database.query('SELECT id FROM chat_messages WHERE id = $1', [message.id]),
    [],
  );
});
