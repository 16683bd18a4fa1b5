import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { connectClient } from './database.js';

const MIGRATIONS_DIRECTORY = path.resolve(import.meta.dirname, '../../migrations');

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(databaseUrl) {
  const client = await connectClient(databaseUrl);
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      log: () => {},
    });
    return migrations.map(({ name }) => name);
  } finally {
    await client.end();
  }
}
