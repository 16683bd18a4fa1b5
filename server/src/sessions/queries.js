import { EARLY_ENTRY_MINUTES } from '#protocol/events.js';
import { LOCATION_SUMMARY_COLUMN } from '../locations/queries.js';

const SELECT_SESSIONS = `
  SELECT sessions.*,
    (SELECT ${LOCATION_SUMMARY_COLUMN} FROM locations WHERE id = sessions.location_id),
    (SELECT display_name FROM users WHERE id = sessions.host_id) AS host_name,
    (SELECT count(*) FROM participants
     WHERE session_id = sessions.id AND node_id IS NOT NULL) AS participant_count
  FROM sessions`;

export function findSession(database, sessionId) {
  return database.queryOne(`${SELECT_SESSIONS} WHERE sessions.id = $1`, [sessionId]);
}

/** Every transaction that changes a session or its participants takes this lock first. */
export function lockSession(transaction, sessionId) {
  return transaction.queryOne('SELECT * FROM sessions WHERE id = $1 FOR NO KEY UPDATE', [
    sessionId,
  ]);
}

/**
 * Returns the open hosted sessions that `user` may see, newest first. An event's session is listed
 * only while guests can enter.
 */
export function findLiveSessions(
  database,
  user,
  { searchPattern, now, after: [createdAt, id], limit },
) {
  return database.query(
    `${SELECT_SESSIONS}
     WHERE state = 'open' AND sessions.kind <> 'hostless'
       AND (visibility IN ('public', 'password') OR host_id = $1
         OR (visibility = 'org' AND org_id = $2)
         OR (visibility = 'private' AND EXISTS (
           SELECT FROM session_members WHERE session_id = sessions.id AND user_id = $1 AND is_invited)))
       AND NOT EXISTS (SELECT FROM session_bans WHERE session_id = sessions.id AND user_id = $1)
       AND (sessions.kind <> 'event' OR EXISTS (
         SELECT FROM events WHERE session_id = sessions.id AND ends_at > $7
           AND starts_at <= $7::timestamptz + interval '${EARLY_ENTRY_MINUTES} minutes'))
       AND ($3::text IS NULL OR title ILIKE $3
         OR (SELECT name FROM locations WHERE id = sessions.location_id) ILIKE $3)
       AND ($4::timestamptz IS NULL OR (sessions.created_at, sessions.id) < ($4, $5::uuid))
     ORDER BY sessions.created_at DESC, sessions.id DESC LIMIT $6`,
    [user.id, user.orgId, searchPattern, createdAt, id, limit, now],
  );
}

/** Returns the sessions that `user` hosts, and the persistent ones that they can return to. */
export function findUserSessions(database, user, { after: [createdAt, id], limit }) {
  return database.query(
    `${SELECT_SESSIONS}
     WHERE state <> 'closed' AND sessions.kind = 'hosted'
       AND sessions.id IN (
         SELECT id FROM sessions WHERE host_id = $1
         UNION
         SELECT id FROM sessions JOIN session_members ON session_id = id
         WHERE user_id = $1 AND persistent
           AND (visibility IN ('public', 'password') OR (visibility = 'org' AND org_id = $2)
             OR (visibility = 'private' AND is_invited)))
       AND NOT EXISTS (SELECT FROM session_bans WHERE session_id = sessions.id AND user_id = $1)
       AND ($3::timestamptz IS NULL OR (sessions.created_at, sessions.id) < ($3, $4::uuid))
     ORDER BY sessions.created_at DESC, sessions.id DESC LIMIT $5`,
    [user.id, user.orgId, createdAt, id, limit],
  );
}

function getSettingsValues(session) {
  return [
    session.title,
    session.locationId,
    session.locationVersion,
    session.orgId,
    session.visibility,
    session.passwordHash,
    session.maxParticipants,
    session.persistent,
    session.allowNonHostLocation,
    session.allowNonHostContent,
  ];
}

/** Returns the id of the new, empty session. */
export async function insertSession(database, session, now) {
  const { id } = await database.queryOne(
    `INSERT INTO sessions (
       title, location_id, location_version, org_id, visibility, password_hash, max_participants,
       persistent, allow_non_host_location, allow_non_host_content, kind, host_id,
       created_at, visibility_changed_at, last_empty_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $13, $13)
     RETURNING id`,
    [...getSettingsValues(session), session.kind, session.hostId, now],
  );
  return id;
}

export function updateSessionSettings(database, session, now) {
  return database.query(
    `UPDATE sessions
     SET title = $1, location_id = $2, location_version = $3, org_id = $4, visibility = $5,
       password_hash = $6, max_participants = $7, persistent = $8, allow_non_host_location = $9,
       allow_non_host_content = $10,
       visibility_changed_at = CASE WHEN visibility = $5 THEN visibility_changed_at ELSE $12 END,
       last_empty_at = CASE WHEN state = 'empty' THEN $12 ELSE last_empty_at END
     WHERE id = $11`,
    [...getSettingsValues(session), session.id, now],
  );
}

export function markSessionClosed(database, sessionId) {
  return database.query("UPDATE sessions SET state = 'closed' WHERE id = $1", [sessionId]);
}

/** A `sessionId` limits the result to that session. */
export function findAbandonedSessions(database, emptyCutoff, sessionId = null) {
  return database.query(
    `SELECT id FROM sessions
     WHERE state = 'empty' AND NOT persistent AND last_empty_at <= $1 AND ($2::uuid IS NULL OR id = $2)
       AND NOT EXISTS (SELECT FROM participants WHERE session_id = sessions.id)`,
    [emptyCutoff, sessionId],
  );
}

export function deleteClosedHostlessSessions(database, emptyCutoff) {
  return database.query(
    "DELETE FROM sessions WHERE kind = 'hostless' AND state = 'closed' AND last_empty_at <= $1",
    [emptyCutoff],
  );
}

/** Serialises the joins of one location, so that they open at most one new instance. */
export function lockLocation(transaction, locationId) {
  return transaction.query('SELECT FROM locations WHERE id = $1 FOR NO KEY UPDATE', [locationId]);
}

/** Prefers the instance that already holds the user, then the oldest one with capacity. */
export function findHostlessSession(database, { locationId, userId, now }) {
  return database.queryOne(
    `SELECT id FROM sessions
     WHERE location_id = $1 AND kind = 'hostless' AND state IN ('open', 'empty')
       AND max_participants > (
         SELECT count(*) FROM participants
         WHERE session_id = sessions.id AND user_id <> $2
           AND (node_id IS NOT NULL OR reservation_expires_at > $3))
     ORDER BY EXISTS (SELECT FROM participants WHERE session_id = sessions.id AND user_id = $2) DESC,
       created_at
     LIMIT 1`,
    [locationId, userId, now],
  );
}

/** Returns `{ role, isInvited, isBanned, holdsCapacity }` for any user. */
export function findMembership(database, { sessionId, userId, now }) {
  return database.queryOne(
    `SELECT coalesce(role, 'participant') AS role, coalesce(is_invited, false) AS is_invited,
       EXISTS (SELECT FROM session_bans WHERE session_id = $1 AND user_id = $2) AS is_banned,
       EXISTS (
         SELECT FROM participants
         WHERE session_id = $1 AND user_id = $2 AND (node_id IS NOT NULL OR reservation_expires_at > $3)
       ) AS holds_capacity
     FROM (SELECT) single_row LEFT JOIN session_members ON session_id = $1 AND user_id = $2`,
    [sessionId, userId, now],
  );
}

/** An omitted `role` or `isInvited` keeps its stored value. */
export function upsertMember(database, { sessionId, userId, role = null, isInvited = null }) {
  return database.queryOne(
    `INSERT INTO session_members AS member (session_id, user_id, role, is_invited)
     VALUES ($1, $2, coalesce($3, 'participant'), coalesce($4, false))
     ON CONFLICT (session_id, user_id) DO UPDATE
       SET role = coalesce($3, member.role), is_invited = coalesce($4, member.is_invited)
     RETURNING role`,
    [sessionId, userId, role, isInvited],
  );
}

/**
 * Counts an attempt before its password is checked, and starts the lockout with the last allowed
 * one. Returns null during a lockout.
 */
export function countPasswordAttempt(
  database,
  { sessionId, userId, now, attemptLimit, lockedUntil },
) {
  return database.queryOne(
    `INSERT INTO session_password_attempts AS attempts (session_id, user_id, attempt_count)
     VALUES ($1, $2, 1)
     ON CONFLICT (session_id, user_id) DO UPDATE
       SET attempt_count = attempts.attempt_count % $4 + 1,
         locked_until = CASE WHEN attempts.attempt_count + 1 = $4 THEN $5::timestamptz END
       WHERE attempts.locked_until IS NULL OR attempts.locked_until <= $3
     RETURNING locked_until`,
    [sessionId, userId, now, attemptLimit, lockedUntil],
  );
}

export function findPasswordAttempts(database, sessionId, userId) {
  return database.queryOne(
    'SELECT locked_until FROM session_password_attempts WHERE session_id = $1 AND user_id = $2',
    [sessionId, userId],
  );
}

export function deletePasswordAttempts(database, sessionId, userId) {
  return database.query(
    'DELETE FROM session_password_attempts WHERE session_id = $1 AND user_id = $2',
    [sessionId, userId],
  );
}
