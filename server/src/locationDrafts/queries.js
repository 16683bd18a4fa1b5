const SUMMARY_COLUMNS = `
  locations.*, revision, published_revision, cover_file_name, updated_at,
  document ->> 'name' AS draft_name,
  (SELECT display_name FROM users WHERE id = locations.owner_id) AS owner_name`;
const DRAFT_TABLES = 'locations JOIN location_drafts ON location_id = locations.id';

/** Returns the id of the new, unpublished location. */
export async function insertDraft(database, { user, sceneId, scope, document, contentIds, now }) {
  const { locationId } = await database.queryOne(
    `WITH location AS (
       INSERT INTO locations (name, kind, scene_id, scope, owner_id, owner_org_id)
       VALUES ($1, 'client', $2, $3, $4, $5) RETURNING id)
     INSERT INTO location_drafts (location_id, document, content_ids, updated_at)
     SELECT id, $6, $7, $8 FROM location RETURNING location_id`,
    [document.name, sceneId, scope, user.id, user.orgId, document, contentIds, now],
  );
  return locationId;
}

export function findDraft(database, locationId) {
  return database.queryOne(
    `SELECT ${SUMMARY_COLUMNS}, document FROM ${DRAFT_TABLES} WHERE id = $1`,
    [locationId],
  );
}

/** Serialises saving, publishing and deleting one location. */
export function lockDraft(transaction, locationId) {
  return transaction.queryOne(
    'SELECT revision, cover_file_name FROM location_drafts WHERE location_id = $1 FOR UPDATE',
    [locationId],
  );
}

/** Returns the user's own locations and, for an admin, their organisation's, newest first. */
export function findManagedDrafts(database, user, { after: [sequenceNumber], limit }) {
  const selectIds = (condition) => `(
    SELECT id FROM ${DRAFT_TABLES}
    WHERE ${condition} AND ($3::bigint IS NULL OR sequence_number < $3)
    ORDER BY sequence_number DESC LIMIT $4)`;
  return database.query(
    `SELECT ${SUMMARY_COLUMNS} FROM ${DRAFT_TABLES}
     WHERE id IN (${selectIds('owner_id = $1')} UNION ${selectIds('owner_org_id = $2')})
     ORDER BY sequence_number DESC LIMIT $4`,
    [user.id, user.isOrgAdmin ? user.orgId : null, sequenceNumber, limit],
  );
}

/** Returns the new `revision`, or null when `revision` is not the stored one. */
export function updateDraftDocument(database, locationId, { revision, document, contentIds, now }) {
  return database.queryOne(
    `UPDATE location_drafts
     SET document = $3, content_ids = $4, revision = revision + 1, updated_at = $5
     WHERE location_id = $1 AND revision = $2 RETURNING revision`,
    [locationId, revision, document, contentIds, now],
  );
}

export function updateDraftCover(transaction, locationId, coverFileName) {
  return transaction.query(
    'UPDATE location_drafts SET cover_file_name = $2 WHERE location_id = $1',
    [locationId, coverFileName],
  );
}

/** Returns the ready items that are public, the organisation's or the user's own. */
export function findUsableContent(database, user, contentIds) {
  return database.query(
    `SELECT * FROM content_items
     WHERE id = ANY ($3) AND state = 'ready'
       AND CASE scope WHEN 'private' THEN owner_id = $1 WHEN 'org' THEN org_id = $2 ELSE true END
     ORDER BY sequence_number`,
    [user.id, user.orgId, contentIds],
  );
}

/** Returns the number of the new version. */
export async function insertVersion(transaction, locationId, attributes) {
  const { version } = await transaction.queryOne(
    `INSERT INTO location_versions (
       location_id, version, layout, brand_color, cover_file_name, logo_file_name, content_ids,
       granted_content_ids)
     SELECT $1, coalesce(max(version), 0) + 1, $2, $3, $4, $5, $6, $7
     FROM location_versions WHERE location_id = $1
     RETURNING version`,
    [
      locationId,
      attributes.layout,
      attributes.brandColor,
      attributes.coverFileName,
      attributes.logoFileName,
      attributes.contentIds,
      attributes.grantedContentIds,
    ],
  );
  return version;
}

export function insertCharacters(transaction, locationId, version, characters) {
  return transaction.query(
    `INSERT INTO ai_characters (location_id, location_version, id, persona, notes)
     SELECT $1, $2, id, persona, notes
     FROM jsonb_to_recordset($3) AS characters (id text, persona text, notes text)`,
    [locationId, version, JSON.stringify(characters)],
  );
}

export function markPublished(transaction, locationId, { version, name, scope, ownerOrgId }) {
  return transaction.query(
    `WITH draft AS (UPDATE location_drafts SET published_revision = revision WHERE location_id = $1)
     UPDATE locations SET published_version = $2, name = $3, scope = $4, owner_org_id = $5
     WHERE id = $1`,
    [locationId, version, name, scope, ownerOrgId],
  );
}

/** Moves to `version` the sessions that have no participant, reservation, object or stream. */
export function updateIdleSessions(transaction, locationId, version) {
  return transaction.query(
    `UPDATE sessions SET location_version = $2
     WHERE location_id = $1 AND state = 'empty'
       AND NOT EXISTS (SELECT FROM participants WHERE session_id = sessions.id)
       AND NOT EXISTS (SELECT FROM session_content_uses WHERE session_id = sessions.id)
     RETURNING id`,
    [locationId, version],
  );
}

/** Omits closed sessions, and event sessions, which hooks handle. `host` is null for a hostless one. */
export function findLocationSessions(database, locationId) {
  return database.query(
    `SELECT id, kind, title, visibility, org_id, state,
       (SELECT jsonb_build_object(
          'id', id, 'email', email, 'orgId', users.org_id, 'isOrgAdmin', is_org_admin)
        FROM users WHERE id = host_id) AS host
     FROM sessions WHERE location_id = $1 AND state <> 'closed' AND kind <> 'event'
     ORDER BY created_at`,
    [locationId],
  );
}

/** Deletes the draft and the characters, and unpublishes the location. */
export function markLocationDeleted(database, locationId) {
  return database.query(
    `WITH draft AS (DELETE FROM location_drafts WHERE location_id = $1),
     characters AS (DELETE FROM ai_characters WHERE location_id = $1),
     versions AS (
       UPDATE location_versions
       SET cover_file_name = NULL, logo_file_name = NULL, content_ids = '{}', granted_content_ids = '{}'
       WHERE location_id = $1)
     UPDATE locations SET published_version = NULL WHERE id = $1`,
    [locationId],
  );
}

export function findOwnedLocations(database, ownerId) {
  return database.query("SELECT * FROM locations WHERE owner_id = $1 AND kind = 'client'", [
    ownerId,
  ]);
}

/**
 * Without an owner, the row and other people's closed sessions survive the user's deletion. The
 * replies of its characters quote the owner's notes.
 */
export function anonymizeLocation(database, locationId) {
  return database.query(
    `WITH versions AS (
       UPDATE location_versions SET layout = NULL, brand_color = NULL WHERE location_id = $1),
     hostless_sessions AS (
       UPDATE sessions SET title = 'Deleted world' WHERE location_id = $1 AND kind = 'hostless'),
     replies AS (DELETE FROM ai_replies WHERE location_id = $1)
     UPDATE locations SET name = 'Deleted world', owner_id = NULL WHERE id = $1`,
    [locationId],
  );
}

/** Org-scoped locations pass to the successor. The member keeps the others, without the organisation. */
export function transferOrganisationLocations(transaction, { userId, orgId, successorId }) {
  return transaction.query(
    `UPDATE locations
     SET owner_id = CASE WHEN scope = 'org' THEN $3 ELSE owner_id END,
       owner_org_id = CASE WHEN scope = 'org' THEN owner_org_id END
     WHERE owner_id = $1 AND owner_org_id = $2 AND kind = 'client'`,
    [userId, orgId, successorId],
  );
}

/** Returns the locations with the item in their draft, their published version or a session's. */
export function findLocationsWithContent(database, contentId) {
  return database.query(
    `SELECT ${SUMMARY_COLUMNS} FROM ${DRAFT_TABLES} WHERE id IN (
       SELECT location_id FROM location_drafts WHERE content_ids @> ARRAY[$1::uuid]
       UNION
       SELECT id FROM location_versions JOIN locations ON id = location_id
       WHERE content_ids @> ARRAY[$1::uuid] AND (version = published_version OR EXISTS (
         SELECT FROM sessions
         WHERE sessions.location_id = locations.id AND location_version = version AND state <> 'closed')))
     ORDER BY sequence_number`,
    [contentId],
  );
}

/** True while the user is in a private location that was published with the private item. */
export async function hasLocationGrant(database, { userId, contentId, now }) {
  const { isGranted } = await database.queryOne(
    `SELECT EXISTS (
       SELECT FROM participants
       JOIN sessions ON sessions.id = session_id
       JOIN locations ON locations.id = sessions.location_id
       JOIN location_versions ON location_versions.location_id = locations.id AND version = location_version
       WHERE user_id = $1 AND joined_at IS NOT NULL
         AND (node_id IS NOT NULL OR reservation_expires_at > $3)
         AND scope = 'private' AND $2 = ANY (granted_content_ids)
     ) AS is_granted`,
    [userId, contentId, now],
  );
  return isGranted;
}
