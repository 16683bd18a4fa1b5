const RETURNING_CALENDAR_KEY = 'RETURNING event_id, user_id, calendar_sequence';

/** Counts everyone but the host and `userId` who has an RSVP, a connection or a reservation. */
export async function countOtherGuests(database, { event, userId, now }) {
  const { count } = await database.queryOne(
    `SELECT count(*) FROM (
       SELECT user_id FROM rsvps WHERE event_id = $1 AND is_going
       UNION SELECT user_id FROM participants
         WHERE session_id = $2 AND (node_id IS NOT NULL OR reservation_expires_at > $5)
     ) guests WHERE user_id NOT IN ($3, $4)`,
    [event.id, event.sessionId, event.hostId, userId, now],
  );
  return count;
}

export function findRsvp(database, eventId, userId) {
  return database.queryOne(
    'SELECT rsvps.*, email FROM rsvps JOIN users ON id = user_id WHERE event_id = $1 AND user_id = $2',
    [eventId, userId],
  );
}

export async function findAttendeeIds(database, eventId) {
  const rows = await database.query('SELECT user_id FROM rsvps WHERE event_id = $1 AND is_going', [
    eventId,
  ]);
  return rows.map(({ userId }) => userId);
}

export function upsertRsvp(database, { eventId, userId, timeZone }) {
  return database.query(
    `INSERT INTO rsvps (event_id, user_id, time_zone) VALUES ($1, $2, $3)
     ON CONFLICT (event_id, user_id) DO UPDATE
       SET is_going = true, time_zone = $3, calendar_sequence = rsvps.calendar_sequence + 1
     ${RETURNING_CALENDAR_KEY}`,
    [eventId, userId, timeZone],
  );
}

export function markRsvpCancelled(database, eventId, userId) {
  return database.query(
    `UPDATE rsvps SET is_going = false, calendar_sequence = calendar_sequence + 1
     WHERE event_id = $1 AND user_id = $2 AND is_going ${RETURNING_CALENDAR_KEY}`,
    [eventId, userId],
  );
}

/** Leaves the RSVPs of an ended or cancelled event as a record. */
export function markInaccessibleRsvpsCancelled(database, eventId, now) {
  return database.query(
    `UPDATE rsvps SET is_going = false, calendar_sequence = calendar_sequence + 1
     FROM events, users
     WHERE event_id = $1 AND events.id = $1 AND users.id = user_id AND is_going
       AND ends_at > $2 AND cancelled_at IS NULL AND NOT can_see_event(events, users)
     ${RETURNING_CALENDAR_KEY}`,
    [eventId, now],
  );
}

export function incrementCalendarSequences(database, eventId) {
  return database.query(
    `UPDATE rsvps SET calendar_sequence = calendar_sequence + 1
     WHERE event_id = $1 AND is_going ${RETURNING_CALENDAR_KEY}`,
    [eventId],
  );
}

/** Deletes the user's RSVPs to the events that have passed to them. */
export function deleteHostRsvps(database, userId) {
  return database.query(
    'DELETE FROM rsvps USING events WHERE user_id = $1 AND events.id = event_id AND host_id = $1',
    [userId],
  );
}
