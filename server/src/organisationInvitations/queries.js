const SELECT_INVITATIONS = `
  SELECT invitations.id, email, tier, expires_at,
    jsonb_build_object('id', org_id, 'name', name, 'plan', plan) AS organisation
  FROM organisation_invitations invitations JOIN organisations ON organisations.id = org_id`;

/** Creates or renews an invitation for each address that is not a member's, and returns their ids. */
export function upsertInvitations(database, { orgId, emails, tier, expiresAt }) {
  return database.query(
    `INSERT INTO organisation_invitations (org_id, email, tier, expires_at)
     SELECT $1, address, $3, $4 FROM unnest($2::text[]) address
     WHERE NOT EXISTS (SELECT FROM users WHERE email = address AND org_id = $1)
     ORDER BY address
     ON CONFLICT (org_id, email) DO UPDATE SET tier = $3, expires_at = $4
     RETURNING id`,
    [orgId, emails, tier, expiresAt],
  );
}

export function findInvitation(database, invitationId, now) {
  return database.queryOne(`${SELECT_INVITATIONS} WHERE invitations.id = $1 AND expires_at > $2`, [
    invitationId,
    now,
  ]);
}

export function findInvitationByEmail(database, { orgId, email, now }) {
  return database.queryOne(
    `${SELECT_INVITATIONS} WHERE org_id = $1 AND email = $2 AND expires_at > $3`,
    [orgId, email, now],
  );
}

export function findSentInvitations(database, { orgId, now, after: [email], limit }) {
  return database.query(
    `${SELECT_INVITATIONS}
     WHERE org_id = $1 AND expires_at > $2 AND ($3::text IS NULL OR email > $3)
     ORDER BY email LIMIT $4`,
    [orgId, now, email, limit],
  );
}

export function findReceivedInvitations(database, { email, now, after: [id], limit }) {
  return database.query(
    `${SELECT_INVITATIONS}
     WHERE email = $1 AND expires_at > $2 AND ($3::uuid IS NULL OR invitations.id > $3)
     ORDER BY invitations.id LIMIT $4`,
    [email, now, id, limit],
  );
}

export function deleteInvitationByEmail(database, orgId, email) {
  return database.query('DELETE FROM organisation_invitations WHERE org_id = $1 AND email = $2', [
    orgId,
    email,
  ]);
}

export function deleteReceivedInvitations(database, email) {
  return database.query('DELETE FROM organisation_invitations WHERE email = $1', [email]);
}

export function deleteExpiredInvitations(database, now) {
  return database.query('DELETE FROM organisation_invitations WHERE expires_at <= $1', [now]);
}
