import { parseEventLink } from './eventLinks.js';

const eventId = '3f2b8c1e-5d4a-4b6f-9a7c-0e1d2c3b4a59';
const inviteToken = 'Zk3_a-9QwErTyUiOpAsDfGh1';
const LINK = `https://rotunda.example/event/${eventId}?inviteToken=${inviteToken}`;

test.each([
  ['a sentence', `Come along (${LINK}).`],
  ['a redirect', `https://mail.example/?url=${encodeURIComponent(LINK)}&source=mail`],
])('finds the link inside %s', (_description, text) => {
  expect(parseEventLink(text)).toEqual({ eventId, inviteToken });
});

test('accepts a link without a token', () => {
  expect(parseEventLink(`rotunda://event/${eventId}`)).toEqual({ eventId });
});

test('returns null for a session invite', () => {
  expect(parseEventLink(`https://rotunda.example/invite/${inviteToken}`)).toBeNull();
});
