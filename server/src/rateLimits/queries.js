/** Counts one action and returns a row, or returns null when the window already holds `limit`. */
export function insertAction(database, { keyHash, limit, now, expiresAt }) {
  return database.queryOne(
    `INSERT INTO rate_limits (key_hash, expiry_times) VALUES ($1, ARRAY[$4::timestamptz])
     ON CONFLICT (key_hash) DO UPDATE
       SET expiry_times =
         ARRAY(SELECT time FROM unnest(rate_limits.expiry_times) time WHERE time > $3) || $4::timestamptz
       WHERE (SELECT count(*) FROM unnest(rate_limits.expiry_times) time WHERE time > $3) < $2
     RETURNING key_hash`,
    [keyHash, limit, now, expiresAt],
  );
}

export async function findEarliestExpiry(database, keyHash, now) {
  const { expiresAt } = await database.queryOne(
    `SELECT coalesce(min(time), $2) AS expires_at
     FROM rate_limits, unnest(expiry_times) time WHERE key_hash = $1 AND time > $2`,
    [keyHash, now],
  );
  return expiresAt;
}

export function deleteExpiredRateLimits(database, now) {
  return database.query('DELETE FROM rate_limits WHERE $1 >= ALL (expiry_times)', [now]);
}
