/** Returns null when no user has `userId`. */
export function upsertBan(database, { sessionId, userId, now }) {
  return database.queryOne(
    `INSERT INTO session_bans (session_id, user_id, created_at) SELECT $1, id, $3 FROM users WHERE id = $2
     ON CONFLICT (session_id, user_id) DO UPDATE SET created_at = $3
     RETURNING user_id`,
    [sessionId, userId, now],
  );
}

export function findBans(database, { sessionId, after: [userId], limit }) {
  return database.query(
    `SELECT user_id, display_name, get_avatar(user_id) AS avatar, session_bans.created_at
     FROM session_bans JOIN users ON users.id = user_id
     WHERE session_id = $1 AND ($2::uuid IS NULL OR user_id > $2)
     ORDER BY user_id LIMIT $3`,
    [sessionId, userId, limit],
  );
}

export function deleteBan(database, sessionId, userId) {
  return database.query('DELETE FROM session_bans WHERE session_id = $1 AND user_id = $2', [
    sessionId,
    userId,
  ]);
}
