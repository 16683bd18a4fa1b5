import {
  deleteNode,
  deleteOtherNodesAtUrl,
  findLeases,
  upsertHeartbeat,
  upsertLease,
} from './queries.js';

export function sendHeartbeat({ config, database, node }) {
  return upsertHeartbeat(database, node.id, config.nodeUrl);
}

/** An earlier row with this node's URL is from before a restart, so its leases are freed at once. */
export async function joinCluster(context) {
  await sendHeartbeat(context);
  await deleteOtherNodesAtUrl(context.database, context.node.id, context.config.nodeUrl);
}

export function leaveCluster({ database, node }) {
  return deleteNode(database, node.id);
}

/**
 * Returns the lease of a session, after taking it if no live node holds it.
 *
 * @returns {Promise<{ nodeId: string, nodeUrl: string, epoch: number }>}
 */
export async function acquireLease({ database, node }, sessionId) {
  const [existingLease] = await findLeases(database, [sessionId]);
  if (existingLease?.nodeId) return existingLease;

  await upsertLease(database, sessionId, node.id);
  const [lease] = await findLeases(database, [sessionId]);
  return lease;
}
