import { once } from 'node:events';
import net from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export async function findFreePort() {
  const server = net.createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}
