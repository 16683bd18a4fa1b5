/** Also locks the row, which serialises concurrent joins by its owner. */
export function upsertApartmentLocation(transaction, ownerId) {
  return transaction.queryOne(
    `WITH location AS (
       INSERT INTO locations (name, kind, scene_id, scope, owner_id, published_version)
       VALUES ('Apartment', 'apartment', 'apartment', 'private', $1, 1)
       ON CONFLICT (owner_id) WHERE kind = 'apartment' DO UPDATE SET name = excluded.name
       RETURNING id, published_version
     ), first_version AS (
       INSERT INTO location_versions (location_id, version)
       SELECT id, published_version FROM location ON CONFLICT DO NOTHING
     )
     SELECT id, published_version FROM location`,
    [ownerId],
  );
}

export function findApartmentSession(database, locationId) {
  return database.queryOne("SELECT id FROM sessions WHERE location_id = $1 AND state <> 'closed'", [
    locationId,
  ]);
}
