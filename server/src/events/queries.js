import { MAX_EVENT_DURATION_DAYS } from '#protocol/events.js';
import { LOCATION_SUMMARY_COLUMN } from '../locations/queries.js';

/** $1 is the viewer's id, or null. `location` follows a session that moves during the event. */
const SELECT_EVENTS = `
  SELECT events.*, ${LOCATION_SUMMARY_COLUMN}, can_see_event(events, viewer) AS is_visible,
    (SELECT display_name FROM users WHERE id = events.host_id) AS host_name,
    (SELECT name FROM organisations WHERE id = events.org_id) AS org_name,
    (SELECT count(*) FROM rsvps WHERE event_id = events.id AND is_going) AS rsvp_count,
    (SELECT count(*) FROM participants
     WHERE session_id = events.session_id AND node_id IS NOT NULL) AS participant_count,
    EXISTS (SELECT FROM rsvps WHERE event_id = events.id AND user_id = $1 AND is_going) AS is_going,
    EXISTS (
      SELECT FROM event_invitations WHERE event_id = events.id AND email = viewer.email) AS is_invited
  FROM events
  LEFT JOIN users viewer ON viewer.id = $1
  LEFT JOIN sessions ON sessions.id = events.session_id AND sessions.state <> 'closed'
  LEFT JOIN locations ON locations.id = coalesce(sessions.location_id, events.location_id)`;

export function findEvent(database, eventId, viewerId = null) {
  return database.queryOne(`${SELECT_EVENTS} WHERE events.id = $2`, [viewerId, eventId]);
}

export function findSessionEvent(database, sessionId, viewerId = null) {
  return database.queryOne(`${SELECT_EVENTS} WHERE events.session_id = $2`, [viewerId, sessionId]);
}

/** Every transaction that changes an event or counts its guests takes this lock first. */
export async function findLockedEvent(transaction, eventId, viewerId = null) {
  await transaction.query('SELECT FROM events WHERE id = $1 FOR NO KEY UPDATE', [eventId]);
  return findEvent(transaction, eventId, viewerId);
}

const HOSTING_CONDITION = 'host_id = $1';
const GOING_CONDITION = 'id IN (SELECT event_id FROM rsvps WHERE user_id = $1 AND is_going)';
const CONDITIONS_BY_FILTER = {
  all: [
    "visibility = 'public'",
    "visibility = 'org' AND org_id = (SELECT org_id FROM users WHERE id = $1)",
    `visibility = 'private' AND id IN (
       SELECT event_id FROM event_invitations JOIN users USING (email) WHERE users.id = $1)`,
    HOSTING_CONDITION,
  ],
  going: [GOING_CONDITION],
  hosting: [HOSTING_CONDITION],
  mine: [GOING_CONDITION, HOSTING_CONDITION],
};

/** Each condition reads one index in order, so the cost does not depend on the hidden rows. */
function selectEventPage(filter, periodCondition, direction) {
  const idQueries = CONDITIONS_BY_FILTER[filter].map(
    (condition) => `(
      SELECT id FROM events
      WHERE ${condition} AND ${periodCondition} AND cancelled_at IS NULL
        AND ($3::timestamptz IS NULL OR (starts_at, id) ${direction === 'ASC' ? '>' : '<'} ($3, $4::uuid))
      ORDER BY starts_at ${direction}, id ${direction} LIMIT $5)`,
  );
  return `${SELECT_EVENTS}
    WHERE events.id IN (${idQueries.join(' UNION ')}) AND can_see_event(events, viewer)
    ORDER BY starts_at ${direction}, events.id ${direction} LIMIT $5`;
}

/** Returns the live and upcoming events, soonest first. */
export function findCurrentEvents(database, user, { filter, now, after, limit }) {
  // The maximum duration gives the index scan its lower bound.
  const periodCondition = `ends_at > $2 AND NOT is_ended_early
    AND starts_at > $2::timestamptz - interval '${MAX_EVENT_DURATION_DAYS * 24} hours'`;
  return database.query(selectEventPage(filter, periodCondition, 'ASC'), [
    user.id,
    now,
    ...after,
    limit,
  ]);
}

/** Returns the ended events that `user` hosted or RSVPed to, latest first. */
export function findPastEvents(database, user, { now, after, limit }) {
  const periodCondition = 'starts_at <= $2 AND (ends_at <= $2 OR is_ended_early)';
  return database.query(selectEventPage('mine', periodCondition, 'DESC'), [
    user.id,
    now,
    ...after,
    limit,
  ]);
}

function getDetailValues(event) {
  return [
    event.title,
    event.description,
    event.kind,
    event.visibility,
    event.capacity,
    event.startsAt,
    event.endsAt,
    event.timeZone,
    event.locationId,
    event.orgId,
  ];
}

export async function insertEvent(database, event) {
  const { id } = await database.queryOne(
    `INSERT INTO events (
       title, description, kind, visibility, capacity, starts_at, ends_at, time_zone, location_id,
       org_id, host_id, session_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     RETURNING id`,
    [...getDetailValues(event), event.hostId, event.sessionId],
  );
  return id;
}

export function updateEventDetails(database, eventId, details) {
  return database.query(
    `UPDATE events
     SET title = $1, description = $2, kind = $3, visibility = $4, capacity = $5, starts_at = $6,
       ends_at = $7, time_zone = $8, location_id = $9, org_id = $10,
       is_reminder_sent = is_reminder_sent AND starts_at = $6, is_session_released = false
     WHERE id = $11`,
    [...getDetailValues(details), eventId],
  );
}

export function updateEventSession(database, eventId, sessionId) {
  return database.query('UPDATE events SET session_id = $2, is_ended_early = false WHERE id = $1', [
    eventId,
    sessionId,
  ]);
}

/** Keeps the session's id, so that its bans, roles and recordings still apply. */
export function reopenSession(database, session, now) {
  return database.query(
    `UPDATE sessions
     SET state = 'empty', last_empty_at = $5, location_id = $2, location_version = $3, persistent = $4
     WHERE id = $1`,
    [session.id, session.locationId, session.locationVersion, session.persistent, now],
  );
}

export function markEventCancelled(database, eventId, now) {
  return database.queryOne(
    'UPDATE events SET cancelled_at = $2 WHERE id = $1 AND cancelled_at IS NULL RETURNING *',
    [eventId, now],
  );
}

export function markEventEndedEarly(database, sessionId, now) {
  return database.queryOne(
    `UPDATE events SET is_ended_early = true
     WHERE session_id = $1 AND starts_at <= $2 AND ends_at > $2 RETURNING id`,
    [sessionId, now],
  );
}

/** Returns each event once, to one node. */
export function claimDueReminders(database, startCutoff) {
  return database.query(
    `UPDATE events SET is_reminder_sent = true
     WHERE NOT is_reminder_sent AND cancelled_at IS NULL AND starts_at <= $1 RETURNING *`,
    [startCutoff],
  );
}

export function clearEndedSessionPersistence(database, now) {
  return database.query(
    `WITH ended AS (
       UPDATE events SET is_session_released = true
       WHERE NOT is_session_released AND ends_at <= $1 RETURNING session_id)
     UPDATE sessions SET persistent = false
     WHERE id = ANY (ARRAY(SELECT session_id FROM ended)) AND persistent RETURNING id`,
    [now],
  );
}

/** Returns the unfinished events at the location, and those whose session is there now. */
export function findLocationEvents(database, { locationId, viewerId, now }) {
  return database.query(
    `${SELECT_EVENTS}
     WHERE events.id IN (
       SELECT id FROM events WHERE location_id = $2 AND ends_at > $3 AND cancelled_at IS NULL
       UNION SELECT events.id FROM sessions JOIN events ON session_id = sessions.id
         WHERE sessions.location_id = $2 AND state <> 'closed')
     ORDER BY starts_at`,
    [viewerId, locationId, now],
  );
}

export async function hasVisibleEventAtLocation(database, { userId, locationId, now }) {
  const { exists } = await database.queryOne(
    `SELECT EXISTS (
       SELECT FROM events, users
       WHERE users.id = $1 AND location_id = $2 AND ends_at > $3 AND cancelled_at IS NULL
         AND can_see_event(events, users))`,
    [userId, locationId, now],
  );
  return exists;
}

export function deleteInaccessibleNotifications(database, eventId) {
  return database.query(
    `DELETE FROM notifications USING events
     WHERE subject_id = $1 AND events.id = $1 AND NOT EXISTS (
       SELECT FROM users WHERE email = recipient_email AND can_see_event(events, users)
       UNION ALL SELECT FROM event_invitations WHERE event_id = $1 AND email = recipient_email)`,
    [eventId],
  );
}
