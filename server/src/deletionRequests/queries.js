import { MANAGED_ORG_CONDITION } from '../organisations/queries.js';

const REQUEST_COLUMNS = `id, user_id, org_id, state, requested_at, completed_at,
  get_account_summary(user_id) AS user`;

export function insertDeletionRequest(database, user, now) {
  return database.queryOne(
    `INSERT INTO deletion_requests (user_id, org_id, requested_at) VALUES ($1, $2, $3)
     RETURNING ${REQUEST_COLUMNS}`,
    [user.id, user.orgId, now],
  );
}

export function updateDeletionPending(database, userId, isDeletionPending) {
  return database.query('UPDATE users SET is_deletion_pending = $2 WHERE id = $1', [
    userId,
    isDeletionPending,
  ]);
}

export function findDeletionRequest(database, requestId) {
  return database.queryOne(`SELECT ${REQUEST_COLUMNS} FROM deletion_requests WHERE id = $1`, [
    requestId,
  ]);
}

export function findUserDeletionRequest(database, userId) {
  return database.queryOne(`SELECT ${REQUEST_COLUMNS} FROM deletion_requests WHERE user_id = $1`, [
    userId,
  ]);
}

export function findDeletionRequests(
  database,
  { orgId, state = null, after: [requestedAt, id], limit },
) {
  return database.query(
    `SELECT ${REQUEST_COLUMNS} FROM deletion_requests
     WHERE ${MANAGED_ORG_CONDITION} AND ($2::text IS NULL OR state = $2)
       AND ($3::timestamptz IS NULL OR (requested_at, id) > ($3, $4::uuid))
     ORDER BY requested_at, id LIMIT $5`,
    [orgId, state, requestedAt, id, limit],
  );
}

/** Returns the pending requests made by `requestCutoff`, and those whose erasure has started. */
export function findDueDeletionRequests(database, requestCutoff) {
  return database.query(
    `SELECT id, user_id FROM deletion_requests
     WHERE state = 'pending' AND (requested_at <= $1 OR erasure_started_at IS NOT NULL)
     ORDER BY requested_at`,
    [requestCutoff],
  );
}

/** Returns null when the user has no request, or its erasure has started. */
export function deleteCancellableRequest(database, userId) {
  return database.queryOne(
    'DELETE FROM deletion_requests WHERE user_id = $1 AND erasure_started_at IS NULL RETURNING id',
    [userId],
  );
}

/** Returns null when the request is not pending, or another erasure started after `staleCutoff`. */
export function claimDeletionRequest(database, { requestId, now, staleCutoff }) {
  return database.queryOne(
    `UPDATE deletion_requests SET erasure_started_at = $2
     WHERE id = $1 AND state = 'pending' AND (erasure_started_at IS NULL OR erasure_started_at <= $3)
     RETURNING id`,
    [requestId, now, staleCutoff],
  );
}

export function markDeletionRequestDone(database, requestId, now) {
  return database.query(
    "UPDATE deletion_requests SET state = 'done', completed_at = $2 WHERE id = $1",
    [requestId, now],
  );
}

export function deleteUser(database, userId) {
  return database.query('DELETE FROM users WHERE id = $1', [userId]);
}
