/** Hebrew, Arabic, Syriac and Thaana, with their presentation forms. */
const RTL_LETTER = '[\\u05D0-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC]';
const RTL_RUN_PATTERN = new RegExp(`${RTL_LETTER}(?:[^A-Za-z·,]*${RTL_LETTER})?`, 'g');
const LATIN_LETTER_PATTERN = /[A-Za-z]/;
const LTR_MARK = '\u200E';
const RTL_ISOLATE = '\u2067';
const POP_ISOLATE = '\u2069';

/**
 * Marks an English `text` as left-to-right, and isolates each right-to-left run in it. A paragraph
 * takes the direction of its first letter, so a leading Arabic name would reverse it.
 */
export function isolateRightToLeftRuns(text) {
  if (text.search(RTL_RUN_PATTERN) === -1 || !LATIN_LETTER_PATTERN.test(text)) return text;
  return LTR_MARK + text.replace(RTL_RUN_PATTERN, `${RTL_ISOLATE}$&${POP_ISOLATE}`);
}
