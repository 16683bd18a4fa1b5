/** Returns null when no event has the session. */
export function insertInterval(database, { sessionId, userId, now }) {
  return database.queryOne(
    `WITH attendee AS (
       INSERT INTO attendees (event_id, user_id) SELECT id, $2 FROM events WHERE session_id = $1
       ON CONFLICT (event_id, user_id) DO UPDATE SET user_id = $2
       RETURNING id)
     INSERT INTO attendance_intervals (attendee_id, joined_at, last_seen_at)
     SELECT id, $3, $3 FROM attendee RETURNING id`,
    [sessionId, userId, now],
  );
}

export function extendIntervals(database, intervalIds, now) {
  return database.query(
    'UPDATE attendance_intervals SET last_seen_at = $2 WHERE id = ANY ($1) AND last_seen_at < $2',
    [intervalIds, now],
  );
}

/** `userId`, `displayName`, `email` and `avatar` are null for an erased person. */
export function findAttendees(database, eventId) {
  return database.query(
    `SELECT attendees.id, user_id, display_name, email, get_avatar(user_id) AS avatar,
       ARRAY(
         SELECT jsonb_build_object(
           'startMs', extract(epoch FROM joined_at) * 1000,
           'endMs', extract(epoch FROM last_seen_at) * 1000)
         FROM attendance_intervals WHERE attendee_id = attendees.id) AS intervals
     FROM attendees LEFT JOIN users ON users.id = user_id WHERE event_id = $1`,
    [eventId],
  );
}
