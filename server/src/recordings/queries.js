const RECORDING_COLUMNS = `
  recordings.*, (SELECT display_name FROM users WHERE id = recordings.host_id) AS host_name`;

/** In these conditions, $1, $2 and $3 are the values of `getViewerValues`. */
const IS_RECIPIENT = `
  recordings.id IN (SELECT recording_id FROM recording_shares WHERE user_id = $1 OR email = $3)`;
export const CAN_VIEW = `(
  recordings.host_id = $1 OR (
    recordings.state = 'ready'
    AND (location_org_id IS NULL OR location_org_id = $2)
    AND CASE recordings.scope
      WHEN 'org' THEN recordings.org_id = $2 WHEN 'private' THEN ${IS_RECIPIENT} ELSE true END))`;

const SOURCE_CONDITIONS = {
  mine: 'host_id = $1',
  received: `host_id <> $1 AND ${IS_RECIPIENT}`,
  org: "host_id <> $1 AND scope = 'org' AND state = 'ready' AND org_id = $2",
  public: "host_id <> $1 AND scope = 'public' AND state = 'ready'",
};

export function getViewerValues(user) {
  return [user.id, user.orgId, user.email];
}

export function insertRecording(database, recording) {
  const { sessionId, hostId, nodeId, title, partNumber, sceneId, startedAt } = recording;
  return database.queryOne(
    `INSERT INTO recordings (session_id, host_id, node_id, title, part_number, scene_id, started_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${RECORDING_COLUMNS}`,
    [sessionId, hostId, nodeId, title, partNumber, sceneId, startedAt],
  );
}

/**
 * Serialises changes to a recording's files until the transaction ends, and returns its row. The
 * lock is advisory, so the row can be renamed during a long job.
 */
export async function lockRecording(transaction, recordingId) {
  await transaction.query(
    "SELECT pg_advisory_xact_lock(hashtextextended('recording:' || $1::uuid, 0))",
    [recordingId],
  );
  return transaction.queryOne('SELECT * FROM recordings WHERE id = $1', [recordingId]);
}

export function findVisibleRecording(database, user, recordingId) {
  return database.queryOne(
    `SELECT ${RECORDING_COLUMNS} FROM recordings WHERE id = $4 AND ${CAN_VIEW}`,
    [...getViewerValues(user), recordingId],
  );
}

/** Each source reads one index, so the cost does not depend on the hidden rows. */
export function findVisibleRecordings(
  database,
  user,
  { sources = Object.keys(SOURCE_CONDITIONS), sessionId, after: [sequenceNumber], limit },
) {
  const selectSource = (source) => `(
    SELECT * FROM recordings
    WHERE ${SOURCE_CONDITIONS[source]} AND ${CAN_VIEW} AND ($4::uuid IS NULL OR session_id = $4)
      AND ($5::bigint IS NULL OR sequence_number < $5)
    ORDER BY sequence_number DESC LIMIT $6)`;
  return database.query(
    `SELECT ${RECORDING_COLUMNS} FROM (${sources.map(selectSource).join(' UNION ')}) AS recordings
     ORDER BY sequence_number DESC LIMIT $6`,
    [...getViewerValues(user), sessionId, sequenceNumber, limit],
  );
}

export function findLatestRecording(database, sessionId) {
  return database.queryOne(
    'SELECT * FROM recordings WHERE session_id = $1 ORDER BY sequence_number DESC LIMIT 1',
    [sessionId],
  );
}

export function findHostedRecordings(database, hostId) {
  return database.query('SELECT * FROM recordings WHERE host_id = $1', [hostId]);
}

export function findOwnAndOrphanedRecordings(database, nodeId) {
  return database.query(
    `SELECT * FROM recordings
     WHERE state = 'recording' AND (node_id = $1 OR node_id NOT IN (SELECT id FROM nodes))`,
    [nodeId],
  );
}

export function findProcessingRecordings(database) {
  return database.query("SELECT id FROM recordings WHERE state = 'processing'");
}

export function updateProgress(database, recordingId, progress) {
  const { segmentCount, durationMs, sizeBytes, locationOrgId } = progress;
  return database.query(
    `UPDATE recordings SET segment_count = $2, duration_ms = $3, size_bytes = $4, location_org_id = $5
     WHERE id = $1`,
    [recordingId, segmentCount, durationMs, sizeBytes, locationOrgId],
  );
}

/** Returns null when the recording was already stopped or deleted. */
export function markStopped(database, recordingId, { state, stopReason, failureReason }) {
  return database.queryOne(
    `UPDATE recordings SET state = $2, stop_reason = $3, failure_reason = $4
     WHERE id = $1 AND state = 'recording' RETURNING ${RECORDING_COLUMNS}`,
    [recordingId, state, stopReason, failureReason],
  );
}

export function incrementAttemptCount(database, recordingId) {
  return database.query('UPDATE recordings SET attempt_count = attempt_count + 1 WHERE id = $1', [
    recordingId,
  ]);
}

export function markReady(database, recordingId, sizeBytes) {
  return database.queryOne(
    `UPDATE recordings SET state = 'ready', size_bytes = $2
     WHERE id = $1 RETURNING ${RECORDING_COLUMNS}`,
    [recordingId, sizeBytes],
  );
}

export function markFailed(database, recordingId, failureReason) {
  return database.queryOne(
    `UPDATE recordings SET state = 'failed', failure_reason = $2
     WHERE id = $1 RETURNING ${RECORDING_COLUMNS}`,
    [recordingId, failureReason],
  );
}

/** Returns null unless the recording had failed. */
export function markRetried(database, recordingId) {
  return database.queryOne(
    `UPDATE recordings SET state = 'processing', failure_reason = NULL, attempt_count = 0
     WHERE id = $1 AND state = 'failed' RETURNING ${RECORDING_COLUMNS}`,
    [recordingId],
  );
}

/** An undefined `title` or `scope` keeps its value. `orgId` is written only with the org scope. */
export function updateDetails(database, recordingId, { title, scope, orgId }) {
  return database.queryOne(
    `UPDATE recordings
     SET title = coalesce($2, title), scope = coalesce($3, scope),
       org_id = CASE WHEN $3 IS NULL THEN org_id WHEN $3 = 'org' THEN $4 END
     WHERE id = $1 RETURNING ${RECORDING_COLUMNS}`,
    [recordingId, title, scope, orgId],
  );
}

export function deleteRecordingRow(database, recordingId) {
  return database.query('DELETE FROM recordings WHERE id = $1', [recordingId]);
}

/** Org-scoped recordings pass to the successor, without their shares or grants of private items. */
export function transferOrganisationRecordings(transaction, { userId, orgId, successorId }) {
  return transaction.query(
    `WITH transferred AS (
       UPDATE recordings SET host_id = $3 WHERE host_id = $1 AND org_id = $2 RETURNING id),
     revoked_shares AS (
       DELETE FROM recording_shares WHERE recording_id IN (SELECT id FROM transferred)),
     revoked_grants AS (
       UPDATE recording_contents SET grants_access = false
       WHERE recording_id IN (SELECT id FROM transferred))
     SELECT id FROM transferred`,
    [userId, orgId, successorId],
  );
}
