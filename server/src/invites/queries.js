export function insertInvite(database, { sessionId, tokenHash, createdAt, expiresAt }) {
  return database.queryOne(
    `INSERT INTO session_invites (session_id, token_hash, created_at, expires_at)
     VALUES ($1, $2, $3, $4) RETURNING id, created_at, expires_at`,
    [sessionId, tokenHash, createdAt, expiresAt],
  );
}

export function findValidInvite(database, tokenHash, now) {
  return database.queryOne(
    'SELECT session_id FROM session_invites WHERE token_hash = $1 AND expires_at > $2',
    [tokenHash, now],
  );
}

export function findSessionInvites(database, { sessionId, now, after: [createdAt, id], limit }) {
  return database.query(
    `SELECT id, created_at, expires_at FROM session_invites
     WHERE session_id = $1 AND expires_at > $2
       AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4::uuid))
     ORDER BY created_at DESC, id DESC LIMIT $5`,
    [sessionId, now, createdAt, id, limit],
  );
}

export function deleteInvite(database, sessionId, inviteId) {
  return database.query('DELETE FROM session_invites WHERE session_id = $1 AND id = $2', [
    sessionId,
    inviteId,
  ]);
}
