import { randomBytes } from 'node:crypto';
import { connectClient } from '../../src/platform/database.js';
import { createJobs } from '../../src/platform/jobs.js';
import { applyMigrations } from '../../src/platform/migrations.js';

const DEFAULT_DATABASE_URL = 'postgres://localhost/rotunda_dev';

export function getDatabaseUrl() {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

/** Runs `callback(client)` on the `postgres` database of the server that `databaseUrl` names. */
export async function withMaintenanceClient(databaseUrl, callback) {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

/** Creates a migrated database on the `DATABASE_URL` server, as a copy of `templateName`. */
export async function createTestDatabase(templateName = 'template0') {
  const serverUrl = getDatabaseUrl();
  const databaseName = `rotunda_test_${randomBytes(8).toString('hex')}`;
  const runStatement = (text) => withMaintenanceClient(serverUrl, (client) => client.query(text));
  const url = replaceDatabaseName(serverUrl, databaseName);

  await runStatement(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName} ENCODING 'UTF8'`);
  await applyMigrations(url);
  return {
    name: databaseName,
    url,
    drop: () => runStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}

/** Creates a database that also has the job queue's schema. Copying it is faster than migrating. */
export async function createTemplateDatabase() {
  const database = await createTestDatabase();
  const jobs = createJobs({ databaseUrl: database.url }, console);
  await jobs.start();
  await jobs.stop();
  return database;
}
