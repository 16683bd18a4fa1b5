/** Selects, from `locations`, the `location` column that `formatLocationSummary` takes. */
export const LOCATION_SUMMARY_COLUMN = `
  jsonb_build_object(
    'id', locations.id, 'name', locations.name, 'kind', locations.kind, 'sceneId', locations.scene_id,
    'scope', locations.scope, 'ownerId', locations.owner_id, 'ownerOrgId', locations.owner_org_id,
    'publishedVersion', locations.published_version,
    'coverFileName', (
      SELECT cover_file_name FROM location_versions
      WHERE location_id = locations.id AND version = locations.published_version)
  ) AS location`;

/** `participant_count` covers the hostless sessions, which are the ones that Join enters. */
const LOCATION_COLUMNS = `
  locations.*, location_versions.*,
  (SELECT name FROM organisations WHERE id = locations.owner_org_id) AS owner_org_name,
  (SELECT count(*) FROM sessions JOIN participants ON session_id = sessions.id
   WHERE sessions.location_id = locations.id AND sessions.state = 'open'
     AND sessions.kind = 'hostless' AND node_id IS NOT NULL) AS participant_count`;

/** Returns a location with one of its versions, by default the published one. */
export function findLocation(database, locationId, version = null) {
  return database.queryOne(
    `SELECT ${LOCATION_COLUMNS}
     FROM locations
     JOIN location_versions ON location_id = id AND version = coalesce($2, published_version)
     WHERE id = $1`,
    [locationId, version],
  );
}

/** Each branch reads one index in order, so the cost does not depend on the hidden rows. */
export function findVisibleLocations(
  database,
  user,
  { searchPattern, kind = null, after: [sequenceNumber], limit },
) {
  const selectIds = (condition) => `(
    SELECT id FROM locations
    WHERE ${condition} AND published_version IS NOT NULL AND kind <> 'apartment'
      AND ($6::text IS NULL OR kind = $6)
      AND ($3::text IS NULL OR name ILIKE $3) AND sequence_number > coalesce($4::bigint, 0)
    ORDER BY sequence_number LIMIT $5)`;
  return database.query(
    `SELECT ${LOCATION_COLUMNS}
     FROM locations JOIN location_versions ON location_id = id AND version = published_version
     WHERE id IN (
       ${selectIds("scope = 'public'")}
       UNION ${selectIds("scope = 'org' AND owner_org_id = $2")}
       UNION ${selectIds('owner_id = $1')}
     )
     ORDER BY sequence_number LIMIT $5`,
    [user.id, user.orgId, searchPattern, sequenceNumber, limit, kind],
  );
}
