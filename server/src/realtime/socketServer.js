import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { Server } from 'socket.io';
import { InterceptingWebSocketServer } from './webSocketServer.js';

const MAX_MESSAGE_BYTES = 64 * 1024;
const PING_INTERVAL_MS = 5000;
const PING_TIMEOUT_MS = 10_000;
const REQUEST_DRAIN_TIMEOUT_MS = 2000;

/** A NOTIFY payload must be shorter than 8000 bytes. */
const MAX_NOTIFY_BYTES = 7999;

/** One client listens and one publishes. More publishing clients would reorder messages. */
const ADAPTER_POOL_SIZE = 2;

function createAdapterPool(config, logError) {
  const pool = new pg.Pool({ connectionString: config.databaseUrl, max: ADAPTER_POOL_SIZE });
  const acquiredClients = new WeakSet();
  pool.on('error', logError);
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  // The adapter neither handles an error on its LISTEN client nor releases that client.
  pool.on('connect', (client) => {
    client.on('error', (error) => {
      setImmediate(() => acquiredClients.has(client) && client.release(error));
    });
  });
  return pool;
}

export function createSocketServer(httpServer, config, logger) {
  const logError = (error) => logger.warn({ err: error }, 'Socket.IO adapter failed');
  const pool = createAdapterPool(config, logError);
  const io = new Server(httpServer, {
    adapter: createAdapter(pool, { payloadThreshold: MAX_NOTIFY_BYTES, errorHandler: logError }),
    serveClient: false,
    wsEngine: InterceptingWebSocketServer,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
  });

  /** Also closes `httpServer`. */
  async function closeSocketServer() {
    const drainTimer = setTimeout(() => httpServer.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS);
    await io.close();
    clearTimeout(drainTimer);
    await pool.end();
  }

  return { io, closeSocketServer };
}
