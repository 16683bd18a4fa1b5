const EMAIL_PATTERN = /^[^\s@<>(),;:"\\[\]]+@[^\s@<>(),;:"\\[\].]+(\.[^\s@<>(),;:"\\[\].]+)+$/;
const MAX_EMAIL_LENGTH = 254;

/** Returns the number of code points in `text` after trimming. */
export function countCharacters(text) {
  return Array.from(text.trim()).length;
}

/**
 * Returns a message for the user when `text` is outside the range, otherwise null.
 *
 * @param {string} text
 * @param {{ min: number, max: number }} range
 * @param {string} subject Starts the message, for example "Your name".
 */
export function getLengthError(text, { min, max }, subject) {
  const characterCount = countCharacters(text);
  if (characterCount > max) return `${subject} can be at most ${max} characters.`;
  if (characterCount >= min) return null;
  return min === 1 ? `${subject} can't be empty.` : `${subject} needs at least ${min} characters.`;
}

/** Converts `text` to one line: each run of whitespace or control characters becomes one space. */
export function normalizeLine(text) {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** An address book adds invisible direction marks to a copied address. */
export function normalizeEmail(email) {
  return email
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

/** Returns a message for the user when `email` is not an address, otherwise null. */
export function getEmailError(email) {
  const address = normalizeEmail(email);
  const isValid = address.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(address);
  return isValid ? null : 'Enter an email address, like ana@example.com.';
}

/** Removes the spaces and hyphens that a pasted sign-in code can contain. */
export function normalizeSignInCode(code) {
  return code.normalize('NFKC').replace(/[\s-]/g, '');
}
