import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { loadConfig } from '../../src/config.js';
import { createServer } from '../../src/createServer.js';
import { createTestClock } from './testClock.js';
import { createTestDatabase } from './testDatabase.js';
import { createTestSettings } from './testSettings.js';
import { createOrganisation, createUser } from './testUsers.js';

/**
 * Starts the real server in this process, with its own database and storage directory. Without a
 * `mailer`, messages are collected in `sentEmails`.
 *
 * @param {{ settings?: Record<string, string>, templateName?: string, clock?: object, mailer?: object, replyProvider?: object }} [options]
 */
export async function startTestServer({
  settings,
  templateName,
  clock = createTestClock(),
  ...dependencies
} = {}) {
  const database = await createTestDatabase(templateName);
  const storageDirectory = await mkdtemp(path.join(os.tmpdir(), 'rotunda-storage-'));
  const defaultSettings = await createTestSettings({ databaseUrl: database.url, storageDirectory });
  const config = loadConfig({ ...defaultSettings, ...settings });
  const sentEmails = [];
  const mailer = { sendMail: async (message) => sentEmails.push(message) };

  async function startInstance() {
    const instance = createServer({ config, clock, mailer, ...dependencies });
    await instance.start();
    return instance;
  }

  let instance = await startInstance();

  const server = {
    url: config.publicUrl,
    clock,
    sentEmails,
    anonymous: supertest(config.publicUrl),
    get context() {
      return instance.context;
    },
    createUser: (attributes) => createUser(server, attributes),
    createOrganisation: (attributes) => createOrganisation(server, attributes),

    /** Moves the clock forward and applies the deadlines that have passed. */
    async advanceTime(durationMs) {
      clock.advance(durationMs);
      await instance.context.sweeps.runAll();
    },

    /** Replaces the server with a new one on the same database, port and clock. */
    async restart() {
      await instance.stop();
      instance = await startInstance();
    },

    async stop() {
      await instance.stop();
      await database.drop();
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
  return server;
}
