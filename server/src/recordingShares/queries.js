/** Returns only the new shares. */
export function insertShares(database, recordingId, { userIds = [], emails = [] }) {
  return database.query(
    `INSERT INTO recording_shares (recording_id, user_id, email)
     SELECT $1::uuid, id, NULL FROM users WHERE id = ANY ($2)
     UNION ALL
     SELECT $1::uuid, NULL, email FROM unnest($3::text[]) AS email
     ON CONFLICT DO NOTHING RETURNING id, email`,
    [recordingId, userIds, emails],
  );
}

export function findShares(database, recordingId, { after: [sequenceNumber], limit }) {
  return database.query(
    `SELECT id, email, sequence_number, (SELECT display_name FROM users WHERE id = user_id)
     FROM recording_shares
     WHERE recording_id = $1 AND ($2::bigint IS NULL OR sequence_number < $2)
     ORDER BY sequence_number DESC LIMIT $3`,
    [recordingId, sequenceNumber, limit],
  );
}

/** `isOutsider` is true when the recording is limited to an organisation that lacks the recipient. */
export function findRecipients(database, { id, orgId, locationOrgId }) {
  return database.query(
    `SELECT shares.id AS share_id, coalesce(shares.email, users.email) AS email,
       NOT coalesce(users.org_id = ALL ($2), false) AS is_outsider
     FROM recording_shares AS shares
       LEFT JOIN users ON users.id = user_id OR users.email = shares.email
     WHERE recording_id = $1`,
    [id, [orgId, locationOrgId].filter(Boolean)],
  );
}

export function findShare(database, shareId) {
  return database.queryOne(
    `SELECT recording_id, shares.email, title, hosts.display_name AS host_name,
       coalesce(recordings.org_id, location_org_id) IS NOT NULL AS is_limited_to_organisation
     FROM recording_shares AS shares
       JOIN recordings ON recordings.id = recording_id
       JOIN users AS hosts ON hosts.id = host_id
     WHERE shares.id = $1`,
    [shareId],
  );
}

export function deleteShare(database, recordingId, shareId) {
  return database.queryOne(
    `DELETE FROM recording_shares WHERE recording_id = $1 AND id = $2
     RETURNING coalesce(email, (SELECT email FROM users WHERE id = user_id)) AS recipient_email`,
    [recordingId, shareId],
  );
}

export function deleteSharesByEmail(database, email) {
  return database.query('DELETE FROM recording_shares WHERE email = $1', [email]);
}
