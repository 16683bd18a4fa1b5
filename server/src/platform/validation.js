import { hasPaidTier } from '#protocol/permissions.js';
import { getEmailError, getLengthError, normalizeEmail, normalizeLine } from '#protocol/text.js';
import { ApiError } from './errors.js';

/** Throws `invalid_request` when a protocol rule returned a message. */
export function assertNoInputError(message) {
  if (message) throw new ApiError('invalid_request', message);
}

/** Returns `text` trimmed, after checking its length. */
export function parseText(text, lengthRange, subject) {
  assertNoInputError(getLengthError(text, lengthRange, subject));
  return text.trim().toWellFormed();
}

/** Like `parseText`, for names and titles. */
export function parseLine(text, lengthRange, subject) {
  if (text.includes('\0')) {
    throw new ApiError('invalid_request', `${subject} contains a character that can't be used.`);
  }
  return parseText(normalizeLine(text), lengthRange, subject);
}

export function parseEmail(email) {
  assertNoInputError(getEmailError(email));
  return normalizeEmail(email);
}

/** @param {string} action Starts the message, for example "Hosting a session". */
export function assertPaidTier(user, action) {
  if (!hasPaidTier(user)) {
    throw new ApiError('upgrade_required', `${action} needs Plus or Enterprise.`);
  }
}

export function assertScopeAvailable(user, scope) {
  if (scope === 'org' && user.orgId === null) {
    throw new ApiError(
      'invalid_request',
      "You can't share with an organisation until you join one.",
    );
  }
}

export function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}
