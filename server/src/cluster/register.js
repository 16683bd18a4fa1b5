import { SECOND_MS } from '#protocol/limits.js';
import { releaseLostSessions } from '../liveSessions/lifecycle.js';
import { ApiError } from '../platform/errors.js';
import { checkConnection, deleteDeadNodes } from './queries.js';
import { sendHeartbeat } from './service.js';

const HEARTBEAT_INTERVAL_MS = 2 * SECOND_MS;

export function registerCluster(context) {
  const { database, node, router, sweeps } = context;

  router.get('/health', async (_request, response) => {
    if (node.isDraining) throw new ApiError('unavailable', 'This node is shutting down.');
    await checkConnection(database);
    response.json({ status: 'ready' });
  });

  sweeps.add('heartbeat', HEARTBEAT_INTERVAL_MS, async () => {
    await sendHeartbeat(context);
    await deleteDeadNodes(database, node.id);
  });
  sweeps.add('leases', 2 * HEARTBEAT_INTERVAL_MS, () => releaseLostSessions(context));
}
