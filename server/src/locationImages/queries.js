/** Returns the location, and which of its records refer to the image `fileName`. */
export function findImageReferences(database, locationId, fileName) {
  return database.queryOne(
    `SELECT locations.*,
       ARRAY(
         SELECT version FROM location_versions
         WHERE location_id = $1 AND $2 IN (cover_file_name, logo_file_name)) AS image_versions,
       EXISTS (
         SELECT FROM location_drafts WHERE location_id = $1 AND cover_file_name = $2) AS is_draft_cover
     FROM locations WHERE id = $1`,
    [locationId, fileName],
  );
}

/** True when `user` is in, or may join, a hosted session at the location. */
export async function hasSessionAtLocation(database, user, locationId) {
  const { hasSession } = await database.queryOne(
    `SELECT EXISTS (
       SELECT FROM sessions
       WHERE location_id = $3 AND state <> 'closed' AND kind <> 'hostless'
         AND CASE visibility
           WHEN 'org' THEN org_id = $2
           WHEN 'private' THEN host_id = $1
             OR EXISTS (SELECT FROM participants WHERE session_id = sessions.id AND user_id = $1)
             OR EXISTS (
               SELECT FROM session_members WHERE session_id = sessions.id AND user_id = $1 AND is_invited)
           ELSE true END
     ) AS has_session`,
    [user.id, user.orgId, locationId],
  );
  return hasSession;
}

/**
 * Removes the logo from each version whose location has a wider scope than the logo's content
 * item, or from every version once the item is deleted. Returns a `locationId` for each version.
 */
export function clearRestrictedLogos(database, contentId, logoFileName) {
  return database.query(
    `UPDATE location_versions SET logo_file_name = NULL FROM locations
     WHERE logo_file_name = $2 AND locations.id = location_id AND NOT EXISTS (
       SELECT FROM content_items item
       WHERE item.id = $1 AND (item.scope IN ('public', locations.scope) OR locations.scope = 'private'))
     RETURNING location_id`,
    [contentId, logoFileName],
  );
}
