export function insertMessage(database, { sessionId, senderId, text, sentAt, expiresAt }) {
  return database.queryOne(
    `INSERT INTO chat_messages (session_id, sender_id, text, sent_at, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING id, session_id, sender_id, text, sent_at`,
    [sessionId, senderId, text, sentAt, expiresAt],
  );
}

/** Returns the newest messages first. */
export function findRecentMessages(database, { session, viewerId, now, limit }) {
  return database.query(
    `SELECT chat_messages.id, session_id, sender_id, text, sent_at, display_name,
       get_avatar(sender_id) AS avatar
     FROM chat_messages JOIN users ON users.id = sender_id
     WHERE session_id = $1 AND sent_at >= $2 AND (expires_at IS NULL OR expires_at > $3)
       AND NOT is_blocked_between(sender_id, $5)
     ORDER BY sequence_number DESC LIMIT $4`,
    [session.id, session.visibilityChangedAt, now, limit, viewerId],
  );
}

/** Returns null when the message does not exist. */
export function deleteMessage(database, messageId) {
  return database.queryOne(
    'DELETE FROM chat_messages WHERE id = $1 RETURNING id AS message_id, session_id',
    [messageId],
  );
}

export function deleteExpiredMessages(database, now) {
  return database.query('DELETE FROM chat_messages WHERE expires_at <= $1', [now]);
}
