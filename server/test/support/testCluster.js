import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { systemClock } from '../../src/platform/clock.js';
import { createDatabase } from '../../src/platform/database.js';
import { LOOPBACK_ADDRESS, findFreePort } from './ports.js';
import { createTestDatabase } from './testDatabase.js';
import { createTestSettings } from './testSettings.js';
import { createApiClient, createOrganisation, createUser } from './testUsers.js';
import { waitUntil } from './waitUntil.js';

const ENTRY_POINT_PATH = path.resolve(import.meta.dirname, '../../src/index.js');

/** Runs the production entry point in a child process. */
async function startNodeProcess(settings) {
  const url = settings.PUBLIC_URL;
  const metricsPort = await findFreePort();
  const child = spawn(process.execPath, [ENTRY_POINT_PATH], {
    env: { ...process.env, METRICS_PORT: String(metricsPort), ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk));

  try {
    await waitUntil(() => {
      if (child.exitCode !== null) throw new Error(`The node exited with code ${child.exitCode}`);
      return fetch(`${url}/health`).catch(() => null);
    });
  } catch (error) {
    child.kill('SIGKILL');
    throw new Error(`The node at ${url} did not start. Its log: ${log}`, { cause: error });
  }

  return {
    url,
    getLog: () => log,
    /** Returns `user` with an API client that calls this node. */
    routeUser: (user) => ({ ...user, ...createApiClient(url, user.token) }),

    async readMetric(name) {
      const response = await fetch(`http://${LOOPBACK_ADDRESS}:${metricsPort}/metrics`);
      const line = (await response.text()).split('\n').find((text) => text.startsWith(`${name} `));
      return Number(line.slice(name.length));
    },

    /** Sends `signal` and returns the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exitPromise;
      return exitCode;
    },
  };
}

/** Creates a database and a storage directory that several server processes can share. */
export async function createTestCluster() {
  const testDatabase = await createTestDatabase();
  const databaseUrl = testDatabase.url;
  const database = createDatabase({ databaseUrl, databasePoolSize: 2 }, console);
  const storageDirectory = await mkdtemp(path.join(os.tmpdir(), 'rotunda-storage-'));
  const nodes = [];

  async function startNode(settings) {
    const defaultSettings = await createTestSettings({ databaseUrl, storageDirectory });
    const node = {
      ...(await startNodeProcess({ ...defaultSettings, ...settings })),
      clock: systemClock,
      context: { database, clock: systemClock },
      createUser: (attributes) => createUser(node, attributes),
      createOrganisation: (attributes) => createOrganisation(node, attributes),
    };
    nodes.push(node);
    return node;
  }

  /** Moves stored times back, so that no test waits for the node timeout. */
  function backdateHeartbeats(staleNodes) {
    return database.query(
      `UPDATE nodes SET available_since = available_since - interval '2 minutes',
         heartbeat_at = CASE WHEN url = ANY ($1) THEN heartbeat_at - interval '1 minute' ELSE heartbeat_at END`,
      [staleNodes.map(({ url }) => url)],
    );
  }

  async function stop() {
    await Promise.all(nodes.map((node) => node.stop()));
    await database.close();
    await testDatabase.drop();
    await rm(storageDirectory, { recursive: true, force: true });
  }

  return { databaseUrl, database, startNode, backdateHeartbeats, stop };
}
