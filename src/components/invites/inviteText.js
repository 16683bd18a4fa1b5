import { INVITE_TOKEN_LENGTH } from '@rotunda/protocol/invites.js';
import { parseEventLink } from '../events/eventLinks.js';

const TOKEN_GROUP = `([\\w-]{${INVITE_TOKEN_LENGTH}})`;

/** Mail and chat apps wrap a link in a redirect of their own, which percent-encodes its slashes. */
const LINK_PATH_PATTERN = /(?:\/|%2F)invite(?:\/|%2F)/i;
const LINK_PATTERN = new RegExp(LINK_PATH_PATTERN.source + TOKEN_GROUP, 'i');
const BARE_TOKEN_PATTERN = new RegExp(`(?:^|[^\\w/=%.-])${TOKEN_GROUP}(?![\\w-])`);
const INVISIBLE_CHARACTER_PATTERN = /\p{Cf}/gu;

/** Returns the token of the invite link or bare token anywhere in `text`, or null. */
export function parseInviteToken(text) {
  const visibleText = text.replace(INVISIBLE_CHARACTER_PATTERN, '');
  const match = visibleText.match(LINK_PATTERN) ?? visibleText.match(BARE_TOKEN_PATTERN);
  return match?.[1] ?? null;
}

/** Returns a message for the user when `text` holds no token or event link, otherwise null. */
export function getInviteTextError(text) {
  if (parseInviteToken(text) || parseEventLink(text)) return null;
  if (text.trim() === '') return 'Paste the invite that you were sent.';
  return LINK_PATH_PATTERN.test(text)
    ? 'That link is cut off. Copy all of it and paste it again.'
    : "There's no Rotunda invite in that text. Copy the link and paste it again.";
}

/** The link ends the message, so that no app takes punctuation after it for a part of it. */
export function formatInviteMessage(session, url) {
  return `Join me in "${session.title}" on Rotunda:\n${url}`;
}
