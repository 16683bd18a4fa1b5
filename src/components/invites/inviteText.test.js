import { INVITE_TOKEN_BYTE_COUNT } from '@rotunda/protocol/invites.js';
import * as fastCheck from 'fast-check';
import { formatInviteMessage, getInviteTextError, parseInviteToken } from './inviteText.js';

const TOKEN = '-q3ZkT9x_LmA0bVw7YcD1eF_';
const LINK = `https://rotunda.example/invite/${TOKEN}`;

test.each([
  ['a link', LINK],
  ['a deep link', `rotunda://invite/${TOKEN}`],
  ['a link without its scheme', `rotunda.example/invite/${TOKEN}`],
  ['a link with trailing punctuation', `(see ${LINK}).`],
  ['a link with a trailing slash', `${LINK}/`],
  ['a link in Markdown emphasis', `_${LINK}_`],
  ['a link with tracking parameters', `${LINK}?utm_source=mail&fbclid=${'x'.repeat(24)}#top`],
  ['a link inside a redirect', `https://mail.example/?url=${encodeURIComponent(LINK)}&data=05`],
  ['a link with a zero-width space', LINK.replace('kT9', 'kT\u200B9')],
  ['a message with another link first', `Agenda: https://docs.example/a\r\nRoom: ${LINK}\r\nAna`],
  ['a bare token with whitespace', `  ${TOKEN}\n`],
  ['a quoted token in a sentence', `The code is “${TOKEN}”.`],
])('parseInviteToken returns the token of %s', (_description, text) => {
  expect(parseInviteToken(text)).toBe(TOKEN);
});

test('parseInviteToken returns the token of any shared message', () => {
  const tokenArbitrary = fastCheck
    .uint8Array({ minLength: INVITE_TOKEN_BYTE_COUNT, maxLength: INVITE_TOKEN_BYTE_COUNT })
    .map((bytes) => Buffer.from(bytes).toString('base64url'));

  fastCheck.assert(
    fastCheck.property(
      tokenArbitrary,
      fastCheck.string(),
      fastCheck.string(),
      (token, title, suffix) => {
        const message = formatInviteMessage({ title }, `https://rotunda.example/invite/${token}`);
        expect(parseInviteToken(message + suffix)).toBe(token);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['blank text', ' \n', /^Paste the invite/],
  ['a truncated link', LINK.slice(0, -3), /cut off/],
  ['a link to another site', `https://docs.example/${TOKEN}`, /no Rotunda invite/],
])('getInviteTextError names the cause for %s', (_description, text, expected) => {
  expect(getInviteTextError(text)).toMatch(expected);
});
