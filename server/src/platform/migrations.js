import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { connectClient } from './database.js';
import { StartupError } from './startup.js';

const MIGRATIONS_DIRECTORY = path.resolve(import.meta.dirname, '../../migrations');
const MIGRATIONS_TABLE = 'migrations';
const UNDEFINED_TABLE_SQLSTATE = '42P01';

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(databaseUrl) {
  const client = await connectClient(databaseUrl);
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: MIGRATIONS_TABLE,
      singleTransaction: true,
      log: () => {},
    });
    return migrations.map(({ name }) => name);
  } finally {
    await client.end();
  }
}

async function findAppliedNames(databaseUrl) {
  const client = await connectClient(databaseUrl);
  try {
    const { rows } = await client.query(`SELECT name FROM ${MIGRATIONS_TABLE}`);
    return rows.map(({ name }) => name);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE_SQLSTATE) return [];
    throw error;
  } finally {
    await client.end();
  }
}

/** Accepts the migrations of a later release, so that an older node can restart during an upgrade. */
export async function assertMigrationsApplied(databaseUrl) {
  const appliedNames = await findAppliedNames(databaseUrl);
  const pendingName = (await readdir(MIGRATIONS_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => path.basename(fileName, '.sql'))
    .find((name) => !appliedNames.includes(name));
  if (pendingName) {
    throw new StartupError(
      `The database lacks migration ${pendingName}. Run \`npm run migrate\` in server/.`,
    );
  }
}
