import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { AI_REPLY_TIMEOUT_MS } from '#protocol/characters.js';
import { LOOPBACK_ADDRESS } from '../support/ports.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { askCharacter } from '../support/testCharacters.js';
import { joinLocation } from '../support/testSessions.js';

const QUESTION = 'Where is the lab?';
const BEST_FACT_PATTERN = /The lab is in Education Plaza/;

const modelServer = http.createServer().listen(0, LOOPBACK_ADDRESS);
await once(modelServer, 'listening');
after(() => modelServer.close());

const server = await setUpTestServer({
  settings: {
    AI_BASE_URL: `http://${LOOPBACK_ADDRESS}:${modelServer.address().port}/v1/`,
    AI_MODEL: 'local-model',
  },
});

function sendCompletion(response, content) {
  response.end(
    JSON.stringify({ choices: [{ index: 0, message: { role: 'assistant', content } }] }),
  );
}

/** Asks `QUESTION`, lets `respond` answer the model request, and returns that request and the reply. */
async function askModel(respond, asker) {
  asker ??= await joinLocation(await server.createUser());
  const replyPromise = askCharacter(asker, QUESTION);
  const [request, response] = await once(modelServer, 'request');
  const body = await json(request);
  respond(response);
  return { url: request.url, body, reply: await replyPromise };
}

test('sends an OpenAI-compatible chat completion request', async () => {
  const { url, body } = await askModel((response) => sendCompletion(response, 'This way.'));

  assert.equal(url, '/v1/chat/completions');
  assert.partialDeepStrictEqual(body, {
    model: 'local-model',
    stream: false,
    messages: [{ role: 'system' }, { role: 'user', content: QUESTION }],
  });
});

test('puts the persona and the matching facts in the system message', async () => {
  const { body } = await askModel((response) => sendCompletion(response, 'This way.'));

  assert.match(body.messages[0].content, /A warm, brief guide/);
  assert.match(body.messages[0].content, BEST_FACT_PATTERN);
});

test('filters the reply of the model', async () => {
  const { reply } = await askModel((response) => sendCompletion(response, '#HELLO THERE FRIEND'));

  assert.equal(reply, 'Hello there friend');
});

const FAILURES = {
  'returns status 500': (response) => response.writeHead(500).end(),
  'returns empty content': (response) => sendCompletion(response, ' '),
  'returns a body that is not JSON': (response) => response.end('<html>'),
  'closes the connection': (response) => response.destroy(),
};
for (const [description, respond] of Object.entries(FAILURES)) {
  test(`replies with the best fact when the model server ${description}`, async () => {
    assert.match((await askModel(respond)).reply, BEST_FACT_PATTERN);
  });
}

test('drops a reply that arrives after the timeout', async () => {
  const asker = await joinLocation(await server.createUser());
  asker.request('ai:prompt', { characterId: 'guide', text: QUESTION });
  const [, slowResponse] = await once(modelServer, 'request');

  server.clock.advance(AI_REPLY_TIMEOUT_MS);
  sendCompletion(slowResponse, 'Late.');
  await askModel((response) => sendCompletion(response, 'On time.'), asker);

  assert.deepEqual(
    asker.getEvents('ai:reply').map(({ text }) => text),
    ['On time.'],
  );
});
