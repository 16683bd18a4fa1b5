export function findUsageByTier(database, orgId) {
  return database.query(
    `SELECT tier, count(DISTINCT users.id) AS member_count,
       coalesce(sum(size_bytes), 0)::bigint AS used_bytes,
       coalesce(sum(size_bytes) FILTER (WHERE scope = 'org'), 0)::bigint AS shared_bytes
     FROM users LEFT JOIN stored_items ON owner_id = users.id
     WHERE users.org_id = $1 GROUP BY tier`,
    [orgId],
  );
}

export function findLargestOwners(database, orgId, limit) {
  return database.query(
    `SELECT get_account_summary(owner_id) AS user, sum(size_bytes)::bigint AS used_bytes
     FROM users JOIN stored_items ON owner_id = users.id
     WHERE users.org_id = $1 AND size_bytes > 0
     GROUP BY owner_id ORDER BY used_bytes DESC, owner_id LIMIT $2`,
    [orgId, limit],
  );
}
