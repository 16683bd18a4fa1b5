export function upsertHeartbeat(database, nodeId, url) {
  return database.query(
    'INSERT INTO nodes (id, url) VALUES ($1, $2) ON CONFLICT (id) DO UPDATE SET heartbeat_at = now()',
    [nodeId, url],
  );
}

export function deleteNode(database, nodeId) {
  return database.query('DELETE FROM nodes WHERE id = $1', [nodeId]);
}

export function deleteOtherNodesAtUrl(database, nodeId, url) {
  return database.query('DELETE FROM nodes WHERE url = $2 AND id <> $1', [nodeId, url]);
}

export function deleteDeadNodes(database, ownNodeId) {
  return database.query(
    'DELETE FROM nodes WHERE id <> $1 AND id NOT IN (SELECT id FROM live_nodes)',
    [ownNodeId],
  );
}

/** Gives the lease to `nodeId` unless a live node holds it. */
export function upsertLease(database, sessionId, nodeId) {
  return database.query(
    `INSERT INTO session_leases AS lease (session_id, node_id) VALUES ($1, $2)
     ON CONFLICT (session_id) DO UPDATE SET node_id = $2, epoch = lease.epoch + 1
       WHERE lease.node_id IS DISTINCT FROM $2
         AND NOT EXISTS (SELECT FROM live_nodes WHERE id = lease.node_id)`,
    [sessionId, nodeId],
  );
}

export function findLeases(database, sessionIds) {
  return database.query(
    `SELECT session_id, node_id, epoch, nodes.url AS node_url
     FROM session_leases LEFT JOIN nodes ON nodes.id = node_id
     WHERE session_id = ANY ($1)`,
    [sessionIds],
  );
}

export function checkConnection(database) {
  return database.query('SELECT');
}
