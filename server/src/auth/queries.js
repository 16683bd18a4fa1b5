import { USER_COLUMNS } from '../users/queries.js';

export function upsertSignInCode(database, { email, codeHash, expiresAt }) {
  return database.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [email, codeHash, expiresAt],
  );
}

export function lockSignInCode(transaction, email) {
  return transaction.queryOne('SELECT * FROM sign_in_codes WHERE email = $1 FOR UPDATE', [email]);
}

export function recordFailedAttempt(database, email, lockedUntil) {
  return database.query(
    `UPDATE sign_in_codes
     SET attempt_count = attempt_count + 1,
       consecutive_failure_count = consecutive_failure_count + 1,
       locked_until = $2
     WHERE email = $1`,
    [email, lockedUntil],
  );
}

export function deleteSignInCode(database, email) {
  return database.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
}

export function deleteSignInCodesExpiredBefore(database, time) {
  return database.query('DELETE FROM sign_in_codes WHERE expires_at < $1', [time]);
}

export function insertAccessToken(database, { tokenHash, userId, now, expiresAt }) {
  return database.query(
    'INSERT INTO access_tokens (token_hash, user_id, last_used_at, expires_at) VALUES ($1, $2, $3, $4)',
    [tokenHash, userId, now, expiresAt],
  );
}

/** Returns a User with `tokenHash` and `lastUsedAt` for each of `tokenHashes` that is valid. */
export function findTokenUsers(database, { tokenHashes, now, idleCutoff }) {
  return database.query(
    `SELECT token_hash, last_used_at, ${USER_COLUMNS}
     FROM access_tokens JOIN users ON users.id = user_id
     WHERE token_hash = ANY ($1) AND (expires_at IS NULL OR expires_at > $2) AND last_used_at > $3`,
    [tokenHashes, now, idleCutoff],
  );
}

export function updateLastUsedAt(database, tokenHash, now) {
  return database.query('UPDATE access_tokens SET last_used_at = $2 WHERE token_hash = $1', [
    tokenHash,
    now,
  ]);
}

export function deleteAccessToken(database, tokenHash) {
  return database.query('DELETE FROM access_tokens WHERE token_hash = $1', [tokenHash]);
}

export function deleteUserAccessTokens(database, userId) {
  return database.query('DELETE FROM access_tokens WHERE user_id = $1', [userId]);
}

export function deleteIdleAccessTokens(database, idleCutoff) {
  return database.query('DELETE FROM access_tokens WHERE last_used_at <= $1', [idleCutoff]);
}
