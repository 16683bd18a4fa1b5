import { once } from 'node:events';
import net from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/**
 * Returns a port in the TIME_WAIT state. A server can listen on it at once, but for a minute the
 * kernel assigns it to no other caller, so concurrent test processes never get the same port.
 */
export async function findFreePort() {
  // The side that closes a connection first enters TIME_WAIT.
  const server = net.createServer((socket) => socket.end()).listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address();
  await once(net.connect(port, LOOPBACK_ADDRESS).resume(), 'close');
  await once(server.close(), 'close');
  return port;
}
