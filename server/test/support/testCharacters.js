import assert from 'node:assert/strict';

/** Sends a prompt and returns the text of its reply. */
export async function askCharacter(participant, text, { characterId = 'guide', timeZone } = {}) {
  const result = await participant.request('ai:prompt', { characterId, text, timeZone });
  assert.ok(result.promptId, `expected a promptId, received ${JSON.stringify(result)}`);
  const reply = await participant.waitForEvent(
    'ai:reply',
    ({ promptId }) => promptId === result.promptId,
  );
  return reply.text;
}
