/**
 * Returns those of `userIds` who would gain the recording. It omits people who were removed from
 * the session, and outsiders when the recording is limited to an organisation.
 */
export async function findNewRecipientIds(database, recordingId, userIds) {
  const rows = await database.query(
    `SELECT users.id FROM recordings JOIN users ON users.id = ANY ($2)
     WHERE recordings.id = $1 AND users.id <> recordings.host_id
       AND (recordings.org_id IS NULL OR recordings.org_id = users.org_id)
       AND (location_org_id IS NULL OR location_org_id = users.org_id)
       AND NOT EXISTS (SELECT FROM recording_shares WHERE recording_id = $1 AND user_id = users.id)
       AND NOT EXISTS (
         SELECT FROM session_bans WHERE session_id = recordings.session_id AND user_id = users.id)`,
    [recordingId, userIds],
  );
  return rows.map(({ id }) => id);
}

export function countAttendeeShares(database, recordingId, userIds) {
  return database.queryOne(
    `SELECT count(*) AS shared_count FROM recording_shares
     WHERE recording_id = $1 AND user_id = ANY ($2)`,
    [recordingId, userIds],
  );
}
