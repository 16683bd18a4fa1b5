export function upsertVisit(database, { sessionId, userId, expiresAt }) {
  return database.query(
    `INSERT INTO session_visits (session_id, user_id, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (session_id, user_id) DO UPDATE SET expires_at = $3`,
    [sessionId, userId, expiresAt],
  );
}

export function insertAiReply(
  database,
  { promptId, userId, sessionId, locationId, question, text, expiresAt },
) {
  return database.query(
    `INSERT INTO ai_replies (prompt_id, user_id, session_id, location_id, question, text, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [promptId, userId, sessionId, locationId, question, text, expiresAt],
  );
}

/** Keeps the visit of a user who is still in the session. */
export function deleteExpiredEvidence(database, now) {
  return database.query(
    `WITH deleted_replies AS (DELETE FROM ai_replies WHERE expires_at <= $1)
     DELETE FROM session_visits
     WHERE expires_at <= $1
       AND (session_id, user_id) NOT IN (SELECT session_id, user_id FROM participants)`,
    [now],
  );
}

/** Returns null unless both users have recently joined the same session. */
export function findUserEvidence(database, reporterId, userId) {
  return database.queryOne(
    `SELECT users.id AS reported_user_id, session_id, display_name AS text
     FROM session_visits AS reporter_visits
       JOIN session_visits AS user_visits USING (session_id)
       JOIN users ON users.id = user_visits.user_id
     WHERE reporter_visits.user_id = $1 AND user_visits.user_id = $2
     ORDER BY reporter_visits.expires_at DESC LIMIT 1`,
    [reporterId, userId],
  );
}

/** Returns null unless the reporter is in the message's session, and its history or live chat had it. */
export function findMessageEvidence(database, reporterId, messageId) {
  return database.queryOne(
    `SELECT sender_id AS reported_user_id, session_id, text
     FROM chat_messages JOIN participants USING (session_id) JOIN sessions ON sessions.id = session_id
     WHERE participants.user_id = $1 AND chat_messages.id = $2
       AND joined_at IS NOT NULL AND sent_at >= least(joined_at, visibility_changed_at)`,
    [reporterId, messageId],
  );
}

/** Returns null unless the reporter received the reply. The location's owner answers for it. */
export function findAiReplyEvidence(database, reporterId, promptId) {
  return database.queryOne(
    `SELECT owner_id AS reported_user_id, session_id, text, question
     FROM ai_replies JOIN locations ON locations.id = location_id
     WHERE user_id = $1 AND prompt_id = $2`,
    [reporterId, promptId],
  );
}
