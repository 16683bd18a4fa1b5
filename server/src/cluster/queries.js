export function upsertHeartbeat(database, nodeId, url) {
  return database.query(
    `INSERT INTO nodes (id, url) VALUES ($1, $2)
     ON CONFLICT (id) DO UPDATE SET heartbeat_at = now(),
       available_since = CASE
         WHEN nodes.heartbeat_at > now() - interval '3 seconds' THEN nodes.available_since ELSE now()
       END`,
    [nodeId, url],
  );
}

export function deleteNode(database, nodeId) {
  return database.query('DELETE FROM nodes WHERE id = $1', [nodeId]);
}

export function deleteOtherNodesAtUrl(database, nodeId, url) {
  return database.query('DELETE FROM nodes WHERE url = $2 AND id <> $1', [nodeId, url]);
}

/**
 * A node is dead when this node has sent 6 seconds of heartbeats without a gap and it has sent none.
 * A database outage interrupts both, so it makes no node dead.
 */
export function deleteDeadNodes(database, ownNodeId) {
  return database.query(
    `WITH dead_nodes AS (
       DELETE FROM nodes USING nodes own_node
       WHERE own_node.id = $1 AND nodes.id <> $1
         AND greatest(nodes.heartbeat_at, own_node.available_since)
           < own_node.heartbeat_at - interval '6 seconds'
       RETURNING nodes.id
     )
     UPDATE session_leases SET node_id = NULL, epoch = epoch + 1
     WHERE node_id IN (SELECT id FROM dead_nodes)`,
    [ownNodeId],
  );
}

/** Gives the lease to `nodeId` unless a node holds it. */
export function upsertLease(database, sessionId, nodeId) {
  return database.query(
    `INSERT INTO session_leases AS lease (session_id, node_id) VALUES ($1, $2)
     ON CONFLICT (session_id) DO UPDATE SET node_id = $2, epoch = lease.epoch + 1
       WHERE lease.node_id IS NULL`,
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
