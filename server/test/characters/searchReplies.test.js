import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PLAZA_LOCATION_IDS } from '#protocol/plazas.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { askCharacter } from '../support/testCharacters.js';
import { createTestClock } from '../support/testClock.js';
import {
  createSession,
  joinLocation,
  joinSession,
  startHostedSession,
} from '../support/testSessions.js';

const server = await setUpTestServer({ clock: createTestClock({ isFrozen: true }) });

const joinPlaza = async (sceneId = 'central') =>
  joinLocation(await server.createUser(), PLAZA_LOCATION_IDS[sceneId]);

async function openSession(settings) {
  const host = await server.createUser({ tier: 'plus' });
  await joinSession(host, await createSession(host, settings));
}

test('names the live sessions that the asker may see, and no others', async () => {
  await openSession({ title: 'Open studio' });
  await openSession({ title: 'Board meeting', visibility: 'private' });

  const reply = await askCharacter(await joinPlaza(), 'Which sessions are live?');

  assert.equal(reply, 'Live now: Open studio in Central Plaza. You can join from Explore.');
});

test('gives directions to the lab from the pose of the asker', async () => {
  const asker = await joinPlaza('education');
  const { bounds } = asker.snapshot.layout.regions.find(({ id }) => id === 'lab');
  await asker.moveTo({ x: bounds.x + bounds.w / 2 - 10, z: bounds.z + bounds.d / 2, yaw: Math.PI });

  assert.match(
    await askCharacter(asker, 'how do I get to the lab?'),
    /about 10 metres to your right/,
  );
});

test('answers from the notes when the lab is in another plaza', async () => {
  assert.match(
    await askCharacter(await joinPlaza(), 'HOW DO I GET TO THE LAB'),
    /Education portal/,
  );
});

test('says so when no fact matches', async () => {
  assert.match(
    await askCharacter(await joinPlaza(), "'; & | ! quantum bananas"),
    /couldn't find anything/,
  );
});

for (const sceneId of Object.keys(PLAZA_LOCATION_IDS)) {
  test(`has a character in the ${sceneId} plaza`, async () => {
    assert.match(await askCharacter(await joinPlaza(sceneId), 'Hello'), /^Hello, I'm /);
  });
}

test('sends the reply to the asker alone', async () => {
  const { host, nonHost } = await startHostedSession(server);

  await askCharacter(nonHost, 'Hello');
  await host.leave();

  assert.deepEqual(host.getEvents('ai:reply'), []);
});

test('counts chat messages towards the limit on prompts', async () => {
  const asker = await joinPlaza();
  await Promise.all(Array.from({ length: 5 }, () => asker.request('chat:send', { text: 'Hello' })));

  const result = await asker.request('ai:prompt', { characterId: 'guide', text: 'Hello' });

  assert.equal(result.error, 'rate_limited');
});

test('refuses a characterId that is not in the location', async () => {
  const result = await (
    await joinPlaza()
  ).request('ai:prompt', { characterId: 'unknown', text: 'Hello' });

  assert.equal(result.error, 'not_found');
});
