import { MANAGED_ORG_CONDITION } from '../organisations/queries.js';

/** An operator's suspension (a null `orgId`) replaces an organisation's, but not the reverse. */
export function upsertSuspension(database, { userId, orgId, now }) {
  return database.query(
    `WITH suspended_user AS (UPDATE users SET is_suspended = true WHERE id = $1)
     INSERT INTO suspensions (user_id, suspending_org_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET suspending_org_id = NULL WHERE $2::uuid IS NULL`,
    [userId, orgId, now],
  );
}

export function deleteSuspension(database, userId) {
  return database.query(
    `WITH restored_user AS (UPDATE users SET is_suspended = false WHERE id = $1)
     DELETE FROM suspensions WHERE user_id = $1`,
    [userId],
  );
}

export function findSuspension(database, userId) {
  return database.queryOne('SELECT user_id, org_id FROM assigned_suspensions WHERE user_id = $1', [
    userId,
  ]);
}

export function findSuspensions(database, { orgId, after: [createdAt, userId], limit }) {
  return database.query(
    `SELECT user_id, created_at, get_account_summary(user_id) AS user FROM assigned_suspensions
     WHERE ${MANAGED_ORG_CONDITION}
       AND ($2::timestamptz IS NULL OR (created_at, user_id) < ($2, $3::uuid))
     ORDER BY created_at DESC, user_id DESC LIMIT $4`,
    [orgId, createdAt, userId, limit],
  );
}
