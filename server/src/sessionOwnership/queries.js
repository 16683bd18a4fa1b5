/** Returns the ids of the transferred sessions. Their invites are revoked, used or not. */
export function transferOrganisationSessions(database, { userId, orgId, successorId }) {
  return database.query(
    `WITH transferred AS (
       UPDATE sessions SET host_id = $3
       WHERE host_id = $1 AND org_id = $2 AND visibility = 'org' AND kind <> 'apartment'
       RETURNING id, state),
     revoked_invites AS (
       DELETE FROM session_invites WHERE session_id IN (SELECT id FROM transferred)),
     revoked_members AS (
       UPDATE session_members SET is_invited = false WHERE session_id IN (SELECT id FROM transferred)),
     lifted_bans AS (
       DELETE FROM session_bans WHERE user_id = $3 AND session_id IN (SELECT id FROM transferred))
     SELECT id FROM transferred WHERE state <> 'closed'`,
    [userId, orgId, successorId],
  );
}

export function findSessionsAtOrganisationLocations(database, { userId, orgId }) {
  return database.query(
    `SELECT sessions.id FROM sessions JOIN locations ON locations.id = location_id
     WHERE host_id = $1 AND state <> 'closed' AND owner_org_id = $2 AND scope <> 'public'
       AND owner_id IS DISTINCT FROM $1`,
    [userId, orgId],
  );
}

/** Returns the sessions that the user hosts, and those at the user's locations. */
export function findDependentSessions(database, userId) {
  return database.query(
    `SELECT id FROM sessions WHERE host_id = $1 AND state <> 'closed'
     UNION
     SELECT sessions.id FROM sessions JOIN locations ON locations.id = location_id
     WHERE owner_id = $1 AND state <> 'closed'`,
    [userId],
  );
}

export function findHostedSessionTitles(database, hostId) {
  return database.query('SELECT id, title FROM sessions WHERE host_id = $1', [hostId]);
}

export function updateSessionTitle(database, sessionId, title) {
  return database.query('UPDATE sessions SET title = $2 WHERE id = $1', [sessionId, title]);
}
