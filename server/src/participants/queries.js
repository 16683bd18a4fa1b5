/** Returns everyone who has a connection or a valid reservation, and the banned among `userIds`. */
export function findAdmissionState(database, { sessionId, userIds, now }) {
  return database.queryOne(
    `SELECT
       ARRAY(
         SELECT user_id FROM participants
         WHERE session_id = $1 AND (node_id IS NOT NULL OR reservation_expires_at > $3)
       ) AS participant_ids,
       ARRAY(SELECT user_id FROM session_bans WHERE session_id = $1 AND user_id = ANY ($2)) AS banned_ids`,
    [sessionId, userIds, now],
  );
}

/** Leaves the row of a connected user unchanged. */
export function upsertReservations(database, { sessionId, userIds, expiresAt }) {
  return database.query(
    `INSERT INTO participants (session_id, user_id, reservation_expires_at)
     SELECT $1, user_id, $3 FROM unnest($2::uuid[]) AS user_id
     ON CONFLICT (session_id, user_id) DO UPDATE SET reservation_expires_at = $3
       WHERE participants.node_id IS NULL`,
    [sessionId, userIds, expiresAt],
  );
}

/** The reservation sweep then deletes them. */
export function expireOtherReservations(database, { sessionId, userIds, now }) {
  return database.query(
    `UPDATE participants SET reservation_expires_at = $3
     WHERE user_id = ANY ($2) AND session_id <> $1 AND reservation_expires_at > $3`,
    [sessionId, userIds, now],
  );
}

/** Returns the connections and valid reservations of a session. */
export function findParticipants(database, sessionId, now) {
  return database.query(
    'SELECT * FROM participants WHERE session_id = $1 AND (node_id IS NOT NULL OR reservation_expires_at > $2)',
    [sessionId, now],
  );
}

/** Returns the stored role and ban state of each participant. */
export function findParticipantAccess(database, sessionId) {
  return database.query(
    `SELECT user_id, coalesce(role, 'participant') AS role, session_bans.user_id IS NOT NULL AS is_banned
     FROM participants
     LEFT JOIN session_members USING (session_id, user_id)
     LEFT JOIN session_bans USING (session_id, user_id)
     WHERE session_id = $1`,
    [sessionId],
  );
}

/** Each of `connections` has a `userId` and a `participantIndex`. */
export function markConnected(database, { sessionId, nodeId, connections, now }) {
  return database.query(
    `UPDATE participants
     SET node_id = $2, reservation_expires_at = NULL, participant_index = connection.participant_index,
       joined_at = coalesce(joined_at, $3)
     FROM unnest($4::uuid[], $5::integer[]) AS connection (user_id, participant_index)
     WHERE session_id = $1 AND participants.user_id = connection.user_id`,
    [
      sessionId,
      nodeId,
      now,
      connections.map(({ userId }) => userId),
      connections.map(({ participantIndex }) => participantIndex),
    ],
  );
}

export function insertConnectedMembers(database, sessionId, connections) {
  return database.query(
    `INSERT INTO session_members (session_id, user_id)
     SELECT session_id, user_id FROM participants WHERE session_id = $1 AND user_id = ANY ($2)
     ON CONFLICT DO NOTHING`,
    [sessionId, connections.map(({ userId }) => userId)],
  );
}

/** The `nodeId` condition stops a former owner from changing a row that another node has claimed. */
export function markDisconnected(
  database,
  { sessionId, userId, nodeId, expiresAt, position, seatId },
) {
  return database.query(
    `UPDATE participants SET node_id = NULL, reservation_expires_at = $4, position = $5, seat_id = $6
     WHERE session_id = $1 AND user_id = $2 AND node_id = $3`,
    [sessionId, userId, nodeId, expiresAt, position, seatId],
  );
}

export function deleteConnection(database, { sessionId, userId, nodeId }) {
  return database.query(
    'DELETE FROM participants WHERE session_id = $1 AND user_id = $2 AND node_id = $3',
    [sessionId, userId, nodeId],
  );
}

export function deleteReservation(database, sessionId, userId) {
  return database.query(
    'DELETE FROM participants WHERE session_id = $1 AND user_id = $2 AND node_id IS NULL',
    [sessionId, userId],
  );
}

export function deleteSessionParticipants(database, sessionId) {
  return database.query('DELETE FROM participants WHERE session_id = $1', [sessionId]);
}

export function clearSavedPositions(database, sessionId) {
  return database.query(
    'UPDATE participants SET position = NULL, seat_id = NULL WHERE session_id = $1',
    [sessionId],
  );
}

export function deleteExpiredReservations(database, now) {
  return database.query('DELETE FROM participants WHERE reservation_expires_at <= $1', [now]);
}

/**
 * Returns the connections that `nodeId` should hold, and those of nodes that no longer exist. The
 * recursion reads one index entry for each node, so other nodes' connections cost nothing.
 */
export function findOwnAndOrphanedConnections(database, nodeId) {
  return database.query(
    `WITH RECURSIVE used_nodes (id) AS (
       (SELECT node_id FROM participants ORDER BY node_id LIMIT 1)
       UNION ALL
       SELECT (SELECT node_id FROM participants WHERE node_id > id ORDER BY node_id LIMIT 1)
       FROM used_nodes WHERE id IS NOT NULL)
     SELECT session_id, user_id, node_id, position, seat_id FROM participants
     WHERE node_id = ANY (ARRAY(SELECT id FROM used_nodes EXCEPT SELECT id FROM nodes WHERE id <> $1))`,
    [nodeId],
  );
}

/** Sets `state` from the number of connections. */
export function refreshSessionState(database, sessionId, now) {
  return database.query(
    `UPDATE sessions
     SET state = next.state, last_empty_at = CASE WHEN next.state = 'empty' THEN $2 ELSE last_empty_at END
     FROM (
       SELECT CASE WHEN count(*) > 0 THEN 'open' ELSE 'empty' END AS state
       FROM participants WHERE session_id = $1 AND node_id IS NOT NULL
     ) next
     WHERE id = $1 AND sessions.state NOT IN ('closed', next.state)`,
    [sessionId, now],
  );
}

/** Moves a session to the published version of its location, unless someone can still resume. */
export function adoptPublishedVersion(database, sessionId) {
  return database.query(
    `UPDATE sessions SET location_version = published_version
     FROM locations
     WHERE sessions.id = $1 AND locations.id = location_id AND location_version <> published_version
       AND NOT EXISTS (SELECT FROM participants WHERE session_id = $1 AND joined_at IS NOT NULL)`,
    [sessionId],
  );
}
