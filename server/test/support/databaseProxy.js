import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK_ADDRESS, findFreePort } from './ports.js';

const DEFAULT_POSTGRESQL_PORT = 5432;

/**
 * Starts a TCP proxy in front of PostgreSQL. Stopping it ends every connection and refuses new ones,
 * as a restart does, without affecting the other tests on the same database server.
 */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port: targetPort } = new URL(databaseUrl);
  const port = await findFreePort();
  const clientSockets = new Set();
  const server = net.createServer({ noDelay: true }, (clientSocket) => {
    const targetSocket = net.connect({
      host: hostname,
      port: targetPort || DEFAULT_POSTGRESQL_PORT,
      noDelay: true,
    });
    clientSockets.add(clientSocket);
    pipeline(clientSocket, targetSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });

  const start = () => once(server.listen(port, LOOPBACK_ADDRESS), 'listening');

  function stop() {
    server.close();
    for (const clientSocket of clientSockets) clientSocket.destroy();
  }

  await start();
  return {
    url: Object.assign(new URL(databaseUrl), { hostname: LOOPBACK_ADDRESS, port }).href,
    start,
    stop,
  };
}
