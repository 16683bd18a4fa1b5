import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fastCheck from 'fast-check';
import { filterAiReply } from '#protocol/characters.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const characterArbitrary = fastCheck.constantFrom(...'AAABIIÉΣİǅẞaiσςßŉı   ..!?#"1会😀\n');
const replyArbitrary = fastCheck.oneof(
  fastCheck.string({ unit: characterArbitrary }),
  fastCheck.string({ unit: characterArbitrary, minLength: 480, maxLength: 700, size: 'max' }),
  fastCheck.string({ unit: 'grapheme' }),
);

const EXAMPLES = [
  ['converts an upper-case reply to sentence case', '#HELLO THERE FRIEND', 'Hello there friend'],
  ['strips every "#"', '## Agenda for room #4', 'Agenda for room 4'],
  ['keeps a reply that is exactly 60% upper case', 'ABCde', 'ABCde'],
  [
    'capitalises each sentence and the pronoun I',
    'WELCOME! MAY I HELP? ASK ME.',
    'Welcome! May I help? Ask me.',
  ],
  ['counts the cased letters of any script', 'ПРИВЕТ, ДРУГ', 'Привет, друг'],
  ['ignores uncased letters and digits in the ratio', '会議室は 12 HALL', '会議室は 12 hall'],
  ['truncates by code point', '😀'.repeat(501), '😀'.repeat(500)],
  [
    'converts when only the first 500 code points are upper case',
    'A'.repeat(500) + 'b'.repeat(900),
    `A${'a'.repeat(499)}`,
  ],
];

for (const [title, reply, expected] of EXAMPLES) {
  test(title, () => assert.equal(filterAiReply(reply), expected));
}

test('is idempotent', () => {
  fastCheck.assert(
    fastCheck.property(replyArbitrary, (reply) => {
      assert.equal(filterAiReply(filterAiReply(reply)), filterAiReply(reply));
    }),
    PROPERTY_OPTIONS,
  );
});

test('returns at most 500 code points and no "#"', () => {
  fastCheck.assert(
    fastCheck.property(replyArbitrary, (reply) => /^[^#]{0,500}$/u.test(filterAiReply(reply))),
    PROPERTY_OPTIONS,
  );
});
