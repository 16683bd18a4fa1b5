/** $1 is the event's id. An invitee's account stays hidden from the host until they RSVP. */
const SELECT_GUESTS = `
  SELECT coalesce(invitation.id, attendee.id) AS id, email, attendee.id AS user_id,
    attendee.id IS NOT NULL AS is_going, attendee.display_name, get_avatar(attendee.id) AS avatar
  FROM (SELECT * FROM event_invitations WHERE event_id = $1) invitation
  FULL JOIN (
    SELECT users.* FROM rsvps JOIN users ON id = user_id WHERE event_id = $1 AND is_going
  ) attendee USING (email)`;

/** Returns those who are going, then those who are only invited. */
export function findGuests(database, eventId, { after: [isGoing, email], limit }) {
  return database.query(
    `SELECT id, email, is_going, display_name, avatar FROM (${SELECT_GUESTS}) guests
     WHERE $2::boolean IS NULL OR (NOT is_going, email) > (NOT $2, $3)
     ORDER BY NOT is_going, email LIMIT $4`,
    [eventId, isGoing, email, limit],
  );
}

export function findGuest(database, eventId, guestId) {
  return database.queryOne(`SELECT * FROM (${SELECT_GUESTS}) guests WHERE id = $2`, [
    eventId,
    guestId,
  ]);
}

/** Returns the rows of the addresses that were not invited before. */
export function insertInvitations(database, eventId, emails) {
  return database.query(
    `INSERT INTO event_invitations (event_id, email) SELECT $1, unnest($2::text[])
     ON CONFLICT DO NOTHING RETURNING id, email`,
    [eventId, emails],
  );
}

/** Lets those who are going keep their access when the event becomes private. */
export function inviteAttendees(database, eventId) {
  return database.query(
    `INSERT INTO event_invitations (event_id, email)
     SELECT event_id, email FROM rsvps JOIN users ON id = user_id WHERE event_id = $1 AND is_going
     ON CONFLICT DO NOTHING`,
    [eventId],
  );
}

export function findInvitation(database, invitationId) {
  return database.queryOne('SELECT * FROM event_invitations WHERE id = $1', [invitationId]);
}

export async function findInvitedEmails(database, eventId) {
  const rows = await database.query('SELECT email FROM event_invitations WHERE event_id = $1', [
    eventId,
  ]);
  return rows.map(({ email }) => email);
}

export function findFirstOutsider(database, orgId, emails) {
  return database.queryOne(
    `SELECT address AS email FROM unnest($2::text[]) address
     WHERE NOT EXISTS (SELECT FROM users WHERE email = address AND org_id = $1) LIMIT 1`,
    [orgId, emails],
  );
}

/** Also revokes a session invite that the guest has used, and their role in the session. */
export function deleteInvitation(database, event, email) {
  return database.query(
    `WITH revoked_member AS (
       DELETE FROM session_members USING users WHERE session_id = $2 AND user_id = id AND email = $3)
     DELETE FROM event_invitations WHERE event_id = $1 AND email = $3`,
    [event.id, event.sessionId, email],
  );
}

export function deleteOutsiderInvitations(database, eventId) {
  return database.query(
    `DELETE FROM event_invitations invitation USING events
     WHERE event_id = $1 AND events.id = $1 AND visibility = 'org'
       AND NOT EXISTS (SELECT FROM users WHERE email = invitation.email AND org_id = events.org_id)`,
    [eventId],
  );
}

export function deleteReceivedInvitations(database, email) {
  return database.query('DELETE FROM event_invitations WHERE email = $1', [email]);
}

export function incrementLinkVersion(database, eventId) {
  return database.query('UPDATE events SET link_version = link_version + 1 WHERE id = $1', [
    eventId,
  ]);
}

export function sumInvitationBatches(database, hostId, now) {
  return database.queryOne(
    `SELECT coalesce(sum(address_count), 0) AS address_count, min(expires_at) AS earliest_expiry
     FROM event_invitation_batches WHERE host_id = $1 AND expires_at > $2`,
    [hostId, now],
  );
}

export function insertInvitationBatch(database, { hostId, addressCount, expiresAt }) {
  return database.query(
    'INSERT INTO event_invitation_batches (host_id, address_count, expires_at) VALUES ($1, $2, $3)',
    [hostId, addressCount, expiresAt],
  );
}

export function deleteExpiredInvitationBatches(database, now) {
  return database.query('DELETE FROM event_invitation_batches WHERE expires_at <= $1', [now]);
}
