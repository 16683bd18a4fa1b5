export function findPlacedObjects(database, sessionId) {
  return database.query(
    `SELECT placed_objects.*, type, triangle_count, draw_call_count
     FROM placed_objects JOIN content_items ON content_items.id = content_id
     WHERE session_id = $1 ORDER BY placed_objects.sequence_number`,
    [sessionId],
  );
}

export function insertPlacedObject(database, object) {
  const { sessionId, contentId, placedById, grantsAccess, x, y, z, yaw, scale } = object;
  return database.queryOne(
    `INSERT INTO placed_objects (session_id, content_id, placed_by_id, grants_access, x, y, z, yaw, scale)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING id`,
    [sessionId, contentId, placedById, grantsAccess, x, y, z, yaw, scale],
  );
}

export function updateObjectTransform(database, objectId, { x, y, z, yaw, scale }) {
  return database.query(
    'UPDATE placed_objects SET x = $2, y = $3, z = $4, yaw = $5, scale = $6 WHERE id = $1',
    [objectId, x, y, z, yaw, scale],
  );
}

export function deletePlacedObject(database, objectId) {
  return database.query('DELETE FROM placed_objects WHERE id = $1', [objectId]);
}

export function findStreams(database, sessionId) {
  return database.query(
    `SELECT stream_sources.*, duration_sec
     FROM stream_sources LEFT JOIN content_items ON content_items.id = content_id
     WHERE session_id = $1 ORDER BY screen_object_id`,
    [sessionId],
  );
}

export function insertStream(database, stream) {
  const { sessionId, screenObjectId, type, contentId, url, presenterId, grantsAccess } = stream;
  return database.query(
    `INSERT INTO stream_sources (session_id, screen_object_id, type, content_id, url, presenter_id,
       grants_access, is_playing, position_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $3 = 'video', $8)`,
    [sessionId, screenObjectId, type, contentId, url, presenterId, grantsAccess, stream.now],
  );
}

export function updateStreamPlayback(database, streamId, { isPlaying, positionSec, now }) {
  return database.query(
    'UPDATE stream_sources SET is_playing = $2, position_sec = $3, position_at = $4 WHERE id = $1',
    [streamId, isPlaying, positionSec, now],
  );
}

export function updateStreamPage(database, streamId, pageIndex) {
  return database.query('UPDATE stream_sources SET page_index = $2 WHERE id = $1', [
    streamId,
    pageIndex,
  ]);
}

export function deleteStreams(database, streamIds) {
  return database.query('DELETE FROM stream_sources WHERE id = ANY ($1)', [streamIds]);
}

export function deleteSessionContent(database, sessionId) {
  return database.query(
    `WITH deleted_objects AS (DELETE FROM placed_objects WHERE session_id = $1)
     DELETE FROM stream_sources WHERE session_id = $1`,
    [sessionId],
  );
}

/** Removes an item that is now private from wherever its owner did not confirm sharing it. */
export function deleteUnconfirmedUses(database, contentId) {
  const condition = `content_id = $1 AND NOT grants_access
    AND EXISTS (SELECT FROM content_items WHERE id = $1 AND scope = 'private')`;
  return database.query(
    `WITH deleted_objects AS (DELETE FROM placed_objects WHERE ${condition})
     DELETE FROM stream_sources WHERE ${condition}`,
    [contentId],
  );
}

/** A reservation counts only while it holds the capacity of a dropped connection. */
export async function hasParticipantGrant(database, { userId, contentId, now }) {
  const { isGranted } = await database.queryOne(
    `SELECT EXISTS (
       SELECT FROM session_content_uses JOIN participants USING (session_id)
       WHERE content_id = $2 AND grants_access AND user_id = $1 AND joined_at IS NOT NULL
         AND (node_id IS NOT NULL OR reservation_expires_at > $3)
     ) AS is_granted`,
    [userId, contentId, now],
  );
  return isGranted;
}

/** The sessions in which someone can lose the item when it gets `scope`, which is null to delete it. */
export function findAffectedSessions(database, { contentId, orgId, scope }) {
  return database.query(
    `SELECT DISTINCT sessions.id, title, host_id, visibility
     FROM session_content_uses JOIN sessions ON sessions.id = session_id
     WHERE content_id = $1 AND state <> 'closed' AND CASE $3::text
       WHEN 'private' THEN NOT grants_access
       WHEN 'org' THEN visibility <> 'org' OR org_id IS DISTINCT FROM $2
       ELSE true END
     ORDER BY title`,
    [contentId, orgId, scope],
  );
}
