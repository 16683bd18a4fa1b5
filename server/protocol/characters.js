import { CHAT_TEXT_LENGTH, SECOND_MS } from './limits.js';

export const CHARACTER_EVENTS = { prompt: 'ai:prompt', reply: 'ai:reply' };
export const AI_REPLY_TIMEOUT_MS = 8 * SECOND_MS;

const MAX_UPPER_CASE_PERCENT = 60;

/** Captures what precedes a sentence, and the first letter or digit of that sentence. */
const SENTENCE_START_PATTERN = /((?:^|[.!?…]["'”’)]?\s)[^\p{L}\p{N}]*)([\p{L}\p{N}]?)/gu;
const PRONOUN_I_PATTERN = /(?<![\p{L}\p{M}\p{N}])i(?![\p{L}\p{M}\p{N}])/gu;

function countMatches(text, pattern) {
  return text.match(pattern)?.length ?? 0;
}

function isMostlyUpperCase(text) {
  return (
    100 * countMatches(text, /\p{Lu}/gu) >
    MAX_UPPER_CASE_PERCENT * countMatches(text, /[\p{Lu}\p{Ll}\p{Lt}]/gu)
  );
}

function truncateReply(text) {
  return Array.from(text).slice(0, CHAT_TEXT_LENGTH.max).join('').trimEnd();
}

/** Skips a letter such as ß, whose upper case would lower to a different string on a second pass. */
function capitalizeLetter(letter) {
  const upperCase = letter.toUpperCase();
  return upperCase.toLowerCase() === letter ? upperCase : letter;
}

/**
 * Strips "#", converts a reply that is over 60% upper case to sentence case, and truncates it to
 * 500 code points. It is idempotent, because the server and the app both apply it.
 */
export function filterAiReply(reply) {
  const text = reply.replaceAll('#', '').trim();
  const truncatedText = truncateReply(text);
  if (!isMostlyUpperCase(text) && !isMostlyUpperCase(truncatedText)) return truncatedText;

  return truncateReply(text.toLowerCase())
    .replace(SENTENCE_START_PATTERN, (_match, prefix, letter) => prefix + capitalizeLetter(letter))
    .replace(PRONOUN_I_PATTERN, 'I');
}
