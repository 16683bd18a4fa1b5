import { CAN_VIEW, getViewerValues } from '../queries.js';

export function insertContents(database, recordingId, contentIds) {
  return database.query(
    `INSERT INTO recording_contents (recording_id, content_id)
     SELECT $1, id FROM content_items WHERE id = ANY ($2) ON CONFLICT DO NOTHING`,
    [recordingId, contentIds],
  );
}

export function findPrivateItems(database, { id, hostId }) {
  return database.query(
    `SELECT id, title, type FROM recording_contents JOIN content_items ON id = content_id
     WHERE recording_id = $1 AND owner_id = $2 AND scope = 'private' ORDER BY title, id`,
    [id, hostId],
  );
}

/** Lets the recording's viewers read exactly these private items. */
export function replaceContentGrants(database, recordingId, contentIds) {
  return database.query(
    'UPDATE recording_contents SET grants_access = content_id = ANY ($2) WHERE recording_id = $1',
    [recordingId, contentIds],
  );
}

/** An item that is made private again needs a new confirmation. */
export function revokeGrantsUnlessPrivate(database, contentId) {
  return database.query(
    `UPDATE recording_contents SET grants_access = false FROM content_items
     WHERE content_id = $1 AND grants_access AND id = content_id AND scope <> 'private'`,
    [contentId],
  );
}

export async function hasContentGrant(database, user, contentId) {
  const row = await database.queryOne(
    `SELECT id FROM recording_contents JOIN recordings ON id = recording_id
     WHERE content_id = $4 AND grants_access AND ${CAN_VIEW} LIMIT 1`,
    [...getViewerValues(user), contentId],
  );
  return row !== null;
}

/** `isShared` is true when anyone but the host can watch the recording. */
export function findRecordingsWithContent(database, contentId) {
  return database.query(
    `SELECT title, host_id,
       scope <> 'private'
         OR EXISTS (SELECT FROM recording_shares WHERE recording_id = recordings.id) AS is_shared
     FROM recording_contents JOIN recordings ON id = recording_id
     WHERE content_id = $1 ORDER BY sequence_number`,
    [contentId],
  );
}
