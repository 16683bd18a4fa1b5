import { getEmailError, normalizeEmail } from './text.js';

const MAX_EMAIL_LIST_COUNT = 200;

/** Longer than any valid address. It bounds the cost of the patterns below. */
const MAX_TOKEN_LENGTH = 320;

const INVISIBLE_CHARACTER_PATTERN = /\p{Cf}/gu;
const QUOTED_TEXT_PATTERN = /"[^"\r\n]*"( *<)?/g;
const MAILTO_LINK_PATTERN = /mailto:([^\s?]*)(\?[^\s,;<>"]*)?/gi;
const WEB_ADDRESS_PATTERN = /^(\/\/|www\.[^@]*$)/i;
const SEPARATOR_PATTERN = /[\s\p{Cc},;:|、<>()[\]"“”«»]+/u;
const OUTER_PUNCTUATION_PATTERN = /^[^\p{L}\p{N}@_+]+|[^\p{L}\p{M}\p{N}@]+$/gu;
const ADDRESS_PATTERN = /^[^.@]+(\.[^.@]+)*@([\p{L}\p{M}\p{N}-]+\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

/** Matches "ana.example.com", which lacks its "@", but not the name "J.Smith". */
const DOMAIN_SUFFIX_PATTERN = /\.([a-z]{2,}|[A-Z]{2,})$/;

function splitTokens(text) {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replaceAll('’', "'")
    .replace(QUOTED_TEXT_PATTERN, (quotedText, angleBracket) => (angleBracket ? ' ' : quotedText))
    .replace(MAILTO_LINK_PATTERN, (_link, recipients) => ` ${recipients.replaceAll('%40', '@')}`)
    .split(SEPARATOR_PATTERN)
    .filter((token) => !WEB_ADDRESS_PATTERN.test(token))
    .map((token) => token.slice(0, MAX_TOKEN_LENGTH).replace(OUTER_PUNCTUATION_PATTERN, ''));
}

function resemblesAddress(token) {
  return token.includes('@') || DOMAIN_SUFFIX_PATTERN.test(token);
}

function isValidAddress(token) {
  return getEmailError(token) === null && ADDRESS_PATTERN.test(token);
}

/**
 * Extracts the addresses from text that was typed, or pasted from a mail program or spreadsheet.
 * Names, title rows and other columns are ignored.
 *
 * @param {string} text
 * @returns {{ emails: string[], invalidEntries: string[], duplicateCount: number }}
 *   `emails` are normalised, unique and in input order. `invalidEntries` resemble an address but
 *   are not one.
 */
export function parseEmailList(text) {
  const candidates = splitTokens(text).filter(resemblesAddress);
  const addresses = candidates.filter(isValidAddress).map(normalizeEmail);
  const emails = [...new Set(addresses)];
  return {
    emails,
    invalidEntries: [...new Set(candidates.filter((token) => !isValidAddress(token)))],
    duplicateCount: addresses.length - emails.length,
  };
}

/** Returns a message for the user unless `text` holds 1 to `maxCount` addresses, all valid. */
export function getEmailListError(text, maxCount = MAX_EMAIL_LIST_COUNT) {
  const { emails, invalidEntries } = parseEmailList(text);
  if (invalidEntries.length > 0) {
    return `"${invalidEntries[0]}" isn't a complete email address. Fix it or remove it.`;
  }
  if (emails.length === 0) return 'Enter at least one email address, like ana@example.com.';
  if (emails.length > maxCount) {
    return `That's ${emails.length} addresses. You can add up to ${maxCount} at a time.`;
  }
  return null;
}
