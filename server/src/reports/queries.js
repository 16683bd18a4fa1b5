import { MANAGED_ORG_CONDITION } from '../organisations/queries.js';

/** A reporter's repeated report keeps its id and evidence, and takes the new reason and any new note. */
export function upsertReport(
  database,
  { id, kind, targetId, reporterId, reason, note, evidence, now },
) {
  const { reportedUserId, sessionId, text, question } = evidence;
  return database.queryOne(
    `INSERT INTO reports (id, kind, target_id, reporter_id, reason, note, reported_user_id,
       reported_org_id, session_id, evidence_text, evidence_question, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, (SELECT org_id FROM users WHERE id = $7), $8, $9, $10, $11)
     ON CONFLICT (target_id, kind, reporter_id)
       DO UPDATE SET reason = $5, note = coalesce(nullif($6, ''), reports.note)
     RETURNING id, reported_user_id, get_moderating_org_id(reported_user_id, reported_org_id) AS org_id`,
    [id, kind, targetId, reporterId, reason, note, reportedUserId, sessionId, text, question, now],
  );
}

export function findReport(database, reportId) {
  return database.queryOne('SELECT * FROM assigned_reports WHERE id = $1', [reportId]);
}

export function findTargetReports(database, { kind, targetId }) {
  return database.query('SELECT * FROM assigned_reports WHERE target_id = $1 AND kind = $2', [
    targetId,
    kind,
  ]);
}

/** Returns the reports by or about a user. */
export function findUserReports(database, userId) {
  return database.query(
    'SELECT * FROM assigned_reports WHERE reporter_id = $1 OR reported_user_id = $1',
    [userId],
  );
}

/** `session_title` is null unless Explore could list the session for the managers of `orgId`. */
export function findQueuedReports(database, { orgId, managerId, after: [createdAt, id], limit }) {
  return database.query(
    `SELECT id, kind, target_id, reason, note, evidence_text, evidence_question, created_at,
       get_account_summary(reported_user_id) AS reported_user,
       (SELECT title FROM sessions
        WHERE sessions.id = session_id
          AND (visibility IN ('public', 'password') OR (visibility = 'org' AND sessions.org_id = $1))
       ) AS session_title
     FROM assigned_reports
     WHERE ${MANAGED_ORG_CONDITION} AND ($1::uuid IS NULL OR reported_org_id = $1)
       AND reported_user_id IS DISTINCT FROM $2
       AND ($3::timestamptz IS NULL OR (created_at, id) > ($3, $4::uuid))
     ORDER BY created_at, id LIMIT $5`,
    [orgId, managerId, createdAt, id, limit],
  );
}

export function deleteReport(database, reportId) {
  return database.query('DELETE FROM reports WHERE id = $1', [reportId]);
}
