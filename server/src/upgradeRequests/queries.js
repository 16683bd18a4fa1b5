import { MANAGED_ORG_CONDITION } from '../organisations/queries.js';

const REQUEST_COLUMNS = 'id, org_id, requested_at, get_account_summary(user_id) AS user';

/** Returns null when the user already has a request. */
export function insertUpgradeRequest(database, user, now) {
  return database.queryOne(
    `INSERT INTO upgrade_requests (user_id, org_id, requested_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING RETURNING ${REQUEST_COLUMNS}`,
    [user.id, user.orgId, now],
  );
}

export function findUpgradeRequest(database, requestId) {
  return database.queryOne(`SELECT ${REQUEST_COLUMNS} FROM upgrade_requests WHERE id = $1`, [
    requestId,
  ]);
}

export function findUserUpgradeRequest(database, userId) {
  return database.queryOne(`SELECT ${REQUEST_COLUMNS} FROM upgrade_requests WHERE user_id = $1`, [
    userId,
  ]);
}

export function findUpgradeRequests(database, { orgId, after: [requestedAt, id], limit }) {
  return database.query(
    `SELECT ${REQUEST_COLUMNS} FROM upgrade_requests
     WHERE ${MANAGED_ORG_CONDITION}
       AND ($2::timestamptz IS NULL OR (requested_at, id) > ($2, $3::uuid))
     ORDER BY requested_at, id LIMIT $4`,
    [orgId, requestedAt, id, limit],
  );
}

export function deleteUserUpgradeRequest(database, userId) {
  return database.query('DELETE FROM upgrade_requests WHERE user_id = $1', [userId]);
}
