/** Matches the `org_id` in $1, null included. IS NOT DISTINCT FROM would use no index. */
export const MANAGED_ORG_CONDITION = '(org_id = $1 OR ($1::uuid IS NULL AND org_id IS NULL))';

const IS_ACTIVE = '(NOT is_suspended AND NOT is_deletion_pending)';
const SORT_NAME = "lower(coalesce(nullif(display_name, ''), email))";
const MEMBER_COLUMNS = `id, email, display_name, tier, is_org_admin, is_suspended,
  is_deletion_pending, get_avatar(id) AS avatar`;

/** Returns null when an organisation already has this name. */
export function insertOrganisation(database, { name, plan }) {
  return database.queryOne(
    'INSERT INTO organisations (name, plan) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING *',
    [name, plan],
  );
}

export function findOrganisationByName(database, name) {
  return database.queryOne('SELECT * FROM organisations WHERE lower(name) = lower($1)', [name]);
}

/** Serialises the changes to an organisation's members. Take it before `lockUser`. */
export function lockOrganisation(transaction, orgId) {
  return transaction.query('SELECT FROM organisations WHERE id = $1 FOR NO KEY UPDATE', [orgId]);
}

export function lockUser(transaction, userId) {
  return transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

export function findMembers(database, { orgId, searchPattern, after: [sortName, id], limit }) {
  return database.query(
    `SELECT ${MEMBER_COLUMNS}, ${SORT_NAME} AS sort_name FROM users
     WHERE org_id = $1 AND ($2::text IS NULL OR display_name ILIKE $2 OR email ILIKE $2)
       AND ($3::text IS NULL OR (${SORT_NAME}, id) > ($3, $4::uuid))
     ORDER BY ${SORT_NAME}, id LIMIT $5`,
    [orgId, searchPattern, sortName, id, limit],
  );
}

export function findMember(database, orgId, userId) {
  return database.queryOne(`SELECT ${MEMBER_COLUMNS} FROM users WHERE org_id = $1 AND id = $2`, [
    orgId,
    userId,
  ]);
}

/**
 * Returns the longest-serving active admin other than `userId`, or without one the longest-serving
 * other member. Returns null when there is no other member.
 */
export function findSuccessor(database, orgId, userId) {
  return database.queryOne(
    `SELECT id, is_org_admin AND ${IS_ACTIVE} AS is_active_admin FROM users
     WHERE org_id = $1 AND id <> $2
     ORDER BY ${IS_ACTIVE} DESC, is_org_admin DESC, org_role_since, id LIMIT 1`,
    [orgId, userId],
  );
}

/** Returns the active admins of `orgId`, or the active operators when it is null. */
export function findManagers(database, orgId) {
  return database.query(
    `SELECT id, email FROM users
     WHERE ((org_id = $1 AND is_org_admin) OR ($1::uuid IS NULL AND is_operator)) AND ${IS_ACTIVE}`,
    [orgId],
  );
}

/** Also moves the user's deletion request to the new managers, and drops their upgrade request. */
export function updateMembership(database, userId, { orgId, tier, isOrgAdmin }) {
  return database.query(
    `WITH moved_request AS (UPDATE deletion_requests SET org_id = $2 WHERE user_id = $1),
       dropped_request AS (DELETE FROM upgrade_requests WHERE user_id = $1)
     UPDATE users SET org_id = $2, tier = $3, is_org_admin = $4, org_role_since = now() WHERE id = $1`,
    [userId, orgId, tier, isOrgAdmin],
  );
}

/** Also drops the user's upgrade request. */
export function updateTier(database, userId, tier) {
  return database.query(
    `WITH dropped_request AS (DELETE FROM upgrade_requests WHERE user_id = $1)
     UPDATE users SET tier = $2 WHERE id = $1`,
    [userId, tier],
  );
}

export function updateAdminRole(database, userId, isOrgAdmin) {
  return database.query(
    'UPDATE users SET is_org_admin = $2, org_role_since = now() WHERE id = $1',
    [userId, isOrgAdmin],
  );
}

export function markOperator(database, userId) {
  return database.query('UPDATE users SET is_operator = true WHERE id = $1', [userId]);
}

export function findAdministrationSummary(database, { orgId, managerId, now }) {
  return database.queryOne(
    `SELECT
       (SELECT count(*) FROM users WHERE org_id = $1) AS member_count,
       (SELECT count(*) FROM organisation_invitations WHERE org_id = $1 AND expires_at > $2)
         AS invitation_count,
       (SELECT count(*) FROM upgrade_requests WHERE ${MANAGED_ORG_CONDITION}) AS upgrade_request_count,
       (SELECT count(*) FROM deletion_requests WHERE ${MANAGED_ORG_CONDITION} AND state = 'pending')
         AS deletion_request_count,
       (SELECT count(*) FROM assigned_reports
        WHERE ${MANAGED_ORG_CONDITION} AND reported_user_id IS DISTINCT FROM $3) AS report_count`,
    [orgId, now, managerId],
  );
}

export function findUsersByEmail(database, emails) {
  return database.query('SELECT id FROM users WHERE email = ANY ($1)', [emails]);
}
