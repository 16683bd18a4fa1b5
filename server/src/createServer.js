import { randomUUID } from 'node:crypto';
import http from 'node:http';
import express from 'express';
import { HOUR_MS, MINUTE_MS } from '#protocol/limits.js';
import { joinCluster, leaveCluster } from './cluster/service.js';
import { FEATURES } from './features.js';
import { configureApp } from './http/configureApp.js';
import { releaseAllLiveSessions } from './liveSessions/lifecycle.js';
import { systemClock } from './platform/clock.js';
import { createDatabase } from './platform/database.js';
import { createHooks } from './platform/hooks.js';
import { createJobs } from './platform/jobs.js';
import { createLogger } from './platform/logger.js';
import { assertMigrationsApplied } from './platform/migrations.js';
import { listenOnPort } from './platform/startup.js';
import { assertStorageWritable, createStorage } from './platform/storage.js';
import { createSweeps } from './platform/sweeps.js';
import { createChangeNotifier } from './realtime/changeNotifier.js';
import { acceptConnections } from './realtime/connections.js';
import { createSocketServer } from './realtime/socketServer.js';
import { loadSceneCatalog } from './scenes/catalog.js';

/** Node's default of five minutes would end a 200 MB upload on a mobile connection. */
const REQUEST_TIMEOUT_MS = HOUR_MS;
/** Longer than a proxy's idle timeout, so that it never reuses a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 3 * MINUTE_MS;

/**
 * The first argument of every service function.
 *
 * @typedef {object} Context
 * @property {ReturnType<typeof import('./config.js').loadConfig>} config
 * @property {import('./platform/clock.js').Clock} clock
 * @property {import('./platform/mailer.js').Mailer} mailer
 * @property {object} [replyProvider] Replaces the provider that the settings select for AI characters.
 * @property {import('pino').Logger} logger
 * @property {ReturnType<typeof createDatabase>} database
 * @property {import('flydrive').Disk} storage
 * @property {ReturnType<typeof createJobs>} jobs
 * @property {ReturnType<typeof createSweeps>} sweeps
 * @property {ReturnType<typeof createHooks>} hooks
 * @property {ReturnType<typeof createChangeNotifier>} changes
 * @property {import('express').Router} router
 * @property {http.Server} httpServer
 * @property {import('socket.io').Server} io
 * @property {Map<string, Function>} socketHandlers
 * @property {Map<string, import('./scenes/catalog.js').Scene>} scenes
 * @property {Map<string, import('./liveSessions/liveSession.js').LiveSession>} liveSessions
 * @property {{ id: string, isDraining: boolean }} node
 */

export function createServer({ config, mailer, replyProvider, clock = systemClock }) {
  const logger = createLogger(config);
  const app = express();
  const httpServer = http.createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app,
  );
  const { io, closeSocketServer } = createSocketServer(httpServer, config, logger);

  /** @type {Context} */
  const context = {
    config,
    clock,
    mailer,
    replyProvider,
    logger,
    database: createDatabase(config, logger),
    storage: createStorage(config),
    jobs: createJobs(config, logger),
    sweeps: createSweeps(logger),
    hooks: createHooks(io, logger),
    changes: createChangeNotifier(io),
    router: express.Router({ caseSensitive: true }),
    httpServer,
    io,
    socketHandlers: new Map(),
    scenes: loadSceneCatalog(config),
    liveSessions: new Map(),
    node: { id: randomUUID(), isDraining: false },
  };
  for (const registerFeature of FEATURES) registerFeature(context);
  configureApp(app, context);
  acceptConnections(context);

  async function start() {
    await assertMigrationsApplied(config.databaseUrl);
    await assertStorageWritable(context);
    await context.jobs.start();
    await context.hooks.run('serverStarting');
    // After the slow steps, because other nodes delete a node whose heartbeats have not begun.
    await joinCluster(context);
    await listenOnPort(httpServer, config, 'HOST and PORT');
    context.sweeps.start();
  }

  /** Hands the live sessions over, so that their participants can resume on another node. */
  async function stop() {
    context.node.isDraining = true;
    await context.sweeps.stop();
    await releaseAllLiveSessions(context);
    await leaveCluster(context);
    await context.hooks.notify('serverStopping');
    await context.jobs.stop();
    context.changes.flush();
    await closeSocketServer();
    await context.database.close();
  }

  return { context, start, stop };
}
