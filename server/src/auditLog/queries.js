import { MANAGED_ORG_CONDITION } from '../organisations/queries.js';

/**
 * @param {object} entry
 * @param {string | null} entry.orgId Null writes to the operators' log.
 * @param {string} entry.action A key of `DESCRIPTIONS` in the app's describeAuditEntry.js.
 * @param {{ id: string | null, kind?: string }} entry.actor A user, or a constant from actors.js.
 * @param {string} [entry.subjectId] The affected user.
 * @param {object} [entry.details] Outlives data deletion, so it must hold no personal data.
 */
export function insertAuditEntry(
  database,
  { orgId, action, actor, subjectId = null, details = {} },
) {
  return database.query(
    `INSERT INTO audit_entries (org_id, action, actor_kind, actor_id, subject_id, details)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [orgId, action, actor.kind ?? 'user', actor.id, subjectId, details],
  );
}

export function findAuditEntries(database, { orgId, after: [id], limit }) {
  return database.query(
    `SELECT id, action, actor_kind, details, created_at,
       get_account_summary(actor_id) AS actor, get_account_summary(subject_id) AS subject
     FROM audit_entries
     WHERE ${MANAGED_ORG_CONDITION} AND ($2::bigint IS NULL OR id < $2)
     ORDER BY id DESC LIMIT $3`,
    [orgId, id, limit],
  );
}
