import argon2 from 'argon2';
import {
  PASSWORD_ATTEMPT_LIMIT,
  PASSWORD_LOCKOUT_MS,
  SESSION_PASSWORD_LENGTH,
} from '#protocol/limits.js';
import { getSecondsUntil, getTimeAfter } from '../platform/clock.js';
import { ApiError } from '../platform/errors.js';
import { parseText } from '../platform/validation.js';
import { countPasswordAttempt, deletePasswordAttempts, findPasswordAttempts } from './queries.js';

/** 19 MiB and two passes keep 100 simultaneous joins within a few seconds. */
const HASH_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

const LOCKOUT_MESSAGE = 'That password was wrong three times. Try again in a minute.';

/** Phone keyboards add trailing spaces and compose accents in different ways. */
function normalizePassword(password) {
  return password.trim().normalize('NFC');
}

export function hashPassword(password) {
  const text = parseText(password, SESSION_PASSWORD_LENGTH, 'The password');
  return argon2.hash(normalizePassword(text), HASH_OPTIONS);
}

export async function verifyPassword({ clock, database }, user, session, password = '') {
  if (normalizePassword(password) === '') {
    throw new ApiError('wrong_password', 'This session needs a password.');
  }

  const attempt = await countPasswordAttempt(database, {
    sessionId: session.id,
    userId: user.id,
    now: clock.now(),
    attemptLimit: PASSWORD_ATTEMPT_LIMIT,
    lockedUntil: getTimeAfter(clock, PASSWORD_LOCKOUT_MS),
  });
  if (!attempt) {
    const attempts = await findPasswordAttempts(database, session.id, user.id);
    const retryAfterSeconds = getSecondsUntil(clock, attempts?.lockedUntil ?? clock.now());
    throw new ApiError('rate_limited', LOCKOUT_MESSAGE, { retryAfterSeconds });
  }

  if (await argon2.verify(session.passwordHash, normalizePassword(password))) {
    await deletePasswordAttempts(database, session.id, user.id);
    return;
  }
  if (attempt.lockedUntil === null) {
    throw new ApiError('wrong_password', "That password isn't right.");
  }
  throw new ApiError('wrong_password', LOCKOUT_MESSAGE, {
    retryAfterSeconds: getSecondsUntil(clock, attempt.lockedUntil),
  });
}
