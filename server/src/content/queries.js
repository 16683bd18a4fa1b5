const ITEM_COLUMNS = `
  content_items.*, (SELECT display_name FROM users WHERE id = content_items.owner_id) AS owner_name`;

export function insertContentItem(database, { ownerId, orgId, title, type, scope, now }) {
  return database.queryOne(
    `INSERT INTO content_items (owner_id, org_id, title, type, scope, created_at, state_changed_at)
     VALUES ($1, $2, $3, $4, $5, $6, $6) RETURNING ${ITEM_COLUMNS}`,
    [ownerId, orgId, title, type, scope, now],
  );
}

export function findContentItem(database, contentId) {
  return database.queryOne(`SELECT ${ITEM_COLUMNS} FROM content_items WHERE id = $1`, [contentId]);
}

export function findOwnedItemByStorageKey(database, ownerId, storageKey) {
  return database.queryOne('SELECT * FROM content_items WHERE owner_id = $1 AND storage_key = $2', [
    ownerId,
    storageKey,
  ]);
}

export function findOwnedItems(database, ownerId) {
  return database.query('SELECT * FROM content_items WHERE owner_id = $1', [ownerId]);
}

/** Each source reads one index in order, so the cost does not depend on the hidden rows. */
export function findVisibleItems(
  database,
  user,
  { source, types, states, searchPattern, after: [sequenceNumber], limit },
) {
  const selectSource = (sourceName, condition) => `(
    SELECT * FROM content_items
    WHERE coalesce($3, '${sourceName}') = '${sourceName}' AND ${condition}
      AND ($4::text[] IS NULL OR type = ANY ($4)) AND ($5::text[] IS NULL OR state = ANY ($5))
      AND ($6::text IS NULL OR title ILIKE $6) AND ($7::bigint IS NULL OR sequence_number < $7)
    ORDER BY sequence_number DESC LIMIT $8)`;
  return database.query(
    `SELECT ${ITEM_COLUMNS}
     FROM (
       ${selectSource('mine', 'owner_id = $1')}
       UNION ${selectSource('org', "scope = 'org' AND state = 'ready' AND org_id = $2")}
       UNION ${selectSource('public', "scope = 'public' AND state = 'ready'")}
     ) AS content_items
     ORDER BY sequence_number DESC LIMIT $8`,
    [user.id, user.orgId, source, types, states, searchPattern, sequenceNumber, limit],
  );
}

export function findUnfinishedItemsChangedBefore(database, states, time) {
  return database.query(
    `SELECT * FROM content_items WHERE state <> 'ready' AND state = ANY ($1) AND state_changed_at < $2`,
    [states, time],
  );
}

/** An undefined `title` or `scope` keeps its value. `orgId` is written only with a `scope`. */
export function updateContentItem(database, contentId, { title, scope, orgId }) {
  return database.queryOne(
    `UPDATE content_items
     SET title = coalesce($2, title), scope = coalesce($3, scope),
       org_id = CASE WHEN $3 IS NULL THEN org_id ELSE $4 END
     WHERE id = $1 RETURNING ${ITEM_COLUMNS}`,
    [contentId, title, scope, orgId],
  );
}

/** Returns null when the item was deleted, or another upload was accepted first. */
export function markItemProcessing(database, contentId, { uploadId, type, sizeBytes, now }) {
  return database.queryOne(
    `UPDATE content_items
     SET state = 'processing', failure_reason = NULL, upload_id = $2, type = $3, size_bytes = $4,
       state_changed_at = $5
     WHERE id = $1 AND state IN ('draft', 'failed') RETURNING ${ITEM_COLUMNS}`,
    [contentId, uploadId, type, sizeBytes, now],
  );
}

export function markItemReady(database, item, result, now) {
  return database.query(
    `UPDATE content_items
     SET state = 'ready', state_changed_at = $3, size_bytes = $4, file_name = $5, width = $6,
       height = $7, duration_sec = $8, page_count = $9, triangle_count = $10,
       draw_call_count = $11, dimensions = $12
     WHERE id = $1 AND upload_id = $2 AND state = 'processing'`,
    [
      item.id,
      item.uploadId,
      now,
      result.sizeBytes,
      result.fileName,
      result.width,
      result.height,
      result.durationSec,
      result.pageCount,
      result.triangleCount,
      result.drawCallCount,
      result.dimensions,
    ],
  );
}

export function markItemFailed(database, item, failureReason, now) {
  return database.query(
    `UPDATE content_items
     SET state = 'failed', state_changed_at = $3, failure_reason = $4, size_bytes = 0
     WHERE id = $1 AND upload_id = $2 AND state = 'processing'`,
    [item.id, item.uploadId, now, failureReason],
  );
}

export function deleteContentItem(database, contentId) {
  return database.query('DELETE FROM content_items WHERE id = $1', [contentId]);
}

export async function sumOwnedBytes(database, ownerId) {
  const { usedBytes } = await database.queryOne(
    'SELECT coalesce(sum(size_bytes), 0)::bigint AS used_bytes FROM stored_items WHERE owner_id = $1',
    [ownerId],
  );
  return usedBytes;
}

/** Org-scoped items pass to the successor. The member keeps the others, without the organisation. */
export function transferOrganisationItems(transaction, { userId, orgId, successorId }) {
  return transaction.query(
    `UPDATE content_items
     SET owner_id = CASE WHEN scope = 'org' THEN $3 ELSE owner_id END,
       org_id = CASE WHEN scope = 'org' THEN org_id END
     WHERE owner_id = $1 AND org_id = $2`,
    [userId, orgId, successorId],
  );
}
