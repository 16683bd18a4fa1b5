/** @returns {Promise<{ apartment: boolean }>} */
export async function findFlags(database) {
  const { flags } = await database.queryOne(
    'SELECT jsonb_object_agg(name, enabled) AS flags FROM flags',
  );
  return flags;
}

/** Returns null when no flag has this name. */
export function updateFlag(database, name, enabled) {
  return database.queryOne('UPDATE flags SET enabled = $2 WHERE name = $1 RETURNING name', [
    name,
    enabled,
  ]);
}
