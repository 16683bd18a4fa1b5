export function findUnfinishedHostedEvents(database, hostId, now) {
  return database.query(
    'SELECT id FROM events WHERE host_id = $1 AND ends_at > $2 AND cancelled_at IS NULL',
    [hostId, now],
  );
}

/** Revokes the invite links too. Returns the id and `sessionId` of each event. */
export function transferOrganisationEvents(database, { userId, orgId, successorId }) {
  return database.query(
    `WITH transferred AS (
       UPDATE events SET host_id = $3, link_version = link_version + 1
       WHERE host_id = $1 AND org_id = $2 RETURNING id, session_id),
     transferred_sessions AS (
       UPDATE sessions SET host_id = $3 WHERE id IN (SELECT session_id FROM transferred)),
     revoked_invitations AS (
       DELETE FROM event_invitations WHERE event_id IN (SELECT id FROM transferred)),
     revoked_invites AS (
       DELETE FROM session_invites WHERE session_id IN (SELECT session_id FROM transferred)),
     revoked_members AS (
       UPDATE session_members SET is_invited = false
       WHERE session_id IN (SELECT session_id FROM transferred)),
     lifted_bans AS (
       DELETE FROM session_bans WHERE user_id = $3 AND session_id IN (SELECT session_id FROM transferred))
     SELECT id, session_id FROM transferred`,
    [userId, orgId, successorId],
  );
}

/** Returns the org events of which the user has an RSVP, an invitation or a notification. */
export function findFollowedOrganisationEvents(database, { userId, orgId }) {
  return database.query(
    `SELECT id FROM events WHERE visibility = 'org' AND org_id = $2 AND id IN (
       SELECT event_id FROM rsvps WHERE user_id = $1
       UNION SELECT event_id FROM event_invitations JOIN users USING (email) WHERE users.id = $1
       UNION SELECT subject_id FROM notifications JOIN users ON email = recipient_email WHERE users.id = $1)`,
    [userId, orgId],
  );
}

/** Keeps only what the cancellation notices need of the events cancelled after `cancellationCutoff`. */
export function eraseHostedEvents(database, userId, cancellationCutoff) {
  return database.query(
    `WITH kept AS (
       UPDATE events SET description = '' WHERE host_id = $1 AND cancelled_at > $2 RETURNING id)
     DELETE FROM events WHERE host_id = $1 AND id NOT IN (SELECT id FROM kept)`,
    [userId, cancellationCutoff],
  );
}

export function findHostedEventTitles(database, hostId) {
  return database.query('SELECT id, title FROM events WHERE host_id = $1', [hostId]);
}

export function updateEventTitle(database, eventId, title) {
  return database.query('UPDATE events SET title = $2 WHERE id = $1', [eventId, title]);
}

export function deleteHostlessEvents(database, cancellationCutoff) {
  return database.query('DELETE FROM events WHERE host_id IS NULL AND cancelled_at <= $1', [
    cancellationCutoff,
  ]);
}
